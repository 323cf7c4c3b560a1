"""The presentation's slide list, and the sections, shows and links that refer to slides."""

import itertools
from difflib import SequenceMatcher

from lxml import etree

from ranzen.ooxml.elements import insert_in_order, remove_children, remove_element
from ranzen.ooxml.package import PACKAGE_ROOT, Element, Package
from ranzen.ooxml.pptx.deck import Deck
from ranzen.ooxml.pptx.markup import (
    create_element,
    find_element,
    find_elements,
    get_relationship_id,
    set_relationship_id,
)
from ranzen.ooxml.relationships import find_relationship_attributes, remove_relationships

FIRST_SLIDE_ID = 256
PRESENTATION_CHILDREN = (
    *("sldMasterIdLst", "notesMasterIdLst", "handoutMasterIdLst", "sldIdLst", "sldSz", "notesSz"),
    *("defaultTextStyle", "extLst"),
)


def write_slide_list(deck: Deck, slide_parts: list[str]) -> None:
    """Make `slide_parts` the presentation's slides, and drop every reference to the others."""
    if slide_parts == list(deck.slides):
        return
    package = deck.package
    root = package.edit_xml(deck.main_part)
    id_list = find_element(root, "sldIdLst")
    if id_list is None:
        id_list = insert_in_order(root, create_element(root, "p:sldIdLst"), PRESENTATION_CHILDREN)
    previous_ids = _get_slide_ids(id_list)
    id_list[:] = _build_entries(deck, id_list, slide_parts)
    _update_sections(root, previous_ids, _get_slide_ids(id_list))

    deleted_parts = deck.slides.keys() - slide_parts
    if deleted_parts:
        for part_name in package.part_names:
            _remove_links(package, part_name, deleted_parts)
        _remove_slide_summaries(package)


def _get_slide_ids(id_list: Element) -> list[str]:
    return [entry.get("id", "") for entry in find_elements(id_list, "sldId")]


def _build_entries(deck: Deck, id_list: Element, slide_parts: list[str]) -> list[Element]:
    relationships = deck.package.get_relationships(deck.main_part)
    entries = {
        relationship.target: entry
        for entry in find_elements(id_list, "sldId")
        if (relationship := relationships.get(get_relationship_id(entry)))
    }
    used_ids = set(_get_slide_ids(id_list))
    candidate_ids = map(str, itertools.count(FIRST_SLIDE_ID))
    unused_ids = (slide_id for slide_id in candidate_ids if slide_id not in used_ids)
    for part in slide_parts:
        if part not in entries:
            entries[part] = create_element(id_list, "p:sldId", id=next(unused_ids))
            relationship_id = deck.package.relate_part(deck.main_part, "slide", part)
            set_relationship_id(entries[part], relationship_id)
    return [entries[part] for part in slide_parts]


def _update_sections(root: Element, previous_ids: list[str], slide_ids: list[str]) -> None:
    """A slide that stayed in order keeps its section. Any other joins its predecessor's."""
    sections = find_elements(root, "extLst/ext/sectionLst/section/sldIdLst")
    if not sections:
        return
    section_by_id = {
        slide_id: section for section in sections for slide_id in _get_slide_ids(section)
    }
    blocks = SequenceMatcher(a=previous_ids, b=slide_ids, autojunk=False).get_matching_blocks()
    unmoved_ids = {
        slide_id for block in blocks for slide_id in slide_ids[block.b : block.b + block.size]
    }
    for section in sections:
        remove_children(section, "sldId")
    section = sections[0]
    for slide_id in slide_ids:
        if slide_id in unmoved_ids:
            section = section_by_id.get(slide_id, section)
        etree.SubElement(section, etree.QName(section, "sldId"), id=slide_id)


def _remove_links(package: Package, part_name: str, deleted_parts: set[str]) -> None:
    """Remove hyperlinks, custom show entries and outline entries that name `deleted_parts`."""
    relationships = package.get_relationships(part_name).values()
    stale_ids = {entry.id for entry in relationships if entry.target in deleted_parts}
    if not stale_ids:
        return
    for element, name in list(find_relationship_attributes(package.edit_xml(part_name))):
        if element.get(name) in stale_ids:
            remove_element(element)
    remove_relationships(package, part_name, stale_ids)


def _remove_slide_summaries(package: Package) -> None:
    """The file's properties repeat each slide's title, and its thumbnail shows the first slide."""
    for relationship in package.get_relationships(PACKAGE_ROOT).values():
        if relationship.kind == "thumbnail":
            package.remove_relationship(PACKAGE_ROOT, relationship.id)
    if properties_part := package.find_related_part(PACKAGE_ROOT, "extended-properties"):
        remove_children(package.edit_xml(properties_part), "HeadingPairs", "TitlesOfParts")
