import pytest

from dev.settings import DEFAULT_ENVIRONMENT
from speakbound.config import ConfigError
from speakbound.production import (
    create_identity_verifiers,
    create_production_app,
    create_store_verifiers,
)

ENVIRONMENT = DEFAULT_ENVIRONMENT | {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "MAIL_SERVER": "smtp.example.com",
    "MAIL_SENDER": "accounts@example.com",
}


@pytest.mark.parametrize("variable_name", ENVIRONMENT)
def test_missing_variable_is_named(variable_name):
    with pytest.raises(ConfigError, match=f"{variable_name} is not set"):
        create_production_app(ENVIRONMENT | {variable_name: ""})


@pytest.mark.parametrize(
    "secret_key", ["0123456789abcdef", "ab" * 32, DEFAULT_ENVIRONMENT["SECRET_KEY"]]
)
def test_weak_secret_is_refused(secret_key):
    with pytest.raises(ConfigError, match="SECRET_KEY must be"):
        create_production_app(ENVIRONMENT | {"SECRET_KEY": secret_key})


def test_services_without_variables_have_no_verifier():
    assert create_identity_verifiers(ENVIRONMENT) == create_store_verifiers(ENVIRONMENT) == {}


def test_partly_configured_store_is_refused():
    with pytest.raises(ConfigError, match="APP_STORE_ISSUER_ID is not set"):
        create_store_verifiers({"APP_STORE_APP_ID": "1234"})


def test_unreadable_key_file_is_named(tmp_path):
    with pytest.raises(ConfigError, match="GOOGLE_PLAY_KEY_PATH is unreadable"):
        create_store_verifiers({"GOOGLE_PLAY_KEY_PATH": str(tmp_path / "missing.json")})
