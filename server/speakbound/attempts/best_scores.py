"""A learner's best result on each item."""

from uuid import UUID

from sqlalchemy import Float, bindparam, cast, func, select, true

from speakbound.accounts.models import User
from speakbound.attempts.enums import AttemptState
from speakbound.attempts.models import Attempt
from speakbound.attempts.schemas import BestScoreQuery
from speakbound.database import db
from speakbound.serialization import JsonObject

PAGE_SIZE = 100
NIL_UUID = UUID(int=0)

IS_OWN_ATTEMPT = Attempt.user_id == bindparam("user_id")
# Choosing the page's items first keeps the planner from sorting the whole history.
ATTEMPTED_ITEMS = (
    select(Attempt.item_id)
    .distinct()
    .where(IS_OWN_ATTEMPT, Attempt.item_id > bindparam("cursor"))
    .order_by(Attempt.item_id)
    .limit(bindparam("row_count"))
    .subquery()
)
CORRECT_SHARE = cast(Attempt.correct_count, Float) / func.nullif(Attempt.mark_count, 0)
BEST_ATTEMPT = (
    select(Attempt.scaled_score, Attempt.correct_count, Attempt.mark_count)
    .where(
        IS_OWN_ATTEMPT,
        Attempt.item_id == ATTEMPTED_ITEMS.c.item_id,
        Attempt.state == AttemptState.SCORED,
    )
    .order_by(Attempt.score.desc().nulls_last(), CORRECT_SHARE.desc().nulls_last())
    .limit(1)
    .lateral()
)
PAGE_QUERY = (
    select(ATTEMPTED_ITEMS, BEST_ATTEMPT)
    .outerjoin_from(ATTEMPTED_ITEMS, BEST_ATTEMPT, true())
    .order_by(ATTEMPTED_ITEMS.c.item_id)
)


def get_best_score_page(user: User, query: BestScoreQuery) -> JsonObject:
    parameters = {
        "user_id": user.id,
        "cursor": query.cursor or NIL_UUID,
        "row_count": PAGE_SIZE + 1,
    }
    rows = db.session.execute(PAGE_QUERY, parameters).all()
    page = rows[:PAGE_SIZE]
    scores = [
        {
            "itemId": str(item_id),
            "score": score,
            "correctCount": correct_count,
            "markCount": mark_count,
        }
        for item_id, score, correct_count, mark_count in page
        # Null for an item that has no scored attempt.
        if mark_count is not None
    ]
    next_cursor = str(page[-1].item_id) if len(rows) > PAGE_SIZE else None
    return {"scores": scores, "nextCursor": next_cursor}
