"""The recognized words of a recording, with their times and confidence."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from speakbound.scoring.speech.acoustics import (
    AcousticFrames,
    TokenEvidence,
    classify_frames,
    collect_evidence,
    compute_path_fits,
)
from speakbound.scoring.speech.alignment import AlignmentCandidate, align_tokens
from speakbound.scoring.speech.context import get_context
from speakbound.scoring.speech.networks import NetworkName, Networks
from speakbound.scoring.speech.recognition import RecognizedSegment
from speakbound.scoring.speech.tokens import TextToken, tokenize_text

# Lets the alignment drop a word that the recognizer invented or repeated.
RECOGNIZED_SKIP_COST = 25.0
MIN_SPEECH_PROBABILITY = 0.8
WELL_FITTING_LOG_PROBABILITY = -1.5
MAX_COUNTED_PHONEMES = 12
CONFIDENCE_CONTEXT_TOKEN_COUNT = 2
SUMMARY_SIZE = 4


@dataclass(frozen=True)
class AlignedSegment:
    index: int
    evidence: list[TokenEvidence]
    skipped_count: int
    hesitation_count: int


@dataclass(frozen=True)
class Transcription:
    """`confidences[i]` is the probability that `evidence[i]` is the word that was spoken."""

    frames: AcousticFrames
    evidence: list[TokenEvidence]
    confidences: list[float]
    hesitation_count: int

    @property
    def tokens(self) -> list[TextToken]:
        return [item.token for item in self.evidence]


def build_transcription(segments: Sequence[RecognizedSegment], networks: Networks) -> Transcription:
    """Align one or more segments, and keep the words of those that contain speech."""
    frames = classify_frames(segments, networks[NetworkName.PHONEME_CLASSIFIER])
    return join_speech_segments(align_segments(segments, frames), frames, networks)


def align_segments(
    segments: Sequence[RecognizedSegment], frames: AcousticFrames
) -> list[AlignedSegment]:
    """Return the segments in which at least one recognized word can be aligned."""
    aligned_segments = []
    for index, segment in enumerate(segments):
        frame_indexes = np.flatnonzero(frames.segment_indexes == index)
        candidates = [
            AlignmentCandidate(token, RECOGNIZED_SKIP_COST) for token in tokenize_text(segment.text)
        ]
        alignment = align_tokens(
            candidates, frames.log_probabilities[frame_indexes], first_frame=int(frame_indexes[0])
        )
        if evidence := collect_evidence([token for token in alignment.tokens if token], frames):
            skipped_count = len(candidates) - len(evidence)
            aligned_segments.append(
                AlignedSegment(index, evidence, skipped_count, alignment.hesitation_count)
            )
    return aligned_segments


def join_speech_segments(
    candidates: Sequence[AlignedSegment], frames: AcousticFrames, networks: Networks
) -> Transcription:
    detector = networks[NetworkName.SPEECH_DETECTOR]
    segments = [
        segment
        for segment in candidates
        if detector.predict_probability(extract_speech_features(segment, frames))
        >= MIN_SPEECH_PROBABILITY
    ]
    network = networks[NetworkName.RECOGNITION_CONFIDENCE]
    return Transcription(
        frames=frames,
        evidence=[item for segment in segments for item in segment.evidence],
        confidences=[
            float(confidence)
            for segment in segments
            for confidence in network.predict_probability(extract_confidence_features(segment))
        ],
        hesitation_count=sum(segment.hesitation_count for segment in segments),
    )


def summarize_evidence(evidence: Sequence[TokenEvidence]) -> list[float]:
    """Return SUMMARY_SIZE length-independent averages of one or more tokens."""
    phoneme_fits = np.concatenate([item.phoneme_fits for item in evidence])
    decoder_fits = np.array([item.decoder_fit for item in evidence])
    return [
        float(phoneme_fits.mean()),
        float(np.exp(phoneme_fits).mean()),
        float(-np.log1p(-decoder_fits).mean()),
        float(np.exp(decoder_fits).mean()),
    ]


def extract_speech_features(segment: AlignedSegment, frames: AcousticFrames) -> list[float]:
    in_segment = frames.segment_indexes == segment.index
    best_fits = frames.log_probabilities[in_segment].max(axis=1)
    path_fits = compute_path_fits(segment.evidence, frames)[in_segment]
    well_fitting_phonemes = {
        phoneme
        for item in segment.evidence
        for phoneme, fit in zip(item.form.phonemes, item.phoneme_fits, strict=True)
        if fit > WELL_FITTING_LOG_PROBABILITY
    }
    return [
        *summarize_evidence(segment.evidence),
        float(best_fits.mean()),
        float(path_fits.mean()),
        float(np.log1p(min(len(well_fitting_phonemes), MAX_COUNTED_PHONEMES))),
        segment.skipped_count / (segment.skipped_count + len(segment.evidence)),
        *frames.states[in_segment].mean(axis=0).tolist(),
    ]


def extract_confidence_features(segment: AlignedSegment) -> list[list[float]]:
    return [
        [
            *summarize_evidence([item]),
            *summarize_evidence(
                get_context(segment.evidence, index, CONFIDENCE_CONTEXT_TOKEN_COUNT)
            ),
            float(item.phoneme_fits.min()),
            float(np.log(len(item.phoneme_fits))),
        ]
        for index, item in enumerate(segment.evidence)
    ]
