"""Reads the items that a plan can use. Both reads apply the access rule."""

from collections.abc import Collection
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Row, and_, bindparam, func, or_, select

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
DAYS_SINCE_ATTEMPT_QUERY = select(
    bindparam("today", type_=Date) - func.max(Attempt.local_date)
).where(
    Attempt.user_id == bindparam("user_id"),
    Attempt.item_id == ContentItem.id,
    # An interview lesson is practised question by question and need not be submitted.
    or_(Attempt.submitted_at.is_not(None), Attempt.kind == ItemKind.TUTORIAL),
)
CANDIDATE_QUERY = (
    CATALOGUE_QUERY.add_columns(DAYS_SINCE_ATTEMPT_QUERY.label("days_since_attempt"))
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
    rows = db.session.execute(CANDIDATE_QUERY, {"user_id": user_id, "goal": goal, "today": today})
    candidates = map(Candidate._make, rows.all())
    return [candidate for candidate in candidates if can_open_item(access_level, candidate)]


def load_plan_items(item_ids: Collection[UUID], access_level: AccessLevel) -> dict[UUID, PlanItem]:
    """Return, by id, those of `item_ids` that are published and open to `access_level`."""
    rows = db.session.execute(PLAN_ITEM_QUERY, {"item_ids": list(item_ids)})
    return {row.id: build_plan_item(row) for row in rows if can_open_item(access_level, row)}


def build_plan_item(item: Candidate | Row[*tuple[Any, ...]]) -> PlanItem:
    return PlanItem(
        id=item.id,
        kind=item.kind,
        section=item.section,
        title=item.title,
        duration_seconds=item.duration_seconds,
    )
