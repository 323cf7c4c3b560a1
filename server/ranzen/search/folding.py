"""Reduces the spellings of a German word to one: `Übung`, `Uebung` and `ubung` fold alike.

The SQL functions `remove_diacritics` and `fold_search_text` do the same for names and tags.
"""

import re
import unicodedata
from collections import defaultdict
from functools import cache

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
TRANSCRIBED_UMLAUT = re.compile("([aou])e+")
WORD = re.compile(r"[^\W_]+")
LIKE_METACHARACTERS = re.compile(r"[%_\\]")
MAX_WORD_LENGTH = 80
# Covers the Latin, Greek and Cyrillic letters, superscripts and subscripts.
LAST_FOLDED_CODE_POINT = 0x209F


def remove_diacritics(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text).lower()
    return COMBINING_MARKS.sub("", decomposed_text).replace("ß", "ss")


def fold_text(text: str) -> str:
    return TRANSCRIBED_UMLAUT.sub(r"\1", remove_diacritics(text))


def list_index_words(text: str) -> set[str]:
    """Return the folded words of `text`, and their spelling before `ae`, `oe` and `ue` fold.

    The second spelling lets `Energie` match `Bioenergie`, which folds to `bionergie`.
    """
    words = {word for word in WORD.findall(remove_diacritics(text)) if len(word) <= MAX_WORD_LENGTH}
    return words | {TRANSCRIBED_UMLAUT.sub(r"\1", word) for word in words}


def build_infix_pattern(text: str) -> str:
    """Return a LIKE pattern for the strings that contain `text`."""
    return "%" + LIKE_METACHARACTERS.sub(r"\\\g<0>", text) + "%"


def build_spelling_pattern(folded_text: str) -> str:
    """Return a regular expression for the spellings that fold to `folded_text`.

    Python and PostgreSQL read the expression alike.
    """
    units = re.findall("s{2,}|.", folded_text)
    return "".join(_build_unit_pattern(unit) for unit in units)


def _build_unit_pattern(unit: str) -> str:
    spellings = re.escape(_get_spellings_by_character().get(unit[0], unit[0]))
    if len(unit) > 1:
        return f"(?:[{spellings}]{{{len(unit)}}}|[{spellings}]?[ßẞ][{spellings}]?)"
    return f"[{spellings}][eE]*" if unit in "aou" else f"[{spellings}]"


@cache
def _get_spellings_by_character() -> dict[str, str]:
    spellings: dict[str, str] = defaultdict(str)
    for character in map(chr, range(LAST_FOLDED_CODE_POINT + 1)):
        spellings[remove_diacritics(character)] += character
    return dict(spellings)
