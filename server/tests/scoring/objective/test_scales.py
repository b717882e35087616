import pytest

from speakbound.attempts.score_tables import get_section_scale
from speakbound.content.validation.item import SECTIONS_BY_EXAM
from speakbound.enums import Exam, Section, TaskType
from speakbound.scoring.objective.scales import (
    ScaledScore,
    TaskScore,
    find_next_score,
    score_overall,
    score_section,
)

EXAM_SECTIONS = [(exam, section) for exam in Exam for section in SECTIONS_BY_EXAM[exam]]


def build_scores(exam, values, maximum, bands=(None,) * 4):
    return {
        section: ScaledScore(value=value, minimum=0, maximum=maximum, band=band)
        for section, value, band in zip(SECTIONS_BY_EXAM[exam], values, bands, strict=True)
    }


@pytest.mark.parametrize(
    ("bands", "expected"), [([6.5, 6.5, 6, 6], 6.5), ([6.5, 6, 6, 6], 6.0), ([7.5, 7, 6.5, 6], 7.0)]
)
def test_ielts_overall_rounds_quarters_up(bands, expected):
    assert score_overall(Exam.IELTS, build_scores(Exam.IELTS, bands, 9)).value == expected


def test_toefl_overall_is_the_sum_with_the_mean_band():
    scores = build_scores(Exam.TOEFL, [25, 26, 27, 25], 30, bands=[5, 5.5, 5.5, 5])

    assert score_overall(Exam.TOEFL, scores) == ScaledScore(
        value=103, minimum=0, maximum=120, band=5.5
    )


def test_gre_overall_leaves_out_the_essay():
    scores = {
        Section.WRITING: ScaledScore(value=4, minimum=0, maximum=6, band=None),
        Section.VERBAL: ScaledScore(value=155, minimum=130, maximum=170, band=None),
        Section.QUANT: ScaledScore(value=162, minimum=130, maximum=170, band=None),
    }

    assert score_overall(Exam.GRE, scores) == ScaledScore(
        value=317, minimum=260, maximum=340, band=None
    )


@pytest.mark.parametrize(("section", "expected"), [(Section.LISTENING, 7.5), (Section.READING, 7)])
def test_ielts_raw_32_of_40(app, section, expected):
    assert score_section(get_section_scale(Exam.IELTS, section), 32, 40).value == expected


def test_toefl_section_rounds_a_half_up(app):
    assert score_section(get_section_scale(Exam.TOEFL, Section.READING), 15, 20).value == 23


def test_toefl_band_comes_from_the_raw_score(app):
    score = score_section(get_section_scale(Exam.TOEFL, Section.READING), 18, 35)

    assert (score.value, score.band) == (15, 4)


def test_toefl_writing_adds_sentence_marks_to_task_scores(app):
    tasks = [TaskScore(TaskType.EMAIL, 4), TaskScore(TaskType.ACADEMIC_DISCUSSION, 4)]

    assert score_section(get_section_scale(Exam.TOEFL, Section.WRITING), 6, 10, tasks).value == 21


def test_ielts_task_2_has_double_weight(app):
    tasks = [TaskScore(TaskType.CHART_DESCRIPTION, 5), TaskScore(TaskType.ESSAY, 8)]

    assert score_section(get_section_scale(Exam.IELTS, Section.WRITING), 0, 0, tasks).value == 7


def test_next_score_counts_the_marks_to_the_next_band(app):
    assert find_next_score(get_section_scale(Exam.IELTS, Section.LISTENING), 32, 40) == (8, 3)


def list_scaled_values(scale):
    return [score_section(scale, correct_count, 80).value for correct_count in range(81)]


@pytest.mark.parametrize(("exam", "section"), EXAM_SECTIONS)
def test_more_marks_never_lower_the_score(app, exam, section):
    values = list_scaled_values(get_section_scale(exam, section))

    assert values == sorted(values)


@pytest.mark.parametrize(("exam", "section"), EXAM_SECTIONS)
def test_scores_span_the_whole_scale(app, exam, section):
    scale = get_section_scale(exam, section)

    values = list_scaled_values(scale)

    assert (values[0], values[-1]) == (scale.minimum, scale.maximum)
