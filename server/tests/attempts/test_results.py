from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from speakbound.attempts.enums import AttemptMode
from speakbound.attempts.results import update_attempt_score
from speakbound.attempts.tasks import close_idle_attempts
from speakbound.content.enums import ItemKind
from speakbound.database import db
from speakbound.enums import Exam, InterviewType, Section
from speakbound.evaluations.enums import EvaluationStatus
from speakbound.evaluations.models import Evaluation
from speakbound.scoring.speech.results import UnscorableReason
from tests.attempts.device import Device
from tests.factories.content import (
    ContentItemFactory,
    EssayQuestionFactory,
    QuestionFactory,
    SpeakingQuestionFactory,
    build_section,
)


@pytest.fixture
def device(client, speaking_item):
    return Device(client, speaking_item)


@pytest.fixture
def take_mock_with_unscorable_answer(client, speaking_item):
    """Return a function that takes a mock whose first answer scores 8, and returns its device."""

    def take_mock(unscorable_reason):
        device = Device(client, speaking_item, mode=AttemptMode.MOCK)
        first, second = device.build_recording(0), device.build_recording(1)
        device.submit_attempt(first, second)
        device.upload_audio(first)
        device.upload_audio(second)
        finish_evaluation(first, band_or_score=8)
        finish_evaluation(second, unscorable_reason=unscorable_reason)
        return device

    return take_mock


def finish_evaluation(response, status=EvaluationStatus.DONE, **scores):
    db.session.merge(Evaluation(response_id=response.id, status=status, **scores))
    update_attempt_score(db.session.get(Evaluation, response.id).response.attempt_id)
    db.session.commit()


def submit_recording(device, band_or_score, **fields):
    recording = device.build_recording(**fields)
    device.submit_attempt(recording)
    device.upload_audio(recording)
    finish_evaluation(recording, band_or_score=band_or_score)


def get_outcome(device):
    result = device.get_result()
    return result["state"], result["score"] and result["score"]["value"]


@pytest.mark.parametrize(
    ("status", "band_or_score", "expected"),
    [
        (EvaluationStatus.PENDING, None, ("submitted", 7)),
        (EvaluationStatus.FAILED, None, ("scored", 7)),
        (EvaluationStatus.DONE, None, ("scored", 7)),
        (EvaluationStatus.DONE, 6, ("scored", 6.5)),
    ],
)
def test_only_an_evaluation_with_a_score_counts(
    client, speaking_item, status, band_or_score, expected
):
    device = Device(client, speaking_item, mode=AttemptMode.MOCK)
    first, second = device.build_recording(0), device.build_recording(1)
    device.submit_attempt(first, second)
    device.upload_audio(first)
    device.upload_audio(second)

    finish_evaluation(first, band_or_score=7)
    finish_evaluation(second, status, band_or_score=band_or_score)

    assert get_outcome(device) == expected


def test_failed_evaluation_leaves_the_objective_score(client):
    sections = [
        build_section(Section.READING, [QuestionFactory()]),
        build_section(Section.WRITING, [EssayQuestionFactory()]),
    ]
    device = Device(client, ContentItemFactory(section=None, sections=sections))
    essay = device.build_response(1, text="My essay.")
    device.submit_attempt(device.build_response(0, choice=[1]), essay)

    finish_evaluation(essay, EvaluationStatus.FAILED)

    assert get_outcome(device) == ("scored", 9)
    assert [section["failedCount"] for section in device.get_result()["sectionScores"]] == [0, 1]


@pytest.mark.parametrize(("mode", "expected"), [(AttemptMode.MOCK, 4), (AttemptMode.PRACTICE, 8)])
def test_skipped_task_counts_as_zero_only_in_a_mock(client, speaking_item, mode, expected):
    device = Device(client, speaking_item, mode=mode)

    submit_recording(device, band_or_score=8)

    assert get_outcome(device) == ("scored", expected)


@pytest.mark.parametrize(
    ("reason", "expected"), [(UnscorableReason.DIFFERENT_TEXT, 4), (UnscorableReason.SILENCE, 8)]
)
def test_unscorable_recording_counts_as_zero_only_for_a_different_sentence(
    take_mock_with_unscorable_answer, reason, expected
):
    assert get_outcome(take_mock_with_unscorable_answer(reason)) == ("scored", expected)


