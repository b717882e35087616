from dataclasses import replace
from io import BytesIO

import pytest

from speakbound.content.documents.figure import Figure, FigureType, Series, Shape, ShapeType
from speakbound.content.documents.item import Passage
from speakbound.content.documents.lexicon import Translations
from speakbound.content.documents.question import Blank, BodyStyle, QuestionBody, Solution
from speakbound.content.documents.track import Track, TrackLine
from speakbound.content.enums import ItemKind
from speakbound.content.validation.item import validate_item
from speakbound.content.validation.lexicon import validate_lexicon_entry
from speakbound.enums import Exam, QuestionType, Section
from speakbound.media.storage import save_media
from tests.factories.content import (
    ClozeQuestionFactory,
    EssayQuestionFactory,
    ItemDocumentFactory,
    LexiconEntryDocumentFactory,
    QuestionFactory,
    SpeakingQuestionFactory,
    build_section,
    create_track,
)

PASSAGE = Passage(paragraphs=["Two canals meet in the town.", "The locksmith lives there."])
LEXICON = {f"{word}-noun": LexiconEntryDocumentFactory(word=word) for word in ["canal", "lock"]}
TWO_BLANKS = QuestionBody(style=BodyStyle.TEXT, lines=["{{1}} {{2}}"])
SHORT_SERIES = Figure(
    type=FigureType.BAR, categories=["May", "June"], series=[Series(name="Rain", values=[3])]
)
CIRCLE_WITHOUT_RADIUS = Figure(
    type=FigureType.DRAWING,
    description="A pond.",
    shapes=[Shape(type=ShapeType.CIRCLE, coordinates=[5, 5])],
)


def list_error_paths(**fields):
    return [error.path for error in validate_item(ItemDocumentFactory(**fields), LEXICON)]


@pytest.mark.parametrize(
    ("question", "expected_path"),
    [
        (QuestionFactory(prompt=" "), "prompt"),
        (QuestionFactory(options=["Yes", "Yes"]), "options.1"),
        (QuestionFactory(solutions=[]), "solutions"),
        (QuestionFactory(solutions=[Solution(answer_key=[4])]), "solutions.0.answerKey"),
        (
            QuestionFactory(solutions=[Solution(answer_key=[0], evidence="town. The")]),
            "solutions.0.evidence",
        ),
        (QuestionFactory(type=QuestionType.MULTI, selection_count=2), "selectionCount"),
        (
            QuestionFactory(type=QuestionType.BLANK_CHOICE, blanks=[Blank()], body=TWO_BLANKS),
            "blanks",
        ),
        (QuestionFactory(type=QuestionType.ORDERING, body=TWO_BLANKS), "solutions.0.answerKey"),
        (QuestionFactory(figure=SHORT_SERIES), "figure.series.0.values"),
        (QuestionFactory(figure=CIRCLE_WITHOUT_RADIUS), "figure.shapes.0.coordinates"),
        (ClozeQuestionFactory(body=TWO_BLANKS), "solutions"),
        (ClozeQuestionFactory(body=replace(TWO_BLANKS, lines=["{{2}}"])), "body"),
        (
            ClozeQuestionFactory(accepted_text="(the) town", word_limit=1),
            "solutions.0.acceptedText",
        ),
        (
            ClozeQuestionFactory(type=QuestionType.NUMERIC, accepted_text="1/0"),
            "solutions.0.acceptedText",
        ),
        (EssayQuestionFactory(), "type"),
    ],
)
def test_invalid_question_is_reported_at_its_field(question, expected_path):
    section = build_section(Section.READING, [question], passage=PASSAGE)

    assert list_error_paths(sections=[section]) == [
        f"sections.0.parts.0.questions.0.{expected_path}"
    ]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"title": ""}, "title"),
        ({"title": "x" * 121}, "title"),
        ({"exam": None}, "exam"),
        ({"format": None}, "format"),
        ({"exam": Exam.GRE, "section": Section.LISTENING}, "sections.0.section"),
        ({"questions": []}, "sections"),
        (
            {"questions": [SpeakingQuestionFactory(resp_sec=None)]},
            "sections.0.parts.0.questions.0.respSec",
        ),
        ({"kind": ItemKind.AUDIO}, "audio"),
        ({"kind": ItemKind.DECK}, "words"),
        ({"words": ["unknown-noun"]}, "words.0"),
        ({"words": ["canal-noun", "canal-noun"]}, "words.1"),
        ({"audio": Track(lines=[TrackLine(text="Not built.")])}, "audio.mediaKey"),
    ],
)
def test_invalid_item_is_reported_at_its_field(fields, expected_path):
    assert list_error_paths(**fields) == [expected_path]


def test_gloss_must_occur_as_a_whole_word_in_any_inflection():
    passage = replace(PASSAGE, glosses=["canal-noun", "lock-noun"])

    assert list_error_paths(kind=ItemKind.PASSAGE, passage=passage) == ["passage.glosses.1"]


def test_uploaded_track_needs_line_times(app):
    audio = replace(create_track(), lines=[TrackLine(text="Hello.")])

    assert list_error_paths(audio=audio) == ["audio.lines.0.startMs"]


def test_learner_recording_cannot_be_published(app):
    save_media("recordings/learner/answer.m4a", BytesIO(b"audio"))

    assert list_error_paths(audio=Track(media_key="recordings/learner/answer.m4a")) == [
        "audio.mediaKey"
    ]


def test_translation_must_use_the_script_of_its_language():
    translations = Translations(zh="DNA序列", hi="nahar", es="canal", ar="قناة", ko="운하 運河")

    errors = validate_lexicon_entry(LexiconEntryDocumentFactory(translations=translations))

    assert [error.path for error in errors] == ["translations.hi", "translations.ko"]
