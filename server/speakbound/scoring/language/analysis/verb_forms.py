"""Inflection of a verb to match the form of another verb in its context."""

from speakbound.scoring.language.analysis.inflection import inflect_lemma
from speakbound.scoring.language.analysis.noun_phrases import Number
from speakbound.scoring.language.analysis.tokens import Token

_PRESENT_BE_BY_NUMBER = {Number.FIRST_SINGULAR: "am", Number.SINGULAR: "is"}


def is_present_form(verb: Token) -> bool:
    """False for a form that may also be past, as in "he put" and "she read"."""
    return verb.has_label("VB", "VBP", "VBZ") and not verb.has_label("VBD", "MODAL", "be")


def conjugate_present(lemma: str, number: Number) -> str:
    if lemma == "be":
        return _PRESENT_BE_BY_NUMBER.get(number, "are")
    return inflect_lemma(lemma, "VBZ") if number == Number.SINGULAR else lemma


def conjugate_past(lemma: str, number: Number) -> str:
    if lemma == "be":
        return "were" if number == Number.PLURAL else "was"
    return inflect_lemma(lemma, "VBD")


def get_verb_number(verb: Token) -> Number:
    """Return the number of the verb's subject, or else the number that its form implies."""
    for number in (Number.FIRST_SINGULAR, Number.SINGULAR, Number.PLURAL):
        if verb.has_label(number):
            return number
    is_after_singular_noun = verb.tag == "MODAL" and verb.previous.has_label("NN")
    return (
        Number.SINGULAR if is_after_singular_noun or verb.has_label("VBZ", "was") else Number.PLURAL
    )


def conjugate_like(lemma: str, model: Token) -> str:
    """Return `lemma` in the form of `model`: "do" and "made" give "did" or "done"."""
    context = model.skip_backward("ADV")
    if model.has_label("VBG"):
        return inflect_lemma(lemma, "VBG")
    is_after_auxiliary = context.has_label("~have", "~be") or not model.has_label("VBD", "VB")
    if model.has_label("VBN") and is_after_auxiliary:
        return inflect_lemma(lemma, "VBN")
    if model.has_label("VBD") and not model.has_label("VB"):
        return conjugate_past(lemma, get_verb_number(model))
    if model.has_label("FINITE", "VBZ"):
        return conjugate_present(lemma, get_verb_number(model))
    return lemma
