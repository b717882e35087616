from dataclasses import dataclass

from speakbound.accounts.models import User
from speakbound.accounts.schemas import ProfileUpdate, ProfileView
from speakbound.database import db
from speakbound.enums import Goal
from speakbound.errors import FieldError, InvalidInputError


@dataclass(frozen=True)
class ScoreScale:
    minimum: float
    maximum: float
    step: float

    def __contains__(self, score: float) -> bool:
        return self.minimum <= score <= self.maximum and score % self.step == 0


# The overall score of each exam. An interview has none.
TARGET_SCALES_BY_GOAL = {
    Goal.IELTS: ScoreScale(1, 9, 0.5),
    Goal.TOEFL: ScoreScale(0, 120, 1),
    Goal.GRE: ScoreScale(260, 340, 1),
}


def get_profile(user: User) -> ProfileView:
    profile = user.profile
    return ProfileView(
        user_id=user.id,
        email=user.email,
        has_password=user.password_hash is not None,
        goal=profile.goal,
        translation_lang=profile.translation_lang,
        exam_date=profile.exam_date,
        target_score=profile.target_score,
        is_editor=profile.is_editor,
        created_at=profile.created_at,
    )


def update_profile(user: User, update: ProfileUpdate) -> ProfileView:
    if update.target_score is not None:
        _validate_target_score(update.goal, update.target_score)
    profile = user.profile
    profile.goal = update.goal
    profile.translation_lang = update.translation_lang
    profile.exam_date = update.exam_date
    profile.target_score = update.target_score
    db.session.commit()
    return get_profile(user)


def _validate_target_score(goal: Goal, target_score: float) -> None:
    scale = TARGET_SCALES_BY_GOAL.get(goal)
    if scale is None or target_score not in scale:
        message = f"targetScore={target_score:g} is not a possible score for goal={goal}"
        raise InvalidInputError(message, [FieldError("targetScore", message)])
