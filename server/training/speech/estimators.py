"""Fits scikit-learn models, exports them as DenseNetworks and keeps one set for each fold."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import partial

import numpy as np
from numpy.typing import ArrayLike
from sklearn.linear_model import LogisticRegression
from sklearn.neural_network import MLPClassifier, MLPRegressor

from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.moonshine import STATE_SIZE
from speakbound.scoring.speech.networks import DenseNetwork, NetworkName, Networks
from training.speech.corpus import FOLD_COUNT, Clip

RANDOM_SEED = 0
MAX_LOGISTIC_ITERATION_COUNT = 500
DETECTOR_STATE_IMPORTANCE = 0.3

FitFunction = Callable[[FloatArray, FloatArray], DenseNetwork]


@dataclass(frozen=True)
class Examples:
    """The training rows that come from one clip."""

    clip: Clip
    features: ArrayLike
    targets: ArrayLike


class CrossValidatedNetworks:
    """For each fold, networks fitted without its speakers; and `final`, fitted on all folds."""

    def __init__(self) -> None:
        self._by_fold: list[dict[NetworkName, DenseNetwork]] = [{} for _ in range(FOLD_COUNT)]
        self.final: dict[NetworkName, DenseNetwork] = {}

    def get_held_out(self, clip: Clip) -> Networks:
        return self._by_fold[clip.utterance.fold]

    def fit_network(
        self, name: NetworkName, examples: Iterable[Examples], fit: FitFunction
    ) -> None:
        groups = [group for group in examples if np.size(group.targets)]
        self.fit_grouped_network(name, groups, lambda subset: fit(*stack_examples(subset)))

    def fit_grouped_network(
        self,
        name: NetworkName,
        groups: list[Examples],
        fit: Callable[[list[Examples]], DenseNetwork],
    ) -> None:
        for fold, networks in enumerate(self._by_fold):
            networks[name] = fit([group for group in groups if group.clip.utterance.fold != fold])
        self.final[name] = fit(groups)


def stack_examples(groups: Sequence[Examples]) -> tuple[FloatArray, FloatArray]:
    return (
        np.vstack([group.features for group in groups], dtype=np.float32),
        np.hstack([group.targets for group in groups]).astype(np.float32),
    )


def fit_logistic(
    features: FloatArray, targets: FloatArray, importances: ArrayLike = 1
) -> DenseNetwork:
    """A feature with an importance below 1 is regularized more strongly."""
    scaler = Standardizer(features, importances)
    model = LogisticRegression(max_iter=MAX_LOGISTIC_ITERATION_COUNT)
    model.fit(scaler.transform(features), targets)
    return scaler.export_network([model.coef_.T], [model.intercept_])


def fit_state_logistic(features: FloatArray, targets: FloatArray) -> DenseNetwork:
    return fit_logistic(
        features, targets, get_state_importances(features, DETECTOR_STATE_IMPORTANCE)
    )


def get_state_importances(features: FloatArray, state_importance: float) -> FloatArray:
    """Discount the mean encoder state in the last columns, which also identifies the speaker."""
    importances = np.ones(features.shape[1], dtype=np.float32)
    importances[-STATE_SIZE:] = state_importance
    return importances


def fit_perceptron(
    features: FloatArray,
    targets: FloatArray,
    *,
    model_class: type[MLPClassifier] | type[MLPRegressor],
    unit_count: int,
    epoch_count: int,
    alpha: float,
) -> DenseNetwork:
    """Fit one hidden layer of `unit_count` units. `alpha` is the L2 penalty."""
    scaler = Standardizer(features)
    model = model_class(
        hidden_layer_sizes=[unit_count], alpha=alpha, max_iter=epoch_count, random_state=RANDOM_SEED
    )
    model.fit(scaler.transform(features), targets)
    return scaler.export_network(model.coefs_, model.intercepts_)


fit_classifier = partial(fit_perceptron, model_class=MLPClassifier)
fit_regressor = partial(fit_perceptron, model_class=MLPRegressor)


class Standardizer:
    def __init__(self, features: FloatArray, importances: ArrayLike = 1) -> None:
        deviations = features.std(axis=0)
        self._means = features.mean(axis=0)
        self._scales = np.divide(np.where(deviations > 0, deviations, 1), importances)

    def transform(self, features: FloatArray) -> FloatArray:
        return np.asarray((features - self._means) / self._scales, dtype=np.float32)

    def export_network(
        self, weights: Sequence[FloatArray], biases: Sequence[FloatArray]
    ) -> DenseNetwork:
        """Fold the standardization into the first layer, so that it takes raw features."""
        first_weights = (weights[0] / self._scales[:, np.newaxis]).astype(np.float32)
        first_biases = (biases[0] - self._means @ first_weights).astype(np.float32)
        return DenseNetwork([first_weights, *weights[1:]], [first_biases, *biases[1:]])
