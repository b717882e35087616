"""Division of written text into tokens, each with the word sequences that it may be read as."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import islice, product

from speakbound.scoring.speech.accents import get_accepted_pronunciations
from speakbound.scoring.speech.dictionary import Pronunciation, look_up_pronunciations
from speakbound.scoring.speech.numerals import NUMERAL_PATTERN, SCALE_PATTERN, read_numeral

MAX_READING_COUNT = 10
MAX_PRONUNCIATIONS_PER_READING = 6
MAX_TOKEN_LENGTH = 40
FILLER_WORDS = frozenset({"ah", "eh", "er", "erm", "hm", "hmm", "mm", "uh", "uhm", "um", "umm"})
TOKEN_PATTERN = re.compile(rf"(?:[$£€][0-9.,]+{SCALE_PATTERN}|[^\s—–…])+[—–…]*")
PART_PATTERN = re.compile(NUMERAL_PATTERN.pattern + r"|(?P<word>[A-Za-z]+(?:'[A-Za-z]+)*|&)")
# fmt: off
EXPANSIONS_BY_WORD = {
    "can't": ["can not"], "cannot": ["can not"], "won't": ["will not"], "let's": ["let us"],
    "gonna": ["going to"], "wanna": ["want to"],
}
EXPANSIONS_BY_SUFFIX = {
    "n't": ["not"], "'m": ["am"], "'re": ["are"], "'ve": ["have"], "'ll": ["will"],
    "'d": ["would", "had"], "'s": ["is", "has"],
}
READINGS_BY_ABBREVIATION = {
    "&": ["and"], "dr": ["doctor"], "etc": ["et cetera"], "kg": ["kilograms"],
    "km": ["kilometers"], "mr": ["mister"], "ok": ["okay"], "phd": ["p h d"], "pm": ["p m"],
    "prof": ["professor"], "st": ["street", "saint"], "ielts": ["eye elts"], "toefl": ["toe full"],
}
# fmt: on
CONTRACTION_PATTERN = re.compile(
    r"(\w+)(n't|'m|'re|'ve|'ll|'d)|(he|here|how|it|she|that|there|what|where|who)('s)"
)


@dataclass(frozen=True)
class TextToken:
    """`text` starts at character `offset`. A reading is lowercase words separated by spaces."""

    text: str
    offset: int
    readings: list[str]

    @property
    def word(self) -> str:
        return re.sub(r"^[^\w$£€]+|[^\w%]+$", "", self.text)

    @property
    def is_filler(self) -> bool:
        return self.readings[0] in FILLER_WORDS


@dataclass(frozen=True)
class SpokenForm:
    reading: str
    phonemes: Pronunciation

    @property
    def is_in_dictionary(self) -> bool:
        return all(map(look_up_pronunciations, self.reading.split()))


def tokenize_text(text: str) -> list[TextToken]:
    """Return the tokens of `text` that can be read aloud in English."""
    return [
        TextToken(match[0], match.start(), readings)
        for match in TOKEN_PATTERN.finditer(text)
        if (readings := _list_readings(match[0][:MAX_TOKEN_LENGTH]))
    ]


def list_spoken_forms(token: TextToken) -> list[SpokenForm]:
    return [
        SpokenForm(reading, sum(pronunciations, ()))
        for reading in token.readings
        for pronunciations in islice(
            product(*map(get_accepted_pronunciations, reading.split())),
            MAX_PRONUNCIATIONS_PER_READING,
        )
    ]


def expand_contraction(word: str) -> list[str]:
    """Return the full forms of a lowercase contraction, or [] for any other word."""
    if word in EXPANSIONS_BY_WORD:
        return EXPANSIONS_BY_WORD[word]
    if match := CONTRACTION_PATTERN.fullmatch(word):
        stem, suffix = filter(None, match.groups())
        return [f"{stem} {expansion}" for expansion in EXPANSIONS_BY_SUFFIX[suffix]]
    return []


def _list_readings(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text.replace("’", "'"))
    unaccented = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    readings_by_part = [
        dict.fromkeys(_read_word(part["word"]) if part["word"] else read_numeral(part))
        for part in PART_PATTERN.finditer(unaccented)
    ]
    if not readings_by_part:
        return []
    return [
        " ".join(re.findall(r"[a-z']+", " ".join(parts)))
        for parts in islice(product(*readings_by_part), MAX_READING_COUNT)
    ]


def _read_word(spelling: str) -> list[str]:
    word = spelling.lower()
    if word in READINGS_BY_ABBREVIATION:
        return READINGS_BY_ABBREVIATION[word]
    if spelling.isupper() and spelling.isalpha() and not look_up_pronunciations(word):
        return [word, " ".join(word)]
    return [word, *expand_contraction(word)]
