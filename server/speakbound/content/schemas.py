"""What a learner's app receives about content."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from speakbound.content.documents.item import (
    ItemContent,
    ItemMetadata,
    PartContent,
    SectionContent,
)
from speakbound.content.documents.lexicon import LexiconEntryDocument
from speakbound.content.documents.question import QuestionContent
from speakbound.content.documents.track import Track
from speakbound.enums import Goal, TaskType
from speakbound.media.schemas import MediaLink


@dataclass(frozen=True, kw_only=True)
class ItemSummary(ItemMetadata):
    id: UUID
    revision_id: UUID
    # The exam or interview type; null for an item that suits every goal.
    goal: Goal | None
    published_at: datetime | None
    duration_seconds: int
    # Counts question numbers, so a page with three marks is three questions.
    question_count: int
    # The length of a library passage; for any other item, its cards or target words.
    word_count: int
    task_types: list[TaskType]
    thumbnail_url: str | None
    is_locked: bool


@dataclass(frozen=True, kw_only=True)
class CatalogueQuery:
    # The `nextSince` of the previous page, or any instant.
    since: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class CataloguePage:
    items: list[ItemSummary]
    removed_item_ids: list[UUID]
    next_since: datetime | None
    has_more: bool
    # Changes with the learner's access. Cached `isLocked` flags hold only for the same value.
    access_level: str


@dataclass(frozen=True, kw_only=True)
class QuestionView(QuestionContent):
    id: UUID
    # A question with several marks takes the numbers from `first_number` on, within its section.
    first_number: int
    # Zero for speaking and writing, which take one number.
    mark_count: int
    # The missing letters of each blank in Complete the Words.
    blank_lengths: list[int]
    # Null in a test, whose samples arrive with the result.
    sample_answer: str | None
    sample_audio: Track | None


@dataclass(frozen=True, kw_only=True)
class PartView(PartContent):
    questions: list[QuestionView]


@dataclass(frozen=True, kw_only=True)
class SectionView(SectionContent):
    # Whether the exam lets a mock return to an earlier question.
    allows_back_navigation: bool
    parts: list[PartView]


@dataclass(frozen=True, kw_only=True)
class LexiconEntryView(LexiconEntryDocument):
    # The word and its inflections in lower case, for finding it in a text.
    forms: list[str]


@dataclass(frozen=True, kw_only=True)
class FlashcardView:
    id: UUID
    lexicon_key: str
    clip_id: UUID | None


@dataclass(frozen=True, kw_only=True)
class ItemDetail(ItemContent, ItemSummary):
    sections: list[SectionView]
    cards: list[FlashcardView]
    # Every entry that `words` or a passage's `glosses` names.
    lexicon: list[LexiconEntryView]
    media: list[MediaLink]
