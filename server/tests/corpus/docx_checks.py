"""What must hold after e2e/corpus/docx.spec.ts has edited a text document."""

from collections import Counter

from lxml import etree

from tests.corpus.package_checks import assert_elements_remain, assert_parts_remain

# Word would overwrite typed text in a content control that kept these.
CONTROL_SETTINGS = ("dataBinding", "showingPlcHdr")
# The spec types into the first and the last paragraph.
EDITED_PARAGRAPH_COUNT = 2


def verify(original, saved, edit):
    main_part = original.get_main_part()
    definition_parts = original.find_related_parts(main_part, "styles", "numbering")
    assert_parts_remain(original, saved, edited_parts=(main_part, *definition_parts))
    for part_name in definition_parts:
        lost = count_canonical(original.parse_part(part_name)) - count_canonical(
            saved.parse_part(part_name)
        )
        assert not lost, f"definitions in {part_name} changed: {list(lost)}"

    original_root, saved_root = original.parse_part(main_part), saved.parse_part(main_part)
    assert_elements_remain(original_root, saved_root, CONTROL_SETTINGS)
    assert_edit_is_saved(saved_root, edit)
    assert_other_text_remains(original_root, saved_root, edit.values())
    assert_other_paragraphs_remain(original_root, saved_root)


def assert_edit_is_saved(root, edit):
    for text in edit.values():
        assert read_text(root).count(text) == 1, f"text={text!r} was not saved exactly once"
    [text_element] = root.xpath("//*[text() = $text]", text=edit["boldListItemText"])
    assert text_element.getparent().find("{*}rPr/{*}b") is not None, "the new text is not bold"
    paragraph = next(text_element.iterancestors("{*}p"))
    assert paragraph.find("{*}pPr/{*}numPr") is not None, "the new paragraph is no list item"


def assert_other_text_remains(original_root, saved_root, typed_texts):
    remaining_text = read_text(saved_root)
    for text in typed_texts:
        remaining_text = remaining_text.replace(text, "")
    assert remaining_text == read_text(original_root), "text that was not edited changed"


def assert_other_paragraphs_remain(original_root, saved_root):
    changed = count_canonical(original_root.iter("{*}p")) - count_canonical(saved_root.iter("{*}p"))
    assert changed.total() <= EDITED_PARAGRAPH_COUNT, f"paragraphs changed: {list(changed)}"


def read_text(root):
    return "".join(root.itertext("{*}t", "{*}delText", "{*}instrText", with_tail=False))


def count_canonical(elements):
    """Count the elements by their names, attributes and text, whatever their namespace prefixes."""
    return Counter(
        tuple(
            (item.tag, frozenset(item.items()), item.text) for item in element.iter(etree.Element)
        )
        for element in elements
    )
