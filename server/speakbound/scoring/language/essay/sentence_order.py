"""Evidence that an essay's sentences are in a meaningful order.

benchmarks/language/train_sentence_order.py fits the table of sentence openings.
"""

import json
import math
from collections import Counter
from collections.abc import Iterator
from functools import cache

import numpy as np

from speakbound.scoring.language.analysis.lexicon import is_function_word
from speakbound.scoring.language.analysis.stems import get_stem
from speakbound.scoring.language.analysis.word_vectors import FloatArray, embed_stems
from speakbound.scoring.language.tables import DATA_DIRECTORY
from speakbound.scoring.language.topic_profiles import weigh_lemma
from speakbound.scoring.language.word_order import split_sentence_words

SENTENCE_OPENINGS_PATH = DATA_DIRECTORY / "sentence_openings.json"
MIN_ORDERED_SENTENCE_COUNT = 10
# Pairs of sentences are compared, so this cap bounds the time and memory.
_MAX_SENTENCE_COUNT = 200
_SECTION_COUNT = 3
_MAX_OPENING_WORD_COUNT = 2
# The expected similarity of two sentences decays over this distance, in sentences.
_SIMILARITY_DECAY_DISTANCE = 1.5
_SAME_PARAGRAPH_WEIGHT = 0.3
_CONTINUITY_WEIGHT = 1.6
_MIN_ORDER_EVIDENCE = -2.0

Words = list[str]
Paragraph = list[Words]


def has_misordered_sentences(text: str) -> bool:
    """Return whether the order of the sentences in `text` looks random."""
    paragraphs = split_paragraphs(text)
    if not MIN_ORDERED_SENTENCE_COUNT <= sum(map(len, paragraphs)) <= _MAX_SENTENCE_COUNT:
        return False
    evidence = _score_openings(paragraphs) + _CONTINUITY_WEIGHT * _measure_continuity(paragraphs)
    return evidence < _MIN_ORDER_EVIDENCE


def split_paragraphs(text: str) -> list[Paragraph]:
    paragraphs = (list(filter(None, split_sentence_words(line))) for line in text.splitlines())
    return list(filter(None, paragraphs))


def iterate_openings(paragraphs: list[Paragraph]) -> Iterator[tuple[list[str], str]]:
    """Yield each sentence's opening phrases, longest first, and the name of its position."""
    sentences = [(index == 0, words) for item in paragraphs for index, words in enumerate(item)]
    for index, (starts_paragraph, words) in enumerate(sentences):
        section = _SECTION_COUNT * index // len(sentences)
        position = f"{section}:{'start' if starts_paragraph else 'inside'}" if index else "first"
        openings = (" ".join(words[:count]) for count in range(_MAX_OPENING_WORD_COUNT, 0, -1))
        yield list(dict.fromkeys(openings)), position


def _score_openings(paragraphs: list[Paragraph]) -> float:
    """Return the log likelihood ratio of the openings' positions to random positions."""
    ratios_by_opening = _load_opening_log_ratios()
    total = 0.0
    for openings, position in iterate_openings(paragraphs):
        if opening := next(filter(ratios_by_opening.__contains__, openings), None):
            total += ratios_by_opening[opening][position]
    return total


def _measure_continuity(paragraphs: list[Paragraph]) -> float:
    """Return a z-score of how much more alike near sentences are than distant ones."""
    vectors = _embed_sentences([words for paragraph in paragraphs for words in paragraph])
    vectors -= vectors.mean(axis=0)
    earlier, later = np.triu_indices(len(vectors), k=1)
    similarities = (vectors @ vectors.T)[earlier, later]
    paragraph_indices = np.repeat(range(len(paragraphs)), list(map(len, paragraphs)))
    nearness = np.exp((earlier + 1 - later) / _SIMILARITY_DECAY_DISTANCE)
    nearness += _SAME_PARAGRAPH_WEIGHT * (paragraph_indices[earlier] == paragraph_indices[later])
    nearness -= nearness.mean()
    scale = np.linalg.norm(nearness) * similarities.std()
    return float(nearness @ similarities / scale) if scale else 0.0


def _embed_sentences(sentences: list[Words]) -> FloatArray:
    """A stem that occurs throughout the essay says little about order, so it weighs less."""
    stem_weights = [
        {get_stem(word): weigh_lemma(word) for word in words if not is_function_word(word)}
        for words in sentences
    ]
    sentence_counts = Counter(stem for weights in stem_weights for stem in weights)
    rarity_by_stem = {
        stem: math.log((len(sentences) + 1) / count) for stem, count in sentence_counts.items()
    }
    return np.array(
        [
            embed_stems({stem: weight * rarity_by_stem[stem] for stem, weight in weights.items()})
            for weights in stem_weights
        ]
    )


@cache
def _load_opening_log_ratios() -> dict[str, dict[str, float]]:
    return dict(json.loads(SENTENCE_OPENINGS_PATH.read_text(encoding="utf-8")))
