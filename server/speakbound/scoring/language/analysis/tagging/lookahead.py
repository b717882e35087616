"""Estimates about tokens that have no tag yet."""

from itertools import islice

from speakbound.scoring.language.analysis.tokens import Token

CLAUSE_BOUNDARY = ("SUB", "WH", "PUNCT", "but", "so", "that", "@subject_pronoun")
_MAX_LOOKAHEAD = 10


def is_nominal(token: Token) -> bool:
    """Return whether `token` probably continues a noun phrase."""
    if token.tag or token.has_label("BOUNDARY"):
        return token.tag in ("NAME", "ADJ")
    is_finite_verb = token.has_label("MOSTLY_VERB") and token.has_label("VBZ", "VBD")
    return token.has_label("NN", "NNS", "JJ", "JJR", "JJS") and not is_finite_verb


def has_later_verb(token: Token) -> bool:
    """Return whether another candidate for the finite verb follows in the same clause."""
    for later in islice(token.iterate_following(), _MAX_LOOKAHEAD):
        if later.has_label(*CLAUSE_BOUNDARY, "CONJ", "you", "it"):
            return False
        if later.previous.has_label("PREP", "DET") or later.has_label("VBG"):
            continue
        if later.has_label("@auxiliary", "MODAL") or (
            not later.tag and later.has_label("MOSTLY_VERB")
        ):
            return True
    return False
