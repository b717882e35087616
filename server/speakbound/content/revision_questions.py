"""The parsed questions of a revision. A revision is immutable, so each process caches them."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from sqlalchemy import select

from speakbound.content.documents.question import QuestionDocument
from speakbound.content.models import Question
from speakbound.database import db
from speakbound.enums import Section

CACHED_REVISION_COUNT = 256


@dataclass(frozen=True, kw_only=True)
class RevisionQuestion:
    """A copy of a Question row that belongs to no session."""

    id: UUID
    origin_id: UUID
    index: int
    section: Section
    document: QuestionDocument


@lru_cache(CACHED_REVISION_COUNT)
def load_revision_questions(revision_id: UUID) -> Mapping[UUID, RevisionQuestion]:
    """Return the questions of a committed revision by id, in test order."""
    questions = db.session.scalars(
        select(Question).where(Question.revision_id == revision_id).order_by(Question.index)
    )
    return {
        question.id: RevisionQuestion(
            id=question.id,
            origin_id=question.origin_id,
            index=question.index,
            section=question.section,
            document=question.document,
        )
        for question in questions
    }
