"""Expansion of a rule's replacement template."""

import re

from speakbound.scoring.language.analysis.inflection import inflect_lemma
from speakbound.scoring.language.analysis.tokens import Token, join_tokens
from speakbound.scoring.language.analysis.verb_forms import conjugate_like
from speakbound.scoring.language.edits import get_medial_text
from speakbound.scoring.language.patterns.matching import Groups
from speakbound.scoring.language.tables import load_table

_TAG_BY_FORM_PREFIX = {"VB": "VERB", "NN": "NOUN", "JJ": "ADJ", "RB": "ADJ"}
_SPACE_BEFORE_ATTACHED_TOKEN = re.compile(
    r" (?=[,.;]|['’](?:s|m|re|ve|ll|d)\b|n['’]t|- |'\Z)|(?<= -) "
)
_CONTRACTION_BY_JOINED_FORM = {
    "cann't": "can't",
    "willn't": "won't",
    "amn't": "am not",
    "can not": "cannot",
}


def expand_template(template: str, groups: Groups) -> str:
    """`groups` are the target's groups, which the template numbers from $1."""
    text = join_phrases(*(_expand_term(term, groups) for term in template.split()))
    for joined_form, contraction in _CONTRACTION_BY_JOINED_FORM.items():
        text = re.sub(joined_form.replace("'", "['’]"), contraction, text)
    return text


def join_phrases(*phrases: str) -> str:
    return _SPACE_BEFORE_ATTACHED_TOKEN.sub("", " ".join(filter(None, phrases)))


def format_group(group: list[Token]) -> str:
    if not group:
        return ""
    return get_medial_text(group[0]) + join_tokens(group).removeprefix(group[0].text)


def _expand_term(term: str, groups: Groups) -> str:
    source, _, conversion = term.partition(":")
    if not source.startswith("$"):
        return conjugate_like(source, _get_group(conversion, groups)[0]) if conversion else source
    group = _get_group(source, groups)
    if not conversion or not group:
        return format_group(group)
    token = group[0]
    if conversion.startswith("$"):
        return conjugate_like(token.get_lemma("VERB"), _get_group(conversion, groups)[0])
    if conversion == "word":
        return token.word
    if tag := _TAG_BY_FORM_PREFIX.get(conversion[:2]):
        return inflect_lemma(token.get_lemma(tag), conversion)
    return load_table(f"conversions/{conversion}").get(token.word, token.word)


def _get_group(reference: str, groups: Groups) -> list[Token]:
    return groups[int(reference.removeprefix("$")) - 1]
