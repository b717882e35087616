"""Timed script lines for long media. Segments are processed one by one, so memory is bounded."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from rapidfuzz.distance import Levenshtein

from speakbound.scoring.speech.audio import FloatArray
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.networks import load_networks
from speakbound.scoring.speech.recognition import recognize_segments
from speakbound.scoring.speech.tokens import tokenize_text
from speakbound.scoring.speech.transcription import build_transcription

# A line starts early and ends late, so that playing it does not clip a word.
LINE_PADDING_MS = 150
MIN_LINE_MS = 10
MAX_LINE_WORD_COUNT = 24
MIN_SCRIPT_SIMILARITY = 0.5
# The middle of a line's first and last letter, from its start and from after its trailing space.
FIRST_LETTER_INSET = 0.5
LAST_LETTER_INSET = -1.5


@dataclass(frozen=True)
class TimedLine:
    text: str
    start_ms: int
    end_ms: int


@dataclass(frozen=True)
class _TimedWord(TimedLine):
    reading: str


def transcribe_lines(samples: FloatArray, model_directory: Path | None = None) -> list[TimedLine]:
    """Return the recognized sentences in order, or [] if `samples` contains no speech."""
    sentences: list[list[_TimedWord]] = [[]]
    for word in _recognize_words(samples, model_directory):
        sentences[-1].append(word)
        if word.text.endswith((".", "?", "!")) or len(sentences[-1]) >= MAX_LINE_WORD_COUNT:
            sentences.append([])
    return _pad_lines(
        [
            TimedLine(" ".join(word.text for word in words), words[0].start_ms, words[-1].end_ms)
            for words in sentences
            if words
        ]
    )


def align_lines(
    samples: FloatArray, lines: Sequence[str], model_directory: Path | None = None
) -> list[TimedLine]:
    """Return `lines` with increasing, disjoint times. Raises UnsupportedTranscriptError."""
    words = list(_recognize_words(samples, model_directory))
    recognized_text = "".join(f"{word.reading} " for word in words)
    line_texts = [
        "".join(f"{token.readings[0]} " for token in tokenize_text(line)) for line in lines
    ]
    script_text = "".join(line_texts)
    similarity = Levenshtein.normalized_similarity(script_text, recognized_text) if words else 0
    if similarity < MIN_SCRIPT_SIMILARITY:
        raise UnsupportedTranscriptError(f"lines match the audio with similarity={similarity:.2f}")

    blocks = Levenshtein.opcodes(script_text, recognized_text)
    script_offsets = [0, *(block.src_end for block in blocks)]
    recognized_offsets = [0, *(block.dest_end for block in blocks)]
    word_offsets = np.cumsum([0, *(len(word.reading) + 1 for word in words)])

    def find_word_boundary(script_offset: int, inset: float) -> int:
        """Map through the letter at `inset`, which keeps unscripted speech out of the line."""
        letter_offset = np.interp(script_offset + inset, script_offsets, recognized_offsets)
        return int(np.abs(word_offsets - (letter_offset - inset)).argmin())

    timed_lines = []
    offset = 0
    for line, line_text in zip(lines, line_texts, strict=True):
        first_index = min(find_word_boundary(offset, FIRST_LETTER_INSET), len(words) - 1)
        offset += len(line_text)
        last_index = max(find_word_boundary(offset, LAST_LETTER_INSET) - 1, 0)
        timed_lines.append(TimedLine(line, words[first_index].start_ms, words[last_index].end_ms))
    return _pad_lines(timed_lines)


def _recognize_words(samples: FloatArray, model_directory: Path | None) -> Iterator[_TimedWord]:
    for segment in recognize_segments(samples, model_directory):
        transcription = build_transcription([segment], load_networks())
        for item in transcription.evidence:
            start_ms, end_ms = transcription.frames.get_time_range_ms(item.frames)
            yield _TimedWord(item.token.text, start_ms, end_ms, item.token.readings[0])


def _pad_lines(lines: Sequence[TimedLine]) -> list[TimedLine]:
    padded_lines = []
    previous_end_ms = 0
    for index, line in enumerate(lines):
        start_ms = max(line.start_ms - LINE_PADDING_MS, previous_end_ms)
        end_ms = line.end_ms
        if index + 1 < len(lines):
            end_ms = min(end_ms + LINE_PADDING_MS, lines[index + 1].start_ms - LINE_PADDING_MS)
        previous_end_ms = max(end_ms, start_ms + MIN_LINE_MS)
        padded_lines.append(TimedLine(line.text, start_ms, previous_end_ms))
    return padded_lines
