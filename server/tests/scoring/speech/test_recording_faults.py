import numpy as np
import pytest

from speakbound.scoring.speech.evaluation import evaluate_samples
from speakbound.scoring.speech.recording_faults import RecordingFault, find_recording_fault
from speakbound.scoring.speech.results import SpeakingTask
from tests.speech_fixtures import create_noise, load_speech


def add_loud_noise(samples):
    return samples + np.resize(create_noise(10), len(samples)) / 2


@pytest.mark.parametrize("gain", [1, 0.01], ids=["loud", "quiet"])
def test_clean_recording_has_no_fault(gain):
    assert find_recording_fault(load_speech("cooking") * gain) is None


def test_loud_background_is_noisy():
    assert find_recording_fault(add_loud_noise(load_speech("cooking"))) is RecordingFault.NOISY


def test_overloaded_recording_is_clipped():
    samples = np.clip(load_speech("cooking") * 10, -1, 1)

    assert find_recording_fault(samples) is RecordingFault.CLIPPED


def test_advice_on_noise_precedes_advice_on_the_unclear_words():
    feedback = evaluate_samples(add_loud_noise(load_speech("journey")), SpeakingTask())

    assert [advice.title for advice in feedback.advice if advice.category == "pronunciation"] == [
        "Record somewhere quieter",
        "Check the words we weren’t sure of",
    ]
