"""Creates the test logins listed in the repository's dev/accounts.json."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime

from werkzeug.security import generate_password_hash

from dev.fakes import DURATIONS_BY_PLAN, create_receipt
from speakbound.accounts.users import create_user, find_user_by_email
from speakbound.config import SERVER_DIRECTORY
from speakbound.database import db
from speakbound.enums import Goal, Language, Plan
from speakbound.serialization import load_dataclass
from speakbound.subscriptions.enums import Store, SubscriptionStatus
from speakbound.subscriptions.models import Subscription

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev/accounts.json"


@dataclass(frozen=True, kw_only=True)
class SeedAccount:
    email: str
    password: str
    goal: Goal | None = None
    plan: Plan | None = None
    is_editor: bool = False
    has_history: bool = False


def load_seed_accounts() -> list[SeedAccount]:
    return [load_dataclass(SeedAccount, entry) for entry in json.loads(ACCOUNTS_PATH.read_bytes())]


def create_missing_accounts() -> None:
    for account in load_seed_accounts():
        if find_user_by_email(account.email) is None:
            _create_account(account)
    db.session.commit()


def _create_account(account: SeedAccount) -> None:
    user = create_user(account.email, generate_password_hash(account.password))
    user.profile.is_editor = account.is_editor
    if account.goal is not None:
        user.profile.goal = account.goal
        user.profile.translation_lang = Language.ES
    if account.plan is not None:
        now = datetime.now(UTC)
        db.session.add(
            Subscription(
                user_id=user.id,
                store=Store.APP_STORE,
                store_tx_id=create_receipt(account.plan, user.id, now),
                plan=account.plan,
                status=SubscriptionStatus.ACTIVE,
                started_at=now,
                expires_at=now + DURATIONS_BY_PLAN[account.plan],
            )
        )
