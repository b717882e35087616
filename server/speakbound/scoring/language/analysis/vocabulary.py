"""Recognition of correctly spelled words, in British or American spelling."""

import re
from functools import lru_cache

from breame.spelling import american_spelling_exists, british_spelling_exists

from speakbound.scoring.language.analysis.lexicon import get_lemmas
from speakbound.scoring.language.analysis.word_frequency import get_zipf_frequency
from speakbound.scoring.language.tables import load_inverted_table

_PREFIX = re.compile(
    r"^(?:un|non|re|pre|post|over|under|anti|inter|multi|micro|macro|sub|super|semi|mis|co|eco|bio"
    r"|geo|neuro|cyber|hyper|mega|mini|nano|photo|socio|tele|thermo|hydro|out|de)(?=.{5})"
)
_IZE_ENDING = re.compile(r"(?<=.{5})iz(?=(?:e[ds]?|ing|ation)$)")
_ISE_ENDING = re.compile(r"(?<=.{5})is(?=(?:e[ds]?|ing|ation)$)")
_SUFFIX = re.compile(
    r"(?<=.{5})(?:(?<![sxyho])s|(?<![yc])(?<!le)ly|ness|less|like|ism|ists?|hood|ship|wide)$"
)


@lru_cache(maxsize=8192)
def is_known_word(word: str) -> bool:
    """Return whether the lowercase `word` is a listed word, or its variant or derivative."""
    forms = {
        word,
        _IZE_ENDING.sub("is", word),
        _ISE_ENDING.sub("iz", word),
        _PREFIX.sub("", word),
        _SUFFIX.sub("", word),
    }
    return any(map(_is_listed, forms))


def _is_listed(word: str) -> bool:
    if american_spelling_exists(word) or british_spelling_exists(word):
        return True
    is_supplementary = word in load_inverted_table("supplementary_words")
    return is_supplementary or get_zipf_frequency(word) > 0 or bool(get_lemmas(word))
