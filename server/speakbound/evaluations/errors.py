from http import HTTPStatus

from speakbound.errors import ApiError


class TranscriptNotEditableError(ApiError):
    """Only a scored answer in the learner's own words has a transcript to correct."""

    status = HTTPStatus.CONFLICT
    code = "transcript_not_editable"
