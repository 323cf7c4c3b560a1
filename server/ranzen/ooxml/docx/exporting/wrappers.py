"""Content controls, links and tracked insertions return around the content that they enclosed."""

import itertools
from dataclasses import dataclass
from urllib.parse import quote

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.fields import FIELD, read_hyperlink_address
from ranzen.ooxml.docx.markup import create_element, find_child
from ranzen.ooxml.docx.structure import get_content_parent, get_wrappers
from ranzen.ooxml.elements import get_local_name, remove_children
from ranzen.ooxml.package import Element

URL_PUNCTUATION = "%/:=&?~#+!$,;'@()*[]"


@dataclass(frozen=True)
class NewLink:
    address: str


Wrapper = Element | NewLink


@dataclass
class Item:
    """A new element and the wrappers that belong around it, outermost first."""

    element: Element
    # None if the element has no source. It then joins the wrappers that enclose both neighbours.
    wrappers: list[Wrapper] | None


def create_item(element: Element, source: Element | None) -> Item:
    return Item(element, None if source is None else list(get_wrappers(source)))


def append_items(context: ExportContext, parent: Element, items: list[Item]) -> None:
    open_wrappers: list[Wrapper] = []
    parents = [parent]
    new_elements: list[Element] = []
    for item in items:
        if item.wrappers is None:
            new_elements.append(item.element)
            continue
        pairs = zip(open_wrappers, item.wrappers, strict=False)
        shared_count = len(list(itertools.takewhile(lambda pair: pair[0] == pair[1], pairs)))
        del parents[shared_count + 1 :]
        parents[-1].extend(new_elements)
        for wrapper in item.wrappers[shared_count:]:
            parents.append(_open_wrapper(context, parents[-1], wrapper))
        parents[-1].append(item.element)
        open_wrappers, new_elements = item.wrappers, []
    parent.extend(new_elements)


def release_edited_controls(context: ExportContext) -> None:
    """Remove the settings with which Word would replace or reject the edited text of a control."""
    for control in context.source.body.iter("{*}sdt"):
        for duplicate in context.copies.get(control, ()):
            properties = find_child(duplicate, "sdtPr")
            if properties is None or control in context.verbatim_elements:
                continue
            if _get_text(duplicate) != _get_text(control):
                remove_children(properties, "dataBinding", "showingPlcHdr")
            if _count_structures(duplicate) > _count_structures(control):
                remove_children(
                    properties, "dataBinding", "text", "date", "comboBox", "dropDownList"
                )


def _get_text(control: Element) -> str:
    return "".join(control.itertext("{*}t", with_tail=False))


def _count_structures(control: Element) -> int:
    return len(list(control.iter("{*}p", "{*}br", "{*}drawing", "{*}hyperlink")))


def _open_wrapper(context: ExportContext, parent: Element, wrapper: Wrapper) -> Element:
    """Append an empty copy of `wrapper`, and return the element that takes its content."""
    if isinstance(wrapper, NewLink):
        shell = _create_hyperlink(context, wrapper.address)
    elif wrapper in context.copies and _is_form_control(wrapper):
        return parent
    else:
        shell = context.copy_without_content(wrapper)
    parent.append(shell)
    return get_content_parent(shell)


def _is_form_control(wrapper: Element) -> bool:
    """Text that is split off or copied from a form control is ordinary text."""
    is_form_field = wrapper.tag == FIELD and not read_hyperlink_address(wrapper)
    return is_form_field or get_local_name(wrapper) == "sdt"


def _create_hyperlink(context: ExportContext, address: str) -> Element:
    source = context.source
    if address.startswith("#"):
        return create_element(source.body, "hyperlink", anchor=address[1:])
    target = quote(address, safe=URL_PUNCTUATION)
    relationship_id = context.add_relationship("hyperlink", target, is_external=True)
    hyperlink = create_element(source.body, "hyperlink")
    hyperlink.set(f"{{{source.relationship_namespace}}}id", relationship_id)
    return hyperlink
