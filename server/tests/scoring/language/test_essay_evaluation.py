import random
from pathlib import Path

import pytest

from benchmarks.language.train_sentence_order import shuffle_sentences
from speakbound.scoring.language.essay.evaluation import evaluate_essay
from speakbound.scoring.language.essay.exams import SCALE_BY_EXAM
from speakbound.scoring.language.essay.sentence_order import has_misordered_sentences
from speakbound.scoring.language.limits import MAX_TEXT_LENGTH
from speakbound.scoring.language.results import (
    EssayCheckKind,
    EssayExam,
    EssayStatus,
    EssayTask,
    EssayTaskType,
)

ESSAY_DIRECTORY = Path(__file__).parent / "essays"
STRONG_ESSAY = (ESSAY_DIRECTORY / "strong.txt").read_text(encoding="utf-8")
WEAK_ESSAY = (ESSAY_DIRECTORY / "weak.txt").read_text(encoding="utf-8")
PARAGRAPHS = STRONG_ESSAY.strip().split("\n\n")
PROMPT = (
    "Some people believe that public transport in cities should be free of charge in order to "
    "reduce traffic. To what extent do you agree or disagree?"
)
TASK = EssayTask(prompt=PROMPT)
UNRELATED_TASK = EssayTask(prompt="Should every child learn to play a musical instrument?")
STATUS_BY_UNSCORABLE_TEXT = {
    "": EssayStatus.TOO_SHORT,
    "I agree with this.": EssayStatus.TOO_SHORT,
    PROMPT: EssayStatus.TOO_SHORT,
    "Creo que los autobuses deberían ser gratuitos porque necesitamos ahorrar.": (
        EssayStatus.NOT_ENGLISH
    ),
}


def list_failed_checks(evaluation):
    return [check.kind for check in evaluation.checks if not check.is_passed]


def test_strong_essay_gets_a_high_band():
    assert evaluate_essay(STRONG_ESSAY, TASK).band_or_score >= 7.5


def test_strong_essay_passes_every_check():
    assert list_failed_checks(evaluate_essay(STRONG_ESSAY, TASK)) == []


def test_strong_essay_is_unchanged():
    assert evaluate_essay(STRONG_ESSAY, TASK).revision.rephrase == STRONG_ESSAY


def test_weak_essay_gets_a_low_band():
    assert 3.5 <= evaluate_essay(WEAK_ESSAY, TASK).band_or_score <= 5


def test_advice_quotes_the_essay():
    advice = evaluate_essay(WEAK_ESSAY, TASK).advice

    assert [item.quote.strip("…") in WEAK_ESSAY for item in advice] == [True, True, True]


@pytest.mark.parametrize(
    ("exam", "maximum_score"), [(EssayExam.IELTS, 9), (EssayExam.TOEFL, 5), (EssayExam.GRE, 6)]
)
def test_maximum_score_is_that_of_the_exam(exam, maximum_score):
    assert evaluate_essay(STRONG_ESSAY, EssayTask(exam)).maximum_score == maximum_score


@pytest.mark.parametrize("exam", EssayExam)
def test_range_contains_the_score_within_the_scale(exam):
    evaluation = evaluate_essay(STRONG_ESSAY, EssayTask(exam))

    assert (
        evaluation.score_range.low
        < evaluation.band_or_score
        <= evaluation.score_range.high
        <= evaluation.maximum_score
    )


@pytest.mark.parametrize(("score", "expected"), [(6.24, 6.0), (6.25, 6.5), (6.75, 7.0), (9.6, 9.0)])
def test_score_rounds_to_the_nearest_half(score, expected):
    assert SCALE_BY_EXAM[EssayExam.IELTS].round_score(score) == expected


def test_ielts_chart_description_has_the_task_achievement_criterion():
    evaluation = evaluate_essay(STRONG_ESSAY, EssayTask(task_type=EssayTaskType.CHART_DESCRIPTION))

    assert evaluation.criteria[0].name == "Task Achievement"


