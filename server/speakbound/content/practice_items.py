"""A learner's private practice item, made of copies of other items' questions."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import UTC, datetime
from itertools import groupby
from uuid import UUID, uuid4

from sqlalchemy import select

from speakbound.content.documents.item import ItemDocument, PartDocument, SectionDocument
from speakbound.content.enums import ItemKind
from speakbound.content.models import ContentItem, ContentRevision, Question
from speakbound.content.revisions import Publication, publish_revisions
from speakbound.database import db
from speakbound.serialization import load_dataclass

PartKey = tuple[UUID, int, int]


def create_practice_item(owner_id: UUID, title: str, questions: Sequence[Question]) -> ContentItem:
    """Copy `questions` of one exam, each with its passage, recording or figure, and commit.

    Each copy has the `origin_id` of its question. The item is an untimed test with no format.
    """
    exams = {question.exam for question in questions}
    if len(exams) != 1:
        raise ValueError(f"questions must belong to one exam, got exams={exams}")
    questions = sorted(
        questions, key=lambda question: (question.section, question.revision_id, question.index)
    )
    parts_by_key = _load_parts(questions)
    sections = [
        SectionDocument(
            section=section,
            parts=[
                replace(
                    parts_by_key[key], questions=[question.document for question in part_questions]
                )
                for key, part_questions in groupby(section_questions, _get_part_key)
            ],
        )
        for section, section_questions in groupby(questions, lambda question: question.section)
    ]
    document = ItemDocument(
        kind=ItemKind.TEST,
        title=title,
        exam=exams.pop(),
        section=sections[0].section if len(sections) == 1 else None,
        sections=sections,
    )
    item = ContentItem(id=uuid4(), owner_id=owner_id)
    origin_ids = [question.origin_id for question in questions]
    publish_revisions([Publication(item, document, datetime.now(UTC), origin_ids)])
    db.session.commit()
    return item


def _get_part_key(question: Question) -> PartKey:
    return question.revision_id, question.section_index, question.part_index


def _load_parts(questions: Sequence[Question]) -> dict[PartKey, PartDocument]:
    """Return the part of each question, without its questions."""
    revision_ids = {question.revision_id for question in questions}
    rows = db.session.execute(
        select(ContentRevision.id, ContentRevision.document_json).where(
            ContentRevision.id.in_(revision_ids)
        )
    )
    sections_by_revision = {revision_id: document["sections"] for revision_id, document in rows}
    parts_by_key = {}
    for key in set(map(_get_part_key, questions)):
        revision_id, section_index, part_index = key
        part_json = sections_by_revision[revision_id][section_index]["parts"][part_index]
        parts_by_key[key] = load_dataclass(PartDocument, part_json | {"questions": []})
    return parts_by_key
