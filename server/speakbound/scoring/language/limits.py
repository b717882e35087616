"""Input size limit of the language engine."""

MAX_TEXT_LENGTH = 20_000


class TextTooLongError(ValueError):
    pass


def validate_text_length(text: str) -> None:
    if len(text) > MAX_TEXT_LENGTH:
        raise TextTooLongError(f"text_length={len(text)} exceeds max_length={MAX_TEXT_LENGTH}")
