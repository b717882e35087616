"""A text under revision, which maps successive rounds of edits back to the original."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, groupby

from speakbound.scoring.language.edits import MECHANICS_KINDS, STYLE_KINDS, Edit, breaks_contraction
from speakbound.scoring.language.results import (
    ChangeKind,
    CharacterSpan,
    RevisionChange,
    RevisionSegment,
)

_PIECE = re.compile(r"\w+(?:['’]\w+)*|.", re.DOTALL)
_KINDS_IGNORING_PROTECTION = (ChangeKind.FILLER, ChangeKind.RESTART)


@dataclass(frozen=True, slots=True)
class _Piece:
    """A word or one other character of the original, or several that an edit has merged."""

    original: str
    current: str
    is_protected: bool
    edit: Edit | None = None


class Draft:
    def __init__(self, text: str, protected_spans: Sequence[CharacterSpan]) -> None:
        protected_offsets = {
            offset
            for span in protected_spans
            for offset in range(max(span.start, 0), min(span.end, len(text)))
        }
        self.text = text
        self._pieces = [
            _Piece(match[0], match[0], not protected_offsets.isdisjoint(range(*match.span())))
            for match in _PIECE.finditer(text)
        ]

    def apply_edits(self, edits: Sequence[Edit]) -> None:
        """Apply `edits`, whose offsets refer to `text`. Of overlapping edits, the first applies."""
        if not edits:
            return
        offsets = [0, *accumulate(len(piece.current) for piece in self._pieces)]
        replacement_by_index: dict[int, _Piece | None] = {}
        for edit in edits:
            indices = _get_piece_indices(offsets, edit.span)
            if any(index in replacement_by_index for index in indices):
                continue
            if not self._can_apply(edit, offsets):
                continue
            prefix = self.text[offsets[indices.start] : edit.span.start]
            suffix = self.text[edit.span.end : offsets[indices.stop]]
            replacement_by_index |= dict.fromkeys(indices)
            replacement_by_index[indices.start] = _merge_pieces(
                self._pieces[indices.start : indices.stop], prefix + edit.replacement + suffix, edit
            )
        pieces = (
            replacement_by_index.get(index, piece) for index, piece in enumerate(self._pieces)
        )
        self._pieces = [piece for piece in pieces if piece is not None]
        self.text = "".join(piece.current for piece in self._pieces)

    def build_segments(self) -> list[RevisionSegment]:
        segments = []
        for is_changed, pieces in groupby(
            self._pieces, lambda piece: piece.current != piece.original
        ):
            if is_changed:
                segments += [
                    RevisionSegment(piece.original, _build_change(piece)) for piece in pieces
                ]
            else:
                segments.append(RevisionSegment("".join(piece.original for piece in pieces), None))
        return segments

    def _can_apply(self, edit: Edit, offsets: list[int]) -> bool:
        if edit.kind in _KINDS_IGNORING_PROTECTION:
            return True
        pieces = [self._pieces[index] for index in _get_piece_indices(offsets, edit.evidence)]
        # A segment shows one reason, so a synonym would appear to be part of the correction.
        if edit.kind == ChangeKind.VOCABULARY and any(
            piece.edit and piece.edit.kind not in STYLE_KINDS for piece in pieces
        ):
            return False
        is_protected = any(piece.is_protected for piece in pieces)
        return not is_protected and not breaks_contraction(edit, self.text)


def _get_piece_indices(offsets: list[int], span: CharacterSpan) -> range:
    return range(bisect_right(offsets, span.start) - 1, bisect_left(offsets, span.end))


def _merge_pieces(pieces: list[_Piece], current: str, edit: Edit) -> _Piece:
    # A segment shows one reason, so grammar outranks mechanics and mechanics outranks style.
    edits = [edit, *(piece.edit for piece in pieces if piece.edit)]
    main_edit = min(
        edits, key=lambda item: (item.kind in STYLE_KINDS, item.kind in MECHANICS_KINDS)
    )
    original = "".join(piece.original for piece in pieces)
    is_protected = bool(current) and any(piece.is_protected for piece in pieces)
    return _Piece(original, current, is_protected, main_edit)


def _build_change(piece: _Piece) -> RevisionChange | None:
    if piece.edit is None:
        return None
    kind = piece.edit.kind
    return RevisionChange(piece.current, kind, piece.edit.reason, kind not in STYLE_KINDS)
