"""The one rule that decides which items a user can open."""

from datetime import UTC, datetime, timedelta
from typing import Protocol

from sqlalchemy import bindparam, select

from speakbound.accounts.models import User
from speakbound.content.enums import ItemFormat
from speakbound.database import db
from speakbound.enums import Plan, Tier
from speakbound.subscriptions.enums import AccessLevel, SubscriptionStatus
from speakbound.subscriptions.errors import PlanRequiredError
from speakbound.subscriptions.models import Subscription

LATE_SYNC_PERIOD = timedelta(days=14)

ACCESS_LEVELS_BY_PLAN = {
    Plan.FULL_1Y: AccessLevel.FULL,
    Plan.FULL_6M: AccessLevel.FULL,
    Plan.BASIC_1Y: AccessLevel.BASIC,
}
TIERS_BY_ACCESS_LEVEL: dict[AccessLevel, set[Tier]] = {
    AccessLevel.FREE: set(),
    AccessLevel.BASIC: {Tier.BASIC},
    AccessLevel.FULL: {Tier.BASIC, Tier.FULL},
}
SUBSCRIPTIONS_QUERY = select(Subscription).where(Subscription.user_id == bindparam("user_id"))


class TieredItem(Protocol):
    @property
    def tier(self) -> Tier: ...
    @property
    def format(self) -> ItemFormat | None: ...
    @property
    def is_free_sample(self) -> bool: ...


def list_subscriptions(user: User) -> list[Subscription]:
    return list(db.session.scalars(SUBSCRIPTIONS_QUERY, {"user_id": user.id}))


def grants_access(subscription: Subscription) -> bool:
    is_paid = subscription.status in (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE)
    return is_paid and datetime.now(UTC) < subscription.expires_at


def find_effective_subscription(user: User) -> Subscription | None:
    """Return the subscription that grants the most access, or else the last one to expire."""
    return max(list_subscriptions(user), key=_get_precedence, default=None)


def get_access_level(user: User) -> AccessLevel:
    return derive_access_level(user, find_effective_subscription(user))


def derive_access_level(user: User, effective_subscription: Subscription | None) -> AccessLevel:
    if user.is_editor:
        return AccessLevel.FULL
    if effective_subscription is None or not grants_access(effective_subscription):
        return AccessLevel.FREE
    return ACCESS_LEVELS_BY_PLAN[effective_subscription.plan]


def can_open_item(access_level: AccessLevel, item: TieredItem) -> bool:
    is_free = item.is_free_sample or item.format == ItemFormat.LEVEL_CHECK
    return is_free or item.tier in TIERS_BY_ACCESS_LEVEL[access_level]


def require_item_access(user: User, item: TieredItem) -> None:
    access_level = get_access_level(user)
    if not can_open_item(access_level, item):
        raise PlanRequiredError(f"access_level={access_level} does not include tier={item.tier}")


def can_score_attempt(user: User, item: TieredItem, started_at: datetime) -> bool:
    """Return whether `user` can open `item` now, or could from `started_at` until recently."""
    if can_open_item(get_access_level(user), item):
        return True
    earliest_end = max(started_at, datetime.now(UTC) - LATE_SYNC_PERIOD)
    return _had_access_during(user, item, started_at, earliest_end)


def had_access_at(user: User, item: TieredItem, instant: datetime) -> bool:
    """Return whether a subscription of `user` covered `item` at `instant`."""
    return _had_access_during(user, item, instant, instant)


def _had_access_during(user: User, item: TieredItem, start: datetime, end: datetime) -> bool:
    for subscription in list_subscriptions(user):
        access_end = _get_access_end(subscription, item)
        if access_end is not None and subscription.started_at <= start and end <= access_end:
            return True
    return False


def _get_access_end(subscription: Subscription, item: TieredItem) -> datetime | None:
    if can_open_item(ACCESS_LEVELS_BY_PLAN[subscription.plan], item):
        return subscription.expires_at
    return subscription.downgraded_at


def _get_precedence(subscription: Subscription) -> tuple[int, datetime]:
    tiers = TIERS_BY_ACCESS_LEVEL[ACCESS_LEVELS_BY_PLAN[subscription.plan]]
    return len(tiers) if grants_access(subscription) else 0, subscription.expires_at
