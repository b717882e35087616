"""Links scripts to the audio that `flask media build` made from them.

A built file is named after a hash of its script, so a YAML file never names it.
"""

import json
import re
from dataclasses import dataclass, replace
from hashlib import sha256
from pathlib import Path

from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.documents.track import Track, TrackLine
from speakbound.content.documents.traversal import map_questions
from speakbound.content.enums import Voice
from speakbound.enums import QuestionType, TaskType
from speakbound.media.storage import CONTENT_KEY_PREFIX, get_media_path

BUILT_AUDIO_KEY_PREFIX = f"{CONTENT_KEY_PREFIX}audio/"
DIGEST_LENGTH = 20
# The clearest voice, and three times as fast to synthesise as the next clearest.
DEFAULT_VOICE = Voice.MALE_1
SPOKEN_PROMPT_TASK_TYPES = {
    TaskType.DISCUSSION,
    TaskType.FAMILIAR_TOPIC,
    TaskType.INTERVIEW_QUESTION,
    TaskType.TAKE_AN_INTERVIEW,
}
# The full stop of an initial or a title ends no sentence.
SENTENCE_BOUNDARY_PATTERN = re.compile(
    r"(?<=[.!?])(?<!\b[A-Z]\.)(?<!\b(?:Dr|Mr|Ms|St)\.)(?<!Mrs\.)(?<!Prof\.) (?=[A-Z“\"])"
)


@dataclass(frozen=True)
class AudioManifest:
    """The JSON file beside a built audio file. It is written last, so it marks a complete build."""

    duration_ms: int
    # The start and end of each line.
    line_times_ms: list[list[int]]
    waveform: list[int]


def get_voice(track: Track, line: TrackLine) -> Voice:
    return track.voices.get(line.speaker, DEFAULT_VOICE)


def get_built_audio_key(track: Track) -> str:
    script = [
        [get_voice(track, line), line.spoken_text or line.text, line.pause_after_seconds]
        for line in track.lines
    ]
    digest = sha256(json.dumps(script).encode()).hexdigest()[:DIGEST_LENGTH]
    return f"{BUILT_AUDIO_KEY_PREFIX}{digest}.m4a"


def get_manifest_path(audio_key: str) -> Path:
    return get_media_path(audio_key).with_suffix(".json")


def is_built_audio(track: Track) -> bool:
    return (track.media_key or "").startswith(BUILT_AUDIO_KEY_PREFIX)


def attach_built_audio(track: Track) -> Track:
    """Give a track that is only a script its file and line times, if it has been built."""
    if track.media_key:
        return track
    audio_key = get_built_audio_key(track)
    manifest_path = get_manifest_path(audio_key)
    if not manifest_path.is_file():
        return track
    manifest = AudioManifest(**json.loads(manifest_path.read_bytes()))
    lines = [
        replace(line, start_ms=start_ms, end_ms=end_ms)
        for line, (start_ms, end_ms) in zip(track.lines, manifest.line_times_ms, strict=True)
    ]
    return replace(
        track,
        lines=lines,
        media_key=audio_key,
        duration_ms=manifest.duration_ms,
        waveform=manifest.waveform,
    )


def add_spoken_tracks(document: ItemDocument) -> ItemDocument:
    """Add a script for each spoken prompt, sentence to repeat, sample answer and follow-up."""
    return map_questions(document, _add_question_tracks)


def remove_outdated_tracks(document: ItemDocument) -> ItemDocument:
    """Remove the tracks of `add_spoken_tracks` whose text an editor has since changed."""
    return map_questions(document, _remove_outdated_question_tracks)


def _add_question_tracks(question: QuestionDocument) -> QuestionDocument:
    if question.type is not QuestionType.SPEAKING:
        return question
    return replace(
        question,
        audio=question.audio or _create_track(_get_spoken_prompt(question)),
        sample_audio=question.sample_audio or _create_track(_get_spoken_sample(question)),
        rubric_criteria=[
            replace(
                criterion,
                follow_up_audio=criterion.follow_up_audio or _create_track(criterion.follow_up),
            )
            for criterion in question.rubric_criteria
        ],
    )


def _remove_outdated_question_tracks(question: QuestionDocument) -> QuestionDocument:
    if question.type is not QuestionType.SPEAKING:
        return question
    return replace(
        question,
        audio=_keep_current_track(question.audio, _get_spoken_prompt(question)),
        sample_audio=_keep_current_track(question.sample_audio, _get_spoken_sample(question)),
        rubric_criteria=[
            replace(
                criterion,
                follow_up_audio=_keep_current_track(criterion.follow_up_audio, criterion.follow_up),
            )
            for criterion in question.rubric_criteria
        ],
    )


def _get_spoken_prompt(question: QuestionDocument) -> str | None:
    if question.task_type is TaskType.LISTEN_AND_REPEAT:
        return question.reference_text
    return question.prompt if question.task_type in SPOKEN_PROMPT_TASK_TYPES else None


def _get_spoken_sample(question: QuestionDocument) -> str | None:
    return question.sample_answer or question.reference_text


def _create_track(text: str | None) -> Track | None:
    if not text:
        return None
    sentences = SENTENCE_BOUNDARY_PATTERN.split(" ".join(text.split()))
    return Track(lines=[TrackLine(text=sentence) for sentence in sentences])


def _keep_current_track(track: Track | None, text: str | None) -> Track | None:
    if track is None or text is None or track.voices or not is_built_audio(track):
        return track
    spoken_words = " ".join(line.text for line in track.lines).split()
    return track if spoken_words == text.split() else None
