import numpy as np
import pytest
from moonshine_voice import get_model_path

from speakbound.scoring.speech import spoken_words
from speakbound.scoring.speech.audio import SAMPLE_RATE
from speakbound.scoring.speech.evaluation import evaluate_samples
from speakbound.scoring.speech.results import SpeakingExam, SpeakingTask
from tests.speech_fixtures import (
    JOURNEY_PROMPT,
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


@pytest.fixture(scope="module")
def off_topic_answer():
    task = SpeakingTask(SpeakingExam.IELTS, "Should governments tax sugar to improve health?")
    return evaluate_samples(load_speech("journey"), task)


@pytest.fixture(scope="module")
def interview_answer():
    return evaluate_samples(load_speech("cooking"), SpeakingTask(exam=None))


@pytest.fixture
def low_confidence_answer(monkeypatch):
    monkeypatch.setattr(spoken_words, "MIN_CLEAR_CONFIDENCE", 1.1)
    return evaluate_samples(load_speech("cooking"), IELTS_TASK)


@pytest.fixture(scope="module")
def prompt_reading(journey):
    task = SpeakingTask(SpeakingExam.IELTS, prompt=journey.transcript)
    return evaluate_samples(load_speech("journey"), task)


def test_grammar_error_stays_in_the_transcript(cooking):
    assert "is more cheaper" in cooking.transcript


def test_grammar_error_is_corrected_in_the_rephrase(cooking):
    assert "is cheaper" in cooking.revision.rephrase


def test_clear_relevant_answer_gets_a_high_band(journey):
    assert journey.band.low >= 6


def test_band_is_inside_its_range(journey):
    assert journey.band.low < journey.band.value < journey.band.high


def test_recognized_words_get_no_phoneme_scores(journey):
    assert not any(word.phonemes for word in journey.words)


def test_advice_differs_between_answers(journey, cooking):
    assert journey.advice[0].detail != cooking.advice[0].detail


def test_advice_quotes_the_answer(journey, cooking):
    for feedback in (journey, cooking):
        assert all(advice.quote in feedback.transcript for advice in feedback.advice)


def test_very_short_answer_gets_a_low_band(cooking):
    assert cooking.band.value <= 4.5


def test_answer_on_another_topic_is_off_topic(off_topic_answer):
    assert off_topic_answer.relevance.level == "off_topic"


def test_off_topic_answer_gets_a_low_band(off_topic_answer):
    assert off_topic_answer.band.value <= 4


def test_repetitive_answer_gets_a_low_band():
    sentence = np.concatenate([load_speech("library"), create_silence(2)])

    assert evaluate_samples(np.tile(sentence, 4), IELTS_TASK).band.value <= 4


def test_interview_answer_gets_no_band(interview_answer):
    assert interview_answer.band is None


def test_interview_answer_gets_measures(interview_answer):
    assert interview_answer.measures.word_count == 13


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


def test_low_confidence_word_produces_no_correction(low_confidence_answer):
    assert low_confidence_answer.revision.error_count == 0


def test_low_confidence_word_gets_no_drill(low_confidence_answer):
    assert low_confidence_answer.flagged_words != []
    assert low_confidence_answer.drills == []


def test_low_confidence_word_is_not_called_mispronounced(low_confidence_answer):
    advice = [item for item in low_confidence_answer.advice if item.category == "pronunciation"]

    assert [item.title for item in advice] == ["Check the words we weren’t sure of"]


def test_reading_the_prompt_aloud_gets_a_low_band(prompt_reading):
    assert prompt_reading.band.value <= 3


def test_reading_the_prompt_aloud_is_asked_for_an_own_answer(prompt_reading):
    assert prompt_reading.advice[0].title == "Answer in your own words"
