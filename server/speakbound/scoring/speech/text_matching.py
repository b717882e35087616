"""Decides whether a recording is a reading of an expected text, and where it deviates from it.

The recognizer mishears accented speech, so a difference between the two texts is only a
candidate. It is a deviation if the audio shows that other words were spoken.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from speakbound.scoring.speech.acoustics import (
    AcousticFrames,
    TokenEvidence,
    collect_evidence,
    compute_path_fits,
)
from speakbound.scoring.speech.alignment import (
    REQUIRED_SKIP_COST,
    AlignmentCandidate,
    align_tokens,
)
from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.comparison import (
    Discrepancy,
    find_discrepancies,
    measure_sound_similarity,
    merge_contracted_pairs,
)
from speakbound.scoring.speech.networks import NetworkName, Networks
from speakbound.scoring.speech.tokens import TextToken, tokenize_text
from speakbound.scoring.speech.transcription import SUMMARY_SIZE, Transcription, summarize_evidence

UNRECOGNIZED_SKIP_COST = 18.0
MIN_SAME_TEXT_PROBABILITY = 0.75
CONTEXT_TOKEN_COUNT = 6
EMPTY_SUMMARY = [0.0] * SUMMARY_SIZE
# Bounds that keep the features of a long discrepancy within the range of the training sentences.
MAX_TOTAL_FIT_LOSS = 200
FIT_LOSS_SCALE = 10
MAX_LENGTH_DIFFERENCE = 3


@dataclass(frozen=True)
class TextMatch:
    """`evidence[i]` is None if the alignment skipped `tokens[i]`.

    `fit_losses` is, for each frame, how much worse the expected text fits than the recognized one.
    """

    transcription: Transcription
    tokens: list[TextToken]
    evidence: list[TokenEvidence | None]
    discrepancies: list[Discrepancy]
    fit_losses: FloatArray

    @property
    def unrecognized_indexes(self) -> set[int]:
        return {index for discrepancy in self.discrepancies for index in discrepancy.expected}

    def get_differing_tokens(
        self, discrepancy: Discrepancy
    ) -> tuple[list[TextToken], list[TextToken]]:
        """Return the expected tokens of `discrepancy`, and the recognized ones."""
        return (
            [self.tokens[index] for index in discrepancy.expected],
            [self.transcription.evidence[index].token for index in discrepancy.recognized],
        )


def match_text(text: str, transcription: Transcription) -> TextMatch:
    frames = transcription.frames
    tokens = merge_contracted_pairs(tokenize_text(text), transcription.tokens)
    discrepancies = find_discrepancies(tokens, transcription.tokens)
    skip_costs = np.full(len(tokens), REQUIRED_SKIP_COST)
    for discrepancy in discrepancies:
        skip_costs[discrepancy.expected] = UNRECOGNIZED_SKIP_COST
    evidence = align_with_evidence(list(map(AlignmentCandidate, tokens, skip_costs)), frames)
    expected_fits = compute_path_fits([item for item in evidence if item], frames)
    fit_losses = compute_path_fits(transcription.evidence, frames) - expected_fits
    return TextMatch(transcription, tokens, evidence, discrepancies, fit_losses)


def align_with_evidence(
    candidates: Sequence[AlignmentCandidate], frames: AcousticFrames
) -> list[TokenEvidence | None]:
    aligned_tokens = align_tokens(candidates, frames.log_probabilities).tokens
    evidence = iter(collect_evidence([token for token in aligned_tokens if token], frames))
    return [next(evidence) if token else None for token in aligned_tokens]


def is_same_text(match: TextMatch, networks: Networks) -> bool:
    if not any(match.evidence):
        return False
    features = extract_verification_features(match)
    probability = networks[NetworkName.TEXT_VERIFIER].predict_probability(features)
    return bool(probability >= MIN_SAME_TEXT_PROBABILITY)


def find_deviations(
    match: TextMatch, networks: Networks, min_probability: float
) -> list[Discrepancy]:
    detector = networks[NetworkName.DEVIATION_DETECTOR]
    return [
        discrepancy
        for discrepancy in match.discrepancies
        if detector.predict_probability(extract_deviation_features(match, discrepancy))
        >= min_probability
    ]


def extract_verification_features(match: TextMatch) -> list[float]:
    recognized = match.transcription.evidence
    aligned = [item for item in match.evidence if item]
    unexpected_count = sum(len(discrepancy.recognized) for discrepancy in match.discrepancies)
    speech_frame_count = sum(item.frames.stop - item.frames.start for item in recognized)
    return [
        *_summarize_if_any(aligned),
        *summarize_evidence(recognized),
        measure_sound_similarity([item.token for item in aligned], match.transcription.tokens),
        len(aligned) / len(match.tokens),
        len(match.unrecognized_indexes) / len(match.tokens),
        unexpected_count / len(recognized),
        float(match.fit_losses.sum()) / speech_frame_count,
    ]


def extract_deviation_features(match: TextMatch, discrepancy: Discrepancy) -> list[float]:
    transcription = match.transcription
    start, stop = discrepancy.recognized.start, discrepancy.recognized.stop
    recognized = transcription.evidence[start:stop]
    expected_tokens, recognized_tokens = match.get_differing_tokens(discrepancy)
    aligned = [item for index in discrepancy.expected if (item := match.evidence[index])]
    neighbours = transcription.evidence[max(start - 1, 0) : stop + 1]
    context = slice(max(start - CONTEXT_TOKEN_COUNT, 0), stop + CONTEXT_TOKEN_COUNT)
    first_frame = min(item.frames.start for item in neighbours + aligned)
    stop_frame = max(item.frames.stop for item in neighbours + aligned)
    fit_losses = match.fit_losses[first_frame:stop_frame]
    total_fit_loss = np.clip(fit_losses.sum(), -MAX_TOTAL_FIT_LOSS, MAX_TOTAL_FIT_LOSS)
    length_difference = len(expected_tokens) - len(recognized)
    return [
        *_summarize_if_any(aligned),
        *_summarize_if_any(recognized),
        *summarize_evidence(transcription.evidence[context]),
        min((float(item.phoneme_fits.min()) for item in aligned), default=0.0),
        measure_sound_similarity(expected_tokens, recognized_tokens),
        float(np.arcsinh(total_fit_loss / FIT_LOSS_SCALE)),
        float(fit_losses.mean()),
        (len(expected_tokens) - len(aligned)) / max(len(expected_tokens), 1),
        float(not aligned),
        float(not recognized),
        float(np.clip(length_difference, -MAX_LENGTH_DIFFERENCE, MAX_LENGTH_DIFFERENCE)),
    ]


def _summarize_if_any(evidence: Sequence[TokenEvidence]) -> list[float]:
    return summarize_evidence(evidence) if evidence else EMPTY_SUMMARY
