"""Moves and removes the imported drawings of a sheet, and adds new charts."""

from lxml import etree
from lxml.builder import ElementMaker

from ranzen.ooxml.elements import remove_children, remove_element
from ranzen.ooxml.package import STRICT_RELATIONSHIPS, Element, Package, serialize_xml
from ranzen.ooxml.relationships import find_referenced_ids, remove_relationships
from ranzen.ooxml.xlsx.markup import add_child, ensure_child, get_integer
from ranzen.ooxml.xlsx.new_package import relate_part
from ranzen.ooxml.xlsx.reading.drawings import ANCHOR_TAGS, iterate_anchors, read_anchor
from ranzen.ooxml.xlsx.schema import Anchor, Chart, Marker
from ranzen.ooxml.xlsx.state import SheetState
from ranzen.ooxml.xlsx.writing.chart_markup import ChartBuilder
from ranzen.ooxml.xlsx.writing.context import WORKSHEET_ORDER, ExportContext
from ranzen.ooxml.xlsx.writing.references import shift_references

DRAWING_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.drawing+xml"
CHART_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.drawingml.chart+xml"
NAMESPACE_SUFFIXES = {"a": "main", "c": "chart", "xdr": "spreadsheetDrawing"}


def write_drawings(sheet_part: str, sheet: SheetState, context: ExportContext) -> None:
    package = context.package
    _shift_markers(package.edit_xml(sheet_part), sheet)
    part = package.find_related_part(sheet_part, "drawing")
    imported_ids = set() if part is None else _update_imported_drawings(part, sheet, context)
    for drawing_id, drawing in sorted(sheet.drawings.items()):
        if drawing.chart and drawing_id not in imported_ids:
            part = part or _add_drawing_part(package, sheet_part)
            anchor = _add_chart(part, drawing.chart, sheet, context)
            _write_anchor(anchor, drawing.anchor, sheet)


def _update_imported_drawings(part: str, sheet: SheetState, context: ExportContext) -> set[str]:
    root = context.package.edit_xml(part)
    relationship_ids = find_referenced_ids(root)
    originals = {
        drawing_id: (child, Anchor.model_validate(read_anchor(anchor)))
        for drawing_id, child, anchor in iterate_anchors(root)
    }
    _shift_markers(root, sheet)
    shift_references(root, sheet, context)
    for drawing_id, (child, original_anchor) in originals.items():
        drawing = sheet.drawings.get(drawing_id)
        if drawing is None:
            remove_element(child)
        elif drawing.anchor != original_anchor:
            for anchor in list(child.iter(*ANCHOR_TAGS)):
                _write_anchor(anchor, drawing.anchor, sheet)
    remove_relationships(context.package, part, relationship_ids - find_referenced_ids(root))
    return set(originals)


def _shift_markers(root: Element, sheet: SheetState) -> None:
    """Shift the corners of drawings, controls and embedded objects. Their indexes start at 0."""
    for marker in root.iter("{*}from", "{*}to"):
        for name, axis in (("row", sheet.rows), ("col", sheet.columns)):
            for element in marker.iterchildren(f"{{*}}{name}"):
                if element.text and element.text.isdecimal():
                    element.text = str(axis.find_start(str(int(element.text) + 1)) - 1)


def _write_anchor(element: Element, anchor: Anchor, sheet: SheetState) -> None:
    element.tag = etree.QName(etree.QName(element).namespace, "twoCellAnchor").text
    remove_children(element, "from", "to", "pos", "ext")
    element.insert(0, _add_marker(element, "from", anchor.start, sheet))
    element.insert(1, _add_marker(element, "to", anchor.end or anchor.start, sheet))


def _add_marker(anchor: Element, name: str, marker: Marker, sheet: SheetState) -> Element:
    element = add_child(anchor, name)
    add_child(element, "col").text = str(sheet.columns.find_start(marker.column) - 1)
    add_child(element, "colOff").text = str(marker.x)
    add_child(element, "row").text = str(sheet.rows.find_start(marker.row) - 1)
    add_child(element, "rowOff").text = str(marker.y)
    return element


def _get_namespaces(package: Package) -> dict[str, str]:
    base = "http://schemas.openxmlformats.org/drawingml/2006"
    if package.get_relationship_type("chart").startswith(STRICT_RELATIONSHIPS):
        base = "http://purl.oclc.org/ooxml/drawingml"
    return {prefix: f"{base}/{suffix}" for prefix, suffix in NAMESPACE_SUFFIXES.items()}


def _add_drawing_part(package: Package, sheet_part: str) -> str:
    namespaces = _get_namespaces(package)
    part = package.allocate_part_name("xl/drawings/drawing{}.xml")
    root = etree.Element(etree.QName(namespaces["xdr"], "wsDr"), nsmap=namespaces)
    package.write_part(part, serialize_xml(root), DRAWING_CONTENT_TYPE)
    element = ensure_child(package.edit_xml(sheet_part), "drawing", WORKSHEET_ORDER)
    element.attrib.update(relate_part(package, sheet_part, "drawing", part))
    return part


def _add_chart(part: str, chart: Chart, sheet: SheetState, context: ExportContext) -> Element:
    """Add the chart's part, and return its anchor, which has no markers yet."""
    package = context.package
    namespaces = _get_namespaces(package)
    builder = ChartBuilder(
        chart, namespaces, lambda formula: context.workbook.render_formula(formula, sheet)
    )
    chart_part = package.allocate_part_name("xl/charts/chart{}.xml")
    package.write_part(chart_part, serialize_xml(builder.build_chart_space()), CHART_CONTENT_TYPE)
    root = package.edit_xml(part)
    shape_id = max((get_integer(shape, "id") for shape in root.iter("{*}cNvPr")), default=1) + 1
    a, c, xdr = (ElementMaker(namespace=uri, nsmap=namespaces) for uri in namespaces.values())
    reference = c.chart(relate_part(package, part, "chart", chart_part))
    anchor = xdr.twoCellAnchor(
        xdr.graphicFrame(
            xdr.nvGraphicFramePr(
                xdr.cNvPr(id=str(shape_id), name=f"Chart {shape_id}"), xdr.cNvGraphicFramePr()
            ),
            xdr.xfrm(a.off(x="0", y="0"), a.ext(cx="0", cy="0")),
            a.graphic(a.graphicData(reference, uri=namespaces["c"])),
        ),
        xdr.clientData(),
    )
    root.append(anchor)
    return anchor
