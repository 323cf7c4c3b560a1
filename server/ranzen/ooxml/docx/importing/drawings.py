"""Pictures, text boxes, shapes, charts and embedded objects, in DrawingML and in legacy VML."""

from ranzen.ooxml.docx.formatting import Format
from ranzen.ooxml.docx.importing.context import ImportContext
from ranzen.ooxml.docx.markup import (
    EMU_PER_POINT,
    FALSE_VALUES,
    find_child,
    find_outermost,
    parse_points,
)
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.images import read_image_resource
from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import Element, Package
from ranzen.ooxml.rich_text import Node, Text

DRAWING_NAMES = ("drawing", "pict", "object", "AlternateContent")
# The first of these descendants that a drawing has decides its kind.
KINDS_BY_DESCENDANT = {
    "chart": "chart",
    "relIds": "diagram",
    "OLEObject": "object",
    "txbxContent": "textBox",
    "wsp": "shape",
    "group": "shape",
    "blip": "picture",
    "imagedata": "picture",
}
# A wider floating object leaves no room for text beside it on a phone.
MAX_FLOAT_WIDTH_RATIO = 0.6
CROP_UNITS_PER_PERCENT = 1000
METAFILE_MIME = "application/octet-stream"


def read_drawing(context: ImportContext, element: Element) -> Node | Text:
    """Return an image node for a plain picture, and a locked node for everything else."""
    choice = find_child(element, "Choice")
    drawing = element if choice is None else choice
    description = _find_own(drawing, "docPr")
    description_values = {} if description is None else dict(description.items())
    if context.is_public and description_values.get("hidden", "0") not in FALSE_VALUES:
        return Text("")
    label = description_values.get("descr") or None
    kinds = (
        kind for name, kind in KINDS_BY_DESCENDANT.items() if _find_own(drawing, name) is not None
    )
    kind = next(kinds, "shape")
    geometry = _read_geometry(drawing, context.source.page)
    pictures = _read_pictures(context, drawing) or _read_pictures(context, element)
    if kind == "picture" and len(pictures) == 1:
        return context.create_node("image", element, label=label, **(pictures[0] | geometry))
    if kind == "object":
        # Older equations are embedded objects, so their picture stays in the line.
        images = [Node("image", picture | geometry) for picture in pictures]
        return context.create_locked_inline(element, kind, images)
    preview = [Node("paragraph", {}, [Node("image", picture)]) for picture in pictures]
    for text_box in find_outermost(drawing, ("txbxContent",)):
        preview += context.read_blocks(context.enter_preview(), text_box)
    lines = filter(None, _read_graphic_lines(context, drawing))
    preview += [Node("paragraph", {"textAlign": "center"}, [Text(line)]) for line in lines]
    return context.create_locked_inline(element, kind, preview, label=label, **geometry)


def _find_own(drawing: Element, *names: str) -> Element | None:
    """Find a descendant that does not belong to the content of one of the drawing's text boxes."""
    return next(find_outermost(drawing, names, ("txbxContent",)), None)


def _read_pictures(context: ImportContext, drawing: Element) -> list[Format]:
    pictures = []
    for reference in find_outermost(drawing, ("blip", "imagedata"), ("txbxContent",)):
        if resource := _load_picture(context, reference):
            picture = next(reference.iterancestors("{*}pic", "{*}wsp"), None)
            size = _read_size(find_child(picture, "spPr", "xfrm", "ext"))
            crop = _read_crop(find_child(reference.getparent(), "srcRect"))
            is_metafile = resource.mime == METAFILE_MIME or None
            pictures.append(
                {"resourceId": resource.id, "isMetafile": is_metafile, "crop": crop, **size}
            )
    return pictures


