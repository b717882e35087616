from http import HTTPStatus

from speakbound.errors import ApiError


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"


class EditorRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "editor_required"


class EmailTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "email_taken"


class InvalidCodeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_code"


class InvalidIdentityTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_identity_token"


class IdentityProviderUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "identity_provider_unavailable"


class AccountDeletedError(ApiError):
    """Tells a phone that is still signed in to erase its copy of the account's data."""

    status = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"
