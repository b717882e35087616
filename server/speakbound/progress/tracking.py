"""Derives progress rows from attempts and evaluations, in the transaction that changes those."""

from collections.abc import Mapping, Sequence
from statistics import fmean

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from speakbound.attempts.models import Attempt, QuestionResult, Response
from speakbound.attempts.schemas import SectionResult
from speakbound.content.enums import ItemKind
from speakbound.database import db
from speakbound.enums import Section
from speakbound.evaluations.schemas import EvaluationResult
from speakbound.progress.activity import record_activity
from speakbound.progress.enums import ActivityKind
from speakbound.progress.estimates import ESSAY_WEIGHT, SPOKEN_ANSWER_WEIGHT, get_scale_fraction
from speakbound.progress.models import QuestionOutcome, SectionScore, SpokenAnswer
from speakbound.scoring.speech.results import TranscriptSource, WordStatus


def track_submission(attempt: Attempt, results: Sequence[QuestionResult]) -> None:
    """Record the study day and the mistakes. A section without a single answer was not tried."""
    tried_sections = {result.section for result in results if result.response_id}
    if not tried_sections:
        return
    kind = ActivityKind.MISTAKE_REVIEW if _is_mistake_review(attempt) else ActivityKind.ATTEMPT
    record_activity(attempt.user_id, attempt.local_date, kind, attempt.item_id)
    marked_results = [
        result for result in results if result.mark_count and result.section in tried_sections
    ]
    # A mistake review is a test, and no exam has a scale for a tutorial's section.
    if attempt.kind is ItemKind.TEST and attempt.goal and marked_results:
        _store_question_outcomes(marked_results)


def track_recording(attempt: Attempt, response: Response) -> None:
    """Record the study day. A lesson has no submission, so one recording completes it."""
    is_lesson = attempt.kind is ItemKind.TUTORIAL and attempt.format is None
    item_id = attempt.item_id if is_lesson else None
    record_activity(attempt.user_id, response.local_date, ActivityKind.ATTEMPT, item_id)


def track_section_scores(
    attempt: Attempt,
    sections: Sequence[SectionResult],
    results_by_section: Mapping[Section, Sequence[QuestionResult]],
) -> None:
    """Replace the attempt's contribution to the estimates."""
    if attempt.kind is not ItemKind.TEST or attempt.goal is None or _is_mistake_review(attempt):
        return
    db.session.execute(delete(SectionScore).where(SectionScore.attempt_id == attempt.id))
    repeated_sections = _find_scored_sections(attempt)
    for entry in sections:
        results = results_by_section[entry.section]
        if entry.score is None or not any(result.response_id for result in results):
            continue
        task_count = sum(result.band_or_score is not None for result in results)
        # The first attempt revealed the answer keys.
        if task_count == 0 and entry.section in repeated_sections:
            continue
        task_weight = ESSAY_WEIGHT if entry.section is Section.WRITING else SPOKEN_ANSWER_WEIGHT
        if task_count:
            share = get_scale_fraction(entry.score)
        else:
            share = entry.correct_count / entry.mark_count
        db.session.add(
            SectionScore(
                attempt_id=attempt.id,
                section=entry.section,
                user_id=attempt.user_id,
                goal=attempt.goal,
                submitted_at=attempt.submitted_at,
                local_date=attempt.local_date,
                share=share,
                weight=entry.mark_count + task_count * task_weight,
            )
        )


def track_evaluation(response: Response, result: EvaluationResult) -> None:
    """Store the measures of a scored recording. A transcript correction replaces them."""
    feedback = result.speaking
    if feedback is None:
        return
    # A follow-up answers one criterion, not the whole question.
    criteria = result.coverage if response.follow_up_index is None else []
    db.session.merge(
        SpokenAnswer(
            response_id=response.id,
            user_id=response.attempt.user_id,
            goal=response.attempt.goal,
            recorded_at=response.created_at,
            local_date=response.local_date,
            is_read_aloud=feedback.transcript_source is TranscriptSource.REFERENCE,
            pronunciation=feedback.pronunciation,
            fluency=feedback.fluency,
            accuracy=feedback.accuracy,
            coverage=100 * fmean(entry.is_covered for entry in criteria) if criteria else None,
            words_per_minute=feedback.measures.words_per_minute,
            has_drills=bool(feedback.drills),
            flagged_phonemes={
                phoneme.ipa: {"word": word.word.lower(), "tip": phoneme.tip}
                for word in feedback.words
                if word.status is WordStatus.MISPRONOUNCED and (phoneme := word.weakest_phoneme)
            },
        )
    )


def _is_mistake_review(attempt: Attempt) -> bool:
    return attempt.kind is ItemKind.TEST and attempt.format is None


def _find_scored_sections(attempt: Attempt) -> set[Section]:
    """Return the sections of the attempt's item that already count for its learner."""
    return set(
        db.session.scalars(
            select(SectionScore.section)
            .join(Attempt)
            .where(Attempt.user_id == attempt.user_id, Attempt.item_id == attempt.item_id)
            .distinct()
        )
    )


def _store_question_outcomes(results: Sequence[QuestionResult]) -> None:
    statement = insert(QuestionOutcome)
    new = statement.excluded
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[QuestionOutcome.user_id, QuestionOutcome.question_id],
            set_={"submitted_at": new.submitted_at, "is_correct": new.is_correct},
            # An attempt that was submitted offline can arrive after a later one.
            where=QuestionOutcome.submitted_at <= new.submitted_at,
        ),
        [
            {
                "user_id": result.user_id,
                "question_id": result.origin_id,
                "goal": result.goal,
                "submitted_at": result.submitted_at,
                "is_correct": all(result.marks),
            }
            for result in results
        ],
    )
