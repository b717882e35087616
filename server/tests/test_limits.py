"""Requests past a limit are refused before the server spends time or memory on them."""

import tracemalloc
import wave
from fractions import Fraction
from io import BytesIO
from uuid import uuid4

import av
import numpy as np
import pytest

from speakbound.app import MAX_BODY_BYTES
from speakbound.attempts.schemas import MAX_BLANK_LENGTH, MAX_REFERENCE_LENGTH
from speakbound.database import db
from speakbound.errors import MAX_FIELD_ERROR_COUNT
from speakbound.scoring.language.limits import MAX_TEXT_LENGTH
from speakbound.scoring.speech.limits import MAX_SPOKEN_TEXT_LENGTH
from tests.attempts.device import Device
from tests.factories.content import ContentItemFactory, SpeakingQuestionFactory

JSON_TYPE = "application/json"


class ObservedStream(BytesIO):
    """Records how many database connections are in use at each read."""

    def __init__(self, content):
        super().__init__(content)
        self.connection_counts = []

    def readinto(self, buffer):
        self.connection_counts.append(db.engine.pool.checkedout())
        return super().readinto(buffer)


def encode_silence(container_format, codec, sample_rate, seconds):
    output = BytesIO()
    samples = np.zeros((1, sample_rate), dtype=np.int16)
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout="mono")
        frame = av.AudioFrame.from_ndarray(samples, format="s16", layout="mono")
        frame.sample_rate, frame.time_base = sample_rate, Fraction(1, sample_rate)
        for second in range(seconds):
            frame.pts = second * sample_rate
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def create_wav_with_format(sample_rate, channel_count):
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((channel_count, 2, sample_rate, 0, "NONE", ""))
        writer.writeframes(bytes(128_000))
    return output.getvalue()


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def device(client):
    item = ContentItemFactory(questions=[SpeakingQuestionFactory()], is_free_sample=True)
    return Device(client, item)


@pytest.fixture
def recording(device):
    response = device.build_recording()
    device.save_attempt(response)
    return response


def test_oversized_body_is_refused_unread(anonymous_client):
    stream = BytesIO(bytes(MAX_BODY_BYTES + 1))

    response = anonymous_client.post("/auth/login", input_stream=stream, content_type=JSON_TYPE)

    assert (response.status_code, stream.tell()) == (413, 0)


@pytest.mark.parametrize("body", ["[" * 100_000, "9" * 5000, "{"], ids=["deep", "huge", "cut"])
def test_unparsable_json_is_refused(anonymous_client, body):
    response = anonymous_client.post("/auth/login", data=body, content_type=JSON_TYPE)

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_oversized_list_is_refused_without_validating_its_elements(client, device):
    response = client.put(device.url, json=device.build_json() | {"responses": [{}] * 100_000})

    assert [error["path"] for error in response.json["fieldErrors"]] == ["responses"]


def test_field_errors_are_capped(client):
    response = client.put("/profile", json={f"key{index}": 0 for index in range(1000)})

    assert len(response.json["fieldErrors"]) == MAX_FIELD_ERROR_COUNT


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "a" * (MAX_TEXT_LENGTH + 1)},
        {"blank_texts": ["a" * (MAX_BLANK_LENGTH + 1)]},
        {"reference_text": "a" * (MAX_REFERENCE_LENGTH + 1)},
    ],
    ids=["essay", "blank", "reference"],
)
def test_overlong_answer_is_refused(device, fields):
    assert device.save_attempt(device.build_response(**fields)).status_code == 422


def test_overlong_transcript_is_refused(client, recording):
    body = {"transcript": "a" * (MAX_SPOKEN_TEXT_LENGTH + 1)}

    assert client.put(f"/evals/{recording.id}/transcript", json=body).status_code == 422


def test_small_file_that_decodes_to_hours_is_refused_in_bounded_memory(device, recording):
    content = encode_silence("flac", "flac", sample_rate=8000, seconds=2 * 3600)

    tracemalloc.start()
    response = device.upload_audio(recording, content)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.json["code"] == "recording_too_long"
    assert peak_bytes < 10_000_000


@pytest.mark.parametrize(("sample_rate", "channel_count"), [(1, 1), (10**9, 1), (8000, 64)])
def test_audio_format_that_is_costly_to_resample_is_refused(
    device, recording, sample_rate, channel_count
):
    response = device.upload_audio(recording, create_wav_with_format(sample_rate, channel_count))

    assert response.json["code"] == "recording_unreadable"


def test_audio_whose_sample_rate_changes_is_refused(device, recording):
    content = b"".join(encode_silence("adts", "aac", rate, seconds=2) for rate in (16_000, 44_100))

    assert device.upload_audio(recording, content).json["code"] == "recording_unreadable"


@pytest.mark.parametrize(
    ("method", "path", "content_type"),
    [
        ("PUT", "/profile", JSON_TYPE),
        ("POST", "/responses/{}/audio", "multipart/form-data; boundary=a"),
    ],
)
def test_arriving_body_holds_no_database_connection(client, recording, method, path, content_type):
    stream = ObservedStream(b"{}")

    client.open(
        path.format(recording.id), method=method, input_stream=stream, content_type=content_type
    )

    assert set(stream.connection_counts) == {0}


@pytest.mark.parametrize(
    ("method", "path", "allowed_count"),
    [("PUT", "/attempts/{}", 120), ("POST", "/evals/{}/retry", 20)],
)
def test_request_past_the_rate_limit_is_refused(client, method, path, allowed_count):
    url = path.format(uuid4())

    status_codes = [client.open(url, method=method).status_code for _ in range(allowed_count + 1)]

    assert status_codes.index(429) == allowed_count
