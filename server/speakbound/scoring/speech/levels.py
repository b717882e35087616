"""The loudness of a recording over time. A level is in dBFS."""

import numpy as np

from speakbound.scoring.speech.audio import SAMPLE_RATE, FloatArray

WINDOWS_PER_SECOND = 50
WINDOW_SAMPLES = SAMPLE_RATE // WINDOWS_PER_SECOND
# Gives digital silence a finite level.
MIN_POWER = 1e-10
NOISE_PERCENTILE = 5
# Below the maximum, so that a bump against the microphone does not count as speech.
SPEECH_PERCENTILE = 97


def measure_levels(samples: FloatArray) -> FloatArray:
    """Return one level for each whole window of `samples`."""
    window_count = len(samples) // WINDOW_SAMPLES
    windows = samples[: window_count * WINDOW_SAMPLES].reshape(window_count, WINDOW_SAMPLES)
    return np.asarray(10 * np.log10(windows.var(axis=1) + MIN_POWER), dtype=np.float32)


def get_noise_level(levels: FloatArray) -> float:
    return float(np.percentile(levels, NOISE_PERCENTILE))


def get_speech_level(levels: FloatArray) -> float:
    return float(np.percentile(levels, SPEECH_PERCENTILE))