def _load_picture(context: ImportContext, reference: Element) -> Resource | None:
    attribute = "embed" if get_local_name(reference) == "blip" else "id"
    relationship = context.source.find_relationship(context.part_name, reference, attribute)
    if relationship is None or relationship.is_external:
        return None
    part_name = relationship.target
    if part_name not in context.resources_by_part:
        context.resources_by_part[part_name] = _read_resource(context.source.package, part_name)
    return context.resources_by_part[part_name]


def _read_resource(package: Package, part_name: str) -> Resource | None:
    # The editor converts Windows metafiles to SVG.
    if part_name.lower().endswith((".emf", ".wmf")) and package.has_part(part_name):
        return Resource(package.read_part(part_name), METAFILE_MIME)
    return read_image_resource(package, part_name)


def _read_crop(rectangle: Element | None) -> list[float] | None:
    """Return the percentages that are cut off at the top, right, bottom and left."""
    if rectangle is None:
        return None
    crop = [parse_points(rectangle.get(side), CROP_UNITS_PER_PERCENT) or 0 for side in "trbl"]
    return crop if any(crop) else None


def _read_graphic_lines(context: ImportContext, drawing: Element) -> list[str]:
    """Read the titles of a chart, or the texts of a SmartArt diagram or of legacy WordArt."""
    reference = _find_own(drawing, "chart", "relIds")
    if reference is None:
        return [path.get("string", "") for path in drawing.iter("{*}textpath")]
    attribute = "id" if get_local_name(reference) == "chart" else "dm"
    relationship = context.source.find_relationship(context.part_name, reference, attribute)
    if relationship is None or not context.source.package.has_part(relationship.target):
        return []
    paragraphs = context.source.package.read_xml(relationship.target).iter("{*}p")
    return ["".join(paragraph.itertext("{*}t", with_tail=False)) for paragraph in paragraphs]


def _read_size(extent: Element | None) -> Format:
    if extent is None:
        return {}
    return {
        "width": parse_points(extent.get("cx"), EMU_PER_POINT),
        "height": parse_points(extent.get("cy"), EMU_PER_POINT),
    }


def _read_geometry(drawing: Element, page: Format) -> Format:
    frame = _find_own(drawing, "inline", "anchor")
    if frame is None:
        return _read_vml_geometry(drawing, page)
    size = _read_size(find_child(frame, "extent"))
    if get_local_name(frame) == "inline":
        return size
    offset = parse_points(frame.findtext("{*}positionH/{*}posOffset"), EMU_PER_POINT) or 0
    if frame.find("{*}positionH[@relativeFrom='page']") is not None:
        offset -= page["marginLeft"]
    is_on_own_line = find_child(frame, "wrapTopAndBottom") is not None
    alignment = "center" if is_on_own_line else frame.findtext("{*}positionH/{*}align")
    return size | {"placement": _choose_placement(alignment, offset, size.get("width"), page)}


def parse_vml_style(shape: Element) -> dict[str, str]:
    declarations = (part.partition(":") for part in shape.get("style", "").split(";") if part)
    return {name.strip(): value.strip() for name, _, value in declarations}


def _read_vml_geometry(drawing: Element, page: Format) -> Format:
    shape = drawing.find(".//*[@style]")
    style = {} if shape is None else parse_vml_style(shape)
    geometry: Format = {name: parse_points(style.get(name), 1) for name in ("width", "height")}
    if style.get("position") == "absolute":
        offset = parse_points(style.get("margin-left"), 1) or 0
        alignment = style.get("mso-position-horizontal")
        geometry["placement"] = _choose_placement(alignment, offset, geometry["width"], page)
    return geometry


def _choose_placement(
    alignment: str | None, offset: float, width: float | None, page: Format
) -> str:
    """Reflowed text has no fixed positions, so an anchored object floats to the nearest side."""
    width_ratio = (width or 0) / page["textWidth"]
    if width_ratio > MAX_FLOAT_WIDTH_RATIO:
        return "center"
    if alignment in ("left", "center", "right"):
        return alignment
    return "right" if offset / page["textWidth"] + width_ratio / 2 > 0.5 else "left"
