"""Vectors of meaning for stems. benchmarks/language/train_word_vectors.py fits them."""

from collections.abc import Mapping
from functools import cache

import numpy as np
from numpy.typing import NDArray

from speakbound.scoring.language.tables import DATA_DIRECTORY

WORD_VECTORS_PATH = DATA_DIRECTORY / "word_vectors.npz"

FloatArray = NDArray[np.float32]


@cache
def load_word_vectors() -> tuple[dict[str, int], FloatArray]:
    """Return the row of each stem and a matrix of unit rows."""
    with np.load(WORD_VECTORS_PATH) as archive:
        stems, vectors = archive["stems"].tolist(), archive["vectors"].astype(np.float32)
    vectors /= np.linalg.norm(vectors, axis=1, keepdims=True)
    return {stem: row for row, stem in enumerate(stems)}, vectors


def embed_stems(weight_by_stem: Mapping[str, float]) -> FloatArray:
    """Return the weighted mean direction of the stems, or zeros if none has a vector."""
    row_by_stem, vectors = load_word_vectors()
    stems = [stem for stem in weight_by_stem if stem in row_by_stem]
    weights = np.array([weight_by_stem[stem] for stem in stems], dtype=np.float32)
    total: FloatArray = weights @ vectors[[row_by_stem[stem] for stem in stems]]
    return total / np.linalg.norm(total) if stems else total
