"""Commands that run the scorers over a JSON Lines manifest and print one JSON line per entry."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar, cast

import click
from flask.cli import AppGroup
from marshmallow import EXCLUDE, ValidationError
from marshmallow.validate import Length

from speakbound.config import get_config
from speakbound.enums import Goal
from speakbound.errors import flatten_validation_messages
from speakbound.evaluations.prompts import SPEAKING_EXAMS
from speakbound.scoring.language.essay.evaluation import evaluate_essay
from speakbound.scoring.language.limits import MAX_TEXT_LENGTH
from speakbound.scoring.language.results import EssayExam, EssayTask
from speakbound.scoring.language.revision import revise_text
from speakbound.scoring.speech.errors import UnscorableRecordingError, UnsupportedTranscriptError
from speakbound.scoring.speech.evaluation import evaluate_recording
from speakbound.scoring.speech.preload import preload_speech_models
from speakbound.scoring.speech.results import SpeakingTask
from speakbound.serialization import JsonObject, dump_dataclass, get_schema

T = TypeVar("T")

speaking_commands = AppGroup("speaking", help="Score recordings.")
writing_commands = AppGroup("writing", help="Score and correct texts.")
manifest_argument = click.argument(
    "manifest_path", type=click.Path(exists=True, dir_okay=False, path_type=Path)
)

UNSCORED_FIELDS: JsonObject = {
    "transcript": "",
    "pronunciation": None,
    "accuracy": None,
    "fluency": None,
    "bandOrScore": None,
    "flaggedWords": [],
    "rephrase": None,
}


@dataclass(frozen=True, kw_only=True)
class SpeakingManifestEntry:
    audio_path: str
    reference_text: str | None = None
    corrected_transcript: str | None = None
    prompt: str | None = None
    exam: Goal = Goal.IELTS


@dataclass(frozen=True, kw_only=True)
class WritingManifestEntry:
    text: str = field(metadata={"validate": Length(max=MAX_TEXT_LENGTH)})
    prompt: str | None = None
    exam: EssayExam = EssayExam.IELTS


@speaking_commands.command("evaluate")
@manifest_argument
def evaluate_recordings(manifest_path: Path) -> None:
    """Score each line's audioPath, with optional referenceText, prompt and exam."""
    preload_speech_models()
    _process_manifest(
        manifest_path,
        SpeakingManifestEntry,
        lambda entry: _evaluate_recording_entry(entry, manifest_path.parent),
    )


@writing_commands.command("evaluate")
@manifest_argument
def evaluate_essays(manifest_path: Path) -> None:
    """Score each line's text, with optional prompt and exam."""
    _process_manifest(
        manifest_path,
        WritingManifestEntry,
        lambda entry: dump_dataclass(
            evaluate_essay(entry.text, EssayTask(entry.exam, entry.prompt))
        ),
    )


@writing_commands.command("correct")
@manifest_argument
def correct_texts(manifest_path: Path) -> None:
    """Correct and rephrase each line's text."""
    _process_manifest(
        manifest_path, WritingManifestEntry, lambda entry: dump_dataclass(revise_text(entry.text))
    )


def _process_manifest(
    manifest_path: Path, entry_class: type[T], process_entry: Callable[[T], JsonObject]
) -> None:
    """An invalid line prints its error in place, so that output and input lines correspond."""
    errors = []
    for line_number, line in enumerate(manifest_path.read_bytes().splitlines(), start=1):
        if not line.strip():
            continue
        try:
            entry = get_schema(cast(type, entry_class)).load(_parse_line(line), unknown=EXCLUDE)
        except ValidationError as error:
            cause = next(flatten_validation_messages(error.messages))
            errors.append(
                ": ".join(filter(None, [f"line {line_number}", cause.path, cause.message]))
            )
            output: JsonObject = {"status": "invalid_input", "error": errors[-1]}
        else:
            output = process_entry(entry)
        click.echo(json.dumps(output))
    if errors:
        raise click.ClickException("\n".join(errors))


def _parse_line(line: bytes) -> JsonObject:
    try:
        values = json.loads(line)
    except ValueError as error:
        raise ValidationError(f"Not valid JSON: {error}") from error
    if not isinstance(values, dict):
        raise ValidationError("Not a JSON object.")
    if isinstance(values.get("exam"), str):
        values["exam"] = values["exam"].lower()
    # Speech corpora commonly name this field "audio".
    values.setdefault("audioPath", values.get("audio"))
    return {name: value for name, value in values.items() if value is not None}


def _evaluate_recording_entry(entry: SpeakingManifestEntry, base_directory: Path) -> JsonObject:
    try:
        feedback = evaluate_recording(
            base_directory / entry.audio_path,
            SpeakingTask(SPEAKING_EXAMS.get(entry.exam), entry.prompt, entry.reference_text),
            corrected_transcript=entry.corrected_transcript,
            model_directory=get_config().speech_model_directory,
        )
    except UnscorableRecordingError as error:
        message = str(error.__cause__ or error)
        return {"status": "unscorable", "reason": error.reason, "error": message, **UNSCORED_FIELDS}
    except UnsupportedTranscriptError as error:
        return {"status": "transcript_rejected", "error": str(error), **UNSCORED_FIELDS}
    return {
        "status": "done",
        "bandOrScore": feedback.band.value if feedback.band else None,
        "rephrase": feedback.revision.rephrase if feedback.revision else None,
        **dump_dataclass(feedback),
    }
