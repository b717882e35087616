import json
from collections import Counter

import pytest

from speakbound.authoring.selection import load_selected_items
from speakbound.content.documents.item import Passage
from speakbound.content.documents.measures import get_sample_group
from speakbound.content.documents.question import RubricCriterion, Solution
from speakbound.content.documents.track import Track, TrackLine
from speakbound.content.enums import ItemFormat, ItemKind
from speakbound.enums import Section
from tests.factories.content import (
    ClozeQuestionFactory,
    EssayQuestionFactory,
    LexiconEntryDocumentFactory,
    QuestionFactory,
    SpeakingQuestionFactory,
    build_section,
)

PASSAGE = Passage(paragraphs=["The meeting moved to the library."])
UNBUILT_TRACK = Track(lines=[TrackLine(text="Hi.")])
SPONSOR_CRITERION = RubricCriterion(label="Sponsor", cues=["scholarship"], follow_up="Who pays?")


def list_problems(library, *paths):
    return library.run_command("content", "validate", *paths).stderr


def test_committed_library_is_valid(app):
    result = app.test_cli_runner().invoke(args=["content", "validate"], catch_exceptions=False)

    assert result.exit_code == 0, result.stderr


def test_committed_library_has_one_free_sample_in_each_group(app):
    with app.app_context():
        items = [item_file.document for item_file in load_selected_items([]).files]

    sample_counts = Counter(get_sample_group(item) for item in items if item.is_free_sample)

    assert sample_counts == {get_sample_group(item): 1 for item in items if item.section}


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"format": ItemFormat.SECTIONAL}, "The exam has 40 questions in reading, not 1."),
        ({"format": ItemFormat.SECTIONAL}, "The exam has 2150 to 2750 words in reading, not 0."),
        ({"authored_on": None}, "authoredOn: Give either"),
        (
            {"questions": [QuestionFactory(solutions=[Solution(answer_key=[0])])]},
            "Explain the answer.",
        ),
        (
            {"sections": [build_section(Section.READING, [QuestionFactory()], passage=PASSAGE)]},
            "evidence: Quote the passage",
        ),
        ({"questions": [EssayQuestionFactory(sample_answer=None)]}, "Add a sample answer."),
        ({"questions": [EssayQuestionFactory(min_word_count=250)]}, "Write at least 250 words"),
        (
            {"questions": [SpeakingQuestionFactory(rubric_criteria=[SPONSOR_CRITERION])]},
            "No cue of the criterion “Sponsor”",
        ),
        ({"passage": Passage(paragraphs=["word " * 200])}, "passage.glosses: Gloss"),
    ],
)
def test_incomplete_draft_is_reported(library, fields, expected_message):
    assert expected_message in list_problems(library, library.write_item("draft", **fields))


def test_card_needs_two_examples(library):
    library.write_lexicon(LexiconEntryDocumentFactory(word="canal", examples=[]))
    library.write_item("deck", kind=ItemKind.DECK, words=["canal-noun"])

    assert "canal-noun needs 2 examples" in list_problems(library)


def test_lexicon_key_in_two_files_is_reported(library):
    for name in ("first", "second"):
        library.write_lexicon(LexiconEntryDocumentFactory(word="canal"), name=name)

    assert "second.yaml: canal-noun.key: Also defined in" in list_problems(library)


def test_question_in_two_tests_is_reported(library):
    question = QuestionFactory()
    library.write_item("first", questions=[question])
    library.write_item("second", questions=[question])

    assert "Duplicates sections.0.parts.0.questions.0 of first." in list_problems(library)


def test_second_free_sample_of_a_group_is_reported(library):
    library.write_item("first", is_free_sample=True)
    library.write_item("second", is_free_sample=True)

    assert "first is already the free sample of ielts reading." in list_problems(library)


@pytest.mark.parametrize(
    "expected_message", ["Option index 2 is correct in 100%", "longest option is correct in 100%"]
)
def test_guessable_answer_keys_are_reported(library, expected_message):
    solutions = [Solution(answer_key=[2], explanation="As stated.")]
    library.write_item("test", questions=QuestionFactory.build_batch(100, solutions=solutions))

    assert expected_message in list_problems(library)


def test_unbuilt_audio_is_no_problem_in_a_selected_file(library):
    path = library.write_item("talk", kind=ItemKind.AUDIO, audio=UNBUILT_TRACK)

    assert list_problems(library, path) == ""


def test_unbuilt_audio_is_a_problem_in_the_whole_library(library):
    library.write_item("talk", kind=ItemKind.AUDIO, audio=UNBUILT_TRACK)

    assert "audio.mediaKey" in list_problems(library)


def test_draft_finds_its_source_beside_it(library):
    library.write_item("text", subdirectory="drafts", kind=ItemKind.PASSAGE, passage=PASSAGE)
    question = QuestionFactory(
        solutions=[Solution(answer_key=[1], explanation="Stated.", evidence="the library")]
    )
    section = build_section(Section.READING, [question], source="text")

    path = library.write_item("test", subdirectory="drafts", sections=[section])

    assert list_problems(library, path) == ""


def test_count_takes_each_mark_as_a_question(library):
    cloze = ClozeQuestionFactory(solutions=[Solution(accepted_text="snow")] * 3)
    library.write_item("test", questions=[cloze, QuestionFactory()])

    assert json.loads(library.run_command("content", "count").stdout)["questionCount"] == 4


def test_printed_questions_have_no_keys(library):
    path = library.write_item(
        "test",
        questions=[
            QuestionFactory(prompt="Where?"),
            ClozeQuestionFactory(prompt="What?", word_limit=2),
        ],
    )

    assert library.run_command("content", "print-questions", path).stdout.split("\n")[2:-2] == [
        "1. Where? <letter>",
        "  A) In the hall B) In the library C) In the laboratory D) Online",
        "2. What? <text per blank, at most 2 words>",
        "  Answer: {{1}}",
    ]


def test_check_answers_lists_each_disagreement(library):
    library.write_item(
        "test", questions=[QuestionFactory(), ClozeQuestionFactory(accepted_text="9.30")]
    )
    answers_path = library.write_file("answers.yaml", "test:\n  1: C\n  2: 9:30")

    disagreement, summary = library.run_command(
        "content", "check-answers", answers_path
    ).stdout.splitlines()

    assert "answered ['C'], key B" in disagreement
    assert json.loads(summary) == {"markCount": 2, "disagreementCount": 1}
