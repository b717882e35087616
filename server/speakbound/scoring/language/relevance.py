"""Relevance of an answer to its prompt, from shared stems and shared semantic fields."""

import math
from collections import Counter
from dataclasses import dataclass
from functools import cache

from speakbound.scoring.language.analysis.sentences import analyze_text, list_content_tokens
from speakbound.scoring.language.analysis.stems import get_stem
from speakbound.scoring.language.analysis.word_frequency import get_zipf_frequency
from speakbound.scoring.language.limits import validate_text_length
from speakbound.scoring.language.results import RelevanceLevel, TopicRelevance
from speakbound.scoring.language.tables import load_inverted_table

_MIN_ON_TOPIC_SCORE = 40
_MIN_PARTLY_ON_TOPIC_SCORE = 25
_MIN_ANSWER_STEM_COUNT = 8
_UNINFORMATIVE_ZIPF = 6.5
_MAX_STEM_WEIGHT = 2.5


@dataclass(frozen=True)
class _TopicProfile:
    stem_weights: dict[str, float]
    field_weights: dict[str, float]


def assess_relevance(text: str, prompt: str, sample_answer: str | None = None) -> TopicRelevance:
    answer_profile, prompt_profile = _build_profile(text), _build_profile(prompt)
    similarity = _compute_similarity(answer_profile, prompt_profile)
    if sample_answer:
        similarity = max(
            similarity, _compute_similarity(answer_profile, _build_profile(sample_answer))
        )
    score = round(100 * min(similarity, 1.0))
    if (
        len(answer_profile.stem_weights) < _MIN_ANSWER_STEM_COUNT
        or not prompt_profile.field_weights
    ):
        score = max(score, _MIN_ON_TOPIC_SCORE)
    if score >= _MIN_ON_TOPIC_SCORE:
        return TopicRelevance(score, RelevanceLevel.ON_TOPIC)
    if score >= _MIN_PARTLY_ON_TOPIC_SCORE:
        return TopicRelevance(score, RelevanceLevel.PARTLY_ON_TOPIC)
    return TopicRelevance(score, RelevanceLevel.OFF_TOPIC)


def _compute_similarity(answer: _TopicProfile, topic: _TopicProfile) -> float:
    stem_cosine = _compute_cosine(answer.stem_weights, topic.stem_weights)
    return 2.5 * stem_cosine + 0.5 * _compute_cosine(answer.field_weights, topic.field_weights)


def _build_profile(text: str) -> _TopicProfile:
    validate_text_length(text)
    generic_words = load_inverted_table("generic_words")
    tokens = list_content_tokens(analyze_text(text))
    words = [part for token in tokens for part in token.get_lemma().split("-")]
    stem_weights: dict[str, float] = {}
    for word, count in Counter(word for word in words if word not in generic_words).items():
        rarity = min(max(_UNINFORMATIVE_ZIPF - get_zipf_frequency(word), 0.0), _MAX_STEM_WEIGHT)
        stem = get_stem(word)
        stem_weights[stem] = stem_weights.get(stem, 0.0) + rarity * (1 + math.log(count))
    field_weights: dict[str, float] = {}
    for stem, weight in stem_weights.items():
        for field in _load_fields_by_stem().get(stem, ()):
            field_weights[field] = field_weights.get(field, 0.0) + weight
    return _TopicProfile(stem_weights, field_weights)


@cache
def _load_fields_by_stem() -> dict[str, set[str]]:
    fields_by_stem: dict[str, set[str]] = {}
    for word, fields in load_inverted_table("topics").items():
        fields_by_stem.setdefault(get_stem(word), set()).update(fields)
    return fields_by_stem


def _compute_cosine(left: dict[str, float], right: dict[str, float]) -> float:
    product = sum(weight * right.get(key, 0.0) for key, weight in left.items())
    return product / (math.hypot(*left.values()) * math.hypot(*right.values())) if product else 0.0
