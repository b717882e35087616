from enum import StrEnum, auto


class IdentityProvider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class CodePurpose(StrEnum):
    PASSWORD_RESET = auto()
    ACCOUNT_DELETION = auto()
