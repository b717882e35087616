"""Scores of the phonemes and words of a known text, fitted to expert ratings."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from speakbound.scoring.speech.acoustics import TokenEvidence, average_by_phoneme, label_frames
from speakbound.scoring.speech.alignment import get_class_indexes
from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.networks import NetworkName, Networks
from speakbound.scoring.speech.phonemes import PHONEME_CLASSES
from speakbound.scoring.speech.reading import ReadToken, TokenOutcome
from speakbound.scoring.speech.transcription import Transcription, summarize_evidence

CONTEXT_WORD_COUNT = 6
MIN_FLAGGED_ERROR_PROBABILITY = 0.45


@dataclass(frozen=True)
class AttemptedWord:
    evidence: TokenEvidence
    outcome: TokenOutcome


@dataclass(frozen=True)
class ScoredWord(AttemptedWord):
    """`phoneme_scores` are in 0-1."""

    phoneme_scores: FloatArray
    error_probability: float

    @property
    def is_mispronounced(self) -> bool:
        return self.error_probability >= MIN_FLAGGED_ERROR_PROBABILITY


def list_attempted_words(reading: Sequence[ReadToken]) -> list[AttemptedWord]:
    return [
        AttemptedWord(item.evidence, item.outcome)
        for item in reading
        if item.evidence and item.outcome is not TokenOutcome.ADDED
    ]


def score_words(
    words: Sequence[AttemptedWord], transcription: Transcription, networks: Networks
) -> list[ScoredWord]:
    phoneme_scores = score_phonemes(words, transcription, networks)
    features = extract_word_features(words, phoneme_scores)
    scored_words = []
    for word, scores, row in zip(words, phoneme_scores, features, strict=True):
        error_probability = float(networks[NetworkName.WORD_ERROR].predict_probability(row))
        if not word.evidence.form.is_in_dictionary:
            # A guessed pronunciation is no standard to judge by.
            error_probability = 0.0
        elif word.outcome is TokenOutcome.ALTERED:
            error_probability = max(error_probability, MIN_FLAGGED_ERROR_PROBABILITY)
        scored_words.append(ScoredWord(word.evidence, word.outcome, scores, error_probability))
    return scored_words


def score_phonemes(
    words: Sequence[AttemptedWord], transcription: Transcription, networks: Networks
) -> list[FloatArray]:
    return [
        networks[NetworkName.PHONEME_SCORE].predict(features).clip(0, 1)
        for features in extract_phoneme_features(words, transcription)
    ]


def extract_phoneme_features(
    words: Sequence[AttemptedWord], transcription: Transcription
) -> list[FloatArray]:
    """Return a matrix for each word, with a row for each of its phonemes."""
    frames = transcription.frames
    labels = label_frames([word.evidence for word in words], len(frames.states))
    agrees_with_recognizer = labels == label_frames(transcription.evidence, len(frames.states))
    frame_features = np.column_stack([agrees_with_recognizer, np.exp(frames.log_probabilities / 2)])
    matrices = []
    for index, word in enumerate(words):
        evidence = word.evidence
        context = [neighbour.evidence for neighbour in words[_get_context_range(index)]]
        mean_duration = np.concatenate([np.diff(item.boundaries) for item in context]).mean()
        word_features = [*_describe_word(word), *summarize_evidence(context)]
        columns = [
            evidence.phoneme_fits,
            np.exp(evidence.phoneme_fits),
            # Relative to the speaker's own tempo, so that speed earns nothing.
            np.log(np.diff(evidence.boundaries) / mean_duration),
            np.linspace(0, 1, len(evidence.phoneme_fits)),
            np.tile(word_features, (len(evidence.phoneme_fits), 1)),
            average_by_phoneme(frame_features, evidence),
            np.eye(len(PHONEME_CLASSES))[get_class_indexes(evidence.form.phonemes)],
        ]
        matrices.append(np.column_stack(columns).astype(np.float32))
    return matrices


def extract_word_features(
    words: Sequence[AttemptedWord], phoneme_scores: Sequence[FloatArray]
) -> list[list[float]]:
    return [
        [
            *_describe_word(word),
            float(phoneme_scores[index].mean()),
            float(phoneme_scores[index].min()),
            float(np.concatenate(phoneme_scores[_get_context_range(index)]).mean()),
        ]
        for index, word in enumerate(words)
    ]


def _get_context_range(index: int) -> slice:
    return slice(max(index - CONTEXT_WORD_COUNT, 0), index + CONTEXT_WORD_COUNT + 1)


def _describe_word(word: AttemptedWord) -> list[float]:
    return [
        *summarize_evidence([word.evidence]),
        float(word.evidence.phoneme_fits.min()),
        float(np.log(len(word.evidence.phoneme_fits))),
        float(word.outcome is TokenOutcome.RECOGNIZED),
    ]
