"""Moves notes, links and form controls with their cells, and removes those of deleted cells."""

import re
from xml.sax.saxutils import escape, unescape

from ranzen.ooxml.elements import remove_element
from ranzen.ooxml.xlsx.areas import encode_cell_key, format_position, parse_area
from ranzen.ooxml.xlsx.state import SheetState
from ranzen.ooxml.xlsx.writing.context import ExportContext, shift_area_list
from ranzen.ooxml.xlsx.writing.references import remove_list_item

# Excel writes VML that is not well-formed XML, so it is patched as text.
VML_SHAPE = re.compile(r"<(\w+):shape\b(?:(?!<\w+:shape\b).)*?</\1:shape>", re.DOTALL)
VML_FIELD = re.compile(r"(<\w+:(Row|Column|Anchor|Fmla(?:Link|Range|Txbx|Group))>)([^<]*)")


def move_annotations(part: str, sheet: SheetState, context: ExportContext) -> None:
    package = context.package
    for link in package.edit_xml(part).findall("{*}hyperlinks/{*}hyperlink"):
        if reference := _move_reference(link.get("ref", ""), sheet):
            link.set("ref", reference)
        else:
            remove_list_item(link)
    for comments_part in context.source.list_related_parts(part, "comments", "threadedComment"):
        for comment in list(
            package.edit_xml(comments_part).iter("{*}comment", "{*}threadedComment")
        ):
            if reference := _move_reference(comment.get("ref", ""), sheet):
                comment.set("ref", reference)
            else:
                remove_element(comment)
    for vml_part in context.source.list_related_parts(part, "vmlDrawing"):
        text = package.read_part(vml_part).decode(errors="surrogateescape")
        text = VML_SHAPE.sub(lambda match: _move_vml_shape(match[0], sheet, context), text)
        package.write_part(vml_part, text.encode(errors="surrogateescape"))


def _move_reference(reference: str, sheet: SheetState) -> str:
    area = parse_area(reference)
    if area is None or area.cell_count > 1:
        return shift_area_list(reference, sheet)
    position = sheet.annotation_positions.get(encode_cell_key(reference) or "")
    return format_position(*position) if position else ""


def _move_vml_shape(shape: str, sheet: SheetState, context: ExportContext) -> str:
    fields = {match[2]: match[3] for match in VML_FIELD.finditer(shape)}
    cell = _parse_numbers(f"{fields.get('Row')},{fields.get('Column')}")
    if len(cell) == 2:
        position = sheet.annotation_positions.get(f"{cell[0] + 1},{cell[1] + 1}")
        if position is None:
            return ""
        fields |= {"Row": str(position[0] - 1), "Column": str(position[1] - 1)}
    for name, value in fields.items():
        if name.startswith("Fmla"):
            fields[name] = escape(context.shift_formula(unescape(value), sheet))
        elif name == "Anchor":
            fields[name] = _shift_vml_anchor(value, sheet)
    return VML_FIELD.sub(lambda match: match[1] + fields[match[2]], shape)


def _shift_vml_anchor(anchor: str, sheet: SheetState) -> str:
    """The anchor lists a column, an offset, a row and an offset for each of two corners."""
    numbers = _parse_numbers(anchor)
    shifted_numbers = list(numbers)
    for index in range(0, len(numbers), 2):
        axis = sheet.rows if index % 4 else sheet.columns
        shifted_numbers[index] = axis.find_start(str(numbers[index] + 1)) - 1
    return anchor if shifted_numbers == numbers else ", ".join(map(str, shifted_numbers))


def _parse_numbers(text: str) -> list[int]:
    return [int(digits) for digits in re.findall("[0-9]{1,9}", text)]
