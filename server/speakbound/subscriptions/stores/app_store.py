from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from requests import RequestException

from speakbound.config import APPLICATION_ID
from speakbound.subscriptions.enums import SubscriptionStatus
from speakbound.subscriptions.errors import (
    InvalidNotificationError,
    InvalidReceiptError,
    StoreUnavailableError,
)
from speakbound.subscriptions.stores.verifier import PurchaseReference, StorePurchase, get_plan

T = TypeVar("T")

# App Review buys in the sandbox against the production server. The sandbox is tried first because
# its notifications have no app id, which the production verifier reports as a wrong app. The
# library's other environments skip signature verification.
ENVIRONMENTS = (Environment.SANDBOX, Environment.PRODUCTION)
PAID_STATUSES: dict[Status | None, SubscriptionStatus] = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.GRACE,
}


@dataclass(frozen=True, kw_only=True)
class AppStoreSettings:
    app_apple_id: int
    issuer_id: str
    key_id: str
    private_key: bytes
    root_certificates: list[bytes]


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._data_verifiers = [
            SignedDataVerifier(
                root_certificates=settings.root_certificates,
                enable_online_checks=True,
                environment=environment,
                bundle_id=APPLICATION_ID,
                app_apple_id=settings.app_apple_id,
            )
            for environment in ENVIRONMENTS
        ]
        self._clients = {
            environment: AppStoreServerAPIClient(
                settings.private_key,
                settings.key_id,
                settings.issuer_id,
                APPLICATION_ID,
                environment,
            )
            for environment in ENVIRONMENTS
        }

    def verify_receipt(self, receipt: str) -> PurchaseReference:
        transaction = self._decode(SignedDataVerifier.verify_and_decode_signed_transaction, receipt)
        return PurchaseReference(
            store_tx_id=_require_field(transaction.originalTransactionId),
            is_sandbox=transaction.environment == Environment.SANDBOX,
        )

    def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> PurchaseReference | None:
        try:
            data = self._decode(SignedDataVerifier.verify_and_decode_notification, payload).data
            if data is None or data.signedTransactionInfo is None:
                return None
            return self.verify_receipt(data.signedTransactionInfo)
        except InvalidReceiptError as error:
            raise InvalidNotificationError(str(error)) from error

    def fetch_purchase(self, reference: PurchaseReference) -> StorePurchase:
        latest = self._fetch_latest_transaction(reference)
        transaction = self._decode(
            SignedDataVerifier.verify_and_decode_signed_transaction, latest.signedTransactionInfo
        )
        renewal = self._decode(
            SignedDataVerifier.verify_and_decode_renewal_info, latest.signedRenewalInfo
        )
        period_end = max(
            _require_field(transaction.expiresDate), renewal.gracePeriodExpiresDate or 0
        )
        return StorePurchase(
            store_tx_id=reference.store_tx_id,
            is_sandbox=reference.is_sandbox,
            plan=get_plan(transaction.productId),
            status=PAID_STATUSES.get(latest.status, SubscriptionStatus.EXPIRED),
            started_at=_parse_timestamp(_require_field(transaction.originalPurchaseDate)),
            expires_at=_parse_timestamp(transaction.revocationDate or period_end),
            is_auto_renewing=renewal.autoRenewStatus == AutoRenewStatus.ON,
            buyer_id=UUID(transaction.appAccountToken) if transaction.appAccountToken else None,
        )

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Do nothing: the app finishes App Store transactions."""

    def _fetch_latest_transaction(self, reference: PurchaseReference) -> LastTransactionsItem:
        environment = Environment.SANDBOX if reference.is_sandbox else Environment.PRODUCTION
        try:
            response = self._clients[environment].get_all_subscription_statuses(
                reference.store_tx_id
            )
        except APIException as error:
            message = f"App Store status={error.http_status_code} code={error.raw_api_error}"
            is_unknown = error.api_error == APIError.TRANSACTION_ID_NOT_FOUND
            if is_unknown or error.http_status_code == HTTPStatus.BAD_REQUEST:
                raise InvalidReceiptError(message) from error
            raise StoreUnavailableError(message) from error
        except RequestException as error:
            raise StoreUnavailableError("The App Store is unreachable.") from error

        for group in response.data or []:
            for transaction in group.lastTransactions or []:
                if transaction.originalTransactionId == reference.store_tx_id:
                    return transaction
        raise InvalidReceiptError(f"store_tx_id={reference.store_tx_id} is not a subscription")

    def _decode(self, verify: Callable[[SignedDataVerifier, str], T], signed_data: str | None) -> T:
        """Apply `verify` to `signed_data` in the environment that signed it."""
        for data_verifier in self._data_verifiers:
            try:
                return verify(data_verifier, _require_field(signed_data))
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unreachable.") from error
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise InvalidReceiptError(str(error)) from error
        raise InvalidReceiptError("The environment is neither Production nor Sandbox.")


def _require_field(value: T | None) -> T:
    if value is None:
        raise InvalidReceiptError("The App Store's data lacks a field of a subscription.")
    return value


def _parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
