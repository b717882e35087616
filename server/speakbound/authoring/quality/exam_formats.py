"""Checks a full-length test against the format of its exam."""

from collections.abc import Iterator
from dataclasses import dataclass, field

from speakbound.content.documents.item import ItemDocument, PartDocument
from speakbound.content.documents.measures import count_questions, count_words
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.documents.traversal import iterate_parts, iterate_questions
from speakbound.content.enums import ItemFormat, ItemKind
from speakbound.content.validation.item import SECTIONS_BY_EXAM
from speakbound.enums import Exam, Section, TaskType
from speakbound.errors import FieldError

# The lowest and the highest allowed value.
Bounds = tuple[int, int]


@dataclass(frozen=True, kw_only=True)
class SectionFormat:
    """Totals over every module of one exam section."""

    minutes: Bounds
    question_count: Bounds
    task_counts: dict[TaskType, Bounds] = field(default_factory=dict)
    part_count: Bounds | None = None
    word_count: Bounds | None = None


SECTION_FORMATS = {
    (Exam.TOEFL, Section.READING): SectionFormat(
        minutes=(27, 30),
        question_count=(50, 50),
        task_counts={
            TaskType.COMPLETE_THE_WORDS: (30, 30),
            TaskType.READ_IN_DAILY_LIFE: (5, 15),
            TaskType.ACADEMIC_PASSAGE: (5, 15),
        },
    ),
    (Exam.TOEFL, Section.LISTENING): SectionFormat(
        minutes=(27, 30),
        question_count=(47, 47),
        task_counts={
            TaskType.CHOOSE_A_RESPONSE: (15, 19),
            TaskType.CONVERSATION: (10, 10),
            TaskType.ANNOUNCEMENT: (6, 10),
            TaskType.ACADEMIC_TALK: (8, 16),
        },
    ),
    (Exam.TOEFL, Section.WRITING): SectionFormat(
        minutes=(23, 24),
        question_count=(12, 12),
        task_counts={
            TaskType.BUILD_A_SENTENCE: (10, 10),
            TaskType.EMAIL: (1, 1),
            TaskType.ACADEMIC_DISCUSSION: (1, 1),
        },
    ),
    (Exam.TOEFL, Section.SPEAKING): SectionFormat(
        minutes=(8, 10),
        question_count=(11, 11),
        task_counts={TaskType.LISTEN_AND_REPEAT: (7, 7), TaskType.TAKE_AN_INTERVIEW: (4, 4)},
    ),
    (Exam.IELTS, Section.LISTENING): SectionFormat(
        minutes=(30, 34), question_count=(40, 40), part_count=(4, 4)
    ),
    (Exam.IELTS, Section.READING): SectionFormat(
        minutes=(60, 60), question_count=(40, 40), part_count=(3, 3), word_count=(2150, 2750)
    ),
    (Exam.IELTS, Section.WRITING): SectionFormat(
        minutes=(60, 60),
        question_count=(2, 2),
        task_counts={TaskType.CHART_DESCRIPTION: (1, 1), TaskType.ESSAY: (1, 1)},
    ),
    (Exam.IELTS, Section.SPEAKING): SectionFormat(
        minutes=(11, 15),
        question_count=(8, 21),
        task_counts={
            TaskType.FAMILIAR_TOPIC: (4, 14),
            TaskType.CUE_CARD: (1, 1),
            TaskType.DISCUSSION: (3, 8),
        },
    ),
    (Exam.GRE, Section.WRITING): SectionFormat(
        minutes=(30, 30), question_count=(1, 1), task_counts={TaskType.ISSUE_ESSAY: (1, 1)}
    ),
    (Exam.GRE, Section.VERBAL): SectionFormat(
        minutes=(41, 41),
        question_count=(27, 27),
        task_counts={
            TaskType.TEXT_COMPLETION: (5, 9),
            TaskType.SENTENCE_EQUIVALENCE: (4, 8),
            TaskType.READING_COMPREHENSION: (10, 15),
        },
    ),
    (Exam.GRE, Section.QUANT): SectionFormat(
        minutes=(47, 47),
        question_count=(27, 27),
        task_counts={
            TaskType.QUANTITATIVE_COMPARISON: (7, 11),
            TaskType.NUMERIC_ENTRY: (2, 5),
            TaskType.DATA_INTERPRETATION: (3, 6),
        },
    ),
}
# The length of the passage or script of a TOEFL part.
WORD_COUNTS_BY_TASK_TYPE = {
    TaskType.READ_IN_DAILY_LIFE: (15, 150),
    TaskType.ACADEMIC_PASSAGE: (170, 240),
    TaskType.ANNOUNCEMENT: (40, 85),
    TaskType.ACADEMIC_TALK: (100, 250),
}
COMPLETE_THE_WORDS_WORD_COUNT = (70, 100)
COMPLETE_THE_WORDS_BLANK_COUNT = (10, 10)
OPTION_COUNTS_BY_TASK_TYPE = {
    TaskType.TRUE_FALSE_NOT_GIVEN: 3,
    TaskType.YES_NO_NOT_GIVEN: 3,
    TaskType.CHOOSE_A_RESPONSE: 4,
    TaskType.QUANTITATIVE_COMPARISON: 4,
    TaskType.SENTENCE_EQUIVALENCE: 6,
}


