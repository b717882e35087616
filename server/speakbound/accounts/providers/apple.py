import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from hashlib import sha256

import requests
from joserfc import jwt
from joserfc.jwk import ECKey

from speakbound.accounts.errors import IdentityProviderUnavailableError, InvalidIdentityTokenError
from speakbound.accounts.providers.id_tokens import TIMEOUT_SECONDS, IdTokenDecoder
from speakbound.accounts.providers.verifier import VerifiedIdentity
from speakbound.accounts.schemas import PlatformSignInRequest
from speakbound.config import APPLICATION_ID

logger = logging.getLogger(__name__)

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class AppleSignInSettings:
    team_id: str
    key_id: str
    private_key: bytes


class AppleIdentityVerifier:
    def __init__(self, settings: AppleSignInSettings) -> None:
        self._settings = settings
        self._signing_key = ECKey.import_key(settings.private_key)
        self._decoder = IdTokenDecoder(
            key_set_url=f"{ISSUER}/auth/keys", issuers=[ISSUER], audiences=[APPLICATION_ID]
        )

    def verify_identity(self, request: PlatformSignInRequest) -> VerifiedIdentity:
        if request.nonce is None:
            raise InvalidIdentityTokenError("nonce is required for provider=apple")
        nonce_digest = sha256(request.nonce.encode()).hexdigest()
        claims = self._decoder.decode_token(request.identity_token, nonce_digest)
        # Apple sends this claim as a Boolean or as a string.
        is_verified = claims.get("email_verified") in (True, "true")
        code = request.authorization_code
        return VerifiedIdentity(
            subject=claims["sub"],
            email=claims.get("email") if is_verified else None,
            refresh_token=self._fetch_refresh_token(code) if code else None,
        )

    def revoke_token(self, refresh_token: str) -> None:
        self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def _fetch_refresh_token(self, code: str) -> str | None:
        try:
            response = self._post_form("/auth/token", code=code, grant_type="authorization_code")
        except IdentityProviderUnavailableError:
            # Only deletion needs the refresh token, so the sign-in continues.
            logger.exception("The authorization code was not exchanged")
            return None
        return str(response.json()["refresh_token"])

    def _post_form(self, path: str, **fields: str) -> requests.Response:
        credentials = {"client_id": APPLICATION_ID, "client_secret": self._create_client_secret()}
        try:
            response = requests.post(ISSUER + path, credentials | fields, timeout=TIMEOUT_SECONDS)
            response.raise_for_status()
        except requests.RequestException as error:
            raise IdentityProviderUnavailableError(f"POST {ISSUER}{path} failed") from error
        return response

    def _create_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._settings.team_id,
            "sub": APPLICATION_ID,
            "aud": ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode({"alg": "ES256", "kid": self._settings.key_id}, claims, self._signing_key)
