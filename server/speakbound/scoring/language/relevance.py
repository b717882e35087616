"""Relevance of an answer. benchmarks/language/train_relevance_model.py fits the model."""

import json
import math
import re
from dataclasses import dataclass
from functools import cache

import numpy as np

from speakbound.scoring.language.results import RelevanceLevel, TopicRelevance
from speakbound.scoring.language.tables import DATA_DIRECTORY
from speakbound.scoring.language.topic_profiles import (
    TopicProfile,
    build_topic_profile,
    measure_focus,
    measure_word_overlap,
)

RELEVANCE_MODEL_PATH = DATA_DIRECTORY / "relevance_model.json"
_MIN_ANSWER_STEM_COUNT = 6
_MIN_PROMPT_STEM_COUNT = 4
# Without this cap, a long essay with a rich vocabulary would need an unreachable similarity.
_MAX_COUNTED_STEM_COUNT = 50
_MIN_PARTLY_ON_TOPIC_SCORE = 30
_MIN_ON_TOPIC_SCORE = 50
# Below this score the odds are about even or worse, which is too weak to tell the learner.
MIN_CONFIRMED_RELEVANCE_SCORE = 75
# A verdict limits the band, so the odds must be well against an answer before it gets one.
_SCORE_BY_LOG_ODDS = {
    -5.0: 0,
    -1.8: _MIN_PARTLY_ON_TOPIC_SCORE,
    -1.4: _MIN_ON_TOPIC_SCORE,
    2.0: 100,
}
_OPEN_PROMPT = re.compile(
    r"\b(describe|about|think of) (yourself|something|a time|an occasion|a situation|an? (\w+ )?"
    r"(event|experience|decision|skill|goal|object|mistake|problem|achievement|person))\b"
    r"|\ba piece of advice\b|\byour (research|thesis)\b|\b(of|take|start|in) that (work|project)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class RelevanceModel:
    intercept: float
    weights: dict[str, float]

    def predict_log_odds(self, features: dict[str, float]) -> float:
        return self.intercept + sum(self.weights[name] * value for name, value in features.items())


@cache
def load_relevance_model() -> RelevanceModel:
    return RelevanceModel(**json.loads(RELEVANCE_MODEL_PATH.read_text(encoding="utf-8")))


def assess_relevance(text: str, prompt: str, sample_answer: str | None = None) -> TopicRelevance:
    features = extract_relevance_features(text, prompt, sample_answer)
    log_odds = load_relevance_model().predict_log_odds(features)
    score = round(np.interp(log_odds, list(_SCORE_BY_LOG_ODDS), list(_SCORE_BY_LOG_ODDS.values())))
    if not can_judge_relevance(text, prompt):
        score = max(score, _MIN_ON_TOPIC_SCORE)
    if score >= _MIN_ON_TOPIC_SCORE:
        return TopicRelevance(score, RelevanceLevel.ON_TOPIC)
    if score >= _MIN_PARTLY_ON_TOPIC_SCORE:
        return TopicRelevance(score, RelevanceLevel.PARTLY_ON_TOPIC)
    return TopicRelevance(score, RelevanceLevel.OFF_TOPIC)


def can_judge_relevance(text: str, prompt: str) -> bool:
    """False when `text` is too short or `prompt` too open for a verdict."""
    answer, topic = build_topic_profile(text), build_topic_profile(prompt)
    has_subject = bool(topic.field_weights) or len(topic.stem_counts) >= _MIN_PROMPT_STEM_COUNT
    is_specific = has_subject and _OPEN_PROMPT.search(prompt) is None
    return is_specific and len(answer.stem_counts) >= _MIN_ANSWER_STEM_COUNT


def extract_relevance_features(
    text: str, prompt: str, sample_answer: str | None
) -> dict[str, float]:
    """Lengths and focus set the similarity to expect: long texts share more by chance."""
    answer, topic, sample = map(build_topic_profile, (text, prompt, sample_answer or ""))
    return {
        "prompt_similarity": float(answer.vector @ topic.vector),
        "prompt_overlap": math.sqrt(measure_word_overlap(answer, topic)),
        "sample_similarity": float(answer.vector @ sample.vector),
        "sample_overlap": math.sqrt(measure_word_overlap(answer, sample)),
        "answer_log_length": _measure_log_length(answer),
        "prompt_log_length": _measure_log_length(topic),
        "sample_log_length": _measure_log_length(sample),
        "answer_focus": measure_focus(answer),
        "prompt_focus": measure_focus(topic),
    }


def _measure_log_length(profile: TopicProfile) -> float:
    return math.log1p(min(len(profile.stem_counts), _MAX_COUNTED_STEM_COUNT))
