"""Translates a response's question into the task descriptions that the scorers take."""

from speakbound.attempts.models import Response
from speakbound.content.documents.question import QuestionDocument
from speakbound.enums import Goal
from speakbound.scoring.language.results import EssayExam, EssayTask, EssayTaskType
from speakbound.scoring.speech.results import SpeakingExam, SpeakingTask

SPEAKING_EXAMS: dict[str | None, SpeakingExam] = {exam.value: exam for exam in SpeakingExam}
ESSAY_TASK_TYPES = {task_type.value: task_type for task_type in EssayTaskType}


def get_follow_up(response: Response) -> str | None:
    if response.follow_up_index is None:
        return None
    return response.question.document.rubric_criteria[response.follow_up_index].follow_up


def build_speaking_task(response: Response) -> SpeakingTask:
    if response.reference_text:
        # Reading a text of the learner's choice is not an exam task, so it gets no band.
        return SpeakingTask(reference_text=response.reference_text)
    question = response.question.document
    is_follow_up = response.follow_up_index is not None
    return SpeakingTask(
        exam=SPEAKING_EXAMS.get(response.question.exam),
        # Criterion coverage judges the content of an interview answer better than topic words do.
        prompt=None if question.rubric_criteria else _get_full_prompt(question),
        reference_text=question.reference_text,
        sample_answer=question.sample_answer,
        response_seconds=question.resp_sec,
        accepts_short_answer=response.attempt.goal is Goal.VISA or is_follow_up,
    )


def build_essay_task(response: Response) -> EssayTask:
    question = response.question.document
    return EssayTask(
        exam=EssayExam(response.question.exam or EssayExam.IELTS),
        prompt=_get_full_prompt(question),
        task_type=ESSAY_TASK_TYPES.get(question.task_type),
        minimum_words=question.min_word_count,
        sample_answer=question.sample_answer,
    )


def _get_full_prompt(question: QuestionDocument) -> str:
    """Include cue card points, discussion posts and spoken lines, which also set the topic."""
    lines = [question.prompt]
    if body := question.body:
        lines += [body.title, *body.lines, *(" ".join(row) for row in body.rows)]
    if question.audio:
        lines += [line.text for line in question.audio.lines]
    return "\n".join(dict.fromkeys(filter(None, lines)))