def check_exam_format(document: ItemDocument) -> Iterator[FieldError]:
    is_full_length = document.format in (ItemFormat.MOCK, ItemFormat.SECTIONAL)
    if document.kind is not ItemKind.TEST or document.exam is None or not is_full_length:
        return
    for section in SECTIONS_BY_EXAM[document.exam]:
        if document.section in (None, section):
            yield from _check_section(document, section, SECTION_FORMATS[document.exam, section])
    for located_part in iterate_parts(document):
        part = located_part.part
        for task_type in {question.task_type for question in part.questions}:
            bounds = WORD_COUNTS_BY_TASK_TYPE.get(task_type)
            yield from _check_bounds(located_part.path, "words", _count_part_words(part), bounds)
    for located in iterate_questions(document):
        yield from _check_question(located.path, located.question)


def _check_section(
    document: ItemDocument, section: Section, expected: SectionFormat
) -> Iterator[FieldError]:
    modules = [module for module in document.sections if module.section is section]
    parts = [part for module in modules for part in module.parts]
    questions = [question for part in parts for question in part.questions]
    minutes = round(sum(module.duration_seconds or 0 for module in modules) / 60)
    measures = [
        ("minutes", minutes, expected.minutes),
        ("questions", count_questions(questions), expected.question_count),
        ("parts", len(parts), expected.part_count),
        ("words", sum(map(_count_part_words, parts)), expected.word_count),
    ]
    for task_type, task_bounds in expected.task_counts.items():
        task_questions = [question for question in questions if question.task_type is task_type]
        measures.append((f"{task_type} questions", count_questions(task_questions), task_bounds))
    for unit, value, bounds in measures:
        yield from _check_bounds("sections", f"{unit} in {section}", value, bounds)


def _check_question(path: str, question: QuestionDocument) -> Iterator[FieldError]:
    if count := OPTION_COUNTS_BY_TASK_TYPE.get(question.task_type):
        yield from _check_bounds(path, "options", len(question.options), (count, count))
    if question.task_type is TaskType.COMPLETE_THE_WORDS and question.body:
        word_count = count_words(question.body.lines)
        yield from _check_bounds(path, "words", word_count, COMPLETE_THE_WORDS_WORD_COUNT)
        yield from _check_bounds(
            path, "blanks", len(question.solutions), COMPLETE_THE_WORDS_BLANK_COUNT
        )


def _count_part_words(part: PartDocument) -> int:
    if part.passage:
        return count_words(part.passage.paragraphs)
    return count_words(line.text for line in part.audio.lines) if part.audio else 0


def _check_bounds(path: str, unit: str, value: int, bounds: Bounds | None) -> Iterator[FieldError]:
    if bounds and not bounds[0] <= value <= bounds[1]:
        expected = " to ".join(map(str, sorted(set(bounds))))
        yield FieldError(path, f"The exam has {expected} {unit}, not {value}.")
