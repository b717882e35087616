"""Altered copies of recordings, and sounds that contain no intelligible speech."""

from collections.abc import Callable
from fractions import Fraction

import av
import av.filter
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from speakbound.scoring.speech.audio import SAMPLE_RATE, FloatArray

Signal = NDArray[np.floating]


def change_tempo(samples: FloatArray, factor: float) -> FloatArray:
    """Speed `samples` up by `factor` without changing their pitch."""
    graph = av.filter.Graph()
    source = graph.add_abuffer(
        format="flt", layout="mono", sample_rate=SAMPLE_RATE, time_base=Fraction(1, SAMPLE_RATE)
    )
    graph.link_nodes(source, graph.add("atempo", str(factor)), graph.add("abuffersink")).configure()
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    graph.push(frame)
    graph.push(None)
    chunks = []
    while True:
        try:
            chunks.append(graph.pull().to_ndarray()[0])
        except av.EOFError:
            return np.concatenate(chunks, dtype=np.float32)


def simulate_room(samples: FloatArray, random: Generator) -> FloatArray:
    """Add reverberation, and background noise 15-30 dB below the speech."""
    times = np.arange(SAMPLE_RATE // 2) / SAMPLE_RATE
    impulse_response = random.normal(size=len(times)) * np.exp(-times / random.uniform(0.02, 0.07))
    impulse_response *= random.uniform(0.1, 0.5) / np.linalg.norm(impulse_response)
    impulse_response[0] = 1
    length = len(samples) + len(times)
    spectrum = np.fft.rfft(samples, length) * np.fft.rfft(impulse_response, length)
    noise_gain = samples.std() * 10 ** (-random.uniform(15, 30) / 20)
    noise = _create_noise(len(samples), random) * noise_gain
    return np.asarray(np.fft.irfft(spectrum, length)[: len(samples)] + noise, dtype=np.float32)


def create_non_speech(random: Generator) -> FloatArray:
    """Return 1-12 s of noise, pulsing noise, knocks or a melody."""
    sample_count = int(random.uniform(1, 12) * SAMPLE_RATE)
    create_signal = NON_SPEECH_GENERATORS[random.integers(len(NON_SPEECH_GENERATORS))]
    signal = create_signal(sample_count, random)
    signal = signal / np.abs(signal).max() + _create_noise(sample_count, random) * 0.002
    return np.asarray(signal * random.uniform(0.05, 0.8), dtype=np.float32)


def _create_noise(sample_count: int, random: Generator) -> Signal:
    """Return unit-variance noise with a spectrum between white and brown."""
    spectrum = np.fft.rfft(random.normal(size=sample_count))
    frequencies = np.fft.rfftfreq(sample_count, 1 / SAMPLE_RATE)
    noise = np.fft.irfft(spectrum / (frequencies + 20) ** random.uniform(0, 1), sample_count)
    return np.asarray(noise / noise.std())


def _create_pulsing_noise(sample_count: int, random: Generator) -> Signal:
    phases = np.pi * random.uniform(0.3, 5) * np.arange(sample_count) / SAMPLE_RATE
    return np.asarray(_create_noise(sample_count, random) * np.sin(phases) ** 2)


def _create_knocks(sample_count: int, random: Generator) -> Signal:
    seconds_since_knock = (np.arange(sample_count) / SAMPLE_RATE) % random.uniform(0.15, 2.5)
    envelope = np.exp(-seconds_since_knock / random.uniform(0.01, 0.12))
    return np.asarray(_create_noise(sample_count, random) * envelope)


def _create_melody(sample_count: int, random: Generator) -> Signal:
    note_count = random.choice([1, 4, 12, 24])
    frequencies = 55 * 2 ** (random.integers(0, 52, note_count) / 12)
    note_indexes = np.arange(sample_count) * note_count // sample_count
    phases = 2 * np.pi * np.cumsum(frequencies[note_indexes]) / SAMPLE_RATE
    harmonics = np.arange(1, random.integers(2, 8))
    return np.asarray(np.sin(np.outer(phases, harmonics)) @ (1 / harmonics))


NON_SPEECH_GENERATORS: list[Callable[[int, Generator], Signal]] = [
    _create_noise,
    _create_pulsing_noise,
    _create_knocks,
    _create_melody,
]
