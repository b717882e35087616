from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from speakbound.attempts.tasks import score_awaiting_attempts
from speakbound.content import publishing
from speakbound.content.documents.question import Solution
from speakbound.enums import Tier
from tests.attempts.device import Device
from tests.factories.content import ContentItemFactory, ItemDocumentFactory, QuestionFactory
from tests.factories.subscriptions import SubscriptionFactory


@pytest.fixture
def start_before_expiry(create_client):
    """Return a function that starts an attempt offline, a day before the plan expires."""

    def start_attempt(item):
        client = create_client()
        SubscriptionFactory(
            user_id=client.user.id, expires_at=datetime.now(UTC) + timedelta(days=1)
        )
        return Device(client, item, started_at=datetime.now(UTC))

    return start_attempt


def travel_days(day_count):
    return time_machine.travel(datetime.now(UTC) + timedelta(days=day_count))


def republish_item(item, document):
    publishing.publish_item(item.id, publishing.save_draft(item.id, document, item.version).version)


def test_attempt_on_a_locked_item_is_refused(client):
    response = Device(client, ContentItemFactory(tier=Tier.FULL)).submit_attempt()

    assert (response.status_code, response.json["code"]) == (403, "plan_required")


def test_attempt_is_scored_within_14_days_of_expiry(start_before_expiry):
    device = start_before_expiry(ContentItemFactory())

    with travel_days(14):
        assert device.submit_attempt().json["state"] == "scored"


def test_attempt_started_after_expiry_is_refused(start_before_expiry):
    device = start_before_expiry(ContentItemFactory())

    with travel_days(2):
        assert device.submit_attempt(started_at=datetime.now(UTC)).status_code == 403


def test_later_attempt_is_kept_without_revealing_its_solutions(start_before_expiry):
    device = start_before_expiry(ContentItemFactory())

    with travel_days(16):
        device.submit_attempt(device.build_response(choice=[1]))
        result = device.get_result()

    assert (result["isAwaitingPlan"], len(result["responses"]), result["reviews"]) == (True, 1, [])


def test_backdated_submission_does_not_open_a_locked_item(start_before_expiry):
    device = start_before_expiry(ContentItemFactory())

    with travel_days(16):
        device.submit_attempt()

        assert device.client.get(f"{device.url}/item").status_code == 403


def test_kept_attempt_is_scored_once_a_plan_is_active(start_before_expiry):
    device = start_before_expiry(ContentItemFactory())
    with travel_days(16):
        device.submit_attempt(device.build_response(choice=[1]))

        SubscriptionFactory(user_id=device.client.user.id)

        assert device.get_result()["correctCount"] == 1


def test_kept_recording_is_evaluated_only_once_a_plan_is_active(
    start_before_expiry, speaking_item, enqueued_jobs
):
    device = start_before_expiry(speaking_item)
    recording = device.build_recording()
    with travel_days(16):
        device.submit_attempt(recording)
        device.upload_audio(recording)
        assert enqueued_jobs == []

        SubscriptionFactory(user_id=device.client.user.id)
        score_awaiting_attempts.run(str(device.client.user.id))

    assert [arguments for _, arguments in enqueued_jobs] == [(str(recording.id),)]


def test_old_attempt_gives_no_further_feedback_without_a_plan(start_before_expiry, speaking_item):
    device = start_before_expiry(speaking_item)
    device.submit_attempt()
    recording = device.build_recording()

    with travel_days(16):
        device.submit_attempt(recording)

        assert device.upload_audio(recording).status_code == 403


def test_attempt_on_a_retired_item_is_scored(device):
    publishing.retire_item(device.item.id, device.item.version)

    assert device.submit_attempt().json["state"] == "scored"


def test_retired_item_of_an_attempt_stays_viewable(device):
    publishing.retire_item(device.item.id, device.item.version)

    device.submit_attempt()

    assert device.client.get(f"{device.url}/item").json["title"] == device.item.title


def test_attempt_started_long_after_retirement_is_refused(device):
    publishing.retire_item(device.item.id, device.item.version)

    with travel_days(15):
        assert device.submit_attempt().status_code == 404


def test_edit_does_not_change_a_running_attempt(device):
    response = device.build_response(choice=[1])
    question = QuestionFactory(solutions=[Solution(answer_key=[3])])

    republish_item(device.item, ItemDocumentFactory(questions=[question]))

    assert device.submit_attempt(response).json["correctCount"] == 1


def test_attempt_is_scored_after_its_item_stops_being_free(create_client):
    item = ContentItemFactory(is_free_sample=True)
    device = Device(create_client(), item, started_at=datetime.now(UTC))

    republish_item(item, replace(item.revision.document, is_free_sample=False))

    assert device.submit_attempt().json["state"] == "scored"
