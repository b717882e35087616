"""The JSON of an attempt's summary. A schema dump of a page would cost more than its query."""

from datetime import datetime

from speakbound.attempts.models import Attempt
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


def _format_instant(instant: datetime | None) -> str | None:
    return instant.isoformat() if instant else None
