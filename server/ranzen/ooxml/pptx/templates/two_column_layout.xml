<p:sldLayout xmlns:a="$a" xmlns:r="$r" xmlns:p="$p" type="twoObj" preserve="1">
  <p:cSld name="$two_column_layout">
    <p:spTree>
      <p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr>
      <p:grpSpPr/>
      <p:sp>
        <p:nvSpPr>
          <p:cNvPr id="2" name="$title"/><p:cNvSpPr><a:spLocks noGrp="1"/></p:cNvSpPr>
          <p:nvPr><p:ph type="title"/></p:nvPr>
        </p:nvSpPr>
        <p:spPr></p:spPr>
        <p:txBody>
          <a:bodyPr/>
          <a:lstStyle></a:lstStyle>
          <a:p><a:r><a:rPr lang="$locale"/><a:t>$title</a:t></a:r></a:p>
        </p:txBody>
      </p:sp>
      <p:sp>
        <p:nvSpPr>
          <p:cNvPr id="3" name="$text"/><p:cNvSpPr><a:spLocks noGrp="1"/></p:cNvSpPr>
          <p:nvPr><p:ph sz="half" idx="1"/></p:nvPr>
        </p:nvSpPr>
        <p:spPr><a:xfrm><a:off x="720000" y="1620000"/><a:ext cx="5196000" cy="4680000"/></a:xfrm></p:spPr>
        <p:txBody>
          <a:bodyPr/>
          <a:lstStyle></a:lstStyle>
          <a:p><a:r><a:rPr lang="$locale"/><a:t>$text</a:t></a:r></a:p>
        </p:txBody>
      </p:sp>
      <p:sp>
        <p:nvSpPr>
          <p:cNvPr id="4" name="$text"/><p:cNvSpPr><a:spLocks noGrp="1"/></p:cNvSpPr>
          <p:nvPr><p:ph sz="half" idx="2"/></p:nvPr>
        </p:nvSpPr>
        <p:spPr><a:xfrm><a:off x="6276000" y="1620000"/><a:ext cx="5196000" cy="4680000"/></a:xfrm></p:spPr>
        <p:txBody>
          <a:bodyPr/>
          <a:lstStyle></a:lstStyle>
          <a:p><a:r><a:rPr lang="$locale"/><a:t>$text</a:t></a:r></a:p>
        </p:txBody>
      </p:sp>
    </p:spTree>
  </p:cSld>
  <p:clrMapOvr><a:masterClrMapping/></p:clrMapOvr>
</p:sldLayout>
