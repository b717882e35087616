"""Regular endings on irregular words: "buyed", "childs", "gooder"."""

import re
from collections.abc import Iterator

from speakbound.scoring.language.analysis.inflection import inflect_lemma
from speakbound.scoring.language.analysis.lexicon import get_lemmas
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.edits import Edit, replace_token
from speakbound.scoring.language.results import ChangeKind
from speakbound.scoring.language.tables import load_inverted_table

_INFLECTION_BY_SUFFIX = {
    "ed": ("VERB", "VBD", ChangeKind.VERB_FORM),
    "s": ("NOUN", "NNS", ChangeKind.PLURAL),
    "er": ("ADJ", "JJR", ChangeKind.COMPARATIVE),
    "est": ("ADJ", "JJS", ChangeKind.COMPARATIVE),
}
_SUFFIXED_WORD = re.compile(rf"([a-z]{{2,}})({'|'.join(_INFLECTION_BY_SUFFIX)})")


def find_irregular_form_errors(sentence: Sentence) -> Iterator[Edit]:
    for token in sentence.tokens:
        is_name = token.has_label("CAPITALIZED") and not token.previous.has_label("BOUNDARY")
        match = _SUFFIXED_WORD.fullmatch(token.word)
        if match and not is_name and not token.has_label("@regular_homograph"):
            yield from _correct_suffix(token, *match.groups())


def _correct_suffix(token: Token, stem: str, suffix: str) -> Iterator[Edit]:
    tag, form, kind = _INFLECTION_BY_SUFFIX[suffix]
    if tag == "VERB" and token.skip_backward("ADV").has_label("~have", "~be"):
        form = "VBN"
    bases = [stem] if tag == "NOUN" else [stem, f"{stem}e", re.sub(r"(.)\1$", r"\1", stem)]
    for base in bases:
        if tag in load_inverted_table("irregular_words").get(base, ()):
            lemma = get_lemmas(base).get(tag, base)
            replacement = inflect_lemma(lemma, form)
            reason = f"“{lemma}” does not take -{suffix}. The form is “{replacement}”."
            yield replace_token(token, replacement, kind, reason)
            return