@pytest.mark.parametrize(
    ("reason", "expected"), [(UnscorableReason.DIFFERENT_TEXT, 0), (UnscorableReason.SILENCE, None)]
)
def test_review_shows_the_zero_that_counts(take_mock_with_unscorable_answer, reason, expected):
    result = take_mock_with_unscorable_answer(reason).get_result()

    assert result["reviews"][1]["bandOrScore"] == expected


@pytest.mark.parametrize(
    ("reason", "expected"), [(UnscorableReason.DIFFERENT_TEXT, 0), (UnscorableReason.SILENCE, 1)]
)
def test_zero_that_counts_is_no_failure(take_mock_with_unscorable_answer, reason, expected):
    result = take_mock_with_unscorable_answer(reason).get_result()

    assert result["sectionScores"][0]["failedCount"] == expected


def test_speaking_section_without_a_recording_has_no_score(client, speaking_item):
    device = Device(client, speaking_item, mode=AttemptMode.MOCK)

    device.submit_attempt()

    assert get_outcome(device) == ("scored", None)


def test_gre_measure_without_an_answer_has_no_score(client):
    assert Device(client, ContentItemFactory(exam=Exam.GRE)).submit_attempt().json["score"] is None


def test_blank_essay_is_not_evaluated(client, enqueued_jobs):
    device = Device(client, ContentItemFactory(questions=[EssayQuestionFactory()]))

    summary = device.submit_attempt(device.build_response(text=" \n")).json

    assert (summary["state"], enqueued_jobs) == ("scored", [])


def test_evaluation_finished_before_submission_counts(device):
    recording = device.build_recording()
    device.save_attempt(recording)
    device.upload_audio(recording)
    finish_evaluation(recording, band_or_score=7)

    device.submit_attempt(recording)

    assert get_outcome(device) == ("scored", 7)


@pytest.mark.parametrize(("mode", "expected"), [(AttemptMode.MOCK, 5), (AttemptMode.PRACTICE, 8)])
def test_new_recording_changes_the_score_only_in_practice(client, mode, expected):
    device = Device(client, ContentItemFactory(questions=[SpeakingQuestionFactory()]), mode=mode)
    submit_recording(device, band_or_score=5)

    submit_recording(device, band_or_score=8, version=2)

    assert get_outcome(device) == ("scored", expected)


def test_drill_counts_in_no_score(device):
    submit_recording(device, band_or_score=5)

    submit_recording(device, band_or_score=8, version=2, reference_text="river")

    assert get_outcome(device) == ("scored", 5)


def test_attempt_with_a_refused_recording_reaches_scored(device):
    recording = device.build_recording()
    device.submit_attempt(recording)

    device.upload_audio(recording, b"not audio")

    assert get_outcome(device) == ("scored", None)


def test_earlier_recording_counts_when_the_newest_is_refused(device):
    first, second = device.build_recording(), device.build_recording(version=2)
    device.submit_attempt(first, second)
    device.upload_audio(first)
    finish_evaluation(first, band_or_score=6)

    device.upload_audio(second, b"not audio")

    assert get_outcome(device) == ("scored", 6)


@pytest.mark.parametrize(("hours", "expected"), [(23, "submitted"), (25, "scored")])
def test_missing_recording_times_out_after_24_hours(device, hours, expected):
    device.submit_attempt(device.build_recording())

    with time_machine.travel(datetime.now(UTC) + timedelta(hours=hours)):
        close_idle_attempts.run()

    assert get_outcome(device) == (expected, None)


def test_recording_that_arrives_after_the_timeout_counts(device):
    recording = device.build_recording()
    device.submit_attempt(recording)
    with time_machine.travel(datetime.now(UTC) + timedelta(days=2)):
        close_idle_attempts.run()

        device.upload_audio(recording)
        finish_evaluation(recording, band_or_score=7)

    assert get_outcome(device) == ("scored", 7)


def test_interview_is_scored_out_of_100(client):
    item = ContentItemFactory(
        kind=ItemKind.TUTORIAL,
        interview_type=InterviewType.VISA,
        questions=[SpeakingQuestionFactory()],
    )
    device = Device(client, item)
    recording = device.build_recording()
    device.submit_attempt(recording)
    device.upload_audio(recording)

    finish_evaluation(recording, pronunciation=70, accuracy=80, fluency=90)

    assert device.get_result()["score"] == {"value": 80, "minimum": 0, "maximum": 100, "band": None}
