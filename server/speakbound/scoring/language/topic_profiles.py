"""What a text is about, as weighted stems, semantic fields and a vector of meaning."""

import math
from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import pairwise

import numpy as np

from speakbound.scoring.language.analysis.sentences import analyze_text, list_content_tokens
from speakbound.scoring.language.analysis.stems import get_stem, load_groups_by_stem
from speakbound.scoring.language.analysis.tokenizer import split_words
from speakbound.scoring.language.analysis.word_frequency import get_zipf_frequency
from speakbound.scoring.language.analysis.word_vectors import FloatArray, embed_stems
from speakbound.scoring.language.tables import load_inverted_table, load_table

# A stem weighs this value minus its Zipf frequency, within the limits below.
_UNINFORMATIVE_ZIPF = 6.5
_MIN_STEM_WEIGHT = 0.3
_MAX_STEM_WEIGHT = 2.5
# Learners use these lemmas in answers on any topic, so they get the lowest weight.
_UBIQUITOUS_LEMMAS = frozenset({"school", "student", "class", "teacher", "help"})
# One occurrence of a stem may be chance.
_FULL_RECALL_OCCURRENCE_COUNT = 2
_STEM_COSINE_WEIGHT = 2.5
_STEM_RECALL_WEIGHT = 0.8
_FIELD_COSINE_WEIGHT = 0.2


@dataclass(frozen=True)
class TopicProfile:
    stem_counts: Counter[str]
    stem_weights: dict[str, float]
    field_weights: dict[str, float]
    vector: FloatArray


# Every answer to a question is compared with the same prompt and sample answer.
@lru_cache(maxsize=128)
def build_topic_profile(text: str) -> TopicProfile:
    lemmas = [
        lemma
        for token in list_content_tokens(analyze_text(text))
        for lemma in token.get_lemma().split("-")
        if lemma not in load_inverted_table("generic_words")
    ]
    stem_counts = Counter(map(get_stem, lemmas))
    stem_weights = {
        get_stem(lemma): weigh_lemma(lemma) * (1 + math.log(stem_counts[get_stem(lemma)]))
        for lemma in lemmas
    }
    phrases = map("_".join, pairwise(map(get_stem, split_words(text))))
    field_weights: dict[str, float] = defaultdict(float)
    for stem, weight in (stem_weights | dict.fromkeys(phrases, _MAX_STEM_WEIGHT)).items():
        for field in load_groups_by_stem("topics").get(stem, ()):
            field_weights[field] += weight
    return TopicProfile(stem_counts, stem_weights, field_weights, embed_stems(stem_weights))


def measure_word_overlap(answer: TopicProfile, topic: TopicProfile) -> float:
    recalled_weight = sum(
        weight * min(answer.stem_counts[stem] / _FULL_RECALL_OCCURRENCE_COUNT, 1.0)
        for stem, weight in topic.stem_weights.items()
    )
    recall = recalled_weight / sum(topic.stem_weights.values()) if recalled_weight else 0.0
    return (
        _STEM_COSINE_WEIGHT * _compute_cosine(answer.stem_weights, topic.stem_weights)
        + _STEM_RECALL_WEIGHT * recall
        + _FIELD_COSINE_WEIGHT * _compute_cosine(answer.field_weights, topic.field_weights)
    )


def measure_focus(profile: TopicProfile) -> float:
    """Return the cosine to the nearest semantic field. It is low for a text without a subject."""
    return float(np.max(_load_field_vectors() @ profile.vector))


@cache
def _load_field_vectors() -> FloatArray:
    fields = [map(get_stem, words.split()) for words in load_table("topics").values()]
    return np.array([embed_stems(dict.fromkeys(stems, 1.0)) for stems in fields])


def weigh_lemma(lemma: str) -> float:
    if lemma in _UBIQUITOUS_LEMMAS:
        return _MIN_STEM_WEIGHT
    weight = _UNINFORMATIVE_ZIPF - get_zipf_frequency(lemma)
    return min(max(weight, _MIN_STEM_WEIGHT), _MAX_STEM_WEIGHT)


def _compute_cosine(left: dict[str, float], right: dict[str, float]) -> float:
    product = sum(weight * right.get(key, 0.0) for key, weight in left.items())
    return product / (math.hypot(*left.values()) * math.hypot(*right.values())) if product else 0.0
