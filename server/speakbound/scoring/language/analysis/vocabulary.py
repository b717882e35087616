"""Recognition of correctly spelled words, in British or American spelling."""

import re
from functools import lru_cache

from speakbound.scoring.language.analysis.lexicon import get_lemmas
from speakbound.scoring.language.analysis.word_frequency import get_zipf_frequency
from speakbound.scoring.language.tables import load_inverted_table

_VARIANT_SPELLINGS = (
    ("iz", "is"),
    ("yz", "ys"),
    ("or", "our"),
    ("ter", "tre"),
)
_VARIANT_ENDING = r"(?=(?:e[ds]?|ers?|ing|ations?|s|ites?|abl[ey]|hoods?|ful|al|ational)?$)"
_PREFIX = re.compile(
    r"^(?:un|non|re|pre|post|over|under|anti|inter|multi|micro|macro|sub|super|semi|mis|co|eco|bio"
    r"|geo|neuro|cyber|hyper|mega|mini|nano|photo|socio|tele|thermo|hydro|out|de)(?=.{5})"
)
_SUFFIX = re.compile(
    r"(?<=.{5})(?:(?<![sxyho])s|(?<![yc])(?<!le)ly|ness|less|like|ism|ists?|hood|ship|wide)$"
)
_MIN_VARIANT_STEM_LENGTH = 3


@lru_cache(maxsize=8192)
def is_known_word(word: str) -> bool:
    """Return whether the lowercase `word` is a listed word, or its variant or derivative."""
    forms = {word, _PREFIX.sub("", word), _SUFFIX.sub("", word)}
    return any(_is_listed(variant) for form in forms for variant in _list_variants(form))


def _list_variants(word: str) -> set[str]:
    stem, ending = word[:_MIN_VARIANT_STEM_LENGTH], word[_MIN_VARIANT_STEM_LENGTH:]
    pairs = [*_VARIANT_SPELLINGS, ("is", "iz"), ("our", "or")]
    return {word} | {
        stem + re.sub(source + _VARIANT_ENDING, target, ending) for source, target in pairs
    }


def _is_listed(word: str) -> bool:
    is_supplementary = word in load_inverted_table("supplementary_words")
    return is_supplementary or get_zipf_frequency(word) > 0 or bool(get_lemmas(word))
