from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from speakbound.enums import Plan
from speakbound.subscriptions.enums import SubscriptionStatus
from speakbound.subscriptions.errors import InvalidReceiptError

PRODUCT_IDS_BY_PLAN = {plan: f"speakbound.{plan.lower()}" for plan in Plan}
PLANS_BY_PRODUCT_ID = {product_id: plan for plan, product_id in PRODUCT_IDS_BY_PLAN.items()}


@dataclass(frozen=True, kw_only=True)
class PurchaseReference:
    store_tx_id: str
    is_sandbox: bool = False


@dataclass(frozen=True, kw_only=True)
class StorePurchase(PurchaseReference):
    plan: Plan
    status: SubscriptionStatus
    started_at: datetime
    expires_at: datetime
    is_auto_renewing: bool
    # The user id that the app attached to the purchase.
    buyer_id: UUID | None
    replaced_store_tx_id: str | None = None
    is_acknowledged: bool = True


class StoreVerifier(Protocol):
    """Receipts and notifications only identify a purchase; its state always comes from the store.

    A stale receipt, and a repeated or reordered notification, therefore change nothing. Every
    method can raise StoreUnavailableError.
    """

    def verify_receipt(self, receipt: str) -> PurchaseReference:
        """Raises InvalidReceiptError."""

    def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> PurchaseReference | None:
        """Return None if `payload` names no subscription. Raises InvalidNotificationError."""

    def fetch_purchase(self, reference: PurchaseReference) -> StorePurchase:
        """Raises InvalidReceiptError unless `reference` is a paid purchase of a plan."""

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Tell the store that `purchase` was delivered."""


def get_plan(product_id: str | None) -> Plan:
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidReceiptError(f"product_id={product_id} is not a plan")
    return PLANS_BY_PRODUCT_ID[product_id]
