"""Builds the audio of scripts. Concurrent builds are safe: equal scripts give equal files."""

import json
from collections.abc import Mapping
from dataclasses import asdict
from io import BytesIO

import numpy as np

from speakbound.authoring.encoding import encode_aac
from speakbound.authoring.synthesis import Utterance, synthesize_utterances
from speakbound.content.built_audio import (
    AudioManifest,
    get_built_audio_key,
    get_manifest_path,
    get_voice,
)
from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.track import Track, TrackLine
from speakbound.content.documents.traversal import iterate_tracks
from speakbound.media.storage import get_media_path, write_file_atomically
from speakbound.scoring.speech.audio import SAMPLE_RATE, SAMPLES_PER_MS, FloatArray

WAVEFORM_BAR_COUNT = 48
# A line's time range starts with this silence, so that a seek lands before its first word.
LEAD_IN_SECONDS = 0.15
SAME_SPEAKER_PAUSE_SECONDS = 0.3
SPEAKER_CHANGE_PAUSE_SECONDS = 0.45


def build_item_audio(document: ItemDocument) -> list[AudioManifest]:
    """Build the tracks of `document` that have no file yet, and return their manifests."""
    tracks_by_key = {
        get_built_audio_key(track): track
        for _, track in iterate_tracks(document)
        if not track.media_key
    }
    missing_tracks = {
        key: track for key, track in tracks_by_key.items() if not get_manifest_path(key).is_file()
    }
    speech = synthesize_utterances(
        _get_utterance(track, line) for track in missing_tracks.values() for line in track.lines
    )
    manifests = []
    for key, track in missing_tracks.items():
        samples, manifest = assemble_track(track, speech)
        write_file_atomically(get_media_path(key), BytesIO(encode_aac(samples)))
        manifest_json = json.dumps(asdict(manifest), separators=(",", ":")) + "\n"
        write_file_atomically(get_manifest_path(key), BytesIO(manifest_json.encode()))
        manifests.append(manifest)
    return manifests


def assemble_track(
    track: Track, speech: Mapping[Utterance, FloatArray]
) -> tuple[FloatArray, AudioManifest]:
    """Join the spoken lines with pauses. Line times are sample offsets, so they are exact."""
    segments = []
    line_times_ms = []
    offset = 0
    for index, line in enumerate(track.lines):
        spoken = np.concatenate(
            [_create_silence(LEAD_IN_SECONDS), speech[_get_utterance(track, line)]]
        )
        pause = _create_silence(_get_pause_seconds(track, index))
        line_times_ms.append([offset // SAMPLES_PER_MS, (offset + len(spoken)) // SAMPLES_PER_MS])
        segments += [spoken, pause]
        offset += len(spoken) + len(pause)
    samples = np.concatenate(segments)
    return samples, AudioManifest(
        offset // SAMPLES_PER_MS, line_times_ms, compute_waveform(samples)
    )


def compute_waveform(samples: FloatArray) -> list[int]:
    levels = [float(chunk.std()) for chunk in np.array_split(samples, WAVEFORM_BAR_COUNT)]
    return [round(100 * level / (max(levels) or 1)) for level in levels]


def _get_utterance(track: Track, line: TrackLine) -> Utterance:
    return Utterance(line.spoken_text or line.text, get_voice(track, line))


def _get_pause_seconds(track: Track, line_index: int) -> float:
    voices = {get_voice(track, line) for line in track.lines[line_index : line_index + 2]}
    seconds = SPEAKER_CHANGE_PAUSE_SECONDS if len(voices) > 1 else SAME_SPEAKER_PAUSE_SECONDS
    return seconds + (track.lines[line_index].pause_after_seconds or 0)


def _create_silence(seconds: float) -> FloatArray:
    return np.zeros(round(seconds * SAMPLE_RATE), dtype=np.float32)
