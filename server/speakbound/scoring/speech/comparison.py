"""Comparison of an expected text with the recognized one, by sound and not by spelling."""

from collections.abc import Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher

from rapidfuzz.distance import Levenshtein

from speakbound.scoring.speech.dictionary import get_pronunciations
from speakbound.scoring.speech.phonemes import strip_stress
from speakbound.scoring.speech.tokens import TextToken, expand_contraction


@dataclass(frozen=True)
class Discrepancy:
    """Token index ranges that differ between the two texts. One of them may be empty."""

    expected: range
    recognized: range


def find_discrepancies(
    expected: Sequence[TextToken], recognized: Sequence[TextToken]
) -> list[Discrepancy]:
    """Ignore differences in homophones, contractions and the way a number is written or read."""
    expected_sounds, expected_indexes = _list_word_sounds(expected, recognized)
    recognized_sounds, recognized_indexes = _list_word_sounds(recognized, expected)
    discrepancies = []
    expected_start = recognized_start = 0
    matcher = SequenceMatcher(a=expected_sounds, b=recognized_sounds, autojunk=False)
    for block in matcher.get_matching_blocks():
        expected_gap = "".join(expected_sounds[expected_start : block.a])
        recognized_gap = "".join(recognized_sounds[recognized_start : block.b])
        if expected_gap != recognized_gap:
            discrepancies.append(
                Discrepancy(
                    _get_token_range(expected_indexes, expected_start, block.a),
                    _get_token_range(recognized_indexes, recognized_start, block.b),
                )
            )
        expected_start, recognized_start = block.a + block.size, block.b + block.size
    return discrepancies


def measure_sound_similarity(first: Sequence[TextToken], second: Sequence[TextToken]) -> float:
    """Return 1 minus the normalized edit distance between the phonemes of two texts."""
    first_phonemes = "".join(_list_word_sounds(first, second)[0]).split()
    second_phonemes = "".join(_list_word_sounds(second, first)[0]).split()
    return Levenshtein.normalized_similarity(first_phonemes, second_phonemes)


def merge_contracted_pairs(
    expected: Sequence[TextToken], recognized: Sequence[TextToken]
) -> list[TextToken]:
    """Join a pair such as "do not" into one token if the speaker used its contraction."""
    contraction_by_expansion = {
        expansion: token.readings[0]
        for token in recognized
        for expansion in expand_contraction(token.readings[0])
    }
    merged = list(expected[:1])
    for token in expected[1:]:
        previous = merged[-1]
        pair = f"{previous.readings[0]} {token.readings[0]}"
        if contraction := contraction_by_expansion.get(pair):
            text = f"{previous.text} {token.text}"
            merged[-1] = TextToken(text, previous.offset, [pair, contraction])
        else:
            merged.append(token)
    return merged


def _list_word_sounds(
    tokens: Sequence[TextToken], other_tokens: Sequence[TextToken]
) -> tuple[list[str], list[int]]:
    """Return each word's phonemes and token index, in the readings closest to `other_tokens`."""
    other_words = {word for token in other_tokens for word in " ".join(token.readings).split()}
    sounds, token_indexes = [], []
    for token_index, token in enumerate(tokens):
        for word in _choose_reading(token, other_words).split():
            phonemes = get_pronunciations(word)[0]
            sounds.append("".join(f"{strip_stress(phoneme)} " for phoneme in phonemes))
            token_indexes.append(token_index)
    return sounds, [*token_indexes, len(tokens)]


def _choose_reading(token: TextToken, other_words: set[str]) -> str:
    readings = expand_contraction(token.readings[0]) or token.readings
    return max(
        readings,
        key=lambda reading: sum(1 if word in other_words else -2 for word in reading.split()),
    )


def _get_token_range(token_indexes: list[int], word_start: int, word_stop: int) -> range:
    start = token_indexes[word_start]
    return range(start, token_indexes[word_stop - 1] + 1 if word_stop > word_start else start)
