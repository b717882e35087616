from dataclasses import dataclass
from typing import Protocol

from speakbound.accounts.schemas import PlatformSignInRequest


@dataclass(frozen=True, kw_only=True)
class VerifiedIdentity:
    subject: str
    # Null unless the provider guarantees that the subject controls the address.
    email: str | None
    refresh_token: str | None = None


class IdentityVerifier(Protocol):
    """Both methods can raise IdentityProviderUnavailableError."""

    def verify_identity(self, request: PlatformSignInRequest) -> VerifiedIdentity:
        """Raises InvalidIdentityTokenError."""

    def revoke_token(self, refresh_token: str) -> None: ...
