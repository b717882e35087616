import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from speakbound.content.documents.question import Solution
from speakbound.enums import QuestionType, TaskType
from speakbound.scoring.objective.responses import score_response
from tests.factories.content import ClozeQuestionFactory, QuestionFactory

A, B, C, D, E = range(5)


def build_choice_question(question_type, *answer_keys, **fields):
    solutions = [Solution(answer_key=answer_key) for answer_key in answer_keys]
    return QuestionFactory(type=question_type, solutions=solutions, **fields)


@pytest.mark.parametrize(
    ("accepted_text", "word_limit", "answer"),
    [
        ("library", 1, " Library "),
        ("library", 1, "library."),
        ("library", 1, "\u200flibrary"),
        ("(the) library", 2, "the  library"),
        ("(the) library", 2, "library"),
        ("glove(s)", 1, "gloves"),
        ("city centre", None, "city center"),
        ("colors", None, "colours"),
        ("driver's licence", None, "driver’s licence"),
        ("café", 1, "cafe"),
        ("bike|bicycle", None, "bicycle"),
        ("part-time", 1, "part-time"),
        ("part-time", 1, "part–time"),
        ("15", None, "fifteen"),
        ("15", None, "１５"),
        ("15", None, "١٥"),
        ("15", None, "१५"),
        ("three", 1, "3"),
        ("25", 1, "twenty five"),
        ("1500", None, "1,500"),
        ("1500", 1, "fifteen hundred"),
        ("2340", 1, "two thousand three hundred and forty"),
        ("second floor", 2, "2nd floor"),
        ("9.30 am", 1, "9:30 a.m."),
        ("9.30", 1, "nine thirty"),
        ("8:00", 1, "eight o'clock"),
        ("55%", 1, "55 per cent"),
        ("£12.50", 1, "12.5 pounds"),
        ("07700 900461", 1, "07700900461"),
        ("BS8 4TJ", 2, "bs84tj"),
    ],
)
def test_typed_answer_is_correct(accepted_text, word_limit, answer):
    question = ClozeQuestionFactory(accepted_text=accepted_text, word_limit=word_limit)

    assert score_response(question, blank_texts=[answer]) == [True]


@pytest.mark.parametrize(
    ("accepted_text", "word_limit", "answer"),
    [
        ("library", 1, "the library"),
        ("(the) library", 1, "the library"),
        ("library", None, "libary"),
        ("library", None, ""),
        ("lockers", None, "locker"),
        ("flour", None, "flor"),
        ("surprise", None, "surprize"),
        ("part-time", 2, "part time"),
        ("bike|bicycle", None, "bike|bicycle"),
        ("15", None, "fifty"),
        ("15", None, "1.5"),
        ("15", None, "-15"),
        ("5", None, ".5"),
        ("2.50", None, "250"),
        ("£15", None, "$15"),
        ("9 am", None, "9 pm"),
        ("21 July", None, "12 July"),
    ],
)
def test_typed_answer_is_wrong(accepted_text, word_limit, answer):
    question = ClozeQuestionFactory(accepted_text=accepted_text, word_limit=word_limit)

    assert score_response(question, blank_texts=[answer]) == [False]


@pytest.mark.parametrize(
    ("answer", "expected"),
    [
        ("July 21st", True),
        ("21st July", True),
        ("twenty-first July", True),
        ("21 Jul", True),
        ("the 21st of July", False),
    ],
)
def test_date_counts_as_one_word_plus_the_free_number(answer, expected):
    question = ClozeQuestionFactory(accepted_text="21 July", word_limit=1, allows_number=True)

    assert score_response(question, blank_texts=[answer]) == [expected]


def test_blank_without_an_answer_is_wrong():
    solutions = [Solution(accepted_text="snow"), Solution(accepted_text="grid")]
    question = ClozeQuestionFactory(solutions=solutions)

    assert score_response(question, blank_texts=["snow"]) == [True, False]


@pytest.mark.parametrize(("answer", "expected"), [("TEN", True), ("10", False)])
def test_missing_letters_are_compared_as_letters(answer, expected):
    question = ClozeQuestionFactory(task_type=TaskType.COMPLETE_THE_WORDS, accepted_text="ten")

    assert score_response(question, blank_texts=[answer]) == [expected]


@pytest.mark.parametrize(
    ("accepted_text", "blank_texts", "expected"),
    [
        ("2.5", ["2.50"], True),
        ("-0.5", ["−.5"], True),
        ("2.5", ["2,5"], True),
        ("2.5", ["٢٫٥"], True),
        ("1500", ["1,500"], True),
        ("1/2", ["2", "4"], True),
        ("1/2", ["2/4"], True),
        ("1/2", ["1", "0"], False),
        ("1", ["1", ""], False),
        ("1/3", ["0.333"], False),
        ("1000", ["1e3"], False),
        ("0", [], False),
    ],
)
def test_numeric_entry_is_compared_by_value(accepted_text, blank_texts, expected):
    question = ClozeQuestionFactory(type=QuestionType.NUMERIC, accepted_text=accepted_text)

    assert score_response(question, blank_texts=blank_texts) == [expected]


@pytest.mark.parametrize(
    ("choice", "expected_mark_count"), [([D, B], 2), ([D, E], 1), ([B, B], 1), ([A, B, C, D, E], 0)]
)
def test_choose_two_earns_a_mark_for_each_option(choice, expected_mark_count):
    question = build_choice_question(QuestionType.MULTI, [B], [D])

    assert sum(score_response(question, choice)) == expected_mark_count


@pytest.mark.parametrize(("choice", "expected"), [([D, B], True), ([B, E], False), ([B], False)])
def test_sentence_equivalence_is_all_or_nothing(choice, expected):
    question = build_choice_question(QuestionType.MULTI, [B, D])

    assert score_response(question, choice) == [expected]


@pytest.mark.parametrize(("choice", "expected"), [([0, 1, 0], True), ([0, 1, 1], False)])
def test_three_blank_text_completion_is_all_or_nothing(choice, expected):
    question = build_choice_question(QuestionType.BLANK_CHOICE, [0, 1, 0])

    assert score_response(question, choice) == [expected]


def test_matching_earns_a_mark_for_each_row():
    question = build_choice_question(QuestionType.BLANK_CHOICE, [C], [A], [B])

    assert score_response(question, [None, A]) == [False, True, False]


def test_selecting_every_option_of_a_single_choice_is_wrong():
    assert score_response(QuestionFactory(), [A, B, C, D]) == [False]


@pytest.mark.parametrize(
    ("choice", "expected"),
    [([0, 1, 2], True), ([2, 1, 0], True), ([1, 0, 2], False), ([0, 1, -1], False)],
)
def test_ordering_compares_the_words_of_the_tiles(choice, expected):
    question = build_choice_question(QuestionType.ORDERING, [0, 1, 2], options=["as", "soon", "as"])

    assert score_response(question, choice) == [expected]


@settings(derandomize=True, deadline=None, database=None)
@given(st.sampled_from([QuestionType.CLOZE, QuestionType.NUMERIC]), st.lists(st.text(), max_size=3))
def test_arbitrary_text_is_wrong(question_type, blank_texts):
    question = ClozeQuestionFactory(type=question_type, accepted_text="7193.25", word_limit=1)

    assert score_response(question, blank_texts=blank_texts) == [False]
