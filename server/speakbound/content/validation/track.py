from collections.abc import Iterator

from speakbound.content.documents.track import Track
from speakbound.errors import FieldError
from speakbound.media.storage import is_publishable_media

MAX_LINE_COUNT = 1000
MAX_PAUSE_SECONDS = 120


def validate_script(track: Track) -> Iterator[FieldError]:
    if not track.lines and not track.media_key:
        yield FieldError("lines", "Add a script or a media file.")
    if len(track.lines) > MAX_LINE_COUNT:
        yield FieldError("lines", f"Use at most {MAX_LINE_COUNT} lines.")
    for index, line in enumerate(track.lines):
        if not line.text.strip():
            yield FieldError(f"lines.{index}.text", "Enter the line's text.")
        if track.voices and not track.media_key and line.speaker not in track.voices:
            yield FieldError(f"lines.{index}.speaker", f"“{line.speaker}” has no voice.")
        if not 0 <= (line.pause_after_seconds or 0) <= MAX_PAUSE_SECONDS:
            message = f"Use 0 to {MAX_PAUSE_SECONDS} seconds."
            yield FieldError(f"lines.{index}.pauseAfterSeconds", message)


def validate_track_media(track: Track) -> Iterator[FieldError]:
    if not track.media_key:
        # `validate_script` reports a track that has neither.
        if track.lines:
            yield FieldError("mediaKey", "This script has no media file yet.")
        return
    if not is_publishable_media(track.media_key):
        yield FieldError("mediaKey", f"The file {track.media_key} does not exist.")
    previous_start_ms = 0
    for index, line in enumerate(track.lines):
        if line.start_ms is None or line.end_ms is None:
            yield FieldError(f"lines.{index}.startMs", "Give the line a start and an end time.")
            continue
        if line.start_ms < previous_start_ms:
            yield FieldError(f"lines.{index}.startMs", "The line starts before the previous one.")
        if line.end_ms <= line.start_ms:
            yield FieldError(f"lines.{index}.endMs", "The line must end after it starts.")
        if track.duration_ms and line.start_ms >= track.duration_ms:
            yield FieldError(f"lines.{index}.startMs", "The line starts after the file ends.")
        previous_start_ms = line.start_ms
