"""Measures of repetition, variety and sophistication over a list of lowercase words."""

from collections import Counter
from statistics import fmean

from speakbound.scoring.language.analysis.vocabulary import is_known_word
from speakbound.scoring.language.analysis.word_frequency import get_spoken_zipf_frequency

MIN_REPETITIVE_FRACTION = 0.4
_REPEATED_PHRASE_LENGTH = 4
_DIVERSITY_WINDOW_LENGTH = 40
_MAX_ADVANCED_WORD_ZIPF = 4.5
_MIN_ADVANCED_WORD_LENGTH = 5


def list_ngrams(words: list[str], length: int) -> list[tuple[str, ...]]:
    return [tuple(words[index : index + length]) for index in range(len(words) - length + 1)]


def measure_repetitiveness(words: list[str]) -> float:
    """Return the fraction of `words` inside a four-word phrase that occurred earlier."""
    seen_phrases = set()
    repeated_indices: set[int] = set()
    for index, phrase in enumerate(list_ngrams(words, _REPEATED_PHRASE_LENGTH)):
        if phrase in seen_phrases:
            repeated_indices.update(range(index, index + _REPEATED_PHRASE_LENGTH))
        seen_phrases.add(phrase)
    return len(repeated_indices) / len(words) if words else 0.0


def find_most_repeated_phrase(words: list[str]) -> str:
    [(phrase, _)] = Counter(list_ngrams(words, _REPEATED_PHRASE_LENGTH)).most_common(1)
    return " ".join(phrase)


def measure_diversity(words: list[str]) -> float:
    """Return the moving-average type-token ratio, which does not depend on length."""
    if not words:
        return 0.0
    windows = list_ngrams(words, min(_DIVERSITY_WINDOW_LENGTH, len(words)))
    return fmean(len(set(window)) / len(window) for window in windows)


def measure_sophistication(words: list[str]) -> float:
    """Return the number of distinct, correctly spelled, less common words per word."""
    advanced_words = {
        word
        for word in words
        if len(word) >= _MIN_ADVANCED_WORD_LENGTH
        and get_spoken_zipf_frequency(word) <= _MAX_ADVANCED_WORD_ZIPF
        and is_known_word(word)
    }
    return len(advanced_words) / len(words) if words else 0.0
