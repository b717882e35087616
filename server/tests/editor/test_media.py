from datetime import UTC, datetime, timedelta
from io import BytesIO

import av
import numpy as np
import pytest
import time_machine
from PIL import Image

from speakbound.editor import alignment, uploads
from speakbound.media.storage import get_recordings_prefix, save_media
from speakbound.scoring.speech.audio import SAMPLE_RATE
from tests.factories.content import create_track
from tests.speech_fixtures import (
    COOKING_TEXT,
    LIBRARY_TEXT,
    create_noise,
    create_silence,
    encode_audio,
    load_speech,
)


def upload_file(client, file, kind="audio"):
    return client.post(f"/editor/media?kind={kind}", data={"file": (file, "upload")})


def encode_image(image_format):
    output = BytesIO()
    Image.new("RGB", (64, 36)).save(output, image_format)
    return BytesIO(output.getvalue())


def encode_video():
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        video = container.add_stream("h264", rate=1, width=64, height=36)
        audio = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        sound = av.AudioFrame.from_ndarray(create_noise(1)[np.newaxis], "flt", "mono")
        sound.sample_rate = SAMPLE_RATE
        container.mux([*video.encode(av.VideoFrame(64, 36)), *video.encode(None)])
        container.mux([*audio.encode(sound), *audio.encode(None)])
    return BytesIO(output.getvalue())


def start_alignment(client, media_key, *texts):
    body = {"mediaKey": media_key, "lines": [{"speaker": "Ana", "text": text} for text in texts]}
    return f"/editor/alignments/{client.post('/editor/alignments', json=body).json['id']}"


@pytest.fixture
def align_texts(editor, run_jobs):
    def upload_and_align(samples, *texts):
        media_key = upload_file(editor, encode_audio(samples)).json["mediaKey"]
        job_url = start_alignment(editor, media_key, *texts)
        run_jobs()
        return editor.get(job_url).json

    return upload_and_align


def test_uploaded_recording_has_its_duration(editor):
    assert upload_file(editor, encode_audio(create_noise(2))).json["durationMs"] == 2000


def test_signed_link_serves_the_uploaded_bytes(editor):
    data = encode_audio(create_noise(1)).getvalue()
    media_key = upload_file(editor, BytesIO(data)).json["mediaKey"]

    link = editor.get("/editor/media-link", query_string={"key": media_key}).json

    assert editor.get(link["url"], buffered=True).data == data


@pytest.mark.parametrize(
    ("kind", "create_file", "extension"),
    [
        ("audio", lambda: encode_audio(create_noise(1), "mp3", "mp3"), ".mp3"),
        ("audio", lambda: encode_audio(create_noise(1), "mp4", "aac"), ".m4a"),
        ("audio", lambda: encode_audio(create_noise(1), "flac", "flac"), ".flac"),
        ("video", encode_video, ".mp4"),
        ("image", lambda: encode_image("JPEG"), ".jpg"),
        ("image", lambda: encode_image("PNG"), ".png"),
        ("image", lambda: encode_image("WEBP"), ".webp"),
    ],
)
def test_extension_comes_from_the_content(editor, kind, create_file, extension):
    assert upload_file(editor, create_file(), kind).json["mediaKey"].endswith(extension)


@pytest.mark.parametrize(
    ("kind", "create_file"),
    [
        ("audio", BytesIO),
        ("audio", lambda: BytesIO(b"Not a recording.")),
        ("audio", lambda: encode_audio(create_noise(1), "ogg", "libopus")),
        ("audio", lambda: encode_audio(create_noise(0.001))),
        ("video", lambda: encode_audio(create_noise(1), "mp4", "aac")),
        ("image", encode_video),
    ],
)
def test_file_that_a_phone_cannot_play_is_refused(editor, kind, create_file):
    assert upload_file(editor, create_file(), kind).json["code"] == "invalid_file"


def test_recording_over_the_duration_limit_is_refused(editor, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_MEDIA_SECONDS", 120)

    response = upload_file(editor, encode_audio(create_silence(121)))

    assert response.json["message"] == "A file can last at most 2 minutes."


def test_learner_recording_gets_no_link(editor):
    key = f"{get_recordings_prefix(editor.user.id)}answer.m4a"
    save_media(key, BytesIO(b"audio"))

    assert editor.get("/editor/media-link", query_string={"key": key}).status_code == 404


def test_alignment_times_each_line(align_texts):
    first = np.concatenate([load_speech("library"), create_silence(1)])
    samples = np.concatenate([first, load_speech("cooking")])

    first_line, second_line = align_texts(samples, LIBRARY_TEXT, COOKING_TEXT)["lines"]

    assert first_line["startMs"] < first_line["endMs"] < second_line["startMs"]
    assert second_line["startMs"] == pytest.approx(len(first) * 1000 / SAMPLE_RATE, abs=500)


def test_recording_without_lines_is_transcribed(align_texts):
    assert "library opens" in align_texts(load_speech("library"))["lines"][0]["text"]


def test_transcript_of_another_recording_is_a_mismatch(align_texts):
    assert align_texts(load_speech("library"), COOKING_TEXT)["status"] == "mismatch"


def test_error_in_the_worker_fails_the_job(editor, run_jobs):
    job_url = start_alignment(editor, create_track().media_key, LIBRARY_TEXT)

    run_jobs()

    assert editor.get(job_url).json["status"] == "failed"


def test_job_that_no_worker_finishes_fails_after_its_timeout(editor):
    job_url = start_alignment(editor, create_track().media_key, LIBRARY_TEXT)

    with time_machine.travel(datetime.now(UTC) + alignment.JOB_TIMEOUT + timedelta(seconds=1)):
        assert editor.get(job_url).json["status"] == "failed"


def test_old_job_is_deleted(editor):
    job_url = start_alignment(editor, create_track().media_key, LIBRARY_TEXT)

    with time_machine.travel(datetime.now(UTC) + alignment.JOB_RETENTION + timedelta(seconds=1)):
        alignment.delete_old_jobs()

    assert editor.get(job_url).status_code == 404
