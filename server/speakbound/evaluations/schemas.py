from dataclasses import dataclass, field
from uuid import UUID

from marshmallow.validate import Length, Regexp

from speakbound.attempts.enums import AttemptMode
from speakbound.content.documents.track import Track
from speakbound.enums import QuestionType, TaskType
from speakbound.evaluations.enums import EvaluationStatus, TranscriptCorrectionStatus
from speakbound.media.schemas import MediaLink
from speakbound.scoring.language.results import EssayEvaluation
from speakbound.scoring.speech.limits import MAX_SPOKEN_TEXT_LENGTH
from speakbound.scoring.speech.results import SpeakingFeedback, UnscorableReason


@dataclass(frozen=True, kw_only=True)
class TranscriptCorrection:
    transcript: str = field(
        metadata={
            "validate": [
                Length(min=1, max=MAX_SPOKEN_TEXT_LENGTH),
                Regexp(r"[^A-Za-z0-9]*[A-Za-z0-9]", error="Must contain a word."),
            ]
        }
    )


@dataclass(frozen=True, kw_only=True)
class RubricCriterionResult:
    """`index` refers to the question's `rubric_criteria`. `sentence` is the covering quotation."""

    index: int
    label: str
    is_covered: bool
    sentence: str | None


@dataclass(frozen=True, kw_only=True)
class EvaluationResult:
    """A finished evaluation has exactly one of `speaking`, `writing` and `unscorable_reason`."""

    speaking: SpeakingFeedback | None = None
    writing: EssayEvaluation | None = None
    unscorable_reason: UnscorableReason | None = None
    # The criteria of an interview question, as covered by this recording alone.
    coverage: list[RubricCriterionResult] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class PreviousScores:
    response_id: UUID
    pronunciation: int | None
    accuracy: int | None
    fluency: int | None
    band_or_score: float | None


@dataclass(frozen=True, kw_only=True)
class EvaluationView(EvaluationResult):
    response_id: UUID
    attempt_id: UUID
    question_id: UUID
    mode: AttemptMode
    # Also pending while a transcript correction is scored; `speaking` then holds the old feedback.
    status: EvaluationStatus
    correction_status: TranscriptCorrectionStatus | None
    corrected_transcript: str | None

    transcript: str | None
    pronunciation: int | None
    accuracy: int | None
    band_or_score: float | None
    flagged_words: list[str]
    rephrase: str | None

    question_type: QuestionType
    task_type: TaskType
    prompt: str
    # The response's own values, for recording the same thing again.
    reference_text: str | None
    follow_up_index: int | None
    # Null until a test is submitted.
    sample_answer: str | None
    sample_audio: Track | None
    sample_audio_link: MediaLink | None
    recording: MediaLink | None
    # The latest earlier scored recording of the same question and text.
    previous_scores: PreviousScores | None
