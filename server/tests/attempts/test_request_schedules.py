"""The attempt routes under dropped, duplicated and reordered requests.

Set SCHEDULE_COUNT=1000 for a thorough run.
"""

import os
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from functools import partial

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from speakbound.attempts.enums import AttemptMode
from speakbound.enums import Plan, Section
from speakbound.serialization import dump_dataclass
from tests.attempts.device import Device
from tests.factories.content import (
    ContentItemFactory,
    EssayQuestionFactory,
    QuestionFactory,
    SpeakingQuestionFactory,
    build_section,
)

SCHEDULE_COUNT = int(os.environ.get("SCHEDULE_COUNT", "20"))
CORRECT_OPTION = 1
ESSAY_INDEX = 2
SPEAKING_INDEX = 3


@dataclass(frozen=True)
class Edit:
    question_index: int
    value: int
    clock_error_days: int


edit_lists = st.lists(
    st.builds(
        Edit, st.integers(0, SPEAKING_INDEX), st.integers(0, 2), st.sampled_from([0, -900, 900])
    ),
    min_size=1,
    max_size=8,
)


def create_item():
    sections = [
        build_section(Section.READING, QuestionFactory.build_batch(2)),
        build_section(Section.WRITING, [EssayQuestionFactory()]),
        build_section(Section.SPEAKING, [SpeakingQuestionFactory()]),
    ]
    return ContentItemFactory(section=None, sections=sections)


def apply_edits(device, edits):
    """Return the learner's final responses, and the request body that follows each edit."""
    answers_by_index, recordings, bodies = {}, [], []
    for version, edit in enumerate(edits, start=1):
        index = edit.question_index
        if index == SPEAKING_INDEX:
            recordings.append(device.build_recording(index, version=version))
        else:
            value = (
                {"text": f"Draft {edit.value}"}
                if index == ESSAY_INDEX
                else {"choice": [edit.value]}
            )
            previous = answers_by_index.get(index) or device.build_response(index)
            answers_by_index[index] = replace(previous, version=version, **value)
        responses = [*answers_by_index.values(), *recordings]
        sent_at = datetime.now(UTC) + timedelta(days=edit.clock_error_days)
        bodies.append(device.build_json(*responses, version=version, sent_at=sent_at))
    return responses, bodies


@settings(
    max_examples=SCHEDULE_COUNT,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(edits=edit_lists, mode=st.sampled_from(AttemptMode), data=st.data())
def test_every_answer_arrives_exactly_once(create_client, enqueued_jobs, edits, mode, data):
    enqueued_jobs.clear()
    device = Device(create_client(plan=Plan.BASIC_1Y), create_item(), mode=mode)
    responses, bodies = apply_edits(device, edits)
    recordings = [response for response in responses if response.has_recording]
    saves = [partial(device.client.put, device.url, json=body) for body in bodies]
    # The queue repeats these, in this order, until the server confirms each one.
    required = [
        partial(device.submit_attempt, *responses, version=len(edits) + 1),
        *(partial(device.upload_audio, recording) for recording in recordings),
    ]
    requests = saves + required
    stray_indexes = st.lists(st.integers(0, len(requests) - 1), max_size=6)

    def send_stray_requests():
        for index in data.draw(stray_indexes):
            # 404 answers a recording that overtook the request which names it.
            assert requests[index]().status_code in ((200,) if index <= len(saves) else (204, 404))

    for send_request in required:
        send_stray_requests()
        assert send_request().status_code in (200, 204)
    send_stray_requests()

    result = device.get_result()
    expected_responses = {str(response.id): dump_dataclass(response) for response in responses}
    assert {response["id"]: response for response in result["responses"]} == expected_responses
    assert result["correctCount"] == sum(
        response.choice == [CORRECT_OPTION] for response in responses
    )
    assert result["reviews"][SPEAKING_INDEX]["responseId"] == (
        str(recordings[-1].id) if recordings else None
    )
    evaluated_ids = [str(response.id) for response in responses if response.choice is None]
    assert sorted(arguments[0] for _, arguments in enqueued_jobs) == sorted(evaluated_ids)
