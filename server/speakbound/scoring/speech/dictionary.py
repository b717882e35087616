"""ARPAbet pronunciations from the CMU Pronouncing Dictionary, with a fallback for other words."""

import re
from functools import cache

import eng_to_ipa

Pronunciation = tuple[str, ...]

MIN_STEM_LENGTH = 3
# fmt: off
PHONEMES_BY_SPELLING = {
    "tion": "SH AH N", "sion": "ZH AH N", "ture": "CH ER", "ough": "OW", "igh": "AY", "tch": "CH",
    "ous": "AH S", "ch": "CH", "sh": "SH", "th": "TH", "ph": "F", "ng": "NG", "ck": "K", "kh": "K",
    "zh": "JH", "wh": "W", "qu": "K W", "ce": "S EH", "ci": "S IH", "ee": "IY", "ea": "IY",
    "oo": "UW", "ou": "AW", "ow": "OW", "oa": "OW", "oi": "OY", "oy": "OY", "ai": "EY", "ay": "EY",
    "ei": "EY", "au": "AO", "aw": "AO", "er": "ER", "ir": "ER", "ur": "ER", "a": "AA", "b": "B",
    "c": "K", "d": "D", "e": "EH", "f": "F", "g": "G", "h": "HH", "i": "IH", "j": "JH", "k": "K",
    "l": "L", "m": "M", "n": "N", "o": "OW", "p": "P", "q": "K", "r": "R", "s": "S", "t": "T",
    "u": "UW", "v": "V", "w": "W", "x": "K S", "y": "IY", "z": "Z",
}
# fmt: on
SPELLING_PATTERN = re.compile("|".join(PHONEMES_BY_SPELLING))
AMERICAN_SPELLING_RULES = [
    (r"our", "or"),
    (r"([iy])s(e|ing|ation)", r"\1z\2"),
    (r"re(s?)$", r"er\1"),
    (r"ence(s?)$", r"ense\1"),
    (r"mme(s?)$", r"m\1"),
    (r"ise(s|d)?$", r"ice\1"),
]


@cache
def load_pronouncing_dictionary() -> dict[str, list[str]]:
    return dict(eng_to_ipa.mode_type("json"))


def look_up_pronunciations(word: str) -> list[Pronunciation]:
    """Return the pronunciations of `word` with stress digits, or [] if it is not listed."""
    entries = load_pronouncing_dictionary()
    spelling = word.lower()
    if spelling not in entries:
        respellings = (re.sub(*rule, spelling) for rule in AMERICAN_SPELLING_RULES)
        spelling = next(filter(entries.__contains__, respellings), spelling)
    return [tuple(entry.upper().split()) for entry in entries.get(spelling, [])]


def get_pronunciations(word: str) -> list[Pronunciation]:
    """Return at least one pronunciation of a word that contains an ASCII letter."""
    return look_up_pronunciations(word) or [_guess_pronunciation(word.lower())]


def _guess_pronunciation(word: str) -> Pronunciation:
    """Approximate a word well enough to align it, but not to judge its phonemes."""
    for stem_length in range(len(word), MIN_STEM_LENGTH - 1, -1):
        if stem_pronunciations := look_up_pronunciations(word[:stem_length]):
            return stem_pronunciations[0] + _guess_pronunciation(word[stem_length:])
    without_doubles = re.sub(r"([^aeiou])\1", r"\1", word)
    spellings = SPELLING_PATTERN.findall(without_doubles)
    return tuple(" ".join(PHONEMES_BY_SPELLING[spelling] for spelling in spellings).split())
