"""Fitted models, stored as JSON coefficients and evaluated with NumPy."""

import json
from dataclasses import dataclass, fields
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import ArrayLike

from speakbound.scoring.speech.audio import FloatArray

COEFFICIENTS_DIRECTORY = Path(__file__).parent / "coefficients"


@dataclass(frozen=True)
class DenseNetwork:
    """Affine layers with a ReLU between them. A single layer is a linear model."""

    weights: list[FloatArray]
    biases: list[FloatArray]

    def predict(self, features: ArrayLike) -> FloatArray:
        values = np.asarray(features, dtype=np.float32) @ self.weights[0] + self.biases[0]
        for weights, biases in zip(self.weights[1:], self.biases[1:], strict=True):
            values = np.maximum(values, 0) @ weights + biases
        return np.asarray(values[..., 0] if values.shape[-1] == 1 else values)


@dataclass(frozen=True)
class ScoringNetworks:
    """Each field is stored as COEFFICIENTS_DIRECTORY/<field name>.json."""

    phoneme_classifier: DenseNetwork
    phoneme_score: DenseNetwork
    word_error: DenseNetwork
    known_text_pronunciation: DenseNetwork
    recognized_text_pronunciation: DenseNetwork
    speech_detector: DenseNetwork
    text_verifier: DenseNetwork


@cache
def load_scoring_networks() -> ScoringNetworks:
    return ScoringNetworks(*(_read_network(field.name) for field in fields(ScoringNetworks)))


def _read_network(name: str) -> DenseNetwork:
    coefficients = json.loads((COEFFICIENTS_DIRECTORY / f"{name}.json").read_bytes())
    return DenseNetwork(
        weights=[np.array(layer, dtype=np.float32) for layer in coefficients["weights"]],
        biases=[np.array(layer, dtype=np.float32) for layer in coefficients["biases"]],
    )
