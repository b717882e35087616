from concurrent.futures import ThreadPoolExecutor

import pytest

from speakbound.attempts.models import Response
from speakbound.attempts.recordings import MAX_RECORDING_BYTES
from speakbound.database import db
from speakbound.enums import Plan
from speakbound.media.storage import get_media_path
from tests.attempts.device import Device, create_wav


@pytest.fixture
def device(client, speaking_item):
    return Device(client, speaking_item)


@pytest.fixture
def recording(device):
    response = device.build_recording()
    device.save_attempt(response)
    return response


def test_recording_key_has_the_extension_of_its_content(client, device, recording):
    device.upload_audio(recording, create_wav(seconds=3))

    audio_key = db.session.get(Response, recording.id).audio_key
    assert audio_key == f"recordings/{client.user.id}/{recording.id}.wav"


def test_recording_is_stored_unchanged(device, recording):
    content = create_wav(seconds=3)

    device.upload_audio(recording, content)

    audio_key = db.session.get(Response, recording.id).audio_key
    assert get_media_path(audio_key).read_bytes() == content


def test_concurrent_uploads_request_one_evaluation(app, device, recording, enqueued_jobs):
    def upload_audio(_index):
        with app.app_context():
            return device.upload_audio(recording).status_code

    with ThreadPoolExecutor(4) as executor:
        status_codes = list(executor.map(upload_audio, range(4)))

    assert status_codes == [204] * 4
    assert len(enqueued_jobs) == 1


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(create_wav(seconds=2), "recording_too_short", id="short"),
        pytest.param(create_wav(seconds=51), "recording_too_long", id="long"),
        pytest.param(b"not audio", "recording_unreadable", id="corrupt"),
        pytest.param(b"", "recording_unreadable", id="empty"),
    ],
)
def test_unusable_recording_is_refused(device, recording, content, expected_code):
    response = device.upload_audio(recording, content)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_refused_recording_can_be_sent_again(device, recording):
    device.upload_audio(recording, b"not audio")

    assert device.upload_audio(recording).status_code == 204


def test_reading_aloud_may_exceed_the_time_of_the_task(device):
    recording = device.build_recording(reference_text="The sample answer.")
    device.save_attempt(recording)

    assert device.upload_audio(recording, create_wav(seconds=150)).status_code == 204


def test_oversized_body_is_refused(device, recording):
    assert device.upload_audio(recording, bytes(MAX_RECORDING_BYTES)).status_code == 413


def test_upload_before_its_response_is_not_found(device):
    assert device.upload_audio(device.build_recording()).status_code == 404


def test_response_of_another_learner_is_not_found(create_client, speaking_item, recording):
    other_device = Device(create_client(plan=Plan.FULL_1Y), speaking_item)

    assert other_device.upload_audio(recording).status_code == 404


def test_uploads_are_rate_limited(client, recording):
    responses = [client.post(f"/responses/{recording.id}/audio") for _ in range(201)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
