from speakbound.accounts.models import User
from speakbound.enums import Goal
from speakbound.progress.evidence import list_task_type_accuracy, load_estimator
from speakbound.progress.mistakes import count_mistakes
from speakbound.progress.schemas import ScoreReport


def get_score_report(user: User, goal: Goal) -> ScoreReport:
    estimator = load_estimator(user, goal)
    return ScoreReport(
        overall=estimator.get_trend(estimator.scales.overall_skill),
        skills=[estimator.get_trend(skill) for skill in estimator.scales.skills],
        task_types=list_task_type_accuracy(user.id, goal),
        mistake_count=count_mistakes(user.id, goal),
    )
