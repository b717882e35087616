from dataclasses import dataclass, field
from enum import StrEnum, auto


class FigureType(StrEnum):
    BAR = auto()
    LINE = auto()
    PIE = auto()
    TABLE = auto()
    DRAWING = auto()


class ShapeType(StrEnum):
    RECTANGLE = auto()
    CIRCLE = auto()
    POLYGON = auto()
    LINE = auto()
    ARROW = auto()
    TEXT = auto()
    MARKER = auto()


class ShapeFill(StrEnum):
    NONE = auto()
    NEUTRAL = auto()
    GREEN = auto()
    BLUE = auto()
    ORANGE = auto()


@dataclass(frozen=True, kw_only=True)
class Shape:
    """One element of a drawing, on a canvas 100 units wide with its origin at the top left."""

    type: ShapeType
    # rectangle: x, y, width, height. circle: x, y, radius. Other types: x, y pairs.
    coordinates: list[float]
    label: str = ""
    fill: ShapeFill = ShapeFill.NONE
    is_dashed: bool = False


@dataclass(frozen=True, kw_only=True)
class Series:
    name: str
    values: list[float]


@dataclass(frozen=True, kw_only=True)
class Figure:
    """A chart or table of `series` by `categories`, or a drawing of `shapes`."""

    type: FigureType
    title: str = ""
    # Read by screen readers in place of the picture.
    description: str = ""
    unit: str = ""
    categories: list[str] = field(default_factory=list)
    series: list[Series] = field(default_factory=list)
    height: int = 70
    shapes: list[Shape] = field(default_factory=list)
