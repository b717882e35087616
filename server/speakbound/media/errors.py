from http import HTTPStatus

from speakbound.errors import ApiError


class InvalidMediaLinkError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "invalid_media_link"
