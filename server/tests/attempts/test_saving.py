from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from speakbound.attempts.enums import AttemptMode
from speakbound.attempts.schemas import AttemptPosition
from speakbound.attempts.tasks import close_idle_attempts
from speakbound.enums import Plan
from tests.attempts.device import Device
from tests.factories.content import ContentItemFactory, EssayQuestionFactory


def list_choices(device):
    return [response["choice"] for response in device.get_result()["responses"]]


def build_position(page_index):
    return AttemptPosition(section_index=0, page_index=page_index, remaining_seconds=None)


def test_objective_attempt_is_scored_on_submission(device):
    summary = device.submit_attempt(device.build_response(0, choice=[1])).json

    assert (summary["state"], summary["correctCount"], summary["markCount"]) == ("scored", 1, 2)


def test_repeated_submission_gives_the_same_summary(device):
    response = device.build_response(choice=[1])

    assert device.submit_attempt(response).json == device.submit_attempt(response).json


def test_delayed_request_does_not_restore_an_old_answer(device):
    old_response = device.build_response(choice=[0])
    device.save_attempt(replace(old_response, version=2, choice=[1]), version=2)

    device.save_attempt(old_response)

    assert list_choices(device) == [[1]]


def test_delayed_request_does_not_restore_an_old_position(device):
    device.save_attempt(version=2, position=build_position(1))

    summary = device.save_attempt(version=1, position=build_position(0)).json

    assert summary["position"]["pageIndex"] == 1


def test_delayed_request_does_not_reopen_a_submitted_attempt(device):
    device.submit_attempt(version=1)

    assert device.save_attempt(version=5).json["state"] == "scored"


def test_higher_version_wins_between_the_answers_of_two_phones(device):
    device.save_attempt(device.build_response(choice=[2], version=3))
    device.save_attempt(device.build_response(choice=[0], version=1))

    assert list_choices(device) == [[2]]


def test_answer_cannot_change_after_submission(device):
    response = device.build_response(choice=[0])
    device.submit_attempt(response)

    device.submit_attempt(replace(response, version=2, choice=[1]), version=2)

    assert list_choices(device) == [[0]]


def test_concurrent_submissions_request_one_evaluation(app, client, enqueued_jobs):
    device = Device(client, ContentItemFactory(questions=[EssayQuestionFactory()]))
    body = device.build_json(device.build_response(text="My essay."), is_submitted=True)

    def submit_attempt(_index):
        with app.app_context():
            return client.put(device.url, json=body).status_code

    with ThreadPoolExecutor(4) as executor:
        status_codes = list(executor.map(submit_attempt, range(4)))

    assert status_codes == [200] * 4
    assert len(enqueued_jobs) == 1


@pytest.mark.parametrize("clock_error", [timedelta(days=-4000), timedelta(days=400)])
def test_wrong_device_clock_is_corrected(device, clock_error):
    now = datetime.now(UTC).replace(microsecond=0) + timedelta(hours=1)
    device_now = now + clock_error

    with time_machine.travel(now, tick=False):
        summary = device.save_attempt(
            started_at=device_now - timedelta(minutes=30),
            submitted_at=device_now,
            sent_at=device_now,
        ).json

    assert summary["startedAt"] == (now - timedelta(minutes=30)).isoformat()
    assert summary["submittedAt"] == now.isoformat()


def test_clock_reset_during_the_attempt_leaves_the_instants_in_order(device):
    summary = device.submit_attempt(started_at=datetime(2090, 1, 1, tzinfo=UTC)).json

    assert summary["startedAt"] <= summary["submittedAt"] <= datetime.now(UTC).isoformat()


@pytest.mark.parametrize(("idle_hours", "expected"), [(23, "in_progress"), (25, "abandoned")])
def test_attempt_is_abandoned_after_24_idle_hours(device, idle_hours, expected):
    device.save_attempt()

    with time_machine.travel(datetime.now(UTC) + timedelta(hours=idle_hours)):
        close_idle_attempts.run()

    assert device.get_result()["state"] == expected


@pytest.mark.parametrize(("is_submitted", "expected"), [(False, "in_progress"), (True, "scored")])
def test_abandoned_attempt_accepts_late_work(device, is_submitted, expected):
    device.save_attempt()
    with time_machine.travel(datetime.now(UTC) + timedelta(days=2)):
        close_idle_attempts.run()

        summary = device.save_attempt(version=2, is_submitted=is_submitted).json

    assert summary["state"] == expected


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"question_id": uuid4()}, "questionId"),
        ({"has_recording": True}, "hasRecording"),
        ({"follow_up_index": 0}, "followUpIndex"),
        ({"text": "x" * 20_001}, "text"),
        ({"blank_texts": ["x" * 201]}, "blankTexts"),
        ({"choice": [0] * 41}, "choice"),
    ],
)
def test_invalid_response_is_reported_at_its_field(device, fields, expected_field):
    response = device.save_attempt(device.build_response(**fields))

    assert response.status_code == 422
    assert response.json["fieldErrors"][0]["path"] == f"responses.0.{expected_field}"


def test_mode_cannot_change(device):
    device.save_attempt(mode=AttemptMode.PRACTICE)

    assert device.save_attempt(mode=AttemptMode.MOCK).status_code == 409


def test_response_id_of_another_attempt_is_a_conflict(client, device):
    response = device.build_response(choice=[1])
    device.save_attempt(response)

    assert Device(client, device.item).save_attempt(response).status_code == 409


def test_unknown_revision_is_not_found(device):
    assert device.save_attempt(revision_id=uuid4()).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("GET", ""), ("GET", "/item")])
def test_attempt_of_another_learner_is_not_found(create_client, device, method, suffix):
    device.save_attempt()
    other_client = create_client(plan=Plan.FULL_1Y)

    response = other_client.open(device.url + suffix, method=method, json=device.build_json())

    assert response.status_code == 404


@pytest.mark.parametrize(("local_date", "clock_error_days"), [(date.min, 2), (date.max, -2)])
def test_extreme_local_date_is_accepted(device, local_date, clock_error_days):
    sent_at = datetime.now(UTC) + timedelta(days=clock_error_days)

    assert device.save_attempt(local_date=local_date, sent_at=sent_at).status_code == 200
