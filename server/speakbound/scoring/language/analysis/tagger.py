"""Left-to-right part-of-speech tagging.

The tagger ignores agreement on purpose: a tagger trained on edited text reads "my brother work" as
a compound noun, which hides the error.
"""

from itertools import islice

from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.tables import load_inverted_table

# Multipliers of a tag's prior.
_CERTAIN = 1000.0
_LIKELY = 20.0
_PLAUSIBLE = 5.0
_NEUTRAL = 1.0
_UNLIKELY = 0.05
_EXCLUDED = 0.0001

_VERB_LOOKAHEAD = 10
_OBJECT_START = ("@article", "@possessive", "@object_pronoun", "many", "some")
_CLAUSE_BOUNDARY = ("SUB", "WH", "PUNCT", "but", "so", "that", "@subject_pronoun")


def tag_tokens(tokens: list[Token]) -> None:
    for token in tokens:
        if tag := _get_closed_class_tag(token):
            token.set_tag(tag)
        token.labels.add("BREAK" if tag == "PUNCT" else "WORD")
    has_clause_verb = False
    for token in tokens:
        if token.has_label("@ambiguous_function_word") and token.tag != "NAME":
            token.set_tag(_disambiguate_function_word(token, has_clause_verb))
        elif not token.tag:
            token.set_tag(_choose_open_class_tag(token, has_clause_verb))
        if token.has_label(*_CLAUSE_BOUNDARY):
            has_clause_verb = False
        elif token.tag in ("VERB", "MODAL") and not token.has_label("VBG"):
            has_clause_verb = has_clause_verb or token.previous.word != "to"
            has_clause_verb &= not token.has_label("@takes_bare_clause")


def _get_closed_class_tag(token: Token) -> str | None:
    if token.word.lstrip("$£€")[:1].isdigit():
        token.labels.add("YEAR" if _is_year(token.word) else "DIGITS")
        return "NUM"
    if not any(character.isalpha() for character in token.word):
        is_possessive = token.word == "'" and token.previous.word.endswith("s")
        return "POS" if is_possessive and token.start == token.previous.end else "PUNCT"
    closed_class_tags = load_inverted_table("closed_class_tags")
    if token.word in closed_class_tags:
        return "NAME" if token.text in ("US", "IT") else closed_class_tags[token.word][0]
    if all(closed_class_tags.get(part) == ["NUM"] for part in token.word.split("-")):
        return "NUM"
    if token.has_label("@auxiliary"):
        return "VERB"
    is_initial = token.previous.has_label("BOUNDARY", '"', "“", ":")
    is_name = not is_initial or token.has_label("UNKNOWN", "@place_name")
    if token.has_label("CAPITALIZED") and is_name and not token.has_label("RB"):
        return "NAME"
    return None


def _is_year(word: str) -> bool:
    return len(word) == 4 and word.isdecimal() and word.startswith(("17", "18", "19", "20"))


def _disambiguate_function_word(token: Token, has_clause_verb: bool) -> str:
    previous, following = token.previous, token.next
    if token.word == "like":
        return "VERB" if _is_verb_like(token, has_clause_verb) else "PREP"
    if token.tag == "MODAL":
        is_noun = previous.has_label("@article", "@possessive", "POS", "in", "of", "free")
        return "NOUN" if is_noun and previous.word != "her" else "MODAL"
    if token.tag == "ADV":
        is_subject_start = token.word == "most" and previous.has_label("BREAK", "SUB", "CONJ")
        is_before_noun = following.has_label("MOSTLY_NOUN", "NNS") and not following.has_label("JJ")
        return (
            "DET"
            if is_before_noun or (is_subject_start and not following.has_label("RB", "ADV"))
            else "ADV"
        )
    if token.word == "that":
        if previous.has_label(
            "PREP", "BOUNDARY", "SUB", "MODAL", "~do", "~make", "~let", "~help"
        ) and _is_nominal(following):
            return "DET"
        is_pronoun = previous.has_label("BREAK", "PREP", "CONJ", "SUB") and previous.word != "so"
        return "PRON" if is_pronoun or following.has_label("BREAK") else "SUB"
    is_subject = token.word == "this" and not has_clause_verb and previous.tag != "PREP"
    if is_subject and following.has_label("VBZ") and not _has_later_verb(following):
        return "PRON"
    return "DET" if _is_nominal(following) or following.has_label("NUM") else "PRON"


def _is_verb_like(like: Token, has_clause_verb: bool) -> bool:
    context = like.skip_backward("ADV")
    if context.has_label("MODAL", "to", "@subject_pronoun") or (
        context.has_label("~do") and like.previous.word == "not"
    ):
        return True
    can_feel = context.has_label("@person", "@collective", "~dog", "~cat", "NAME", "PRON", "who")
    is_after_subject = can_feel and not has_clause_verb and not context.word.endswith("thing")
    return is_after_subject and (like.next.word == "to" or not _has_later_verb(like))


