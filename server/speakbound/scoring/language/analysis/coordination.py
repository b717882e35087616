"""Verbs that share the subject of an earlier verb."""

from speakbound.scoring.language.analysis.tokens import OBJECT_START_LABELS, Token


def find_coordinated_verbs(verb: Token) -> list[Token]:
    """Return the verbs that "and" joins to `verb`: "bought" in "went out and bought milk"."""
    verbs = []
    for token in verb.iterate_following():
        if token.has_label("SUB", "WH", "MODAL", "FINITE", "PUNCT") and token.word != ",":
            break
        is_infinitive = (
            token.previous.word == "to"
            and token.has_label("VB")
            and not token.has_label("@destination")
        )
        is_activity = token.has_label("VBG") and token.previous.has_label("~go")
        if (token.tag != "VERB" or is_activity) and not is_infinitive:
            continue
        if token.previous.word == "to" and not is_infinitive:
            continue
        if token.skip_backward("then", "also").word != "and" or not _is_certain_verb(token):
            break
        verbs.append(token)
    return verbs


def _is_certain_verb(token: Token) -> bool:
    if token.has_label("@basic_action") or token.next.has_label(*OBJECT_START_LABELS):
        return True
    return token.has_label("MOSTLY_VERB") and not token.has_label("NN", "NNS")
