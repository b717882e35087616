from collections.abc import Sequence
from typing import TypeVar

T = TypeVar("T")


def get_context(items: Sequence[T], index: int, radius: int) -> Sequence[T]:
    """Return `items[index]` with up to `radius` neighbours on each side."""
    return items[max(index - radius, 0) : index + radius + 1]
