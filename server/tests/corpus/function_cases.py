"""Realistic arguments for the spreadsheet functions, which `compare_functions` combines."""

# A1:A8 and B1:B8 are measurements, C1:C8 has gaps and text, D1:D8 ascends, E1:E8 holds names,
# F1:F8 payments, G1:G8 their dates, H1:H8 probabilities and I1:I8 grades. K1:L5 is a database,
# and N1:O5 a grading scale.
ROWS = [
    [
        1.5,
        2.1,
        3,
        1,
        "Anna",
        -1000,
        46053,
        0.05,
        "2+",
        None,
        "Name",
        "Punkte",
        "Punkte",
        "ab",
        "Note",
    ],
    [2.3, 3.9, None, 2, "Ben", 150, 46112, 0.1, "1-", None, "Anna", 18, ">10", 0, 6],
    [1.7, 3.2, "fehlt", 4, "Özlem", 220, 46203, 0.2, 2, None, "Ben", 9, "Name", 5, 4],
    [4, 8.5, 0, 7, "anna", 180, 46295, 0.15, "2", None, "Annalena", 15, "Ben", 10, 3],
    [2.3, 4.4, -2.5, 10, "Cem", 310, 46387, 0.25, "2-", None, "Cem", 12.5, None, 15, 1],
    [6.25, 12, 3, 15, "Ärne", -40, 46446, 0.1, "1-2"],
    [3, 5.5, None, 20, "Zoe", 260, 46568, 0.1, 3],
    [5, 10.75, 12, 30, "Dana Ott", 120, 46812, 0.05, "2+"],
]

# Dates include the ends of months and 29 February 2028.
ARGUMENTS = {
    "x": "0 1 -1 2.5 -2.5 0.5 -0.3 2.675 1.005 17 -17.85 1234.5678 0.1+0.2 4.35*100 C2",
    "pos": "0.25 1 1.5 2 3.7 10 42",
    "unit": "-0.9 -0.5 0 0.3 0.75",
    "p": "0.01 0.05 0.25 0.5 0.9 0.975",
    "q": "0 0.1 0.25 0.5 0.8 1",
    "n": "1 2 3 5 8 12 30",
    "k": "0 1 2 3 4",
    "i": "1 2 3",
    "big": "10 20 49 100 255",
    "letter": "48 65 122",
    "int": "0 1 -1 7 -12 49 255 3.9",
    "digits": "-2 -1 0 1 2 3",
    "step": "0.1 0.05 0.5 1 2 5 -1 -0.5",
    "b": "TRUE FALSE",
    "tails": "1 2",
    "r": "A1:A8 B1:B8 C1:C8 D1:D8 A1:B8 F1:F8 B1:B8*2 IF(A1:A8>2,B1:B8)",
    "v": "A1:A8 B1:B8 C1:C8 D1:D8 B1:B8*2 IF(A1:A8>2,B1:B8)",
    "w": "A1:A8 B1:B8 D1:D8",
    "any": 'A1 C2 C3 C4 E1 I4 TRUE "" 1/0 NA()',
    "t": 'E1 E3 E6 E8 A1 C2 "Maß&Zahl" "a-b-c"',
    "part": '"a" "n" "A" "ö" "-" "n?" "x"',
    "crit": '">2" "<=2.3" 2.3 "<>3" 3 0 "2+" "2-" "1-2" "2" "" "<>" "=" "an*" "?en" "<>anna" C2',
    "cr": "A1:A8 C1:C8 E1:E8 I1:I8",
    "key": "0 1 4 5.5 13 30 99 C2",
    "table": "D1:F8 D1:F20 D:F N1:P8 N:P",
    "line": "D1:D8 D1:D20 D:D N1:N20 {1,4,9}",
    "name": '"Anna" "ben" "Özlem" "Da*" "Ida"',
    "date": "46053 46081 46112 46157 46265 46387 46446 46521 46811 46812 46813",
    "later": "46843 46934 47118 47177 47269 47361 47542 48273",
    "earlier": "45351 45443 45688 45716 45853 46022",
    "time": "0 0.354166666666667 0.5 86399/86400 46521.75 1/24*7 TIME(8,29,59)",
    "shift": "-13 -1 0 1 5 12 30",
    "basis": "0 1 2 3 4",
    "freq": "1 2 4",
    "rate": "0.005 0.03 0.0725",
    "money": "1000 2500.5 20000",
    "price": "92.5 99 104",
    "type": "0 1",
    "bin": '"101" "1100100" "1111111111" 110',
    "oct": '"17" "144" "7777777777"',
    "hex": '"1F" "a5" "FFFFFFFFFF"',
    "z": '"3+4i" "1-i" "-2+0.5i" "2i" "5"',
    "matrix": "A1:B2 A3:B4 {1,2,0;3,1,4;2,2,1}",
    "field": '"Punkte" 2',
    "filter": "M1:M2 M3:M4",
}

