"""Inputs and results of the language engine. The API schemas are derived from these classes."""

from dataclasses import dataclass
from enum import StrEnum


class TextMode(StrEnum):
    """Origin of a text. A transcript gets no spelling, capitalization or punctuation edits."""

    WRITTEN = "written"
    TRANSCRIPT = "transcript"


class ChangeKind(StrEnum):
    AGREEMENT = "agreement"
    TENSE = "tense"
    VERB_FORM = "verb_form"
    VERB_PATTERN = "verb_pattern"
    ARTICLE = "article"
    PREPOSITION = "preposition"
    COUNTABILITY = "countability"
    PLURAL = "plural"
    COMPARATIVE = "comparative"
    PRONOUN = "pronoun"
    WORD_ORDER = "word_order"
    WORD_FORM = "word_form"
    WORD_CHOICE = "word_choice"
    COLLOCATION = "collocation"
    SENTENCE_STRUCTURE = "sentence_structure"
    SPELLING = "spelling"
    CAPITALIZATION = "capitalization"
    PUNCTUATION = "punctuation"
    FILLER = "filler"
    RESTART = "restart"
    SENTENCE_SPLIT = "sentence_split"
    SENTENCE_JOIN = "sentence_join"
    VOCABULARY = "vocabulary"


@dataclass(frozen=True)
class CharacterSpan:
    """Half-open range of character offsets."""

    start: int
    end: int


@dataclass(frozen=True)
class RevisionChange:
    """`replacement` is empty for a deletion. `is_error` is false for a style suggestion."""

    replacement: str
    kind: ChangeKind
    reason: str
    is_error: bool


@dataclass(frozen=True)
class RevisionSegment:
    """A run of the input text. `change` is None where the text is unchanged.

    The concatenated `original` values equal the input. An insertion includes the adjacent word,
    so `original` is never empty.
    """

    original: str
    change: RevisionChange | None


@dataclass(frozen=True)
class TextRevision:
    """`corrected_text` applies the error changes only; `rephrase` applies every change."""

    corrected_text: str
    rephrase: str
    segments: list[RevisionSegment]
    error_count: int


class RelevanceLevel(StrEnum):
    ON_TOPIC = "on_topic"
    PARTLY_ON_TOPIC = "partly_on_topic"
    OFF_TOPIC = "off_topic"


@dataclass(frozen=True)
class TopicRelevance:
    """`score` is in 0-100."""

    score: int
    level: RelevanceLevel


@dataclass(frozen=True)
class LanguageAdvice:
    """A change that would raise the score. `quote` is an excerpt of the learner's text."""

    title: str
    detail: str
    quote: str | None
    suggestion: str | None


@dataclass(frozen=True)
class LanguageAssessment:
    """`grammar_accuracy` and `vocabulary_range` are in 0-100.

    `repetitiveness` is the fraction of words that repeat an earlier phrase, in 0-1.
    """

    revision: TextRevision
    word_count: int
    grammar_accuracy: int
    vocabulary_range: int
    repetitiveness: float
    is_repetitive: bool
    relevance: TopicRelevance | None
    advice: list[LanguageAdvice]


class EssayExam(StrEnum):
    TOEFL = "toefl"
    IELTS = "ielts"
    GRE = "gre"


class EssayTaskType(StrEnum):
    CHART_DESCRIPTION = "chart_description"
    ESSAY = "essay"
    EMAIL = "email"
    ACADEMIC_DISCUSSION = "academic_discussion"
    ISSUE_ESSAY = "issue_essay"


@dataclass(frozen=True)
class EssayTask:
    """`task_type` defaults to the exam's main task and `minimum_words` to the task's norm."""

    exam: EssayExam = EssayExam.IELTS
    prompt: str | None = None
    task_type: EssayTaskType | None = None
    minimum_words: int | None = None
    sample_answer: str | None = None


class EssayStatus(StrEnum):
    SCORED = "scored"
    OFF_TOPIC = "off_topic"
    TOO_SHORT = "too_short"
    NOT_ENGLISH = "not_english"


class EssayCheckKind(StrEnum):
    LENGTH = "length"
    PARAGRAPHING = "paragraphing"
    COPIED_PROMPT = "copied_prompt"
    RELEVANCE = "relevance"
    REPETITION = "repetition"


@dataclass(frozen=True)
class EssayCheck:
    kind: EssayCheckKind
    is_passed: bool
    message: str


@dataclass(frozen=True)
class EssayCriterionScore:
    """`score` is on the same scale as the essay's `band_or_score`."""

    name: str
    score: float
    comment: str


@dataclass(frozen=True)
class EssayScoreRange:
    low: float
    high: float


@dataclass(frozen=True)
class EssayEvaluation:
    """The scores are None when `status` is TOO_SHORT or NOT_ENGLISH.

    `language_score` is unrounded, on the 1-5 scale of the training corpus, and independent of the
    prompt's topic. `band_or_score` is in 0-`maximum_score`: IELTS 9, TOEFL 5, GRE 6.
    """

    status: EssayStatus
    language_score: float | None
    band_or_score: float | None
    score_range: EssayScoreRange | None
    maximum_score: float
    word_count: int
    criteria: list[EssayCriterionScore]
    checks: list[EssayCheck]
    revision: TextRevision
    advice: list[LanguageAdvice]


@dataclass(frozen=True)
class CoverageCriterion:
    """Any one of `cues` covers the criterion."""

    id: str
    cues: list[str]


@dataclass(frozen=True)
class CriterionCoverage:
    """`sentence` is the part of the transcript that covers the criterion."""

    criterion_id: str
    is_covered: bool
    sentence: str | None
