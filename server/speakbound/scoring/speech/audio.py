"""Decoding of audio files into mono samples."""

from collections.abc import Iterator
from contextlib import contextmanager
from itertools import chain
from pathlib import Path
from typing import BinaryIO

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000
PCM_FULL_SCALE = 2**15
# Resampling one frame that declares a few hertz, or a few gigahertz, would allocate gigabytes.
MIN_SOURCE_SAMPLE_RATE = 8_000
MAX_SOURCE_SAMPLE_RATE = 96_000
MAX_CHANNEL_COUNT = 8
# Playlist formats such as HLS and concat are excluded because they open other files and URLs.
CONTAINER_FORMATS = "mov,matroska,ogg,wav,mp3,aac,flac,caf"

FloatArray = NDArray[np.float32]


class UnreadableAudioError(ValueError):
    """The file is corrupt, has an unsupported format or contains no audio."""


class AudioTooLongError(ValueError):
    """The decoded audio exceeds the caller's duration limit."""


def decode_audio(source: Path | BinaryIO, max_seconds: float) -> FloatArray:
    """Return mono samples in [-1, 1] at SAMPLE_RATE. The format is detected from the content."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with _translate_ffmpeg_errors():
        chunks = [
            resampled_frame.to_ndarray()[0]
            # None flushes the resampler.
            for frame in chain(_iterate_frames(source, max_seconds), [None])
            for resampled_frame in resampler.resample(frame)
        ]
    if not chunks:
        raise UnreadableAudioError("resampled audio has sample_count=0")
    samples = np.concatenate(chunks, dtype=np.float32)
    samples /= PCM_FULL_SCALE
    return samples


def measure_duration_seconds(source: Path | BinaryIO, max_seconds: float) -> float:
    """Count decoded samples in constant memory. A header's duration can be absent or false."""
    sample_count, sample_rate = 0, SAMPLE_RATE
    with _translate_ffmpeg_errors():
        for frame in _iterate_frames(source, max_seconds):
            sample_count += frame.samples
            sample_rate = frame.sample_rate
    return sample_count / sample_rate


@contextmanager
def _translate_ffmpeg_errors() -> Iterator[None]:
    try:
        yield
    except av.FFmpegError as error:
        raise UnreadableAudioError(f"audio cannot be decoded: {error.strerror}") from error


def _iterate_frames(source: Path | BinaryIO, max_seconds: float) -> Iterator[av.AudioFrame]:
    """Yield one or more frames, all of the same format."""
    with av.open(
        str(source.resolve()) if isinstance(source, Path) else source,
        mode="r",
        container_options={"format_whitelist": CONTAINER_FORMATS},
    ) as container:
        if not container.streams.audio:
            raise UnreadableAudioError("file has no audio stream")
        first_frame = None
        sample_count = 0
        for frame in container.decode(audio=0):
            first_frame = first_frame or frame
            _validate_frame(frame, first_frame)
            sample_count += frame.samples
            if sample_count > max_seconds * frame.sample_rate:
                raise AudioTooLongError(f"audio duration exceeds max_seconds={max_seconds}")
            yield frame
    if sample_count == 0:
        raise UnreadableAudioError("audio stream has sample_count=0")


def _validate_frame(frame: av.AudioFrame, first_frame: av.AudioFrame) -> None:
    if not MIN_SOURCE_SAMPLE_RATE <= frame.sample_rate <= MAX_SOURCE_SAMPLE_RATE:
        raise UnreadableAudioError(
            f"sample_rate={frame.sample_rate} is not between "
            f"{MIN_SOURCE_SAMPLE_RATE} and {MAX_SOURCE_SAMPLE_RATE}"
        )
    if frame.layout.nb_channels > MAX_CHANNEL_COUNT:
        raise UnreadableAudioError(
            f"channel_count={frame.layout.nb_channels} exceeds max_count={MAX_CHANNEL_COUNT}"
        )
    if _get_frame_format(frame) != _get_frame_format(first_frame):
        raise UnreadableAudioError("sample rate, layout or format changes within the stream")


def _get_frame_format(frame: av.AudioFrame) -> tuple[int, str, str]:
    return frame.sample_rate, frame.layout.name, frame.format.name
