"""Reads the items that a plan can use. Both reads apply the access rule."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import and_, bindparam, func, or_, select

from speakbound.attempts.models import Attempt
from speakbound.content.enums import ItemKind, ItemStatus
from speakbound.content.models import ContentItem, ContentRevision
from speakbound.database import db
from speakbound.enums import Goal
from speakbound.progress.schemas import PlanItem
from speakbound.progress.task_selection import Candidate
from speakbound.subscriptions.access import can_open_item
from speakbound.subscriptions.enums import AccessLevel

MAX_CANDIDATE_COUNT = 200

CATALOGUE_QUERY = (
    select(
        ContentItem.id,
        ContentItem.kind,
        ContentItem.format,
        ContentItem.section,
        ContentItem.title,
        ContentItem.tier,
        ContentItem.is_free_sample,
        ContentRevision.duration_seconds,
        ContentRevision.task_types,
    )
    .join(ContentRevision, ContentRevision.id == ContentItem.revision_id)
    .where(ContentItem.status == ItemStatus.PUBLISHED, ContentItem.owner_id.is_(None))
)
PLAN_ITEM_QUERY = CATALOGUE_QUERY.where(ContentItem.id.in_(bindparam("item_ids")))
LAST_ATTEMPT_DATE_QUERY = select(func.max(Attempt.local_date)).where(
    Attempt.user_id == bindparam("user_id"),
    Attempt.item_id == ContentItem.id,
    # An interview lesson is practised question by question and need not be submitted.
    or_(Attempt.submitted_at.is_not(None), Attempt.kind == ItemKind.TUTORIAL),
)
CANDIDATE_QUERY = (
    CATALOGUE_QUERY.add_columns(LAST_ATTEMPT_DATE_QUERY.label("last_attempt_date"))
    .where(
        ContentItem.kind.in_([ItemKind.TEST, ItemKind.TUTORIAL, ItemKind.DECK]),
        or_(
            ContentItem.goal == bindparam("goal"),
            and_(ContentItem.goal.is_(None), ContentItem.kind == ItemKind.DECK),
        ),
    )
    .order_by(ContentItem.is_free_sample.desc(), ContentItem.published_at.desc(), ContentItem.id)
    .limit(MAX_CANDIDATE_COUNT)
)


def list_candidates(
    user_id: UUID, goal: Goal, access_level: AccessLevel, today: date
) -> list[Candidate]:
    """Return the goal's free samples and its newest tests, interviews and decks."""
    rows = db.session.execute(CANDIDATE_QUERY, {"user_id": user_id, "goal": goal}).all()
    return [
        Candidate(
            id=row.id,
            kind=row.kind,
            format=row.format,
            section=row.section,
            task_types=row.task_types,
            duration_seconds=row.duration_seconds,
            days_since_attempt=(
                (today - row.last_attempt_date).days if row.last_attempt_date else None
            ),
        )
        for row in rows
        if can_open_item(access_level, row)
    ]


def load_plan_items(item_ids: Collection[UUID], access_level: AccessLevel) -> dict[UUID, PlanItem]:
    """Return, by id, those of `item_ids` that are published and open to `access_level`."""
    return {
        row.id: PlanItem(
            id=row.id,
            kind=row.kind,
            section=row.section,
            title=row.title,
            duration_seconds=row.duration_seconds,
        )
        for row in db.session.execute(PLAN_ITEM_QUERY, {"item_ids": list(item_ids)})
        if can_open_item(access_level, row)
    }
