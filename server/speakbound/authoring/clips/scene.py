"""A scene file: its actors, its lines and what happens during each of them."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import StrEnum, auto
from pathlib import Path
from xml.etree import ElementTree

from marshmallow.validate import Length, OneOf, Range

from speakbound.content.enums import Voice
from speakbound.content.errors import FileProblem, InvalidContentError
from speakbound.content.files import load_document, read_yaml
from speakbound.errors import FieldError

STAGE_WIDTH = 960
STAGE_HEIGHT = 540
BACKGROUND_ID = "background"
ARTWORK_DIRECTORY = Path(__file__).parent / "artwork"
HAIRSTYLES = ["short", "quiff", "curly", "afro", "bob", "long", "bun", "ponytail", "bald", "hijab"]
OUTFITS = ["tee", "sweater", "jacket", "coat", "apron", "dress"]
FACIAL_HAIR_STYLES = ["none", "beard", "moustache"]


class Mood(StrEnum):
    NEUTRAL = auto()
    HAPPY = auto()
    SAD = auto()
    EMBARRASSED = auto()
    SURPRISED = auto()
    ANNOYED = auto()
    TIRED = auto()
    ASLEEP = auto()


class Gesture(StrEnum):
    REST = auto()
    EXPLAIN = auto()
    HOLD = auto()
    POINT = auto()
    POINT_UP = auto()
    POINT_DOWN = auto()
    WAVE = auto()
    SHRUG = auto()
    CHEER = auto()
    THINK = auto()
    HANDS_ON_HIPS = auto()


class Facing(StrEnum):
    LEFT = auto()
    RIGHT = auto()


class Motion(StrEnum):
    NONE = auto()
    FLOAT = auto()
    SHAKE = auto()
    SPIN = auto()
    FALL = auto()


@dataclass(frozen=True, kw_only=True)
class Appearance:
    skin: str
    top: str
    bottom: str = "#2B3262"
    shoes: str = "#1B1D33"
    trim: str = "#FFFFFF"
    hair: str = "#2A1C18"
    hairstyle: str = field(default="short", metadata={"validate": OneOf(HAIRSTYLES)})
    outfit: str = field(default="sweater", metadata={"validate": OneOf(OUTFITS)})
    facial_hair: str = field(default="none", metadata={"validate": OneOf(FACIAL_HAIR_STYLES)})
    has_glasses: bool = False
    leg_length: int = 115
    # Ids of scenery elements. `head` and `torso` replace the human ones.
    head: str | None = None
    torso: str | None = None
    hat: str | None = None


@dataclass(frozen=True, kw_only=True)
class Direction:
    """Changes to an actor's state. A field that is None keeps its value."""

    x: float | None = None
    y: float | None = None
    scale: float | None = None
    rotation: float | None = None
    opacity: float | None = None
    facing: Facing | None = None
    motion: Motion | None = None
    mood: Mood | None = None
    gesture: Gesture | None = None
    # The id of the scenery element in a character's hand; the empty string removes it.
    holds: str | None = None


@dataclass(frozen=True, kw_only=True)
class Actor(Direction):
    """A character if it has an `appearance`; otherwise the scenery element of the same name."""

    voice: Voice | None = None
    appearance: Appearance | None = None


@dataclass(frozen=True, kw_only=True)
class Action(Direction):
    actor: str
    delay_seconds: float = 0
    seconds: float = field(default=0.4, metadata={"validate": Range(min=0.01)})
    # Set on a character that moves without walking.
    is_carried: bool = False


@dataclass(frozen=True, kw_only=True)
class Camera:
    x: float = STAGE_WIDTH / 2
    y: float = STAGE_HEIGHT / 2
    zoom: float = field(default=1, metadata={"validate": Range(min=1, max=3)})


@dataclass(frozen=True, kw_only=True)
class Beat:
    speaker: str = ""
    text: str = ""
    spoken_text: str | None = None
    pause_seconds: float = field(default=0, metadata={"validate": Range(min=0, max=30)})
    camera: Camera = field(default_factory=Camera)
    actions: list[Action] = field(default_factory=list)
    is_thumbnail: bool = False


@dataclass(frozen=True, kw_only=True)
class SceneDocument:
    # In drawing order, from back to front.
    actors: dict[str, Actor]
    beats: list[Beat] = field(metadata={"validate": Length(min=1, max=60)})


@dataclass(frozen=True)
class Scene:
    document: SceneDocument
    # SVG markup of the shared props and the scene's own scenery.
    scenery: str


def load_scene(path: Path) -> Scene:
    """Load the YAML file at `path` and the SVG file beside it. Raises InvalidContentError."""
    document = load_document(SceneDocument, read_yaml(path), path)
    scenery_path = path.with_suffix(".svg")
    try:
        scenery = "".join(
            svg_path.read_text("utf-8")
            for svg_path in (scenery_path, ARTWORK_DIRECTORY / "props.svg")
        )
        elements = ElementTree.fromstring(f"<defs>{scenery}</defs>").iter()
    except (OSError, ElementTree.ParseError) as error:
        problem = FileProblem(scenery_path, FieldError("", str(error)))
        raise InvalidContentError([problem]) from error
    element_ids = {element.get("id", "") for element in elements}
    if errors := list(_validate_references(document, element_ids)):
        raise InvalidContentError([FileProblem(path, error) for error in errors])
    return Scene(document, scenery)


def _validate_references(document: SceneDocument, element_ids: set[str]) -> Iterator[FieldError]:
    for path, element_id in _iterate_element_ids(document):
        if element_id and element_id not in element_ids:
            yield FieldError(path, f"The scenery has no element with id={element_id}.")
    for index, beat in enumerate(document.beats):
        if beat.text and not document.actors.get(beat.speaker, Actor()).voice:
            yield FieldError(f"beats.{index}.speaker", f"speaker={beat.speaker} has no voice.")
        for action in beat.actions:
            if action.actor not in document.actors:
                yield FieldError(f"beats.{index}.actions", f"actor={action.actor} is not declared.")
    if sum(beat.is_thumbnail for beat in document.beats) != 1:
        yield FieldError("beats", "Exactly one beat must set isThumbnail.")


def _iterate_element_ids(document: SceneDocument) -> Iterator[tuple[str, str | None]]:
    yield "", BACKGROUND_ID
    for name, actor in document.actors.items():
        appearance = actor.appearance
        ids = [appearance.head, appearance.torso, appearance.hat] if appearance else [name]
        yield from ((f"actors.{name}", element_id) for element_id in [*ids, actor.holds])
    for index, beat in enumerate(document.beats):
        yield from ((f"beats.{index}.actions", action.holds) for action in beat.actions)
