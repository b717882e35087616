"""Verifies OpenID Connect ID tokens against their issuer's published keys."""

from datetime import UTC, datetime, timedelta

import requests
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from speakbound.accounts.errors import IdentityProviderUnavailableError, InvalidIdentityTokenError
from speakbound.serialization import JsonObject

ALGORITHMS = ["RS256"]
LEEWAY_SECONDS = 60
TIMEOUT_SECONDS = 5
KEY_SET_MAX_AGE = timedelta(hours=1)
# Limits the reloads that tokens with an unknown key id can cause.
KEY_SET_MIN_AGE = timedelta(minutes=1)


class IdTokenDecoder:
    def __init__(self, *, key_set_url: str, issuers: list[str], audiences: list[str]) -> None:
        self._key_set_url = key_set_url
        self._issuers = issuers
        self._audiences = audiences
        self._key_set: KeySet | None = None
        self._fetched_at = datetime.min.replace(tzinfo=UTC)

    def decode_token(self, token: str, nonce: str | None = None) -> JsonObject:
        """Return the claims of `token`. Its nonce claim is checked only if `nonce` is given."""
        try:
            decoded = self._verify_signature(token)
            # No client_id parameter: Google's Android tokens name different clients in aud and azp.
            claims = CodeIDToken(
                decoded.claims,
                decoded.header,
                options={
                    "iss": {"essential": True, "values": [*self._issuers]},
                    "aud": {"essential": True, "values": [*self._audiences]},
                },
                params={"nonce": nonce},
            )
            claims.validate(leeway=LEEWAY_SECONDS)
        except (JoseError, ValueError) as error:
            raise InvalidIdentityTokenError(f"The identity token is invalid: {error}") from error
        return dict(claims)

    def _verify_signature(self, token: str) -> jwt.Token:
        try:
            return jwt.decode(token, self._get_key_set(KEY_SET_MAX_AGE), ALGORITHMS)
        except InvalidKeyIdError:
            return jwt.decode(token, self._get_key_set(KEY_SET_MIN_AGE), ALGORITHMS)

    def _get_key_set(self, max_age: timedelta) -> KeySet:
        now = datetime.now(UTC)
        if self._key_set is None or now - self._fetched_at > max_age:
            self._key_set = self._fetch_key_set()
            self._fetched_at = now
        return self._key_set

    def _fetch_key_set(self) -> KeySet:
        try:
            response = requests.get(self._key_set_url, timeout=TIMEOUT_SECONDS)
            response.raise_for_status()
            return KeySet.import_key_set(response.json())
        except requests.RequestException as error:
            raise IdentityProviderUnavailableError(f"Cannot read {self._key_set_url}") from error
