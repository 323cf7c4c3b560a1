"""Ticking of checkbox controls and legacy checkbox form fields."""

from ranzen.ooxml.docx.markup import find_child, get_hexadecimal, set_property, set_value
from ranzen.ooxml.docx.structure import find_checkbox
from ranzen.ooxml.elements import remove_children, remove_invalid_characters
from ranzen.ooxml.package import Element

CHECKBOX_PROPERTY_ORDER = (
    "size",
    "sizeAuto",
    "default",
    "checked",
    "checkedState",
    "uncheckedState",
)


def write_checkbox_state(element: Element, *, is_checked: bool) -> None:
    checkbox = find_checkbox(element)
    if checkbox is None:
        return
    set_property(checkbox, "checked", CHECKBOX_PROPERTY_ORDER, val=int(is_checked))
    # A control also stores the character that shows its state.
    state_name, default_character = ("checkedState", "☒") if is_checked else ("uncheckedState", "☐")
    code = get_hexadecimal(find_child(checkbox, state_name)) or ord(default_character)
    if (text := find_child(element, "sdtContent", "r", "t")) is not None:
        text.text = remove_invalid_characters(chr(code))
    if (symbol := find_child(element, "sdtContent", "r", "sym")) is not None:
        set_value(symbol, f"{code:04X}", "char")
    if (properties := find_child(element, "sdtPr")) is not None:
        remove_children(properties, "dataBinding")
