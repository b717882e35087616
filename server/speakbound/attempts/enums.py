from enum import StrEnum, auto


class AttemptMode(StrEnum):
    MOCK = auto()
    PRACTICE = auto()


class AttemptState(StrEnum):
    IN_PROGRESS = auto()
    SUBMITTED = auto()
    SCORED = auto()
    ABANDONED = auto()
