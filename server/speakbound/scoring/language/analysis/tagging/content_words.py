"""Choice between the noun, verb, adjective and adverb readings of a word."""

from speakbound.scoring.language.analysis.tagging.lookahead import has_later_verb, is_nominal
from speakbound.scoring.language.analysis.tokens import OBJECT_START_LABELS, Token

# Multipliers of a tag's prior.
_CERTAIN = 1000.0
_LIKELY = 20.0
_PLAUSIBLE = 5.0
_NEUTRAL = 1.0
_UNLIKELY = 0.05
_VERY_UNLIKELY = 0.0025
_EXCLUDED = 0.0001


def choose_open_class_tag(token: Token, has_clause_verb: bool) -> str:
    previous = token.previous
    is_after_determiner = previous.has_label("@article", "@possessive", "POS")
    is_verb_form = token.has_label("VBG", "VBN", "VB") and not token.has_label("NN", "RB")
    if is_after_determiner and previous.tag != "PRON" and is_verb_form:
        # "A broken window", "the teaching".
        return "ADJ" if is_nominal(token.next) or token.has_label("JJ") else "NOUN"
    priors = token.entry.prior_by_tag
    if len(priors) == 1:
        return next(iter(priors))
    weights = {
        "NOUN": _NEUTRAL,
        "VERB": _weigh_verb(token, has_clause_verb),
        "ADJ": _weigh_adjective(token),
        "ADV": _weigh_adverb(token),
    }
    return max(priors, key=lambda tag: priors[tag] * weights[tag])


def _weigh_verb(token: Token, has_clause_verb: bool) -> float:
    previous, context = token.previous, token.skip_backward("ADV")
    # A floating quantifier can precede a verb: "they all work".
    is_after_floating = previous.has_label("@floating") and not token.has_label("NNS")
    if previous.has_label("DET", "POS", "very") and not is_after_floating:
        return _EXCLUDED
    is_negated = context.has_label("~do") and previous.word == "not"
    if is_negated or context.has_label("MODAL", "@subject_pronoun", "who", "please"):
        return _CERTAIN
    if token.has_label("VBN") and context.has_label("~have", "~be"):
        return _NEUTRAL if token.has_label("@participial_adjective") else _CERTAIN
    object_weight = _LIKELY if token.next.has_label(*OBJECT_START_LABELS) else _NEUTRAL
    if token.has_label("VBG"):
        return object_weight * _weigh_present_participle(token, context)
    return object_weight * _weigh_verb_by_context(token, context, has_clause_verb)


def _weigh_present_participle(token: Token, context: Token) -> float:
    is_compound = context.has_label("ADJ", "NOUN") and token.next.has_label("BREAK", "of")
    if is_compound or token.has_label("@participial_adjective"):
        return _UNLIKELY
    return _CERTAIN if context.has_label("~be") else _LIKELY


def _weigh_verb_by_context(token: Token, context: Token, has_clause_verb: bool) -> float:
    if context.word == "to":
        return _PLAUSIBLE if token.has_label("VB") else _UNLIKELY
    if context.tag == "NUM" and token.has_label("NN", "NNS"):
        return _UNLIKELY
    if context.has_label("NOUN", "NAME", "PRON", "NUM", "which", "that", "@floating"):
        return _weigh_verb_after_nominal(token, has_clause_verb)
    if context.has_label("CONJ", ",") and not token.next.has_label("@auxiliary", "MODAL", "of"):
        is_noun_list = context.previous.has_label("NNS") and token.has_label("NNS")
        return _UNLIKELY if is_noun_list else _NEUTRAL
    if context.has_label("PREP", "ADJ"):
        return _EXCLUDED
    is_imperative = (
        context.has_label("BOUNDARY") and token.has_label("VB") and not has_later_verb(token)
    )
    return _NEUTRAL if is_imperative or token.next.has_label(*OBJECT_START_LABELS) else _UNLIKELY


def _weigh_verb_after_nominal(token: Token, has_clause_verb: bool) -> float:
    following = token.next
    is_adverb = token.has_label("RB") and following.has_label("VBD")
    if is_adverb or following.has_label("@auxiliary", "MODAL", "of", "POS"):
        return _VERY_UNLIKELY
    if token.previous.has_label("PRON", "ADV", "which") or token.has_label("VBD"):
        return _PLAUSIBLE if has_clause_verb else _LIKELY
    if has_clause_verb or has_later_verb(token) or following.has_label(",", "CONJ", "(", ")"):
        return _NEUTRAL if token.previous.has_label("NNS", "that") else _UNLIKELY
    return _LIKELY


def _weigh_adjective(token: Token) -> float:
    context = token.skip_backward("ADV")
    if token.has_label("VBG") and not token.has_label("@participial_adjective"):
        return _NEUTRAL if token.previous.has_label("DET", "very") else _EXCLUDED
    if context.has_label("~be", "@linking") or token.previous.has_label("@degree_adverb"):
        return _PLAUSIBLE
    if is_nominal(token.next):
        return _NEUTRAL if token.has_label("@person", "@countable") else _LIKELY
    return _UNLIKELY if token.previous.has_label("DET", "ADJ") else _NEUTRAL


def _weigh_adverb(token: Token) -> float:
    context = token.skip_backward("ADV")
    if token.previous.has_label("DET", "POS", "PREP") or context.has_label("~be"):
        return _EXCLUDED
    is_after_predicate = context.has_label("VERB", "NOUN", "PRON")
    return _PLAUSIBLE if is_after_predicate and not is_nominal(token.next) else _UNLIKELY
