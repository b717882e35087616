"""Single-use codes that are mailed to confirm a password reset or an account deletion."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask import render_template

from speakbound.accounts.enums import CodePurpose
from speakbound.accounts.errors import InvalidCodeError
from speakbound.accounts.models import User, VerificationCode
from speakbound.accounts.schemas import CODE_LENGTH, CodeConfirmation
from speakbound.accounts.users import find_user_by_email
from speakbound.config import get_config
from speakbound.database import db
from speakbound.jobs import enqueue_job
from speakbound.services import get_services

CODE_LIFETIME_MINUTES = 15
MAX_FAILURE_COUNT = 5
ACTIONS_BY_PURPOSE = {
    CodePurpose.PASSWORD_RESET: "reset your Speakbound password",
    CodePurpose.ACCOUNT_DELETION: "delete your Speakbound account",
}


def request_code(email: str, purpose: CodePurpose) -> None:
    user = find_user_by_email(email)
    if user is not None:
        enqueue_job("accounts.send_code", str(user.id), purpose.value)


def send_code(user_id: UUID, purpose: CodePurpose) -> None:
    """Replace the user's code and mail it. The worker generates it, so no broker stores it."""
    user = db.session.get(User, user_id)
    if user is None or user.email is None:
        return
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    db.session.merge(
        VerificationCode(
            user_id=user.id,
            purpose=purpose,
            digest=compute_code_digest(code),
            failure_count=0,
            expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    db.session.commit()
    action = ACTIONS_BY_PURPOSE[purpose]
    body = render_template(
        "accounts/code.txt", action=action, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    get_services().mailer.send_mail(user.email, f"Your code to {action}", body)


def consume_code(confirmation: CodeConfirmation, purpose: CodePurpose) -> User:
    """Delete the code and return its user. The caller commits. Raises InvalidCodeError."""
    error = InvalidCodeError("The code is incorrect, used or expired.")
    user = find_user_by_email(confirmation.email)
    if user is None:
        raise error
    stored_code = db.session.get(VerificationCode, (user.id, purpose), with_for_update=True)
    if stored_code is None or not _is_usable(stored_code):
        raise error
    if not hmac.compare_digest(stored_code.digest, compute_code_digest(confirmation.code)):
        stored_code.failure_count += 1
        db.session.commit()
        raise error
    db.session.delete(stored_code)
    return user


def _is_usable(code: VerificationCode) -> bool:
    return code.failure_count < MAX_FAILURE_COUNT and datetime.now(UTC) < code.expires_at


def compute_code_digest(code: str) -> str:
    return hmac.digest(get_config().secret_key.encode(), code.encode(), "sha256").hex()
