"""Small docx files, written as XML."""

import io

from PIL import Image

from ranzen.ooxml.package import build_archive

SCHEMAS = "http://schemas.openxmlformats.org"
NAMESPACES = {
    "w": f"{SCHEMAS}/wordprocessingml/2006/main",
    "r": f"{SCHEMAS}/officeDocument/2006/relationships",
    "m": f"{SCHEMAS}/officeDocument/2006/math",
    "a": f"{SCHEMAS}/drawingml/2006/main",
    "c": f"{SCHEMAS}/drawingml/2006/chart",
    "wp": f"{SCHEMAS}/drawingml/2006/wordprocessingDrawing",
    "pic": f"{SCHEMAS}/drawingml/2006/picture",
    "wps": "http://schemas.microsoft.com/office/word/2010/wordprocessingShape",
    "w14": "http://schemas.microsoft.com/office/word/2010/wordml",
    "mc": f"{SCHEMAS}/markup-compatibility/2006",
    "v": "urn:schemas-microsoft-com:vml",
}
DECLARATIONS = " ".join(f'xmlns:{prefix}="{uri}"' for prefix, uri in NAMESPACES.items())
ROOT_NAMES = {"header": "w:hdr", "footer": "w:ftr", "theme": "a:theme", "chart": "c:chartSpace"}
CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.{}+xml"
PICTURE = '<pic:pic><pic:blipFill><a:blip r:embed="image"/></pic:blipFill></pic:pic>'
LINK_ADDRESS = "https://example.org/"


def build_png(color="steelblue"):
    output = io.BytesIO()
    Image.new("RGB", (40, 20), color).save(output, "PNG")
    return output.getvalue()


def build_docx(body, *, is_strict=False, image=None, **parts):
    """Each of `parts` is the content of a part whose relationship id and kind are its name."""
    relationships = [
        *(build_relationship(kind, f"{kind}.xml") for kind in parts),
        build_relationship("image", "media/image.png"),
        build_relationship("hyperlink", LINK_ADDRESS, 'TargetMode="External"'),
    ]
    texts = {
        "[Content_Types].xml": build_content_types(parts),
        "_rels/.rels": build_relationship_list(
            [build_relationship("officeDocument", "word/document.xml")]
        ),
        "word/_rels/document.xml.rels": build_relationship_list(relationships),
    }
    for kind, content in {"document": f"<w:body>{body}</w:body>", **parts}.items():
        root_name = ROOT_NAMES.get(kind, f"w:{kind}")
        texts[f"word/{kind}.xml"] = f"<{root_name} {DECLARATIONS}>{content}</{root_name}>"
    contents = {
        name: (convert_to_strict(text) if is_strict else text).encode()
        for name, text in texts.items()
    }
    return build_archive(contents | {"word/media/image.png": image or build_png()})


def convert_to_strict(text):
    for family in ("wordprocessingml", "officeDocument", "drawingml"):
        text = text.replace(f"{SCHEMAS}/{family}/2006/", f"http://purl.oclc.org/ooxml/{family}/")
    return text


def build_content_types(kinds):
    overrides = "".join(
        f'<Override PartName="/word/{kind.removesuffix(".main")}.xml"'
        f' ContentType="{CONTENT_TYPE.format(kind)}"/>'
        for kind in ("document.main", *kinds)
    )
    return (
        f'<Types xmlns="{SCHEMAS}/package/2006/content-types">'
        '<Default Extension="png" ContentType="image/png"/><Default Extension="rels"'
        f' ContentType="application/vnd.openxmlformats-package.relationships+xml"/>{overrides}'
        "</Types>"
    )


def build_relationship(kind, target, mode=""):
    return f'<Relationship Id="{kind}" Type="{NAMESPACES["r"]}/{kind}" Target="{target}" {mode}/>'


def build_relationship_list(relationships):
    namespace = f"{SCHEMAS}/package/2006/relationships"
    return f'<Relationships xmlns="{namespace}">{"".join(relationships)}</Relationships>'


def build_run(text, properties=""):
    return f'<w:r><w:rPr>{properties}</w:rPr><w:t xml:space="preserve">{text}</w:t></w:r>'


def build_paragraph(*children, properties=""):
    """A child that is not XML becomes a run."""
    content = "".join(child if child.startswith("<") else build_run(child) for child in children)
    return f"<w:p><w:pPr>{properties}</w:pPr>{content}</w:p>"


def build_style(style_id, content, style_type="paragraph", name=None):
    name_element = f'<w:name w:val="{name or style_id}"/>'
    return (
        f'<w:style w:type="{style_type}" w:styleId="{style_id}">{name_element}{content}</w:style>'
    )


def build_cell(content="", properties=""):
    blocks = content if content.startswith("<") else build_paragraph(content)
    return f"<w:tc><w:tcPr>{properties}</w:tcPr>{blocks}</w:tc>"


def build_row(*cells, properties=""):
    content = "".join(item if item.startswith("<") else build_cell(item) for item in cells)
    return f"<w:tr><w:trPr>{properties}</w:trPr>{content}</w:tr>"


