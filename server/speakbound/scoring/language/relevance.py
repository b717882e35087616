"""Relevance of an answer to its prompt, from shared stems and shared semantic fields."""

import math
import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from speakbound.scoring.language.analysis.sentences import analyze_text, list_content_tokens
from speakbound.scoring.language.analysis.stems import get_stem, load_groups_by_stem
from speakbound.scoring.language.analysis.tokenizer import split_words
from speakbound.scoring.language.analysis.word_frequency import get_zipf_frequency
from speakbound.scoring.language.limits import validate_text_length
from speakbound.scoring.language.results import RelevanceLevel, TopicRelevance
from speakbound.scoring.language.tables import load_inverted_table

_STEM_COSINE_WEIGHT = 2.5
_STEM_RECALL_WEIGHT = 0.8
_FIELD_COSINE_WEIGHT = 0.2
# A sample is one of many possible answers, and two long texts share more by chance.
_SAMPLE_ANSWER_WEIGHT = 0.55
# A stem weighs this value minus its Zipf frequency, within _STEM_WEIGHT_RANGE.
_UNINFORMATIVE_ZIPF = 6.5
_STEM_WEIGHT_RANGE = (0.3, 2.5)
# Learners use these lemmas in answers on any topic, so they get the lowest weight.
_UBIQUITOUS_LEMMAS = frozenset({"school", "student", "class", "teacher", "help"})
# The off-topic threshold by the answer's stem count. A short answer can be relevant without
# sharing a word with its prompt, but a long one cannot.
_OFF_TOPIC_SIMILARITY = ((12, 50), (0.02, 0.17))
_MIN_ANSWER_STEM_COUNT = 6
# An answer up to this length needs a subject of its own, in one semantic field, to be off-topic.
_MAX_SHORT_ANSWER_STEM_COUNT = 19
_MIN_SUBJECT_STEM_COUNT = 2
_MIN_PROMPT_STEM_COUNT = 4
# The score by the ratio of the similarity to that threshold.
_MIN_PARTLY_ON_TOPIC_SCORE = 30
_MIN_ON_TOPIC_SCORE = 50
_SCORE_BY_RATIO = ((0.0, 1.0, 1.5, 3.5), (0, _MIN_PARTLY_ON_TOPIC_SCORE, _MIN_ON_TOPIC_SCORE, 100))
_OPEN_PROMPT = re.compile(
    r"\b(describe|about|think of) (yourself|something|a time|an occasion|a situation|an? (\w+ )?"
    r"(event|experience|decision|skill|goal|object|mistake|problem|achievement|person))\b"
    r"|\ba piece of advice\b|\byour (research|thesis)\b|\b(of|take|start|in) that (work|project)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class _TopicProfile:
    stem_counts: Counter[str]
    stem_weights: dict[str, float]
    field_weights: dict[str, float]


def assess_relevance(text: str, prompt: str, sample_answer: str | None = None) -> TopicRelevance:
    """The result is ON_TOPIC when `text` is too short or `prompt` too open for a verdict."""
    validate_text_length(prompt)
    answer, topic = _build_profile(text), _build_profile(prompt)
    similarity = _compute_similarity(answer, topic)
    if sample_answer:
        sample_similarity = _compute_similarity(answer, _build_profile(sample_answer))
        similarity = max(similarity, _SAMPLE_ANSWER_WEIGHT * sample_similarity)
    ratio = similarity / np.interp(len(answer.stem_counts), *_OFF_TOPIC_SIMILARITY)
    score = round(float(np.interp(ratio, *_SCORE_BY_RATIO)))
    if not _has_subject(answer) or not _is_specific(prompt, topic):
        score = max(score, _MIN_ON_TOPIC_SCORE)
    if score >= _MIN_ON_TOPIC_SCORE:
        return TopicRelevance(score, RelevanceLevel.ON_TOPIC)
    if score >= _MIN_PARTLY_ON_TOPIC_SCORE:
        return TopicRelevance(score, RelevanceLevel.PARTLY_ON_TOPIC)
    return TopicRelevance(score, RelevanceLevel.OFF_TOPIC)


def _has_subject(answer: _TopicProfile) -> bool:
    stems = answer.stem_counts
    if len(stems) > _MAX_SHORT_ANSWER_STEM_COUNT:
        return True
    fields_by_stem = load_groups_by_stem("topics")
    field_counts = Counter(field for stem in stems for field in fields_by_stem.get(stem, ()))
    has_main_field = max(field_counts.values(), default=0) >= _MIN_SUBJECT_STEM_COUNT
    return has_main_field and len(stems) >= _MIN_ANSWER_STEM_COUNT


def _is_specific(prompt: str, topic: _TopicProfile) -> bool:
    has_subject = bool(topic.field_weights) or len(topic.stem_counts) >= _MIN_PROMPT_STEM_COUNT
    return has_subject and _OPEN_PROMPT.search(prompt) is None


def _compute_similarity(answer: _TopicProfile, topic: _TopicProfile) -> float:
    # One occurrence may be chance, so it earns half of a stem's weight.
    recalled_weight = sum(
        weight * min(answer.stem_counts[stem] / 2, 1.0)
        for stem, weight in topic.stem_weights.items()
    )
    recall = recalled_weight / sum(topic.stem_weights.values()) if recalled_weight else 0.0
    return (
        _STEM_COSINE_WEIGHT * _compute_cosine(answer.stem_weights, topic.stem_weights)
        + _STEM_RECALL_WEIGHT * recall
        + _FIELD_COSINE_WEIGHT * _compute_cosine(answer.field_weights, topic.field_weights)
    )


def _build_profile(text: str) -> _TopicProfile:
    lemmas = [
        lemma
        for token in list_content_tokens(analyze_text(text))
        for lemma in token.get_lemma().split("-")
        if lemma not in load_inverted_table("generic_words")
    ]
    stem_counts = Counter(map(get_stem, lemmas))
    stem_weights = {
        get_stem(lemma): _weigh_lemma(lemma) * (1 + math.log(stem_counts[get_stem(lemma)]))
        for lemma in lemmas
    }
    phrases = map("_".join, pairwise(map(get_stem, split_words(text))))
    phrase_weights = dict.fromkeys(phrases, _STEM_WEIGHT_RANGE[1])
    field_weights: dict[str, float] = defaultdict(float)
    for stem, weight in (stem_weights | phrase_weights).items():
        for field in load_groups_by_stem("topics").get(stem, ()):
            field_weights[field] += weight
    return _TopicProfile(stem_counts, stem_weights, field_weights)


def _weigh_lemma(lemma: str) -> float:
    lower, upper = _STEM_WEIGHT_RANGE
    if lemma in _UBIQUITOUS_LEMMAS:
        return lower
    return min(max(_UNINFORMATIVE_ZIPF - get_zipf_frequency(lemma), lower), upper)


def _compute_cosine(left: dict[str, float], right: dict[str, float]) -> float:
    product = sum(weight * right.get(key, 0.0) for key, weight in left.items())
    return product / (math.hypot(*left.values()) * math.hypot(*right.values())) if product else 0.0
