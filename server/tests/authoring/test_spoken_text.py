import pytest

from speakbound.authoring.audio_verification import compare_transcript
from speakbound.authoring.spoken_text import normalize_spoken_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,500 people", "one thousand five hundred people"),
        ("in 1995", "in nineteen ninety-five"),
        ("the 1960s", "the nineteen sixties"),
        ("£12.50", "twelve pounds fifty"),
        ("$2 million", "two million dollars"),
        ("35%", "thirty-five percent"),
        ("10–15 km", "ten to fifteen kilometers"),
        ("at 8:00", "at eight o'clock"),
        ("9.30 p.m. today", "nine thirty P M today"),
        ("on 21 July", "on the twenty-first of July"),
        ("July 21", "July twenty-first"),
        ("0161 496", "zero one six one, four nine six"),
        ("Dr. Lee has a PhD", "Doctor Lee has a P H D"),
        ("H-O-L-T", "H, O, L, T"),
        ("BS8", "B, S, eight"),
        ('the “café” — a "bar\\"', "the cafe, a bar"),
    ],
)
def test_text_is_rewritten_as_it_is_said(text, expected):
    assert normalize_spoken_text(text) == expected


def test_transcript_in_another_notation_has_no_error():
    comparison = compare_transcript(
        "The car park centre costs £15.", "the carpark center costs fifteen pounds"
    )

    assert comparison.error_count == 0


def test_misheard_word_is_listed():
    assert compare_transcript("It costs 15.", "It costs 50.").differences == [("fifteen", "fifty")]
