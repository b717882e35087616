from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from speakbound.enums import Plan, Tier
from speakbound.subscriptions.access import can_score_attempt, get_access_level, had_access_at
from speakbound.subscriptions.enums import AccessLevel, SubscriptionStatus
from tests.factories.accounts import UserFactory
from tests.factories.content import ItemDocumentFactory
from tests.factories.subscriptions import SubscriptionFactory

FULL_TIER_ITEM = ItemDocumentFactory(tier=Tier.FULL)


def subtract_days(day_count):
    return datetime.now(UTC) - timedelta(days=day_count)


@pytest.fixture
def user(app):
    return UserFactory()


def test_learner_without_a_plan_has_status_none(create_client):
    status = create_client().get("/subscriptions/status").json

    assert (status["status"], status["accessLevel"]) == ("none", "free")


def test_plan_expires_at_its_expiry_without_a_notification(create_client):
    client = create_client()
    subscription = SubscriptionFactory(user_id=client.user.id)

    with time_machine.travel(subscription.expires_at):
        status = client.get("/subscriptions/status").json

    assert (status["status"], status["accessLevel"]) == ("expired", "free")


def test_grace_keeps_access(user):
    SubscriptionFactory(user_id=user.id, status=SubscriptionStatus.GRACE)

    assert get_access_level(user) == AccessLevel.FULL


def test_full_plan_outranks_a_longer_basic_plan(user):
    SubscriptionFactory(user_id=user.id, plan=Plan.BASIC_1Y)
    SubscriptionFactory(user_id=user.id, plan=Plan.FULL_6M, expires_at=subtract_days(-1))

    assert get_access_level(user) == AccessLevel.FULL


def test_basic_plan_outranks_an_expired_full_plan(user):
    SubscriptionFactory(user_id=user.id, plan=Plan.BASIC_1Y)
    SubscriptionFactory(user_id=user.id, plan=Plan.FULL_6M, expires_at=subtract_days(1))

    assert get_access_level(user) == AccessLevel.BASIC


@pytest.mark.parametrize(
    ("days_since_start", "days_since_expiry", "expected"),
    [(20, 13, True), (20, 15, False), (1, 2, False), (400, 2, False)],
    ids=["within 14 days", "after 14 days", "started after expiry", "started before purchase"],
)
def test_late_attempt_is_scored_only_within_the_late_sync_period(
    user, days_since_start, days_since_expiry, expected
):
    SubscriptionFactory(user_id=user.id, expires_at=subtract_days(days_since_expiry))

    assert can_score_attempt(user, FULL_TIER_ITEM, subtract_days(days_since_start)) == expected


def test_basic_plan_never_gave_access_to_a_full_tier_item(user):
    SubscriptionFactory(user_id=user.id, plan=Plan.BASIC_1Y)

    assert not had_access_at(user, FULL_TIER_ITEM, subtract_days(1))
