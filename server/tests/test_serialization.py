from dataclasses import dataclass

import pytest
from marshmallow import ValidationError

from speakbound.enums import Exam
from speakbound.serialization import dump_dataclass, load_dataclass


@dataclass
class Example:
    exam: Exam = Exam.IELTS
    display_name: str = ""
    row_count: int = 0


def test_dump_uses_camel_case_keys():
    assert dump_dataclass(Example()).keys() == {"exam", "displayName", "rowCount"}


def test_dump_uses_json_values():
    assert list(dump_dataclass(Example()).values()) == ["ielts", "", 0]


@pytest.mark.parametrize(
    "data", [{"displayName": "a\x00"}, {"displayName": "\ud800"}, {"rowCount": 2**31}]
)
def test_load_rejects_a_value_that_postgresql_cannot_store(data):
    with pytest.raises(ValidationError):
        load_dataclass(Example, data)
