"""Builds the app with real outside services. docs/operations.md lists the variables."""

import json
import re
from pathlib import Path

from flask import Flask

from speakbound.accounts.enums import IdentityProvider
from speakbound.accounts.mailer import SmtpMailer
from speakbound.accounts.providers.apple import AppleIdentityVerifier, AppleSignInSettings
from speakbound.accounts.providers.google import GoogleIdentityVerifier
from speakbound.accounts.providers.verifier import IdentityVerifier
from speakbound.app import create_app
from speakbound.config import ConfigError, Environment, load_config, require_variable
from speakbound.services import Services
from speakbound.subscriptions.enums import Store
from speakbound.subscriptions.stores.app_store import AppStoreSettings, AppStoreVerifier
from speakbound.subscriptions.stores.google_play import GooglePlaySettings, GooglePlayVerifier
from speakbound.subscriptions.stores.verifier import StoreVerifier

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_PATTERN = re.compile("secret|password|change|example", re.IGNORECASE)
SMTP_SUBMISSION_PORT = 587


def create_production_app(environment: Environment) -> Flask:
    config = load_config(environment)
    _validate_secret_key(config.secret_key)
    mail_settings = {
        "MAIL_SERVER": require_variable(environment, "MAIL_SERVER"),
        "MAIL_PORT": int(environment.get("MAIL_PORT", SMTP_SUBMISSION_PORT)),
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": require_variable(environment, "MAIL_SENDER"),
    }
    mailer = SmtpMailer()
    services = Services(
        mailer=mailer,
        identity_verifiers=create_identity_verifiers(environment),
        store_verifiers=create_store_verifiers(environment),
    )
    app = create_app(config, services)
    app.config.update(mail_settings)
    mailer.state = mailer.init_app(app)
    return app


def create_identity_verifiers(environment: Environment) -> dict[IdentityProvider, IdentityVerifier]:
    verifiers: dict[IdentityProvider, IdentityVerifier] = {}
    if _has_variable_group(environment, "APPLE_SIGN_IN_"):
        verifiers[IdentityProvider.APPLE] = AppleIdentityVerifier(
            AppleSignInSettings(
                team_id=require_variable(environment, "APPLE_SIGN_IN_TEAM_ID"),
                key_id=require_variable(environment, "APPLE_SIGN_IN_KEY_ID"),
                private_key=_read_file(environment, "APPLE_SIGN_IN_KEY_PATH"),
            )
        )
    if _has_variable_group(environment, "GOOGLE_SIGN_IN_"):
        client_ids = require_variable(environment, "GOOGLE_SIGN_IN_CLIENT_IDS").split(",")
        verifiers[IdentityProvider.GOOGLE] = GoogleIdentityVerifier(
            [client_id.strip() for client_id in client_ids]
        )
    return verifiers


def create_store_verifiers(environment: Environment) -> dict[Store, StoreVerifier]:
    verifiers: dict[Store, StoreVerifier] = {}
    if _has_variable_group(environment, "APP_STORE_"):
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            AppStoreSettings(
                app_apple_id=int(require_variable(environment, "APP_STORE_APP_ID")),
                issuer_id=require_variable(environment, "APP_STORE_ISSUER_ID"),
                key_id=require_variable(environment, "APP_STORE_KEY_ID"),
                private_key=_read_file(environment, "APP_STORE_KEY_PATH"),
                root_certificates=[_read_file(environment, "APP_STORE_ROOT_CERTIFICATE_PATH")],
            )
        )
    if _has_variable_group(environment, "GOOGLE_PLAY_"):
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            GooglePlaySettings(
                service_account=json.loads(_read_file(environment, "GOOGLE_PLAY_KEY_PATH")),
                push_audience=require_variable(environment, "GOOGLE_PLAY_PUSH_AUDIENCE"),
                push_email=require_variable(environment, "GOOGLE_PLAY_PUSH_EMAIL"),
            )
        )
    return verifiers


def _validate_secret_key(secret_key: str) -> None:
    if (
        len(secret_key) < MIN_SECRET_LENGTH
        or len(set(secret_key)) < MIN_DISTINCT_SECRET_CHARACTERS
        or PLACEHOLDER_PATTERN.search(secret_key)
    ):
        raise ConfigError(
            f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters. "
            "Generate it with: openssl rand -hex 32"
        )


def _has_variable_group(environment: Environment, prefix: str) -> bool:
    return any(name.startswith(prefix) and value for name, value in environment.items())


def _read_file(environment: Environment, variable_name: str) -> bytes:
    try:
        return Path(require_variable(environment, variable_name)).read_bytes()
    except OSError as error:
        raise ConfigError(f"{variable_name} is unreadable: {error}") from error
