from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from flask_smorest.fields import Upload
from marshmallow import Schema, validate

from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.lexicon import LexiconEntryDocument, Translations
from speakbound.content.documents.track import TrackLine
from speakbound.content.enums import ItemFormat, ItemKind, ItemStatus
from speakbound.content.schemas import LexiconEntryView
from speakbound.content.validation.item import MAX_WORD_COUNT
from speakbound.content.validation.track import MAX_LINE_COUNT
from speakbound.editor.enums import AlignmentStatus, ListStatus, MediaKind
from speakbound.enums import Goal, Section
from speakbound.errors import FieldError

SEARCH_RULES = {"validate": validate.Length(max=100)}
WORD_LIST_RULES = {"validate": validate.Length(max=MAX_WORD_COUNT)}


@dataclass(frozen=True, kw_only=True)
class EditorItemSummary:
    id: UUID
    kind: ItemKind
    format: ItemFormat | None
    title: str
    goal: Goal | None
    section: Section | None
    status: ItemStatus
    scheduled_at: datetime | None
    published_at: datetime | None
    updated_at: datetime


@dataclass(frozen=True, kw_only=True)
class EditorItem(EditorItemSummary):
    version: int
    has_unpublished_changes: bool
    document: ItemDocument


@dataclass(frozen=True, kw_only=True)
class EditorItemCursor:
    after_instant: datetime
    after_id: UUID


@dataclass(frozen=True, kw_only=True)
class EditorItemQuery:
    status: ListStatus
    search: str = field(default="", metadata=SEARCH_RULES)
    after_instant: datetime | None = None
    after_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class EditorItemPage:
    items: list[EditorItemSummary]
    next_cursor: EditorItemCursor | None


@dataclass(frozen=True, kw_only=True)
class ReleaseQuery:
    # The start of today on the editor's phone.
    starts_at: datetime


@dataclass(frozen=True, kw_only=True)
class ReleaseCalendar:
    day_count: int
    items: list[EditorItemSummary]


@dataclass(frozen=True, kw_only=True)
class ItemDraft:
    id: UUID
    document: ItemDocument


@dataclass(frozen=True, kw_only=True)
class ItemChange:
    # The item's version as the editor last saw it.
    version: int


@dataclass(frozen=True, kw_only=True)
class DocumentChange(ItemChange):
    document: ItemDocument


@dataclass(frozen=True, kw_only=True)
class ScheduleChange(ItemChange):
    # Null cancels the schedule.
    scheduled_at: datetime | None


@dataclass(frozen=True, kw_only=True)
class DraftValidation:
    errors: list[FieldError]


@dataclass(frozen=True, kw_only=True)
class LexiconQuery:
    search: str = field(default="", metadata=SEARCH_RULES)
    cursor: str | None = None


@dataclass(frozen=True, kw_only=True)
class LexiconPage:
    entries: list[LexiconEntryView]
    next_cursor: str | None = None


@dataclass(frozen=True, kw_only=True)
class LexiconLookup:
    # A draft can exceed the limit of a published item until its editor removes words.
    keys: list[str] = field(metadata={"validate": validate.Length(max=10 * MAX_WORD_COUNT)})


@dataclass(frozen=True, kw_only=True)
class LexiconChange:
    # Its key is ignored: a new entry gets one, and a changed entry keeps that of `previous`.
    entry: LexiconEntryDocument
    # The entry as the editor last saw it, or null to add one.
    previous: LexiconEntryView | None


@dataclass(frozen=True, kw_only=True)
class ImportedCard:
    word: str
    definition: str
    examples: list[str]
    translations: Translations


@dataclass(frozen=True, kw_only=True)
class ImportedDeck:
    cards: list[ImportedCard] = field(metadata=WORD_LIST_RULES)


@dataclass(frozen=True, kw_only=True)
class ImportedScript:
    lines: list[TrackLine]


class FileUploadSchema(Schema):
    file = Upload(required=True)


@dataclass(frozen=True, kw_only=True)
class MediaUploadQuery:
    kind: MediaKind


@dataclass(frozen=True, kw_only=True)
class UploadedMedia:
    media_key: str
    duration_ms: int | None = None
    waveform: list[int] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class MediaLinkQuery:
    key: str


@dataclass(frozen=True, kw_only=True)
class AlignmentRequest:
    media_key: str
    # Without lines, the recording is transcribed.
    lines: list[TrackLine] = field(metadata={"validate": validate.Length(max=MAX_LINE_COUNT)})


@dataclass(frozen=True, kw_only=True)
class AlignmentView:
    id: UUID
    status: AlignmentStatus
    lines: list[TrackLine]
