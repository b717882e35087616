"""The pronunciation score of a recording. No feature is a duration or a rate."""

from collections.abc import Sequence

import numpy as np

from speakbound.scoring.speech.acoustics import compute_path_fits, label_frames
from speakbound.scoring.speech.curves import Curve, interpolate_curve
from speakbound.scoring.speech.networks import NetworkName, Networks
from speakbound.scoring.speech.phonemes import CLASS_INDEX_BY_PHONEME, SILENCE
from speakbound.scoring.speech.reading import TokenOutcome
from speakbound.scoring.speech.transcription import Transcription, summarize_evidence
from speakbound.scoring.speech.word_scores import ScoredWord

# The experts seldom rated below 3 or above 9, so their 0-10 scale is stretched.
SCORE_BY_EXPERT_RATING: Curve = {1.5: 0, 9: 100}


def score_known_text(
    words: Sequence[ScoredWord], transcription: Transcription, networks: Networks
) -> int:
    features = extract_known_text_features(words, transcription)
    return _convert_rating(float(networks[NetworkName.KNOWN_TEXT_PRONUNCIATION].predict(features)))


def score_recognized_text(transcription: Transcription, networks: Networks) -> int:
    network = networks[NetworkName.RECOGNIZED_TEXT_PRONUNCIATION]
    return _convert_rating(float(network.predict(extract_recognized_text_features(transcription))))


def extract_known_text_features(
    words: Sequence[ScoredWord], transcription: Transcription
) -> list[float]:
    error_probabilities = np.array([word.error_probability for word in words])
    return [
        *summarize_evidence([word.evidence for word in words]),
        float(np.concatenate([word.phoneme_scores for word in words]).mean()),
        float(error_probabilities.mean()),
        float(np.sqrt(error_probabilities.mean())),
        float(np.mean([word.outcome is TokenOutcome.RECOGNIZED for word in words])),
        *extract_recognized_text_features(transcription),
    ]


def extract_recognized_text_features(transcription: Transcription) -> list[float]:
    """The last STATE_SIZE features are the mean encoder state of the spoken frames."""
    frames = transcription.frames
    labels = label_frames(transcription.evidence, len(frames.states))
    is_spoken = labels != CLASS_INDEX_BY_PHONEME[SILENCE]
    return [
        *summarize_evidence(transcription.evidence),
        float(np.mean(transcription.confidences)),
        float(frames.log_probabilities[is_spoken].max(axis=1).mean()),
        float(compute_path_fits(transcription.evidence, frames)[is_spoken].mean()),
        *frames.states[is_spoken].mean(axis=0).tolist(),
    ]


def _convert_rating(rating: float) -> int:
    return round(interpolate_curve(SCORE_BY_EXPERT_RATING, rating))
