"""The linear essay model. benchmarks/language/train_essay_model.py fits its coefficients."""

import json
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

import numpy as np

from speakbound.scoring.language.essay.features import Features
from speakbound.scoring.language.tables import DATA_DIRECTORY

ESSAY_MODEL_PATH = DATA_DIRECTORY / "essay_model.json"
MIN_LANGUAGE_SCORE = 1.0
MAX_LANGUAGE_SCORE = 5.0


class Trait(StrEnum):
    OVERALL = "overall"
    COHESION = "cohesion"
    VOCABULARY = "vocabulary"
    GRAMMAR = "grammar"


@dataclass(frozen=True)
class EssayModel:
    """`intercepts` and each list in `weights` have one value for each Trait, in order.

    A feature is clipped to its `bounds`, so that no extreme value can buy a score.
    """

    intercepts: list[float]
    bounds: dict[str, list[float]]
    weights: dict[str, list[float]]

    def predict_scores(self, features: Features) -> dict[Trait, float]:
        scores = np.array(self.intercepts)
        for name, value in features.items():
            if name in self.weights:
                lower, upper = self.bounds.get(name, (value, value))
                scores += np.multiply(self.weights[name], min(max(value, lower), upper))
        clipped_scores = np.clip(scores, MIN_LANGUAGE_SCORE, MAX_LANGUAGE_SCORE)
        return dict(zip(Trait, map(float, clipped_scores), strict=True))


@cache
def load_essay_model() -> EssayModel:
    return EssayModel(**json.loads(ESSAY_MODEL_PATH.read_text(encoding="utf-8")))
