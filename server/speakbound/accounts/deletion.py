"""Account deletion: sign-in ends at once, and a job then removes the data."""

import logging
import shutil
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from speakbound.accounts.codes import consume_code
from speakbound.accounts.enums import CodePurpose
from speakbound.accounts.errors import IdentityProviderUnavailableError
from speakbound.accounts.identities import revoke_identity_tokens
from speakbound.accounts.models import User
from speakbound.accounts.schemas import CodeConfirmation
from speakbound.accounts.sessions import revoke_user_sessions
from speakbound.config import get_config
from speakbound.database import db
from speakbound.jobs import enqueue_job
from speakbound.media.storage import get_recordings_prefix

logger = logging.getLogger(__name__)

# After this period the purge proceeds even if the identity provider is still unreachable.
REVOCATION_RETRY_PERIOD = timedelta(days=1)


def delete_account(user: User) -> None:
    user.deleted_at = datetime.now(UTC)
    user.email = None
    user.password_hash = None
    revoke_user_sessions(user)
    db.session.commit()
    enqueue_job("accounts.purge_account", str(user.id))


def delete_account_with_code(confirmation: CodeConfirmation) -> None:
    delete_account(consume_code(confirmation, CodePurpose.ACCOUNT_DELETION))


def purge_account(user_id: UUID) -> None:
    user = db.session.get(User, user_id)
    if user is None or user.deleted_at is None:
        return
    try:
        revoke_identity_tokens(user)
    except IdentityProviderUnavailableError:
        logger.exception("The identity tokens of user_id=%s were not revoked", user_id)
        if datetime.now(UTC) < user.deleted_at + REVOCATION_RETRY_PERIOD:
            return
    # Foreign keys cascade to every other row. The commit comes last, so that a failure to remove
    # the files leaves the user for the next sweep.
    db.session.execute(delete(User).where(User.id == user_id))
    _delete_recordings(user_id)
    db.session.commit()


def enqueue_unfinished_purges() -> None:
    for user_id in db.session.scalars(select(User.id).where(User.deleted_at.is_not(None))):
        enqueue_job("accounts.purge_account", str(user_id))


def _delete_recordings(user_id: UUID) -> None:
    directory = get_config().media_directory / get_recordings_prefix(user_id)
    if directory.exists():
        shutil.rmtree(directory)
