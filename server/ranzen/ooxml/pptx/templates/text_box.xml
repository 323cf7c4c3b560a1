<p:sp xmlns:a="$a" xmlns:r="$r" xmlns:p="$p">
  <p:nvSpPr><p:cNvPr id="0" name="Text box"/><p:cNvSpPr txBox="1"/><p:nvPr/></p:nvSpPr>
  <p:spPr>
    <a:xfrm><a:off x="0" y="0"/><a:ext cx="4320000" cy="461665"/></a:xfrm>
    <a:prstGeom prst="rect"><a:avLst/></a:prstGeom>
    <a:noFill/>
  </p:spPr>
  <p:txBody>
    <a:bodyPr wrap="square"><a:spAutoFit/></a:bodyPr>
    <a:lstStyle><a:lvl1pPr><a:defRPr sz="2400"/></a:lvl1pPr></a:lstStyle>
    <a:p/>
  </p:txBody>
</p:sp>
