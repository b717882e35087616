"""A short practice sentence for each mispronounced word."""

import re
from collections.abc import Sequence
from itertools import cycle

from speakbound.scoring.speech.results import PronunciationDrill, SpokenWord, WordStatus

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
    """Prefer a short sentence of `source_text`, which must be correct English.

    A low-confidence word gets no drill, because it is usually not the word that was spoken.
    """
    sentences = list_sentences(source_text, DRILL_WORD_COUNTS)
    words = [word for word in flagged_words if word.status is WordStatus.MISPRONOUNCED]
    return [
        PronunciationDrill(
            word.word,
            word.ipa,
            _find_sentence(word.word, sentences) or carrier.format(word=word.word),
        )
        for word, carrier in zip(words[:MAX_DRILL_COUNT], cycle(CARRIER_SENTENCES))
    ]


def list_sentences(text: str, word_counts: range) -> list[str]:
    """Return the sentences and main clauses of `text` whose length is in `word_counts`."""
    sentences = SENTENCE_BOUNDARY_PATTERN.split(" ".join(text.split()))
    return [sentence for sentence in sentences if len(sentence.split()) in word_counts]


def _find_sentence(word: str, sentences: Sequence[str]) -> str | None:
    pattern = re.compile(rf"\b{re.escape(word)}\b(?!['’])", re.IGNORECASE)
    sentence = min(filter(pattern.search, sentences), key=len, default=None)
    if sentence is None:
        return None
    sentence = sentence[0].upper() + sentence[1:].rstrip(";")
    return f"{sentence}." if sentence[-1].isalnum() else sentence
