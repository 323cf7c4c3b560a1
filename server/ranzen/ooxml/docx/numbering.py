"""The list definitions of a document."""

from ranzen.ooxml.docx.formatting import MAX_LIST_LEVEL, Format
from ranzen.ooxml.docx.markup import find_child, get_integer, get_value
from ranzen.ooxml.docx.styles import StyleSheet
from ranzen.ooxml.package import Element
from ranzen.ooxml.symbols import convert_symbols

# The `w:numId` that removes the list of a paragraph's style.
NO_LIST_ID = "0"


def read_lists(root: Element | None, styles: StyleSheet) -> dict[str, Format]:
    """Return the definition of each list by `w:numId`."""
    instances = _index_by_attribute(root, "num", "numId")
    abstract_lists = _index_by_attribute(root, "abstractNum", "abstractNumId")
    lists = {}
    for list_id, instance in instances.items():
        abstract_list = abstract_lists.get(_get_abstract_id(instance))
        if style_id := get_value(find_child(abstract_list, "numStyleLink")):
            linked_instance = instances.get(styles.get_format(style_id).get("listId", ""))
            abstract_list = abstract_lists.get(_get_abstract_id(linked_instance))
        if abstract_list is not None and list_id != NO_LIST_ID:
            lists[list_id] = _read_list(instance, abstract_list, styles)
    return lists


def _index_by_attribute(parent: Element | None, name: str, attribute: str) -> dict[str, Element]:
    children = [] if parent is None else parent.findall(f"{{*}}{name}")
    return {get_value(child, attribute) or "0": child for child in children}


def _get_abstract_id(instance: Element | None) -> str:
    return get_value(find_child(instance, "abstractNumId")) or ""


def _read_list(instance: Element, abstract_list: Element, styles: StyleSheet) -> Format:
    abstract_levels = _index_by_attribute(abstract_list, "lvl", "ilvl")
    overrides = _index_by_attribute(instance, "lvlOverride", "ilvl")
    return {
        # Lists of one abstract definition continue each other's numbers.
        "counterId": get_value(abstract_list, "abstractNumId") or "",
        "levels": [
            _read_level(abstract_levels.get(str(index)), overrides.get(str(index)), styles)
            for index in range(MAX_LIST_LEVEL + 1)
        ],
    }


def _read_level(level: Element | None, override: Element | None, styles: StyleSheet) -> Format:
    if (replacement := find_child(override, "lvl")) is not None:
        level = replacement
    level_format = styles.read_format(level)
    text = get_value(find_child(level, "lvlText")) or ""
    restart = get_integer(find_child(override, "startOverride"))
    return {
        "numberFormat": get_value(find_child(level, "numFmt")) or "decimal",
        "text": convert_symbols(text, level_format.pop("fontFamily", None)),
        "start": (get_integer(find_child(level, "start")) or 0) if restart is None else restart,
        "isRestart": restart is not None,
        "format": level_format,
    }
