"""Rasterises SVG fragments. Each distinct fragment is drawn once and then reused."""

import math
from dataclasses import dataclass
from functools import lru_cache
from io import BytesIO

from PIL import Image
from resvg_py import svg_to_bytes

from speakbound.config import SERVER_DIRECTORY

FONT_PATH = SERVER_DIRECTORY.parent / "src/assets/fonts/BricolageGrotesque-Bold.ttf"
FONT_FAMILY = "Bricolage Grotesque"
SPRITE_CACHE_SIZE = 1024
# A fragment may extend this many stage units from its origin.
MAX_EXTENT = 1120
# Bounds are measured on an image with one pixel for this many stage units.
MEASUREMENT_STEP = 8


@dataclass(frozen=True)
class Sprite:
    image: Image.Image
    # Pixels from the fragment's origin to the image's top left corner.
    left: int
    top: int


@lru_cache(SPRITE_CACHE_SIZE)
def create_sprite(scenery: str, fragment: str, zoom: float) -> Sprite | None:
    """Draw `fragment`, which may use the elements of `scenery`. Return None if it is empty."""
    radius = MAX_EXTENT // MEASUREMENT_STEP
    preview = _rasterize(
        scenery, fragment, 1 / MEASUREMENT_STEP, (-radius, -radius, radius, radius)
    )
    bounds = preview.getbbox()
    if bounds is None:
        return None
    left, top, right, bottom = (
        math.floor((edge + margin - radius) * MEASUREMENT_STEP * zoom)
        for edge, margin in zip(bounds, (-1, -1, 1, 1), strict=True)
    )
    return Sprite(_rasterize(scenery, fragment, zoom, (left, top, right, bottom)), left, top)


def _rasterize(
    scenery: str, fragment: str, scale: float, pixel_bounds: tuple[int, int, int, int]
) -> Image.Image:
    left, top, right, bottom = pixel_bounds
    svg = (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="{left} {top} {right - left} '
        f'{bottom - top}" stroke-linecap="round" stroke-linejoin="round" text-anchor="middle">'
        f'<defs>{scenery}</defs><g transform="scale({scale})">{fragment}</g></svg>'
    )
    png = svg_to_bytes(
        svg, skip_system_fonts=True, font_files=[str(FONT_PATH)], font_family=FONT_FAMILY
    )
    return Image.open(BytesIO(png)).convert("RGBA")
