"""How much a text's word order resembles English."""

from statistics import fmean

import numpy as np

from speakbound.scoring.language.analysis.lexicon import is_function_word
from speakbound.scoring.language.analysis.ngram_model import (
    SENTENCE_START,
    get_log_probability,
    is_in_vocabulary,
)
from speakbound.scoring.language.analysis.tokenizer import split_sentences, split_words

# The mean context gain is about 0.6 for learner essays and -0.6 for their shuffled words.
_MEAN_GAIN_RANGE = (-0.4, -0.1)
# About half of the words in speech and essays are function words. A list of words has none.
_FUNCTION_WORD_FRACTION_RANGE = (0.05, 0.2)
_MIN_PLAUSIBILITY = 0.1
_MIN_WORD_COUNT = 15


def list_context_gains(sentences: list[list[str]]) -> list[float]:
    """Return, for each known word, the log10 ratio of its trigram to its unigram probability."""
    gains = []
    for words in sentences:
        history = [SENTENCE_START]
        for word in words:
            if is_in_vocabulary(word):
                gains.append(get_log_probability(word, history) - get_log_probability(word))
            history.append(word)
    return gains


def split_sentence_words(text: str) -> list[list[str]]:
    return [split_words(text[span.start : span.end]) for span in split_sentences(text)]


def measure_order_plausibility(text: str) -> float:
    """Return a score multiplier: 1 for English, even with errors, and 0.1 for unordered words."""
    gains = list_context_gains(split_sentence_words(text))
    if len(gains) < _MIN_WORD_COUNT:
        return 1.0
    function_word_fraction = fmean(map(is_function_word, split_words(text)))
    multipliers = (_MIN_PLAUSIBILITY, 1.0)
    return min(
        float(np.interp(fmean(gains), _MEAN_GAIN_RANGE, multipliers)),
        float(np.interp(function_word_fraction, _FUNCTION_WORD_FRACTION_RANGE, multipliers)),
    )
