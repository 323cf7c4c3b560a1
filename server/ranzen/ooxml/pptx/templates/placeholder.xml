<p:sp xmlns:a="$a" xmlns:r="$r" xmlns:p="$p">
  <p:nvSpPr>
    <p:cNvPr id="0" name="Placeholder"/><p:cNvSpPr><a:spLocks noGrp="1"/></p:cNvSpPr>
    <p:nvPr><p:ph/></p:nvPr>
  </p:nvSpPr>
  <p:spPr/>
  <p:txBody><a:bodyPr/><a:lstStyle/><a:p/></p:txBody>
</p:sp>
