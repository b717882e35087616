"""Scores of the phonemes and words of a known text, fitted to expert ratings."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from speakbound.scoring.speech.acoustics import (
    TokenEvidence,
    average_by_phoneme,
    compute_path_fits,
    label_frames,
)
from speakbound.scoring.speech.alignment import get_class_indexes
from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.context import get_context
from speakbound.scoring.speech.networks import NetworkName, Networks
from speakbound.scoring.speech.phonemes import PHONEME_CLASSES
from speakbound.scoring.speech.reading import ReadToken, TokenOutcome
from speakbound.scoring.speech.transcription import Transcription, summarize_evidence

CONTEXT_WORD_COUNT = 6
MIN_FLAGGED_ERROR_PROBABILITY = 0.5
# In log probability. A lower value finds more replaced sounds, and flags more correct words.
MIN_REPLACED_PHONEME_LOSS = 4.0
MIN_RECOGNIZED_CONTEXT_SHARE = 0.6
# Fluent speakers also reduce short words such as "of", so an unclear one is not worth a drill.
MIN_PRACTICE_WORD_LENGTH = 4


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
    recognized_fits = compute_path_fits(transcription.evidence, transcription.frames)
    scored_words = []
    for index, (word, scores) in enumerate(zip(words, phoneme_scores, strict=True)):
        probability = float(networks[NetworkName.WORD_ERROR].predict_probability(features[index]))
        replaced_index = _find_replaced_phoneme(words, index, recognized_fits)
        is_altered = word.outcome is TokenOutcome.ALTERED or replaced_index is not None
        if not word.evidence.form.is_in_dictionary:
            # A guessed pronunciation is no standard to judge by.
            probability = 0.0
        elif is_altered and probability < MIN_FLAGGED_ERROR_PROBABILITY:
            probability = MIN_FLAGGED_ERROR_PROBABILITY
            weakest_index = scores.argmin() if replaced_index is None else replaced_index
            scores[weakest_index] = scores.min() * (1 - probability)
        scored_words.append(ScoredWord(word.evidence, word.outcome, scores, probability))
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
        context = [
            neighbour.evidence for neighbour in get_context(words, index, CONTEXT_WORD_COUNT)
        ]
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
            float(np.concatenate(get_context(phoneme_scores, index, CONTEXT_WORD_COUNT)).mean()),
        ]
        for index, word in enumerate(words)
    ]


def _find_replaced_phoneme(
    words: Sequence[AttemptedWord], index: int, recognized_fits: FloatArray
) -> int | None:
    """Find a phoneme that both the recognizer and the classifier reject, as in "lice" for "rice".

    The experts seldom marked such a slip by a clear speaker, so the word network misses it.
    """
    word, context = words[index], get_context(words, index, CONTEXT_WORD_COUNT)
    recognized_share = np.mean([item.outcome is TokenOutcome.RECOGNIZED for item in context])
    if (
        word.outcome is TokenOutcome.RECOGNIZED
        or recognized_share < MIN_RECOGNIZED_CONTEXT_SHARE
        or len(word.evidence.token.word) < MIN_PRACTICE_WORD_LENGTH
    ):
        return None
    losses = average_by_phoneme(recognized_fits, word.evidence) - word.evidence.phoneme_fits
    return int(losses.argmax()) if losses.max() >= MIN_REPLACED_PHONEME_LOSS else None


def _describe_word(word: AttemptedWord) -> list[float]:
    return [
        *summarize_evidence([word.evidence]),
        float(word.evidence.phoneme_fits.min()),
        float(np.log(len(word.evidence.phoneme_fits))),
        float(word.outcome is TokenOutcome.RECOGNIZED),
    ]
