from datetime import datetime
from functools import cached_property
from uuid import UUID, uuid4

from marshmallow import EXCLUDE
from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from speakbound.content.documents.item import ItemDocument, ItemMetadata
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.enums import ItemFormat, ItemKind, ItemStatus, PartOfSpeech
from speakbound.database import Base
from speakbound.enums import Exam, Goal, InterviewType, QuestionType, Section, TaskType, Tier
from speakbound.serialization import JsonObject, get_schema, load_dataclass


class ContentItem(Base):
    """An item's identity and status. Its metadata mirrors the live revision, or else the draft."""

    __tablename__ = "content_items"
    __table_args__ = (
        Index(None, "status", "published_at"),
        Index(None, "status", "goal", "kind"),
        # The candidates of a study plan.
        Index(None, "is_free_sample", "published_at", postgresql_where=text("owner_id IS NULL")),
        # The editor's list and its search.
        Index(None, "status", "updated_at", "id", postgresql_where=text("owner_id IS NULL")),
        Index(
            None,
            "title",
            "topic",
            postgresql_using="gin",
            postgresql_ops={"title": "gin_trgm_ops", "topic": "gin_trgm_ops"},
            postgresql_where=text("owner_id IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Set on a learner's private practice item, which no catalogue lists.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )

    kind: Mapped[ItemKind]
    format: Mapped[ItemFormat | None]
    title: Mapped[str]
    exam: Mapped[Exam | None]
    interview_type: Mapped[InterviewType | None]
    goal: Mapped[Goal | None]
    section: Mapped[Section | None]
    topic: Mapped[str]
    tier: Mapped[Tier]
    is_free_sample: Mapped[bool]

    status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.DRAFT)
    scheduled_at: Mapped[datetime | None] = mapped_column(index=True)
    published_at: Mapped[datetime | None]
    retired_at: Mapped[datetime | None]
    # The catalogue cursor: unique, and increasing in commit order. Null until first published.
    catalogued_at: Mapped[datetime | None] = mapped_column(unique=True)
    # Has no foreign key constraint, which would make the two tables depend on each other.
    revision_id: Mapped[UUID | None]

    draft_json: Mapped[JsonObject | None] = mapped_column(deferred=True)
    # The optimistic lock: every change of draft or status increments it.
    version: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime]
    # Once an editor has changed the item, the import leaves it alone.
    is_edited: Mapped[bool] = mapped_column(default=False)

    # The name of the item's YAML file, those of the files it copies from, and their joint hash.
    slug: Mapped[str | None] = mapped_column(unique=True)
    source_slugs: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    file_hash: Mapped[str | None]

    revision: Mapped["ContentRevision | None"] = relationship(
        primaryjoin="foreign(ContentItem.revision_id) == ContentRevision.id", viewonly=True
    )


class ContentRevision(Base):
    """An immutable published version of an item. Attempts refer to one."""

    __tablename__ = "content_revisions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
    duration_seconds: Mapped[int]
    # The marks of the objective questions.
    mark_count: Mapped[int]
    task_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    thumbnail_key: Mapped[str | None]
    # The serialised fields of ItemSummary that are the same for every learner.
    summary_json: Mapped[JsonObject]
    # The other fields of ItemDetail as JSON text, which a read returns without parsing.
    detail_text: Mapped[str] = mapped_column(deferred=True)
    document_json: Mapped[JsonObject] = mapped_column(deferred=True)
    # Byte counts by media key, of the files that a learner gets before submission.
    media_sizes: Mapped[JsonObject] = mapped_column(deferred=True)

    item: Mapped[ContentItem] = relationship(foreign_keys=item_id)
    questions: Mapped[list["Question"]] = relationship(
        back_populates="revision", order_by="Question.index", passive_deletes="all"
    )

    @cached_property
    def item_metadata(self) -> ItemMetadata:
        metadata: ItemMetadata = get_schema(ItemMetadata).load(self.summary_json, unknown=EXCLUDE)
        return metadata

    @cached_property
    def document(self) -> ItemDocument:
        return load_dataclass(ItemDocument, self.document_json)


class Question(Base):
    __tablename__ = "questions"
    __table_args__ = (UniqueConstraint("revision_id", "index"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    revision_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_revisions.id", ondelete="CASCADE")
    )
    # The question that this one copies for mistake review; otherwise its own id.
    origin_id: Mapped[UUID]
    index: Mapped[int]
    section_index: Mapped[int]
    part_index: Mapped[int]
    exam: Mapped[Exam | None]
    interview_type: Mapped[InterviewType | None]
    section: Mapped[Section]
    type: Mapped[QuestionType]
    task_type: Mapped[TaskType]
    document_json: Mapped[JsonObject]

    revision: Mapped[ContentRevision] = relationship(back_populates="questions")

    @cached_property
    def document(self) -> QuestionDocument:
        return load_dataclass(QuestionDocument, self.document_json)


class ScriptLine(Base):
    """A line of a published recording or clip, indexed by the target words spoken in it."""

    __tablename__ = "script_lines"
    __table_args__ = (Index(None, "lexicon_keys", postgresql_using="gin"),)

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    text: Mapped[str]
    lexicon_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))


class LexiconEntry(Base):
    __tablename__ = "lexicon_entries"
    __table_args__ = (
        Index(None, "forms", postgresql_using="gin"),
        Index(None, "word", postgresql_using="gin", postgresql_ops={"word": "gin_trgm_ops"}),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    word: Mapped[str]
    part_of_speech: Mapped[PartOfSpeech | None]
    ipa: Mapped[str | None]
    definition: Mapped[str]
    examples: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # By language code.
    translations: Mapped[JsonObject]
    # The word and its inflections, in lower case.
    forms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Once an editor has changed the entry, the import leaves it alone.
    is_edited: Mapped[bool] = mapped_column(default=False)


class GlossEntry(Base):
    """Records that a published item shows a lexicon entry, as a gloss, card or target word."""

    __tablename__ = "gloss_entries"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), primary_key=True
    )
    lexicon_key: Mapped[str] = mapped_column(
        ForeignKey("lexicon_entries.key"), primary_key=True, index=True
    )


class Flashcard(Base):
    """A word in a deck. Its id derives from both, so progress survives every edit of the deck."""

    __tablename__ = "flashcards"
    __table_args__ = (Index(None, "deck_id", "index"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    deck_id: Mapped[UUID] = mapped_column(ForeignKey("content_items.id", ondelete="CASCADE"))
    lexicon_key: Mapped[str] = mapped_column(ForeignKey("lexicon_entries.key"), index=True)
    # Null once the word has left the deck.
    index: Mapped[int | None]
    clip_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("content_items.id", ondelete="SET NULL"), index=True
    )

    deck: Mapped[ContentItem] = relationship(foreign_keys=deck_id)
    entry: Mapped[LexiconEntry] = relationship()


class ImportState(Base):
    """The one row that the content import keeps between runs."""

    __tablename__ = "import_state"

    first_imported_at: Mapped[datetime] = mapped_column(primary_key=True)
    lexicon_hash: Mapped[str]
