"""Evaluation of an essay on the scale of its exam."""

from statistics import fmean

import numpy as np

from speakbound.scoring.language.analysis.vocabulary import is_known_word
from speakbound.scoring.language.essay.checks import build_checks
from speakbound.scoring.language.essay.commentary import build_comments, build_essay_advice
from speakbound.scoring.language.essay.constructions import extract_construction_features
from speakbound.scoring.language.essay.exams import SCALE_BY_EXAM, ExamScale, get_criterion_names
from speakbound.scoring.language.essay.features import build_size_features, extract_features
from speakbound.scoring.language.essay.inspection import EssayInspection, inspect_essay
from speakbound.scoring.language.essay.model import MIN_LANGUAGE_SCORE, Trait, load_essay_model
from speakbound.scoring.language.essay.structure import count_developed_paragraphs
from speakbound.scoring.language.results import (
    EssayCheckKind,
    EssayCriterionScore,
    EssayEvaluation,
    EssayScoreRange,
    EssayStatus,
    EssayTask,
    RelevanceLevel,
)
from speakbound.scoring.language.word_order import measure_order_plausibility

MIN_SCORED_WORD_COUNT = 10
_MIN_ENGLISH_WORD_FRACTION = 0.6
# The size of a typical training essay, to which a task's minimum size is scaled.
_TRAINING_MINIMUM_WORDS = 300
_TRAINING_MINIMUM_PARAGRAPHS = 3
# Piecewise-linear score multipliers, as (inputs, multipliers).
_REPETITIVENESS_PENALTY = ((0.4, 0.8), (1.0, 0.3))
_LENGTH_FRACTION_PENALTY = ((0.0, 0.5, 0.9), (0.2, 0.8, 1.0))
_TASK_LENGTH_FRACTION_PENALTY = ((0.5, 1.0), (0.75, 1.0))
_PARTIAL_RELEVANCE_MULTIPLIER = 0.85
_FEW_PARAGRAPHS_MULTIPLIER = 0.85
_MISORDER_MULTIPLIER = 0.6


def evaluate_essay(text: str, task: EssayTask) -> EssayEvaluation:
    essay = inspect_essay(text, task)
    scale = SCALE_BY_EXAM[task.exam]
    status = _get_status(essay)
    if status in (EssayStatus.TOO_SHORT, EssayStatus.NOT_ENGLISH):
        return _build_unscored_evaluation(essay, status, scale)
    language_score, task_scores = _predict_language_scores(essay)
    scores = _convert_to_exam_scores(task_scores, essay, scale)
    total = scores[Trait.OVERALL] if status == EssayStatus.OFF_TOPIC else fmean(scores.values())
    checks = build_checks(essay)
    comments = build_comments(essay, checks)
    return EssayEvaluation(
        status=status,
        language_score=language_score,
        band_or_score=scale.round_score(total),
        score_range=EssayScoreRange(
            scale.round_score(total - scale.margin), scale.round_score(total + scale.margin)
        ),
        maximum_score=scale.maximum_score,
        word_count=len(essay.words),
        criteria=[
            EssayCriterionScore(name, scale.round_score(scores[trait]), comments[trait])
            for trait, name in get_criterion_names(task).items()
        ],
        checks=checks,
        revision=essay.revision,
        advice=build_essay_advice(essay, checks),
    )


def _get_status(essay: EssayInspection) -> EssayStatus:
    if len(essay.words) < MIN_SCORED_WORD_COUNT:
        return EssayStatus.TOO_SHORT
    if fmean(map(is_known_word, essay.words)) < _MIN_ENGLISH_WORD_FRACTION:
        return EssayStatus.NOT_ENGLISH
    if essay.own_word_count < MIN_SCORED_WORD_COUNT:
        return EssayStatus.TOO_SHORT
    is_off_topic = essay.relevance_level == RelevanceLevel.OFF_TOPIC
    return EssayStatus.OFF_TOPIC if is_off_topic else EssayStatus.SCORED


def _build_unscored_evaluation(
    essay: EssayInspection, status: EssayStatus, scale: ExamScale
) -> EssayEvaluation:
    is_too_short = status == EssayStatus.TOO_SHORT
    failed_checks = [
        check
        for check in build_checks(essay)
        if is_too_short and not check.is_passed and check.kind != EssayCheckKind.PARAGRAPHING
    ]
    return EssayEvaluation(
        status=status,
        language_score=None,
        band_or_score=None,
        score_range=None,
        maximum_score=scale.maximum_score,
        word_count=len(essay.words),
        criteria=[],
        checks=failed_checks,
        revision=essay.revision,
        advice=[],
    )


def _predict_language_scores(essay: EssayInspection) -> tuple[float, dict[Trait, float]]:
    """Return the overall score as written, and the trait scores with size relative to the task."""
    text, requirements = essay.own_text, essay.requirements
    values = extract_features(text, essay.own_revision) | extract_construction_features(text)
    relative_size = build_size_features(
        essay.own_word_count * _TRAINING_MINIMUM_WORDS / requirements.minimum_words,
        count_developed_paragraphs(text)
        * _TRAINING_MINIMUM_PARAGRAPHS
        / requirements.minimum_paragraphs,
    )
    # The training corpus has no shuffled or looped text, so the model cannot recognize it.
    multiplier = measure_order_plausibility(text) * float(
        np.interp(essay.repetitiveness, *_REPETITIVENESS_PENALTY)
    )
    written_scores, task_scores = (
        {
            trait: MIN_LANGUAGE_SCORE + (score - MIN_LANGUAGE_SCORE) * multiplier
            for trait, score in load_essay_model().predict_scores(model_input).items()
        }
        for model_input in (values, values | relative_size)
    )
    return written_scores[Trait.OVERALL], task_scores


def _convert_to_exam_scores(
    language_scores: dict[Trait, float], essay: EssayInspection, scale: ExamScale
) -> dict[Trait, float]:
    length_fraction = essay.own_word_count / essay.requirements.minimum_words
    multiplier = float(np.interp(length_fraction, *_LENGTH_FRACTION_PENALTY))
    if essay.relevance_level == RelevanceLevel.PARTLY_ON_TOPIC:
        multiplier *= _PARTIAL_RELEVANCE_MULTIPLIER
    scores = {
        trait: scale.convert_score(score) * multiplier for trait, score in language_scores.items()
    }
    scores[Trait.OVERALL] *= float(np.interp(length_fraction, *_TASK_LENGTH_FRACTION_PENALTY))
    if essay.relevance_level == RelevanceLevel.OFF_TOPIC:
        scores[Trait.OVERALL] = min(scores[Trait.OVERALL], scale.off_topic_score)
    if essay.paragraph_count < essay.requirements.minimum_paragraphs:
        scores[Trait.COHESION] *= _FEW_PARAGRAPHS_MULTIPLIER
    if essay.is_misordered:
        scores[Trait.COHESION] *= _MISORDER_MULTIPLIER
    return scores
