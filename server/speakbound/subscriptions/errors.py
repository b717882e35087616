from http import HTTPStatus

from speakbound.errors import ApiError


class PlanRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "plan_required"


class InvalidReceiptError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_receipt"


class PurchaseOwnerMismatchError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "purchase_owner_mismatch"


class InvalidNotificationError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_notification"


class StoreUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "store_unavailable"
