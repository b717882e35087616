"""Gives a test login several weeks of history, uploaded as if its phone had been offline.

Objective answers are scored at once. The worker evaluates the essays and recordings.
"""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import yaml
from sqlalchemy import exists, select

from dev.accounts import load_seed_accounts
from dev.history.answers import create_answers
from speakbound.accounts.models import User
from speakbound.attempts.enums import AttemptMode
from speakbound.attempts.models import Attempt
from speakbound.attempts.recordings import store_recording
from speakbound.attempts.schemas import AttemptUpload, ResponseBody
from speakbound.attempts.service import save_attempt
from speakbound.content.models import ContentItem, ContentRevision
from speakbound.database import db
from speakbound.serialization import load_dataclass

HISTORY_DIRECTORY = Path(__file__).parent
TARGET_SCORE = 7.5
TIME_TO_EXAM = timedelta(weeks=6)


@dataclass(frozen=True, kw_only=True)
class SeedRecording:
    file_name: str
    question_index: int = 0
    reference_text: str | None = None


@dataclass(frozen=True, kw_only=True)
class SeedStep:
    days_ago: int
    item: str
    share: float = 1
    recordings: list[SeedRecording] = field(default_factory=list)


def create_missing_history() -> None:
    emails = [account.email for account in load_seed_accounts() if account.has_history]
    has_attempts = exists().where(Attempt.user_id == User.id)
    for user in db.session.scalars(select(User).where(User.email.in_(emails), ~has_attempts)).all():
        user.profile.target_score = TARGET_SCORE
        user.profile.exam_date = datetime.now(UTC).date() + TIME_TO_EXAM
        for entry in yaml.safe_load((HISTORY_DIRECTORY / "steps.yaml").read_bytes()):
            _submit_attempt(user, load_dataclass(SeedStep, entry))


def _submit_attempt(user: User, step: SeedStep) -> None:
    revision = db.session.scalars(
        select(ContentRevision)
        .join_from(ContentItem, ContentItem.revision)
        .where(ContentItem.slug == step.item)
    ).one()
    now = datetime.now(UTC)
    submitted_at = now - timedelta(days=step.days_ago)
    started_at = submitted_at - timedelta(seconds=revision.duration_seconds)
    # An attempt cannot start before its revision exists, and this database is minutes old.
    revision.created_at = min(revision.created_at, started_at)
    spoken_responses = {
        recording.file_name: ResponseBody(
            id=uuid4(),
            question_id=revision.questions[recording.question_index].id,
            version=version,
            has_recording=True,
            reference_text=recording.reference_text,
        )
        for version, recording in enumerate(step.recordings, start=1)
    }
    upload = AttemptUpload(
        item_id=revision.item_id,
        revision_id=revision.id,
        mode=AttemptMode.PRACTICE,
        version=1,
        started_at=started_at,
        submitted_at=submitted_at,
        sent_at=now,
        local_date=submitted_at.astimezone().date(),
        responses=[*create_answers(revision.questions, step.share), *spoken_responses.values()],
    )
    save_attempt(user, uuid4(), upload)
    for file_name, response in spoken_responses.items():
        with (HISTORY_DIRECTORY / "recordings" / file_name).open("rb") as audio_file:
            store_recording(user, response.id, audio_file)
