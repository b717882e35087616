"""Assignment of one tag to each token of a sentence."""

from speakbound.scoring.language.analysis.tagging.content_words import choose_open_class_tag
from speakbound.scoring.language.analysis.tagging.function_words import (
    disambiguate_function_word,
    get_closed_class_tag,
)
from speakbound.scoring.language.analysis.tagging.lookahead import CLAUSE_BOUNDARY
from speakbound.scoring.language.analysis.tokens import Token


def tag_tokens(tokens: list[Token]) -> None:
    for token in tokens:
        if tag := get_closed_class_tag(token):
            token.set_tag(tag)
        token.labels.add("BREAK" if tag == "PUNCT" else "WORD")
    has_clause_verb = False
    for token in tokens:
        if token.has_label("@ambiguous_function_word") and token.tag != "NAME":
            token.set_tag(disambiguate_function_word(token, has_clause_verb))
        elif not token.tag:
            token.set_tag(choose_open_class_tag(token, has_clause_verb))
        if token.has_label(*CLAUSE_BOUNDARY):
            has_clause_verb = False
        elif token.tag in ("VERB", "MODAL") and not token.has_label("VBG"):
            has_clause_verb = has_clause_verb or token.previous.word != "to"
            has_clause_verb &= not token.has_label("@takes_bare_clause")
