import unicodedata

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from ranzen.nodes.names import add_name_suffix, normalize_node_name, normalize_tags

PRINTABLE_CHARACTERS = st.characters(categories=["L", "M", "N", "P", "Zs"], exclude_characters="/")


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        (unicodedata.normalize("NFD", "Übung.pdf"), "Übung.pdf"),
        ("  Aufsatz \n", "Aufsatz"),
        ("setup.exe. .\u00a0.", "setup.exe"),
        ("Foto\u202egpj.exe", "Fotogpj.exe"),
        (".gitignore", ".gitignore"),
        (unicodedata.normalize("NFD", "ü" * 255), "ü" * 255),
    ],
)
def test_name_is_normalized(name, expected):
    assert normalize_node_name(name) == expected


@pytest.mark.parametrize(
    ("name", "cause"),
    [
        ("", "0 characters"),
        ("..", "0 characters"),
        ("a" * 256, "256 characters"),
        ("a/b", "'/'"),
        ("a\tb", "control character"),
        ("a\x00b", "control character"),
    ],
)
def test_invalid_name_is_refused_with_its_cause(name, cause):
    with pytest.raises(ValueError, match=cause):
        normalize_node_name(name)


@pytest.mark.parametrize(
    ("name", "is_file", "expected"),
    [
        ("a.txt", True, "a (2).txt"),
        ("a.b.txt", True, "a.b (2).txt"),
        ("Projekt.tar.gz", True, "Projekt (2).tar.gz"),
        (".env", True, ".env (2)"),
        ("Blatt Nr. 5", True, "Blatt Nr. 5 (2)"),
        ("Kapitel 1.2", False, "Kapitel 1.2 (2)"),
        ("a" * 251 + ".txt", True, "a" * 247 + " (2).txt"),
    ],
)
def test_suffix_goes_before_the_extension(name, is_file, expected):
    assert add_name_suffix(name, 2, is_file=is_file) == expected


@settings(derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(st.text(PRINTABLE_CHARACTERS, max_size=80))
def test_suffixed_name_is_a_normalized_name(text):
    name = add_name_suffix(normalize_node_name(f"x{text}"), 2, is_file=True)

    assert normalize_node_name(name) == name


def test_tags_are_trimmed_and_deduplicated():
    assert normalize_tags([" Algebra ", "algebra", "", "Klasse  8b"]) == ["Algebra", "Klasse 8b"]


def test_30_tags_of_50_characters_are_accepted():
    tags = [f"{index:050}" for index in range(30)]

    assert normalize_tags(tags) == tags


@pytest.mark.parametrize(
    ("tags", "cause"),
    [(["a" * 51], "at most 50"), ([str(index) for index in range(31)], "at most 30")],
)
def test_tags_past_a_limit_are_refused(tags, cause):
    with pytest.raises(ValueError, match=cause):
        normalize_tags(tags)
