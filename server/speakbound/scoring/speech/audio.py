"""Decoding of audio files into mono samples."""

from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
# Playlist formats such as HLS and concat are excluded because they open other files and URLs.
CONTAINER_FORMATS = "mov,matroska,ogg,wav,mp3,aac,flac,caf"

FloatArray = NDArray[np.float32]


class UnreadableAudioError(ValueError):
    """The file is corrupt, has an unsupported format or contains no audio."""


class AudioTooLongError(ValueError):
    """The decoded audio exceeds the caller's duration limit."""


def decode_audio(source: Path | BinaryIO, max_seconds: float) -> FloatArray:
    """Return mono samples in [-1, 1] at SAMPLE_RATE. The format is detected from the content."""
    chunks = list(_iterate_limited_chunks(source, max_seconds))
    samples = np.concatenate(chunks, dtype=np.float32)
    samples /= 2**15
    return samples


def measure_duration_seconds(source: Path | BinaryIO, max_seconds: float) -> float:
    """Count decoded samples in constant memory. A header's duration can be absent or false."""
    return sum(len(chunk) for chunk in _iterate_limited_chunks(source, max_seconds)) / SAMPLE_RATE


def _iterate_limited_chunks(
    source: Path | BinaryIO, max_seconds: float
) -> Iterator[NDArray[np.generic]]:
    sample_count = 0
    try:
        for frame in _iterate_resampled_frames(source):
            sample_count += frame.samples
            if sample_count > max_seconds * SAMPLE_RATE:
                raise AudioTooLongError(f"audio duration exceeds max_seconds={max_seconds}")
            yield frame.to_ndarray()[0]
    except av.FFmpegError as error:
        raise UnreadableAudioError(f"audio cannot be decoded: {error.strerror}") from error
    if sample_count == 0:
        raise UnreadableAudioError("audio stream has sample_count=0")


def _iterate_resampled_frames(source: Path | BinaryIO) -> Iterator[av.AudioFrame]:
    with av.open(
        str(source.resolve()) if isinstance(source, Path) else source,
        mode="r",
        container_options={"format_whitelist": CONTAINER_FORMATS},
    ) as container:
        if not container.streams.audio:
            raise UnreadableAudioError("file has no audio stream")
        resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
        for frame in container.decode(audio=0):
            yield from resampler.resample(frame)
        yield from resampler.resample(None)