# Function names, and the kind or the literal text of each argument.
SIGNATURES = [
    ("ABS ACOT ASINH ATAN COS COSH DEGREES EVEN EXP GAUSS INT ISEVEN ISODD ODD PHI", "x"),
    ("RADIANS SEC SECH SIGN SIN SINH TAN TANH TRUNC ERF ERFC ERF.PRECISE ERFC.PRECISE", "x"),
    ("NORMSDIST LN LOG LOG10 SQRT SQRTPI COT COTH CSC CSCH GAMMA GAMMALN GAMMALN.PRECISE", "x"),
    ("ACOSH ACOTH ACOS ASIN ATANH FISHER FISHERINV CEILING.MATH FLOOR.MATH", "x"),
    ("FACT FACTDOUBLE ROMAN DEC2BIN DEC2HEX DEC2OCT", "int"),
    ("ROUND ROUNDUP ROUNDDOWN TRUNC FIXED", "x digits"),
    ("CEILING FLOOR MROUND MOD QUOTIENT CEILING.MATH FLOOR.MATH CEILING.PRECISE", "x step"),
    ("FLOOR.PRECISE ISO.CEILING", "x step"),
    ("CEILING.MATH FLOOR.MATH", "x step type"),
    ("POWER ATAN2 LOG DELTA GESTEP", "x pos"),
    ("COMBIN COMBINA PERMUT PERMUTATIONA GCD LCM MULTINOMIAL BITAND BITOR BITXOR", "big n"),
    ("BITLSHIFT BITRSHIFT", "big digits"),
    ("BESSELI BESSELJ BESSELK BESSELY", "pos k"),
    ("BASE", "big 16 k"),
    ("DECIMAL", "bin 2"),
    ("BIN2DEC BIN2HEX BIN2OCT", "bin"),
    ("OCT2BIN OCT2DEC OCT2HEX", "oct"),
    ("HEX2BIN HEX2DEC HEX2OCT", "hex"),
    ("IMABS IMAGINARY IMARGUMENT IMREAL IMCONJUGATE IMCOS IMCOSH IMCOT IMCSC IMCSCH IMEXP", "z"),
    ("IMLN IMLOG10 IMLOG2 IMSEC IMSECH IMSIN IMSINH IMSQRT IMTAN", "z"),
    ("IMDIV IMPRODUCT IMSUB IMSUM", "z z"),
    ("IMPOWER", "z i"),
    ("COMPLEX", "int int"),
    ("SERIESSUM", "unit k i A1:A8"),
    ("SUM SUMSQ PRODUCT AVERAGE AVERAGEA AVEDEV COUNT COUNTA COUNTBLANK DEVSQ GEOMEAN", "r"),
    ("HARMEAN KURT MAX MAXA MIN MINA MEDIAN MODE MODE.SNGL SKEW SKEW.P STDEV STDEV.P", "r"),
    ("STDEV.S STDEVA STDEVP STDEVPA VAR VAR.P VAR.S VARA VARP VARPA ROWS COLUMNS AND OR XOR", "r"),
    ("SUM AVERAGE MAX MIN MEDIAN COUNT COUNTA PRODUCT STDEV", "r x"),
    ("LARGE SMALL QUARTILE QUARTILE.INC QUARTILE.EXC", "r k"),
    ("PERCENTILE PERCENTILE.INC PERCENTILE.EXC", "r q"),
    ("TRIMMEAN", "r p"),
    ("PERCENTRANK PERCENTRANK.INC PERCENTRANK.EXC Z.TEST ZTEST", "r pos"),
    ("RANK RANK.EQ RANK.AVG", "A2 A1:B8 type"),
    ("RANK RANK.EQ RANK.AVG", "C1 C1:C8 type"),
    ("CORREL COVAR COVARIANCE.P COVARIANCE.S INTERCEPT PEARSON RSQ SLOPE STEYX FTEST", "v v"),
    ("F.TEST SUMPRODUCT SUMX2MY2 SUMX2PY2 SUMXMY2", "v v"),
    ("CHITEST CHISQ.TEST", "w w"),
    ("TTEST T.TEST", "v w tails i"),
    ("FORECAST FORECAST.LINEAR", "pos v v"),
    ("TREND GROWTH", "w w pos"),
    ("PROB", "D1:D8 H1:H8 k big"),
    ("SUBTOTAL", "n r"),
    ("COUNTIF", "cr crit"),
    ("SUMIF AVERAGEIF", "cr crit B1:B8"),
    ("COUNTIFS", 'cr crit D1:D8 ">1"'),
    ("SUMIFS AVERAGEIFS MAXIFS MINIFS", "F1:F8 cr crit"),
    ("DAVERAGE DCOUNT DCOUNTA DGET DMAX DMIN DPRODUCT DSTDEV DSTDEVP DSUM", "K1:L5 field filter"),
    ("DVAR DVARP", "K1:L5 field filter"),
    ("NORM.DIST NORMDIST", "x x pos b"),
    ("NORM.S.DIST", "x b"),
    ("NORMSINV NORM.S.INV", "p"),
    ("NORMINV NORM.INV LOGINV LOGNORM.INV GAMMAINV GAMMA.INV BETAINV BETA.INV", "p pos pos"),
    ("STANDARDIZE LOGNORMDIST", "pos x pos"),
    ("LOGNORM.DIST GAMMADIST GAMMA.DIST WEIBULL WEIBULL.DIST", "pos pos pos b"),
    ("BETADIST", "p pos pos"),
    ("BETA.DIST", "p pos pos b"),
    ("BINOMDIST BINOM.DIST NEGBINOM.DIST", "k big p b"),
    ("BINOM.DIST.RANGE", "big p k 8"),
    ("NEGBINOMDIST", "k n p"),
    ("CRITBINOM BINOM.INV", "big p p"),
    ("POISSON POISSON.DIST EXPONDIST EXPON.DIST", "k pos b"),
    ("HYPGEOMDIST", "k 6 6 49"),
    ("HYPGEOM.DIST", "k 6 6 49 b"),
    ("CHIDIST CHISQ.DIST.RT T.DIST.2T T.DIST.RT", "pos n"),
    ("CHISQ.DIST T.DIST", "pos n b"),
    ("CHIINV CHISQ.INV CHISQ.INV.RT TINV T.INV T.INV.2T", "p n"),
    ("TDIST", "pos n tails"),
    ("FDIST F.DIST.RT", "pos n n"),
    ("F.DIST", "pos n n b"),
    ("FINV F.INV F.INV.RT", "p n n"),
    ("CONFIDENCE CONFIDENCE.NORM CONFIDENCE.T", "p pos big"),
    ("DAY MONTH YEAR WEEKDAY WEEKNUM ISOWEEKNUM", "date"),
    ("WEEKDAY", "date i"),
    ("WEEKNUM", "date tails"),
    ("WEEKNUM", "date 21"),
    ("HOUR MINUTE SECOND", "time"),
    ("TIME", "n big shift"),
    ("DATE", "2027 shift int"),
    ("EDATE EOMONTH WORKDAY WORKDAY.INTL", "date shift"),
    ("WORKDAY", "date shift G1:G8"),
    ("WORKDAY.INTL", "date shift i G1:G8"),
    ("DAYS DAYS360 NETWORKDAYS NETWORKDAYS.INTL YEARFRAC", "date date"),
    ("NETWORKDAYS", "date date G1:G8"),
    ("NETWORKDAYS.INTL", "date date i G1:G8"),
    ("DAYS360", "date later b"),
    ("YEARFRAC", "date later basis"),
    ("YEARFRAC", "date date basis"),
    *[("DATEDIF", f'date later "{unit}"') for unit in ("Y", "M", "D", "YM", "MD", "YD")],
    ("PMT PV FV", "rate n money money type"),
    ("PMT PV FV", "0 n money"),
    ("NPER", "rate -2000 money 0 type"),
    ("RATE", "big -300 money"),
    ("IPMT PPMT", "rate i big money 0 type"),
    ("ISPMT", "rate i big money"),
    ("CUMIPMT CUMPRINC", "rate big money i 8 type"),
    ("EFFECT NOMINAL", "rate n"),
    ("NPV", "rate r"),
    ("IRR", "F1:F8 rate"),
    ("MIRR", "F1:F8 rate rate"),
    ("XIRR", "F1:F8 G1:G8"),
    ("XNPV", "rate F1:F8 G1:G8"),
    ("FVSCHEDULE", "money H1:H8"),
    ("PDURATION", "rate money 30000"),
    ("RRI", "n money money"),
    ("DOLLARDE DOLLARFR", "pos n"),
    ("SLN", "money big n"),
    ("SYD DB DDB", "money big 8 i"),
    ("DB", "money big 5 n n"),
    ("DDB", "money big 8 n pos"),
    ("VDB", "money big 10 k 7 pos b"),
    ("AMORDEGRC AMORLINC", "money date later big k 0.15 type"),
    ("COUPDAYBS COUPDAYS COUPDAYSNC COUPNCD COUPNUM COUPPCD", "date later freq basis"),
    ("ACCRINT", "earlier date later rate money freq basis"),
    ("ACCRINTM", "date later rate money basis"),
    ("DISC INTRATE YIELDDISC", "date later price 100 basis"),
    ("PRICEDISC", "date later rate 100 basis"),
    ("RECEIVED", "date later money rate basis"),
    ("DURATION MDURATION", "date later rate rate freq basis"),
    ("PRICE", "date later rate rate 100 freq basis"),
    ("YIELD", "date later rate price 100 freq basis"),
    ("PRICEMAT", "date later earlier rate rate basis"),
    ("YIELDMAT", "date later earlier rate price basis"),
    ("ODDLPRICE", "date later earlier rate rate 100 freq basis"),
    ("ODDLYIELD", "date later earlier rate price 100 freq basis"),
    ("ODDFPRICE", "date 48273 earlier 47177 rate rate 100 freq basis"),
    ("ODDFYIELD", "date 48273 earlier 47177 rate price 100 freq basis"),
    ("TBILLEQ TBILLPRICE", "date 46843 rate"),
    ("TBILLYIELD", "date 46843 price"),
    ("LEN LENB LOWER UPPER PROPER TRIM CLEAN CODE UNICODE T ASC ENCODEURL LEFT RIGHT", "t"),
    ("LEFT RIGHT LEFTB RIGHTB REPT", "t k"),
    ("MID MIDB", "t i k"),
    ("FIND SEARCH FINDB SEARCHB", "part t i"),
    ("REPLACE REPLACEB", "t i k part"),
    ("SUBSTITUTE", "t part part"),
    ("SUBSTITUTE", "t part part i"),
    ("EXACT CONCAT CONCATENATE", "t t"),
    ("TEXTJOIN", "part b cr"),
    ("CHAR UNICHAR", "letter"),
    ("ISBLANK ISERR ISERROR ISLOGICAL ISNA ISNONTEXT ISNUMBER ISTEXT ISREF N TYPE", "any"),
    ("ERROR.TYPE NOT VALUE", "any"),
    ("IF", "any 1 2"),
    ("IFERROR IFNA", "any 7"),
    ("CHOOSE", "k 10 20 30"),
    ("SWITCH", "k 1 10 2 20 30"),
    ("IFS", "b 1 b 2"),
    ("MATCH", "key line type"),
    ("LOOKUP", "key line F1:F20"),
    ("LOOKUP", "key table"),
    ("MATCH", "name E1:E8 0"),
    ("MATCH", "key C1:C8 0"),
    ("VLOOKUP", "key table i b"),
    ("VLOOKUP", "name E1:G8 i FALSE"),
    ("HLOOKUP", "key {1,4,9;10,20,30} tails b"),
    ("LOOKUP", "key D1:D8 cr"),
    ("INDEX", "A1:E8 n i"),
    ("OFFSET", "A1 k k"),
    ("ADDRESS", "n big i b"),
    ("MDETERM", "matrix"),
]

