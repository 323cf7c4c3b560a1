"""Turns a search term into conditions on `SearchChunk`."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Text, and_, any_, cast, false, func, literal
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from ranzen.context import ServiceContext
from ranzen.search.folding import build_spelling_pattern
from ranzen.search.models import SearchChunk
from ranzen.search.terms import SearchTerm
from ranzen.search.vocabulary import expand_word, load_stem

MIN_PREFIX_LENGTH = 3
MIN_INFIX_LENGTH = 4
# A shorter stem, such as `wint` for `Winter`, occurs inside too many unrelated words.
MIN_STEM_INFIX_LENGTH = 5


@dataclass(frozen=True)
class TermMatcher:
    folded_text: str
    """What a name or tag must contain: the term, or its stem if that is long enough."""
    inflections: Sequence[str]
    chunk_filter: ColumnElement[bool]
    """Tests a given chunk."""
    index_filter: ColumnElement[bool] | None
    """Matches the same chunks through the index. None for a frequent term."""


def build_term_matcher(context: ServiceContext, term: SearchTerm) -> TermMatcher:
    word_matchers = [_build_word_matcher(context, word) for word in dict.fromkeys(term.words)]
    if term.is_single_word:
        return word_matchers[0]
    return _build_literal_matcher(term.folded_text, word_matchers)


def _build_word_matcher(context: ServiceContext, word: str) -> TermMatcher:
    """Match the inflections of `word`, and words that contain it or, if short, start with it."""
    stem = load_stem(context, word)
    text = stem if len(stem) >= MIN_STEM_INFIX_LENGTH else word
    # As text, a tsvector lists its words in quotes. `word` holds only letters and digits.
    if len(word) >= MIN_INFIX_LENGTH:
        like_pattern, substring = f"%{text}%", text
    elif len(word) >= MIN_PREFIX_LENGTH:
        like_pattern, substring = f"{word}%", f"'{word}"
    else:
        like_pattern, substring = word, f"'{word}'"

    expansion = expand_word(context, stem, like_pattern)
    has_substring = func.strpos(cast(SearchChunk.words, Text), substring) > 0
    return TermMatcher(
        text,
        expansion.inflections,
        chunk_filter=_build_word_filter(expansion.inflections) | has_substring,
        index_filter=None
        if expansion.all_words is None
        else _build_word_filter(expansion.all_words),
    )


def _build_literal_matcher(folded_text: str, word_matchers: Sequence[TermMatcher]) -> TermMatcher:
    """Match a phrase or a term with symbols. Without any word it matches no content."""
    if not word_matchers:
        return TermMatcher(folded_text, [], false(), false())
    chunk_filter = and_(
        *(matcher.chunk_filter for matcher in word_matchers),
        SearchChunk.text.regexp_match(build_spelling_pattern(folded_text)),
    )
    index_filters = (
        matcher.index_filter & chunk_filter
        for matcher in word_matchers
        if matcher.index_filter is not None
    )
    return TermMatcher(folded_text, [], chunk_filter, next(index_filters, None))


def _build_word_filter(words: Sequence[str]) -> ColumnElement[bool]:
    # One tsquery with many `|` is far slower, since the index evaluates all of it for each row.
    tsqueries = literal([f"'{word}'" for word in words], ARRAY(TSQUERY))
    return SearchChunk.words.bool_op("@@")(any_(tsqueries))
