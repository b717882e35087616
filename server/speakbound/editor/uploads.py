"""Checks and stores an editor's media files."""

from dataclasses import dataclass
from io import SEEK_END
from typing import BinaryIO
from uuid import uuid4

import av

from speakbound.accounts.models import User
from speakbound.authoring.audio_build import compute_waveform
from speakbound.editor.enums import MediaKind
from speakbound.editor.errors import InvalidFileError
from speakbound.editor.schemas import UploadedMedia
from speakbound.errors import NotFoundError
from speakbound.media.links import create_media_link
from speakbound.media.schemas import MediaLink
from speakbound.media.storage import UPLOADS_KEY_PREFIX, is_publishable_media, save_media
from speakbound.scoring.speech.audio import (
    SAMPLE_RATE,
    AudioTooLongError,
    FloatArray,
    UnreadableAudioError,
    decode_audio,
)

MAX_MEDIA_BYTES = 100_000_000
MAX_IMAGE_BYTES = 2_000_000
MIN_MEDIA_SECONDS = 0.5
MAX_MEDIA_SECONDS = 20 * 60


@dataclass(frozen=True)
class MediaFormats:
    extensions_by_demuxer: dict[str, str]
    codec_names: set[str]
    description: str


# Only what both iOS and Android play.
FORMATS_BY_KIND = {
    MediaKind.AUDIO: MediaFormats(
        {"mp3": "mp3", "mov": "m4a", "wav": "wav", "flac": "flac"},
        {"mp3", "aac", "pcm_s16le", "pcm_s24le", "flac"},
        "an MP3, M4A, WAV or FLAC recording",
    ),
    MediaKind.VIDEO: MediaFormats({"mov": "mp4"}, {"h264"}, "an MP4 video (H.264) with sound"),
    MediaKind.IMAGE: MediaFormats(
        {"jpeg_pipe": "jpg", "png_pipe": "png", "webp_pipe": "webp"},
        {"mjpeg", "png", "webp"},
        "a JPEG, PNG or WebP picture",
    ),
}


def store_upload(kind: MediaKind, file: BinaryIO) -> UploadedMedia:
    media_key = f"{UPLOADS_KEY_PREFIX}{uuid4()}.{_detect_extension(kind, file)}"
    if kind is MediaKind.IMAGE:
        if file.seek(0, SEEK_END) > MAX_IMAGE_BYTES:
            raise InvalidFileError(f"A picture can be at most {MAX_IMAGE_BYTES // 10**6} MB.")
        media = UploadedMedia(media_key=media_key)
    else:
        samples = _decode_sound(file)
        media = UploadedMedia(
            media_key=media_key,
            duration_ms=len(samples) * 1000 // SAMPLE_RATE,
            waveform=compute_waveform(samples),
        )
    file.seek(0)
    save_media(media_key, file)
    return media


def require_media(key: str) -> None:
    if not is_publishable_media(key):
        raise NotFoundError(f"key={key!r} is not a content file or an editor's upload")


def create_draft_media_link(user: User, key: str) -> MediaLink:
    require_media(key)
    return create_media_link(key, user)


def _detect_extension(kind: MediaKind, file: BinaryIO) -> str:
    formats = FORMATS_BY_KIND[kind]
    problem = f"Choose {formats.description}."
    options = {"format_whitelist": ",".join(formats.extensions_by_demuxer)}
    try:
        with av.open(file, mode="r", container_options=options) as container:
            streams = (
                container.streams.audio if kind is MediaKind.AUDIO else container.streams.video
            )
            codec_context = streams[0].codec_context if streams else None
            if not codec_context or codec_context.codec.canonical_name not in formats.codec_names:
                raise InvalidFileError(problem)
            return formats.extensions_by_demuxer[container.format.name.split(",")[0]]
    except av.FFmpegError as error:
        raise InvalidFileError(problem) from error


def _decode_sound(file: BinaryIO) -> FloatArray:
    file.seek(0)
    try:
        samples = decode_audio(file, MAX_MEDIA_SECONDS)
    except AudioTooLongError as error:
        raise InvalidFileError(
            f"A file can last at most {MAX_MEDIA_SECONDS // 60} minutes."
        ) from error
    except UnreadableAudioError as error:
        raise InvalidFileError("This file is damaged or has no sound.") from error
    if len(samples) < MIN_MEDIA_SECONDS * SAMPLE_RATE:
        raise InvalidFileError(f"A file must last at least {MIN_MEDIA_SECONDS} seconds.")
    return samples
