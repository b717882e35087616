"""Numeric entry, compared by exact value."""

import re
from collections.abc import Sequence
from fractions import Fraction

from speakbound.scoring.objective.normalization import normalize_characters

DECIMAL_PATTERN = re.compile(r"[-+]?(\d{1,30}\.?\d{0,30}|\.\d{1,30})")
GROUPED_DIGITS_PATTERN = re.compile(r"[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?")


def parse_numeric_entry(texts: Sequence[str]) -> Fraction | None:
    """Parse one box, or a numerator and a denominator. Return None if they have no value."""
    match [_parse_decimal(text) for text in "/".join(texts).split("/")]:
        case [value]:
            return value
        case [Fraction() as numerator, Fraction() as denominator] if denominator != 0:
            return numerator / denominator
        case _:
            return None


def parse_numeric_key(accepted_text: str) -> list[Fraction | None]:
    return [parse_numeric_entry([alternative]) for alternative in accepted_text.split("|")]


def matches_numeric_key(texts: Sequence[str], accepted_text: str) -> bool:
    value = parse_numeric_entry(texts)
    return value is not None and value in parse_numeric_key(accepted_text)


def _parse_decimal(text: str) -> Fraction | None:
    text = normalize_characters(text)
    # A comma that does not group thousands is the decimal key of a European keypad.
    text = text.replace(",", "" if GROUPED_DIGITS_PATTERN.fullmatch(text) else ".")
    return Fraction(text) if DECIMAL_PATTERN.fullmatch(text) else None
