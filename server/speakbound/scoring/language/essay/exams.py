"""Score scales, criteria and task requirements of each exam."""

import math
from dataclasses import dataclass

import numpy as np

from speakbound.scoring.language.essay.model import Trait
from speakbound.scoring.language.results import EssayExam, EssayTask, EssayTaskType

_LANGUAGE_SCORE_ANCHORS = (1.0, 2.0, 3.0, 4.0, 4.5)


@dataclass(frozen=True)
class ExamScale:
    """`anchors` are the estimated exam scores at each of the language score anchors."""

    anchors: tuple[float, ...]
    off_topic_score: float
    margin: float

    @property
    def maximum_score(self) -> float:
        return self.anchors[-1]

    def convert_score(self, language_score: float) -> float:
        return float(np.interp(language_score, _LANGUAGE_SCORE_ANCHORS, self.anchors))

    def round_score(self, score: float) -> float:
        """Return `score` within the scale, to the nearest half. A quarter rounds up."""
        return min(max(math.floor(score * 2 + 0.5) / 2, 0.0), self.maximum_score)


@dataclass(frozen=True)
class TaskRequirements:
    minimum_words: int
    minimum_paragraphs: int


SCALE_BY_EXAM = {
    EssayExam.IELTS: ExamScale((2.0, 4.0, 5.5, 7.5, 9.0), off_topic_score=3.0, margin=0.7),
    EssayExam.TOEFL: ExamScale((0.5, 1.8, 3.0, 4.5, 5.0), off_topic_score=1.0, margin=0.5),
    EssayExam.GRE: ExamScale((0.5, 1.5, 2.7, 4.5, 6.0), off_topic_score=0.0, margin=0.6),
}
_REQUIREMENTS_BY_TASK_TYPE = {
    EssayTaskType.CHART_DESCRIPTION: TaskRequirements(150, 2),
    EssayTaskType.ESSAY: TaskRequirements(250, 3),
    EssayTaskType.EMAIL: TaskRequirements(80, 2),
    EssayTaskType.ACADEMIC_DISCUSSION: TaskRequirements(100, 1),
    EssayTaskType.ISSUE_ESSAY: TaskRequirements(300, 3),
}
_DEFAULT_TASK_TYPE_BY_EXAM = {
    EssayExam.IELTS: EssayTaskType.ESSAY,
    EssayExam.TOEFL: EssayTaskType.ACADEMIC_DISCUSSION,
    EssayExam.GRE: EssayTaskType.ISSUE_ESSAY,
}
_CRITERION_NAMES_BY_EXAM = {
    EssayExam.IELTS: (
        "Task Response",
        "Coherence and Cohesion",
        "Lexical Resource",
        "Grammatical Range and Accuracy",
    ),
    EssayExam.TOEFL: ("Relevance and Elaboration", "Organisation", "Word Choice", "Grammar"),
    EssayExam.GRE: ("Position and Development", "Organisation", "Vocabulary", "Standard English"),
}


def get_requirements(task: EssayTask) -> TaskRequirements:
    defaults = _REQUIREMENTS_BY_TASK_TYPE[task.task_type or _DEFAULT_TASK_TYPE_BY_EXAM[task.exam]]
    return TaskRequirements(
        task.minimum_words or defaults.minimum_words, defaults.minimum_paragraphs
    )


def get_criterion_names(task: EssayTask) -> dict[Trait, str]:
    """Return the exam's name of each trait. The overall trait stands for the task criterion."""
    names = dict(zip(Trait, _CRITERION_NAMES_BY_EXAM[task.exam], strict=True))
    if task.exam == EssayExam.IELTS and task.task_type == EssayTaskType.CHART_DESCRIPTION:
        names[Trait.OVERALL] = "Task Achievement"
    return names
