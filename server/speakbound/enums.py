"""Enumerations that several features share."""

from enum import StrEnum, auto


class Exam(StrEnum):
    TOEFL = auto()
    IELTS = auto()
    GRE = auto()


class InterviewType(StrEnum):
    VISA = auto()
    JOB = auto()
    PHD = auto()


class Goal(StrEnum):
    TOEFL = auto()
    IELTS = auto()
    GRE = auto()
    VISA = auto()
    JOB = auto()
    PHD = auto()


class Section(StrEnum):
    LISTENING = auto()
    READING = auto()
    SPEAKING = auto()
    WRITING = auto()
    VERBAL = auto()
    QUANT = auto()
    INTERVIEW = auto()
    VOCABULARY = auto()


class Language(StrEnum):
    ZH = auto()
    HI = auto()
    ES = auto()
    AR = auto()
    KO = auto()


class Tier(StrEnum):
    BASIC = auto()
    FULL = auto()


class Plan(StrEnum):
    FULL_1Y = "FULL_1Y"
    FULL_6M = "FULL_6M"
    BASIC_1Y = "BASIC_1Y"


class QuestionType(StrEnum):
    """The form in which a question is answered and scored."""

    MCQ = auto()
    MULTI = auto()
    BLANK_CHOICE = auto()
    CLOZE = auto()
    ORDERING = auto()
    NUMERIC = auto()
    SPEAKING = auto()
    ESSAY = auto()


class TaskType(StrEnum):
    """The exam's own name for a task. Accuracy is reported per task type."""

    MULTIPLE_CHOICE = auto()
    MULTIPLE_ANSWERS = auto()

    # IELTS
    TRUE_FALSE_NOT_GIVEN = auto()
    YES_NO_NOT_GIVEN = auto()
    MATCHING_HEADINGS = auto()
    MATCHING_INFORMATION = auto()
    MATCHING_FEATURES = auto()
    MATCHING_SENTENCE_ENDINGS = auto()
    FORM_COMPLETION = auto()
    NOTE_COMPLETION = auto()
    TABLE_COMPLETION = auto()
    FLOW_CHART_COMPLETION = auto()
    SUMMARY_COMPLETION = auto()
    SENTENCE_COMPLETION = auto()
    SHORT_ANSWER = auto()
    MAP_LABELLING = auto()
    DIAGRAM_LABELLING = auto()
    CHART_DESCRIPTION = auto()
    ESSAY = auto()
    FAMILIAR_TOPIC = auto()
    CUE_CARD = auto()
    DISCUSSION = auto()

    # TOEFL
    COMPLETE_THE_WORDS = auto()
    READ_IN_DAILY_LIFE = auto()
    ACADEMIC_PASSAGE = auto()
    CHOOSE_A_RESPONSE = auto()
    CONVERSATION = auto()
    ANNOUNCEMENT = auto()
    ACADEMIC_TALK = auto()
    BUILD_A_SENTENCE = auto()
    EMAIL = auto()
    ACADEMIC_DISCUSSION = auto()
    LISTEN_AND_REPEAT = auto()
    TAKE_AN_INTERVIEW = auto()
    PREPARED_SPEAKING = auto()

    # GRE
    TEXT_COMPLETION = auto()
    SENTENCE_EQUIVALENCE = auto()
    READING_COMPREHENSION = auto()
    SELECT_A_SENTENCE = auto()
    QUANTITATIVE_COMPARISON = auto()
    PROBLEM_SOLVING = auto()
    NUMERIC_ENTRY = auto()
    DATA_INTERPRETATION = auto()
    ISSUE_ESSAY = auto()

    # Tutorials
    INTERVIEW_QUESTION = auto()
    READ_ALOUD = auto()
