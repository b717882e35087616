"""Base verbs where "be", "have" or a preposition requires a participle."""

import math
from collections.abc import Iterator

from speakbound.scoring.language.analysis.fluency import compute_fluency_gain
from speakbound.scoring.language.analysis.inflection import inflect_lemma
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.edits import Edit, replace_token
from speakbound.scoring.language.results import ChangeKind

_OBJECT_START = ("@article", "@possessive", "me", "him", "us", "them", "@reflexive", "@language")
# The evidence that the trigram model must add when the word can also be a noun.
_MIN_GAIN_BEFORE_OBJECT = 0.3
_MIN_GAIN_OF_USUAL_VERB = 1.2
_MIN_GAIN_OF_USUAL_NOUN = 2.5
# People usually perform an action and things usually undergo it.
_ANIMACY_BONUS = 1.0


def find_participle_errors(sentence: Sentence) -> Iterator[Edit]:
    for token in sentence.tokens:
        if not _is_base_form(token):
            continue
        governor = _find_governor(token)
        gains = {
            form: compute_fluency_gain(token, token, inflect_lemma(token.word, form)) + bonus
            for form, bonus in _list_expected_forms(token, governor).items()
        }
        form = max(gains, key=gains.__getitem__, default=None)
        if form and gains[form] >= _get_min_fluency_gain(token):
            yield _build_edit(token, governor, form).add_evidence(governor)


def _is_base_form(token: Token) -> bool:
    has_other_reading = token.has_label(
        "VBN", "JJR", "RB", "CAPITALIZED", "CLITIC", "FINITE", "like"
    )
    if not token.has_label("VB") or has_other_reading:
        return False
    if token.has_label("JJ"):
        has_verb_complement = token.next.has_label("the", "@possessive", "by")
        return has_verb_complement and not token.has_label("MOSTLY_ADJ")
    return not token.next.has_label("-", "of", "POS", "/")


def _find_governor(verb: Token) -> Token:
    governor = verb.skip_backward("ADV")
    auxiliary = governor.skip_backward("not")
    is_question = governor.has_label("@subject_pronoun", "you") and auxiliary.previous.has_label(
        "BOUNDARY", "WH", "long"
    )
    return auxiliary if is_question and auxiliary.has_label("@auxiliary") else governor


def _list_expected_forms(verb: Token, governor: Token) -> dict[str, float]:
    """Return the forms that `governor` allows, each with a bonus in log10 units."""
    if governor.has_label("@gerund_preposition"):
        is_stranded = verb.has_label("@auxiliary") and verb.skip_forward("ADV").has_label("VERB")
        is_hedge = governor.previous.has_label("kind", "sort")
        return (
            {}
            if is_stranded or is_hedge or verb.previous.has_label("more", "least", "up")
            else {"VBG": 0.0}
        )
    if governor.has_label("~have"):
        return {} if verb.previous.has_label("more", "less") else {"VBN": 0.0}
    # "All I did was ask" is correct.
    if not governor.has_label("~be") or _may_be_cleft(governor):
        return {}
    if verb.next.word == "by":
        return {"VBN": 0.0}
    has_object = verb.next.has_label(*_OBJECT_START) and not verb.has_label("@ditransitive")
    if has_object or verb.has_label("@intransitive", "go"):
        return {"VBG": 0.0}
    finite_verb = verb.skip_backward("ADV", "be", "been", "being")
    if finite_verb.has_label("SUBJECT_PERSON", "PRON") and not verb.has_label("@often_passive"):
        return {"VBG": 0.0, "VBN": -_ANIMACY_BONUS}
    return {"VBG": -_ANIMACY_BONUS, "VBN": 0.0}


def _may_be_cleft(copula: Token) -> bool:
    return any(
        token.has_label("~do", "say", "thing") and token.next.word != "not"
        for token in copula.iterate_preceding()
    )


def _get_min_fluency_gain(verb: Token) -> float:
    if not verb.has_label("NN", "JJ"):
        return _MIN_GAIN_BEFORE_OBJECT if verb.next.tag == "NOUN" else -math.inf
    if verb.has_label("MOSTLY_NOUN"):
        return _MIN_GAIN_OF_USUAL_NOUN
    return (
        _MIN_GAIN_BEFORE_OBJECT if verb.next.has_label(*_OBJECT_START) else _MIN_GAIN_OF_USUAL_VERB
    )


def _build_edit(verb: Token, governor: Token, form: str) -> Edit:
    replacement = inflect_lemma(verb.word, form)
    form_name = "-ing form" if form == "VBG" else "past participle"
    reason = f"After “{governor.word}”, use the {form_name}: “{replacement}”."
    kind = ChangeKind.VERB_PATTERN if governor.tag == "PREP" else ChangeKind.VERB_FORM
    return replace_token(verb, replacement, kind, reason)
