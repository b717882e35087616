from dataclasses import dataclass, field
from datetime import date

from speakbound.content.documents.figure import Figure
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.documents.track import Track
from speakbound.content.enums import Genre, ItemFormat, ItemKind
from speakbound.enums import Exam, InterviewType, Section, Tier


@dataclass(frozen=True, kw_only=True)
class Passage:
    title: str = ""
    paragraphs: list[str]
    is_lettered: bool = False
    # Lexicon keys of the difficult words.
    glosses: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class LessonBlock:
    heading: str
    text: str = ""
    points: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class PartContent:
    """The material that a run of questions shares."""

    title: str = ""
    instructions: str = ""
    passage: Passage | None = None
    audio: Track | None = None
    figure: Figure | None = None
    # Time to read the questions before a mock plays `audio`.
    preview_seconds: int = 0


@dataclass(frozen=True, kw_only=True)
class PartDocument(PartContent):
    # File name, without extension, of a library item whose audio or passage the import copies.
    source: str | None = None
    questions: list[QuestionDocument] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class SectionContent:
    """A stretch of a test with one timer. An exam section with two modules has two of these."""

    section: Section
    title: str = ""
    instructions: str = ""
    duration_seconds: int | None = None


@dataclass(frozen=True, kw_only=True)
class SectionDocument(SectionContent):
    parts: list[PartDocument] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class ItemMetadata:
    kind: ItemKind
    format: ItemFormat | None = None
    title: str = ""
    description: str = ""
    exam: Exam | None = None
    interview_type: InterviewType | None = None
    section: Section | None = None
    topic: str = ""
    genre: Genre | None = None
    tier: Tier = Tier.BASIC
    is_free_sample: bool = False


@dataclass(frozen=True, kw_only=True)
class ItemContent:
    """The parts of an item that are the same for its editor and its learners."""

    passage: Passage | None = None
    audio: Track | None = None
    video: Track | None = None
    thumbnail_key: str | None = None
    lesson: list[LessonBlock] = field(default_factory=list)
    # Lexicon keys: a deck's cards, or the target words of a clip, tutorial or recording.
    words: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class ItemDocument(ItemContent, ItemMetadata):
    # A file has either the date of base content or the days from the first import to its release.
    authored_on: date | None = None
    release_day: int | None = None
    sections: list[SectionDocument] = field(default_factory=list)
