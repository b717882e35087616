import numpy as np
import pytest

from speakbound.scoring.speech.errors import UnscorableRecordingError
from speakbound.scoring.speech.evaluation import evaluate_samples
from speakbound.scoring.speech.results import (
    SpeakingExam,
    SpeakingTask,
    UnscorableReason,
    WordStatus,
)
from tests.speech_fixtures import (
    LIBRARY_TEXT,
    RICE_TEXT,
    create_noise,
    create_silence,
    load_speech,
)


def evaluate_reading(name, reference_text):
    task = SpeakingTask(exam=SpeakingExam.TOEFL, reference_text=reference_text)
    return evaluate_samples(load_speech(name), task)


def list_words(feedback, status):
    return [word.word for word in feedback.words if word.status is status]


def test_exact_repetition_gets_the_top_score():
    feedback = evaluate_reading("library", LIBRARY_TEXT)

    assert (feedback.accuracy, feedback.band.value, feedback.band.toefl_band) == (100, 4, 6)


@pytest.mark.parametrize(("spoken", "written"), [("eight o'clock", "8:00"), ("don't", "do not")])
def test_equivalent_wording_is_no_error(spoken, written):
    feedback = evaluate_reading("library", LIBRARY_TEXT.replace(spoken, written))

    assert {word.status for word in feedback.words} == {WordStatus.CLEAR}
    assert feedback.accuracy == 100


def test_omitted_word_is_missed():
    feedback = evaluate_reading("library", LIBRARY_TEXT.replace("library", "campus library"))

    assert list_words(feedback, WordStatus.MISSED) == ["campus"]


def test_extra_words_are_added():
    feedback = evaluate_reading("library", LIBRARY_TEXT.replace(" at eight o'clock", ""))

    assert list_words(feedback, WordStatus.ADDED)[::2] == ["at", "o'clock"]


def test_unfinished_reading_loses_accuracy():
    feedback = evaluate_reading("library", f"{LIBRARY_TEXT} {RICE_TEXT}")

    assert feedback.accuracy == round(100 * 13 / 24)


def test_mispronounced_word_names_its_weakest_phoneme():
    feedback = evaluate_reading("lice", RICE_TEXT)

    (word,) = [word for word in feedback.words if word.status is WordStatus.MISPRONOUNCED]
    assert (word.word, word.ipa, word.weakest_phoneme.ipa) == ("rice", "raɪs", "r")


def test_mispronounced_word_gets_advice_on_its_weakest_phoneme():
    advice = evaluate_reading("lice", RICE_TEXT).advice[0]

    assert advice.title == "Say “rice” more clearly"
    assert "tongue back" in advice.detail


def test_flagged_word_gets_a_drill_sentence():
    feedback = evaluate_reading("lice", RICE_TEXT)

    assert [(drill.word, drill.sentence) for drill in feedback.drills] == [("rice", RICE_TEXT)]


def test_different_sentence_gets_no_score():
    with pytest.raises(UnscorableRecordingError) as error:
        evaluate_reading("cooking", LIBRARY_TEXT)

    assert error.value.reason is UnscorableReason.DIFFERENT_TEXT


@pytest.mark.parametrize("reference_text", ["…", "你好"])
def test_reference_without_english_words_gets_no_score(reference_text):
    with pytest.raises(UnscorableRecordingError):
        evaluate_reading("cooking", reference_text)


@pytest.mark.parametrize("reference_text", [None, LIBRARY_TEXT], ids=["free", "reading"])
@pytest.mark.parametrize(
    ("samples", "expected_reason"),
    [
        (create_silence(4), UnscorableReason.SILENCE),
        (create_noise(0.01), UnscorableReason.SILENCE),
        (create_noise(4), UnscorableReason.NO_SPEECH),
        (np.sin(np.arange(64_000, dtype=np.float32) / 6) / 4, UnscorableReason.NO_SPEECH),
    ],
    ids=["silence", "click", "noise", "tone"],
)
def test_recording_without_speech_gets_no_score(samples, expected_reason, reference_text):
    with pytest.raises(UnscorableRecordingError) as error:
        evaluate_samples(samples, SpeakingTask(reference_text=reference_text))

    assert error.value.reason is expected_reason
