import pytest

from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.evaluation import evaluate_samples
from speakbound.scoring.speech.results import SpeakingExam, SpeakingTask, TranscriptSource
from tests.speech_fixtures import COOKING_TEXT, LIBRARY_TEXT, RICE_TEXT, load_speech


def evaluate_answer(name, corrected_transcript=None):
    task = SpeakingTask(exam=SpeakingExam.IELTS)
    return evaluate_samples(load_speech(name), task, corrected_transcript)


@pytest.fixture(scope="module")
def corrected():
    return evaluate_answer("lice", RICE_TEXT)


def test_corrected_transcript_is_confirmed(corrected):
    assert corrected.transcript_source is TranscriptSource.CONFIRMED


def test_corrected_transcript_unlocks_phoneme_advice(corrected):
    assert [word.weakest_phoneme.ipa for word in corrected.words if word.weakest_phoneme] == ["r"]


def test_corrected_transcript_unlocks_drills(corrected):
    assert [drill.word for drill in corrected.drills] == ["rice"]


def test_confirming_the_transcript_changes_no_score():
    recognized = evaluate_answer("cooking")

    confirmed = evaluate_answer("cooking", recognized.transcript)

    assert (confirmed.pronunciation, confirmed.band) == (recognized.pronunciation, recognized.band)


def test_correction_that_stops_early_keeps_the_remaining_words():
    feedback = evaluate_answer("lice", "In my family we eat rice with vegetables")

    assert [word.word for word in feedback.words] == RICE_TEXT.removesuffix(".").split()


def test_correction_that_stops_early_hides_no_error():
    feedback = evaluate_answer("cooking", "I usually cook dinner at home.")

    assert feedback.revision.error_count == 1


def test_final_fragment_can_be_deleted():
    transcript = COOKING_TEXT.removesuffix(" a restaurant.")

    assert evaluate_answer("cooking", transcript).transcript == transcript


@pytest.mark.parametrize(
    "transcript",
    [
        LIBRARY_TEXT,
        f"{COOKING_TEXT} Moreover, it is considerably healthier.",
        COOKING_TEXT.replace("more cheaper", "cheaper"),
        COOKING_TEXT.replace("cheaper", "economical"),
    ],
    ids=["other text", "added sentence", "removed error", "better word"],
)
def test_transcript_that_the_audio_contradicts_is_refused(transcript):
    with pytest.raises(UnsupportedTranscriptError):
        evaluate_answer("cooking", transcript)
