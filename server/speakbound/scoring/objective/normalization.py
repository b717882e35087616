"""Reduces the accepted ways of writing a typed answer to one form."""

import re
import unicodedata

from breame.spelling import get_american_spelling
from num2words import num2words

CHARACTER_REPLACEMENTS = str.maketrans("‘’ʼ`´‐‑‒–—−⁄٫٬", "'''''------/.,")
SURROUNDING_PUNCTUATION = ".,;:!?\"'“”()。"
SYMBOLS_BY_CURRENCY = {"pound": "£", "dollar": "$", "euro": "€"}
MONTH_NAMES = (
    "january|february|march|april|may|june|july|august|september|october|november|december"
)
MONTHS_BY_ABBREVIATION = {name[:3]: name for name in MONTH_NAMES.split("|")}

CARDINALS = {num2words(value).replace("-", " "): value for value in range(100)}
ORDINALS = {
    num2words(value, to="ordinal").replace("-", " "): num2words(value, to="ordinal_num")
    for value in range(1, 100)
}
# Reversed, so that "twenty one" is tried before "twenty".
ORDINAL = "|".join(reversed(ORDINALS)).replace(" ", "[ -]")
BELOW_HUNDRED = rf"(?:{'|'.join(reversed(CARDINALS)).replace(' ', '[ -]')})\b"
BELOW_THOUSAND = rf"(?:(?:{BELOW_HUNDRED}|a) hundred(?: (?:and )?{BELOW_HUNDRED})?|{BELOW_HUNDRED})"
CARDINAL = rf"(?:{BELOW_THOUSAND}|a) thousand(?:,? (?:and )?{BELOW_THOUSAND})?|{BELOW_THOUSAND}"
MONTH = rf"(?P<month>{MONTH_NAMES}|sept|{'|'.join(MONTHS_BY_ABBREVIATION)})"
DAY = r"(?:the )?(?P<day>\d{1,2})(?:st|nd|rd|th)?"

ORDINAL_PATTERN = re.compile(rf"\b(?:{ORDINAL})\b")
CARDINAL_PATTERN = re.compile(rf"\b(?:{CARDINAL})\b")
AMOUNT_PATTERN = re.compile(rf"(\d[\d.]*) ({'|'.join(SYMBOLS_BY_CURRENCY)})s?\b")
DATE_PATTERNS = [re.compile(rf"\b{DAY} (?:of )?{MONTH}\b"), re.compile(rf"\b{MONTH} {DAY}\b")]
NUMBER_TOKEN_PATTERN = re.compile(r"[-£$€]?\d[\d./-]*(?:%|st|nd|rd|th|am|pm|s)?")
# Applied in order, after number words have become digits.
NUMBER_FORMAT_RULES = [
    (r"(?<=\d),(?=\d{3}\b)", ""),  # 1,500
    (r"(?<![\w.])\.(?=\d)", "0."),  # .5
    (r"(?<=\d) point (?=\d)", "."),  # 2 point 5
    (r"(?<![\d.] )(?<![\d.])([12]?\d) ([0-5]\d)\b(?! \d)", r"\1.\2"),  # nine thirty
    (r"(?<=\d):(?=\d\d)", "."),  # 9:30
    (r"(?<=\d) ?([ap])\.?m\b", r"\1m"),  # 9 a.m.
    (r"(?<=\d)(?:\.00(?!\d)| o'clock)", ""),  # 9.00
    (r"(?<=\d) ?(?:%|per ?cent\b)", "%"),  # 55 per cent
    (r"(?<=[£$€]) ", ""),  # £ 15
    (r"(?<=\d)(?=(?:[kcm]?m|kg|g|ml)\b)", " "),  # 15km
]


def normalize_characters(text: str) -> str:
    """Fold case, width, digit script, typographic punctuation and white space."""
    text = unicodedata.normalize("NFKC", text.translate(CHARACTER_REPLACEMENTS))
    text = "".join(
        str(unicodedata.decimal(character, character))
        for character in text.translate(CHARACTER_REPLACEMENTS)
        # Right-to-left keyboards insert invisible direction marks.
        if unicodedata.category(character) != "Cf"
    )
    return " ".join(text.casefold().split())


def tokenize_answer(text: str) -> list[str]:
    """Split `text` into what a word limit counts. A number is one token, however it is written."""
    text = normalize_characters(text)
    text = ORDINAL_PATTERN.sub(lambda match: ORDINALS[match[0].replace("-", " ")], text)
    text = CARDINAL_PATTERN.sub(lambda match: str(_parse_cardinal(match[0])), text)
    for pattern, replacement in NUMBER_FORMAT_RULES:
        text = re.sub(pattern, replacement, text)
    # Telephone numbers are grouped in many ways.
    text = re.sub(r"(?<=\d) (?=\d+\b)", "", text)
    text = AMOUNT_PATTERN.sub(lambda match: SYMBOLS_BY_CURRENCY[match[2]] + match[1], text)
    tokens = (token.strip(SURROUNDING_PUNCTUATION) for token in text.split())
    return [token for token in tokens if token]


def is_number_token(token: str) -> bool:
    return NUMBER_TOKEN_PATTERN.fullmatch(token) is not None


def normalize_answer(text: str) -> str:
    """Return a form that is equal for two texts exactly when they are the same answer."""
    text = " ".join(tokenize_answer(_remove_accents(text)))
    text = re.sub(r"[a-z]+", lambda match: get_american_spelling(match[0]), text)
    text = re.sub(r"(\.\d*[1-9])0+(?!\d)", r"\1", text)
    for pattern in DATE_PATTERNS:
        text = pattern.sub(_format_date, text)
    # A code such as BS8 4TJ is the same with or without its spaces.
    is_code = re.search(r"\d", text) and not re.search(r"[a-z]{4}", text)
    return text.replace(" ", "") if is_code else text


def _parse_cardinal(words: str) -> int:
    thousands = value = 0
    for word in re.findall(r"[a-z]+", words):
        if word == "thousand":
            thousands, value = value or 1, 0
        elif word == "hundred":
            value = (value or 1) * 100
        else:
            value += CARDINALS.get(word, 0)
    return thousands * 1000 + value


def _format_date(match: re.Match[str]) -> str:
    return f"{int(match['day'])} {MONTHS_BY_ABBREVIATION[match['month'][:3]]}"


def _remove_accents(text: str) -> str:
    decomposed = unicodedata.normalize("NFD", text)
    return "".join(character for character in decomposed if not unicodedata.combining(character))
