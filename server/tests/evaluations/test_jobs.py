from datetime import UTC, datetime, timedelta

import pytest
from celery.exceptions import SoftTimeLimitExceeded

from speakbound.database import db
from speakbound.evaluations import execution
from speakbound.evaluations.execution import (
    MAX_QUEUE_DURATION,
    MAX_TRY_COUNT,
    RUN_TIMEOUT,
    recover_overdue_evaluations,
    run_evaluation,
)
from speakbound.evaluations.models import Evaluation
from speakbound.evaluations.schemas import EvaluationResult
from speakbound.evaluations.service import QUEUE_TIMEOUT


@pytest.fixture
def recover_after(time_machine):
    def run_recovery(duration):
        time_machine.move_to(datetime.now(UTC) + duration + timedelta(seconds=1))
        recover_overdue_evaluations()

    return run_recovery


def get_status(client, response_id):
    return client.get(f"/evals/{response_id}").json["status"]


def test_duplicate_message_does_not_score_again(upload_answer, run_jobs):
    response_id = upload_answer()
    run_jobs()

    run_evaluation(response_id)

    assert db.session.get(Evaluation, response_id).try_count == 1


@pytest.mark.parametrize(
    "error", [RuntimeError(), SoftTimeLimitExceeded()], ids=["raises", "hangs"]
)
def test_job_fails_after_its_last_try(client, upload_answer, run_jobs, replace_scorer, error):
    response_id = upload_answer()
    replace_scorer(error)

    run_jobs()

    assert get_status(client, response_id) == "failed"
    assert db.session.get(Evaluation, response_id).try_count == MAX_TRY_COUNT


def test_job_whose_process_dies_on_every_try_fails(
    client, upload_answer, run_jobs, replace_scorer, recover_after
):
    response_id = upload_answer()
    replace_scorer(SystemExit())

    for _ in range(MAX_TRY_COUNT):
        with pytest.raises(SystemExit):
            run_jobs()
        recover_after(RUN_TIMEOUT)

    assert get_status(client, response_id) == "failed"


def test_retry_scores_a_failed_evaluation(client, upload_answer, run_jobs, replace_scorer):
    response_id = upload_answer()
    replace_scorer(RuntimeError())
    run_jobs()
    replace_scorer(None)

    retried = client.post(f"/evals/{response_id}/retry")
    run_jobs()

    assert (retried.json["status"], get_status(client, response_id)) == ("pending", "done")


def test_retry_of_a_pending_evaluation_adds_no_job(client, upload_answer, enqueued_jobs):
    client.post(f"/evals/{upload_answer()}/retry")

    assert len(enqueued_jobs) == 1


def test_lost_message_is_sent_again(upload_answer, enqueued_jobs, recover_after):
    upload_answer()
    lost_job = enqueued_jobs.pop()

    recover_after(QUEUE_TIMEOUT)

    assert enqueued_jobs == [lost_job]


def test_recovery_leaves_a_recent_job_alone(upload_answer, enqueued_jobs):
    upload_answer()

    recover_overdue_evaluations()

    assert len(enqueued_jobs) == 1


def test_job_that_no_worker_claims_fails(client, upload_answer, recover_after):
    response_id = upload_answer()

    recover_after(MAX_QUEUE_DURATION)

    assert get_status(client, response_id) == "failed"


def test_result_of_a_superseded_try_is_discarded(client, upload_answer, recover_after, monkeypatch):
    def score_too_slowly(*_arguments):
        recover_after(RUN_TIMEOUT)
        return EvaluationResult()

    response_id = upload_answer()
    monkeypatch.setattr(execution, "score_response", score_too_slowly)

    run_evaluation(response_id)

    assert get_status(client, response_id) == "pending"
