from enum import StrEnum, auto


class ItemKind(StrEnum):
    TEST = auto()
    PASSAGE = auto()
    AUDIO = auto()
    TUTORIAL = auto()
    CLIP = auto()
    DECK = auto()


class ItemStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    RETIRED = auto()


class ItemFormat(StrEnum):
    """The subtype of a test, an interview or a library recording."""

    MOCK = auto()
    SHORT_MOCK = auto()
    SECTIONAL = auto()
    TOPICAL = auto()
    LEVEL_CHECK = auto()
    LECTURE = auto()
    CONVERSATION = auto()


class Genre(StrEnum):
    CARTOON = auto()
    COMEDY = auto()
    DOCUMENTARY = auto()
    DRAMA = auto()


class PartOfSpeech(StrEnum):
    NOUN = auto()
    VERB = auto()
    ADJECTIVE = auto()
    ADVERB = auto()
    PHRASE = auto()


class Voice(StrEnum):
    FEMALE_1 = auto()
    FEMALE_2 = auto()
    MALE_1 = auto()
    MALE_2 = auto()
