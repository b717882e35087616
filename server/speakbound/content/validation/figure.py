from collections.abc import Iterator

from speakbound.content.documents.figure import Figure, FigureType, Shape, ShapeType
from speakbound.errors import FieldError

COORDINATE_COUNTS = {
    ShapeType.RECTANGLE: 4,
    ShapeType.CIRCLE: 3,
    ShapeType.TEXT: 2,
    ShapeType.MARKER: 2,
}
MIN_POINT_COUNTS = {ShapeType.POLYGON: 3, ShapeType.LINE: 2, ShapeType.ARROW: 2}


def validate_figure(figure: Figure) -> Iterator[FieldError]:
    if figure.type is FigureType.DRAWING:
        yield from _validate_drawing(figure)
        return
    if not figure.categories:
        yield FieldError("categories", "Add at least one category.")
    if not figure.series:
        yield FieldError("series", "Add at least one series.")
    for index, series in enumerate(figure.series):
        if len(series.values) != len(figure.categories):
            message = f"Give one value for each of the {len(figure.categories)} categories."
            yield FieldError(f"series.{index}.values", message)


def _validate_drawing(figure: Figure) -> Iterator[FieldError]:
    if not figure.description.strip():
        yield FieldError("description", "Describe the drawing for screen readers.")
    if not figure.shapes:
        yield FieldError("shapes", "Add at least one shape.")
    for index, shape in enumerate(figure.shapes):
        if message := _check_coordinates(shape):
            yield FieldError(f"shapes.{index}.coordinates", message)


def _check_coordinates(shape: Shape) -> str | None:
    count = len(shape.coordinates)
    if expected_count := COORDINATE_COUNTS.get(shape.type):
        return f"Give {expected_count} numbers, not {count}." if count != expected_count else None
    if count % 2 or count < 2 * MIN_POINT_COUNTS[shape.type]:
        return f"Give at least {MIN_POINT_COUNTS[shape.type]} x, y pairs."
    return None
