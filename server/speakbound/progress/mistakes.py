"""Missed questions, which return as a practice set until they are answered correctly."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from speakbound.attempts.models import QuestionResult
from speakbound.content.models import ContentItem, Question
from speakbound.content.practice_items import create_practice_item
from speakbound.database import db
from speakbound.enums import Goal
from speakbound.progress.errors import NoMistakesError
from speakbound.progress.models import QuestionOutcome
from speakbound.progress.schemas import MistakeReview

MAX_MISTAKE_COUNT = 100
REVIEW_QUESTION_COUNT = 10
REVIEW_TITLE = "Mistake review"

# Oldest first, so a question that is missed again moves to the end.
MISTAKE_IDS_QUERY = (
    select(QuestionOutcome.question_id)
    .where(
        QuestionOutcome.user_id == bindparam("user_id"),
        QuestionOutcome.goal == bindparam("goal"),
        ~QuestionOutcome.is_correct,
    )
    .order_by(QuestionOutcome.submitted_at, QuestionOutcome.question_id)
)
MISSED_MARK_COUNT = (
    select(func.max(QuestionResult.mark_count - QuestionResult.correct_count))
    .where(
        QuestionResult.user_id == QuestionOutcome.user_id,
        QuestionResult.origin_id == QuestionOutcome.question_id,
        QuestionResult.submitted_at == QuestionOutcome.submitted_at,
    )
    .label("missed_mark_count")
)
MISTAKES = MISTAKE_IDS_QUERY.add_columns(MISSED_MARK_COUNT).limit(MAX_MISTAKE_COUNT).subquery()
MISSED_MARK_TOTAL_QUERY = select(func.sum(MISTAKES.c.missed_mark_count))


def count_mistakes(user_id: UUID, goal: Goal) -> int:
    """Count the missed marks, which the exams number as questions, up to MAX_MISTAKE_COUNT."""
    total = db.session.scalar(MISSED_MARK_TOTAL_QUERY, {"user_id": user_id, "goal": goal})
    return min(total or 0, MAX_MISTAKE_COUNT)


def open_mistake_review(user_id: UUID, goal: Goal) -> MistakeReview:
    """Return a private item with the oldest mistakes. Repeating the call returns the same one."""
    questions = db.session.scalars(
        select(Question).where(Question.id.in_(MISTAKE_IDS_QUERY.limit(REVIEW_QUESTION_COUNT))),
        {"user_id": user_id, "goal": goal},
    ).all()
    if not questions:
        raise NoMistakesError(f"user_id={user_id} has no open mistakes for goal={goal}")
    item = _find_latest_review(user_id, goal)
    if item is None or _list_origin_ids(item) != {question.id for question in questions}:
        item = create_practice_item(user_id, REVIEW_TITLE, questions)
    return MistakeReview(item_id=item.id)


def _find_latest_review(user_id: UUID, goal: Goal) -> ContentItem | None:
    return db.session.scalar(
        select(ContentItem)
        .where(ContentItem.owner_id == user_id, ContentItem.goal == goal)
        .order_by(ContentItem.published_at.desc())
        .limit(1)
    )


def _list_origin_ids(item: ContentItem) -> set[UUID]:
    statement = select(Question.origin_id).where(Question.revision_id == item.revision_id)
    return set(db.session.scalars(statement))
