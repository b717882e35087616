from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path

from speakbound.errors import ApiError, FieldError


class EditConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "edit_conflict"


class InvalidItemError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_item"


@dataclass(frozen=True)
class FileProblem:
    file_path: Path
    error: FieldError

    def __str__(self) -> str:
        return ": ".join(filter(None, [str(self.file_path), self.error.path, self.error.message]))


class InvalidContentError(Exception):
    """Files of the content library are invalid. The message has one line per problem."""

    def __init__(self, problems: list[FileProblem]) -> None:
        super().__init__("\n".join(map(str, problems)))
        self.problems = problems
