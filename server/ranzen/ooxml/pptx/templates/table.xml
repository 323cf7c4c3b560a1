<p:graphicFrame xmlns:a="$a" xmlns:r="$r" xmlns:p="$p">
  <p:nvGraphicFramePr>
    <p:cNvPr id="0" name="Table"/>
    <p:cNvGraphicFramePr><a:graphicFrameLocks noGrp="1"/></p:cNvGraphicFramePr><p:nvPr/>
  </p:nvGraphicFramePr>
  <p:xfrm><a:off x="0" y="0"/><a:ext cx="7560000" cy="0"/></p:xfrm>
  <a:graphic>
    <a:graphicData uri="$table">
      <a:tbl>
        <a:tblPr firstRow="1" bandRow="1">
          <a:tableStyleId>{5C22544A-7EE6-4342-B048-85BDC9FD1C3A}</a:tableStyleId>
        </a:tblPr>
        <a:tblGrid/>
      </a:tbl>
    </a:graphicData>
  </a:graphic>
</p:graphicFrame>
