from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

import factory

from speakbound.content.documents.item import ItemDocument, PartDocument, SectionDocument
from speakbound.content.documents.lexicon import LexiconEntryDocument, Translations
from speakbound.content.documents.question import (
    BodyStyle,
    QuestionBody,
    QuestionDocument,
    Solution,
)
from speakbound.content.documents.track import Track, TrackLine
from speakbound.content.enums import ItemFormat, ItemKind, ItemStatus, PartOfSpeech
from speakbound.content.lexicon import store_lexicon_entries
from speakbound.content.models import ContentItem, LexiconEntry
from speakbound.content.revisions import publish_document, store_draft, withdraw_item
from speakbound.database import db
from speakbound.enums import Exam, QuestionType, Section, TaskType
from speakbound.media.storage import save_media

SECTIONS_BY_QUESTION_TYPE = {
    QuestionType.SPEAKING: Section.SPEAKING,
    QuestionType.ESSAY: Section.WRITING,
}


class QuestionFactory(factory.Factory):
    """A multiple-choice question whose correct option has index 1."""

    class Meta:
        model = QuestionDocument

    type = QuestionType.MCQ
    task_type = TaskType.MULTIPLE_CHOICE
    prompt = factory.Sequence(lambda index: f"Where does meeting {index} take place?")
    options = factory.List(["In the hall", "In the library", "In the laboratory", "Online"])
    solutions = factory.List([Solution(answer_key=[1], explanation="It moved to the library.")])


class ClozeQuestionFactory(QuestionFactory):
    class Params:
        accepted_text = "library"

    type = QuestionType.CLOZE
    task_type = TaskType.SENTENCE_COMPLETION
    options = factory.List([])
    body = QuestionBody(style=BodyStyle.TEXT, lines=["Answer: {{1}}"])
    solutions = factory.LazyAttribute(
        lambda question: [Solution(accepted_text=question.accepted_text, explanation="As stated.")]
    )


class SpeakingQuestionFactory(QuestionFactory):
    type = QuestionType.SPEAKING
    task_type = TaskType.FAMILIAR_TOPIC
    prompt = "What do you like about your home town?"
    options = factory.List([])
    solutions = factory.List([])
    resp_sec = 45
    sample_answer = "I like the river, because I can walk along it every evening."


class EssayQuestionFactory(QuestionFactory):
    type = QuestionType.ESSAY
    task_type = TaskType.ESSAY
    prompt = "Should public transport be free?"
    options = factory.List([])
    solutions = factory.List([])
    sample_answer = "Free public transport would reduce traffic, but somebody has to pay for it."


class ItemDocumentFactory(factory.Factory):
    """An IELTS topical test. `questions` fills its one part; `sections` replaces that."""

    class Meta:
        model = ItemDocument

    class Params:
        questions = factory.LazyAttribute(
            lambda item: (
                [QuestionFactory()] if item.kind in (ItemKind.TEST, ItemKind.TUTORIAL) else []
            )
        )

    kind = ItemKind.TEST
    format = factory.LazyAttribute(
        lambda item: ItemFormat.TOPICAL if item.kind is ItemKind.TEST else None
    )
    exam = factory.LazyAttribute(lambda item: Exam.IELTS if item.kind is ItemKind.TEST else None)
    interview_type = None
    title = factory.Sequence(lambda index: f"Item {index}")
    description = "A short item."

    @factory.lazy_attribute
    def section(self):
        if self.interview_type:
            return Section.INTERVIEW
        if self.kind in (ItemKind.DECK, ItemKind.CLIP, ItemKind.TUTORIAL):
            return Section.VOCABULARY
        question_type = self.questions[0].type if self.questions else None
        objective_section = Section.VERBAL if self.exam is Exam.GRE else Section.READING
        return SECTIONS_BY_QUESTION_TYPE.get(question_type, objective_section)

    @factory.lazy_attribute
    def sections(self):
        return [build_section(self.section, self.questions)] if self.questions else []


class ContentItemFactory(ItemDocumentFactory):
    """Stores the document without validating it. Questions are at `item.revision.questions`."""

    @classmethod
    def _create(cls, model_class, status=ItemStatus.PUBLISHED, published_at=None, **fields):
        item = ContentItem(id=uuid4())
        if status is ItemStatus.DRAFT:
            store_draft(item, model_class(**fields))
        else:
            publish_document(item, model_class(**fields), published_at or datetime.now(UTC))
        if status is ItemStatus.RETIRED:
            withdraw_item(item)
        db.session.commit()
        return item


class LexiconEntryDocumentFactory(factory.Factory):
    class Meta:
        model = LexiconEntryDocument

    word = factory.Sequence(lambda index: f"word{index}")
    key = factory.LazyAttribute(
        lambda entry: f"{entry.word.replace(' ', '-')}-{entry.part_of_speech}"
    )
    part_of_speech = PartOfSpeech.NOUN
    definition = "A thing that a test names."
    examples = factory.LazyAttribute(
        lambda entry: [f"Is that a {entry.word}?\nYes.", f"The {entry.word} is here."]
    )
    translations = Translations(zh="词", hi="शब्द", es="palabra", ar="كلمة", ko="단어")


class LexiconEntryFactory(LexiconEntryDocumentFactory):
    @classmethod
    def _create(cls, model_class, **fields):
        store_lexicon_entries([model_class(**fields)], is_edit=False)
        db.session.commit()
        return db.session.get_one(LexiconEntry, fields["key"])


def build_section(section, questions, duration_seconds=None, **part_fields):
    part = PartDocument(questions=questions, **part_fields)
    return SectionDocument(section=section, duration_seconds=duration_seconds, parts=[part])


def create_track(*texts, extension="m4a"):
    """Store a ten-byte file, and return a track with one second for each of `texts`."""
    media_key = f"uploads/{uuid4()}.{extension}"
    save_media(media_key, BytesIO(b"0123456789"))
    lines = [
        TrackLine(text=text, start_ms=index * 1000, end_ms=(index + 1) * 1000)
        for index, text in enumerate(texts)
    ]
    return Track(lines=lines, media_key=media_key, duration_ms=len(texts) * 1000)
