"""Combines the measures into an exam score. A level is an unrounded value on the IELTS scale."""

from statistics import fmean

from speakbound.scoring.language.results import LanguageAssessment, RelevanceLevel
from speakbound.scoring.objective.scales import HALF_BAND, round_half_up
from speakbound.scoring.speech.curves import Curve, interpolate_curve
from speakbound.scoring.speech.results import BandEstimate, SpeakingExam, SpeakingTask

MAX_LEVEL = 9.0
MAX_TOEFL_SCORE = 4.0
LEVEL_BY_MEASURE: Curve = {0: 1.5, 35: 3.5, 58: 5, 75: 6.5, 90: 8, 100: 9}
# Follows the Listen and Repeat rubric, from "a few words" to "exact".
LEVEL_BY_TEXT_ACCURACY: Curve = {0: 1, 30: 2.3, 55: 3.1, 75: 4.8, 90: 6.6, 100: 9}
MAX_LEVEL_BY_LENGTH_SHARE: Curve = {0: 2, 0.25: 4, 0.5: 5.5, 0.75: 7, 1: MAX_LEVEL}
MAX_LEVEL_BY_RELEVANCE = {RelevanceLevel.OFF_TOPIC: 3.0, RelevanceLevel.PARTLY_ON_TOPIC: 6.5}
MAX_REPETITIVE_LEVEL = 3.5
# The measures of the words mean little when the words are hard to make out.
MAX_LEVELS_ABOVE_PRONUNCIATION = 1.5
# The grammar criterion is range and accuracy. Simple language has few errors to find, so the range
# of its vocabulary stands in for the range of its grammar.
MAX_GRAMMAR_LEVELS_ABOVE_VOCABULARY = 1.0
# Clear, fluent delivery cannot make up for simple or faulty language.
MAX_LEVELS_ABOVE_LANGUAGE = 1.0
# The two exams are linked through their CEFR levels, and the two TOEFL scales by ETS's concordance.
TOEFL_SCORE_BY_LEVEL: Curve = {1: 0, 2: 0.5, 3: 1.5, 4: 2.2, 5.5: 2.8, 7: 3.4, 8: 3.6, 9: 4}
TOEFL_BAND_BY_SCORE = {0: 1, 0.5: 1, 1: 1.5, 1.5: 2, 2: 2.5, 2.5: 3.5, 3: 4.5, 3.5: 5, 4: 6}

EXPECTED_WORDS_PER_SECOND = 1.2
DEFAULT_RESPONSE_SECONDS = 30
MIN_SAMPLE_LENGTH_SHARE = 0.7
# A shorter answer gives less evidence, so its range is twice as wide.
MIN_RELIABLE_WORD_COUNT = 100


def get_expected_word_count(task: SpeakingTask) -> int:
    if task.exam is None and task.sample_answer:
        # An interview's time limit is a maximum that the answer does not have to fill.
        return round(MIN_SAMPLE_LENGTH_SHARE * len(task.sample_answer.split()))
    return round(EXPECTED_WORDS_PER_SECOND * (task.response_seconds or DEFAULT_RESPONSE_SECONDS))


def estimate_answer_level(
    pronunciation: int, fluency: int, language: LanguageAssessment, task: SpeakingTask
) -> float:
    """Average the criteria equally, then cap a simple, short, repetitive or off-topic answer."""
    delivery_level = fmean([_convert_to_level(pronunciation), _convert_to_level(fluency)])
    language_level = _estimate_language_level(language)
    length_share = language.word_count / get_expected_word_count(task)
    limits = [
        language_level + MAX_LEVELS_ABOVE_LANGUAGE,
        interpolate_curve(MAX_LEVEL_BY_LENGTH_SHARE, length_share),
        _get_intelligibility_limit(pronunciation),
    ]
    if language.relevance:
        limits.append(MAX_LEVEL_BY_RELEVANCE.get(language.relevance.level, MAX_LEVEL))
    if language.is_repetitive:
        limits.append(MAX_REPETITIVE_LEVEL)
    return min(fmean([delivery_level, language_level]), *limits)


def estimate_reading_level(pronunciation: int, accuracy: int) -> float:
    return min(
        interpolate_curve(LEVEL_BY_TEXT_ACCURACY, accuracy),
        _get_intelligibility_limit(pronunciation),
    )


def convert_level_to_band(level: float, task: SpeakingTask, word_count: int) -> BandEstimate | None:
    if task.exam is None:
        return None
    margin = HALF_BAND
    if task.exam is SpeakingExam.IELTS:
        value, maximum, toefl_band = round_half_up(level, HALF_BAND), MAX_LEVEL, None
        if word_count < MIN_RELIABLE_WORD_COUNT:
            margin *= 2
    else:
        value = round_half_up(interpolate_curve(TOEFL_SCORE_BY_LEVEL, level), HALF_BAND)
        maximum = MAX_TOEFL_SCORE
        toefl_band = TOEFL_BAND_BY_SCORE[value]
    low, high = max(value - margin, 0), min(value + margin, maximum)
    return BandEstimate(task.exam, value, low, high, maximum, toefl_band)


def _convert_to_level(score: int) -> float:
    return interpolate_curve(LEVEL_BY_MEASURE, score)


def _estimate_language_level(language: LanguageAssessment) -> float:
    vocabulary_level = _convert_to_level(language.vocabulary_range)
    max_grammar_level = vocabulary_level + MAX_GRAMMAR_LEVELS_ABOVE_VOCABULARY
    grammar_level = min(_convert_to_level(language.grammar_accuracy), max_grammar_level)
    return fmean([vocabulary_level, grammar_level])


def _get_intelligibility_limit(pronunciation: int) -> float:
    return _convert_to_level(pronunciation) + MAX_LEVELS_ABOVE_PRONUNCIATION
