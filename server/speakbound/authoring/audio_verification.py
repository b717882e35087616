"""Compares what the recogniser hears in a track with its script."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from difflib import SequenceMatcher

from breame.spelling import get_american_spelling

from speakbound.authoring.spoken_text import normalize_spoken_text
from speakbound.config import get_config
from speakbound.content.documents.track import Track
from speakbound.media.storage import get_media_path
from speakbound.scoring.speech.audio import SAMPLES_PER_MS, decode_audio
from speakbound.scoring.speech.recognition import recognize_segments

MAX_TRACK_SECONDS = 3600


@dataclass(frozen=True)
class LineComparison:
    text: str
    word_count: int
    error_count: int
    # Each run of script words that was misheard, and what was heard in its place.
    differences: list[tuple[str, str]]


def verify_track(media_key: str, track: Track) -> Iterator[LineComparison]:
    samples = decode_audio(get_media_path(media_key), MAX_TRACK_SECONDS)
    for line in track.lines:
        line_samples = samples[
            (line.start_ms or 0) * SAMPLES_PER_MS : (line.end_ms or 0) * SAMPLES_PER_MS
        ]
        segments = recognize_segments(line_samples, get_config().speech_model_directory)
        yield compare_transcript(line.text, " ".join(segment.text for segment in segments))


def compare_transcript(text: str, transcript: str) -> LineComparison:
    expected_words, heard_words = _split_words(text), _split_words(transcript)
    matcher = SequenceMatcher(a=expected_words, b=heard_words, autojunk=False)
    differences = []
    error_count = 0
    for _, expected_start, expected_end, heard_start, heard_end in matcher.get_opcodes():
        expected = expected_words[expected_start:expected_end]
        heard = heard_words[heard_start:heard_end]
        # "Car park" and "carpark" sound the same.
        if "".join(expected) != "".join(heard):
            differences.append((" ".join(expected), " ".join(heard)))
            error_count += max(len(expected), len(heard))
    return LineComparison(text, len(expected_words), error_count, differences)


def _split_words(text: str) -> list[str]:
    words = re.findall("[a-z]+", normalize_spoken_text(text).lower().replace("'", ""))
    return [get_american_spelling(word) for word in words]
