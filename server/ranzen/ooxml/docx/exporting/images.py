"""Inserted, resized and described images."""

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.importing.drawings import parse_vml_style
from ranzen.ooxml.docx.markup import EMU_PER_POINT
from ranzen.ooxml.docx.templates import load_template
from ranzen.ooxml.images import add_image_part
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node

# The largest page that Word supports.
MAX_IMAGE_POINTS = 1584


def build_image(context: ExportContext, node: Node) -> Element | None:
    """Return None if the node refers neither to an imported picture nor to a stored image."""
    source = context.find_source(node)
    drawing = _create_drawing(context, node) if source is None else context.copy_verbatim(source)
    if drawing is None:
        return None
    width, height = node.get_number("width"), node.get_number("height")
    if width and height and context.has_changed(node, "width", "height"):
        _write_size(drawing, *(min(max(size, 1), MAX_IMAGE_POINTS) for size in (width, height)))
    if context.has_changed(node, "label"):
        for description in drawing.iter("{*}docPr"):
            description.set("descr", node.get_string("label") or "")
    return drawing


def _create_drawing(context: ExportContext, node: Node) -> Element | None:
    resource = context.load_resource(node.get_string("resourceId") or "")
    part_name = resource and add_image_part(context.source.package, resource, "word/media")
    if not part_name:
        return None
    return load_template(
        "image",
        is_strict=context.source.is_strict,
        drawing_id=context.allocate_id(),
        relationship_id=context.add_relationship("image", part_name),
    )


def _write_size(drawing: Element, width: float, height: float) -> None:
    for extent in drawing.iterfind(".//*[@cx]"):
        extent.set("cx", str(round(width * EMU_PER_POINT)))
        extent.set("cy", str(round(height * EMU_PER_POINT)))
    for shape in drawing.iterfind(".//{*}shape[@style]"):
        style = parse_vml_style(shape) | {"width": f"{width:g}pt", "height": f"{height:g}pt"}
        shape.set("style", ";".join(f"{name}:{value}" for name, value in style.items()))
