"""The outside services that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import cast

from flask import current_app

from speakbound.accounts.enums import IdentityProvider
from speakbound.accounts.mailer import Mailer
from speakbound.accounts.providers.verifier import IdentityVerifier
from speakbound.subscriptions.enums import Store
from speakbound.subscriptions.stores.verifier import StoreVerifier


@dataclass(frozen=True, kw_only=True)
class Services:
    mailer: Mailer
    # A request that names a provider or store with no verifier is refused.
    identity_verifiers: Mapping[IdentityProvider, IdentityVerifier]
    store_verifiers: Mapping[Store, StoreVerifier]


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])
