"""The ways in which numbers, times and amounts are read aloud."""

import re

from num2words import num2words

MAX_CARDINAL_DIGITS = 12
UNITS_BY_CURRENCY = {"$": ("dollar", "cents"), "£": ("pound", "pence"), "€": ("euro", "cents")}
SCALE_PATTERN = r" (?:thousand|million|billion|trillion)\b"
NUMERAL_PATTERN = re.compile(
    r"(?P<currency>[$£€])?(?P<whole>[0-9]+(?:,[0-9]{3})*)(?:(?P<separator>[.:])(?P<part>[0-9]+))?"
    r"(?P<suffix>%|(?:st|nd|rd|th|'?s)\b)?"
    rf"(?(currency)(?P<scale>{SCALE_PATTERN})?)"
)


def read_numeral(numeral: re.Match[str]) -> list[str]:
    """Return the readings of a NUMERAL_PATTERN match, the most usual first."""
    whole, part, suffix = numeral["whole"].replace(",", ""), numeral["part"], numeral["suffix"]
    if len(whole) > MAX_CARDINAL_DIGITS:
        return _read_digits(whole + (part or ""))
    readings = _read_decimal(whole, part) if part else _read_integer(whole)
    if numeral["currency"]:
        unit, subunit = UNITS_BY_CURRENCY[numeral["currency"]]
        if scale := numeral["scale"]:
            return [f"{reading}{scale} {unit}s" for reading in readings]
        return _read_amount(whole, part, unit, subunit)
    if suffix in {"st", "nd", "rd", "th"}:
        ordinal = num2words(whole, to="ordinal")
        return [ordinal, f"the {ordinal}", f"the {ordinal} of"]
    if suffix == "%":
        return [f"{reading} percent" for reading in readings]
    if suffix:
        return [re.sub(r"y$", "ie", reading) + "s" for reading in readings]
    if part and len(part) == 2:
        times = _read_time(int(whole), int(part))
        return times if numeral["separator"] == ":" else readings + times
    return readings


def _read_digits(digits: str) -> list[str]:
    reading = " ".join(num2words(digit) for digit in digits)
    return [reading, reading.replace("zero", "oh")]


def _read_integer(digits: str) -> list[str]:
    if digits.startswith("0"):
        return _read_digits(digits)
    cardinal = num2words(digits)
    readings = [cardinal.replace(" and ", " "), cardinal, re.sub(r"^one ", "a ", cardinal)]
    if len(digits) in {3, 4}:
        readings.append(num2words(digits, to="year"))
    return readings + _read_digits(digits)


def _read_decimal(whole: str, fraction: str) -> list[str]:
    return [f"{num2words(whole)} point {digits}" for digits in _read_digits(fraction)]


def _read_time(hour: int, minute: int) -> list[str]:
    hours = [num2words(hour), num2words(hour % 12 or 12)]
    if minute == 0:
        return [f"{hours[1]} o'clock", *hours]
    minutes = num2words(minute) if minute >= 10 else f"oh {num2words(minute)}"
    relative_readings = {
        15: [f"quarter past {hours[1]}", f"a quarter past {hours[1]}"],
        30: [f"half past {hours[1]}"],
        45: [f"quarter to {num2words(hour % 12 + 1)}", f"a quarter to {num2words(hour % 12 + 1)}"],
    }
    return [f"{reading} {minutes}" for reading in hours] + relative_readings.get(minute, [])


def _read_amount(whole: str, part: str | None, unit: str, subunit: str) -> list[str]:
    units = unit if whole == "1" else f"{unit}s"
    if not part or not part.strip("0"):
        numbers = _read_integer(whole)
    elif len(part) == 2:
        major, minor = num2words(whole), num2words(part)
        return [
            f"{major} {units} {minor}",
            f"{major} {units} and {minor} {subunit}",
            f"{major} {minor}",
        ]
    else:
        numbers = _read_decimal(whole, part)
    return [f"{number} {units}" for number in numbers] + numbers
