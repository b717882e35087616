import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing, contextmanager
from datetime import UTC, datetime

import pytest
import simple_websocket
from sqlalchemy import text, update
from urllib3.exceptions import HTTPError

from dev.deployment.attempts import fetch_evaluation
from dev.deployment.client import EVENT_PACKET, receive_packet
from dev.deployment.waiting import wait_until
from speakbound.attempts.models import QuestionResult
from speakbound.database import db
from speakbound.evaluations.models import Evaluation
from speakbound.evaluations.socket_limit import MAX_SOCKET_COUNT
from speakbound.progress.models import SpokenAnswer
from tests.speech_fixtures import SPEECH_DIRECTORY

AUDIO = (SPEECH_DIRECTORY / "cooking.m4a").read_bytes()
BLOCKED_WRITER_QUERY = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@contextmanager
def pause_at_write(model, send_request):
    """Send a request, and run the block while the API or a worker is about to write to `model`."""
    with ThreadPoolExecutor(1) as executor, db.engine.connect() as connection:
        connection.execute(text(f"LOCK TABLE {model.__tablename__} IN SHARE MODE"))
        request = executor.submit(send_request)
        wait_until(lambda: connection.scalar(BLOCKED_WRITER_QUERY), "a writer is blocked")
        yield request


def expire_job_deadlines():
    """Skip the minutes that a job is given before the periodic recovery counts it as lost."""
    is_unfinished = Evaluation.job_deadline.is_not(None)
    db.session.execute(
        update(Evaluation).where(is_unfinished).values(job_deadline=datetime.now(UTC))
    )
    db.session.commit()


def open_sockets(client, connections, socket_count):
    for _ in range(socket_count):
        connections.enter_context(closing(client.open_socket()))


@pytest.fixture
def response_id(attempt):
    """The response of a submitted attempt that waits for its recording."""
    recording_id = attempt.add_recording()
    attempt.submit_responses()
    return recording_id


def test_worker_event_reaches_the_socket_of_the_api(client, attempt, response_id):
    with closing(client.open_socket()) as connection:
        client.upload_audio(response_id, AUDIO)

        event = receive_packet(connection, EVENT_PACKET)

    payload = {"responseId": str(response_id), "attemptId": str(attempt.id)}
    assert event == ["evaluationFinished", payload]


def test_open_sockets_leave_threads_for_requests(client):
    with ExitStack() as connections:
        with pytest.raises(simple_websocket.ConnectionError, match="503"):
            open_sockets(client, connections, MAX_SOCKET_COUNT + 1)

        assert client.send_request("GET /profile")["goal"] == "ielts"


def test_job_of_a_killed_worker_is_run_again(stack, client, attempt, response_id):
    with pause_at_write(SpokenAnswer, lambda: client.upload_audio(response_id, AUDIO)):
        stack.scoring_worker.kill()
    expire_job_deadlines()
    stack.start_processes(stack.scoring_worker)

    attempt.wait_until_scored()

    assert fetch_evaluation(client, response_id)["status"] == "done"
    assert db.session.get(Evaluation, response_id).try_count == 2


def test_submission_cut_off_by_an_api_restart_can_be_repeated(stack, attempt):
    with pause_at_write(QuestionResult, attempt.submit_responses) as submission:
        stack.api.kill()
    stack.start_processes(stack.api)

    attempt.submit_responses()

    result = attempt.fetch_result()
    assert isinstance(submission.exception(), HTTPError)
    assert (result["state"], result["correctCount"], len(result["responses"])) == ("scored", 1, 1)


def test_upload_cut_off_by_an_api_restart_can_be_repeated(stack, client, attempt, response_id):
    with pause_at_write(Evaluation, lambda: client.upload_audio(response_id, AUDIO)) as upload:
        stack.api.kill()
    stack.start_processes(stack.api)

    client.upload_audio(response_id, AUDIO)
    attempt.wait_until_scored()

    assert isinstance(upload.exception(), HTTPError)
    assert fetch_evaluation(client, response_id)["status"] == "done"


def test_upload_during_which_redis_stops_is_scored_later(stack, client, attempt, response_id):
    with pause_at_write(Evaluation, lambda: client.upload_audio(response_id, AUDIO)) as upload:
        stack.redis.kill()
    stack.start_processes(stack.redis)
    expire_job_deadlines()

    attempt.wait_until_scored()

    assert upload.exception() is None
    assert fetch_evaluation(client, response_id)["status"] == "done"


def test_upload_is_accepted_while_redis_hangs(stack, client, response_id):
    stack.redis.send_signal(signal.SIGSTOP)
    try:
        client.upload_audio(response_id, AUDIO)
        evaluation = fetch_evaluation(client, response_id)
    finally:
        stack.redis.send_signal(signal.SIGCONT)

    assert (evaluation["status"], evaluation["recording"]["byteCount"]) == ("pending", len(AUDIO))
