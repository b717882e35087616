from enum import StrEnum, auto


class ListStatus(StrEnum):
    """An item's status in the editor's list, which separates scheduled items from drafts."""

    DRAFT = auto()
    SCHEDULED = auto()
    PUBLISHED = auto()
    RETIRED = auto()


class MediaKind(StrEnum):
    AUDIO = auto()
    VIDEO = auto()
    IMAGE = auto()


class AlignmentStatus(StrEnum):
    PENDING = auto()
    DONE = auto()
    # The recording does not contain the script's words.
    MISMATCH = auto()
    FAILED = auto()
