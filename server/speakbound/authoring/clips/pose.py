"""A character's joints and face. Values are quantised so that frames share cached sprites."""

import math
from bisect import bisect
from dataclasses import dataclass
from statistics import fmean
from zlib import crc32

from speakbound.authoring.clips.scene import Gesture
from speakbound.authoring.clips.soundtrack import Soundtrack
from speakbound.authoring.clips.timeline import ActorState, Timeline

# Upper arm and forearm of the rear arm, then of the leading arm. Degrees from straight down,
# positive in the direction that the character faces.
ARM_ANGLES_BY_GESTURE = {
    Gesture.REST: (-14, -4, 14, 8),
    Gesture.EXPLAIN: (-14, -4, 24, 104),
    Gesture.HOLD: (-14, -4, 28, 96),
    Gesture.POINT: (-14, -4, 76, 92),
    Gesture.POINT_UP: (-14, -4, 96, 140),
    Gesture.POINT_DOWN: (-14, -4, 44, 60),
    Gesture.WAVE: (-14, -4, 80, 152),
    Gesture.SHRUG: (-28, -112, 28, 112),
    Gesture.CHEER: (-112, -156, 112, 156),
    Gesture.THINK: (-14, -4, 32, 228),
    Gesture.HANDS_ON_HIPS: (-44, 40, 44, -40),
}
# Arm angles are the mean over these earlier instants, which eases one gesture into the next.
SMOOTHING_OFFSETS_MS = (0, 80, 160, 240)
MOUTH_LEVEL_THRESHOLDS = (0.025, 0.08, 0.135)
STRIDE_PERIOD_MS = 667
STRIDE_DEGREES = 22
WAVE_PERIOD_MS = 533
WAVE_DEGREES = 36
SPEECH_PERIOD_MS = 1600
SPEECH_FOREARM_DEGREES = 10
SPEECH_NOD_DEGREES = 2.4
ARM_STEP_DEGREES = 4
LEADING_FOREARM_INDEX = 3
BLINK_PERIOD_MS = 3400
BLINK_MS = 130


@dataclass(frozen=True)
class Pose:
    arm_angles: list[int]
    stride_angle: int
    head_angle: int
    # From 0 (closed) to 3.
    mouth_opening: int
    is_blinking: bool


def sample_sine(time_ms: int, period_ms: int, amplitude: float) -> float:
    return amplitude * math.sin(2 * math.pi * time_ms / period_ms)


def compute_pose(name: str, timeline: Timeline, soundtrack: Soundtrack, time_ms: int) -> Pose:
    level = soundtrack.measure_level(name, time_ms)
    angle_samples = [
        _compute_arm_angles(
            timeline.get_state(time_ms - offset_ms),
            time_ms - offset_ms,
            is_speaking=soundtrack.measure_level(name, time_ms - offset_ms) is not None,
        )
        for offset_ms in SMOOTHING_OFFSETS_MS
    ]
    is_walking = timeline.get_state(time_ms).is_walking
    nod_degrees = 0 if level is None else SPEECH_NOD_DEGREES
    return Pose(
        arm_angles=[
            ARM_STEP_DEGREES * round(fmean(angles) / ARM_STEP_DEGREES)
            for angles in zip(*angle_samples, strict=True)
        ],
        stride_angle=round(sample_sine(time_ms, STRIDE_PERIOD_MS, STRIDE_DEGREES * is_walking)),
        head_angle=round(sample_sine(time_ms, SPEECH_PERIOD_MS, nod_degrees)),
        mouth_opening=bisect(MOUTH_LEVEL_THRESHOLDS, level or 0),
        # The name's checksum offsets the phase, so that characters do not blink together.
        is_blinking=(time_ms + crc32(name.encode())) % BLINK_PERIOD_MS < BLINK_MS,
    )


def _compute_arm_angles(state: ActorState, time_ms: int, *, is_speaking: bool) -> list[float]:
    gesture = state.gesture
    offsets = [0.0, 0.0, 0.0, 0.0]
    if gesture is Gesture.WAVE:
        offsets[LEADING_FOREARM_INDEX] = sample_sine(time_ms, WAVE_PERIOD_MS, WAVE_DEGREES)
    elif gesture is Gesture.REST and state.is_walking:
        swing = sample_sine(time_ms, STRIDE_PERIOD_MS, STRIDE_DEGREES)
        offsets = [-swing, -swing, swing, swing]
    elif is_speaking and gesture not in (Gesture.THINK, Gesture.HANDS_ON_HIPS):
        gesture = Gesture.EXPLAIN if gesture is Gesture.REST and not state.holds else gesture
        offsets[LEADING_FOREARM_INDEX] = sample_sine(
            time_ms, SPEECH_PERIOD_MS, SPEECH_FOREARM_DEGREES
        )
    return [sum(pair) for pair in zip(ARM_ANGLES_BY_GESTURE[gesture], offsets, strict=True)]
