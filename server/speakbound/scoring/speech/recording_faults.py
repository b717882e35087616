"""Detects recording conditions that lower the scores through no fault of the speaker."""

from enum import Enum, auto

import numpy as np

from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.levels import get_noise_level, get_speech_level, measure_levels

CLIPPING_AMPLITUDE = 0.95
MAX_CLIPPED_SHARE = 0.02
# The speech level is that of the loud vowels, about 10 dB above the mean.
MIN_SPEECH_TO_NOISE_DB = 18.0


class RecordingFault(Enum):
    NOISY = auto()
    CLIPPED = auto()


def find_recording_fault(samples: FloatArray) -> RecordingFault | None:
    if np.mean(np.abs(samples) >= CLIPPING_AMPLITUDE) > MAX_CLIPPED_SHARE:
        return RecordingFault.CLIPPED
    levels = measure_levels(samples)
    if get_speech_level(levels) - get_noise_level(levels) < MIN_SPEECH_TO_NOISE_DB:
        return RecordingFault.NOISY
    return None
