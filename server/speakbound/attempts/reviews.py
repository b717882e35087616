"""The per-question JSON of an attempt's result.

PostgreSQL builds it, because mapping a full mock's rows to objects costs several times the query.
"""

from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, select

from speakbound.attempts.models import QuestionResult, Response
from speakbound.content.models import Question
from speakbound.database import db
from speakbound.serialization import JsonObject


def _aggregate_objects(
    columns_by_key: dict[str, SQLColumnExpression[Any]], *order: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    json_object = func.json_build_object(*chain.from_iterable(columns_by_key.items()))
    return func.json_agg(json_object).aggregate_order_by(*order)


RESPONSE_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "id": Response.id,
    "questionId": Response.question_id,
    "version": Response.version,
    "choice": Response.choice,
    "blankTexts": Response.blank_texts,
    "text": Response.text,
    "hasRecording": Response.has_recording,
    "referenceText": Response.reference_text,
    "followUpIndex": Response.follow_up_index,
}
RESPONSES_QUERY = select(_aggregate_objects(RESPONSE_COLUMNS, Response.version, Response.id)).where(
    Response.attempt_id == bindparam("attempt_id")
)

REVIEW_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "questionId": QuestionResult.question_id,
    "responseId": QuestionResult.response_id,
    "solutions": Question.document_json["solutions"],
    "marks": QuestionResult.marks,
    "bandOrScore": QuestionResult.band_or_score,
    "sampleAnswer": func.coalesce(
        func.nullif(Question.document_json["sampleAnswer"].as_string(), ""),
        Question.document_json["referenceText"].as_string(),
    ),
    "sampleAudio": Question.document_json["sampleAudio"],
}
REVIEWS_QUERY = (
    select(_aggregate_objects(REVIEW_COLUMNS, QuestionResult.question_index))
    .join_from(QuestionResult, Question)
    .where(QuestionResult.attempt_id == bindparam("attempt_id"))
)

TASK_TYPES_QUERY = (
    select(
        QuestionResult.section,
        QuestionResult.task_type.label("taskType"),
        func.sum(QuestionResult.correct_count).label("correctCount"),
        func.sum(QuestionResult.mark_count).label("markCount"),
    )
    .where(QuestionResult.attempt_id == bindparam("attempt_id"))
    .group_by(QuestionResult.section, QuestionResult.task_type)
    .order_by(func.min(QuestionResult.question_index))
)


def load_response_bodies(attempt_id: UUID) -> list[JsonObject]:
    """Return every recording, and of the other responses the newest for each question."""
    bodies = db.session.scalar(RESPONSES_QUERY, {"attempt_id": attempt_id}) or []
    current_bodies = {
        body["id"] if body["hasRecording"] else body["questionId"]: body for body in bodies
    }
    return list(current_bodies.values())


def load_question_reviews(attempt_id: UUID) -> list[JsonObject]:
    return db.session.scalar(REVIEWS_QUERY, {"attempt_id": attempt_id}) or []


def load_task_type_totals(attempt_id: UUID) -> list[JsonObject]:
    """Return a TaskTypeAccuracy for each task type in test order. Speaking and writing have 0."""
    rows = db.session.execute(TASK_TYPES_QUERY, {"attempt_id": attempt_id})
    return [dict(row) for row in rows.mappings()]
