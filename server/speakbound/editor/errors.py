from http import HTTPStatus

from speakbound.errors import ApiError, FieldError

MAX_REPORTED_PROBLEM_COUNT = 20


class InvalidFileError(ApiError):
    """An uploaded file was refused. Each of `problems` is a sentence that the editor reads."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_file"

    def __init__(self, *problems: str) -> None:
        reported = problems[:MAX_REPORTED_PROBLEM_COUNT]
        super().__init__("\n".join(reported), [FieldError("file", problem) for problem in reported])
