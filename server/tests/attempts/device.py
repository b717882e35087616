import wave
from io import BytesIO
from uuid import uuid4

from speakbound.serialization import dump_dataclass
from tests.factories.attempts import build_response_body, build_upload

SAMPLE_RATE = 8000


def create_wav(seconds):
    buffer = BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(bytes(2 * round(seconds * SAMPLE_RATE)))
    return buffer.getvalue()


class Device:
    """Sends the requests that the app sends for one attempt. `fields` apply to every upload."""

    def __init__(self, client, item, **fields):
        self.client = client
        self.item = item
        self.fields = {"revision_id": item.revision_id} | fields
        self.attempt_id = uuid4()
        self.url = f"/attempts/{self.attempt_id}"

    def build_response(self, question_index=0, **fields):
        return build_response_body(self.item, question_index, **fields)

    def build_recording(self, question_index=0, **fields):
        return self.build_response(question_index, has_recording=True, **fields)

    def build_json(self, *responses, **fields):
        return dump_dataclass(build_upload(self.item, responses, **self.fields | fields))

    def save_attempt(self, *responses, **fields):
        return self.client.put(self.url, json=self.build_json(*responses, **fields))

    def submit_attempt(self, *responses, **fields):
        return self.save_attempt(*responses, is_submitted=True, **fields)

    def upload_audio(self, response, content=None):
        audio = BytesIO(create_wav(seconds=4) if content is None else content)
        return self.client.post(
            f"/responses/{response.id}/audio", data={"audio": (audio, "answer.m4a")}
        )

    def get_result(self):
        return self.client.get(self.url).json
