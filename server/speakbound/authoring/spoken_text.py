"""Rewrites a script line as the plain ASCII words that a synthesiser should read."""

import re
import unicodedata

from num2words import num2words

from speakbound.scoring.objective.normalization import MONTH_NAMES
from speakbound.scoring.speech.numerals import NUMERAL_PATTERN, read_numeral

YEAR_RANGE = range(1100, 2100)
MIN_CODE_DIGIT_COUNT = 5
MONTH = MONTH_NAMES.title()
# fmt: off
READINGS_BY_ABBREVIATION = {
    "Dr.": "Doctor", "Dr": "Doctor", "Mr.": "Mister", "Mr": "Mister", "Mrs.": "Missus",
    "Mrs": "Missus", "Ms.": "Miz", "Ms": "Miz", "Prof.": "Professor", "e.g.": "for example",
    "i.e.": "that is", "etc": "et cetera", "vs.": "versus", "OK": "okay", "PhD": "P H D",
    "Ph.D.": "P H D", "MSc": "M S C", "BSc": "B S C", "IELTS": "eye elts", "TOEFL": "toe full",
    "NASA": "nasa", "UNESCO": "unesco", "STAR": "star", "STEM": "stem", "U.S.": "US",
    "U.K.": "UK", "Wi-Fi": "why fye", "wifi": "why fye", "email": "e-mail", "emails": "e-mails",
    "emailed": "e-mailed", "online": "on-line", "résumé": "rez oo may",
}
NAMES_BY_UNIT = {
    "km": "kilometer", "cm": "centimeter", "mm": "millimeter", "m": "meter", "kg": "kilogram",
    "g": "gram", "ml": "milliliter",
}
SYMBOL_READINGS = str.maketrans({
    "’": "'", "‘": "'", "—": ", ", "–": ", ", "…": ", ", "(": ", ", ")": ", ", "&": " and ",
    "@": " at ", "+": " plus ", "=": " equals ", "°": " degrees ",
})
# fmt: on
ABBREVIATION_PATTERN = re.compile(
    rf"\b(?:{'|'.join(map(re.escape, READINGS_BY_ABBREVIATION))})(?!\w)"
)
UNIT_PATTERN = re.compile(rf"(\d[\d,.]*) ?({'|'.join(NAMES_BY_UNIT)})\b")
PHONE_NUMBER_PATTERN = re.compile(r"\b\d{3,5}(?: \d{3,6})+\b|\b(?:\d{3}-)+\d{4}\b")
SPELLED_WORD_PATTERN = re.compile(r"\b[A-Z](?:-[A-Z])+\b")
# Capitals mixed with digits, as in a postcode.
CODE_PATTERN = re.compile(r"\b(?=\d*[A-Z])(?=[A-Z]*\d)[A-Z\d]{2,}\b")
INITIALISM_PATTERN = re.compile(r"\b[A-Z]{2,4}\b")
DAY_MONTH_PATTERN = re.compile(rf"\b(?:[Tt]he )?(\d\d?)(?:st|nd|rd|th)? (?:of )?({MONTH})\b")
MONTH_DAY_PATTERN = re.compile(rf"\b({MONTH}) (\d\d?)\b")
PHRASE_RULES = [
    (r"(?<=\d) ?– ?(?=[\d$£€])", " to "),
    (r"°C\b", " degrees Celsius"),
    (r"°F\b", " degrees Fahrenheit"),
    (r"\bSt\.? (?=[A-Z])", "Saint "),
    (r"\b(\d{1,2})[.:]00(?= ?[ap]\.?m\b)", r"\1"),
    (r"\b(\d{1,2})\.(\d\d)(?= ?[ap]\.?m\b)", r"\1:\2"),
    (r"\b((?:at|until|till) [12]?\d)\.([0-5][05])\b(?!%| per)", r"\1:\2"),
    (r"(?<=\d) ?a\.?m\b(?:\.(?= [a-z]|,))?", " AM"),
    (r"(?<=\d) ?p\.?m\b(?:\.(?= [a-z]|,))?", " PM"),
    (r"(?<=[a-z])\.(?=(?:com|org|edu|net)\b)", " dot "),
]


def normalize_spoken_text(text: str) -> str:
    text = ABBREVIATION_PATTERN.sub(lambda match: READINGS_BY_ABBREVIATION[match[0]], text)
    for pattern, replacement in PHRASE_RULES:
        text = re.sub(pattern, replacement, text)
    for spelled_pattern in (SPELLED_WORD_PATTERN, CODE_PATTERN):
        text = spelled_pattern.sub(lambda match: _spell_out(match[0], ", "), text)
    text = _expand_numbers(text)
    text = INITIALISM_PATTERN.sub(lambda match: _spell_out(match[0], " "), text)
    # After a single letter, a full stop would be read as that of an initial, with no pause.
    text = re.sub(r"(?<=\b[A-Z])\. ", "; ", text)

    text = unicodedata.normalize("NFKD", text.translate(SYMBOL_READINGS))
    text = re.sub(r"[^A-Za-z'.,;:!?-]+", " ", text.encode("ascii", "ignore").decode())
    return re.sub(r"[ ,]*([.,;:!?])", r"\1", text).strip(" ,")


def _spell_out(characters: str, separator: str) -> str:
    # Both synthesisers read a lone "A" as the article.
    names = [
        num2words(character) if character.isdigit() else character.replace("A", "eigh")
        for character in characters
        if character.isalnum()
    ]
    return separator.join(names)


def _expand_numbers(text: str) -> str:
    text = PHONE_NUMBER_PATTERN.sub(_read_phone_number, text)
    text = UNIT_PATTERN.sub(_read_measurement, text)
    text = DAY_MONTH_PATTERN.sub(
        lambda match: f"the {num2words(match[1], to='ordinal')} of {match[2]}", text
    )
    text = MONTH_DAY_PATTERN.sub(
        lambda match: f"{match[1]} {num2words(match[2], to='ordinal')}", text
    )
    return NUMERAL_PATTERN.sub(_read_number, text)


def _read_phone_number(match: re.Match[str]) -> str:
    return ", ".join(_spell_out(digits, " ") for digits in re.findall(r"\d+", match[0]))


def _read_measurement(match: re.Match[str]) -> str:
    return f"{match[1]} {NAMES_BY_UNIT[match[2]]}{'' if match[1] == '1' else 's'}"


def _read_number(numeral: re.Match[str]) -> str:
    digits = numeral[0].removesuffix("s")
    if digits.isdigit() and (digits.startswith("0") or len(digits) >= MIN_CODE_DIGIT_COUNT):
        return _spell_out(digits, " ")
    if digits.isdigit() and int(digits) in YEAR_RANGE:
        year: str = num2words(digits, to="year")
        return re.sub("y$", "ie", year) + "s" if numeral["suffix"] else year
    return read_numeral(numeral)[0].replace(",", "")
