"""Parses SRT and WebVTT.

pysubs2 appends whatever it does not recognise (a mistyped time, a comment, a cue identifier) to the
previous cue. This module therefore separates the cues first, and passes it one at a time.
"""

import html
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import zip_longest
from typing import IO

from pysubs2 import SSAFile

from speakbound.content.documents.track import TrackLine
from speakbound.content.validation.track import MAX_LINE_COUNT
from speakbound.editor.errors import InvalidFileError
from speakbound.editor.imports.text import clean_line, decode_text, read_import_file
from speakbound.editor.schemas import ImportedScript

MAX_CUE_LENGTH = 2000
TIMESTAMP = r"(?:\d{1,2}:)?[0-5]\d:[0-5]\d[.,]\d{3}"
TIMING_PATTERN = re.compile(rf"{TIMESTAMP} ?--> ?{TIMESTAMP}(?=( \w+:\S+)*$)")
# Also matches a timing line with a mistake in it.
LOOSE_TIMING_PATTERN = re.compile(r"-->|^\d+:\d+(:\d+)?[.,:]\d+\W+\d+:\d+|^\d+:\d+:\d+[.,]\d+$")
METADATA_PATTERN = re.compile(r"(WEBVTT|NOTE)( |$)|(STYLE|REGION)$")
VOICE_TAG_PATTERN = re.compile(r"<v(?:\.[^ >]*)? ([^>]+)>")
TIMESTAMP_TAG_PATTERN = re.compile(rf"<{TIMESTAMP}>")
TIMING_HINT = "Write the times as 00:00:01,000 --> 00:00:03,500."


@dataclass(frozen=True)
class SourceLine:
    number: int
    text: str
    # Whether it is the first line of the file or follows an empty one.
    starts_block: bool


@dataclass(frozen=True)
class Cue:
    timing: SourceLine
    texts: list[str] = field(default_factory=list)


def parse_subtitles(file: IO[bytes]) -> ImportedScript:
    """Raises InvalidFileError, which names the first invalid line and the cause."""
    cues = _split_cues(decode_text(read_import_file(file), "SRT or WebVTT"))
    if len(cues) > MAX_LINE_COUNT:
        raise _create_error(
            cues[MAX_LINE_COUNT].timing, f"A file has at most {MAX_LINE_COUNT:,} subtitles."
        )
    lines = []
    previous_start_ms = 0
    for cue in cues:
        line = _parse_cue(cue, previous_start_ms)
        previous_start_ms = line.start_ms or 0
        if line.text:
            lines.append(line)
    if not lines:
        raise InvalidFileError("Line 1: There are no subtitles. Choose an SRT or WebVTT file.")
    return ImportedScript(lines=lines)


def _iterate_source_lines(text: str) -> Iterator[SourceLine]:
    """Yield the lines that are neither empty nor in a WebVTT header, comment or style block."""
    is_webvtt = clean_line(text[:100]).startswith("WEBVTT")
    starts_block = True
    is_metadata = False
    for number, line in enumerate(map(clean_line, text.split("\n")), start=1):
        if starts_block or TIMING_PATTERN.match(line):
            is_metadata = is_webvtt and bool(METADATA_PATTERN.match(line))
        if line and not is_metadata:
            yield SourceLine(number, line, starts_block)
        starts_block = not line


def _split_cues(text: str) -> list[Cue]:
    lines = list(_iterate_source_lines(text))
    cues: list[Cue] = []
    for line, next_line in zip_longest(lines, lines[1:]):
        if LOOSE_TIMING_PATTERN.search(line.text):
            cues.append(Cue(line))
        elif next_line and _is_cue_identifier(line, next_line):
            continue
        elif cues and not (line.starts_block and cues[-1].texts):
            cues[-1].texts.append(line.text)
        # Any other text before the first cue is a title.
        elif cues or line.text.isdigit():
            raise _create_error(line, f"This subtitle has no times. {TIMING_HINT}")
    return cues


def _is_cue_identifier(line: SourceLine, next_line: SourceLine) -> bool:
    if not LOOSE_TIMING_PATTERN.search(next_line.text):
        return False
    is_adjacent = not next_line.starts_block
    if line.text.isdigit():
        return line.starts_block or is_adjacent
    return line.starts_block and is_adjacent


def _parse_cue(cue: Cue, previous_start_ms: int) -> TrackLine:
    timing = TIMING_PATTERN.match(cue.timing.text)
    if timing is None:
        raise _create_error(cue.timing, TIMING_HINT)
    markup = TIMESTAMP_TAG_PATTERN.sub("", " ".join(cue.texts))
    if len(markup) > MAX_CUE_LENGTH:
        raise _create_error(cue.timing, f"A subtitle has at most {MAX_CUE_LENGTH:,} characters.")
    markup = re.sub(r"<br ?/?>", " ", markup, flags=re.IGNORECASE)

    # With a full stop before its milliseconds, an SRT cue is a WebVTT cue.
    event, *others = SSAFile.from_string(f"{timing[0].replace(',', '.')}\n{markup}", format_="vtt")
    if others:
        raise _create_error(
            cue.timing, "The text of this subtitle contains a second pair of times."
        )
    if event.end <= event.start:
        raise _create_error(cue.timing, "The subtitle must end after it starts.")
    if event.start < previous_start_ms:
        raise _create_error(cue.timing, "The subtitle starts before the previous one.")
    return TrackLine(
        speaker=html.unescape(", ".join(dict.fromkeys(VOICE_TAG_PATTERN.findall(markup)))),
        text=clean_line(html.unescape(event.plaintext)),
        start_ms=event.start,
        end_ms=event.end,
    )


def _create_error(line: SourceLine, cause: str) -> InvalidFileError:
    return InvalidFileError(f"Line {line.number}: {cause}")
