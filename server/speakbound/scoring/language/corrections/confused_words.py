"""Typing errors that produce another real word: "of curse", "work harden than"."""

import math
from collections.abc import Iterator
from functools import cache, lru_cache

from breame.spelling import get_american_spelling
from rapidfuzz import process
from rapidfuzz.distance import OSA

from speakbound.scoring.language.analysis.fluency import choose_most_fluent
from speakbound.scoring.language.analysis.lexicon import get_entry, get_lemmas
from speakbound.scoring.language.analysis.ngram_model import get_log_probability
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.analysis.word_frequency import (
    get_spoken_zipf_frequency,
    load_zipf_frequencies,
)
from speakbound.scoring.language.corrections.spelling_candidates import (
    is_suggestible,
    measure_consonant_distance,
)
from speakbound.scoring.language.edits import Edit, replace_token
from speakbound.scoring.language.results import ChangeKind

_MIN_CANDIDATE_ZIPF = 4.3
# The log10 factors by which a replacement must make the phrase likelier. The trigram model also
# knows names and fragments such as "yong", which the lexicon does not.
_MIN_GAIN_OF_UNLISTED_WORD = 3.0
_MIN_GAIN_OF_SIMILAR_SOUND = 3.9
_MIN_GAIN_OF_OTHER_SOUND = 5.0
# The rest of the gain must come from the context, so that rarity alone is no evidence.
_MAX_FREQUENCY_GAIN = 1.7
# A word is examined only if its neighbours raise its probability by at most this log10 factor.
_MAX_SUSPICIOUS_ASSOCIATION = 0.3


def find_confused_words(sentence: Sentence) -> Iterator[Edit]:
    for token in filter(_is_suspicious, sentence.tokens):
        if word := _choose_replacement(token):
            reason = f"“{token.text}” does not fit here. You probably mean “{word}”."
            edit = replace_token(token, word, ChangeKind.SPELLING, reason)
            yield edit.add_evidence(token.previous, token.next)


def _choose_replacement(token: Token) -> str | None:
    candidates = _list_candidates(token.word)
    if not candidates:
        return None
    word, gain = choose_most_fluent(token, token, candidates)
    frequency_gain = get_spoken_zipf_frequency(word) - get_spoken_zipf_frequency(token.word)
    context_gain = gain - frequency_gain
    evidence = context_gain + min(frequency_gain, _MAX_FREQUENCY_GAIN)
    return word if evidence >= _get_min_gain(token, word) else None


def _is_suspicious(token: Token) -> bool:
    """Return whether `token` is a plain word that is unusual beside its neighbours."""
    is_attached = token.next.start == token.end and not token.next.has_label("BOUNDARY", ",", ".")
    if token.text != token.word or not token.word.isalpha() or is_attached:
        return False
    # The grammar rules choose between "they" and "their", and between "loss" and "lose".
    if token.has_label("@subject_pronoun", "@has_verb"):
        return False
    if token.previous.has_label("NUM") or token.previous.end == token.start:
        return False
    association = _measure_association(token.previous.word, token.word)
    association += _measure_association(token.word, token.next.word)
    return association <= _MAX_SUSPICIOUS_ASSOCIATION


def _measure_association(first_word: str, second_word: str) -> float:
    return get_log_probability(second_word, [first_word]) - get_log_probability(second_word)


def _get_min_gain(token: Token, replacement: str) -> float:
    if token.has_label("UNKNOWN") and token.word not in load_zipf_frequencies():
        return _MIN_GAIN_OF_UNLISTED_WORD
    # With one noun or past form in place of another, the sentence may be as intended.
    shared_labels = token.labels.intersection(get_entry(replacement).labels)
    if "VBD" in shared_labels:
        return math.inf
    is_similar_sound = measure_consonant_distance(token.word, replacement) == 0
    if is_similar_sound and "MOSTLY_NOUN" not in shared_labels:
        return _MIN_GAIN_OF_SIMILAR_SOUND
    return _MIN_GAIN_OF_OTHER_SOUND


@lru_cache(maxsize=8192)
def _list_candidates(word: str) -> list[str]:
    """Return the common words one typing error from `word`, except its inflections and variants."""
    lemmas = {word, *get_lemmas(word).values()}
    matches = process.extract(
        word, _load_common_words(), scorer=OSA.distance, score_cutoff=1, limit=None
    )
    return [
        candidate
        for candidate, _, _ in matches
        if lemmas.isdisjoint([candidate, *get_lemmas(candidate).values()])
        and get_american_spelling(candidate) != get_american_spelling(word)
    ]


@cache
def _load_common_words() -> list[str]:
    return [
        word
        for word in load_zipf_frequencies()
        if len(word) > 1
        and get_spoken_zipf_frequency(word) >= _MIN_CANDIDATE_ZIPF
        and is_suggestible(word)
    ]
