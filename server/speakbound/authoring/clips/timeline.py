"""An actor's state at any instant, from the actions of a scene."""

import math
from dataclasses import dataclass, fields, replace

from speakbound.authoring.clips.scene import (
    Action,
    Direction,
    Facing,
    Gesture,
    Mood,
    Motion,
    SceneDocument,
)

INTERPOLATED_FIELDS = ("x", "y", "scale", "rotation", "opacity")


@dataclass(frozen=True)
class ActorState:
    x: float = 0
    y: float = 0
    scale: float = 1
    rotation: float = 0
    opacity: float = 1
    facing: Facing = Facing.RIGHT
    motion: Motion = Motion.NONE
    mood: Mood = Mood.NEUTRAL
    gesture: Gesture = Gesture.REST
    holds: str = ""
    is_walking: bool = False


class Timeline:
    def __init__(self, document: SceneDocument, name: str, beat_times_ms: list[int]) -> None:
        self._initial_state = _apply_direction(ActorState(), document.actors[name])
        timed_actions = [
            (start_ms + action.delay_seconds * 1000, action)
            for beat, start_ms in zip(document.beats, beat_times_ms, strict=False)
            for action in beat.actions
            if action.actor == name
        ]
        self._timed_actions = sorted(timed_actions, key=lambda pair: pair[0])

    def get_state(self, time_ms: int) -> ActorState:
        state = self._initial_state
        for start_ms, action in self._timed_actions:
            if start_ms <= time_ms:
                state = _apply_action(state, action, (time_ms - start_ms) / 1000 / action.seconds)
        return state


def _apply_direction(state: ActorState, direction: Direction) -> ActorState:
    values = {field.name: getattr(direction, field.name) for field in fields(Direction)}
    return replace(state, **{name: value for name, value in values.items() if value is not None})


def _apply_action(state: ActorState, action: Action, progress: float) -> ActorState:
    target = _apply_direction(state, action)
    if progress >= 1:
        return target
    eased_progress = (1 - math.cos(progress * math.pi)) / 2
    values = {
        name: getattr(state, name) + (getattr(target, name) - getattr(state, name)) * eased_progress
        for name in INTERPOLATED_FIELDS
    }
    is_walking = state.is_walking or (target.x != state.x and not action.is_carried)
    return replace(target, **values, is_walking=is_walking)