def test_fluent_essay_on_another_topic_is_off_topic():
    assert evaluate_essay(STRONG_ESSAY, UNRELATED_TASK).status == EssayStatus.OFF_TOPIC


def test_off_topic_essay_gets_a_low_band():
    assert evaluate_essay(STRONG_ESSAY, UNRELATED_TASK).band_or_score == 3


def test_shuffled_words_get_a_low_band():
    words = STRONG_ESSAY.split(" ")
    random.Random(0).shuffle(words)

    assert evaluate_essay(" ".join(words), TASK).band_or_score <= 3


def test_reversed_paragraphs_lower_the_band():
    evaluation = evaluate_essay("\n\n".join(reversed(PARAGRAPHS)), TASK)

    assert evaluation.band_or_score <= evaluate_essay(STRONG_ESSAY, TASK).band_or_score - 1


def test_shuffled_sentences_are_misordered():
    text = shuffle_sentences(STRONG_ESSAY, random.Random(0))

    assert has_misordered_sentences(text)


def test_weak_evidence_of_relevance_gives_no_relevance_check():
    task = EssayTask(prompt="Describe a time when you changed your mind.")

    checks = evaluate_essay(STRONG_ESSAY, task).checks

    assert EssayCheckKind.RELEVANCE not in [check.kind for check in checks]


def test_essay_about_its_prompt_passes_the_relevance_check():
    checks = evaluate_essay(STRONG_ESSAY, TASK).checks

    assert EssayCheckKind.RELEVANCE in [check.kind for check in checks if check.is_passed]


def test_repeated_paragraph_gets_a_low_band():
    assert evaluate_essay("\n\n".join([PARAGRAPHS[1]] * 5), TASK).band_or_score <= 3


def test_padding_does_not_raise_the_band():
    text = "\n\n".join(PARAGRAPHS[:3])

    padded = evaluate_essay(text + " very" * 150, TASK)

    assert padded.band_or_score <= evaluate_essay(text, TASK).band_or_score


def test_duplicating_an_essay_does_not_raise_its_language_score():
    duplicated = evaluate_essay(WEAK_ESSAY * 2, TASK)

    assert duplicated.language_score <= evaluate_essay(WEAK_ESSAY, TASK).language_score


def test_copied_prompt_does_not_count_toward_the_length():
    text = "\n\n".join([PROMPT, *PARAGRAPHS[:3]])
    task = EssayTask(prompt=PROMPT, minimum_words=len(text.split()))

    assert list_failed_checks(evaluate_essay(text, task)) == [
        EssayCheckKind.LENGTH,
        EssayCheckKind.COPIED_PROMPT,
    ]


def test_corrections_may_lengthen_an_essay_past_the_input_limit():
    text = f"{STRONG_ESSAY} I dont drive.".ljust(MAX_TEXT_LENGTH)

    assert evaluate_essay(text, TASK).status == EssayStatus.SCORED


def test_single_paragraph_fails_the_paragraphing_check():
    evaluation = evaluate_essay(" ".join(PARAGRAPHS), TASK)

    assert list_failed_checks(evaluation) == [EssayCheckKind.PARAGRAPHING]


def test_length_is_judged_against_the_minimum_of_the_task():
    text = "\n\n".join(PARAGRAPHS[:3])

    short_task_band = evaluate_essay(text, EssayTask(minimum_words=150)).band_or_score

    assert evaluate_essay(text, EssayTask(minimum_words=400)).band_or_score < short_task_band


@pytest.mark.parametrize(("text", "expected_status"), STATUS_BY_UNSCORABLE_TEXT.items())
def test_status_says_why_a_text_is_unscorable(text, expected_status):
    assert evaluate_essay(text, TASK).status == expected_status


@pytest.mark.parametrize("text", STATUS_BY_UNSCORABLE_TEXT)
def test_unscorable_text_gets_no_score(text):
    assert evaluate_essay(text, TASK).band_or_score is None
