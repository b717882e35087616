"""The tokens of a sentence, as a doubly linked list between two boundary tokens."""

from collections.abc import Iterator

from speakbound.scoring.language.analysis.lexicon import get_entry

BOUNDARY_WORD = "<boundary>"
# A word that one of these follows is probably a verb.
OBJECT_START_LABELS = ("@article", "@possessive", "@object_pronoun", "many", "some")


class Token:
    """`labels` holds everything that a rule can test: word, lemmas, forms, classes and tag."""

    __slots__ = ("end", "entry", "labels", "next", "previous", "start", "tag", "text", "word")

    def __init__(self, text: str, word: str, start: int) -> None:
        self.text = text
        self.word = word
        self.start = start
        self.end = start + len(text)
        self.entry = get_entry(word)
        self.labels = set(self.entry.labels)
        self.tag = ""
        # A boundary token stays linked to itself, so lookups never leave the sentence.
        self.previous = self
        self.next = self

    def __repr__(self) -> str:
        return f"{self.text}/{self.tag}"

    def has_label(self, *labels: str) -> bool:
        """Return whether the token has at least one of `labels`."""
        return not self.labels.isdisjoint(labels)

    def set_tag(self, tag: str) -> None:
        self.labels.discard(self.tag)
        self.labels.add(tag)
        self.tag = tag

    def get_lemma(self, tag: str | None = None) -> str:
        return self.entry.lemma_by_tag.get(tag or self.tag, self.word)

    def iterate_following(self) -> Iterator["Token"]:
        token = self.next
        while token.word != BOUNDARY_WORD:
            yield token
            token = token.next

    def iterate_preceding(self) -> Iterator["Token"]:
        token = self.previous
        while token.word != BOUNDARY_WORD:
            yield token
            token = token.previous

    def skip_forward(self, *labels: str) -> "Token":
        """Return the first following token that has none of `labels`."""
        token = self.next
        while token.has_label(*labels) and token.word != BOUNDARY_WORD:
            token = token.next
        return token

    def skip_backward(self, *labels: str) -> "Token":
        """Return the nearest preceding token that has none of `labels`."""
        token = self.previous
        while token.has_label(*labels) and token.word != BOUNDARY_WORD:
            token = token.previous
        return token


def list_tokens(first: Token, last: Token) -> list[Token]:
    """Return the tokens from `first` to `last`, both included."""
    tokens = [first]
    while tokens[-1] is not last and tokens[-1].next is not tokens[-1]:
        tokens.append(tokens[-1].next)
    return tokens


def join_tokens(tokens: list[Token]) -> str:
    """Return the text of consecutive `tokens`, with a space wherever the source has a gap."""
    parts = (
        f" {token.text}" if token.start > token.previous.end else token.text for token in tokens
    )
    return "".join(parts).strip()