# Typed formulas with arrays, operators and conversions.
FORMULAS = """
    -2^2  2^3^2  2*-3^2  -A1^2  2^-1  (-8)^(1/3)  0^0  10%%  1-0.9-0.1  0.1+0.2=0.3  (0.1+0.2)>0.3
    4.35*100=435  1-0.9<0.1  INT(4.35*100)  INT((0.1+0.7)*10)  MOD(0.3,0.1)  MOD(5.5,0.5)  E1=E4
    E1<E2  E3<E7  E6<E2  E6>E1  A1<E1  C2=0  C2=""  C3>5  I4=2  I4+1  I1+1  I2+1  I5*1  I6+0  C3+1
    TRUE+1  "3"*"4"  "12%"*1  "8:30"*24  "2027-05-14"+1  "1e3"+0  "inf"+0  "nan"+0  ""+1  SUM(I1:I8)
    SUM(I4)  SUM("2",1)  AVERAGE(I1:I8)  MAX(I1:I8)  COUNT(I1:I8)  COUNT("2",TRUE)  AVERAGE(C2)
    MAX(E1:E8)  MIN(C2,5)  PRODUCT(C2,5)  PRODUCT(E1:E8)  AVERAGE(C2,4)  AVERAGE(C3,4)  ROUND(I4,0)
    SQRT(I4)  ROUND(AVERAGE(2,2.3,2.2,2.4),2)  ROUND(2.5*1.1,1)  ROUND(1.45*10,0)
    SUM(A1:INDEX(A1:A8,3))  SUM(C1:INDEX(D1:D2,1))  SUM(INDEX(A1:B8,0,2))  SUM(INDEX(A1:B8,2,0))
    SUM(OFFSET(A1,1,0,3,2))  SUM(INDIRECT("A1:A3"))  INDIRECT("R2C1",FALSE)  INDEX(A1:D1,3)
    SUM(A1:A8*B1:B8)  SUM(A1:A8*A1:D1)  SUM(IF(A1:A8>2,B1:B8))  AVERAGE(IF(A1:A8>2,B1:B8))
    MAX(IF(E1:E8="anna",B1:B8))  MIN(IF(A1:A8>2,B1:B8))  MEDIAN(IF(A1:A8>2,B1:B8))
    COUNT(IF(A1:A8>2,B1:B8))  STDEV(IF(A1:A8>2,B1:B8))  LARGE(IF(A1:A8>2,B1:B8),2)
    SUM(LARGE(A1:A8,{1,2,3}))  AVERAGE(SMALL(A1:A8,{1,2}))  SUM(LARGE(A1:A8,D1:D3))
    SUM(ROUND(A1:A8,0))  SUM(ABS(F1:F8))  SUM(INT(A1:A8))  SUM(MOD(D1:D8,2))  SUM(SQRT(D1:D8))
    SUM(POWER(A1:A8,2))  SUM(LEN(E1:E8))  SUM(--ISNUMBER(C1:C8))  SUM(--ISTEXT(C1:C8))
    SUM(--ISBLANK(C1:C8))  SUM(--ISERROR(1/C1:C8))  SUM(IFERROR(1/C1:C8,0))  SUM(--NOT(A1:A8>2))
    SUM(--(LEFT(E1:E8,1)="A"))  SUM(--(MONTH(G1:G8)=3))  SUM(YEAR(G1:G8))  SUM(WEEKDAY(G1:G8,2))
    SUM(--ISNUMBER(SEARCH("n",E1:E8)))  SUM(--EXACT(E1:E8,"Anna"))  SUM(ROW(A1:A8))
    SUM(COLUMN(A1:D1))  SUM(1/COUNTIF(A1:A8,A1:A8))  SUM(--ISNUMBER(MATCH(D1:D8,A1:A8,0)))
    SUM(BINOM.DIST(D1:D4,10,0.5,FALSE))  SUM(FACT(D1:D3))  SUM(COMBIN(10,D1:D3))
    SUM(RANK(A1:A3,A1:A8))  SUM(VLOOKUP(D1:D3,D1:F8,3,FALSE))  SUM(LOOKUP(A1:A3,D1:D8,B1:B8))
    SUM(CHOOSE(D1:D2,10,20))  SUM(VALUE(I3:I4))  SUM(N(C1:C8))  SUM(SIGN(F1:F8))
    SUM(CEILING(A1:A8,0.5))  SUM(EDATE(G1:G2,1))  SUM(HOUR(H1:H8))  SUM(DATE(2027,D1:D3,1))
    SUMPRODUCT((A1:A8>2)*B1:B8)  SUMPRODUCT(--(C1:C8<>""))  SUMPRODUCT(--(C1:C8=0))
    SUMPRODUCT(--(C1:C8>0))  SUMPRODUCT(A1:A8>2,B1:B8)  SUMPRODUCT(A1:A8,B1:B8)/SUM(B1:B8)
    SUMPRODUCT(A1:A8,B1:B7)  OR(A1:A8>6)  AND(A1:A8>1.6)  COUNTA(A1:A8&"")  COUNT(1/C1:C8)
    MATCH(1,(A1:A8>2)*(B1:B8>5),0)  MATCH(TRUE,A1:A8>2,0)  MATCH(5,{9,6,3},-1)
    LOOKUP(2,1/(C1:C7<>""),D1:D7)  LOOKUP(9^9,C1:C7)  MATCH(9^9,C1:C7)  LOOKUP(5,D1:F8)
    VLOOKUP(25,D1:F20,3)  MATCH(25,D:D)  MATCH(99,D1:D20)  VLOOKUP(C2,C1:D8,2,FALSE)
    VLOOKUP(2,I1:I8,1,FALSE)  MATCH("2",I1:I8,0)  MATCH("2+",I1:I8,0)  MATCH(0.1+0.2,{0.1,0.3},0)
    LOOKUP(0.7-0.4,{0,0.3,0.5},{6,5,4})  LOOKUP(18/20,{0,0.5,0.9},{6,4,1})  COUNTIF(H1:H8,0.3-0.2)
    COUNTIF(C:C,"")  COUNTIF(C1:C20,"<>3")  COUNTIF(C1:C20,"")  COUNTBLANK(C1:C20)
    COUNTIF(E1:E8,"*")  COUNTIF(H1:H8,">=10%")  COUNTIF(G1:G8,">="&G3)
    COUNTIF(A1:A8,">"&AVERAGE(A1:A8))  AVERAGE(C:C)  COUNT(C:C)  MAX(F:F)  COUNTIF(H1:H8,">8:00")
    SUMIF(A1:A8,">2")  SUMIF(A1:B8,">3")  DSUM(K1:L5,2,K1:K2)  INDEX(FREQUENCY(A1:A8,D1:D3),2)
    INDEX(FREQUENCY(C1:C8,D1:D3),1)  INDEX(MODE.MULT(A1:B8),1)  INDEX(LINEST(B1:B8,A1:A8),1)
    INDEX(LINEST(B1:B8,A1:A8,TRUE,TRUE),3,1)  INDEX(LINEST(B1:B8,A1:A8,FALSE,TRUE),3,1)
    INDEX(LINEST(D1:D8,A1:B8,TRUE,TRUE),2,2)  INDEX(LINEST(B1:B8,A1:A8^{1,2}),1)
    INDEX(LOGEST(B1:B8,A1:A8),2)  SUM(MINVERSE(A1:B2))  SUM(MMULT(A1:B2,A3:B4))
    INDEX(TRANSPOSE(A1:B8),2,3)  SUM(MUNIT(3))  SLOPE(LN(B1:B8),A1:A8)  VLOOKUP(5,D1:F8,3,)
    HLOOKUP(9,A8:H8,1)  VLOOKUP("Bert",K2:L3,2)  VLOOKUP(3,{1,2;3,4},2)  CONVERT(50,"F","C")
    CONVERT(20,"C","K")  TEXT(0.96,"0.0")  TEXT(0.9999,"0.0%")  VLOOKUP(1/0,D:F,2)
    SUMIF(C1:C8,"<>fehlt")  COUNTIF(H1:H8,">2:00")  COUNTIF(H1:H8,"10%")  CONVERT(5,"km","mi")
    CONVERT(20,"C","F")  CONVERT(300,"K","C")  CONVERT(1,"atm","Pa")  CONVERT(2,"l","m3")
    CONVERT(1,"kWh","J")  CONVERT(1,"cal","J")  CONVERT(3,"hr","mn")  CONVERT(1,"cm2","m2")
    CONVERT(1,"lbm","kg")  CONVERT(36,"km/h","m/s")  CONVERT(1,"HP","W")  CONVERT(1,"eV","J")
    CONVERT(1,"ly","km")  CONVERT(1,"ha","m2")  CONVERT(1,"gal","l")  CONVERT(1,"cm3","ml")
    CONVERT(1,"mmHg","hPa")  CONVERT(1,"kibyte","bit")  CONVERT(1,"yr","day")  ARABIC("MCMXCIV")
    NUMBERVALUE("1.234,5",",",".")  TIMEVALUE("8:30")  TIMEVALUE("17:45:10")
    DATEVALUE("2027-05-14")  VALUE("8:30")  YEAR(C2)  DAY(59)  DAY(61)  WEEKDAY(61)  YEAR(46521.9)
    TEXT(0.5,"0%")  TEXT(1.5,"[h]:mm")  TEXT(0.75,"hh:mm:ss")  TEXT(7,"000")  TEXT(-1.25,"0.0")
    TEXT(12345.678,"0.00E+00")  TEXT(0.999,"0.00")  TEXT(9.996,"0.00")  TEXT(1/24*7,"h:mm")
    TEXT(0.75,"?/?")  1/3&""  10^15&""  10^21&""  0.00001&""  1.1*3&""  FACT(170)  FACT(171)  10^309
""".split()  # noqa: SIM905

