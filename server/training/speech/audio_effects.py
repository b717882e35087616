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

IMPULSE_RESPONSE_SAMPLES = SAMPLE_RATE // 2
REVERBERATION_DECAY_SECONDS_RANGE = (0.02, 0.07)
REVERBERATION_GAIN_RANGE = (0.1, 0.5)
ROOM_SPEECH_TO_NOISE_DB_RANGE = (15, 30)
LOUD_SPEECH_TO_NOISE_DB_RANGE = (5, 15)
NON_SPEECH_SECONDS_RANGE = (1, 12)
NON_SPEECH_PEAK_RANGE = (0.05, 0.8)
NOISE_FLOOR_GAIN = 0.002
NOISE_CORNER_HZ = 20
PULSE_HZ_RANGE = (0.3, 5)
KNOCK_INTERVAL_SECONDS_RANGE = (0.15, 2.5)
KNOCK_DECAY_SECONDS_RANGE = (0.01, 0.12)
MELODY_NOTE_COUNTS = [1, 4, 12, 24]
LOWEST_NOTE_HZ = 55
MELODY_SEMITONE_COUNT = 52
SEMITONES_PER_OCTAVE = 12
MAX_HARMONIC_COUNT = 6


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
    """Add reverberation and background noise."""
    times = np.arange(IMPULSE_RESPONSE_SAMPLES) / SAMPLE_RATE
    impulse_response = random.normal(size=len(times))
    impulse_response *= np.exp(-times / random.uniform(*REVERBERATION_DECAY_SECONDS_RANGE))
    impulse_response *= random.uniform(*REVERBERATION_GAIN_RANGE) / np.linalg.norm(impulse_response)
    impulse_response[0] = 1
    length = len(samples) + len(times)
    spectrum = np.fft.rfft(samples, length) * np.fft.rfft(impulse_response, length)
    noise = _create_background(samples, ROOM_SPEECH_TO_NOISE_DB_RANGE, random)
    return np.asarray(np.fft.irfft(spectrum, length)[: len(samples)] + noise, dtype=np.float32)


def add_loud_noise(samples: FloatArray, random: Generator) -> FloatArray:
    noise = _create_background(samples, LOUD_SPEECH_TO_NOISE_DB_RANGE, random)
    return np.asarray(samples + noise, dtype=np.float32)


def create_non_speech(random: Generator) -> FloatArray:
    """Return noise, pulsing noise, knocks or a melody."""
    sample_count = int(random.uniform(*NON_SPEECH_SECONDS_RANGE) * SAMPLE_RATE)
    create_signal = NON_SPEECH_GENERATORS[random.integers(len(NON_SPEECH_GENERATORS))]
    signal = create_signal(sample_count, random)
    signal = signal / np.abs(signal).max() + _create_noise(sample_count, random) * NOISE_FLOOR_GAIN
    return np.asarray(signal * random.uniform(*NON_SPEECH_PEAK_RANGE), dtype=np.float32)


def _create_background(
    samples: FloatArray, speech_to_noise_db_range: tuple[int, int], random: Generator
) -> Signal:
    gain = samples.std() * 10 ** (-random.uniform(*speech_to_noise_db_range) / 20)
    return np.asarray(_create_noise(len(samples), random) * gain)


def _create_noise(sample_count: int, random: Generator) -> Signal:
    """Return unit-variance noise with a spectrum between white and brown."""
    spectrum = np.fft.rfft(random.normal(size=sample_count))
    frequencies = np.fft.rfftfreq(sample_count, 1 / SAMPLE_RATE)
    attenuations = (frequencies + NOISE_CORNER_HZ) ** random.uniform(0, 1)
    noise = np.fft.irfft(spectrum / attenuations, sample_count)
    return np.asarray(noise / noise.std())


def _create_pulsing_noise(sample_count: int, random: Generator) -> Signal:
    phases = np.pi * random.uniform(*PULSE_HZ_RANGE) * np.arange(sample_count) / SAMPLE_RATE
    return np.asarray(_create_noise(sample_count, random) * np.sin(phases) ** 2)


def _create_knocks(sample_count: int, random: Generator) -> Signal:
    interval_seconds = random.uniform(*KNOCK_INTERVAL_SECONDS_RANGE)
    seconds_since_knock = (np.arange(sample_count) / SAMPLE_RATE) % interval_seconds
    envelope = np.exp(-seconds_since_knock / random.uniform(*KNOCK_DECAY_SECONDS_RANGE))
    return np.asarray(_create_noise(sample_count, random) * envelope)


def _create_melody(sample_count: int, random: Generator) -> Signal:
    note_count = random.choice(MELODY_NOTE_COUNTS)
    semitones = random.integers(0, MELODY_SEMITONE_COUNT, note_count)
    frequencies = LOWEST_NOTE_HZ * 2 ** (semitones / SEMITONES_PER_OCTAVE)
    note_indexes = np.arange(sample_count) * note_count // sample_count
    phases = 2 * np.pi * np.cumsum(frequencies[note_indexes]) / SAMPLE_RATE
    harmonics = 1 + np.arange(random.integers(1, MAX_HARMONIC_COUNT, endpoint=True))
    return np.asarray(np.sin(np.outer(phases, harmonics)) @ (1 / harmonics))


NON_SPEECH_GENERATORS: list[Callable[[int, Generator], Signal]] = [
    _create_noise,
    _create_pulsing_noise,
    _create_knocks,
    _create_melody,
]
