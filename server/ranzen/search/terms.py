"""Splits a search query into terms. Only a pair of quotation marks has a special meaning."""

import re
from dataclasses import dataclass

from ranzen.search.folding import WORD, fold_text

PHRASE_OR_TOKEN = re.compile(r'["„“”»«]([^"„“”»«]+)["„“”»«]|(\S+)')
SENTENCE_PUNCTUATION = ",.;:!?"


@dataclass(frozen=True)
class SearchTerm:
    folded_text: str

    @property
    def words(self) -> list[str]:
        return WORD.findall(self.folded_text)

    @property
    def is_single_word(self) -> bool:
        """False for a phrase, and for a term with symbols such as `100%` or `C++`."""
        return self.words == [self.folded_text]


def parse_terms(query: str) -> list[SearchTerm]:
    texts = (
        " ".join(phrase.split()) or token.rstrip(SENTENCE_PUNCTUATION) or token
        for phrase, token in PHRASE_OR_TOKEN.findall(fold_text(query))
    )
    return [SearchTerm(text) for text in dict.fromkeys(texts) if text]
