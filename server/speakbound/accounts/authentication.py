"""Resolves a bearer token to its user. Every token refusal is a 401."""

from uuid import UUID

import flask_jwt_extended
from flask import Response
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import select

from speakbound.accounts.errors import AccountDeletedError, EditorRequiredError, InvalidTokenError
from speakbound.accounts.models import AuthSession, User
from speakbound.accounts.sessions import SESSION_ID_CLAIM
from speakbound.database import db
from speakbound.errors import ErrorBody, create_error_response
from speakbound.serialization import JsonObject


def register_token_callbacks(manager: flask_jwt_extended.JWTManager) -> None:
    manager.user_lookup_loader(_load_user)
    manager.unauthorized_loader(_reject_token)
    manager.invalid_token_loader(_reject_token)
    manager.expired_token_loader(_reject_expired_token)
    manager.user_lookup_error_loader(_reject_revoked_token)


def get_current_user() -> User:
    """Return the caller of a route decorated with `jwt_required`."""
    user: User = flask_jwt_extended.get_current_user()
    return user


def get_current_session_id() -> UUID:
    return UUID(flask_jwt_extended.get_jwt()[SESSION_ID_CLAIM])


def require_editor() -> User:
    """Verify the request's access token and return its user, who must be an editor."""
    flask_jwt_extended.verify_jwt_in_request()
    user = get_current_user()
    if not user.is_editor:
        raise EditorRequiredError(f"user_id={user.id} is not an editor")
    return user


def authenticate_access_token(token: str) -> User:
    """Return the user of a `token` that did not arrive in a header. Raises InvalidTokenError."""
    try:
        claims = flask_jwt_extended.decode_token(token)
    except (JWTExtendedException, PyJWTError) as error:
        raise InvalidTokenError(str(error)) from error
    if claims["type"] != "access":
        raise InvalidTokenError(f"Expected an access token, got type={claims['type']}")
    user = _load_user({}, claims)
    if user is None:
        raise InvalidTokenError("The session is revoked.")
    return user


def _load_user(_header: JsonObject, claims: JsonObject) -> User | None:
    return db.session.scalar(
        select(User).join(AuthSession).where(AuthSession.id == UUID(claims[SESSION_ID_CLAIM]))
    )


def _reject_token(reason: str) -> Response:
    return create_error_response(
        InvalidTokenError.status, ErrorBody(InvalidTokenError.code, reason)
    )


def _reject_expired_token(_header: JsonObject, _claims: JsonObject) -> Response:
    return _reject_token("The token has expired.")


def _reject_revoked_token(_header: JsonObject, claims: JsonObject) -> Response:
    user = db.session.get(User, UUID(claims["sub"]))
    if user is None or user.deleted_at is not None:
        body = ErrorBody(AccountDeletedError.code, "The account is deleted.")
        return create_error_response(AccountDeletedError.status, body)
    return _reject_token("The session is revoked.")
