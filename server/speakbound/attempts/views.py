"""The JSON of attempts. A full mock has hundreds of nested objects, too many for a schema dump."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime

from speakbound.attempts.models import Attempt, QuestionResult, Response
from speakbound.enums import Section, TaskType
from speakbound.serialization import JsonObject


def serialize_attempt_summary(attempt: Attempt) -> JsonObject:
    return {
        "id": str(attempt.id),
        "itemId": str(attempt.item_id),
        "revisionId": str(attempt.revision_id),
        "title": attempt.title,
        "kind": attempt.kind,
        "format": attempt.format,
        "goal": attempt.goal,
        "section": attempt.section,
        "mode": attempt.mode,
        "state": attempt.state,
        "version": attempt.version,
        "startedAt": _format_instant(attempt.started_at),
        "updatedAt": _format_instant(attempt.updated_at),
        "submittedAt": _format_instant(attempt.submitted_at),
        "position": attempt.position,
        "score": attempt.scaled_score,
        "correctCount": attempt.correct_count,
        "markCount": attempt.mark_count,
        "isAwaitingPlan": attempt.is_awaiting_plan,
    }


def serialize_responses(responses: Sequence[Response]) -> list[JsonObject]:
    """Return every recording, and of the other `responses` the last for each question."""
    current_responses = {
        response.id if response.has_recording else response.question_id: response
        for response in responses
    }
    return [
        {
            "id": str(response.id),
            "questionId": str(response.question_id),
            "version": response.version,
            "choice": response.choice,
            "blankTexts": response.blank_texts,
            "text": response.text,
            "hasRecording": response.has_recording,
            "referenceText": response.reference_text,
            "followUpIndex": response.follow_up_index,
        }
        for response in current_responses.values()
    ]


def serialize_review(result: QuestionResult, question_json: JsonObject) -> JsonObject:
    return {
        "questionId": str(result.question_id),
        "responseId": str(result.response_id) if result.response_id else None,
        "solutions": question_json["solutions"],
        "marks": result.marks,
        "bandOrScore": result.band_or_score,
        "sampleAnswer": question_json["sampleAnswer"] or question_json["referenceText"],
        "sampleAudio": question_json["sampleAudio"],
    }


def serialize_task_type_accuracy(results: Sequence[QuestionResult]) -> list[JsonObject]:
    correct_counts: Counter[tuple[Section, TaskType]] = Counter()
    mark_counts: Counter[tuple[Section, TaskType]] = Counter()
    for result in results:
        correct_counts[result.section, result.task_type] += result.correct_count
        mark_counts[result.section, result.task_type] += result.mark_count
    return [
        {
            "section": section,
            "taskType": task_type,
            "correctCount": correct_counts[section, task_type],
            "markCount": mark_count,
        }
        for (section, task_type), mark_count in mark_counts.items()
        if mark_count
    ]


def _format_instant(instant: datetime | None) -> str | None:
    return instant.isoformat() if instant else None
