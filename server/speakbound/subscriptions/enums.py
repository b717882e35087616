from enum import StrEnum, auto


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    GRACE = auto()
    EXPIRED = auto()
    NONE = auto()


class AccessLevel(StrEnum):
    FREE = auto()
    BASIC = auto()
    FULL = auto()
