"""Word sequence probabilities from the trigram model that pocketsphinx bundles."""

import math
from collections.abc import Sequence
from functools import cache

from pocketsphinx import Config, LogMath, NGramModel, get_model_path

SENTENCE_START = "<s>"
SENTENCE_END = "</s>"
UNKNOWN_LOG_PROBABILITY = -9.0
_HISTORY_LENGTH = 2
# pocketsphinx returns logarithms to the base 1.0001.
_LOG10_PER_MODEL_UNIT = math.log10(1.0001)


@cache
def load_ngram_model() -> NGramModel:
    return NGramModel(Config(), LogMath(), get_model_path("en-us/en-us.lm.bin"))


def get_log_probability(word: str, history: Sequence[str] = ()) -> float:
    """Return log10 P(`word` | the last two words of `history`)."""
    model_units: int = load_ngram_model().prob([word, *reversed(history[-_HISTORY_LENGTH:])])
    return max(model_units * _LOG10_PER_MODEL_UNIT, UNKNOWN_LOG_PROBABILITY)


def score_words(words: Sequence[str]) -> float:
    """Return the log10 probability of the sequence `words`."""
    return sum(
        get_log_probability(word, words[max(index - _HISTORY_LENGTH, 0) : index])
        for index, word in enumerate(words)
        if word != SENTENCE_START
    )


def is_in_vocabulary(word: str) -> bool:
    return get_log_probability(word) > UNKNOWN_LOG_PROBABILITY
