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
    expected_words, expected_indexes = _list_words(expected, recognized)
    recognized_words, recognized_indexes = _list_words(recognized, expected)
    matcher = SequenceMatcher(
        a=[_get_phonemes([word]) for word in expected_words],
        b=[_get_phonemes([word]) for word in recognized_words],
        autojunk=False,
    )
    discrepancies = []
    expected_start = recognized_start = 0
    for block in matcher.get_matching_blocks():
        expected_gap = expected_words[expected_start : block.a]
        recognized_gap = recognized_words[recognized_start : block.b]
        if not _differs_only_in_spacing(expected_gap, recognized_gap):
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
    first_phonemes = _get_phonemes(_list_words(first, second)[0])
    second_phonemes = _get_phonemes(_list_words(second, first)[0])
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


def _get_phonemes(words: Sequence[str]) -> tuple[str, ...]:
    return tuple(strip_stress(phoneme) for word in words for phoneme in get_pronunciations(word)[0])


def _differs_only_in_spacing(first: Sequence[str], second: Sequence[str]) -> bool:
    return "".join(first) == "".join(second) or _get_phonemes(first) == _get_phonemes(second)


def _list_words(
    tokens: Sequence[TextToken], other_tokens: Sequence[TextToken]
) -> tuple[list[str], list[int]]:
    """Return each word and its token index, in the readings that `other_tokens` also contain."""
    other_phrases = [
        " ".join(_list_full_readings(token)[0] for token in other_tokens),
        *(reading for token in other_tokens for reading in token.readings[1:]),
    ]
    other_text = f" {' | '.join(other_phrases)} "
    words: list[str] = []
    token_indexes = []
    for token_index, token in enumerate(tokens):
        readings = _list_full_readings(token)
        shared_readings = [
            reading
            for reading in readings
            # In "the 21st", the article is not also part of the number.
            if f" {reading} " in other_text and reading.split()[:1] != words[-1:]
        ]
        token_words = max(map(str.split, shared_readings or readings[:1]), key=len)
        words += token_words
        token_indexes += [token_index] * len(token_words)
    return words, [*token_indexes, len(tokens)]


def _list_full_readings(token: TextToken) -> list[str]:
    return expand_contraction(token.readings[0]) or token.readings


def _get_token_range(token_indexes: list[int], word_start: int, word_stop: int) -> range:
    start = token_indexes[word_start]
    return range(start, token_indexes[word_stop - 1] + 1 if word_stop > word_start else start)
