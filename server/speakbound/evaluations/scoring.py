"""Connects a stored response to the speech and language scorers."""

from speakbound.attempts.models import Response
from speakbound.config import get_config
from speakbound.content.documents.question import RubricCriterion
from speakbound.evaluations.prompts import build_essay_task, build_speaking_task
from speakbound.evaluations.schemas import EvaluationResult, RubricCriterionResult
from speakbound.media.storage import get_media_path
from speakbound.scoring.language.coverage import check_coverage
from speakbound.scoring.language.essay.evaluation import evaluate_essay
from speakbound.scoring.language.results import CoverageCriterion
from speakbound.scoring.speech.errors import UnscorableRecordingError, UnsupportedTranscriptError
from speakbound.scoring.speech.evaluation import evaluate_recording


def score_response(response: Response, corrected_transcript: str | None) -> EvaluationResult:
    """Raises UnsupportedTranscriptError if the recording contradicts `corrected_transcript`."""
    if response.audio_key is None:
        essay = evaluate_essay(response.text or "", build_essay_task(response))
        return EvaluationResult(writing=essay)
    try:
        feedback = evaluate_recording(
            get_media_path(response.audio_key),
            build_speaking_task(response),
            corrected_transcript=corrected_transcript,
            model_directory=get_config().speech_model_directory,
        )
    except UnscorableRecordingError as error:
        if corrected_transcript:
            # The recording has been scored before, so the text is the cause.
            raise UnsupportedTranscriptError(str(error)) from error
        return EvaluationResult(unscorable_reason=error.reason)
    criteria = [] if response.reference_text else response.question.document.rubric_criteria
    coverage = _check_criteria(feedback.transcript, criteria)
    return EvaluationResult(speaking=feedback, coverage=coverage)


def _check_criteria(
    transcript: str, criteria: list[RubricCriterion]
) -> list[RubricCriterionResult]:
    coverages = check_coverage(
        transcript, [CoverageCriterion(criterion.label, criterion.cues) for criterion in criteria]
    )
    return [
        RubricCriterionResult(
            index=index,
            label=coverage.criterion_id,
            is_covered=coverage.is_covered,
            sentence=coverage.sentence,
        )
        for index, coverage in enumerate(coverages)
    ]
