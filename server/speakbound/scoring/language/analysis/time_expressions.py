"""Adverbial expressions that name a finished time."""

from datetime import UTC, datetime

from speakbound.scoring.language.analysis.tokens import Token, list_tokens

# After these words a time expression modifies a noun or a comparison instead of the verb.
_NON_ADVERBIAL_CONTEXT = ("PREP", "DET", "POS", "CONJ", "is")


def match_past_time(keyword: Token) -> list[Token]:
    """Return the tokens of the expression around `keyword`, or none if it starts no expression."""
    bounds = _find_bounds(keyword)
    if bounds is None:
        return []
    first, last = bounds
    is_adverbial = not first.skip_backward("ADV").has_label(*_NON_ADVERBIAL_CONTEXT)
    is_adverbial |= first.previous.word == "her" and keyword.word != "last"
    is_adverbial |= first.previous.tag == "CONJ" and first.previous.previous.has_label("BOUNDARY")
    return list_tokens(first, last) if is_adverbial and not last.next.has_label("POS", "is") else []


def _find_bounds(keyword: Token) -> tuple[Token, Token] | None:
    previous, following = keyword.previous, keyword.next
    if (
        keyword.word == "last"
        and previous.has_label("@possessive")
        and previous.previous.has_label("during", "on", "in")
    ):
        return previous.previous, following
    if keyword.word == "last" and following.has_label("@calendar_period", "@weekday", "@month"):
        return keyword, following
    if (
        keyword.word == "childhood"
        and previous.word == "my"
        and previous.previous.has_label("during", "in")
    ):
        return previous.previous, keyword
    if keyword.word == "ago":
        return keyword.skip_backward(
            "@time_unit", "NUM", "@duration_modifier", "time"
        ).next, keyword
    if keyword.word == "in" and _is_past_year(keyword.skip_forward("@month")):
        return keyword, keyword.skip_forward("@month")
    if (
        keyword.has_label("between", "from")
        and _is_past_year(following)
        and _is_past_year(following.next.next)
    ):
        return keyword, following.next.next
    if keyword.word == "when" and following.has_label("@subject_pronoun"):
        verb = following.next
        is_past = verb.has_label("VBD") and not verb.has_label("VB")
        is_relative_clause = previous.has_label("@time_unit", "@calendar_period", "moment")
        return (keyword, verb) if is_past and not is_relative_clause else None
    return (keyword, keyword) if keyword.word == "yesterday" else None


def _is_past_year(token: Token) -> bool:
    return token.has_label("YEAR") and int(token.word) < datetime.now(UTC).year
