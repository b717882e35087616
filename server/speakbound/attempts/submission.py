"""Scores the objective answers of a submitted attempt and requests its evaluations."""

from uuid import UUID

from sqlalchemy import select

from speakbound.attempts.models import Attempt, QuestionResult, Response
from speakbound.attempts.responses import list_responses
from speakbound.attempts.results import recompute_scores
from speakbound.content.revision_questions import RevisionQuestion, load_revision_questions
from speakbound.database import db
from speakbound.enums import QuestionType
from speakbound.evaluations.models import Evaluation
from speakbound.evaluations.service import create_evaluation
from speakbound.progress.tracking import track_submission
from speakbound.scoring.objective.responses import score_response


def score_submission(attempt: Attempt) -> list[UUID]:
    """Run once per attempt, under its lock. Returns the response ids to enqueue after commit."""
    responses = list_responses(attempt.id)
    latest_responses = {
        response.question_id: response for response in responses if response.is_scorable
    }
    responses_to_evaluate = _list_unevaluated_recordings(attempt)
    results = []
    for question in load_revision_questions(attempt.revision_id).values():
        response = latest_responses.get(question.id)
        if response and not _has_answer(question, response):
            response = None
        if response and question.document.type is QuestionType.ESSAY:
            responses_to_evaluate.append(response)
        results.append(_score_question(attempt, question, response))

    db.session.add_all(results)
    for response in responses_to_evaluate:
        create_evaluation(response)
    attempt.correct_count = sum(result.correct_count for result in results)
    attempt.is_awaiting_plan = False
    track_submission(attempt, results)
    recompute_scores(attempt)
    return [response.id for response in responses_to_evaluate]


def _has_answer(question: RevisionQuestion, response: Response) -> bool:
    if question.document.type is QuestionType.SPEAKING:
        return response.has_recording
    if question.document.type is QuestionType.ESSAY:
        return bool(response.text and response.text.strip())
    has_choice = any(index is not None for index in response.choice or [])
    return has_choice or any(text.strip() for text in response.blank_texts or [])


def _score_question(
    attempt: Attempt, question: RevisionQuestion, response: Response | None
) -> QuestionResult:
    if response:
        marks = score_response(question.document, response.choice, response.blank_texts)
    else:
        marks = score_response(question.document)
    return QuestionResult(
        attempt_id=attempt.id,
        question_id=question.id,
        response_id=response.id if response else None,
        user_id=attempt.user_id,
        goal=attempt.goal,
        submitted_at=attempt.submitted_at,
        origin_id=question.origin_id,
        question_index=question.index,
        section=question.section,
        task_type=question.document.task_type,
        marks=marks,
        correct_count=sum(marks),
        mark_count=len(marks),
    )


def _list_unevaluated_recordings(attempt: Attempt) -> list[Response]:
    """Return the recordings that were stored while the attempt was awaiting a plan."""
    if not attempt.is_awaiting_plan:
        return []
    return list(
        db.session.scalars(
            select(Response)
            .outerjoin(Evaluation)
            .where(
                Response.attempt_id == attempt.id,
                Response.audio_key.is_not(None),
                Evaluation.response_id.is_(None),
            )
        )
    )
