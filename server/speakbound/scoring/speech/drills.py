"""A short practice sentence for each flagged word."""

import re
from collections.abc import Sequence
from itertools import cycle

from speakbound.scoring.speech.results import PronunciationDrill, SpokenWord

MAX_DRILL_COUNT = 5
DRILL_WORD_COUNTS = range(3, 13)
SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.?!;])\s+|,\s+(?:and|but|so)\s+")
CARRIER_SENTENCES = [
    "Please say “{word}” one more time.",
    "I can say “{word}” clearly now.",
    "The word “{word}” gets easier each time.",
]


def create_drills(
    flagged_words: Sequence[SpokenWord], source_text: str
) -> list[PronunciationDrill]:
    """Prefer a short sentence of `source_text`, which must be correct English."""
    sentences = [
        sentence
        for sentence in SENTENCE_BOUNDARY_PATTERN.split(" ".join(source_text.split()))
        if len(sentence.split()) in DRILL_WORD_COUNTS
    ]
    words = [word for word in flagged_words if word.ipa][:MAX_DRILL_COUNT]
    return [
        PronunciationDrill(
            word.word,
            word.ipa,
            _find_sentence(word.word, sentences) or carrier.format(word=word.word),
        )
        for word, carrier in zip(words, cycle(CARRIER_SENTENCES))
    ]


def _find_sentence(word: str, sentences: Sequence[str]) -> str | None:
    pattern = re.compile(rf"\b{re.escape(word)}\b(?!['’])", re.IGNORECASE)
    sentence = min(filter(pattern.search, sentences), key=len, default=None)
    if sentence is None:
        return None
    sentence = sentence[0].upper() + sentence[1:].rstrip(";")
    return f"{sentence}." if sentence[-1].isalnum() else sentence
