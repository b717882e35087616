"""Copies the state of a purchase from its store to the database."""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from speakbound.accounts.models import User
from speakbound.database import db
from speakbound.enums import Plan
from speakbound.jobs import enqueue_job
from speakbound.locks import acquire_transaction_lock
from speakbound.services import get_services
from speakbound.subscriptions.access import grants_access
from speakbound.subscriptions.enums import Store, SubscriptionStatus
from speakbound.subscriptions.errors import (
    InvalidReceiptError,
    PurchaseOwnerMismatchError,
    StoreUnavailableError,
)
from speakbound.subscriptions.models import Subscription
from speakbound.subscriptions.schemas import StoreReceipt, SubscriptionView
from speakbound.subscriptions.status import get_status
from speakbound.subscriptions.stores.verifier import PurchaseReference, StorePurchase, StoreVerifier

logger = logging.getLogger(__name__)

# The stores renew shortly before expiry, so a refresh in this window leaves no gap in access.
REFRESH_WINDOW = timedelta(hours=1)


def verify_receipt(user: User, request: StoreReceipt) -> SubscriptionView:
    reference = _get_verifier(request.store).verify_receipt(request.receipt)
    _sync_purchase(request.store, reference, claimant=user)
    return get_status(user)


def process_notification(store: Store, payload: str, bearer_token: str | None = None) -> None:
    reference = _get_verifier(store).verify_notification(payload, bearer_token)
    if reference is None:
        return
    try:
        _sync_purchase(store, reference)
    except InvalidReceiptError as error:
        # An error response would make the store resend a notification that can never apply.
        logger.info("Ignored a notification from store=%s: %s", store, error)


def enqueue_expiring_refreshes() -> None:
    """Cover renewals whose notification was lost."""
    query = select(Subscription.id).where(
        Subscription.status.in_([SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE]),
        Subscription.expires_at < datetime.now(UTC) + REFRESH_WINDOW,
    )
    for subscription_id in db.session.scalars(query):
        enqueue_job("subscriptions.refresh_subscription", str(subscription_id))


def refresh_subscription(subscription_id: UUID) -> None:
    subscription = db.session.get(Subscription, subscription_id)
    if subscription is None:
        return
    reference = PurchaseReference(
        store_tx_id=subscription.store_tx_id, is_sandbox=subscription.is_sandbox
    )
    try:
        _sync_purchase(subscription.store, reference)
    except StoreUnavailableError as error:
        logger.warning("subscription_id=%s keeps its last status: %s", subscription_id, error)
    except InvalidReceiptError:
        _expire_subscription(subscription, datetime.now(UTC))
        db.session.commit()


def _get_verifier(store: Store) -> StoreVerifier:
    verifier = get_services().store_verifiers.get(store)
    if verifier is None:
        raise StoreUnavailableError(f"store={store} is not configured")
    return verifier


def _sync_purchase(
    store: Store, reference: PurchaseReference, claimant: User | None = None
) -> None:
    verifier = _get_verifier(store)
    # Held from before the fetch, so that an older state cannot overwrite a newer one.
    acquire_transaction_lock(f"purchase:{reference.store_tx_id}")
    purchase = verifier.fetch_purchase(reference)
    subscription = _find_subscription(store, store_tx_id=purchase.store_tx_id)

    owner = _find_owner(purchase, subscription) or claimant
    if owner is None:
        return
    if claimant is not None and owner.id != claimant.id:
        raise PurchaseOwnerMismatchError("The purchase belongs to another account.")

    subscription = subscription or Subscription(store=store, plan=purchase.plan)
    subscription.user_id = owner.id
    _copy_purchase(purchase, subscription)
    db.session.add(subscription)
    _expire_replaced_subscriptions(subscription)
    db.session.commit()

    if not grants_access(subscription):
        return

    enqueue_job("attempts.score_awaiting_attempts", str(owner.id))
    if not purchase.is_acknowledged:
        try:
            verifier.acknowledge_purchase(purchase)
        except StoreUnavailableError as error:
            # The store resends a failed notification, and a claimant's app also acknowledges.
            if claimant is None:
                raise
            logger.warning("subscription_id=%s is unacknowledged: %s", subscription.id, error)


def _find_subscription(store: Store, **column_values: str) -> Subscription | None:
    query = select(Subscription).filter_by(store=store, **column_values)
    return db.session.scalar(query.execution_options(populate_existing=True))


def _find_owner(purchase: StorePurchase, subscription: Subscription | None) -> User | None:
    """Return the buyer or, if that account is deleted, the account that restored the purchase."""
    for user_id in (purchase.buyer_id, subscription.user_id if subscription else None):
        user = db.session.get(User, user_id) if user_id else None
        if user is not None and user.deleted_at is None:
            return user
    return None


def _copy_purchase(purchase: StorePurchase, subscription: Subscription) -> None:
    now = datetime.now(UTC)
    if purchase.plan == Plan.BASIC_1Y and subscription.plan != Plan.BASIC_1Y:
        subscription.downgraded_at = min(subscription.expires_at, now)
    subscription.store_tx_id = purchase.store_tx_id
    subscription.plan = purchase.plan
    subscription.status = purchase.status
    subscription.started_at = purchase.started_at
    subscription.expires_at = purchase.expires_at
    subscription.is_auto_renewing = purchase.is_auto_renewing
    subscription.is_sandbox = purchase.is_sandbox
    subscription.replaced_store_tx_id = purchase.replaced_store_tx_id
    if purchase.status == SubscriptionStatus.EXPIRED:
        _expire_subscription(subscription, now)


def _expire_replaced_subscriptions(subscription: Subscription) -> None:
    """Google can report both tokens of a plan change as active, and either can arrive first."""
    store = subscription.store
    if subscription.replaced_store_tx_id is not None:
        predecessor = _find_subscription(store, store_tx_id=subscription.replaced_store_tx_id)
        if predecessor is not None:
            _expire_subscription(predecessor, subscription.started_at)
    successor = _find_subscription(store, replaced_store_tx_id=subscription.store_tx_id)
    if successor is not None:
        _expire_subscription(subscription, successor.started_at)


def _expire_subscription(subscription: Subscription, latest_expiry: datetime) -> None:
    subscription.status = SubscriptionStatus.EXPIRED
    subscription.expires_at = min(subscription.expires_at, latest_expiry)
