<p:cxnSp xmlns:a="$a" xmlns:r="$r" xmlns:p="$p">
  <p:nvCxnSpPr><p:cNvPr id="0" name="Line"/><p:cNvCxnSpPr/><p:nvPr/></p:nvCxnSpPr>
  <p:spPr>
    <a:xfrm><a:off x="0" y="0"/><a:ext cx="3240000" cy="0"/></a:xfrm>
    <a:prstGeom prst="straightConnector1"><a:avLst/></a:prstGeom>
    <a:ln w="38100"><a:solidFill><a:schemeClr val="accent1"/></a:solidFill><a:tailEnd type="$line_end"/></a:ln>
  </p:spPr>
</p:cxnSp>
