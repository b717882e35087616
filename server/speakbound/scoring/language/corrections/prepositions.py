"""Dependent prepositions that the rule table does not list, found with the trigram model."""

from collections.abc import Iterator

from speakbound.scoring.language.analysis.fluency import compute_fluency_gain
from speakbound.scoring.language.analysis.ngram_model import get_log_probability
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.edits import Edit, replace_token
from speakbound.scoring.language.results import ChangeKind

_PREPOSITIONS = ("in", "on", "at", "of", "for", "to", "with", "from", "about")
# A replacement must be far more probable both after the governing word and in its whole context.
_MIN_BIGRAM_GAIN = 1.3
_MIN_FLUENCY_GAIN = 3.3


def find_improbable_prepositions(sentence: Sentence) -> Iterator[Edit]:
    for token in filter(_is_dependent_preposition, sentence.tokens):
        governor = token.previous
        min_log_probability = get_log_probability(token.word, [governor.word]) + _MIN_BIGRAM_GAIN
        gains = {
            preposition: compute_fluency_gain(token, token, preposition)
            for preposition in _PREPOSITIONS
            if get_log_probability(preposition, [governor.word]) >= min_log_probability
        }
        replacement = max(gains, key=gains.__getitem__, default=None)
        if replacement and gains[replacement] >= _MIN_FLUENCY_GAIN:
            reason = f"The usual combination is “{governor.word} {replacement}”."
            edit = replace_token(token, replacement, ChangeKind.PREPOSITION, reason)
            yield edit.add_evidence(governor, token.next)


def _is_dependent_preposition(token: Token) -> bool:
    has_governor = token.previous.tag in ("VERB", "ADJ") and not token.previous.has_label(
        "~be", "~do", "~have"
    )
    has_object = token.next.has_label("DET", "NOUN", "NAME", "VBG", "@object_pronoun")
    is_infinitive = token.next.has_label("VB") and token.next.has_label("OFTEN_VERB")
    return token.word in _PREPOSITIONS and has_governor and has_object and not is_infinitive
