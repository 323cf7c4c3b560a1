import contextlib
import copy
import random

from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.rich_text import MARK_VALIDATORS, Node, Text
from tests.ooxml.docx import builders as xml
from tests.ooxml.docx.editing import OpenDocument, create_paragraph, open_document
from tests.ooxml.docx.samples import build_worksheet
from tests.ooxml.mutation import generate_mutations

FILE_MUTATION_COUNT = 200
DOCUMENT_MUTATION_COUNT = 100
MALFORMED_VALUES = (-1, 0, 3, 17, 1e300, float("nan"), True, "", "\x00", "#", [], [None], {"a": 1})
NODE_TYPES = ("paragraph", "table", "tableRow", "tableCell", "image", "lockedBlock", "unknown")
ATTRIBUTE_NAMES = (
    *("source", "styleId", "textAlign", "listId", "listType", "listLevel", "indent", "label"),
    *("colspan", "rowspan", "colwidth", "formatSource", "isFiller", "width", "isChecked"),
)


def iterate_tree(nodes):
    for node in nodes:
        yield node
        if isinstance(node, Node):
            yield from iterate_tree(node.children)


def corrupt_node(node, generator):
    value = generator.choice(MALFORMED_VALUES)
    if isinstance(node, Text):
        node.marks[generator.choice(list(MARK_VALIDATORS))] = value
    elif generator.random() < 0.2:
        node.type = generator.choice(NODE_TYPES)
    else:
        node.attributes[generator.choice(ATTRIBUTE_NAMES)] = value


def test_mutated_file_is_refused_or_can_be_edited_and_saved():
    opened_documents = []
    for content in generate_mutations(build_worksheet(), seed=1, count=FILE_MUTATION_COUNT):
        with contextlib.suppress(UnsupportedPackageError):
            opened_documents.append(OpenDocument(content))
    assert len(opened_documents) > FILE_MUTATION_COUNT / 2
    for document in opened_documents:
        for node in iterate_tree(document.blocks):
            if isinstance(node, Text):
                node.marks["bold"] = True
        document.blocks.append(create_paragraph("Hausaufgabe", listType="bullet"))
        assert "Hausaufgabe" in document.save().query("//w:t/text()")


def test_malformed_values_from_a_client_do_not_prevent_saving():
    generator = random.Random(1)
    document = OpenDocument(build_worksheet())
    imported_blocks = document.blocks
    for _ in range(DOCUMENT_MUTATION_COUNT):
        document.blocks = copy.deepcopy(imported_blocks)
        for node in generator.choices(list(iterate_tree(document.blocks)), k=30):
            corrupt_node(node, generator)
        document.blocks.append(create_paragraph("Hausaufgabe"))
        assert "Hausaufgabe" in document.save().query("//w:t/text()")


def test_tables_nested_too_deeply_to_show_are_kept():
    block = xml.build_paragraph("innen")
    for _ in range(70):
        block = xml.build_table(xml.build_row(xml.build_cell(block + xml.build_paragraph())))
    document = open_document(block)
    document.blocks.append(create_paragraph("außen"))
    assert document.save().query("//w:t/text()") == ["innen", "außen"]
