"""Stores the card reviews and saved words that a phone sends."""

from collections.abc import Iterator, Sequence
from datetime import timedelta
from itertools import count
from typing import TypeVar
from uuid import UUID

from sqlalchemy import null, select

from speakbound.attempts.device_clock import correct_local_date, measure_clock_offset
from speakbound.content.lexicon import load_lexicon
from speakbound.content.models import Flashcard
from speakbound.database import db
from speakbound.dictionary.lookup import SenseQuery, define_words
from speakbound.locks import acquire_transaction_lock
from speakbound.progress.activity import record_activity
from speakbound.progress.enums import ActivityKind
from speakbound.serialization import JsonObject, dump_dataclass
from speakbound.vocabulary.conflicts import correct_card_times, correct_word_time, supersedes_row
from speakbound.vocabulary.models import CardProgress, SavedWord, SyncedRow
from speakbound.vocabulary.schemas import (
    CardProgressChange,
    CardUpload,
    SavedWordChange,
    SyncedChange,
)
from speakbound.vocabulary.views import get_last_sequence, serialize_states

Row = TypeVar("Row", bound=SyncedRow)

MAX_REVIEW_DATE_DISTANCE = timedelta(days=366)


def store_upload(user_id: UUID, upload: CardUpload) -> JsonObject:
    """Apply the changes that supersede the stored ones, and return the CardStates JSON of all."""
    # Sequence numbers must increase in commit order, so one learner's uploads are serialised.
    acquire_transaction_lock(f"cards:{user_id}")
    sequences = count(get_last_sequence(user_id) + 1)
    offset = measure_clock_offset(upload.sent_at)
    word_changes = [correct_word_time(change, offset) for change in upload.words]
    card_changes = [correct_card_times(change, offset) for change in upload.cards]

    # Words go first, because a review in the same upload can refer to one.
    words = _store_words(user_id, word_changes, sequences) if word_changes else []
    cards = _store_cards(user_id, card_changes, sequences) if card_changes else []
    for review_date in sorted(set(upload.review_dates)):
        if abs(upload.sent_at.date() - review_date) <= MAX_REVIEW_DATE_DISTANCE:
            local_date = correct_local_date(review_date, offset)
            record_activity(user_id, local_date, ActivityKind.CARD_REVIEW)
    db.session.commit()
    return serialize_states([*cards, *words])


def _store_words(
    user_id: UUID, changes: list[SavedWordChange], sequences: Iterator[int]
) -> list[SavedWord]:
    rows = _load_rows(SavedWord, user_id, changes)
    entries_by_key = load_lexicon({change.lexicon_key for change in changes})
    entries_by_query = define_words(
        {_get_sense_query(change) for change in changes if change.lexicon_key not in entries_by_key}
    )
    for change in changes:
        if supersedes_row(change, rows.get(change.card_id)):
            entry = (
                entries_by_key.get(change.lexicon_key) or entries_by_query[_get_sense_query(change)]
            )
            row = rows.setdefault(change.card_id, SavedWord(user_id=user_id))
            row.word = change.word
            row.sentence = change.sentence
            row.is_removed = change.is_removed
            row.entry_json = dump_dataclass(entry) if entry else None
            _record_change(row, change, next(sequences))
    return list(rows.values())


def _get_sense_query(change: SavedWordChange) -> SenseQuery:
    return SenseQuery(change.word, change.definition)


def _store_cards(
    user_id: UUID, changes: list[CardProgressChange], sequences: Iterator[int]
) -> list[CardProgress]:
    rows = _load_rows(CardProgress, user_id, changes)
    deck_ids = _find_deck_ids(user_id, [change.card_id for change in changes])
    for change in changes:
        # Refusing an unknown card would block the valid reviews that are queued with it.
        if change.card_id in deck_ids and supersedes_row(change, rows.get(change.card_id)):
            row = rows.setdefault(change.card_id, CardProgress(user_id=user_id))
            row.deck_id = deck_ids[change.card_id]
            row.box = change.box
            row.due_at = change.due_at
            _record_change(row, change, next(sequences))
    return list(rows.values())


def _record_change(row: SyncedRow, change: SyncedChange, sequence: int) -> None:
    row.card_id = change.card_id
    row.change_id = change.change_id
    row.replaced_change_ids = change.replaced_change_ids
    row.changed_at = change.changed_at
    row.sequence = sequence
    db.session.add(row)


def _load_rows(model: type[Row], user_id: UUID, changes: Sequence[SyncedChange]) -> dict[UUID, Row]:
    card_ids = [change.card_id for change in changes]
    rows = db.session.scalars(
        select(model).where(model.user_id == user_id, model.card_id.in_(card_ids))
    )
    return {row.card_id: row for row in rows}


def _find_deck_ids(user_id: UUID, card_ids: list[UUID]) -> dict[UUID, UUID | None]:
    """Return the deck of each existing card among `card_ids`, which is None for a saved word."""
    flashcards = select(Flashcard.id, Flashcard.deck_id).where(Flashcard.id.in_(card_ids))
    saved_words = select(SavedWord.card_id, null()).where(
        SavedWord.user_id == user_id, SavedWord.card_id.in_(card_ids)
    )
    return {row.id: row.deck_id for row in db.session.execute(flashcards.union_all(saved_words))}
