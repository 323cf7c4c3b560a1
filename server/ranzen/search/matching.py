"""Turns a search term into conditions on `SearchChunk`, and the values of their parameters."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from sqlalchemy import ColumnElement, Text, and_, any_, bindparam, cast, false, func
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from ranzen.context import ServiceContext
from ranzen.search.folding import build_infix_pattern, build_spelling_pattern, fold_text
from ranzen.search.models import SearchChunk
from ranzen.search.terms import SearchTerm
from ranzen.search.vocabulary import (
    FREQUENT_CHUNK_COUNT,
    MIN_STEM_INFIX_LENGTH,
    RARE_CHUNK_COUNT,
    WordExpansion,
    expand_word,
)

MIN_PREFIX_LENGTH = 3
MIN_INFIX_LENGTH = 4
STATEMENT_CACHE_SIZE = 128
TRIGRAM_LENGTH = 3


class TermFrequency(Enum):
    """How many chunks contain a term. It selects the query plan and never changes the results."""

    RARE = auto()
    MEDIUM = auto()
    FREQUENT = auto()


@dataclass(frozen=True)
class TermTemplate:
    """The SQL of a term without its values. Queries with equal templates share one statement."""

    term_index: int
    word_count: int
    is_single_word: bool
    has_trigram: bool
    """Whether the index of names and tags can find the term."""
    frequency: TermFrequency

    @property
    def is_frequent(self) -> bool:
        return self.frequency is TermFrequency.FREQUENT

    @property
    def needs_chunk_filter(self) -> bool:
        """False if `build_index_filter` alone finds exactly the matching chunks."""
        return self.is_frequent or not self.is_single_word

    def get_parameter_name(self, suffix: str) -> str:
        return f"term_{self.term_index}_{suffix}"

    def bind_text(self, suffix: str) -> ColumnElement[str]:
        return bindparam(self.get_parameter_name(suffix), type_=Text)

    def build_chunk_filter(self) -> ColumnElement[bool]:
        """Test a given chunk. A term without any word matches no content."""
        if self.word_count == 0:
            return false()
        has_words = and_(*map(self._build_word_filter, range(self.word_count)))
        if self.is_single_word:
            return has_words
        return has_words & SearchChunk.text.regexp_match(self.bind_text("spelling_pattern"))

    def build_index_filter(self) -> ColumnElement[bool]:
        """Match the chunks with the term's rarest word through the index. Not if it is frequent."""
        return self._build_tsquery_filter("index_words")

    def _build_word_filter(self, word_index: int) -> ColumnElement[bool]:
        substring = self.bind_text(f"substring_{word_index}")
        has_substring = func.strpos(cast(SearchChunk.words, Text), substring) > 0
        return self._build_tsquery_filter(f"inflections_{word_index}") | has_substring

    def _build_tsquery_filter(self, suffix: str) -> ColumnElement[bool]:
        # One tsquery with many `|` is far slower, since the index evaluates all of it for each row.
        tsqueries = bindparam(self.get_parameter_name(suffix), type_=ARRAY(TSQUERY))
        return SearchChunk.words.bool_op("@@")(any_(tsqueries))


@dataclass(frozen=True)
class TermMatcher:
    folded_text: str
    """What a name or tag must contain: the term, or its stem if that is long enough."""
    irregular_inflections: Sequence[str]
    """Those that do not start with `folded_text`. Each slows the compilation of highlights."""
    template: TermTemplate
    values_by_suffix: Mapping[str, object]


@dataclass(frozen=True)
class _WordMatcher:
    folded_text: str
    substring: str
    """What a chunk's tsvector, as text, must contain unless it holds an inflection."""
    expansion: WordExpansion


def build_term_matcher(context: ServiceContext, term: SearchTerm, term_index: int) -> TermMatcher:
    words = [_build_word_matcher(context, word) for word in dict.fromkeys(term.words)]
    expansions = [word.expansion for word in words] or [WordExpansion("", [], 0, [])]
    rarest_word = min(expansions, key=lambda expansion: expansion.chunk_count)
    template = TermTemplate(
        term_index,
        word_count=len(words),
        is_single_word=term.is_single_word,
        has_trigram=any(len(word) >= TRIGRAM_LENGTH for word in term.words),
        frequency=_classify_frequency(rarest_word.chunk_count),
    )

    folded_text = words[0].folded_text if term.is_single_word else term.folded_text
    values: dict[str, object] = {
        "like_pattern": build_infix_pattern(folded_text),
        "spelling_pattern": build_spelling_pattern(folded_text),
        "index_words": _quote_words(rarest_word.all_words),
    }
    for word_index, word in enumerate(words):
        values[f"substring_{word_index}"] = word.substring
        values[f"inflections_{word_index}"] = _quote_words(word.expansion.inflections)
    inflections = words[0].expansion.inflections if term.is_single_word else []
    irregular = [word for word in inflections if not fold_text(word).startswith(folded_text)]
    return TermMatcher(folded_text, irregular, template, values)


def get_templates(matchers: Sequence[TermMatcher]) -> tuple[TermTemplate, ...]:
    return tuple(matcher.template for matcher in matchers)


def get_term_parameters(matchers: Sequence[TermMatcher]) -> dict[str, object]:
    return {
        matcher.template.get_parameter_name(suffix): value
        for matcher in matchers
        for suffix, value in matcher.values_by_suffix.items()
    }


def _build_word_matcher(context: ServiceContext, word: str) -> _WordMatcher:
    """Match the inflections of `word`, and words that contain it or, if short, start with it."""
    # As text, a tsvector lists its words in quotes. `word` holds only letters and digits.
    if len(word) >= MIN_INFIX_LENGTH:
        like_pattern, substring = f"%{word}%", word
    elif len(word) >= MIN_PREFIX_LENGTH:
        like_pattern, substring = f"{word}%", f"'{word}"
    else:
        like_pattern, substring = word, f"'{word}'"
    expansion = expand_word(context, word, like_pattern)
    if len(expansion.stem) >= MIN_STEM_INFIX_LENGTH:
        return _WordMatcher(expansion.stem, expansion.stem, expansion)
    return _WordMatcher(word, substring, expansion)


def _classify_frequency(chunk_count: int) -> TermFrequency:
    if chunk_count < RARE_CHUNK_COUNT:
        return TermFrequency.RARE
    return TermFrequency.MEDIUM if chunk_count < FREQUENT_CHUNK_COUNT else TermFrequency.FREQUENT


def _quote_words(words: Sequence[str]) -> list[str]:
    return [f"'{word}'" for word in words]
