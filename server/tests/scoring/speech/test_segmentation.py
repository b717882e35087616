import numpy as np

from speakbound.scoring.speech.audio import SAMPLE_RATE
from speakbound.scoring.speech.segmentation import find_sound_segments
from tests.speech_fixtures import create_noise, create_silence


def test_silence_has_no_segments():
    assert find_sound_segments(create_silence(5)) == []


def test_long_pause_separates_segments():
    samples = np.concatenate([create_noise(2), create_silence(3), create_noise(2)])

    first, second = find_sound_segments(samples)

    assert second.start - first.stop > 2 * SAMPLE_RATE


def test_continuous_sound_is_split_without_losing_samples():
    lengths = [segment.stop - segment.start for segment in find_sound_segments(create_noise(60))]

    assert max(lengths) <= 16 * SAMPLE_RATE
    assert sum(lengths) == 60 * SAMPLE_RATE
