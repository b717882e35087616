"""Positions at which the subject of a clause can begin."""

from speakbound.scoring.language.analysis.tokens import Token

_TIME_NOUNS = ("@time_unit", "@calendar_period", "@day_part", "@weekday")


def can_start_clause(token: Token, has_earlier_verb: bool) -> bool:
    """`has_earlier_verb` states whether the current clause already has its finite verb."""
    previous = token.previous
    if token.has_label("@subject_pronoun"):
        return not _is_inverted_auxiliary(token.skip_backward("not"))
    if previous.has_label("and", "or"):
        if token.tag == previous.previous.tag == "ADJ":
            return False
        is_new_subject = token.has_label(
            "PRON", "@possessive", "there"
        ) or previous.previous.has_label("ADJ", "ADV", "VERB")
        return previous.previous.has_label("BOUNDARY") or (has_earlier_verb and is_new_subject)
    if previous.word == "that":
        return previous.tag == "SUB"
    if previous.has_label("@sentence_adverb"):
        return previous.has_label("START")
    if previous.has_label("@takes_bare_clause"):
        return previous.has_label("VERB") and not previous.has_label("VBG", "VBN")
    if previous.has_label("before", "after", "since", "until", "as", "what", "how", "much", "long"):
        is_initial = previous.previous.has_label("BOUNDARY") and previous.tag == "PREP"
        return token.has_label("it", "you") or (is_initial and token.next.has_label("@person"))
    if previous.has_label("NOUN", "NAME", "YEAR", "ago"):
        return not has_earlier_verb and _ends_opening_adverbial(previous)
    return previous.has_label("BOUNDARY", ",", ";", "SUB", "but", "so", "when", "where", "why")


def _is_inverted_auxiliary(token: Token) -> bool:
    return token.has_label("@auxiliary", "MODAL") and not token.skip_backward("ADV").has_label(
        "@subject_pronoun", "it", "you", "to", "reason", "problem", "thing"
    )


def _ends_opening_adverbial(last: Token) -> bool:
    """Return whether `last` ends a sentence opening such as "In my country" or "Every day"."""
    preceding = list(last.iterate_preceding())
    if not preceding or any(token.has_label("VERB", "MODAL", "PUNCT") for token in preceding):
        return False
    is_time = last.has_label(*_TIME_NOUNS) and last.previous.has_label(
        "every", "last", "next", "these", "this"
    )
    return is_time or last.word == "ago" or preceding[-1].tag == "PREP"
