"""The sparse features of the essay model: the grammatical constructions that a text uses."""

import math
from collections import Counter

from speakbound.scoring.language.analysis.lexicon import is_function_word
from speakbound.scoring.language.analysis.sentences import analyze_text
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.essay.features import Features
from speakbound.scoring.language.lexical_measures import list_ngrams

_NGRAM_LENGTHS = (1, 2, 3)
_SENTENCE_START_SYMBOL = "^"
_FORM_LABELS = ("VBG", "VBZ", "VB", "VBD", "VBN")


def extract_construction_features(text: str) -> Features:
    """Return unit-length counts of n-grams over function words and tags, which carry no topic."""
    counts: Counter[str] = Counter()
    for sentence in analyze_text(text):
        symbols = [_SENTENCE_START_SYMBOL, *map(_get_symbol, sentence.tokens)]
        for length in _NGRAM_LENGTHS:
            counts.update(map(" ".join, list_ngrams(symbols, length)))
    weights = {ngram: 1 + math.log(count) for ngram, count in counts.items()}
    norm = math.hypot(*weights.values())
    return {ngram: weight / norm for ngram, weight in weights.items()}


def _get_symbol(token: Token) -> str:
    if is_function_word(token.word) or token.has_label("~be", "@auxiliary"):
        return token.word
    if token.tag == "VERB":
        return next((form for form in _FORM_LABELS if token.has_label(form)), "VB")
    if token.tag == "NOUN":
        return "NNS" if token.has_label("NNS") else "NN"
    return token.word if token.has_label(",", ".") else token.tag
