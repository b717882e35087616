"""The ARPAbet phoneme inventory and its conversion to IPA."""

from collections.abc import Sequence
from itertools import pairwise

# fmt: off
IPA_BY_VOWEL = {
    "AA": "ɑː", "AE": "æ", "AH": "ʌ", "AO": "ɔː", "AW": "aʊ", "AY": "aɪ", "EH": "e", "ER": "ɜːr",
    "EY": "eɪ", "IH": "ɪ", "IY": "iː", "OW": "oʊ", "OY": "ɔɪ", "UH": "ʊ", "UW": "uː",
}
IPA_BY_CONSONANT = {
    "B": "b", "CH": "tʃ", "D": "d", "DH": "ð", "F": "f", "G": "ɡ", "HH": "h", "JH": "dʒ", "K": "k",
    "L": "l", "M": "m", "N": "n", "NG": "ŋ", "P": "p", "R": "r", "S": "s", "SH": "ʃ", "T": "t",
    "TH": "θ", "V": "v", "W": "w", "Y": "j", "Z": "z", "ZH": "ʒ",
}
ONSET_CLUSTERS = frozenset({
    "B L", "B R", "B Y", "D R", "D W", "F L", "F R", "F Y", "G L", "G R", "G W", "HH Y", "K L",
    "K R", "K W", "K Y", "M Y", "P L", "P R", "P Y", "S K", "S K R", "S K W", "S K Y", "S L", "S M",
    "S N", "S P", "S P L", "S P R", "S P Y", "S T", "S T R", "S W", "SH R", "T R", "T W", "TH R",
    "V Y",
})
# fmt: on
IPA_BY_REDUCED_VOWEL = {"AH0": "ə", "ER0": "ər", "IY0": "i", "UW0": "u"}
IPA_BY_PHONEME = IPA_BY_VOWEL | IPA_BY_CONSONANT
STRESS_MARK_BY_DIGIT = {"1": "ˈ", "2": "ˌ"}
ONSETS = ONSET_CLUSTERS | IPA_BY_CONSONANT.keys() - {"NG"}

SILENCE = "SIL"
# The order of the phoneme classifier's outputs.
PHONEME_CLASSES = [*IPA_BY_PHONEME, SILENCE]
CLASS_INDEX_BY_PHONEME = {phoneme: index for index, phoneme in enumerate(PHONEME_CLASSES)}


def strip_stress(phoneme: str) -> str:
    return phoneme.rstrip("012")


def is_vowel(phoneme: str) -> bool:
    return strip_stress(phoneme) in IPA_BY_VOWEL


def count_syllables(phonemes: Sequence[str]) -> int:
    """A schwa after a short vowel is a glide, as in the British "hair", not a syllable."""
    glide_count = sum(
        strip_stress(first) in {"EH", "IH", "UH"} and second == "AH0"
        for first, second in pairwise(phonemes)
    )
    return sum(map(is_vowel, phonemes)) - glide_count


def format_ipa(phonemes: Sequence[str]) -> str:
    """Convert ARPAbet, with or without stress digits, to IPA without enclosing slashes."""
    return "".join(convert_to_ipa_symbols(phonemes))


def convert_to_ipa_symbols(phonemes: Sequence[str]) -> list[str]:
    """Return one symbol per phoneme. A stress mark precedes the first symbol of its syllable."""
    symbols = [
        IPA_BY_REDUCED_VOWEL.get(phoneme) or IPA_BY_PHONEME[strip_stress(phoneme)]
        for phoneme in phonemes
    ]
    if count_syllables(phonemes) < 2:
        return symbols
    for vowel_index, phoneme in enumerate(phonemes):
        if stress_mark := STRESS_MARK_BY_DIGIT.get(phoneme[-1]):
            onset_index = _find_onset_index(phonemes, vowel_index)
            symbols[onset_index] = stress_mark + symbols[onset_index]
    return symbols


def _find_onset_index(phonemes: Sequence[str], vowel_index: int) -> int:
    index = vowel_index
    while index > 0 and " ".join(phonemes[index - 1 : vowel_index]) in ONSETS:
        index -= 1
    return index
