from io import BytesIO

import pytest

from speakbound.content.documents.track import TrackLine
from speakbound.editor.errors import InvalidFileError
from speakbound.editor.imports.subtitles import parse_subtitles

SRT = """1
00:00:01,000 --> 00:00:02,500
Fish & chips,
please.

2
00:00:03,000 --> 00:00:04,000
Table
12
"""
VTT = """WEBVTT
Language: en

STYLE
::cue { color: lime }

order
00:01.000 --> 00:02.500 align:start line:90%
<c.loud>Fish</c> <00:00:01.200>&amp; <00:00:01.400>chips, please.

NOTE The waiter answers
from the kitchen.

reply
00:03.000 --> 00:04.000
Table 12
"""
LINES = [
    TrackLine(text="Fish & chips, please.", start_ms=1000, end_ms=2500),
    TrackLine(text="Table 12", start_ms=3000, end_ms=4000),
]
EQUIVALENT_FILES = {
    "srt": SRT,
    "webvtt": VTT,
    "byte-order mark": VTT.encode("utf-8-sig"),
    "utf-16": SRT.encode("utf-16"),
    "crlf": SRT.replace("\n", "\r\n"),
    "style tags": SRT.replace("Fish", r'{\an8}<font color="red"><i>Fish</i></font>'),
    "title": f"At the restaurant\n\n{SRT}",
    "extra empty lines": SRT.replace("\n\n", "\n \n\n\n"),
    "no empty lines": SRT.replace("\n\n", "\n"),
    "empty cue": f"{SRT}\n3\n00:00:05,000 --> 00:00:06,000\n",
}


def parse_lines(content):
    return parse_subtitles(BytesIO(content.encode() if isinstance(content, str) else content)).lines


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_each_form_of_a_file_gives_the_same_lines(name):
    assert parse_lines(EQUIVALENT_FILES[name]) == LINES


def test_voice_tag_names_the_speaker():
    assert parse_lines(VTT.replace("Table", "<v Waiter>Table"))[1].speaker == "Waiter"


@pytest.mark.parametrize(
    ("old", "new", "message"),
    [
        ("03,000 -->", "03,000 ->", "Line 7: Write the times as"),
        ("00:00:03,000", "00:00:63,000", "Line 7: Write the times as"),
        ("00:00:04,000", "later", "Line 7: Write the times as"),
        ("00:00:03,000 --> 00:00:04,000\n", "", "Line 6: This subtitle has no times"),
        ("00:00:01,000 --> 00:00:02,500\n", "", "Line 1: This subtitle has no times"),
        ("00:00:04,000", "00:00:02,000", "Line 7: The subtitle must end after it starts"),
        ("00:00:03,000", "00:00:00,500", "Line 7: The subtitle starts before the previous one"),
    ],
)
def test_invalid_cue_is_refused_with_a_specific_message(old, new, message):
    with pytest.raises(InvalidFileError, match=message):
        parse_lines(SRT.replace(old, new))


def test_plain_text_is_refused():
    with pytest.raises(InvalidFileError, match="There are no subtitles"):
        parse_lines("Fish and chips, please.")


def test_file_over_the_cue_limit_is_refused():
    with pytest.raises(InvalidFileError, match="at most 1,000 subtitles"):
        parse_lines("00:01.000 --> 00:02.000\nHello.\n\n" * 1001)
