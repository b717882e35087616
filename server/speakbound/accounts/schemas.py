from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from marshmallow import validate

from speakbound.accounts.enums import IdentityProvider
from speakbound.enums import Goal, Language

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254
MAX_TOKEN_LENGTH = 8192
CODE_LENGTH = 6


def normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


EMAIL_RULES = {
    "pre_load": normalize_email,
    "validate": [validate.Length(max=MAX_EMAIL_LENGTH), validate.Email()],
}
PASSWORD_RULES = {"validate": validate.Length(max=MAX_PASSWORD_LENGTH)}
NEW_PASSWORD_RULES = {"validate": validate.Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)}
TOKEN_RULES = {"validate": validate.Length(1, MAX_TOKEN_LENGTH)}
CODE_RULES = {"validate": validate.Length(equal=CODE_LENGTH)}


@dataclass(frozen=True, kw_only=True)
class SignUpRequest:
    email: str = field(metadata=EMAIL_RULES)
    password: str = field(metadata=NEW_PASSWORD_RULES)


@dataclass(frozen=True, kw_only=True)
class LoginRequest:
    email: str = field(metadata=EMAIL_RULES)
    password: str = field(metadata=PASSWORD_RULES)


@dataclass(frozen=True, kw_only=True)
class PlatformSignInRequest:
    provider: IdentityProvider
    identity_token: str = field(metadata=TOKEN_RULES)
    # Apple only: the value whose SHA-256 digest is in the token.
    nonce: str | None = field(default=None, metadata=TOKEN_RULES)
    # Apple only: exchanged for the refresh token that account deletion revokes.
    authorization_code: str | None = field(default=None, metadata=TOKEN_RULES)


@dataclass(frozen=True, kw_only=True)
class CodeRequest:
    email: str = field(metadata=EMAIL_RULES)


@dataclass(frozen=True, kw_only=True)
class CodeConfirmation(CodeRequest):
    code: str = field(metadata=CODE_RULES)


@dataclass(frozen=True, kw_only=True)
class PasswordReset(CodeConfirmation):
    new_password: str = field(metadata=NEW_PASSWORD_RULES)


@dataclass(frozen=True, kw_only=True)
class PasswordChange:
    current_password: str = field(metadata=PASSWORD_RULES)
    new_password: str = field(metadata=NEW_PASSWORD_RULES)


@dataclass(frozen=True, kw_only=True)
class SessionTokens:
    user_id: UUID
    access_token: str
    refresh_token: str


@dataclass(frozen=True, kw_only=True)
class ProfileUpdate:
    goal: Goal
    translation_lang: Language
    exam_date: date | None = None
    target_score: float | None = None


@dataclass(frozen=True, kw_only=True)
class ProfileView:
    user_id: UUID
    email: str | None
    has_password: bool
    goal: Goal | None
    translation_lang: Language | None
    exam_date: date | None
    target_score: float | None
    is_editor: bool
    created_at: datetime
