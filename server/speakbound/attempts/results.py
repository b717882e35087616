"""Derives an attempt's scores and state from its marks and evaluations.

A task whose evaluation is pending or failed, or whose recording was refused, never arrived or held
no speech, is left out of the score. A task counts as zero only in a mock, when it was skipped or
answered with a sentence other than the one to repeat.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from statistics import fmean
from uuid import UUID

from sqlalchemy import or_, select

from speakbound.attempts.access import find_attempt
from speakbound.attempts.enums import AttemptMode, AttemptState
from speakbound.attempts.models import Attempt, QuestionResult, Response
from speakbound.attempts.schemas import SectionResult
from speakbound.attempts.score_tables import get_section_scale
from speakbound.content.enums import ItemKind
from speakbound.database import db
from speakbound.enums import Exam, Section
from speakbound.evaluations.enums import EvaluationStatus
from speakbound.evaluations.models import Evaluation
from speakbound.progress.tracking import track_section_scores
from speakbound.scoring.objective.scales import (
    SectionScale,
    TaskScore,
    find_next_score,
    score_overall,
    score_section,
)
from speakbound.scoring.speech.results import UnscorableReason
from speakbound.serialization import dump_dataclass

# A recording that arrives later is still evaluated, and then counts.
RECORDING_TIMEOUT = timedelta(hours=24)
# No exam scale applies to a tutorial, whose answers score by pronunciation, accuracy and fluency.
TUTORIAL_SCALE = SectionScale(minimum=0, maximum=100, task_maximum=100)


@dataclass(frozen=True)
class TaskOutcome:
    """The state of the response that counts for a speaking or writing task."""

    response_id: UUID
    is_pending: bool
    score: float | None
    is_different_text: bool = False


def update_attempt_score(attempt_id: UUID) -> None:
    """Lock the attempt and recompute its scores. The caller commits."""
    db.session.flush()
    if attempt := find_attempt(attempt_id, should_lock=True):
        recompute_scores(attempt)


def recompute_scores(attempt: Attempt) -> None:
    """Recompute the scores of a locked attempt, unless it has no results yet."""
    if not attempt.has_results:
        return
    exam = Exam(attempt.goal) if attempt.goal and attempt.kind is ItemKind.TEST else None
    outcomes = _load_task_outcomes(attempt, exam)
    results_by_section: dict[Section, list[QuestionResult]] = {}
    for result in db.session.scalars(
        select(QuestionResult).where(QuestionResult.attempt_id == attempt.id)
    ):
        results_by_section.setdefault(result.section, []).append(result)
        if outcome := outcomes.get(result.question_id):
            result.response_id = outcome.response_id
            result.band_or_score = outcome.score

    for results in results_by_section.values():
        if _counts_zeros(attempt.mode, results):
            _zero_different_texts(results, outcomes)

    sections = [
        _build_section_result(exam, attempt.mode, results, outcomes)
        for results in results_by_section.values()
    ]
    overall = score_overall(exam, {entry.section: entry.score for entry in sections if entry.score})
    attempt.section_scores = {entry.section: dump_dataclass(entry) for entry in sections}
    attempt.score = overall.value if overall else None
    attempt.scaled_score = dump_dataclass(overall) if overall else None
    track_section_scores(attempt, sections, results_by_section)
    if not any(outcome.is_pending for outcome in outcomes.values()):
        attempt.state = AttemptState.SCORED


def _load_task_outcomes(attempt: Attempt, exam: Exam | None) -> dict[UUID, TaskOutcome]:
    """Return, by question id, the newest response that has been or can still be evaluated."""
    rows = db.session.execute(
        select(Response, Evaluation)
        .outerjoin(Evaluation)
        .where(
            Response.attempt_id == attempt.id,
            Response.is_scorable,
            or_(Response.has_recording, Evaluation.response_id.is_not(None)),
        )
        .order_by(Response.version, Response.id)
    )
    is_expecting_uploads = (
        attempt.state is AttemptState.SUBMITTED
        and datetime.now(UTC) < attempt.updated_at + RECORDING_TIMEOUT
    )
    outcomes = {}
    for response, evaluation in rows:
        if evaluation is not None:
            is_pending = evaluation.status is EvaluationStatus.PENDING
            outcome = TaskOutcome(
                response.id,
                is_pending,
                _get_task_score(evaluation, exam),
                is_different_text=evaluation.unscorable_reason is UnscorableReason.DIFFERENT_TEXT,
            )
        else:
            is_pending = is_expecting_uploads and response.refusal_code is None
            outcome = TaskOutcome(response.id, is_pending, None)
        if evaluation is not None or is_pending or response.question_id not in outcomes:
            outcomes[response.question_id] = outcome
    return outcomes


def _get_task_score(evaluation: Evaluation, exam: Exam | None) -> float | None:
    if exam:
        return evaluation.band_or_score
    measures = [evaluation.pronunciation, evaluation.accuracy, evaluation.fluency]
    values = [measure for measure in measures if measure is not None]
    return round(fmean(values)) if values else None


def _counts_zeros(mode: AttemptMode, results: list[QuestionResult]) -> bool:
    """Zeros alone would be the whole score while the section's answered tasks have none."""
    has_score = any(result.mark_count or result.band_or_score is not None for result in results)
    return mode is AttemptMode.MOCK and has_score


def _zero_different_texts(results: list[QuestionResult], outcomes: dict[UUID, TaskOutcome]) -> None:
    for result in results:
        outcome = outcomes.get(result.question_id)
        if outcome and outcome.is_different_text:
            result.band_or_score = 0


def _build_section_result(
    exam: Exam | None,
    mode: AttemptMode,
    results: list[QuestionResult],
    outcomes: dict[UUID, TaskOutcome],
) -> SectionResult:
    section = results[0].section
    scale = get_section_scale(exam, section) if exam else TUTORIAL_SCALE
    correct_count = sum(result.correct_count for result in results)
    mark_count = sum(result.mark_count for result in results)
    tasks = [result for result in results if result.mark_count == 0]
    task_scores = [
        TaskScore(task.task_type, task.band_or_score)
        for task in tasks
        if task.band_or_score is not None
    ]
    if _counts_zeros(mode, results):
        task_scores += [TaskScore(task.task_type, 0) for task in tasks if task.response_id is None]

    # The GRE reports "No Score" for a measure without a single answer.
    has_no_score = exam is Exam.GRE and not any(result.response_id for result in results)
    score = None if has_no_score else score_section(scale, correct_count, mark_count, task_scores)
    next_score = find_next_score(scale, correct_count, mark_count) if score and not tasks else None
    answered_tasks = [task for task in tasks if task.question_id in outcomes]
    pending_count = sum(outcomes[task.question_id].is_pending for task in answered_tasks)
    unscored_count = sum(task.band_or_score is None for task in answered_tasks)
    return SectionResult(
        section=section,
        score=score,
        correct_count=correct_count,
        mark_count=mark_count,
        pending_count=pending_count,
        failed_count=unscored_count - pending_count,
        next_score=next_score[0] if next_score else None,
        marks_to_next_score=next_score[1] if next_score else None,
        task_maximum=scale.task_maximum,
    )
