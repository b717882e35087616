from dataclasses import dataclass, field
from datetime import datetime

from marshmallow import EXCLUDE, validate

from speakbound.enums import Plan
from speakbound.subscriptions.enums import AccessLevel, Store, SubscriptionStatus

MAX_RECEIPT_LENGTH = 20_000


@dataclass(frozen=True, kw_only=True)
class StoreReceipt:
    store: Store
    # A StoreKit 2 signed transaction, or a Google Play purchase token.
    receipt: str = field(metadata={"validate": validate.Length(1, MAX_RECEIPT_LENGTH)})


@dataclass(frozen=True, kw_only=True)
class SubscriptionView:
    status: SubscriptionStatus
    access_level: AccessLevel
    plan: Plan | None = None
    store: Store | None = None
    expires_at: datetime | None = None
    is_auto_renewing: bool = False


@dataclass(frozen=True, kw_only=True)
class AppStoreNotification:
    signed_payload: str

    class Meta:
        unknown = EXCLUDE


@dataclass(frozen=True, kw_only=True)
class PubSubMessage:
    # A real-time developer notification, as JSON in Base64.
    data: str

    class Meta:
        unknown = EXCLUDE


@dataclass(frozen=True, kw_only=True)
class GooglePlayNotification:
    message: PubSubMessage

    class Meta:
        unknown = EXCLUDE
