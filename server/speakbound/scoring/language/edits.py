"""A proposed change to a text."""

import re
from dataclasses import dataclass, replace

from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.results import ChangeKind, CharacterSpan

STYLE_KINDS = frozenset(
    {
        ChangeKind.FILLER,
        ChangeKind.RESTART,
        ChangeKind.SENTENCE_SPLIT,
        ChangeKind.SENTENCE_JOIN,
        ChangeKind.VOCABULARY,
    }
)
MECHANICS_KINDS = frozenset(
    {ChangeKind.SPELLING, ChangeKind.CAPITALIZATION, ChangeKind.PUNCTUATION}
)
_NEGATIVE_CLITICS = ("n't", "n’t")
_NEGATIVE_CLITIC_HOST = re.compile(
    r"\b(is|are|was|were|do|does|did|have|has|had|ca|could|wo|would|should|must)\Z", re.IGNORECASE
)


@dataclass(frozen=True, slots=True)
class Edit:
    """`evidence` contains `span` and the words from which the change was inferred."""

    span: CharacterSpan
    replacement: str
    kind: ChangeKind
    reason: str
    evidence: CharacterSpan

    def shift_offsets(self, offset: int) -> "Edit":
        return replace(
            self,
            span=CharacterSpan(self.span.start + offset, self.span.end + offset),
            evidence=CharacterSpan(self.evidence.start + offset, self.evidence.end + offset),
        )

    def add_evidence(self, *tokens: Token) -> "Edit":
        start = min(self.evidence.start, *(token.start for token in tokens))
        end = max(self.evidence.end, *(token.end for token in tokens))
        return replace(self, evidence=CharacterSpan(start, end))


def replace_token(token: Token, replacement: str, kind: ChangeKind, reason: str) -> Edit:
    return replace_tokens(token, token, replacement, kind, reason)


def replace_tokens(
    first: Token, last: Token, replacement: str, kind: ChangeKind, reason: str
) -> Edit:
    """Return an edit of `first` to `last` that keeps capitalization and spacing valid."""
    start, end = first.start, last.end
    is_initial = first.previous.has_label("BOUNDARY", '"', "“", "(")
    if not replacement and is_initial:
        replacement, end = last.next.text, last.next.end
    elif not replacement or replacement[0] in ",.;":
        start = first.previous.end
    elif first.has_label("CLITIC") and not replacement.startswith(("'", "’", *_NEGATIVE_CLITICS)):
        replacement = f" {replacement}"
    if last.next.has_label("CLITIC") and last.next.word == "not" and replacement == "am":
        replacement, end = "am not", last.next.end
    if is_initial and first.has_label("CAPITALIZED"):
        replacement = capitalize_first(replacement)
    span = CharacterSpan(start, end)
    return Edit(span, replacement, kind, reason, span)


def replace_match(match: re.Match[str], replacement: str, kind: ChangeKind, reason: str) -> Edit:
    """Return an edit of the group named "target" in `match`."""
    span = CharacterSpan(*match.span("target"))
    return Edit(span, replacement, kind, reason, span)


def breaks_contraction(edit: Edit, text: str) -> bool:
    """Return whether `edit` would leave a clitic without a valid host, as in "donen't"."""
    if not edit.replacement and text.startswith(("'", "’"), edit.span.end):
        return True
    is_negated = text.startswith(_NEGATIVE_CLITICS, edit.span.end)
    return is_negated and not _NEGATIVE_CLITIC_HOST.search(edit.replacement)


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def get_medial_text(token: Token) -> str:
    """Return the token's text as it is written in the middle of a sentence."""
    is_always_capitalized = token.has_label("NAME", "i", "@proper_word", "@place_name")
    is_initial = token.previous.has_label("BOUNDARY") and not token.text[1:2].isupper()
    return token.text.lower() if is_initial and not is_always_capitalized else token.text
