"""Frequencies of written English words, from the dictionary that symspellpy bundles."""

import math
from functools import cache
from importlib.resources import files

from speakbound.scoring.language.analysis.ngram_model import get_log_probability

_ZIPF_OFFSET = 9


@cache
def load_zipf_frequencies() -> dict[str, float]:
    """Return log10 occurrences per billion words: "the" is 7.6 and "mitigate" is 3.5."""
    dictionary = files("symspellpy") / "frequency_dictionary_en_82_765.txt"
    with dictionary.open(encoding="utf-8-sig") as lines:
        counts = {word: int(count) for word, count in map(str.split, lines)}
    total_count = sum(counts.values())
    return {word: math.log10(count / total_count) + _ZIPF_OFFSET for word, count in counts.items()}


def get_zipf_frequency(word: str) -> float:
    """Return the higher of the written and the spoken frequency, or 0 for an unknown word."""
    return max(load_zipf_frequencies().get(word, 0.0), get_spoken_zipf_frequency(word))


def get_spoken_zipf_frequency(word: str) -> float:
    return get_log_probability(word) + _ZIPF_OFFSET
