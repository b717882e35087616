"""The card states that a phone pulls. A saved word's entry is stored already serialised."""

from collections.abc import Sequence
from operator import attrgetter
from uuid import UUID

from sqlalchemy import func, select

from speakbound.database import db
from speakbound.serialization import JsonObject
from speakbound.vocabulary.models import CardProgress, SavedWord, SyncedRow

PAGE_SIZE = 100


def get_state_page(user_id: UUID, since: int) -> JsonObject:
    """Return the CardStatePage JSON of the rows whose sequence is greater than `since`."""
    # Bounding both reads by one value keeps out an upload that commits between them.
    last_sequence = get_last_sequence(user_id)
    rows: list[SyncedRow] = []
    if last_sequence > since:
        for model in (CardProgress, SavedWord):
            rows += db.session.scalars(
                select(model)
                .where(model.user_id == user_id, model.sequence.between(since + 1, last_sequence))
                .order_by(model.sequence)
                .limit(PAGE_SIZE + 1)
            )
    page = sorted(rows, key=attrgetter("sequence"))[:PAGE_SIZE]
    return serialize_states(page) | {
        "nextSince": page[-1].sequence if page else since,
        "hasMore": len(rows) > PAGE_SIZE,
    }


def get_last_sequence(user_id: UUID) -> int:
    maxima = [
        select(func.max(model.sequence)).where(model.user_id == user_id).scalar_subquery()
        for model in (CardProgress, SavedWord)
    ]
    return db.session.scalar(select(func.greatest(*maxima))) or 0


def serialize_states(rows: Sequence[SyncedRow]) -> JsonObject:
    return {
        "cards": [_serialize_card(row) for row in rows if isinstance(row, CardProgress)],
        "words": [_serialize_word(row) for row in rows if isinstance(row, SavedWord)],
    }


def _serialize_card(row: CardProgress) -> JsonObject:
    return _serialize_row(row) | {
        "deckId": str(row.deck_id) if row.deck_id else None,
        "box": row.box,
        "dueAt": row.due_at.isoformat() if row.due_at else None,
    }


def _serialize_word(row: SavedWord) -> JsonObject:
    return _serialize_row(row) | {
        "word": row.word,
        "sentence": row.sentence,
        "isRemoved": row.is_removed,
        "entry": row.entry_json,
    }


def _serialize_row(row: SyncedRow) -> JsonObject:
    return {
        "cardId": str(row.card_id),
        "changeId": str(row.change_id),
        "changedAt": row.changed_at.isoformat(),
        "sequence": row.sequence,
    }
