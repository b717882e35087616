"""Per-frame phoneme probabilities of a recording, and the evidence that they give for a token."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

import numpy as np
from numpy.typing import NDArray

from speakbound.scoring.speech.alignment import AlignedToken, get_class_indexes
from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.moonshine import FRAME_MS, load_moonshine_model
from speakbound.scoring.speech.networks import DenseNetwork
from speakbound.scoring.speech.phonemes import CLASS_INDEX_BY_PHONEME, SILENCE
from speakbound.scoring.speech.recognition import RecognizedSegment

IntArray = NDArray[np.intp]

# Bounds the effect of one misclassified frame on an alignment or a score.
MIN_LOG_PROBABILITY = -10.0


@dataclass(frozen=True)
class AcousticFrames:
    """The frames of all segments in order. Each array has one row per frame."""

    states: FloatArray
    log_probabilities: FloatArray
    start_times_ms: IntArray
    segment_indexes: IntArray

    def get_time_range_ms(self, frames: slice) -> tuple[int, int]:
        start_times_ms = self.start_times_ms[frames]
        return int(start_times_ms[0]), int(start_times_ms[-1]) + FRAME_MS


@dataclass(frozen=True)
class TokenEvidence(AlignedToken):
    """How well the audio supports a token.

    `phoneme_fits` holds each phoneme's mean log probability (its goodness of pronunciation), and
    `decoder_fit` the recognizer's log probability of the token.
    """

    phoneme_fits: FloatArray
    decoder_fit: float


def classify_frames(
    segments: Sequence[RecognizedSegment], classifier: DenseNetwork
) -> AcousticFrames:
    states = np.concatenate([segment.states for segment in segments])
    logits = classifier.predict(states)
    log_probabilities = logits - np.logaddexp.reduce(logits, axis=1, keepdims=True)
    frame_counts = [len(segment.states) for segment in segments]
    return AcousticFrames(
        states=states,
        log_probabilities=np.maximum(log_probabilities, MIN_LOG_PROBABILITY),
        start_times_ms=np.concatenate(
            [segment.start_ms + FRAME_MS * np.arange(len(segment.states)) for segment in segments]
        ),
        segment_indexes=np.repeat(np.arange(len(segments)), frame_counts),
    )


def collect_evidence(tokens: Sequence[AlignedToken], frames: AcousticFrames) -> list[TokenEvidence]:
    path_fits = compute_path_fits(tokens, frames)
    return [
        TokenEvidence(
            token=aligned.token,
            form=aligned.form,
            boundaries=aligned.boundaries,
            phoneme_fits=average_by_phoneme(path_fits, aligned),
            decoder_fit=decoder_fit,
        )
        for aligned, decoder_fit in zip(tokens, _compute_decoder_fits(tokens, frames), strict=True)
    ]


def label_frames(tokens: Sequence[AlignedToken], frame_count: int) -> IntArray:
    """Return each frame's phoneme class. A frame outside every token is silence."""
    labels = np.full(frame_count, CLASS_INDEX_BY_PHONEME[SILENCE])
    for aligned in tokens:
        class_indexes = get_class_indexes(aligned.form.phonemes)
        labels[aligned.frames] = np.repeat(class_indexes, np.diff(aligned.boundaries))
    return labels


def compute_path_fits(tokens: Sequence[AlignedToken], frames: AcousticFrames) -> FloatArray:
    """Return each frame's log probability of the phoneme that `tokens` assign to it."""
    labels = label_frames(tokens, len(frames.states))
    return frames.log_probabilities[np.arange(len(labels)), labels]


def average_by_phoneme(frame_values: NDArray[np.number], aligned: AlignedToken) -> FloatArray:
    sums = np.add.reduceat(frame_values[: aligned.frames.stop], aligned.boundaries[:-1])
    return np.asarray((sums.T / np.diff(aligned.boundaries)).T, dtype=np.float32)


def _compute_decoder_fits(tokens: Sequence[AlignedToken], frames: AcousticFrames) -> list[float]:
    def get_segment_index(aligned: AlignedToken) -> int:
        return int(frames.segment_indexes[(aligned.frames.start + aligned.frames.stop) // 2])

    decoder_fits = []
    for segment_index, segment_tokens in groupby(tokens, key=get_segment_index):
        states = frames.states[frames.segment_indexes == segment_index]
        spellings = [_get_decoder_spelling(aligned) for aligned in segment_tokens]
        decoder_fits += load_moonshine_model().score_words(states, spellings)
    return decoder_fits


def _get_decoder_spelling(aligned: AlignedToken) -> str:
    word = aligned.token.word
    is_ordinary = word.isascii() and word.isprintable() and not word.isupper()
    return word if word and (is_ordinary or word == "I") else aligned.form.reading
