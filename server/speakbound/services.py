"""The outside services that an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app


@dataclass(frozen=True, kw_only=True)
class Services:
    pass


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])
