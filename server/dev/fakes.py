"""Accept the receipts and identity tokens that the app's fakes in dev/services produce."""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

from speakbound.accounts.enums import IdentityProvider
from speakbound.accounts.errors import InvalidIdentityTokenError
from speakbound.accounts.mailer import Mailer
from speakbound.accounts.providers.verifier import VerifiedIdentity
from speakbound.accounts.schemas import PlatformSignInRequest
from speakbound.enums import Plan
from speakbound.services import Services
from speakbound.subscriptions.enums import Store, SubscriptionStatus
from speakbound.subscriptions.errors import InvalidNotificationError, InvalidReceiptError
from speakbound.subscriptions.stores.verifier import PurchaseReference, StorePurchase

DURATIONS_BY_PLAN = {
    Plan.FULL_1Y: timedelta(days=365),
    Plan.FULL_6M: timedelta(days=182),
    Plan.BASIC_1Y: timedelta(days=365),
}
IDENTITY_TOKEN_PATTERN = re.compile(r"sandbox:(?P<email>\S{1,64}@\S{1,64})")


def create_fake_services(mailer: Mailer) -> Services:
    return Services(
        mailer=mailer,
        identity_verifiers=dict.fromkeys(IdentityProvider, FakeIdentityVerifier()),
        store_verifiers=dict.fromkeys(Store, FakeStoreVerifier()),
    )


def create_receipt(plan: Plan, buyer_id: UUID, purchased_at: datetime) -> str:
    return f"sandbox:{plan}:{buyer_id}:{int(purchased_at.timestamp() * 1000)}"


class FakeStoreVerifier:
    """A receipt is `sandbox:<plan>:<buyer id>:<purchase time in milliseconds>`."""

    def verify_receipt(self, receipt: str) -> PurchaseReference:
        return PurchaseReference(store_tx_id=receipt, is_sandbox=True)

    def verify_notification(self, payload: str, bearer_token: str | None) -> PurchaseReference:
        raise InvalidNotificationError("The fake store sends no notifications.")

    def fetch_purchase(self, reference: PurchaseReference) -> StorePurchase:
        try:
            _, plan_name, buyer, milliseconds = reference.store_tx_id.split(":")
            plan, buyer_id = Plan(plan_name), UUID(buyer)
            started_at = datetime.fromtimestamp(int(milliseconds) / 1000, UTC)
        except ValueError as error:
            raise InvalidReceiptError(f"Not a sandbox receipt: {error}") from error
        expires_at = started_at + DURATIONS_BY_PLAN[plan]
        is_active = datetime.now(UTC) < expires_at
        return StorePurchase(
            store_tx_id=reference.store_tx_id,
            is_sandbox=True,
            plan=plan,
            status=SubscriptionStatus.ACTIVE if is_active else SubscriptionStatus.EXPIRED,
            started_at=started_at,
            expires_at=expires_at,
            is_auto_renewing=is_active,
            buyer_id=buyer_id,
        )

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Do nothing: the fake store refunds no purchase."""


class FakeIdentityVerifier:
    def verify_identity(self, request: PlatformSignInRequest) -> VerifiedIdentity:
        match = IDENTITY_TOKEN_PATTERN.fullmatch(request.identity_token)
        if match is None:
            raise InvalidIdentityTokenError("identityToken must be sandbox:<email>")
        return VerifiedIdentity(subject=match["email"], email=match["email"])

    def revoke_token(self, refresh_token: str) -> None:
        """Do nothing: the fake provider issues no refresh token."""
