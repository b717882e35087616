from dataclasses import replace

import pytest

from speakbound.scoring.language.assessment import assess_language
from speakbound.scoring.speech.band import convert_level_to_band, estimate_answer_level
from speakbound.scoring.speech.results import SpeakingExam, SpeakingTask

TASK = SpeakingTask(SpeakingExam.IELTS)


def estimate_level(delivery_score, vocabulary_range):
    language = replace(
        assess_language("It has no error."), word_count=100, vocabulary_range=vocabulary_range
    )
    return estimate_answer_level(delivery_score, delivery_score, language, TASK)


def test_perfect_delivery_does_not_lift_simple_language_to_a_high_level():
    assert estimate_level(delivery_score=100, vocabulary_range=50) <= 6


def test_wide_vocabulary_with_perfect_delivery_gets_a_high_level():
    assert estimate_level(delivery_score=100, vocabulary_range=85) >= 8


def test_weak_delivery_lowers_the_level_of_wide_vocabulary():
    assert estimate_level(delivery_score=45, vocabulary_range=85) <= 6


@pytest.mark.parametrize(("word_count", "expected_range"), [(60, (5, 7)), (200, (5.5, 6.5))])
def test_range_narrows_with_the_length_of_the_answer(word_count, expected_range):
    band = convert_level_to_band(6, TASK, word_count)

    assert (band.low, band.high) == expected_range
