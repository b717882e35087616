"""Comparison of alternative wordings with the trigram model."""

from itertools import islice, takewhile
from operator import itemgetter

from speakbound.scoring.language.analysis.ngram_model import (
    SENTENCE_END,
    SENTENCE_START,
    score_words,
)
from speakbound.scoring.language.analysis.tokenizer import split_words
from speakbound.scoring.language.analysis.tokens import Token, join_tokens, list_tokens

_CONTEXT_TOKEN_COUNT = 3


def choose_most_fluent(first: Token, last: Token, replacements: list[str]) -> tuple[str, float]:
    """Return the likeliest of `replacements` for the tokens `first` to `last`, and its gain."""
    gains = {text: compute_fluency_gain(first, last, text) for text in replacements}
    return max(gains.items(), key=itemgetter(1))


def compute_fluency_gain(first: Token, last: Token, replacement: str) -> float:
    """Return the log10 probability ratio of `replacement` to the tokens `first` to `last`."""
    preceding = list(islice(takewhile(_is_word, first.iterate_preceding()), _CONTEXT_TOKEN_COUNT))
    following = list(islice(takewhile(_is_word, last.iterate_following()), _CONTEXT_TOKEN_COUNT))
    left = split_words(join_tokens(preceding[::-1]))
    right = split_words(join_tokens(following))
    if len(preceding) < _CONTEXT_TOKEN_COUNT:
        left.insert(0, SENTENCE_START)
    if len(following) < _CONTEXT_TOKEN_COUNT:
        right.append(SENTENCE_END)
    original_words = split_words(join_tokens(list_tokens(first, last)))
    replacement_score = score_words([*left, *split_words(replacement), *right])
    return replacement_score - score_words([*left, *original_words, *right])


def _is_word(token: Token) -> bool:
    return token.has_label("WORD")
