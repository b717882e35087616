"""Pace, pauses and the fluency score."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from speakbound.scoring.speech.curves import Curve, interpolate_curve
from speakbound.scoring.speech.results import MAX_SCORE, FluencyMeasures, PaceInterval, SpeechPause

MS_PER_MINUTE = 60_000
MIN_PAUSE_MS = 250
LONG_PAUSE_MS = 1000
PACE_INTERVAL_MS = 5000

# The points at 35, 58 and 75 are the published means of A2, B1 and B2 speakers.
SCORE_BY_SYLLABLE_RATE: Curve = {30: 10, 73: 35, 135: 58, 172: 75, 230: 100}
SCORE_BY_RUN_SYLLABLES: Curve = {1: 10, 3.2: 35, 5.8: 58, 8.5: 75, 12: 100}
SCORE_BY_MEAN_PAUSE_MS: Curve = {400: 100, 560: 75, 1420: 35, 3000: 10}
RATE_WEIGHT, RUN_WEIGHT, PAUSE_WEIGHT = 0.55, 0.3, 0.15
PENALTY_BY_FILLERS_PER_WORD: Curve = {0.02: 0, 0.2: 20}


@dataclass(frozen=True)
class WordTiming:
    start_ms: int
    end_ms: int
    word_count: int
    syllable_count: int


def measure_fluency(timings: Sequence[WordTiming], filler_count: int) -> FluencyMeasures:
    """Measure from the first word to the last. `timings` is not empty and excludes fillers."""
    pauses = [
        SpeechPause(before.end_ms, after.start_ms, gap_ms >= LONG_PAUSE_MS)
        for before, after in pairwise(timings)
        if (gap_ms := after.start_ms - before.end_ms) >= MIN_PAUSE_MS
    ]
    minutes = (timings[-1].end_ms - timings[0].start_ms) / MS_PER_MINUTE
    word_count = sum(timing.word_count for timing in timings)
    return FluencyMeasures(
        word_count=word_count,
        words_per_minute=round(word_count / minutes),
        syllables_per_minute=round(sum(timing.syllable_count for timing in timings) / minutes),
        mean_run_words=round(word_count / (len(pauses) + 1), 1),
        filler_count=filler_count,
        pauses=pauses,
        pace=_measure_pace(timings),
    )


def score_fluency(measures: FluencyMeasures) -> int:
    run_score = pause_score = float(MAX_SCORE)
    if measures.pauses:
        syllables_per_word = measures.syllables_per_minute / max(measures.words_per_minute, 1)
        run_syllables = measures.mean_run_words * syllables_per_word
        mean_pause_ms = np.mean([pause.end_ms - pause.start_ms for pause in measures.pauses])
        run_score = interpolate_curve(SCORE_BY_RUN_SYLLABLES, run_syllables)
        pause_score = interpolate_curve(SCORE_BY_MEAN_PAUSE_MS, float(mean_pause_ms))
    rate_score = interpolate_curve(SCORE_BY_SYLLABLE_RATE, measures.syllables_per_minute)
    score = RATE_WEIGHT * rate_score + RUN_WEIGHT * run_score + PAUSE_WEIGHT * pause_score
    fillers_per_word = measures.filler_count / measures.word_count
    return max(round(score - interpolate_curve(PENALTY_BY_FILLERS_PER_WORD, fillers_per_word)), 0)


def _measure_pace(timings: Sequence[WordTiming]) -> list[PaceInterval]:
    start_ms, end_ms = timings[0].start_ms, timings[-1].end_ms
    word_counts, edges = np.histogram(
        [(timing.start_ms + timing.end_ms) / 2 for timing in timings],
        bins=max(round((end_ms - start_ms) / PACE_INTERVAL_MS), 1),
        range=(start_ms, end_ms),
        weights=[timing.word_count for timing in timings],
    )
    return [
        PaceInterval(round(start), round(end), round(word_count * MS_PER_MINUTE / (end - start)))
        for word_count, (start, end) in zip(word_counts, pairwise(edges), strict=True)
    ]
