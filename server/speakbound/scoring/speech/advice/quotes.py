"""Finds the part of an answer that a piece of advice quotes."""

from collections.abc import Sequence
from math import inf

from speakbound.scoring.speech.context import get_context
from speakbound.scoring.speech.results import SpokenWord, WordStatus
from speakbound.scoring.speech.spoken_words import join_spoken_words

QUOTE_CONTEXT_WORD_COUNT = 4


def quote_around(words: Sequence[SpokenWord], word: SpokenWord) -> str:
    return join_spoken_words(get_context(words, words.index(word), QUOTE_CONTEXT_WORD_COUNT))


def find_word(words: Sequence[SpokenWord], status: WordStatus) -> SpokenWord | None:
    return next((word for word in words if word.status is status), None)


def find_word_ending_near(words: Sequence[SpokenWord], time_ms: float) -> SpokenWord:
    return min(words, key=lambda word: abs((word.end_ms or inf) - time_ms))
