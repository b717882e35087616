"""The rules that turn results into estimates. They read no database."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from math import exp2
from statistics import fmean
from typing import NamedTuple

from speakbound.progress.enums import Skill
from speakbound.progress.schemas import EstimatePoint, SkillEstimate, SkillTrend
from speakbound.scoring.objective.scales import (
    HALF_BAND,
    ScaledScore,
    SectionScale,
    round_half_up,
    scale_share,
)

HALF_LIFE_DAYS = 14
# Weights are in marks: an objective question earns one.
SPOKEN_ANSWER_WEIGHT = 3
ESSAY_WEIGHT = 12
MIN_EVIDENCE_WEIGHT = 15
MIN_COMPONENT_COUNT = 2
MAX_POINT_COUNT = 8


class Observation(NamedTuple):
    local_date: date
    # From 0 to 1.
    share: float
    weight: float


@dataclass(frozen=True, kw_only=True)
class GoalScales:
    skills: Mapping[Skill, SectionScale]
    overall_skill: Skill
    overall: SectionScale
    # The skills of which the overall score consists.
    components: Sequence[Skill]


def get_scale_fraction(score: ScaledScore) -> float:
    return (score.value - score.minimum) / (score.maximum - score.minimum)


class Estimator:
    """Estimates each skill of one goal as the mean of its results, weighted by length and age."""

    def __init__(
        self,
        scales: GoalScales,
        observations: Mapping[Skill, Sequence[Observation]],
        target_score: float | None,
        today: date,
    ) -> None:
        self.scales = scales
        self._target_score = target_score
        self._today = today
        self._means = {
            skill: _compute_running_means(observations.get(skill, [])) for skill in scales.skills
        }

    def get_estimate(self, skill: Skill) -> SkillEstimate:
        return SkillEstimate(
            skill=skill,
            score=self._get_score(skill, date.max),
            target=self._get_target(skill),
            has_enough_evidence=all(map(self._has_enough_evidence, self._list_sources(skill))),
        )

    def get_trend(self, skill: Skill) -> SkillTrend:
        histories = [
            means for source in self._list_sources(skill) if (means := self._means[source])
        ]
        first_dates = sorted(means[0].local_date for means in histories)
        start_date = next((day for day in first_dates if self._get_score(skill, day)), date.max)
        dates = {mean.local_date for means in histories for mean in means}
        points = [
            EstimatePoint(local_date=day, value=score.value)
            for day in _sample_evenly(sorted(day for day in dates if day >= start_date))
            if (score := self._get_score(skill, day))
        ]
        return SkillTrend(estimate=self.get_estimate(skill), points=points)

    def _list_sources(self, skill: Skill) -> Sequence[Skill]:
        return self.scales.components if skill is self.scales.overall_skill else [skill]

    def _get_score(self, skill: Skill, last_date: date) -> ScaledScore | None:
        """Return the estimate from the results up to `last_date`."""
        if skill is self.scales.overall_skill:
            scores = [self._get_score(source, last_date) for source in self.scales.components]
            return _combine_scores(self.scales.overall, [score for score in scores if score])
        for mean in reversed(self._means[skill]):
            if mean.local_date <= last_date:
                return scale_share(self.scales.skills[skill], mean.share)
        return None

    def _has_enough_evidence(self, skill: Skill) -> bool:
        means = self._means[skill]
        return bool(means) and _decay_weight(means[-1], self._today) >= MIN_EVIDENCE_WEIGHT

    def _get_target(self, skill: Skill) -> float | None:
        """Return the overall target, or the score that reaches it if every component is equal."""
        if skill is self.scales.overall_skill:
            return self._target_score
        if self._target_score is None or skill not in self.scales.components:
            return None
        overall, scale = self.scales.overall, self.scales.skills[skill]
        fraction = (self._target_score - overall.minimum) / (overall.maximum - overall.minimum)
        target = scale.minimum + fraction * (scale.maximum - scale.minimum)
        return round_half_up(target, overall.step)


def _compute_running_means(observations: Sequence[Observation]) -> list[Observation]:
    """Return the weighted mean and the total weight after each observation, oldest first."""
    means: list[Observation] = []
    for local_date, share, weight in sorted(observations):
        previous_share = means[-1].share if means else 0
        previous_weight = _decay_weight(means[-1], local_date) if means else 0
        total_weight = previous_weight + weight
        mean_share = (previous_share * previous_weight + share * weight) / total_weight
        means.append(Observation(local_date, mean_share, total_weight))
    return means


def _decay_weight(observation: Observation, on_date: date) -> float:
    age_days = max((on_date - observation.local_date).days, 0)
    return observation.weight * exp2(-age_days / HALF_LIFE_DAYS)


def _combine_scores(scale: SectionScale, scores: Sequence[ScaledScore]) -> ScaledScore | None:
    """Equals the exam's own sum or mean. A missing component counts as the mean of the others."""
    if len(scores) < MIN_COMPONENT_COUNT:
        return None
    bands = [score.band for score in scores if score.band is not None]
    return ScaledScore(
        value=scale_share(scale, fmean(map(get_scale_fraction, scores))).value,
        minimum=scale.minimum,
        maximum=scale.maximum,
        band=round_half_up(fmean(bands), HALF_BAND) if bands else None,
    )


def _sample_evenly(dates: list[date]) -> list[date]:
    """Keep at most MAX_POINT_COUNT of `dates`, including the first and the last."""
    if len(dates) <= MAX_POINT_COUNT:
        return dates
    step = (len(dates) - 1) / (MAX_POINT_COUNT - 1)
    return [dates[round(index * step)] for index in range(MAX_POINT_COUNT)]
