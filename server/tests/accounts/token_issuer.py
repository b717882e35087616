import time
from functools import cache

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey


@cache
def get_rsa_key(key_id):
    return RSAKey.generate_key(2048, {"kid": key_id})


class FakeTokenIssuer:
    """Signs ID tokens and publishes its key at `key_set_url`."""

    def __init__(self, http_mock, key_set_url, **default_claims):
        self.key = get_rsa_key("current")
        self.default_claims = default_claims
        self.http_mock = http_mock
        self.key_set_url = key_set_url
        self.publish_key()

    def publish_key(self):
        key_set = KeySet([self.key]).as_dict(private=False)
        self.http_mock.upsert("GET", self.key_set_url, json=key_set)

    def create_token(self, signing_key=None, **claims):
        now = int(time.time())
        payload = {"sub": "subject-1", "iat": now, "exp": now + 600} | self.default_claims | claims
        return jwt.encode({"alg": "RS256", "kid": self.key.kid}, payload, signing_key or self.key)