def _is_nominal(token: Token) -> bool:
    """Return whether a token that has no tag yet probably continues a noun phrase."""
    if token.tag or token.has_label("BOUNDARY"):
        return token.tag in ("NAME", "ADJ")
    return token.has_label("NN", "NNS", "JJ", "JJR", "JJS") and not (
        token.has_label("MOSTLY_VERB") and token.has_label("VBZ", "VBD")
    )


def _choose_open_class_tag(token: Token, has_clause_verb: bool) -> str:
    previous = token.previous
    is_after_determiner = previous.has_label("@article", "@possessive", "POS") and (
        previous.tag != "PRON"
    )
    if (
        is_after_determiner
        and token.has_label("VBG", "VBN", "VB")
        and not token.has_label("NN", "RB")
    ):
        return "ADJ" if _is_nominal(token.next) or token.has_label("JJ") else "NOUN"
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
    context = token.skip_backward("ADV")
    object_weight = _LIKELY if token.next.has_label(*_OBJECT_START) else _NEUTRAL
    if token.previous.has_label("DET", "POS", "very") and not (
        token.previous.has_label("@floating") and not token.has_label("NNS")
    ):
        return _EXCLUDED
    if context.has_label("MODAL", "@subject_pronoun", "who", "please") or (
        context.has_label("~do") and token.previous.word == "not"
    ):
        return _CERTAIN
    if token.has_label("VBG") and token.has_label("@participial_adjective"):
        return object_weight * _UNLIKELY
    if token.has_label("VBG"):
        is_compound = context.has_label("ADJ", "NOUN") and token.next.has_label("BREAK", "of")
        return (
            _CERTAIN
            if context.has_label("~be")
            else object_weight * (_UNLIKELY if is_compound else _LIKELY)
        )
    if token.has_label("VBN") and context.has_label("~have", "~be"):
        return _NEUTRAL if token.has_label("@participial_adjective") else _CERTAIN
    if context.word == "to":
        return object_weight * _PLAUSIBLE if token.has_label("VB") else _UNLIKELY
    if context.tag == "NUM" and token.has_label("NN", "NNS"):
        return object_weight * _UNLIKELY
    if context.has_label("NOUN", "NAME", "PRON", "NUM", "which", "that", "@floating"):
        return object_weight * _weigh_verb_after_nominal(token, has_clause_verb)
    if context.has_label("CONJ", ",") and not token.next.has_label("@auxiliary", "MODAL", "of"):
        is_noun_list = context.previous.has_label("NNS") and token.has_label("NNS")
        return object_weight * (_UNLIKELY if is_noun_list else _NEUTRAL)
    if context.has_label("PREP", "ADJ"):
        return _EXCLUDED
    if (
        context.has_label("BOUNDARY", "~be")
        and token.has_label("VB")
        and not _has_later_verb(token)
    ):
        return object_weight
    return object_weight * object_weight * _UNLIKELY


def _weigh_verb_after_nominal(token: Token, has_clause_verb: bool) -> float:
    following = token.next
    if following.has_label("@auxiliary", "MODAL", "of", "POS"):
        return _UNLIKELY * _UNLIKELY
    if token.previous.has_label("PRON", "ADV", "which") or token.has_label("VBD"):
        return _PLAUSIBLE if has_clause_verb else _LIKELY
    if has_clause_verb or _has_later_verb(token) or following.has_label(",", "CONJ", "(", ")"):
        return _NEUTRAL if token.previous.has_label("NNS", "that") else _UNLIKELY
    return _LIKELY


def _has_later_verb(token: Token) -> bool:
    """Return whether another candidate for the finite verb follows in the same clause."""
    for later in islice(token.iterate_following(), _VERB_LOOKAHEAD):
        if later.has_label(*_CLAUSE_BOUNDARY, "CONJ", "you", "it"):
            return False
        is_candidate = later.has_label("@auxiliary", "MODAL") or (
            not later.tag and later.has_label("MOSTLY_VERB") and not later.has_label("VBG")
        )
        if is_candidate and not later.previous.has_label("PREP", "DET"):
            return True
    return False


def _weigh_adjective(token: Token) -> float:
    context = token.skip_backward("ADV")
    if token.has_label("VBG") and not token.has_label("@participial_adjective"):
        return _NEUTRAL if token.previous.has_label("DET", "very") else _EXCLUDED
    if context.has_label("~be", "@linking") or token.previous.has_label("@degree_adverb"):
        return _PLAUSIBLE
    if _is_nominal(token.next):
        return _NEUTRAL if token.has_label("@person", "@countable") else _LIKELY
    return _UNLIKELY if token.previous.has_label("DET", "ADJ") else _NEUTRAL


def _weigh_adverb(token: Token) -> float:
    if token.previous.has_label("DET", "POS", "PREP") or token.skip_backward("ADV").has_label(
        "~be"
    ):
        return _EXCLUDED
    is_after_predicate = token.skip_backward("ADV").has_label("VERB", "NOUN", "PRON")
    return _PLAUSIBLE if is_after_predicate and not _is_nominal(token.next) else _UNLIKELY
