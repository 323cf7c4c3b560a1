"""Run and paragraph properties, and the text style that a shape inherits."""

from typing import Any

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.colors import NO_FILL, Palette
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.markup import (
    find_element,
    find_elements,
    get_attribute,
    get_flag,
    get_fraction,
    get_number,
    get_pixels,
    get_relationship_id,
)
from ranzen.ooxml.pptx.placeholders import get_master_type
from ranzen.ooxml.rich_text import MAX_FONT_SIZE, MIN_FONT_SIZE, Marks, omit_none
from ranzen.ooxml.symbols import convert_symbols

Format = dict[str, Any]

LEVEL_COUNT = 9
FONT_SIZE_UNITS_PER_POINT = 100
ALIGNMENTS = {"l": "left", "ctr": "center", "r": "right", "just": "justify"}
ANCHORS = {"t": "top", "ctr": "middle", "b": "bottom"}
AUTOFITS = {"normAutofit": "shrinkText", "spAutoFit": "resizeShape", "noAutofit": "none"}
CAPITALIZATIONS = {"all": "uppercase", "small": "smallCaps", "none": "none"}
DEFAULT_INSETS = {"tIns": 45720, "rIns": 91440, "bIns": 45720, "lIns": 91440}
LIST_TYPES = {"buNone": "none", "buChar": "bullet", "buBlip": "bullet", "buAutoNum": "number"}
RASTER_EXTENSIONS = (".png", ".jpg", ".jpeg", ".gif", ".bmp")
TEXT_DIRECTIONS = {"vert": "down", "eaVert": "down", "wordArtVert": "down", "vert270": "up"}


def read_run_format(properties: Element | None, palette: Palette) -> Marks:
    """Return the marks that an `rPr`, `defRPr` or `endParaRPr` element sets."""
    if properties is None:
        return {}
    attributes = properties.attrib
    font_size = get_number(properties, "sz") / FONT_SIZE_UNITS_PER_POINT
    color = palette.read_fill(properties)
    return omit_none(
        {
            "bold": get_flag(properties, "b") if "b" in attributes else None,
            "italic": get_flag(properties, "i") if "i" in attributes else None,
            "underline": attributes["u"] != "none" if "u" in attributes else None,
            "strike": attributes["strike"] != "noStrike" if "strike" in attributes else None,
            "verticalAlign": _read_vertical_alignment(properties),
            "capitalization": CAPITALIZATIONS.get(properties.get("cap", "")),
            "fontSize": font_size if MIN_FONT_SIZE <= font_size <= MAX_FONT_SIZE else None,
            "fontFamily": _read_font(find_element(properties, "latin"), palette),
            "color": None if color == NO_FILL else color,
            "highlight": palette.read_color(find_element(properties, "highlight")),
        }
    )


def read_paragraph_format(properties: Element | None, page: Page) -> Format:
    """Return what a `pPr` or `lvl1pPr` element sets. Lengths are in pixels."""
    if properties is None:
        return {}
    children = {get_local_name(child): child for child in properties}
    attributes = properties.attrib
    bullet_image = find_bullet_image(children.get("buBlip"), page.get_owner(properties))
    return omit_none(
        {
            "textAlign": ALIGNMENTS.get(properties.get("algn", "")),
            "marginLeft": get_pixels(properties, "marL") if "marL" in attributes else None,
            "indent": get_pixels(properties, "indent") if "indent" in attributes else None,
            "isRightToLeft": get_flag(properties, "rtl") if "rtl" in attributes else None,
            "tabSize": get_pixels(properties, "defTabSz") or None,
            "firstTabStop": _read_first_tab_stop(children.get("tabLst")),
            "lineSpacing": _read_spacing(children.get("lnSpc")),
            "spaceBefore": _read_spacing(children.get("spcBef")),
            "spaceAfter": _read_spacing(children.get("spcAft")),
            "listType": next((LIST_TYPES[name] for name in children if name in LIST_TYPES), None),
            "bulletCharacter": read_bullet_character(properties) or None,
            "bulletImage": "" if "buChar" in children else bullet_image,
            "bulletColor": page.palette.read_color(children.get("buClr")),
            "bulletScale": get_fraction(children.get("buSzPct"), "val", 0) or None,
            "numberFormat": get_attribute(children.get("buAutoNum"), "type") or None,
            "numberStart": get_number(children.get("buAutoNum"), "startAt") or None,
        }
    )


def read_bullet_character(properties: Element) -> str:
    """SmartArt stores its bullet twice, and PowerPoint draws only the first character."""
    character = get_attribute(find_element(properties, "buChar"), "char")[:1]
    return convert_symbols(character, get_attribute(find_element(properties, "buFont"), "typeface"))


