"""Piecewise linear functions, written as a mapping from ascending inputs to outputs."""

from collections.abc import Mapping

import numpy as np

Curve = Mapping[float, float]


def interpolate_curve(curve: Curve, value: float) -> float:
    """A `value` outside the curve's range takes the output of the nearest end."""
    return float(np.interp(value, list(curve), list(curve.values())))
