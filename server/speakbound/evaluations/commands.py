"""Commands that run the scorers over a manifest."""

from dataclasses import dataclass, field
from pathlib import Path

from flask.cli import AppGroup
from marshmallow.validate import Length

from speakbound.config import get_config
from speakbound.enums import Goal
from speakbound.evaluations.manifests import manifest_argument, process_manifest
from speakbound.evaluations.prompts import SPEAKING_EXAMS
from speakbound.scoring.language.essay.evaluation import evaluate_essay
from speakbound.scoring.language.limits import MAX_TEXT_LENGTH
from speakbound.scoring.language.results import EssayExam, EssayTask
from speakbound.scoring.language.revision import revise_text
from speakbound.scoring.speech.errors import UnscorableRecordingError, UnsupportedTranscriptError
from speakbound.scoring.speech.evaluation import evaluate_recording
from speakbound.scoring.speech.preload import preload_speech_models
from speakbound.scoring.speech.results import SpeakingTask
from speakbound.serialization import JsonObject, dump_dataclass

speaking_commands = AppGroup("speaking", help="Score recordings.")
writing_commands = AppGroup("writing", help="Score and correct texts.")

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
    process_manifest(
        manifest_path,
        SpeakingManifestEntry,
        lambda entry: _evaluate_recording_entry(entry, manifest_path.parent),
    )


@writing_commands.command("evaluate")
@manifest_argument
def evaluate_essays(manifest_path: Path) -> None:
    """Score each line's text, with optional prompt and exam."""
    process_manifest(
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
    process_manifest(
        manifest_path, WritingManifestEntry, lambda entry: dump_dataclass(revise_text(entry.text))
    )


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
