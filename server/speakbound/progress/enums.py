from enum import StrEnum, auto


class ActivityKind(StrEnum):
    ATTEMPT = auto()
    MISTAKE_REVIEW = auto()
    CARD_REVIEW = auto()


class Skill(StrEnum):
    """What an estimate measures."""

    # An exam's total and its sections, which have the values of `Section`.
    OVERALL = auto()
    LISTENING = auto()
    READING = auto()
    SPEAKING = auto()
    WRITING = auto()
    VERBAL = auto()
    QUANT = auto()

    # Measures of spoken answers. Delivery is the mean of the next three.
    DELIVERY = auto()
    PRONUNCIATION = auto()
    FLUENCY = auto()
    ACCURACY = auto()
    COVERAGE = auto()


class TaskReason(StrEnum):
    DATE_NEAR = auto()
    UNMEASURED_SKILL = auto()
    TARGET_GAP = auto()
    LOWEST_SKILL = auto()
    WEAK_TASK_TYPE = auto()
    NEW_MATERIAL = auto()
    REPETITION = auto()
    OPEN_MISTAKES = auto()
    DUE_CARDS = auto()
    NEW_WORDS = auto()
