import numpy as np
import pytest
from moonshine_voice import get_model_path

from speakbound.scoring.speech import spoken_words
from speakbound.scoring.speech.audio import SAMPLE_RATE
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.evaluation import evaluate_samples
from speakbound.scoring.speech.results import SpeakingExam, SpeakingTask, TranscriptSource
from tests.speech_fixtures import (
    COOKING_TEXT,
    JOURNEY_PROMPT,
    LIBRARY_TEXT,
    RICE_TEXT,
    create_silence,
    load_speech,
)
from training.speech.audio_effects import change_tempo

IELTS_TASK = SpeakingTask(exam=SpeakingExam.IELTS)


@pytest.fixture(scope="module")
def journey():
    return evaluate_samples(
        load_speech("journey"), SpeakingTask(SpeakingExam.IELTS, JOURNEY_PROMPT)
    )


@pytest.fixture(scope="module")
def cooking():
    return evaluate_samples(load_speech("cooking"), IELTS_TASK)


def test_grammar_error_is_corrected_in_the_rephrase_only(cooking):
    assert "is more cheaper" in cooking.transcript
    assert "is cheaper" in cooking.revision.rephrase


def test_clear_relevant_answer_gets_a_high_band_inside_its_range(journey):
    assert 6 <= journey.band.low < journey.band.value < journey.band.high


def test_recognized_words_get_no_phoneme_scores(journey):
    assert not any(word.phonemes for word in journey.words)


def test_advice_differs_and_quotes_each_answer(journey, cooking):
    assert journey.advice[0].detail != cooking.advice[0].detail
    for feedback in (journey, cooking):
        assert all(advice.quote in feedback.transcript for advice in feedback.advice)


def test_very_short_answer_gets_a_low_band(cooking):
    assert cooking.band.value <= 4.5


def test_answer_on_another_topic_gets_a_low_band():
    task = SpeakingTask(SpeakingExam.IELTS, "Should governments tax sugar to improve health?")

    feedback = evaluate_samples(load_speech("journey"), task)

    assert feedback.relevance.level == "off_topic"
    assert feedback.band.value <= 4


def test_repetitive_answer_gets_a_low_band():
    sentence = np.concatenate([load_speech("library"), create_silence(2)])

    assert evaluate_samples(np.tile(sentence, 4), IELTS_TASK).band.value <= 4


def test_interview_answer_gets_measures_and_no_band():
    feedback = evaluate_samples(load_speech("cooking"), SpeakingTask(exam=None))

    assert feedback.band is None
    assert feedback.measures.word_count == 13


def test_faster_speech_does_not_raise_pronunciation(cooking):
    faster = evaluate_samples(change_tempo(load_speech("cooking"), 1.4), IELTS_TASK)

    assert faster.pronunciation <= cooking.pronunciation + 1


def test_longer_answer_by_the_same_voice_gets_a_similar_pronunciation(journey, cooking):
    assert journey.pronunciation == pytest.approx(cooking.pronunciation, abs=8)


def test_last_sentence_of_a_two_minute_answer_is_scored():
    passage = np.concatenate([load_speech("journey"), create_silence(12)])
    samples = np.concatenate([np.resize(passage, 116 * SAMPLE_RATE), load_speech("library")])

    last_word = evaluate_samples(samples, IELTS_TASK).words[-1]

    assert last_word.word == "late"
    assert last_word.start_ms > 118_000
    assert last_word.score > 50


def test_model_directory_selects_the_recognizer():
    model_directory = get_model_path("tiny-en")

    feedback = evaluate_samples(load_speech("cooking"), IELTS_TASK, model_directory=model_directory)

    assert feedback.transcript.startswith("I usually cook dinner at home")


def test_model_directory_of_an_unknown_model_is_an_error(tmp_path):
    with pytest.raises(ValueError, match="model_directory="):
        evaluate_samples(load_speech("cooking"), IELTS_TASK, model_directory=tmp_path)


def test_low_confidence_word_produces_no_correction(monkeypatch):
    monkeypatch.setattr(spoken_words, "MIN_CLEAR_CONFIDENCE", 1.1)

    assert evaluate_samples(load_speech("cooking"), IELTS_TASK).revision.error_count == 0


def test_corrected_transcript_unlocks_phoneme_advice():
    feedback = evaluate_samples(load_speech("lice"), IELTS_TASK, RICE_TEXT)

    assert feedback.transcript_source is TranscriptSource.CONFIRMED
    assert [word.weakest_phoneme.ipa for word in feedback.words if word.weakest_phoneme] == ["r"]


def test_confirming_the_transcript_changes_no_score(cooking):
    confirmed = evaluate_samples(load_speech("cooking"), IELTS_TASK, cooking.transcript)

    assert (confirmed.pronunciation, confirmed.band) == (cooking.pronunciation, cooking.band)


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
        evaluate_samples(load_speech("cooking"), IELTS_TASK, transcript)
