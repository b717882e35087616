"""Route decorators. Limits are strict per account and loose per address, which a school shares."""

from hashlib import sha256
from http import HTTPStatus

from flask import Response, request
from flask_jwt_extended import get_jwt_identity
from flask_limiter.util import get_remote_address

from speakbound.accounts.schemas import normalize_email
from speakbound.extensions import limiter


def get_user_key() -> str:
    """Return the key of a per-user limit, whose decorator must come after `jwt_required`."""
    return str(get_jwt_identity())


def _get_email_key() -> str:
    body = request.get_json(silent=True) or request.form
    email = normalize_email(body.get("email")) if isinstance(body, dict) else None
    # Hashed, so that Redis stores no address.
    return sha256(ascii(email).encode()).hexdigest()


def _get_email_and_address_key() -> str:
    return f"{_get_email_key()}/{get_remote_address()}"


def _is_unauthorized(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


limit_by_address = limiter.limit("1000 per 10 minutes")
# Failures from one address do not lock the account's owner out at another.
limit_login_failures_by_email_and_address = limiter.limit(
    "10 per 15 minutes", key_func=_get_email_and_address_key, deduct_when=_is_unauthorized
)
limit_login_failures_by_email = limiter.limit(
    "100 per hour", key_func=_get_email_key, deduct_when=_is_unauthorized
)
limit_code_requests = limiter.limit("5 per hour; 10 per day", key_func=_get_email_key)
limit_password_changes = limiter.limit("10 per 15 minutes", key_func=get_user_key)
limit_receipts = limiter.limit("60 per 10 minutes", key_func=get_user_key)
limit_attempt_saves = limiter.limit("120 per minute", key_func=get_user_key)
limit_uploads = limiter.limit("200 per 10 minutes", key_func=get_user_key)
limit_card_uploads = limiter.limit("600 per 10 minutes", key_func=get_user_key)
