"""Verbs that share the subject of an earlier verb."""

from speakbound.scoring.language.analysis.tokens import Token

_COMPLEMENT_START = ("@article", "@possessive", "@object_pronoun", "some", "many")


def find_coordinated_verbs(verb: Token) -> list[Token]:
    """Return the verbs that "and" joins to `verb`: "bought" in "went out and bought milk"."""
    verbs = []
    for token in verb.iterate_following():
        if token.has_label("SUB", "WH", "MODAL", "FINITE", "PUNCT") and token.word != ",":
            break
        if token.tag != "VERB" and not (
            token.previous.word == "to"
            and token.has_label("VB")
            and token.next.has_label("NOUN", "DET")
        ):
            continue
        is_certain_verb = token.has_label("MOSTLY_VERB") and not token.has_label("NN", "NNS")
        is_certain_verb |= token.has_label("@basic_action") or token.next.has_label(
            *_COMPLEMENT_START
        )
        if token.skip_backward("then", "also").word != "and" or not is_certain_verb:
            break
        verbs.append(token)
    return verbs
