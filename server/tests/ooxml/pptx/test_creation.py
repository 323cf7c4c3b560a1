import io

import pptx
import pytest

from ranzen.ooxml.pptx import create_package
from tests.ooxml.pptx.support import find_broken_references


def open_new_presentation(language="en"):
    return pptx.Presentation(io.BytesIO(create_package(language)))


def test_new_presentation_is_16_by_9():
    presentation = open_new_presentation()

    assert presentation.slide_width * 9 == presentation.slide_height * 16


@pytest.mark.parametrize(
    ("language", "expected_names"),
    [
        ("de", ["Titelfolie", "Titel und Inhalt", "Zwei Spalten", "Leer"]),
        ("en", ["Title slide", "Title and content", "Two columns", "Blank"]),
    ],
)
def test_layouts_are_named_in_the_language(language, expected_names):
    layouts = open_new_presentation(language).slide_layouts

    assert [layout.name for layout in layouts] == expected_names


def test_new_presentation_has_one_empty_title_slide():
    [slide] = open_new_presentation().slides

    assert slide.slide_layout.name == "Title slide"
    assert [shape.text for shape in slide.placeholders] == ["", ""]


def test_new_presentation_has_no_broken_reference():
    assert find_broken_references(create_package("de")) == []
