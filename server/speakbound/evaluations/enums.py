from enum import StrEnum, auto


class EvaluationStatus(StrEnum):
    PENDING = auto()
    DONE = auto()
    FAILED = auto()


class TranscriptCorrectionStatus(StrEnum):
    """REJECTED means that the recording does not support the learner's text."""

    PENDING = auto()
    ACCEPTED = auto()
    REJECTED = auto()
    FAILED = auto()
