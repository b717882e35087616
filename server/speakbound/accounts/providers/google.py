from speakbound.accounts.providers.id_tokens import IdTokenDecoder
from speakbound.accounts.providers.verifier import VerifiedIdentity
from speakbound.accounts.schemas import PlatformSignInRequest

KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS = ["https://accounts.google.com", "accounts.google.com"]


def create_google_token_decoder(audiences: list[str]) -> IdTokenDecoder:
    return IdTokenDecoder(key_set_url=KEY_SET_URL, issuers=ISSUERS, audiences=audiences)


class GoogleIdentityVerifier:
    def __init__(self, client_ids: list[str]) -> None:
        self._decoder = create_google_token_decoder(client_ids)

    def verify_identity(self, request: PlatformSignInRequest) -> VerifiedIdentity:
        claims = self._decoder.decode_token(request.identity_token)
        email = claims.get("email", "")
        # Any other address was verified once, and can have changed owner since.
        is_hosted_by_google = email.endswith("@gmail.com") or "hd" in claims
        is_verified = is_hosted_by_google and claims.get("email_verified") is True
        return VerifiedIdentity(subject=claims["sub"], email=email if is_verified else None)

    def revoke_token(self, refresh_token: str) -> None:
        """Do nothing: the server obtains no Google token."""
