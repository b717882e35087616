"""Identifies the slurs and obscenities that the dictionary shows only on an exact lookup."""

import re
from collections.abc import Sequence
from functools import cache
from pathlib import Path

from speakbound.dictionary.sources import Synset
from speakbound.scoring.language.tables import load_table

# The words that neither WordNet labels nor the spelling corrector lists.
OFFENSIVE_WORDS_PATH = Path(__file__).with_name("offensive_words.txt")
LABEL = "(?:offensive|obscene|vulgar|derogatory|disparaging)"
# WordNet's usage notes, as in "(often derogatory) ..." and "an offensive term for ...".
USAGE_NOTE_PATTERN = re.compile(
    rf"\([^)]*{LABEL}[^)]*\)|{LABEL} (?:and \w+ )?(?:terms?|names?|slang|words) for"
)


def is_offensive_word(word: str, senses: Sequence[Synset], usage_count: int) -> bool:
    """Judge by the most used sense. If `usage_count` is 0, the order of `senses` is arbitrary."""
    likely_senses = senses[:1] if usage_count else senses
    return has_offensive_token(word) or any(map(is_offensive_sense, likely_senses))


def is_offensive_sense(synset: Synset) -> bool:
    return USAGE_NOTE_PATTERN.search(synset.definition) is not None


def has_offensive_token(phrase: str) -> bool:
    return not _load_offensive_tokens().isdisjoint(re.findall(r"\w+", phrase.lower()))


@cache
def _load_offensive_tokens() -> frozenset[str]:
    corrector_words = load_table("word_classes/function_words")["offensive"].split()
    return frozenset([*corrector_words, *OFFENSIVE_WORDS_PATH.read_text("utf-8").split()])
