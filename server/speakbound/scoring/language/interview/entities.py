"""The entities that a cue can name: <amount>, <number>, <date>, <duration>, <name>."""

from collections.abc import Callable

from speakbound.scoring.language.analysis.tokens import Token

_MIN_BARE_AMOUNT_DIGIT_COUNT = 4


def _is_number(token: Token) -> bool:
    if token.word == "one":
        return token.next.has_label("NOUN", "ADJ", "NUM")
    return token.has_label("NUM", "@large_number", "half", "twice", "~double", "~triple", "dozen")


def _is_amount(token: Token) -> bool:
    if token.word[0] in "$£€" or token.has_label("@currency"):
        return token.tag == "NUM" or _is_number(token.skip_backward("us", "of", "NAME", "ADJ"))
    if token.word == "grand":
        return token.previous.tag == "NUM"
    if token.next.has_label("NNS") or token.has_label("YEAR") or _is_spoken_year(token):
        return False
    digit_count = sum(character.isdigit() for character in token.word)
    return token.has_label("thousand", "million") or digit_count >= _MIN_BARE_AMOUNT_DIGIT_COUNT


def _is_spoken_year(token: Token) -> bool:
    if token.word == "thousand":
        return token.previous.word == "two" and token.previous.previous.has_label("in", "since")
    is_century = token.has_label("nineteen", "twenty") and token.next.tag == "NUM"
    return is_century and token.next.word.split("-")[0].endswith(("ty", "teen", "ten"))


def _is_date(token: Token) -> bool:
    if token.has_label("may", "march", "fall"):
        return token.skip_backward("the").has_label("PREP", "next", "last", "this", "NUM")
    if token.has_label("@calendar_period"):
        is_relative = token.previous.has_label("next", "last", "this") or token.next.word == "ago"
        return token.has_label("@season") or (is_relative and token.word != "time")
    return token.has_label("YEAR", "@month", "@weekday", "tomorrow") or _is_spoken_year(token)


def _is_duration(token: Token) -> bool:
    if token.word.endswith(("-year", "-month", "-week", "-day", "-semester")):
        return True
    quantity = token.skip_backward("of", "more", "full", "academic", "whole")
    is_counted = quantity.has_label("NUM", "few", "several", "couple", "half", "many") or (
        quantity.has_label("a", "an")
        and not quantity.previous.has_label("NNS", "NUM", "once", "twice")
    )
    return token.has_label("@time_unit") and is_counted and token.next.word != "old"


def _is_name(token: Token) -> bool:
    is_name = token.has_label("NAME", "@place_name")
    return is_name and not token.has_label("@month", "@weekday")


PREDICATE_BY_ENTITY: dict[str, Callable[[Token], bool]] = {
    "<amount>": _is_amount,
    "<number>": _is_number,
    "<date>": _is_date,
    "<duration>": _is_duration,
    "<name>": _is_name,
}
