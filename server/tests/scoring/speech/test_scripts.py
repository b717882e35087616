import numpy as np
import pytest

from speakbound.scoring.speech.audio import SAMPLE_RATE
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.scripts import align_lines, transcribe_lines
from tests.speech_fixtures import COOKING_TEXT, LIBRARY_TEXT, create_silence, load_speech


@pytest.fixture(scope="module")
def samples():
    return np.concatenate([load_speech("library"), load_speech("cooking")])


@pytest.fixture(scope="module")
def second_onset_ms():
    onset_index = len(load_speech("library")) + np.argmax(np.abs(load_speech("cooking")) > 0.05)
    return 1000 * onset_index / SAMPLE_RATE


def test_transcription_has_a_line_for_each_sentence():
    lines = transcribe_lines(load_speech("cooking"))

    assert [line.text.split()[-1] for line in lines] == ["home.", "restaurant."]


def test_silence_has_no_lines():
    assert transcribe_lines(create_silence(3)) == []


def test_lines_do_not_overlap(samples):
    first, second = align_lines(samples, [LIBRARY_TEXT, COOKING_TEXT])

    assert first.end_ms <= second.start_ms


def test_line_starts_just_before_its_first_word(samples, second_onset_ms):
    _, second = align_lines(samples, [LIBRARY_TEXT, COOKING_TEXT])

    assert second_onset_ms - 400 < second.start_ms < second_onset_ms


def test_line_includes_a_two_letter_last_word():
    samples = load_speech("library")

    (shorter,) = align_lines(samples, ["The library opens at eight o'clock, and I don't want to"])
    (longer,) = align_lines(samples, ["The library opens at eight o'clock, and I don't want to be"])

    assert longer.end_ms > shorter.end_ms


def test_unscripted_introduction_is_not_part_of_the_first_line(samples, second_onset_ms):
    (line,) = align_lines(samples, [COOKING_TEXT])

    assert line.start_ms > second_onset_ms - 400


def test_unspoken_line_keeps_the_times_increasing(samples):
    lines = align_lines(samples, [LIBRARY_TEXT, "♪", COOKING_TEXT])

    times = [time for line in lines for time in (line.start_ms, line.end_ms)]
    assert times == sorted(times)


def test_script_of_another_recording_is_refused():
    with pytest.raises(UnsupportedTranscriptError):
        align_lines(load_speech("library"), [COOKING_TEXT])
