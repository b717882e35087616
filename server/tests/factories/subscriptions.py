from datetime import UTC, datetime, timedelta

import factory

from speakbound.enums import Plan
from speakbound.subscriptions.enums import Store, SubscriptionStatus
from speakbound.subscriptions.models import Subscription
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory


class SubscriptionFactory(ModelFactory):
    class Meta:
        model = Subscription

    user_id = factory.LazyFunction(lambda: UserFactory().id)
    store = Store.APP_STORE
    store_tx_id = factory.Sequence(lambda index: f"transaction-{index}")
    plan = Plan.FULL_1Y
    status = SubscriptionStatus.ACTIVE
    expires_at = factory.LazyFunction(lambda: datetime.now(UTC) + timedelta(days=180))
    started_at = factory.LazyAttribute(lambda row: row.expires_at - timedelta(days=365))
