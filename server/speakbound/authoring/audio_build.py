"""Builds the audio of scripts. Concurrent builds are safe: equal scripts give equal files."""

import json
from collections.abc import Iterable, Mapping
from dataclasses import asdict
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
import numpy as np
from av.container import OutputContainer

from speakbound.authoring.synthesis import Utterance, synthesize_utterances
from speakbound.content.built_audio import (
    AudioManifest,
    get_built_audio_key,
    get_manifest_path,
    get_voice,
)
from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.track import Track, TrackLine
from speakbound.content.documents.traversal import iterate_tracks, list_media_keys
from speakbound.media.storage import (
    get_content_media_directory,
    get_media_path,
    is_publishable_media,
    write_file_atomically,
)
from speakbound.scoring.speech.audio import SAMPLE_RATE, FloatArray

BIT_RATE = 32_000
FAST_START_OPTIONS = {"movflags": "+faststart", "fflags": "+bitexact"}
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
        line_times_ms.append([_convert_to_ms(offset), _convert_to_ms(offset + len(spoken))])
        segments += [spoken, pause]
        offset += len(spoken) + len(pause)
    samples = np.concatenate(segments)
    return samples, AudioManifest(_convert_to_ms(offset), line_times_ms, compute_waveform(samples))


def compute_waveform(samples: FloatArray) -> list[int]:
    levels = [float(chunk.std()) for chunk in np.array_split(samples, WAVEFORM_BAR_COUNT)]
    return [round(100 * level / (max(levels) or 1)) for level in levels]


def encode_aac(samples: FloatArray) -> bytes:
    """Return an M4A file whose index comes first, so that playback starts before it has loaded."""
    # Moving the index rereads the output, which therefore has to be a file.
    with TemporaryDirectory() as directory:
        path = Path(directory, "audio.m4a")
        with av.open(str(path), "w", options=FAST_START_OPTIONS) as container:
            add_aac_stream(container, samples)
        return path.read_bytes()


def add_aac_stream(container: OutputContainer, samples: FloatArray) -> None:
    stream = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
    stream.codec_context.bit_rate = BIT_RATE
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="fltp", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def list_unreferenced_media(documents: Iterable[ItemDocument]) -> list[Path]:
    keys = {
        key
        for document in documents
        for key in list_media_keys(document)
        if is_publishable_media(key)
    }
    referenced_paths = set(map(get_media_path, keys)) | set(map(get_manifest_path, keys))
    paths = get_content_media_directory().rglob("*")
    return sorted(path for path in paths if path.is_file() and path not in referenced_paths)


def _get_utterance(track: Track, line: TrackLine) -> Utterance:
    return Utterance(line.spoken_text or line.text, get_voice(track, line))


def _get_pause_seconds(track: Track, line_index: int) -> float:
    voices = {get_voice(track, line) for line in track.lines[line_index : line_index + 2]}
    seconds = SPEAKER_CHANGE_PAUSE_SECONDS if len(voices) > 1 else SAME_SPEAKER_PAUSE_SECONDS
    return seconds + (track.lines[line_index].pause_after_seconds or 0)


def _create_silence(seconds: float) -> FloatArray:
    return np.zeros(round(seconds * SAMPLE_RATE), dtype=np.float32)


def _convert_to_ms(sample_count: int) -> int:
    return sample_count * 1000 // SAMPLE_RATE
