from collections.abc import Iterable, Iterator

from speakbound.errors import FieldError


def prefix_paths(prefix: str, errors: Iterable[FieldError]) -> Iterator[FieldError]:
    return (FieldError(f"{prefix}.{error.path}", error.message) for error in errors)
