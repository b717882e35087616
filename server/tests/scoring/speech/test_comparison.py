import pytest

from speakbound.scoring.speech.comparison import Discrepancy, find_discrepancies
from speakbound.scoring.speech.tokens import tokenize_text


def compare_texts(expected, recognized):
    return find_discrepancies(tokenize_text(expected), tokenize_text(recognized))


@pytest.mark.parametrize(
    ("expected", "recognized"),
    [
        ("at 8:00", "at eight o'clock"),
        ("at 8:00", "at 8 o'clock"),
        ("at 7:30 a.m.", "at half past seven AM"),
        ("in 1998", "in nineteen ninety-eight"),
        ("the 21st floor", "the twenty first floor"),
        ("it costs $1,500", "it costs fifteen hundred dollars"),
        ("it costs $2 million", "it costs two million dollars"),
        ("about 2.5%", "about two point five percent"),
        ("three five one", "351"),
        ("I do not know", "I don’t know"),
        ("she's gone", "she has gone"),
        ("their colour", "there color"),
        ("a part-time café job", "A part time cafe job."),
        ("every one", "everyone"),
    ],
)
def test_texts_that_sound_alike_have_no_discrepancy(expected, recognized):
    assert compare_texts(expected, recognized) == []


def test_different_number_is_a_discrepancy():
    assert compare_texts("room 15", "room fifty") == [Discrepancy(range(1, 2), range(1, 2))]


def test_omitted_word_has_an_empty_recognized_range():
    assert compare_texts("a big dog", "a dog") == [Discrepancy(range(1, 2), range(1, 1))]
