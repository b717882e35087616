"""The entry point of the speech scorer: from a recording to its feedback."""

from pathlib import Path

from speakbound.scoring.speech.audio import (
    SAMPLES_PER_MS,
    AudioTooLongError,
    FloatArray,
    UnreadableAudioError,
    decode_audio,
)
from speakbound.scoring.speech.errors import UnscorableRecordingError
from speakbound.scoring.speech.feedback import FeedbackBuilder
from speakbound.scoring.speech.limits import MAX_RECORDING_SECONDS, MAX_SPOKEN_TEXT_LENGTH
from speakbound.scoring.speech.networks import load_networks
from speakbound.scoring.speech.recognition import recognize_segments
from speakbound.scoring.speech.recording_faults import find_recording_fault
from speakbound.scoring.speech.results import SpeakingFeedback, SpeakingTask, UnscorableReason
from speakbound.scoring.speech.transcription import build_transcription


def evaluate_recording(
    audio_path: Path,
    task: SpeakingTask,
    corrected_transcript: str | None = None,
    model_directory: Path | None = None,
) -> SpeakingFeedback:
    """Decode `audio_path` and pass it to `evaluate_samples`."""
    try:
        samples = decode_audio(audio_path, MAX_RECORDING_SECONDS)
    except UnreadableAudioError as error:
        raise UnscorableRecordingError(UnscorableReason.UNREADABLE_AUDIO) from error
    except AudioTooLongError as error:
        raise UnscorableRecordingError(UnscorableReason.TOO_LONG) from error
    return evaluate_samples(samples, task, corrected_transcript, model_directory)


def evaluate_samples(
    samples: FloatArray,
    task: SpeakingTask,
    corrected_transcript: str | None = None,
    model_directory: Path | None = None,
) -> SpeakingFeedback:
    """Raises UnscorableRecordingError, or UnsupportedTranscriptError for a refused correction."""
    if len(task.reference_text or corrected_transcript or "") > MAX_SPOKEN_TEXT_LENGTH:
        raise UnscorableRecordingError(UnscorableReason.TOO_LONG)
    segments = list(recognize_segments(samples, model_directory))
    if not segments:
        raise UnscorableRecordingError(UnscorableReason.SILENCE)
    networks = load_networks()
    transcription = build_transcription(segments, networks)
    if all(token.is_filler for token in transcription.tokens):
        raise UnscorableRecordingError(UnscorableReason.NO_SPEECH)

    duration_ms, fault = len(samples) // SAMPLES_PER_MS, find_recording_fault(samples)
    builder = FeedbackBuilder(task, transcription, duration_ms, fault, networks)
    if task.reference_text:
        return builder.score_reading(task.reference_text)
    if corrected_transcript:
        return builder.score_corrected_answer(corrected_transcript)
    return builder.score_recognized_answer()
