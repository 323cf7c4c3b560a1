"""The order in which a slide's animations show and hide its shapes and paragraphs."""

from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.graphics import Json
from ranzen.ooxml.pptx.markup import find_element, find_elements, get_attribute, get_number


def read_effects(slide: Page) -> list[Json]:
    """Return the entrance and exit effects of top-level shapes. `click` 0 needs no click."""
    shape_ids = {
        get_attribute(find_element(shape, ".//cNvPr"), "id"): shape_id
        for shape_id, shape in slide.shapes.items()
    }
    effects = []
    click = 0
    for node in find_elements(_find_main_sequence(slide.root), ".//cTn"):
        if node.get("nodeType") == "clickEffect":
            click += 1
        target = find_element(node, ".//spTgt")
        shape_id = shape_ids.get(get_attribute(target, "spid"))
        if shape_id is None or node.get("presetClass") not in ("entr", "exit"):
            continue
        effect = Json(click=click, shapeId=shape_id, isEntrance=node.get("presetClass") == "entr")
        if (paragraphs := find_element(target, "txEl/pRg")) is not None:
            effect["paragraphRange"] = [get_number(paragraphs, name) for name in ("st", "end")]
        effects.append(effect)
    return effects


def _find_main_sequence(root: Element) -> Element | None:
    return next((node for node in root.iter("{*}cTn") if node.get("nodeType") == "mainSeq"), None)
