"""Composes the frame of a scene at an instant from cached sprites."""

from bisect import bisect
from dataclasses import replace

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from PIL import Image

from speakbound.authoring.clips.pose import compute_pose, sample_sine
from speakbound.authoring.clips.scene import (
    ARTWORK_DIRECTORY,
    BACKGROUND_ID,
    STAGE_HEIGHT,
    STAGE_WIDTH,
    Camera,
    Facing,
    Motion,
    Scene,
)
from speakbound.authoring.clips.soundtrack import Soundtrack
from speakbound.authoring.clips.sprites import create_sprite
from speakbound.authoring.clips.timeline import ActorState, Timeline

# From back to front. Separate layers keep a moving mouth from redrawing the whole character.
CHARACTER_LAYERS = ("hair", "body", "head", "arms")
FLOAT_PERIOD_MS, FLOAT_DISTANCE = 2400, 5
SHAKE_PERIOD_MS, SHAKE_DISTANCE = 200, 3
# A spin advances in steps, so that its frames share cached sprites.
SPIN_STEP_MS, SPIN_STEP_DEGREES = 67, 15
FALL_DISTANCE = 135
FALL_UNITS_PER_MS = 0.15
# The hip drops by HIP_STEP_DISTANCE for each HIP_STEP_DEGREES of the stride angle.
HIP_STEP_DEGREES, HIP_STEP_DISTANCE = 8, 2

templates = Environment(
    loader=FileSystemLoader(ARTWORK_DIRECTORY),
    undefined=StrictUndefined,
    autoescape=True,
    auto_reload=False,
)


class FrameRenderer:
    def __init__(self, scene: Scene, soundtrack: Soundtrack) -> None:
        self._scene = scene
        self._soundtrack = soundtrack
        self._timelines = {
            name: Timeline(scene.document, name, soundtrack.beat_times_ms)
            for name in scene.document.actors
        }

    def render_frame(self, time_ms: int) -> Image.Image:
        beat_index = bisect(self._soundtrack.beat_times_ms, time_ms) - 1
        camera = self._scene.document.beats[beat_index].camera
        frame = Image.new("RGB", (STAGE_WIDTH, STAGE_HEIGHT))
        self._draw_layer(frame, f'<use href="#{BACKGROUND_ID}"/>', ActorState(), camera)
        for name, timeline in self._timelines.items():
            state = _apply_motion(timeline.get_state(time_ms), time_ms)
            if state.opacity > 0 and state.scale > 0:
                for layer in self._list_layers(name, state, time_ms):
                    self._draw_layer(frame, layer, state, camera)
        return frame

    def _list_layers(self, name: str, state: ActorState, time_ms: int) -> list[str]:
        appearance = self._scene.document.actors[name].appearance
        if appearance is None:
            return [f'<use href="#{name}"/>']
        pose = compute_pose(name, self._timelines[name], self._soundtrack, time_ms)
        context = {"appearance": appearance, "state": state, "pose": pose}
        # The templates' origin is the hip, which is lowest when the legs are furthest apart.
        hip_drop = abs(pose.stride_angle) // HIP_STEP_DEGREES * HIP_STEP_DISTANCE
        hip_y = hip_drop - appearance.leg_length
        return [
            f'<g transform="translate(0 {hip_y})">'
            f"{templates.get_template(f'{layer}.svg.jinja').render(context)}</g>"
            for layer in CHARACTER_LAYERS
        ]

    def _draw_layer(
        self, frame: Image.Image, layer: str, state: ActorState, camera: Camera
    ) -> None:
        scale_x = -state.scale if state.facing is Facing.LEFT else state.scale
        transform = f"rotate({state.rotation % 360:.0f}) scale({scale_x:.2f} {state.scale:.2f})"
        fragment = f'<g transform="{transform}">{layer}</g>'
        sprite = create_sprite(self._scene.scenery, fragment, camera.zoom)
        if sprite is None:
            return
        position = (
            _project(state.x, camera.x, camera.zoom, STAGE_WIDTH) + sprite.left,
            _project(state.y, camera.y, camera.zoom, STAGE_HEIGHT) + sprite.top,
        )
        mask = sprite.image
        if state.opacity < 1:
            mask = mask.getchannel("A").point(lambda alpha: round(alpha * state.opacity))
        frame.paste(sprite.image, position, mask)


def _project(coordinate: float, camera_center: float, zoom: float, stage_size: int) -> int:
    """Convert a stage coordinate to pixels, with the camera's view kept inside the stage."""
    view_size = stage_size / zoom
    view_start = min(max(camera_center - view_size / 2, 0), stage_size - view_size)
    return round((coordinate - view_start) * zoom)


def _apply_motion(state: ActorState, time_ms: int) -> ActorState:
    match state.motion:
        case Motion.FLOAT:
            return replace(state, y=state.y + sample_sine(time_ms, FLOAT_PERIOD_MS, FLOAT_DISTANCE))
        case Motion.SHAKE:
            return replace(state, x=state.x + sample_sine(time_ms, SHAKE_PERIOD_MS, SHAKE_DISTANCE))
        case Motion.SPIN:
            step_count = round(time_ms / SPIN_STEP_MS)
            return replace(state, rotation=state.rotation + step_count * SPIN_STEP_DEGREES)
        case Motion.FALL:
            return replace(state, y=state.y + time_ms * FALL_UNITS_PER_MS % FALL_DISTANCE)
        case Motion.NONE:
            return state
