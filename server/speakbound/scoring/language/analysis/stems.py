"""Stems, which equate derived words such as "educate" and "education"."""

import re
from functools import lru_cache

import snowballstemmer

from speakbound.scoring.language.analysis.lexicon import get_lemmas

_AMERICAN_BY_BRITISH_PATTERN = {
    r"(?<=...[iy])s(?=e$|ation)": "z",
    r"(?<=...)our": "or",
    r"tre$": "ter",
    r"mme$": "m",
}


@lru_cache(maxsize=8192)
def get_stem(word: str) -> str:
    """Return the stem of the lowercase `word`, which may be an irregular form."""
    lemma_by_tag = get_lemmas(word)
    lemma = lemma_by_tag.get("VERB") or lemma_by_tag.get("NOUN") or word
    for british_pattern, american in _AMERICAN_BY_BRITISH_PATTERN.items():
        lemma = re.sub(british_pattern, american, lemma)
    # A stemmer keeps state between calls, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(lemma))
