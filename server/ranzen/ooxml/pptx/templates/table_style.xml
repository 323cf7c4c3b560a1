<a:tblStyle xmlns:a="$a" styleId="{5C22544A-7EE6-4342-B048-85BDC9FD1C3A}" styleName="Medium Style 2 - Accent 1">
  <a:wholeTbl>
    <a:tcTxStyle><a:fontRef idx="minor"/><a:schemeClr val="dk1"/></a:tcTxStyle>
    <a:tcStyle>
      <a:tcBdr>
        <a:left><a:ln w="12700"><a:solidFill><a:schemeClr val="lt1"/></a:solidFill></a:ln></a:left>
        <a:right><a:ln w="12700"><a:solidFill><a:schemeClr val="lt1"/></a:solidFill></a:ln></a:right>
        <a:top><a:ln w="12700"><a:solidFill><a:schemeClr val="lt1"/></a:solidFill></a:ln></a:top>
        <a:bottom><a:ln w="12700"><a:solidFill><a:schemeClr val="lt1"/></a:solidFill></a:ln></a:bottom>
        <a:insideH><a:ln w="12700"><a:solidFill><a:schemeClr val="lt1"/></a:solidFill></a:ln></a:insideH>
        <a:insideV><a:ln w="12700"><a:solidFill><a:schemeClr val="lt1"/></a:solidFill></a:ln></a:insideV>
      </a:tcBdr>
      <a:fill><a:solidFill><a:schemeClr val="accent1"><a:tint val="20000"/></a:schemeClr></a:solidFill></a:fill>
    </a:tcStyle>
  </a:wholeTbl>
  <a:band1H><a:tcStyle><a:fill><a:solidFill><a:schemeClr val="accent1"><a:tint val="40000"/></a:schemeClr></a:solidFill></a:fill></a:tcStyle></a:band1H>
  <a:band1V><a:tcStyle><a:fill><a:solidFill><a:schemeClr val="accent1"><a:tint val="40000"/></a:schemeClr></a:solidFill></a:fill></a:tcStyle></a:band1V>
  <a:lastCol>
    <a:tcTxStyle b="on"><a:fontRef idx="minor"/><a:schemeClr val="lt1"/></a:tcTxStyle>
    <a:tcStyle>
      <a:tcBdr></a:tcBdr>
      <a:fill><a:solidFill><a:schemeClr val="accent1"/></a:solidFill></a:fill>
    </a:tcStyle>
  </a:lastCol>
  <a:firstCol>
    <a:tcTxStyle b="on"><a:fontRef idx="minor"/><a:schemeClr val="lt1"/></a:tcTxStyle>
    <a:tcStyle>
      <a:tcBdr></a:tcBdr>
      <a:fill><a:solidFill><a:schemeClr val="accent1"/></a:solidFill></a:fill>
    </a:tcStyle>
  </a:firstCol>
  <a:lastRow>
    <a:tcTxStyle b="on"><a:fontRef idx="minor"/><a:schemeClr val="lt1"/></a:tcTxStyle>
    <a:tcStyle>
      <a:tcBdr><a:top><a:ln w="38100"><a:solidFill><a:schemeClr val="lt1"/></a:solidFill></a:ln></a:top></a:tcBdr>
      <a:fill><a:solidFill><a:schemeClr val="accent1"/></a:solidFill></a:fill>
    </a:tcStyle>
  </a:lastRow>
  <a:firstRow>
    <a:tcTxStyle b="on"><a:fontRef idx="minor"/><a:schemeClr val="lt1"/></a:tcTxStyle>
    <a:tcStyle>
      <a:tcBdr><a:bottom><a:ln w="38100"><a:solidFill><a:schemeClr val="lt1"/></a:solidFill></a:ln></a:bottom></a:tcBdr>
      <a:fill><a:solidFill><a:schemeClr val="accent1"/></a:solidFill></a:fill>
    </a:tcStyle>
  </a:firstRow>
</a:tblStyle>
