from datetime import date
from uuid import uuid4

import pytest

from speakbound.attempts.schemas import TaskTypeAccuracy
from speakbound.content.enums import ItemFormat, ItemKind
from speakbound.enums import Section, TaskType, Tier
from speakbound.progress.enums import Skill, TaskReason
from speakbound.progress.schemas import SkillEstimate
from speakbound.progress.task_selection import Candidate, LearnerState, select_tasks
from speakbound.scoring.objective.scales import ScaledScore


def create_estimate(skill, band, target=None):
    score = ScaledScore(value=band, minimum=0, maximum=9, band=None) if band else None
    return SkillEstimate(skill=skill, score=score, target=target, has_enough_evidence=True)


def create_candidate(section=Section.READING, **fields):
    defaults = {
        "id": uuid4(),
        "kind": ItemKind.TEST,
        "format": ItemFormat.TOPICAL,
        "title": "An item",
        "tier": Tier.BASIC,
        "is_free_sample": False,
        "task_types": [],
        "duration_seconds": 600,
        "days_since_attempt": None,
    }
    return Candidate(section=section, **defaults | fields)


def list_tasks(candidates, target=None, speaking_band=5, **fields):
    defaults = {
        "today": date(2027, 3, 10),
        "overall": create_estimate(Skill.OVERALL, 6, target),
        "skills": [
            create_estimate(Skill.READING, 7, target),
            create_estimate(Skill.SPEAKING, speaking_band, target),
        ],
        "task_types": [],
        "days_left": None,
        "has_mistakes": False,
        "has_due_cards": False,
    }
    return select_tasks(LearnerState(**defaults | fields), candidates).tasks


def list_reasons(candidates, **fields):
    return [task.reason for task in list_tasks(candidates, **fields)]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"target": 7.5}, TaskReason.TARGET_GAP),
        ({}, TaskReason.LOWEST_SKILL),
        ({"speaking_band": None}, TaskReason.UNMEASURED_SKILL),
    ],
)
def test_first_task_trains_the_skill_that_needs_it_most(fields, expected):
    speaking_test = create_candidate(Section.SPEAKING)

    task = list_tasks([create_candidate(), speaking_test], **fields)[0]

    assert (task.item_id, task.skill, task.reason) == (speaking_test.id, Skill.SPEAKING, expected)


@pytest.mark.parametrize(
    ("days_left", "target", "expected"),
    [(None, None, 3), (90, 6, 3), (90, 7, 4), (20, None, 4), (1, 7, 3), (-5, None, 3)],
)
def test_task_count_follows_the_urgency(days_left, target, expected):
    candidates = [create_candidate() for _ in range(6)]

    assert len(list_tasks(candidates, days_left=days_left, target=target)) == expected


def test_weak_task_type_gets_an_item_that_has_it():
    task_type = TaskType.MATCHING_HEADINGS
    item = create_candidate(task_types=[task_type])
    accuracy = TaskTypeAccuracy(
        section=Section.READING, task_type=task_type, correct_count=2, mark_count=8
    )

    task = list_tasks([create_candidate(), item], task_types=[accuracy])[0]

    assert (task.item_id, task.task_type) == (item.id, task_type)


@pytest.mark.parametrize(
    ("days_left", "days_since_mock", "expected"),
    [(10, None, [TaskReason.DATE_NEAR]), (10, 3, []), (60, None, []), (1, None, [])],
)
def test_mock_is_planned_weekly_before_the_exam(days_left, days_since_mock, expected):
    mock = create_candidate(None, format=ItemFormat.MOCK, days_since_attempt=days_since_mock)

    assert list_reasons([mock], days_left=days_left) == expected


@pytest.mark.parametrize(("days_left", "expected"), [(20, 1), (1, 0)])
def test_day_has_at_most_one_long_test(days_left, expected):
    candidates = [create_candidate(duration_seconds=3600) for _ in range(3)]

    assert len(list_tasks(candidates, days_left=days_left)) == expected


def test_reviews_take_precedence_over_further_items():
    candidates = [create_candidate() for _ in range(6)]

    reasons = list_reasons(candidates, has_mistakes=True, has_due_cards=True)

    assert reasons == [TaskReason.NEW_MATERIAL, TaskReason.OPEN_MISTAKES, TaskReason.DUE_CARDS]


def test_learner_who_has_tried_everything_repeats_speaking_first():
    candidates = [
        create_candidate(days_since_attempt=9),
        create_candidate(Section.SPEAKING, days_since_attempt=2),
        create_candidate(Section.VOCABULARY, kind=ItemKind.DECK, format=None),
    ]

    assert list_reasons(candidates) == [
        TaskReason.LOWEST_SKILL,
        TaskReason.REPETITION,
        TaskReason.NEW_WORDS,
    ]
