"""Takes a test over HTTP."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from dev.deployment.client import HttpClient
from dev.deployment.waiting import wait_until
from dev.history.answers import create_answers
from speakbound.content.models import ContentRevision
from speakbound.enums import QuestionType
from speakbound.serialization import JsonObject, dump_dataclass

CORRECT_SHARE = 0.75


@dataclass(frozen=True)
class AnswerSheet:
    item_id: UUID
    revision_id: UUID
    # A serialised ResponseBody for each objective question and essay.
    answers: list[JsonObject]
    speaking_question_ids: list[UUID]


def create_answer_sheet(revision: ContentRevision) -> AnswerSheet:
    questions = revision.questions
    return AnswerSheet(
        item_id=revision.item_id,
        revision_id=revision.id,
        answers=[dump_dataclass(answer) for answer in create_answers(questions, CORRECT_SHARE)],
        speaking_question_ids=[
            question.id for question in questions if question.type is QuestionType.SPEAKING
        ],
    )


class RemoteAttempt:
    def __init__(self, client: HttpClient, sheet: AnswerSheet, mode: str = "mock") -> None:
        self.id = uuid4()
        self._client = client
        self._sheet = sheet
        self._mode = mode
        self._started_at = datetime.now(UTC)
        self._responses: list[JsonObject] = []
        self._sent_count = 0

    def add_answers(self, answers: list[JsonObject]) -> None:
        self._responses += [answer | {"id": uuid4()} for answer in answers]

    def add_recording(self, question_index: int = 0) -> UUID:
        """Return the id of a new response, whose audio can be uploaded after the next save."""
        response_id = uuid4()
        self._responses.append(
            {
                "id": response_id,
                "questionId": self._sheet.speaking_question_ids[question_index],
                "version": len(self._responses),
                "hasRecording": True,
            }
        )
        return response_id

    def save_responses(self) -> None:
        body = self._build_body() | {"responses": self._responses[self._sent_count :]}
        self._client.send_request("PUT /attempts/{attempt_id} (save)", body, attempt_id=self.id)
        self._sent_count = len(self._responses)

    def submit_responses(self) -> None:
        body = self._build_body() | {"responses": self._responses, "submittedAt": datetime.now(UTC)}
        self._client.send_request("PUT /attempts/{attempt_id} (submit)", body, attempt_id=self.id)

    def fetch_result(self) -> JsonObject:
        return self._client.send_request("GET /attempts/{attempt_id}", attempt_id=self.id)

    def wait_until_scored(self) -> None:
        wait_until(lambda: self.fetch_result()["state"] == "scored", f"{self.id} is scored")

    def _build_body(self) -> JsonObject:
        now = datetime.now(UTC)
        return {
            "itemId": self._sheet.item_id,
            "revisionId": self._sheet.revision_id,
            "mode": self._mode,
            "version": len(self._responses),
            "startedAt": self._started_at,
            "sentAt": now,
            "localDate": now.date(),
        }


def fetch_evaluation(client: HttpClient, response_id: UUID) -> JsonObject:
    return client.send_request("GET /evals/{response_id}", response_id=response_id)
