"""Fitted models, stored as JSON coefficients and evaluated with NumPy."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import ArrayLike

from speakbound.scoring.speech.audio import FloatArray

COEFFICIENTS_DIRECTORY = Path(__file__).parent / "coefficients"


class NetworkName(StrEnum):
    """The file stems in COEFFICIENTS_DIRECTORY."""

    PHONEME_CLASSIFIER = auto()
    SPEECH_DETECTOR = auto()
    RECOGNITION_CONFIDENCE = auto()
    TEXT_VERIFIER = auto()
    DEVIATION_DETECTOR = auto()
    PHONEME_SCORE = auto()
    WORD_ERROR = auto()
    KNOWN_TEXT_PRONUNCIATION = auto()
    RECOGNIZED_TEXT_PRONUNCIATION = auto()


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

    def predict_probability(self, features: ArrayLike) -> FloatArray:
        """Apply the logistic function, in a form that cannot overflow."""
        return np.asarray((1 + np.tanh(self.predict(features) / 2)) / 2)


Networks = Mapping[NetworkName, DenseNetwork]


@cache
def load_networks() -> Networks:
    return {name: _read_network(name) for name in NetworkName}


def _read_network(name: str) -> DenseNetwork:
    coefficients = json.loads((COEFFICIENTS_DIRECTORY / f"{name}.json").read_bytes())
    return DenseNetwork(
        weights=[np.array(layer, dtype=np.float32) for layer in coefficients["weights"]],
        biases=[np.array(layer, dtype=np.float32) for layer in coefficients["biases"]],
    )
