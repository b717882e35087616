"""Converts marks and task scores to section scores, and those to an overall score."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from math import floor
from statistics import fmean

from speakbound.enums import Exam, Section, TaskType

HALF_BAND = 0.5
# Absorbs binary rounding error, so that an exact half always rounds up.
ROUNDING_TOLERANCE = 1e-9


@dataclass(frozen=True, kw_only=True)
class ScaledScore:
    value: float
    minimum: float
    maximum: float
    # The TOEFL 1-6 band.
    band: float | None


@dataclass(frozen=True, kw_only=True)
class ConversionTable:
    raw_maximum: int
    # A score by the lowest raw score that earns it.
    scores: dict[int, float]


@dataclass(frozen=True, kw_only=True)
class SectionScale:
    """One entry of content/score-tables.yaml."""

    minimum: float
    maximum: float
    # Without `score_table`, the score is linear in the points earned and rounded to `step`.
    step: float = 1
    score_table: ConversionTable | None = None
    band_table: ConversionTable | None = None
    # The highest score of one speaking or writing task.
    task_maximum: float = 0
    task_weights: dict[TaskType, float] = field(default_factory=dict)


@dataclass(frozen=True)
class TaskScore:
    task_type: TaskType
    value: float


def round_half_up(value: float, step: float = 1) -> float:
    """Round as the exams do. Python's `round` takes a half to the even neighbour."""
    return floor(value / step + 0.5 + ROUNDING_TOLERANCE) * step


def score_section(
    scale: SectionScale, correct_count: int, mark_count: int, task_scores: Sequence[TaskScore] = ()
) -> ScaledScore | None:
    """Scale the share of points earned. Return None if there is nothing to score."""
    earned_points, possible_points = float(correct_count), float(mark_count)
    for task_score in task_scores:
        weight = scale.task_weights.get(task_score.task_type, 1)
        earned_points += weight * task_score.value
        possible_points += weight * scale.task_maximum
    if possible_points == 0:
        return None

    return scale_share(scale, earned_points / possible_points)


def scale_share(scale: SectionScale, share: float) -> ScaledScore:
    """Convert the `share` of points earned, from 0 to 1."""
    if scale.score_table:
        value = _look_up_score(scale.score_table, share)
    else:
        value = round_half_up(scale.minimum + share * (scale.maximum - scale.minimum), scale.step)
    band = _look_up_score(scale.band_table, share) if scale.band_table else None
    return ScaledScore(value=value, minimum=scale.minimum, maximum=scale.maximum, band=band)


def find_next_score(
    scale: SectionScale, correct_count: int, mark_count: int
) -> tuple[float, int] | None:
    """Return the next higher score of an objective section and the further marks that it takes."""
    current = score_section(scale, correct_count, mark_count)
    for higher_count in range(correct_count + 1, mark_count + 1):
        higher = score_section(scale, higher_count, mark_count)
        if current and higher and higher.value > current.value:
            return higher.value, higher_count - correct_count
    return None


def score_overall(
    exam: Exam | None, scores_by_section: Mapping[Section, ScaledScore]
) -> ScaledScore | None:
    """Combine the sections that have a score: a sum for TOEFL and GRE, otherwise the mean."""
    scores = list(scores_by_section.values())
    if len(scores) <= 1:
        return scores[0] if scores else None
    if exam is Exam.GRE:
        # The essay is reported beside the total, not in it.
        return _sum_scores(
            [
                score
                for section, score in scores_by_section.items()
                if section is not Section.WRITING
            ]
        )
    if exam is Exam.TOEFL:
        return _sum_scores(scores)
    return ScaledScore(
        value=round_half_up(fmean(score.value for score in scores), HALF_BAND),
        minimum=scores[0].minimum,
        maximum=scores[0].maximum,
        band=None,
    )


def _sum_scores(scores: list[ScaledScore]) -> ScaledScore:
    bands = [score.band for score in scores if score.band is not None]
    return ScaledScore(
        value=sum(score.value for score in scores),
        minimum=sum(score.minimum for score in scores),
        maximum=sum(score.maximum for score in scores),
        band=round_half_up(fmean(bands), HALF_BAND) if bands else None,
    )


def _look_up_score(table: ConversionTable, share: float) -> float:
    raw_score = round_half_up(share * table.raw_maximum)
    return max(
        score for lowest_raw_score, score in table.scores.items() if lowest_raw_score <= raw_score
    )
