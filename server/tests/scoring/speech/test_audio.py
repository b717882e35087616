import io

import pytest

from speakbound.scoring.speech.audio import (
    SAMPLE_RATE,
    AudioTooLongError,
    UnreadableAudioError,
    decode_audio,
    measure_duration_seconds,
)
from tests.speech_fixtures import SPEECH_DIRECTORY, create_silence, encode_audio, load_speech


def test_format_is_detected_from_content_not_extension(tmp_path):
    path = tmp_path / "recording.m4a"
    path.write_bytes((SPEECH_DIRECTORY / "library.webm").read_bytes())

    samples = decode_audio(path, max_seconds=60)

    assert len(samples) == pytest.approx(len(load_speech("library")), abs=SAMPLE_RATE / 10)


def test_duration_is_counted_in_samples():
    assert measure_duration_seconds(encode_audio(create_silence(2.5)), max_seconds=60) == 2.5


@pytest.mark.parametrize("read_audio", [decode_audio, measure_duration_seconds])
def test_decoding_stops_at_the_duration_limit(read_audio):
    audio_file = encode_audio(create_silence(600))

    with pytest.raises(AudioTooLongError, match="max_seconds=5"):
        read_audio(audio_file, max_seconds=5)

    assert audio_file.tell() < len(audio_file.getvalue()) / 2


def test_duration_is_counted_at_the_sample_rate_of_the_file():
    duration_seconds = measure_duration_seconds(SPEECH_DIRECTORY / "library.webm", max_seconds=60)

    assert duration_seconds == pytest.approx(len(load_speech("library")) / SAMPLE_RATE, abs=0.1)


@pytest.mark.parametrize(
    "content",
    [b"", b"not audio", (SPEECH_DIRECTORY / "library.m4a").read_bytes()[:4000]],
    ids=["empty", "text", "truncated"],
)
def test_corrupt_file_is_unreadable(content):
    with pytest.raises(UnreadableAudioError):
        decode_audio(io.BytesIO(content), max_seconds=60)


def test_playlist_cannot_include_another_file(tmp_path):
    (tmp_path / "other.wav").write_bytes(encode_audio(create_silence(1)).read())
    playlist_path = tmp_path / "recording.m4a"
    playlist_path.write_text("ffconcat version 1.0\nfile other.wav\n")

    with pytest.raises(UnreadableAudioError):
        decode_audio(playlist_path, max_seconds=60)
