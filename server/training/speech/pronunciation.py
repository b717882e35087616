"""Fits the pronunciation scores so that tempo and answer length do not move them.

In the corpus, weak speakers are slow and their recordings are long. An unconstrained fit therefore
rewards speed, and marks every long answer down.
"""

from collections import defaultdict
from collections.abc import Mapping

import numpy as np
from numpy.typing import ArrayLike, NDArray
from sklearn.linear_model import Ridge

from speakbound.scoring.speech.networks import DenseNetwork, NetworkName
from speakbound.scoring.speech.pronunciation import (
    extract_known_text_features,
    extract_recognized_text_features,
)
from speakbound.scoring.speech.text_matching import TextMatch
from speakbound.scoring.speech.word_scores import ScoredWord
from training.speech.corpus import Clip, Variant
from training.speech.estimators import (
    CrossValidatedNetworks,
    Examples,
    Standardizer,
    get_state_importances,
    stack_examples,
)

RIDGE_ALPHA = 20
STATE_IMPORTANCE = 0.1
MAX_WEAK_TOTAL_SCORE = 5
# Large enough that a constraint row is fitted almost exactly.
CONSTRAINT_SCALE = 300


def train_pronunciation(
    words_by_clip: Mapping[Clip, list[ScoredWord]],
    matches: Mapping[Clip, TextMatch],
    networks: CrossValidatedNetworks,
) -> None:
    known, recognized = [], []
    for clip, words in words_by_clip.items():
        transcription, rating = matches[clip].transcription, clip.utterance.total_score
        known.append(Examples(clip, extract_known_text_features(words, transcription), rating))
        recognized.append(Examples(clip, extract_recognized_text_features(transcription), rating))
    networks.fit_grouped_network(NetworkName.KNOWN_TEXT_PRONUNCIATION, known, _fit_ridge)
    networks.fit_grouped_network(NetworkName.RECOGNIZED_TEXT_PRONUNCIATION, recognized, _fit_ridge)


def measure_variant_shifts(values: Mapping[Clip, ArrayLike]) -> dict[str, NDArray[np.floating]]:
    """Return the mean difference between altered clips and their sources, by variant and level."""
    originals = {
        clip.utterance.audio_paths[0]: np.asarray(value)
        for clip, value in values.items()
        if clip.variant is Variant.ORIGINAL
    }
    differences = defaultdict(list)
    for clip, value in values.items():
        sources = [originals[path] for path in clip.utterance.audio_paths if path in originals]
        if clip.variant is not Variant.ORIGINAL and sources:
            level = "weak" if clip.utterance.total_score <= MAX_WEAK_TOTAL_SCORE else "other"
            differences[f"{clip.variant}, {level} speakers"].append(
                value - np.mean(sources, axis=0)
            )
    return {group: np.mean(rows, axis=0) for group, rows in differences.items()}


def _fit_ridge(groups: list[Examples]) -> DenseNetwork:
    """Each shift between altered and original features is an extra row whose target is 0."""
    features, targets = stack_examples(groups)
    scaler = Standardizer(features, get_state_importances(features, STATE_IMPORTANCE))
    rows = scaler.transform(features)
    shifts = measure_variant_shifts(
        {group.clip: row for group, row in zip(groups, rows, strict=True)}
    )
    model = Ridge(alpha=RIDGE_ALPHA, fit_intercept=False).fit(
        np.vstack([rows, *(CONSTRAINT_SCALE * shift for shift in shifts.values())], dtype=float),
        np.append(targets - targets.mean(), np.zeros(len(shifts))),
    )
    return scaler.export_network([model.coef_[:, np.newaxis]], [np.atleast_1d(targets.mean())])
