"""A gain is the number of points, out of MAX_SCORE, that a change could recover."""

from collections.abc import Iterator

from speakbound.scoring.speech.results import MAX_SCORE, SpeakingAdvice

BAND_LIMIT_GAIN = MAX_SCORE
FLAGGED_WORD_GAIN = 15
REPEATED_CATEGORY_DISCOUNT = 0.6
GENERAL_ADVICE_DISCOUNT = 0.2

RankedAdvice = Iterator[tuple[float, SpeakingAdvice]]