# Patterns of the formulas that are not compared.
KNOWN_DIFFERENCES = [
    # LibreOffice and the engine hide different errors of binary fractions.
    r"^(ISEVEN|ISODD|FIXED|MOD|QUOTIENT)\(4.35\*100|^MOD\(0.3,|^QUOTIENT\(-0.3,",
    r"^MATCH\(0.1\+0.2|^LOOKUP\(0.7-0.4|^BINOM.INV\(49,0.5,0.5",
    # LibreOffice treats a boolean as a number.
    r"^(ISNUMBER|TYPE)\(TRUE|^SUMPRODUCT\(A1:A8>2",
    r"^(COUNTA|STDEVP?A|VARP?A|AND|X?OR)\(IF\(",
    # LibreOffice reads "2" and "2+" as the number 2.
    r'"2\+"|^MATCH\("2"',
    # LibreOffice refuses these arguments.
    r'^IS(EVEN|ODD)\(C2|^FACTDOUBLE\(-1|^COMBINA\((10|20),(12|30)|^NEGBINOMDIST\(0,1,|^SUM\("2"',
    r"^REPLACEB\(",
    # LibreOffice rounds the rank and the engine truncates it.
    r"^PERCENTRANK",
    # LibreOffice counts the last days of a year as week 1, and DSUM's text as a whole cell.
    r"^WEEKNUM\(46387|^DSUM\(K1:L5,2,K1:K2",
    # The constants or approximations differ from the sixth digit on.
    r'^BESSELI\(42|^CONVERT\(1,"(cal|lbm|ly|mmHg)"',
    # The same value is spelled differently.
    r'^(IMPOWER|ENCODEURL)\(|^FIXED\(-.*,-[12]\)|^UPPER\("Maß|^CODE\(E[36]|^10\^21',
    # The engine orders umlauts after Z.
    r"^E[36]<E",
]
