"""The words that a misspelling may stand for, by edit distance and sound."""

import math
import re
from collections.abc import Iterator
from functools import cache, lru_cache

from breame.spelling import get_american_spelling
from rapidfuzz import process
from rapidfuzz.distance import OSA

from speakbound.scoring.language.analysis.lexicon import get_lemmas, is_function_word
from speakbound.scoring.language.analysis.word_frequency import (
    get_spoken_zipf_frequency,
    load_zipf_frequencies,
)
from speakbound.scoring.language.tables import load_inverted_table

_MIN_CANDIDATE_ZIPF = 2.8
_MIN_COMMON_WORD_ZIPF = 4.5
# The shortest word that may be corrected, by (letter distance, consonant distance). Short unknown
# words are often loanwords or names, and they are near many unrelated words.
_MIN_LENGTH_BY_DISTANCES = {
    (1, 0): 4,
    (1, 1): 5,
    (1, 2): 6,
    (2, 0): 6,
    (2, 1): 8,
    (2, 2): 9,
    (3, 0): 9,
}
_RARE_CANDIDATE_EXTRA_LENGTH = 1
_MAX_TRANSPOSITION_DISTANCE = 2
_MAX_LETTER_DISTANCE = 3
_MAX_CANDIDATE_COUNT = 30
_MIN_SPLIT_PART_LENGTH = 2
# Costs are in the log10 units of the trigram model.
_LETTER_EDIT_COST = 2.0
_CONSONANT_EDIT_COST = 1.5
_SPLIT_COST = 3.5
_CONFUSABLE_INITIALS = ("aeiouh", "cksq", "fp", "gj", "rw")
_CONSONANT_BY_LETTER = str.maketrans("czkq", "ssss", "aeiouyh")


@lru_cache(maxsize=4096)
def list_spelling_candidates(word: str) -> dict[str, float]:
    """Return the cost of each word, or pair of words, that `word` may be a misspelling of."""
    cost_by_candidate = dict.fromkeys(_list_splits(word), _SPLIT_COST)
    matches = process.extract(
        word,
        _load_candidate_words(word[0]),
        scorer=OSA.distance,
        score_cutoff=_MAX_LETTER_DISTANCE,
        limit=_MAX_CANDIDATE_COUNT,
    )
    for candidate, distance, _ in matches:
        consonant_distance = measure_consonant_distance(word, candidate)
        if distance <= _MAX_TRANSPOSITION_DISTANCE and sorted(candidate) == sorted(word):
            # A transposition is a typing error, so its effect on the sound is ignored.
            consonant_distance = 0
        min_length = _MIN_LENGTH_BY_DISTANCES.get((int(distance), consonant_distance), math.inf)
        if get_spoken_zipf_frequency(candidate) < _MIN_COMMON_WORD_ZIPF:
            min_length += _RARE_CANDIDATE_EXTRA_LENGTH
        if len(word) >= min_length:
            cost = distance * _LETTER_EDIT_COST + consonant_distance * _CONSONANT_EDIT_COST
            cost_by_candidate[candidate] = cost
    return cost_by_candidate


def _list_splits(word: str) -> Iterator[str]:
    """Yield the readings of `word` as a function word and another word without their space."""
    for index in range(_MIN_SPLIT_PART_LENGTH, len(word) - _MIN_SPLIT_PART_LENGTH + 1):
        parts = (word[:index], word[index:])
        if any(map(is_function_word, parts)) and all(
            get_spoken_zipf_frequency(part) >= _MIN_COMMON_WORD_ZIPF for part in parts
        ):
            yield " ".join(parts)


@cache
def _load_candidate_words(initial: str) -> list[str]:
    initials = next((group for group in _CONFUSABLE_INITIALS if initial in group), initial)
    listed_words = [*load_zipf_frequencies(), *load_inverted_table("supplementary_words")]
    words = [word for word in listed_words if word[0] in initials]
    # The word list lacks American spellings such as "favorite".
    spellings = dict.fromkeys([*words, *map(get_american_spelling, words)])
    return list(filter(is_suggestible, spellings))


def is_suggestible(word: str) -> bool:
    if get_spoken_zipf_frequency(word) < _MIN_CANDIDATE_ZIPF:
        return False
    word_classes = load_inverted_table("word_classes/function_words").get(word, [])
    is_common_word = bool(get_lemmas(word)) or is_function_word(word)
    return (is_common_word or bool(word_classes)) and "offensive" not in word_classes


def measure_consonant_distance(left: str, right: str) -> int:
    """Return the edit distance of the words' consonant sounds. It is 0 for "curse" and "course"."""
    return OSA.distance(_reduce_to_consonants(left), _reduce_to_consonants(right))


def _reduce_to_consonants(word: str) -> str:
    consonants = word.replace("ph", "f").replace("ti", "si").translate(_CONSONANT_BY_LETTER)
    return re.sub(r"(.)\1+", r"\1", consonants)
