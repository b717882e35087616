from datetime import date, timedelta

import pytest

from speakbound.enums import Goal
from speakbound.progress.enums import Skill
from speakbound.progress.estimates import MAX_POINT_COUNT, Estimator, Observation
from speakbound.progress.evidence import get_exam_scales

TODAY = date(2027, 3, 10)


@pytest.fixture(autouse=True)
def app_context(migrated_app):
    with migrated_app.app_context():
        yield


def create_result(share, weight=20, days_ago=0):
    return Observation(TODAY - timedelta(days=days_ago), share, weight)


def create_estimator(goal=Goal.TOEFL, target_score=None, **results):
    observations = {Skill(name): values for name, values in results.items()}
    return Estimator(get_exam_scales(goal), observations, target_score, TODAY)


def estimate_reading(*results):
    return create_estimator(reading=results).get_estimate(Skill.READING)


def test_longer_test_weighs_more():
    estimate = estimate_reading(create_result(1, weight=40), create_result(0, weight=10))

    assert estimate.score.value == 24


def test_result_from_two_weeks_ago_weighs_half():
    estimate = estimate_reading(create_result(1), create_result(0, days_ago=14))

    assert estimate.score.value == 20


@pytest.mark.parametrize(
    ("weight", "days_ago", "expected"), [(6, 0, False), (40, 0, True), (40, 28, False)]
)
def test_evidence_is_judged_by_its_decayed_weight(weight, days_ago, expected):
    assert estimate_reading(create_result(1, weight, days_ago)).has_enough_evidence is expected


@pytest.mark.parametrize(
    ("goal", "shares", "expected"),
    [
        (Goal.TOEFL, {"listening": 0.8, "reading": 0.9, "speaking": 0.7, "writing": 0.6}, 90),
        # Bands 7, 7, 6 and 5 have a mean of 6.25, which rounds up.
        (
            Goal.IELTS,
            {"listening": 0.75, "reading": 0.75, "speaking": 6 / 9, "writing": 5 / 9},
            6.5,
        ),
        (Goal.GRE, {"verbal": 14 / 27, "quant": 20 / 27, "writing": 0}, 311),
    ],
)
def test_overall_estimate_follows_the_rule_of_the_exam(goal, shares, expected):
    results = {name: [create_result(share)] for name, share in shares.items()}

    assert create_estimator(goal, **results).get_estimate(Skill.OVERALL).score.value == expected


def test_two_sections_give_an_early_overall_estimate():
    estimator = create_estimator(listening=[create_result(0.8)], reading=[create_result(0.6)])

    overall = estimator.get_estimate(Skill.OVERALL)

    assert (overall.score.value, overall.has_enough_evidence) == (84, False)


def test_one_section_gives_no_overall_estimate():
    assert create_estimator(reading=[create_result(1)]).get_estimate(Skill.OVERALL).score is None


@pytest.mark.parametrize(
    ("goal", "target_score", "skill", "expected"),
    [
        (Goal.IELTS, 7.5, Skill.READING, 7.5),
        (Goal.TOEFL, 100, Skill.READING, 25),
        (Goal.GRE, 320, Skill.QUANT, 160),
        (Goal.GRE, 320, Skill.WRITING, None),
    ],
)
def test_section_target_is_an_equal_part_of_the_total(goal, target_score, skill, expected):
    assert create_estimator(goal, target_score).get_estimate(skill).target == expected


def test_history_shows_the_estimate_as_it_stood_on_each_date():
    estimator = create_estimator(reading=[create_result(1), create_result(0, days_ago=14)])

    assert [point.value for point in estimator.get_trend(Skill.READING).points] == [0, 20]


def list_trend_dates(day_count):
    results = [create_result(1, days_ago=days) for days in range(day_count)]
    trend = create_estimator(reading=results).get_trend(Skill.READING)
    return [point.local_date for point in trend.points]


def test_long_history_is_sampled():
    assert len(list_trend_dates(day_count=30)) == MAX_POINT_COUNT


def test_sampled_history_keeps_its_date_range():
    dates = list_trend_dates(day_count=30)

    assert (dates[0], dates[-1]) == (date(2027, 2, 9), TODAY)
