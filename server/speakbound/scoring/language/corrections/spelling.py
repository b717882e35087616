"""Misspelled words, ranked by edit distance, sound and context."""

import math
import re
from collections.abc import Iterator
from functools import cache, lru_cache

from breame.spelling import get_american_spelling
from rapidfuzz import process
from rapidfuzz.distance import OSA

from speakbound.scoring.language.analysis.fluency import compute_fluency_gain
from speakbound.scoring.language.analysis.lexicon import get_lemmas
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.analysis.vocabulary import is_known_word
from speakbound.scoring.language.analysis.word_frequency import (
    get_spoken_zipf_frequency,
    load_zipf_frequencies,
)
from speakbound.scoring.language.edits import Edit, replace_token
from speakbound.scoring.language.results import ChangeKind
from speakbound.scoring.language.tables import load_inverted_table, load_table

_MIN_CANDIDATE_ZIPF = 2.8
_MIN_COMMON_WORD_ZIPF = 4.5
_WORD_LENGTHS = range(3, 21)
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
_MAX_SLIP_DISTANCE = 2
# Costs are in the log10 units of the trigram model.
_LETTER_EDIT_COST = 2.0
_CONSONANT_EDIT_COST = 1.5
_SPLIT_COST = 3.5
_ENGLISH_SUFFIXES = ("ly", "tion", "ogy", "ment", "ents", "times", "more", "ever", "thing", "ness")
_MIN_SUFFIXED_LENGTH = 7
_CONFUSABLE_INITIALS = ("aeiouh", "cksq", "fp", "gj", "rw")
_CONSONANT_BY_LETTER = str.maketrans("czkq", "ssss", "aeiouyh")


def find_spelling_errors(sentence: Sentence) -> Iterator[Edit]:
    for token in sentence.tokens:
        if spelling := _choose_spelling(token):
            yield replace_token(
                token, spelling, ChangeKind.SPELLING, f"The spelling is “{spelling}”."
            )


def _choose_spelling(token: Token) -> str | None:
    if token.next.has_label("CLITIC") or token.text[1:] != token.word[1:]:
        return None
    if listed_spelling := load_table("misspellings").get(token.word):
        return listed_spelling
    word = token.word
    if not (word.isascii() and word.isalpha() and len(word) in _WORD_LENGTHS) or is_known_word(
        word
    ):
        return None
    if _may_be_name(token) or token.previous.has_label("called", "named", '"', "“", "‘"):
        return None
    scores = {
        candidate: compute_fluency_gain(token, token, candidate) - cost
        for candidate, cost in _list_candidates(word).items()
    }
    return max(scores, key=scores.__getitem__, default=None)


def _may_be_name(token: Token) -> bool:
    is_initial = token.previous.has_label("BOUNDARY")
    has_english_suffix = len(token.word) >= _MIN_SUFFIXED_LENGTH and token.word.endswith(
        _ENGLISH_SUFFIXES
    )
    return token.has_label("CAPITALIZED") and not (is_initial and has_english_suffix)


@lru_cache(maxsize=4096)
def _list_candidates(word: str) -> dict[str, float]:
    cost_by_candidate = dict.fromkeys(_list_splits(word), _SPLIT_COST)
    choices = _load_candidate_words(word[0])
    consonants = _reduce_to_consonants(word)
    for candidate, distance, _ in process.extract(
        word, choices, scorer=OSA.distance, score_cutoff=3, limit=30
    ):
        consonant_distance = OSA.distance(consonants, _reduce_to_consonants(candidate))
        if distance <= _MAX_SLIP_DISTANCE and sorted(candidate) == sorted(word):
            # Swapped letters are a typing slip, whatever they do to the sound.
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
    function_words = load_inverted_table("closed_class_tags")
    for index in range(2, len(word) - 1):
        parts = (word[:index], word[index:])
        if any(part in function_words for part in parts) and all(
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
    return list(filter(_is_suggestible, spellings))


def _is_suggestible(word: str) -> bool:
    if get_spoken_zipf_frequency(word) < _MIN_CANDIDATE_ZIPF:
        return False
    word_classes = load_inverted_table("word_classes/function_words").get(word, [])
    is_common_word = bool(get_lemmas(word)) or word in load_inverted_table("closed_class_tags")
    return (is_common_word or bool(word_classes)) and "offensive" not in word_classes


def _reduce_to_consonants(word: str) -> str:
    consonants = word.replace("ph", "f").replace("ti", "si").translate(_CONSONANT_BY_LETTER)
    return re.sub(r"(.)\1+", r"\1", consonants)
