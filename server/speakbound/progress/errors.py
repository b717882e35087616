from http import HTTPStatus

from speakbound.errors import ApiError


class GoalRequiredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "goal_required"


class NoMistakesError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "no_mistakes"
