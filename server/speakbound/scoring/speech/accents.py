"""Standard British variants of the dictionary's American pronunciations."""

import re
from functools import lru_cache

from speakbound.scoring.speech.dictionary import Pronunciation, get_pronunciations

BATH_WORD_PATTERN = re.compile(
    r"(advan[ct]|after|answer|ask|aunt|banana|basket|bath|behalf|blast|branch|brass|broadcast|calf"
    r"|can't|cast|chance|chant|class(?!i)|command|craft|danc|demand|disast|draft|enhanc|example|fast"
    r"|forecast|france|glanc|glass|grant|graphs?$|grasp|grass|half|last|laugh|mask|master|nasty"
    r"|paragraph|pass(?!i[ov]|enger|age)|past|path|photographs?$|plant|rather|sample|staff|task"
    r"|vast)"
)
# Each rule rewrites a space-separated pronunciation. Vowels are the phonemes that begin with AEIOU.
NON_RHOTIC_RULES = [
    (r"((?:AA|AO)\d) R\b(?! [AEIOU])", r"\1"),
    (r" R\b(?! [AEIOU])", " AH0"),
    (r"ER0(?! [AEIOU])", "AH0"),
    (r"ER0(?= [AEIOU])", "AH0 R"),
]
# fmt: off
IRREGULAR_BRITISH_PRONUNCIATIONS = {
    "advertisement": "AH0 D V ER1 T IH0 S M AH0 N T", "been": "B IY1 N", "clerk": "K L AA1 K",
    "fertile": "F ER1 T AY0 L", "figure": "F IH1 G AH0", "fragile": "F R AE1 JH AY0 L",
    "garage": "G AE1 R AA0 ZH", "herb": "HH ER1 B", "laboratory": "L AH0 B AO1 R AH0 T R IY0",
    "leisure": "L EH1 ZH AH0", "mobile": "M OW1 B AY0 L", "privacy": "P R IH1 V AH0 S IY0",
    "process": "P R OW1 S EH0 S", "progress": "P R OW1 G R EH0 S", "schedule": "SH EH1 JH UW0 L",
    "tomato": "T AH0 M AA1 T OW0", "vase": "V AA1 Z", "vitamin": "V IH1 T AH0 M IH0 N",
    "was": "W AO1 Z", "what": "W AO1 T", "of": "AO1 V", "from": "F R AO1 M", "z": "Z EH1 D",
    "yogurt": "Y AO1 G AH0 T", "zebra": "Z EH1 B R AH0",
}
# fmt: on


@lru_cache(maxsize=8192)
def get_accepted_pronunciations(word: str) -> list[Pronunciation]:
    """Return the American pronunciations of a lowercase word, then the British ones."""
    american = get_pronunciations(word)
    british = [_convert_to_british(word, " ".join(phonemes)) for phonemes in american]
    if word in IRREGULAR_BRITISH_PRONUNCIATIONS:
        british.append(tuple(IRREGULAR_BRITISH_PRONUNCIATIONS[word].split()))
    return list(dict.fromkeys(american + british))


def _convert_to_british(word: str, phonemes: str) -> Pronunciation:
    rules = []
    if re.search(r"o|wa|qua", word):
        # ARPAbet has no symbol for the rounded vowel of "lot"; AO is the nearest.
        rules.append((r"AA(\d)(?! R\b)", r"AO\1"))
    if BATH_WORD_PATTERN.match(word):
        rules.append((r"AE([12])(?!.*AE[12])", r"AA\1"))
    if re.search(r"[tdn](u|ew)", word):
        rules.append((r"\b([TDN]) UW", r"\1 Y UW"))
    if re.search(r"[aeo]r(y|ies)$", word):
        rules.append((r"(EH|AO)2 R IY0", "R IY0"))
    for pattern, replacement in rules + NON_RHOTIC_RULES:
        phonemes = re.sub(pattern, replacement, phonemes)
    return tuple(phonemes.split())
