"""Division of a recording into segments that the recognizer can transcribe."""

import numpy as np
from numpy.typing import NDArray

from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.levels import (
    WINDOW_SAMPLES,
    WINDOWS_PER_SECOND,
    get_noise_level,
    get_speech_level,
    measure_levels,
)

SILENCE_DBFS = -62.0
DYNAMIC_RANGE_DB = 35.0
NOISE_MARGIN_DB = 6.0
# The recognizer drops and repeats text on longer input, and its memory grows quadratically.
MAX_SEGMENT_WINDOWS = 16 * WINDOWS_PER_SECOND
MIN_SPLIT_WINDOWS = 4 * WINDOWS_PER_SECOND
# A split leaves at least one in this many of a range's windows on each side.
MAX_SPLIT_RATIO = 8
MAX_GAP_WINDOWS = round(1.5 * WINDOWS_PER_SECOND)
MIN_ACTIVE_WINDOWS = round(0.12 * WINDOWS_PER_SECOND)
PADDING_WINDOWS = round(0.24 * WINDOWS_PER_SECOND)
SMOOTHING_WINDOWS = round(0.7 * WINDOWS_PER_SECOND)


def find_sound_segments(samples: FloatArray) -> list[slice]:
    """Return ordered, disjoint sample ranges that contain sound. Silence yields none."""
    levels = measure_levels(samples)
    if len(levels) < MIN_ACTIVE_WINDOWS:
        return []
    # The loudest windows are skipped so that a click does not set the reference level.
    peak_level = float(np.sort(levels)[-MIN_ACTIVE_WINDOWS])
    if peak_level <= SILENCE_DBFS:
        return []
    active_indexes = np.flatnonzero(levels > _choose_threshold(levels, peak_level))
    kernel = np.hanning(SMOOTHING_WINDOWS)
    smoothed_levels = np.convolve(levels, kernel / kernel.sum(), mode="same")
    return _split_range(0, len(levels), active_indexes, smoothed_levels)


def _choose_threshold(levels: FloatArray, peak_level: float) -> float:
    above_noise = min(get_noise_level(levels) + NOISE_MARGIN_DB, peak_level - 2 * NOISE_MARGIN_DB)
    speech_level = min(peak_level, get_speech_level(levels))
    return max(speech_level - DYNAMIC_RANGE_DB, above_noise)


def _split_range(
    start: int, stop: int, active_indexes: NDArray[np.intp], levels: NDArray[np.floating]
) -> list[slice]:
    indexes = active_indexes[(active_indexes >= start) & (active_indexes < stop)]
    if len(indexes) < MIN_ACTIVE_WINDOWS:
        return []
    start = max(start, int(indexes[0]) - PADDING_WINDOWS)
    stop = min(stop, int(indexes[-1]) + 1 + PADDING_WINDOWS)
    gaps = np.diff(indexes)
    if gaps.max() > MAX_GAP_WINDOWS:
        split_index = int(indexes[gaps.argmax()] + gaps.max() // 2)
    elif stop - start > MAX_SEGMENT_WINDOWS:
        margin = max(MIN_SPLIT_WINDOWS, (stop - start) // MAX_SPLIT_RATIO)
        split_index = start + margin + int(levels[start + margin : stop - margin].argmin())
    else:
        return [slice(start * WINDOW_SAMPLES, stop * WINDOW_SAMPLES)]
    return [
        *_split_range(start, split_index, indexes, levels),
        *_split_range(split_index, stop, indexes, levels),
    ]
