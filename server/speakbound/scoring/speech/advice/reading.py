"""Advice on the differences between a reading and its reference text."""

from itertools import takewhile

from speakbound.scoring.speech.advice.gains import FLAGGED_WORD_GAIN, RankedAdvice
from speakbound.scoring.speech.advice.quotes import find_word, quote_around
from speakbound.scoring.speech.results import (
    MAX_SCORE,
    AdviceCategory,
    SpeakingAdvice,
    SpeakingFeedback,
    WordStatus,
)

MAX_QUOTED_MISSED_WORD_COUNT = 8


def advise_on_reading(feedback: SpeakingFeedback) -> RankedAdvice:
    yield from _advise_on_missed_words(feedback)
    yield from _advise_on_added_words(feedback)


def _advise_on_missed_words(feedback: SpeakingFeedback) -> RankedAdvice:
    if first_missed := find_word(feedback.words, WordStatus.MISSED):
        start = feedback.words.index(first_missed)
        following = feedback.words[start : start + MAX_QUOTED_MISSED_WORD_COUNT]
        missed = takewhile(lambda word: word.status is WordStatus.MISSED, following)
        detail = (
            f"We did not hear “{' '.join(word.word for word in missed)}”. "
            "Take the sentence in short groups of words and finish each group."
        )
        quote = quote_around(feedback.words, first_missed) or None
        advice = SpeakingAdvice(AdviceCategory.CONTENT, "Say every word", detail, quote, None)
        yield MAX_SCORE - feedback.accuracy + FLAGGED_WORD_GAIN, advice


def _advise_on_added_words(feedback: SpeakingFeedback) -> RankedAdvice:
    if added := find_word(feedback.words, WordStatus.ADDED):
        detail = f"We heard “{added.word}” where the text does not have it."
        quote = quote_around(feedback.words, added)
        advice = SpeakingAdvice(AdviceCategory.CONTENT, "Keep to the text", detail, quote, None)
        yield MAX_SCORE - feedback.accuracy, advice
