"""Text to speech with the flite and Festival programs. Samples are mono, at SAMPLE_RATE."""

import re
import shutil
import subprocess
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from speakbound.authoring.spoken_text import normalize_spoken_text
from speakbound.content.enums import Voice
from speakbound.scoring.speech.audio import SAMPLE_RATE, FloatArray, decode_audio

FESTIVAL_VOICE_COMMAND = "(voice_cmu_us_slt_arctic_hts)"
# This voice says "watcher" for "water".
FESTIVAL_RESPELLINGS = {"water": "wawder", "waters": "wawders"}
# Festival speaks the remaining voice, FEMALE_1.
FLITE_ARGUMENTS_BY_VOICE = {
    Voice.MALE_1: ["-voice", "rms"],
    Voice.MALE_2: ["-voice", "awb", "--setf", "duration_stretch=1.15"],
    # The same speaker as FEMALE_1, so a higher pitch tells them apart.
    Voice.FEMALE_2: [
        "-voice",
        "slt",
        "--setf",
        "duration_stretch=1.15",
        "--setf",
        "int_f0_target_mean=205",
    ],
}
MAX_LINE_SECONDS = 300
FRAME_LENGTH = SAMPLE_RATE // 100
# A frame more than 40 dB below the loudest one is silence.
SILENCE_RATIO = 0.01
TRIM_MARGIN_FRAMES = 4
# -20 dBFS over the frames that hold speech.
TARGET_RMS = 0.1


class SynthesisError(Exception):
    """A synthesiser is missing or failed, or a line has nothing to say."""


@dataclass(frozen=True)
class Utterance:
    text: str
    voice: Voice


def synthesize_utterances(utterances: Iterable[Utterance]) -> dict[Utterance, FloatArray]:
    """Return each line at the standard loudness, with no silence at either end.

    The lines of one call share Festival's half-second start-up.
    """
    with TemporaryDirectory() as directory:
        paths = {
            utterance: Path(directory, f"{index}.wav") for index, utterance in enumerate(utterances)
        }
        festival_commands = []
        for utterance, path in paths.items():
            # Normalised text has no quote or backslash, so it is safe in a Scheme string.
            text = normalize_spoken_text(utterance.text)
            if not any(map(str.isalpha, text)):
                raise SynthesisError(f"text={utterance.text!r} has no English words to speak")
            if arguments := FLITE_ARGUMENTS_BY_VOICE.get(utterance.voice):
                _run_program(["flite", *arguments, "-t", text, "-o", path.name], directory)
            else:
                text = re.sub("[A-Za-z]+", _respell_for_festival, text)
                festival_commands.append(
                    f'(utt.save.wave (SynthText "{text}") "{path.name}" \'riff)'
                )
        if festival_commands:
            script = "\n".join([FESTIVAL_VOICE_COMMAND, *festival_commands])
            Path(directory, "lines.scm").write_text(script)
            _run_program(["festival", "--batch", "lines.scm"], directory)
        return {
            utterance: _trim_and_level(decode_audio(path, MAX_LINE_SECONDS))
            for utterance, path in paths.items()
        }


def _respell_for_festival(word: re.Match[str]) -> str:
    return FESTIVAL_RESPELLINGS.get(word[0].lower(), word[0])


def _run_program(command: list[str], directory: str) -> None:
    if shutil.which(command[0]) is None:
        raise SynthesisError(f"program={command[0]} is not installed; see docs/content.md")
    process = subprocess.run(command, cwd=directory, capture_output=True, text=True, check=False)
    if process.returncode != 0:
        raise SynthesisError(
            f"program={command[0]} exited with status={process.returncode}: {process.stderr}"
        )


def _trim_and_level(samples: FloatArray) -> FloatArray:
    frames = samples[: len(samples) // FRAME_LENGTH * FRAME_LENGTH].reshape(-1, FRAME_LENGTH)
    levels = frames.std(axis=1)
    speech_indexes = np.flatnonzero(levels > levels.max() * SILENCE_RATIO)
    first_index = max(speech_indexes[0] - TRIM_MARGIN_FRAMES, 0)
    trimmed = frames[first_index : speech_indexes[-1] + 1 + TRIM_MARGIN_FRAMES].ravel()
    # tanh rounds off the few peaks that would otherwise clip.
    leveled: FloatArray = np.tanh(trimmed * (TARGET_RMS / frames[speech_indexes].std()))
    return leveled
