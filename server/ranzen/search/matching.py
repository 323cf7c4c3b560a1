"""Turns a search term into conditions on names, tags and content."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, cast, false, func, literal_column, select, union
from sqlalchemy.dialects.postgresql import TSQUERY

from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.search.folding import build_spelling_pattern
from ranzen.search.models import SearchChunk, SearchWord
from ranzen.search.terms import SearchTerm

MIN_PREFIX_LENGTH = 3
MIN_INFIX_LENGTH = 4
# A shorter stem, such as `wint` for `Winter`, occurs inside too many unrelated words.
MIN_STEM_INFIX_LENGTH = 5
MAX_COMPOUND_COUNT = 300


@dataclass(frozen=True)
class TermMatcher:
    term: SearchTerm
    stem: str
    chunk_filter: ColumnElement[bool]

    @property
    def name_filter(self) -> ColumnElement[bool]:
        return Node.search_name.contains(self.term.folded_text, autoescape=True)

    @property
    def label_filter(self) -> ColumnElement[bool]:
        """Match the name or a tag."""
        return Node.search_labels.contains(self.term.folded_text, autoescape=True)


def build_term_matcher(context: ServiceContext, term: SearchTerm) -> TermMatcher:
    if term.is_single_word:
        stem = _load_stem(context, term.folded_text)
        return TermMatcher(term, stem, _build_word_filter(context, term.folded_text, stem))
    return TermMatcher(term, term.folded_text, _build_literal_filter(term))


def _load_stem(context: ServiceContext, word: str) -> str:
    # A stop word has no stem.
    stems: list[str] | None = context.session.scalar(
        select(func.ts_lexize(literal_column("'german_stem'"), word))
    )
    return stems[0] if stems else word


def _build_word_filter(context: ServiceContext, word: str, stem: str) -> ColumnElement[bool]:
    """Match the words that start with `word`, its inflections, and compounds that contain it."""
    if len(word) < MIN_PREFIX_LENGTH:
        return _build_tsquery_filter(f"'{word}'")
    other_words = select(SearchWord.word).where(~SearchWord.word.startswith(word))
    statements = [other_words.where(SearchWord.stem == stem)]
    if len(word) >= MIN_INFIX_LENGTH:
        infix = stem if len(stem) >= MIN_STEM_INFIX_LENGTH else word
        compounds = other_words.where(SearchWord.word.contains(infix))
        shortest_first = compounds.order_by(func.length(SearchWord.word), SearchWord.word)
        statements.append(shortest_first.limit(MAX_COMPOUND_COUNT))
    lexemes = [f"'{other_word}'" for other_word in context.session.scalars(union(*statements))]
    return _build_tsquery_filter(" | ".join([f"'{word}':*", *lexemes]))


def _build_literal_filter(term: SearchTerm) -> ColumnElement[bool]:
    """Find the chunks with all words of `term` in the index, then compare their text."""
    if not term.words:
        return false()
    lexemes = (
        f"'{word}':*" if len(word) >= MIN_PREFIX_LENGTH else f"'{word}'" for word in term.words
    )
    return and_(
        _build_tsquery_filter(" & ".join(lexemes)),
        SearchChunk.text.regexp_match(build_spelling_pattern(term.folded_text)),
    )


def _build_tsquery_filter(tsquery: str) -> ColumnElement[bool]:
    """The lexemes of `tsquery` consist of letters and digits, so they need no escaping."""
    return SearchChunk.words.bool_op("@@")(cast(tsquery, TSQUERY))
