from speakbound.accounts.models import User
from speakbound.subscriptions.access import (
    derive_access_level,
    find_effective_subscription,
    grants_access,
)
from speakbound.subscriptions.enums import SubscriptionStatus
from speakbound.subscriptions.schemas import SubscriptionView


def get_status(user: User) -> SubscriptionView:
    subscription = find_effective_subscription(user)
    access_level = derive_access_level(user, subscription)
    if subscription is None:
        return SubscriptionView(status=SubscriptionStatus.NONE, access_level=access_level)
    return SubscriptionView(
        status=subscription.status if grants_access(subscription) else SubscriptionStatus.EXPIRED,
        access_level=access_level,
        plan=subscription.plan,
        store=subscription.store,
        expires_at=subscription.expires_at,
        is_auto_renewing=subscription.is_auto_renewing,
    )
