import pytest

from speakbound.attempts.enums import AttemptMode
from speakbound.scoring.speech import feedback
from tests.speech_fixtures import COOKING_TEXT, LIBRARY_TEXT, RICE_TEXT, load_speech


@pytest.fixture
def correct_transcript(client, run_jobs):
    """Return a function that scores a response, corrects it and returns the evaluation."""

    def send_correction(response_id, transcript):
        run_jobs()
        response = client.put(f"/evals/{response_id}/transcript", json={"transcript": transcript})
        assert response.json["status"] == "pending"
        run_jobs()
        return client.get(f"/evals/{response_id}").json

    return send_correction


def test_supported_correction_replaces_the_transcript(upload_answer, correct_transcript):
    evaluation = correct_transcript(upload_answer(load_speech("lice")), RICE_TEXT)

    assert evaluation["correctionStatus"] == "accepted"
    assert evaluation["transcript"] == RICE_TEXT


def test_unsupported_correction_keeps_the_feedback(upload_answer, correct_transcript):
    evaluation = correct_transcript(upload_answer(), LIBRARY_TEXT)

    assert (evaluation["status"], evaluation["correctionStatus"]) == ("done", "rejected")
    assert evaluation["transcript"] == COOKING_TEXT


def test_failed_correction_keeps_the_feedback(
    upload_answer, correct_transcript, run_jobs, replace_scorer
):
    response_id = upload_answer()
    run_jobs()
    replace_scorer(RuntimeError())

    evaluation = correct_transcript(response_id, COOKING_TEXT)

    assert (evaluation["status"], evaluation["correctionStatus"]) == ("done", "failed")
    assert evaluation["transcript"] == COOKING_TEXT


@pytest.mark.parametrize(
    ("mode", "is_band_updated"), [(AttemptMode.PRACTICE, True), (AttemptMode.MOCK, False)]
)
def test_correction_changes_the_band_only_in_practice(
    upload_answer, correct_transcript, run_jobs, monkeypatch, mode, is_band_updated
):
    response_id = upload_answer(attempt_fields={"mode": mode})
    run_jobs()
    monkeypatch.setattr(feedback, "estimate_answer_level", lambda *_arguments: 1)

    evaluation = correct_transcript(response_id, COOKING_TEXT)

    assert (evaluation["bandOrScore"] == 1) is is_band_updated


def test_reading_has_no_transcript_to_correct(client, upload_answer, run_jobs):
    response_id = upload_answer(reference_text=COOKING_TEXT)
    run_jobs()

    response = client.put(f"/evals/{response_id}/transcript", json={"transcript": "Hello"})

    assert (response.status_code, response.json["code"]) == (409, "transcript_not_editable")


@pytest.mark.parametrize("transcript", ["", " … ", "word " * 1000], ids=["empty", "blank", "long"])
def test_invalid_transcript_is_refused(client, upload_answer, transcript):
    response = client.put(f"/evals/{upload_answer()}/transcript", json={"transcript": transcript})

    assert response.status_code == 422
