"""The package of a new presentation."""

from ranzen.ooxml.office_format import Language
from ranzen.ooxml.package import PACKAGE_ROOT, Package, create_empty_package
from ranzen.ooxml.pptx.deck import Deck, append_shape
from ranzen.ooxml.pptx.markup import (
    TRANSITIONAL_NAMESPACES,
    append_element,
    find_elements,
    load_template,
    set_relationship_id,
)
from ranzen.ooxml.pptx.parts import (
    add_part,
    create_empty_slide,
)
from ranzen.ooxml.pptx.placeholders import create_layout_placeholders
from ranzen.ooxml.pptx.shape_ids import assign_shape_ids, generate_unused_ids
from ranzen.ooxml.pptx.slide_list import write_slide_list
from ranzen.ooxml.theme import add_default_theme

MAIN_PART = "ppt/presentation.xml"
LAYOUT_TEMPLATES = ("title_layout", "content_layout", "two_column_layout", "blank_layout")
# Masters and layouts share one id range, which starts here.
MASTER_ID = 2**31
TEXTS: dict[Language, dict[str, str]] = {
    "de": {
        "locale": "de-DE",
        "title": "Titel",
        "subtitle": "Untertitel",
        "text": "Text",
        "title_layout": "Titelfolie",
        "content_layout": "Titel und Inhalt",
        "two_column_layout": "Zwei Spalten",
        "blank_layout": "Leer",
    },
    "en": {
        "locale": "en-GB",
        "title": "Title",
        "subtitle": "Subtitle",
        "text": "Text",
        "title_layout": "Title slide",
        "content_layout": "Title and content",
        "two_column_layout": "Two columns",
        "blank_layout": "Blank",
    },
}


def create_package(language: Language) -> bytes:
    """Return a 16:9 presentation with four layouts and one title slide."""
    roots = {
        name: load_template(name, TRANSITIONAL_NAMESPACES, **TEXTS[language])
        for name in ("presentation", "master", *LAYOUT_TEMPLATES)
    }
    package = create_empty_package()
    add_part(package, "presentation.main", roots["presentation"], MAIN_PART)
    package.relate_part(PACKAGE_ROOT, "officeDocument", MAIN_PART)

    master_part = add_part(package, "slideMaster", roots["master"])
    master_relationship_id = package.relate_part(MAIN_PART, "slideMaster", master_part)
    _append_list_entry(package, MAIN_PART, "sldMasterId", MASTER_ID, master_relationship_id)
    for source_part in (MAIN_PART, master_part):
        add_default_theme(package, source_part, "ppt/theme/theme1.xml")

    for layout_id, name in enumerate(LAYOUT_TEMPLATES, start=MASTER_ID + 1):
        layout_part = add_part(package, "slideLayout", roots[name])
        package.relate_part(layout_part, "slideMaster", master_part)
        relationship_id = package.relate_part(master_part, "slideLayout", layout_part)
        _append_list_entry(package, master_part, "sldLayoutId", layout_id, relationship_id)

    _add_title_slide(Deck(package))
    return package.serialize()


def _append_list_entry(
    package: Package, part_name: str, entry_name: str, entry_id: int, relationship_id: str
) -> None:
    [id_list] = find_elements(package.edit_xml(part_name), f"{entry_name}Lst")
    entry = append_element(id_list, f"p:{entry_name}", id=str(entry_id))
    set_relationship_id(entry, relationship_id)


def _add_title_slide(deck: Deck) -> None:
    layout = next(iter(deck.layouts.values()))
    root = create_empty_slide(layout).root
    unused_ids = generate_unused_ids(root)
    for shape in create_layout_placeholders(layout).values():
        assign_shape_ids(shape, unused_ids)
        append_shape(root, shape)
    slide_part = add_part(deck.package, "slide", root)
    deck.package.relate_part(slide_part, "slideLayout", layout.part)
    write_slide_list(deck, [slide_part])
