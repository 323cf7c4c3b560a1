"""Repair of the ids that splitting, copying and deleting leave repeated or dangling."""

import copy
from collections import Counter
from collections.abc import Iterator

from lxml import etree

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.importing.inlines import NOTE_KINDS_BY_REFERENCE
from ranzen.ooxml.docx.markup import get_integer, get_value, qualify_name, set_value
from ranzen.ooxml.elements import get_local_name, remove_element
from ranzen.ooxml.package import Element

# The local name of an element, and its id.
Identifier = tuple[str, str]

PARAGRAPH_ID = "{http://schemas.microsoft.com/office/word/2010/wordml}paraId"


def repair_identifiers(context: ExportContext, body: Element) -> None:
    """Repair the new body. What was already repeated or dangling in the file stays as it was."""
    original_counts = Counter(entry[0] for entry in _iterate_identifiers(context.source.body))
    first_elements: dict[Identifier, Element] = {}
    counts: Counter[Identifier] = Counter()
    for identifier, element, attribute in list(_iterate_identifiers(body)):
        first_elements.setdefault(identifier, element)
        counts[identifier] += 1
        if counts[identifier] > max(original_counts[identifier], 1):
            _resolve_repetition(context, element, attribute)
    for name, value in original_counts.keys() - counts.keys():
        _remove_dependents(context, name, value, first_elements)
    _order_ranges(first_elements)


def _iterate_identifiers(body: Element) -> Iterator[tuple[Identifier, Element, str]]:
    for element in body.iter(qualify_name(body, "*"), "{*}docPr"):
        name = get_local_name(element)
        attribute = _get_id_attribute(element, name)
        if (value := element.get(attribute)) is not None:
            yield (name, value), element, attribute


def _get_id_attribute(element: Element, name: str) -> str:
    if name in ("p", "tr"):
        return PARAGRAPH_ID
    if name == "docPr":
        return "id"
    return qualify_name(element, "val" if name == "id" else "id")


def _resolve_repetition(context: ExportContext, element: Element, attribute: str) -> None:
    name = get_local_name(element)
    if name.endswith(("Start", "End")) or name == "commentReference":
        remove_element(element)
    elif name in NOTE_KINDS_BY_REFERENCE:
        _duplicate_note(context, element, NOTE_KINDS_BY_REFERENCE[name])
    elif attribute == PARAGRAPH_ID:
        for optional_attribute in (PARAGRAPH_ID, PARAGRAPH_ID.replace("paraId", "textId")):
            element.attrib.pop(optional_attribute, "")
    else:
        element.set(attribute, str(context.allocate_id()))


def _duplicate_note(context: ExportContext, reference: Element, kind: str) -> None:
    note = context.source.notes.get((kind, get_value(reference, "id")))
    if note is None:
        return
    notes = context.source.edit_part(f"{kind}s")
    note_id = max(get_integer(sibling, "id") or 0 for sibling in notes.iterchildren("*")) + 1
    duplicate = copy.deepcopy(note)
    etree.strip_attributes(duplicate, "{*}paraId", "{*}textId")
    etree.strip_elements(duplicate, "{*}bookmarkStart", "{*}bookmarkEnd")
    set_value(duplicate, note_id, "id")
    set_value(reference, note_id, "id")
    notes.append(duplicate)


def _remove_dependents(
    context: ExportContext, name: str, value: str, elements: dict[Identifier, Element]
) -> None:
    """Remove what has no meaning without the deleted element `name` with the id `value`."""
    kind = NOTE_KINDS_BY_REFERENCE.get(name)
    if kind and (note := context.source.notes.get((kind, value))) is not None:
        context.source.edit_part(f"{kind}s").remove(note)
    if name == "commentReference" or name.endswith(("Start", "End")):
        range_name = name.replace("Reference", "Range").removesuffix("Start").removesuffix("End")
        for boundary in (f"{range_name}Start", f"{range_name}End"):
            if (element := elements.pop((boundary, value), None)) is not None:
                remove_element(element)


def _order_ranges(elements: dict[Identifier, Element]) -> None:
    """Collapse each range whose end was moved in front of its start."""
    earlier_ends: dict[Identifier, Element] = {}
    for (name, value), element in elements.items():
        if name.endswith("End"):
            earlier_ends[f"{name.removesuffix('End')}Start", value] = element
        elif (name, value) in earlier_ends:
            element.addnext(earlier_ends[name, value])
