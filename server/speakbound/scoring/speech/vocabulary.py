"""The byte-pair vocabulary of a Moonshine model."""

import io
from itertools import pairwise
from pathlib import Path

START_TOKEN_ID = 1
END_TOKEN_ID = 2
# Later ids are reserved control tokens.
TEXT_TOKEN_COUNT = 32_000
WORD_PREFIX = "▁"


class TokenVocabulary:
    def __init__(self, tokenizer_path: Path) -> None:
        self.pieces = _read_pieces(tokenizer_path)
        self._id_by_piece = {piece: token_id for token_id, piece in enumerate(self.pieces)}

    def decode_tokens(self, token_ids: list[int]) -> str:
        encoded_text = b"".join(self.pieces[token_id] for token_id in token_ids)
        return encoded_text.decode(errors="ignore").replace(WORD_PREFIX, " ").strip()

    def encode_word(self, word: str) -> list[int]:
        """Return the token ids of an ASCII word. A lower id is an earlier byte-pair merge."""
        pieces = [character.encode() for character in WORD_PREFIX + word]
        while merges := [
            (self._id_by_piece[left + right], index)
            for index, (left, right) in enumerate(pairwise(pieces))
            if left + right in self._id_by_piece
        ]:
            token_id, index = min(merges)
            pieces[index : index + 2] = [self.pieces[token_id]]
        return [self._id_by_piece[piece] for piece in pieces]

    def get_case_variants(self, token_id: int) -> list[int]:
        """Return the ids of the tokens that differ from `token_id` at most in capitalization."""
        piece = self.pieces[token_id]
        # Sorted, because the order of a set would change the rounding of sums between processes.
        variants = sorted({piece, piece.lower(), piece.title(), piece.upper()})
        return [self._id_by_piece[variant] for variant in variants if variant in self._id_by_piece]

    def get_punctuation_ids(self) -> list[int]:
        return [
            token_id
            for token_id, piece in enumerate(self.pieces)
            if piece and not piece.strip(b'.,?!;:"-')
        ]


def _read_pieces(tokenizer_path: Path) -> list[bytes]:
    """Parse a sequence of byte strings, each preceded by its one-byte length."""
    stream = io.BytesIO(tokenizer_path.read_bytes())
    return [stream.read(stream.read(1)[0]) for _ in range(TEXT_TOKEN_COUNT)]
