"""Reads the recent results behind estimates. Each query has a fixed window."""

from collections import defaultdict
from datetime import UTC, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, func, select, union_all

from speakbound.accounts.models import User
from speakbound.attempts.models import QuestionResult
from speakbound.attempts.schemas import TaskTypeAccuracy
from speakbound.attempts.score_tables import get_section_scale
from speakbound.database import db
from speakbound.enums import Exam, Goal, Section
from speakbound.progress.enums import Skill
from speakbound.progress.estimates import SPOKEN_ANSWER_WEIGHT, Estimator, GoalScales, Observation
from speakbound.progress.models import SectionScore, SpokenAnswer
from speakbound.scoring.objective.scales import HALF_BAND, SectionScale

SECTION_SCORE_WINDOW = 40
SPOKEN_ANSWER_WINDOW = 200
QUESTION_RESULT_WINDOW = 400

LANGUAGE_SKILLS = [Skill.LISTENING, Skill.READING, Skill.SPEAKING, Skill.WRITING]
SKILLS_BY_EXAM_GOAL = {
    Goal.IELTS: LANGUAGE_SKILLS,
    Goal.TOEFL: LANGUAGE_SKILLS,
    Goal.GRE: [Skill.VERBAL, Skill.QUANT, Skill.WRITING],
}
OVERALL_SCALES_BY_EXAM_GOAL = {
    Goal.IELTS: SectionScale(minimum=0, maximum=9, step=HALF_BAND),
    Goal.TOEFL: SectionScale(minimum=0, maximum=120),
    Goal.GRE: SectionScale(minimum=260, maximum=340),
}
PERCENT_SCALE = SectionScale(minimum=0, maximum=100)
DELIVERY_SKILLS = [Skill.PRONUNCIATION, Skill.FLUENCY, Skill.ACCURACY]
SPEECH_SCALES = GoalScales(
    skills=dict.fromkeys([*DELIVERY_SKILLS, Skill.COVERAGE], PERCENT_SCALE),
    overall_skill=Skill.DELIVERY,
    overall=PERCENT_SCALE,
    components=DELIVERY_SKILLS,
)


def is_exam_goal(goal: Goal) -> bool:
    return goal in SKILLS_BY_EXAM_GOAL


def get_exam_scales(goal: Goal) -> GoalScales:
    skills = SKILLS_BY_EXAM_GOAL[goal]
    return GoalScales(
        skills={skill: get_section_scale(Exam(goal), Section(skill)) for skill in skills},
        overall_skill=Skill.OVERALL,
        overall=OVERALL_SCALES_BY_EXAM_GOAL[goal],
        # The GRE reports the essay beside the total, not in it.
        components=[Skill.VERBAL, Skill.QUANT] if goal is Goal.GRE else skills,
    )


def load_estimator(user: User, goal: Goal) -> Estimator:
    """Return the estimator of an exam's sections, or of an interview's speech measures."""
    if not is_exam_goal(goal):
        return load_speech_estimator(user.id, goal)
    observations = defaultdict(list)
    rows = db.session.execute(_build_section_score_query(goal), {"user_id": user.id})
    for section, local_date, share, weight in rows.all():
        observations[Skill(section)].append(Observation(local_date, share, weight))
    target_score = user.profile.target_score if goal is user.profile.goal else None
    return Estimator(get_exam_scales(goal), observations, target_score, datetime.now(UTC).date())


def load_speech_estimator(user_id: UUID, goal: Goal) -> Estimator:
    observations = defaultdict(list)
    rows = db.session.execute(_build_daily_measure_query(goal), {"user_id": user_id})
    for local_date, answer_count, *percentages in rows.all():
        weight = answer_count * SPOKEN_ANSWER_WEIGHT
        for skill, percentage in zip(SPEECH_SCALES.skills, percentages, strict=True):
            if percentage is not None:
                observations[skill].append(Observation(local_date, float(percentage) / 100, weight))
    return Estimator(SPEECH_SCALES, observations, None, datetime.now(UTC).date())


def list_task_type_accuracy(user_id: UUID, goal: Goal) -> list[TaskTypeAccuracy]:
    """Return the recent accuracy of each objective task type, weakest first."""
    rows = db.session.execute(_build_task_type_query(goal), {"user_id": user_id})
    entries = [TaskTypeAccuracy(**row) for row in rows.mappings()]
    # Laplace smoothing, so that 2 of 10 ranks as weaker than 0 of 1.
    return sorted(entries, key=lambda entry: (entry.correct_count + 1) / (entry.mark_count + 2))


# These statements are cached because building one costs more than running it.
@cache
def _build_section_score_query(goal: Goal) -> Executable:
    recent_scores = (
        select(
            SectionScore.section, SectionScore.local_date, SectionScore.share, SectionScore.weight
        )
        .where(SectionScore.user_id == bindparam("user_id"), SectionScore.goal == goal)
        .order_by(SectionScore.submitted_at.desc())
        .limit(SECTION_SCORE_WINDOW)
    )
    sections = map(Section, SKILLS_BY_EXAM_GOAL[goal])
    return union_all(
        *(recent_scores.where(SectionScore.section == section) for section in sections)
    )


@cache
def _build_daily_measure_query(goal: Goal) -> Executable:
    answers = (
        select(SpokenAnswer)
        .where(
            SpokenAnswer.user_id == bindparam("user_id"),
            SpokenAnswer.goal == goal,
            # Reading is easier than free speech, and its accuracy has another meaning.
            ~SpokenAnswer.is_read_aloud,
        )
        .order_by(SpokenAnswer.recorded_at.desc())
        .limit(SPOKEN_ANSWER_WINDOW)
        .subquery()
    ).c
    means = [func.avg(answers[skill.value]) for skill in SPEECH_SCALES.skills]
    return select(answers.local_date, func.count(), *means).group_by(answers.local_date)


@cache
def _build_task_type_query(goal: Goal) -> Executable:
    results = (
        select(QuestionResult)
        .where(QuestionResult.user_id == bindparam("user_id"), QuestionResult.goal == goal)
        .order_by(QuestionResult.submitted_at.desc())
        .limit(QUESTION_RESULT_WINDOW)
        .subquery()
    ).c
    is_original = results.question_id == results.origin_id
    return (
        select(
            results.section,
            results.task_type,
            func.sum(results.correct_count).label("correct_count"),
            func.sum(results.mark_count).label("mark_count"),
        )
        .where(results.mark_count > 0, results.response_id.is_not(None), is_original)
        .group_by(results.section, results.task_type)
        .order_by(results.section, results.task_type)
    )
