import numpy as np

from speakbound.scoring.speech.audio import SAMPLE_RATE
from speakbound.scoring.speech.segmentation import find_sound_segments
from tests.speech_fixtures import create_noise, create_silence, load_speech


def test_silence_has_no_segments():
    assert find_sound_segments(create_silence(5)) == []


def test_long_pause_separates_segments():
    samples = np.concatenate([create_noise(2), create_silence(3), create_noise(2)])

    first, second = find_sound_segments(samples)

    assert second.start - first.stop > 2 * SAMPLE_RATE


def list_segment_lengths(samples):
    return [segment.stop - segment.start for segment in find_sound_segments(samples)]


def test_continuous_sound_is_split_into_short_segments():
    assert max(list_segment_lengths(create_noise(60))) <= 16 * SAMPLE_RATE


def test_splitting_loses_no_samples():
    assert sum(list_segment_lengths(create_noise(60))) == 60 * SAMPLE_RATE


def test_very_quiet_speech_is_kept_whole():
    samples = load_speech("journey") / 200

    assert sum(list_segment_lengths(samples)) > 0.99 * len(samples)


def test_bump_against_the_microphone_does_not_hide_quiet_speech():
    speech = load_speech("journey") / 40
    samples = np.concatenate([create_noise(0.4) * 3, create_silence(2), speech])

    _, *speech_lengths = list_segment_lengths(samples)

    assert sum(speech_lengths) > 0.95 * len(speech)
