"""Speaks a scene's lines. The length of the speech sets the time of every beat."""

from dataclasses import dataclass, replace

import numpy as np

from speakbound.authoring.audio_build import assemble_track
from speakbound.authoring.clips.scene import SceneDocument
from speakbound.authoring.synthesis import Utterance, synthesize_utterances
from speakbound.content.documents.track import Track, TrackLine
from speakbound.scoring.speech.audio import SAMPLE_RATE, SAMPLES_PER_MS, FloatArray

LEVEL_WINDOW_MS = 70


@dataclass(frozen=True)
class Soundtrack:
    samples: FloatArray
    lines: list[TrackLine]
    # The start of each beat, then the end of the last one.
    beat_times_ms: list[int]

    @property
    def duration_ms(self) -> int:
        return self.beat_times_ms[-1]

    def measure_level(self, speaker: str, time_ms: int) -> float | None:
        """Return the RMS level at `time_ms`, or None if `speaker` has no line then."""
        for line in self.lines:
            if line.speaker == speaker and (line.start_ms or 0) <= time_ms < (line.end_ms or 0):
                start = time_ms * SAMPLES_PER_MS
                return float(self.samples[start : start + LEVEL_WINDOW_MS * SAMPLES_PER_MS].std())
        return None


def build_soundtrack(document: SceneDocument) -> Soundtrack:
    voices = {name: actor.voice for name, actor in document.actors.items() if actor.voice}
    speech = synthesize_utterances(
        Utterance(beat.spoken_text or beat.text, voices[beat.speaker])
        for beat in document.beats
        if beat.text
    )
    samples = np.zeros(0, dtype=np.float32)
    lines = []
    beat_times_ms = [0]
    for beat in document.beats:
        if beat.text:
            line = TrackLine(speaker=beat.speaker, text=beat.text, spoken_text=beat.spoken_text)
            line_samples, manifest = assemble_track(Track(voices=voices, lines=[line]), speech)
            start_ms, end_ms = (beat_times_ms[-1] + ms for ms in manifest.line_times_ms[0])
            lines.append(replace(line, start_ms=start_ms, end_ms=end_ms))
            samples = np.concatenate([samples, line_samples])
        samples = np.pad(samples, (0, round(beat.pause_seconds * SAMPLE_RATE)))
        beat_times_ms.append(len(samples) // SAMPLES_PER_MS)
    return Soundtrack(samples, lines, beat_times_ms)
