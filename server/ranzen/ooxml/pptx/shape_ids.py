"""Shape ids, and the animations and connectors that refer to them."""

import itertools
from collections.abc import Iterator

from ranzen.ooxml.elements import get_local_name, remove_children, remove_element
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.markup import find_element, find_elements, get_attribute, get_number

CONNECTION_TAGS = ("{*}stCxn", "{*}endCxn")
TIME_CONTAINER_TAGS = ("{*}par", "{*}seq", "{*}excl", "{*}audio", "{*}video")


def find_shape_ids(root: Element) -> set[str]:
    return {properties.get("id", "") for properties in root.iter("{*}cNvPr")}


def generate_unused_ids(root: Element) -> Iterator[str]:
    used_ids = find_shape_ids(root)
    return (str(number) for number in itertools.count(2) if str(number) not in used_ids)


def assign_shape_ids(shape: Element, unused_ids: Iterator[str]) -> None:
    """Give a copied `shape` and its descendants new ids. Connections inside it are kept."""
    new_ids = {old_id: next(unused_ids) for old_id in sorted(find_shape_ids(shape))}
    for element in list(shape.iter("{*}cNvPr", *CONNECTION_TAGS)):
        if new_id := new_ids.get(element.get("id", "")):
            element.set("id", new_id)
        else:
            remove_element(element)


def detach_connector(shape: Element) -> None:
    """LibreOffice would move an attached connector back to the shapes that it joins."""
    for properties in find_elements(shape, "nvCxnSpPr/cNvCxnSpPr"):
        remove_children(properties, "stCxn", "endCxn")


def retarget_paragraph_animations(
    root: Element, shape_ids: set[str], source_indexes: list[int | None]
) -> None:
    """Keep each animation on its paragraph. `source_indexes` has each paragraph's former index."""
    for timing in list(root.iter("{*}timing")):
        stale_ranges = []
        for target in timing.iter("{*}spTgt"):
            paragraph_range = find_element(target, "txEl/pRg")
            if paragraph_range is None or target.get("spid") not in shape_ids:
                continue
            start, end = get_number(paragraph_range, "st"), get_number(paragraph_range, "end")
            indexes = [
                index
                for index, source_index in enumerate(source_indexes)
                if source_index is not None and start <= source_index <= end
            ]
            if indexes:
                paragraph_range.attrib.update({"st": str(indexes[0]), "end": str(indexes[-1])})
            else:
                stale_ranges.append(paragraph_range)
        _remove_animations(timing, stale_ranges)


def remove_shape_references(root: Element, deleted_ids: set[str]) -> None:
    """Remove the connections and animations of a slide that refer to `deleted_ids`."""
    for connection in list(root.iter(*CONNECTION_TAGS)):
        if connection.get("id") in deleted_ids:
            remove_element(connection)
    for timing in list(root.iter("{*}timing")):
        targets = [element for element in timing.iter("*") if element.get("spid") in deleted_ids]
        _remove_animations(timing, targets)


def _remove_animations(timing: Element, targets: list[Element]) -> None:
    for target in targets:
        remove_element(next(target.iterancestors(*TIME_CONTAINER_TAGS), target))
    if targets:
        _remove_unused_builds(timing)
        _remove_empty_containers(timing)


def _remove_unused_builds(timing: Element) -> None:
    animated_ids = {target.get("spid") for target in timing.iter("{*}spTgt")}
    for build in find_elements(timing, "bldLst/*"):
        if build.get("spid") not in animated_ids:
            remove_element(build)


def _remove_empty_containers(timing: Element) -> None:
    """PowerPoint reports a file with an empty time node list or build list as damaged."""
    for node_list in reversed(list(timing.iter("{*}childTnLst", "{*}subTnLst", "{*}bldLst"))):
        if find_element(node_list, "*") is not None:
            continue
        if get_local_name(node_list) == "childTnLst":
            remove_element(next(node_list.iterancestors(*TIME_CONTAINER_TAGS), node_list))
        else:
            remove_element(node_list)
    node_ids = {node.get("id") for node in timing.iter("{*}cTn")}
    for condition in find_elements(timing, ".//cond"):
        if get_attribute(find_element(condition, "tn"), "val") not in node_ids:
            remove_children(condition, "tn")
    if find_element(timing, "tnLst/*") is None:
        remove_element(timing)
