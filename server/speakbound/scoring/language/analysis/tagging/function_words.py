"""Tags of function words, numbers, names and punctuation."""

import re

from speakbound.scoring.language.analysis.tagging.lookahead import has_later_verb, is_nominal
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.tables import load_inverted_table

_YEAR = re.compile(r"1\d{3}|20\d{2}")
_ROUND_QUANTITIES = ("1000", "1200", "1500")


def get_closed_class_tag(token: Token) -> str | None:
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


def disambiguate_function_word(token: Token, has_clause_verb: bool) -> str:
    if token.word == "like":
        return "VERB" if _is_verb_like(token, has_clause_verb) else "PREP"
    if token.word == "that":
        return _disambiguate_that(token)
    if token.tag == "MODAL":
        # "A can of soup", "free will".
        is_noun = token.previous.has_label("@article", "@possessive", "POS", "in", "of", "free")
        return "NOUN" if is_noun and token.previous.word != "her" else "MODAL"
    if token.tag == "ADV":
        return "DET" if _is_quantifier(token) else "ADV"
    is_subject = token.word == "this" and not has_clause_verb and token.previous.tag != "PREP"
    if is_subject and token.next.has_label("VBZ") and not has_later_verb(token.next):
        return "PRON"
    return "DET" if is_nominal(token.next) or token.next.tag == "NUM" else "PRON"


def _is_year(word: str) -> bool:
    return _YEAR.fullmatch(word) is not None and word not in _ROUND_QUANTITIES


def _is_verb_like(like: Token, has_clause_verb: bool) -> bool:
    context = like.skip_backward("ADV")
    is_negated = context.has_label("~do") and like.previous.word == "not"
    if is_negated or context.has_label("MODAL", "to", "@subject_pronoun"):
        return True
    is_animate = context.has_label("@person", "@collective", "~dog", "~cat", "NAME", "PRON", "who")
    is_after_subject = is_animate and not has_clause_verb and not context.word.endswith("thing")
    return is_after_subject and (like.next.word == "to" or not has_later_verb(like))


def _disambiguate_that(that: Token) -> str:
    previous = that.previous
    takes_no_clause = previous.has_label("PREP", "BOUNDARY", "SUB", "MODAL", "~do", "@causative")
    if takes_no_clause and is_nominal(that.next):
        return "DET"
    is_pronoun = previous.has_label("BREAK", "PREP", "CONJ", "SUB") and previous.word != "so"
    return "PRON" if is_pronoun or that.next.has_label("BREAK") else "SUB"


def _is_quantifier(token: Token) -> bool:
    """Distinguish "more people" from "more useful"."""
    following = token.next
    if token.word == "most" and token.previous.has_label("BREAK", "SUB", "CONJ"):
        return not following.has_label("RB", "ADV")
    return following.has_label("MOSTLY_NOUN", "NNS") and not following.has_label("JJ")
