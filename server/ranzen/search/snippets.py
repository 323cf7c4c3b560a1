"""Cuts the passage around a match out of a text and locates the matches in it."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from ranzen.search.folding import build_spelling_pattern

LEADING_CONTEXT_LENGTH = 30
TRAILING_CONTEXT_LENGTH = 110
NEVER_MATCHING_PATTERN = "(?!)"
WORD_START_PATTERN = r"(?<![^\W_])"


@dataclass(frozen=True)
class TextRange:
    """Offsets in UTF-16 code units, as JavaScript strings count them. `end` is exclusive."""

    start: int
    end: int


def compile_highlight_pattern(
    folded_texts: Iterable[str], min_infix_length: int = 0
) -> re.Pattern[str]:
    """Match each of `folded_texts` in any spelling, up to the end of the word.

    A word shorter than `min_infix_length` matches only at the start of a word.
    """
    longest_first = sorted(set(folded_texts), key=len, reverse=True)
    patterns = (
        (WORD_START_PATTERN if len(text) < min_infix_length and text.isalnum() else "")
        + build_spelling_pattern(text)
        for text in longest_first
    )
    alternatives = "|".join(patterns) or NEVER_MATCHING_PATTERN
    return re.compile(rf"(?:{alternatives})(?:(?<=[^\W\d_])[^\W\d_]*)?")


def find_highlights(text: str, pattern: re.Pattern[str]) -> list[TextRange]:
    return [
        TextRange(_count_code_units(text[: match.start()]), _count_code_units(text[: match.end()]))
        for match in pattern.finditer(text)
    ]


def cut_snippet(text: str, pattern: re.Pattern[str]) -> str:
    """Return the whole words around the first match, or the start of a text without a match."""
    match = pattern.search(text)
    match_start, match_end = match.span() if match else (0, 0)
    leading_text, trailing_text = text[:match_start], text[match_end:]
    if len(leading_text) > LEADING_CONTEXT_LENGTH:
        leading_text = "… " + leading_text[-LEADING_CONTEXT_LENGTH:].split(" ", 1)[-1]
    if len(trailing_text) > TRAILING_CONTEXT_LENGTH:
        trailing_text = trailing_text[:TRAILING_CONTEXT_LENGTH].rsplit(" ", 1)[0] + " …"
    return leading_text + text[match_start:match_end] + trailing_text


def _count_code_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
