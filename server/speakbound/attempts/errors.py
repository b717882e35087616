from http import HTTPStatus

from speakbound.errors import ApiError


class AttemptConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "attempt_conflict"


class RecordingRefusedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RecordingTooShortError(RecordingRefusedError):
    code = "recording_too_short"


class RecordingTooLongError(RecordingRefusedError):
    code = "recording_too_long"


class RecordingUnreadableError(RecordingRefusedError):
    code = "recording_unreadable"
