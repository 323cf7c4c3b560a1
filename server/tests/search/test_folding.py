import re
import unicodedata

import pytest

from ranzen.search.folding import build_spelling_pattern, fold_text, list_index_words
from ranzen.search.terms import parse_terms

EQUIVALENT_SPELLINGS = [
    ("Übung", "Uebung"),
    ("Übung", "ubung"),
    ("ÜBUNG", "UEBUNG"),
    ("Straße", "Strasse"),
    ("Maßstab", "MASSSTAB"),
    ("säen", "saeen"),
    ("Café", "cafe"),
    ("m²", "m2"),
]


@pytest.mark.parametrize(("first", "second"), EQUIVALENT_SPELLINGS)
def test_equivalent_spellings_fold_alike(first, second):
    assert fold_text(first) == fold_text(second)


def test_decomposed_umlaut_folds_like_composed_umlaut():
    assert fold_text(unicodedata.normalize("NFD", "Übung")) == "ubung"


@pytest.mark.parametrize("text", [text for pair in EQUIVALENT_SPELLINGS for text in pair])
def test_spelling_pattern_matches_the_unfolded_text(text):
    assert re.fullmatch(build_spelling_pattern(fold_text(text)), text)


@pytest.mark.parametrize("text", ["c++", "a.b", "[x]", "^", "\\", "(a|b)"])
def test_spelling_pattern_treats_symbols_as_text(text):
    assert re.findall(build_spelling_pattern(text), f"cc axb x a {text}") == [text]


def test_index_words_keep_the_vowel_at_a_compound_boundary():
    assert list_index_words("Bioenergie") == {"bioenergie", "bionergie"}


def test_index_words_omit_overlong_tokens():
    assert list_index_words(f"kurz {'x' * 3000}") == {"kurz"}


@pytest.mark.parametrize(
    ("query", "expected_texts"),
    [
        ("  Satz \u00a0 Pythagoras ", ["satz", "pythagoras"]),
        ('"Satz  des" Pythagoras', ["satz des", "pythagoras"]),
        ("„Satz des“", ["satz des"]),
        ('"', ['"']),
        ("100% a_b C++", ["100%", "a_b", "c++"]),
        ("Pythagoras? .pdf ?", ["pythagoras", ".pdf", "?"]),
        ("Übung uebung", ["ubung"]),
        ('" "', []),
    ],
)
def test_parse_terms(query, expected_texts):
    assert [term.folded_text for term in parse_terms(query)] == expected_texts