def find_bullet_image(bullet: Element | None, owner: Page) -> str | None:
    """Return the part name of the picture in a `buBlip` element, if it is a raster image."""
    relationship_id = get_relationship_id(find_element(bullet, "blip"), "embed")
    relationship = owner.relationships.get(relationship_id)
    if relationship is None or not relationship.target.lower().endswith(RASTER_EXTENSIONS):
        return None
    return relationship.target


def read_letter_spacing(properties: Element | None) -> Format:
    """No mark holds this run property, so it applies to whole paragraphs."""
    if properties is None or "spc" not in properties.attrib:
        return {}
    return {"letterSpacing": get_number(properties, "spc") / FONT_SIZE_UNITS_PER_POINT}


def read_text_style(inheritance_chain: list[Element], page: Page) -> Format:
    """Resolve the layout of a shape's text, and the format of each list level."""
    bodies = _find_body_properties(inheritance_chain)

    def find_owner(attribute_name: str) -> Element | None:
        return next((body for body in bodies if attribute_name in body.attrib), None)

    autofit = find_autofit(inheritance_chain)
    return {
        "insets": [get_pixels(find_owner(name), name, emu) for name, emu in DEFAULT_INSETS.items()],
        "anchor": ANCHORS.get(get_attribute(find_owner("anchor"), "anchor"), "top"),
        "wraps": get_attribute(find_owner("wrap"), "wrap") != "none",
        "direction": TEXT_DIRECTIONS.get(get_attribute(find_owner("vert"), "vert"), "horizontal"),
        "columnCount": get_number(find_owner("numCol"), "numCol", 1),
        "autofit": "none" if autofit is None else AUTOFITS[get_local_name(autofit)],
        "lineSpacingReduction": get_fraction(autofit, "lnSpcReduction", 0),
        "linkColor": page.palette.get_scheme_color("hlink"),
        "levels": read_list_levels(inheritance_chain, page),
    }


def find_autofit(inheritance_chain: list[Element]) -> Element | None:
    children = (child for body in _find_body_properties(inheritance_chain) for child in body)
    return next((child for child in children if get_local_name(child) in AUTOFITS), None)


def read_list_levels(inheritance_chain: list[Element], page: Page) -> list[Format]:
    shape, palette = inheritance_chain[0], page.palette
    own_style, *inherited_styles = (
        *(find_element(entry, "txBody/lstStyle") for entry in inheritance_chain),
        _find_base_style(shape, page),
    )
    defaults = {
        "fontSize": 18,
        "fontFamily": palette.theme.minor_font,
        "color": palette.get_scheme_color("tx1"),
    }
    style_color = omit_none({"color": palette.read_color(find_element(shape, "style/fontRef"))})
    levels = []
    for level in range(LEVEL_COUNT):
        level_format = dict(defaults)
        for list_style in reversed(inherited_styles):
            level_format |= _read_level(list_style, level, page)
        levels.append(level_format | style_color | _read_level(own_style, level, page))
    return levels


def _find_base_style(shape: Element, page: Page) -> Element | None:
    style_type = "other" if get_local_name(shape) == "tbl" else get_master_type(shape)
    if style_type in ("title", "body", "other"):
        return find_element(page.ancestors[-1].root, f"txStyles/{style_type}Style")
    return page.default_text_style


def _find_body_properties(inheritance_chain: list[Element]) -> list[Element]:
    return [body for shape in inheritance_chain for body in find_elements(shape, "txBody/bodyPr")]


def _read_level(list_style: Element | None, level: int, page: Page) -> Format:
    properties = find_element(list_style, f"lvl{level + 1}pPr")
    run_properties = find_element(properties, "defRPr")
    run_format = read_run_format(run_properties, page.palette) | read_letter_spacing(run_properties)
    return read_paragraph_format(properties, page) | run_format


def _read_first_tab_stop(tab_list: Element | None) -> float | None:
    """Return 0 if `tab_list` does not start with a left-aligned stop."""
    if tab_list is None:
        return None
    tab_stop = find_element(tab_list, "tab")
    return get_pixels(tab_stop, "pos") if get_attribute(tab_stop, "algn", "l") == "l" else 0


def _read_spacing(spacing: Element | None) -> Format | None:
    if spacing is None:
        return None
    points = find_element(spacing, "spcPts")
    if points is not None:
        return {"unit": "points", "value": get_number(points, "val") / FONT_SIZE_UNITS_PER_POINT}
    return {"unit": "lines", "value": get_fraction(find_element(spacing, "spcPct"), "val")}


def _read_vertical_alignment(properties: Element) -> str | None:
    offset = get_number(properties, "baseline")
    if offset == 0:
        return None
    return "superscript" if offset > 0 else "subscript"


def _read_font(font: Element | None, palette: Palette) -> str | None:
    typeface = get_attribute(font, "typeface")
    theme_fonts = {"+mj": palette.theme.major_font, "+mn": palette.theme.minor_font}
    return theme_fonts.get(typeface[:3], typeface) or None
