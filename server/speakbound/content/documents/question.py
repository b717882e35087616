from dataclasses import dataclass, field
from enum import StrEnum, auto

from speakbound.content.documents.figure import Figure
from speakbound.content.documents.track import Track
from speakbound.enums import QuestionType, TaskType

MAX_BLANK_COUNT = 40


class BodyStyle(StrEnum):
    TEXT = auto()
    NOTES = auto()
    FORM = auto()
    TABLE = auto()
    FLOW_CHART = auto()
    COMPARISON = auto()
    POSTS = auto()


@dataclass(frozen=True, kw_only=True)
class QuestionBody:
    """Structured text under the prompt. `{{1}}`, `{{2}}` and so on mark its blanks in order."""

    style: BodyStyle
    title: str = ""
    # Used by the styles text, notes, flow_chart and comparison.
    lines: list[str] = field(default_factory=list)
    # Used by the styles form, table and posts.
    rows: list[list[str]] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class Blank:
    """A row or blank that takes one choice, from its own `options` or else the question's."""

    label: str = ""
    options: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class Solution:
    """What earns one mark."""

    answer_key: list[int] = field(default_factory=list)
    accepted_text: str | None = None
    explanation: str = ""
    # A verbatim quotation from one paragraph of the passage or one line of the script.
    evidence: str | None = None


@dataclass(frozen=True, kw_only=True)
class RubricCriterion:
    """A point that a good interview answer covers."""

    label: str
    cues: list[str]
    follow_up: str
    follow_up_audio: Track | None = None


@dataclass(frozen=True, kw_only=True)
class QuestionContent:
    """The fields of a question that a learner sees before submission."""

    type: QuestionType
    task_type: TaskType
    prompt: str
    body: QuestionBody | None = None
    figure: Figure | None = None
    audio: Track | None = None
    options: list[str] = field(default_factory=list)
    blanks: list[Blank] = field(default_factory=list)
    selection_count: int | None = None
    word_limit: int | None = None
    allows_number: bool = False
    is_fraction: bool = False
    min_word_count: int | None = None
    prep_sec: int = 0
    # The longest recording, or the question's own timer in a mock.
    resp_sec: int | None = None
    # The exact words to say in a read-aloud or repeat task.
    reference_text: str | None = None
    rubric_criteria: list[RubricCriterion] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class QuestionDocument(QuestionContent):
    solutions: list[Solution] = field(default_factory=list)
    sample_answer: str | None = None
    sample_audio: Track | None = None
