import time
from collections.abc import Callable
from typing import TypeVar

T = TypeVar("T")

POLL_INTERVAL_SECONDS = 0.05
TIMEOUT_SECONDS = 120


def wait_until(condition: Callable[[], T | None], description: str) -> T:
    """Poll `condition` and return its first truthy result. Raises TimeoutError."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Not true after timeout_seconds={TIMEOUT_SECONDS}: {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
