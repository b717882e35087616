"""Walks an item document. Each element comes with its field path, as in `sections.0.parts.1`."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace

from speakbound.content.documents.item import ItemDocument, PartDocument, Passage, SectionDocument
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.documents.track import Track


@dataclass(frozen=True)
class LocatedPart:
    section_index: int
    part_index: int
    section: SectionDocument
    part: PartDocument

    @property
    def path(self) -> str:
        return f"sections.{self.section_index}.parts.{self.part_index}"


@dataclass(frozen=True)
class LocatedQuestion:
    path: str
    parent: LocatedPart
    question: QuestionDocument


def iterate_parts(document: ItemDocument) -> Iterator[LocatedPart]:
    for section_index, section in enumerate(document.sections):
        for part_index, part in enumerate(section.parts):
            yield LocatedPart(section_index, part_index, section, part)


def iterate_questions(document: ItemDocument) -> Iterator[LocatedQuestion]:
    for parent in iterate_parts(document):
        for index, question in enumerate(parent.part.questions):
            yield LocatedQuestion(f"{parent.path}.questions.{index}", parent, question)


def list_questions(document: ItemDocument) -> list[QuestionDocument]:
    return [located.question for located in iterate_questions(document)]


def iterate_passages(document: ItemDocument) -> Iterator[tuple[str, Passage]]:
    if document.passage:
        yield "passage", document.passage
    for located in iterate_parts(document):
        if located.part.passage:
            yield f"{located.path}.passage", located.part.passage


def iterate_tracks(document: ItemDocument) -> Iterator[tuple[str, Track]]:
    tracks_by_path = {"audio": document.audio, "video": document.video}
    for located_part in iterate_parts(document):
        tracks_by_path[f"{located_part.path}.audio"] = located_part.part.audio
    for located in iterate_questions(document):
        tracks_by_path[f"{located.path}.audio"] = located.question.audio
        tracks_by_path[f"{located.path}.sampleAudio"] = located.question.sample_audio
        for index, criterion in enumerate(located.question.rubric_criteria):
            path = f"{located.path}.rubricCriteria.{index}.followUpAudio"
            tracks_by_path[path] = criterion.follow_up_audio
    return ((path, track) for path, track in tracks_by_path.items() if track)


def list_media_keys(document: ItemDocument) -> list[str]:
    keys = [track.media_key for _, track in iterate_tracks(document)] + [document.thumbnail_key]
    return list(dict.fromkeys(filter(None, keys)))


def list_lexicon_keys(document: ItemDocument) -> list[str]:
    glosses = [key for _, passage in iterate_passages(document) for key in passage.glosses]
    return list(dict.fromkeys(document.words + glosses))


def map_parts(
    document: ItemDocument, transform: Callable[[PartDocument], PartDocument]
) -> ItemDocument:
    sections = [
        replace(section, parts=list(map(transform, section.parts))) for section in document.sections
    ]
    return replace(document, sections=sections)


def map_questions(
    document: ItemDocument, transform: Callable[[QuestionDocument], QuestionDocument]
) -> ItemDocument:
    return map_parts(
        document, lambda part: replace(part, questions=list(map(transform, part.questions)))
    )


def map_tracks(document: ItemDocument, transform: Callable[[Track], Track]) -> ItemDocument:
    def transform_track(track: Track | None) -> Track | None:
        return transform(track) if track else None

    def transform_question(question: QuestionDocument) -> QuestionDocument:
        return replace(
            question,
            audio=transform_track(question.audio),
            sample_audio=transform_track(question.sample_audio),
            rubric_criteria=[
                replace(criterion, follow_up_audio=transform_track(criterion.follow_up_audio))
                for criterion in question.rubric_criteria
            ],
        )

    document = replace(
        document, audio=transform_track(document.audio), video=transform_track(document.video)
    )
    document = map_parts(document, lambda part: replace(part, audio=transform_track(part.audio)))
    return map_questions(document, transform_question)
