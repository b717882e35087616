from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from marshmallow import ValidationError, validates_schema
from marshmallow.validate import Length, Range

from speakbound.content.schemas import LexiconEntryView
from speakbound.content.validation.lexicon import MAX_TEXT_LENGTH, MAX_WORD_LENGTH
from speakbound.serialization import JsonObject

BOX_COUNT = 5
MAX_LIST_LENGTH = 100
MAX_SENTENCE_LENGTH = 500
MAX_LEXICON_KEY_LENGTH = 120
LIST_LIMIT = {"validate": Length(max=MAX_LIST_LENGTH)}


@dataclass(frozen=True, kw_only=True)
class SyncedState:
    card_id: UUID
    change_id: UUID
    changed_at: datetime


@dataclass(frozen=True, kw_only=True)
class SyncedChange(SyncedState):
    # The earlier changes of this card that the phone had when it made this one.
    replaced_change_ids: list[UUID] = field(default_factory=list, metadata=LIST_LIMIT)


@dataclass(frozen=True, kw_only=True)
class CardProgressChange(SyncedChange):
    box: int | None = field(metadata={"validate": Range(1, BOX_COUNT)})
    due_at: datetime | None
    # Set when an undo restores a state that came from the server, whose instants are correct.
    uses_server_clock: bool = False

    @validates_schema
    def validate_schedule(self, values: JsonObject, **_options: object) -> None:
        if (values["box"] is None) != (values["due_at"] is None):
            raise ValidationError("dueAt must be null exactly when box is null.", "dueAt")


@dataclass(frozen=True, kw_only=True)
class SavedWordChange(SyncedChange):
    word: str = field(metadata={"validate": Length(1, MAX_WORD_LENGTH)})
    sentence: str = field(default="", metadata={"validate": Length(max=MAX_SENTENCE_LENGTH)})
    # The sense that the learner saw, if it came from the lexicon.
    lexicon_key: str = field(default="", metadata={"validate": Length(max=MAX_LEXICON_KEY_LENGTH)})
    # The sense that the learner chose, if it came from the dictionary.
    definition: str = field(default="", metadata={"validate": Length(max=MAX_TEXT_LENGTH)})
    is_removed: bool = False


@dataclass(frozen=True, kw_only=True)
class CardUpload:
    # The device's clock at sending, from which the server derives that clock's error.
    sent_at: datetime
    cards: list[CardProgressChange] = field(default_factory=list, metadata=LIST_LIMIT)
    words: list[SavedWordChange] = field(default_factory=list, metadata=LIST_LIMIT)
    # The local dates on which the learner reviewed cards.
    review_dates: list[date] = field(default_factory=list, metadata=LIST_LIMIT)


@dataclass(frozen=True, kw_only=True)
class CardProgressView(SyncedState):
    sequence: int
    deck_id: UUID | None
    box: int | None
    due_at: datetime | None


@dataclass(frozen=True, kw_only=True)
class SavedWordView(SyncedState):
    sequence: int
    word: str
    sentence: str
    is_removed: bool
    entry: LexiconEntryView | None


@dataclass(frozen=True, kw_only=True)
class CardStates:
    cards: list[CardProgressView]
    words: list[SavedWordView]


@dataclass(frozen=True, kw_only=True)
class CardStateQuery:
    # The `nextSince` of the previous page.
    since: int = field(default=0, metadata={"validate": Range(min=0)})


@dataclass(frozen=True, kw_only=True)
class CardStatePage(CardStates):
    next_since: int
    has_more: bool