def build_table(*rows, widths=(2000, 4000), properties=""):
    grid = "".join(f'<w:gridCol w:w="{width}"/>' for width in widths)
    content = f"<w:tblGrid>{grid}</w:tblGrid>{''.join(rows)}"
    return f"<w:tbl><w:tblPr>{properties}</w:tblPr>{content}</w:tbl>"


def build_field_start(instruction, form_data=""):
    return (
        f'<w:r><w:fldChar w:fldCharType="begin">{form_data}</w:fldChar></w:r>'
        f"<w:r><w:instrText>{instruction}</w:instrText></w:r>"
        '<w:r><w:fldChar w:fldCharType="separate"/></w:r>'
    )


FIELD_END = '<w:r><w:fldChar w:fldCharType="end"/></w:r>'
FOOTNOTE_REFERENCE = '<w:r><w:footnoteReference w:id="1"/></w:r>'


def build_control(content, properties=""):
    return (
        f'<w:sdt><w:sdtPr><w:id w:val="7"/>{properties}</w:sdtPr>'
        f"<w:sdtContent>{content}</w:sdtContent></w:sdt>"
    )


def build_prompt(text):
    return build_control(build_run(text, '<w:color w:val="808080"/>'), "<w:showingPlcHdr/>")


def build_checkbox():
    return build_control(build_run("☐"), '<w14:checkbox><w14:checked w14:val="0"/></w14:checkbox>')


def build_tracked_deletion(text):
    return f'<w:del w:id="8" w:author="Weber"><w:r><w:delText>{text}</w:delText></w:r></w:del>'


def build_tracked_insertion(text):
    return f'<w:ins w:id="9" w:author="Weber">{build_run(text)}</w:ins>'


def build_footnote(text):
    return f'<w:footnote w:id="1">{build_paragraph(text)}</w:footnote>'


def build_fraction(numerator, denominator):
    return (
        f"<m:oMath><m:f><m:num><m:r><m:t>{numerator}</m:t></m:r></m:num>"
        f"<m:den><m:r><m:t>{denominator}</m:t></m:r></m:den></m:f></m:oMath>"
    )


def build_drawing(graphic, prefix, alignment=None):
    """A drawing of 160 by 80 points, which is anchored if it has an `alignment`."""
    content = (
        '<wp:extent cx="2032000" cy="1016000"/><wp:docPr id="1" name="Drawing"/>'
        f'<a:graphic><a:graphicData uri="{NAMESPACES[prefix]}">{graphic}</a:graphicData>'
        "</a:graphic>"
    )
    position = f"<wp:positionH><wp:align>{alignment}</wp:align></wp:positionH>"
    frame = (
        f"<wp:anchor>{position}{content}</wp:anchor>"
        if alignment
        else f"<wp:inline>{content}</wp:inline>"
    )
    return f"<w:r><w:drawing>{frame}</w:drawing></w:r>"


def build_picture(alignment=None):
    return build_drawing(PICTURE, "pic", alignment)


def build_anchor(graphic, left, top):
    """A drawing of 40 by 20 points, at `left` and `top` points within its paragraph."""
    position = "".join(
        f'<wp:position{axis} relativeFrom="{origin}">'
        f"<wp:posOffset>{points * 12_700}</wp:posOffset></wp:position{axis}>"
        for axis, origin, points in (("H", "column", left), ("V", "paragraph", top))
    )
    return (
        f'<w:drawing><wp:anchor>{position}<wp:extent cx="508000" cy="254000"/>'
        f"<a:graphic><a:graphicData>{graphic}</a:graphicData></a:graphic></wp:anchor></w:drawing>"
    )


def build_anchored_picture(left, top):
    return f"<w:r>{build_anchor(PICTURE, left, top)}</w:r>"


def build_anchored_shape(left, top, geometry="rect", vml_attributes=""):
    shape = f'<wps:wsp><wps:spPr><a:prstGeom prst="{geometry}"/></wps:spPr></wps:wsp>'
    return (
        f'<w:r><mc:AlternateContent><mc:Choice Requires="wps">{build_anchor(shape, left, top)}'
        f'</mc:Choice><mc:Fallback><w:pict><v:rect style="position:absolute" {vml_attributes}/>'
        "</w:pict></mc:Fallback></mc:AlternateContent></w:r>"
    )


def build_text_box(text):
    content = f"<w:txbxContent>{build_paragraph(text)}</w:txbxContent>"
    return build_drawing(f"<wps:wsp><wps:txbx>{content}</wps:txbx></wps:wsp>", "wps")


def build_numbering(*levels):
    """List 1, with a (number format, marker text) pair for each level."""
    definitions = "".join(
        f'<w:lvl w:ilvl="{index}"><w:start w:val="1"/><w:numFmt w:val="{number_format}"/>'
        f'<w:lvlText w:val="{text}"/>'
        f'<w:pPr><w:ind w:left="{360 * (index + 1)}" w:hanging="360"/></w:pPr></w:lvl>'
        for index, (number_format, text) in enumerate(levels)
    )
    return (
        f'<w:abstractNum w:abstractNumId="0">{definitions}</w:abstractNum>'
        '<w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>'
    )


def build_list_item(*children, level=0):
    properties = f'<w:numPr><w:ilvl w:val="{level}"/><w:numId w:val="1"/></w:numPr>'
    return build_paragraph(*children, properties=properties)
