from http import HTTPStatus

from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.accounts.authentication import get_current_user
from speakbound.progress import activity, dashboard, mistakes, scores, speaking
from speakbound.progress.schemas import (
    ActivityCalendar,
    CalendarQuery,
    Dashboard,
    DashboardQuery,
    GoalSelection,
    MistakeReview,
    ScoreReport,
    SpeakingTrends,
)
from speakbound.serialization import get_schema

blueprint = Blueprint("progress", __name__)


@blueprint.get("/progress/dashboard")
@jwt_required()
@blueprint.arguments(get_schema(DashboardQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(Dashboard))
def get_dashboard(query: DashboardQuery) -> Dashboard:
    """Return the estimates, the streak and the day's plan for the learner's goal."""
    return dashboard.get_dashboard(get_current_user(), query)


@blueprint.get("/progress/scores")
@jwt_required()
@blueprint.arguments(get_schema(GoalSelection), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(ScoreReport))
def get_score_report(query: GoalSelection) -> ScoreReport:
    """Return the history of each estimate and the accuracy by task type."""
    return scores.get_score_report(get_current_user(), query.goal)


@blueprint.get("/progress/speaking")
@jwt_required()
@blueprint.arguments(get_schema(GoalSelection), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(SpeakingTrends))
def get_speaking_trends(query: GoalSelection) -> SpeakingTrends:
    """Return the history of each speech measure and the most often flagged phonemes."""
    return speaking.get_speaking_trends(get_current_user().id, query.goal)


@blueprint.get("/progress/calendar")
@jwt_required()
@blueprint.arguments(get_schema(CalendarQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(ActivityCalendar))
def get_calendar(query: CalendarQuery) -> ActivityCalendar:
    """Return the streaks and the active dates of one month."""
    return activity.get_calendar(get_current_user().id, query)


@blueprint.post("/progress/mistake-reviews")
@jwt_required()
@blueprint.arguments(get_schema(GoalSelection))
@blueprint.response(HTTPStatus.OK, get_schema(MistakeReview))
def open_mistake_review(body: GoalSelection) -> MistakeReview:
    """Return a private test made of missed questions. 409 `no_mistakes` if there are none."""
    return mistakes.open_mistake_review(get_current_user().id, body.goal)
