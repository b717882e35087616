"""A tone replaces the synthesisers, which running the tests does not require."""

import subprocess

import numpy as np
import pytest

from speakbound.authoring import audio_build
from speakbound.authoring.selection import require_selected_items
from speakbound.authoring.synthesis import SynthesisError, Utterance, synthesize_utterances
from speakbound.content.documents.question import RubricCriterion
from speakbound.content.documents.track import Track, TrackLine
from speakbound.content.documents.traversal import iterate_tracks
from speakbound.content.enums import ItemKind, Voice
from speakbound.media.storage import get_media_path
from speakbound.scoring.speech.audio import SAMPLE_RATE, decode_audio
from tests.factories.content import SpeakingQuestionFactory

TONE = (0.3 * np.sin(np.arange(SAMPLE_RATE) / 5)).astype(np.float32)


@pytest.fixture(autouse=True)
def spoken_texts(monkeypatch):
    texts = []

    def synthesize_tones(utterances):
        speech = dict.fromkeys(utterances, TONE)
        texts.extend(utterance.text for utterance in speech)
        return speech

    monkeypatch.setattr(audio_build, "synthesize_utterances", synthesize_tones)
    return texts


def build_recording(library, slug, *texts):
    audio = Track(lines=[TrackLine(text=text) for text in texts])
    path = library.write_item(slug, kind=ItemKind.AUDIO, audio=audio)
    library.run_command("media", "build", path)
    return require_selected_items([path])[0].document.audio


def run_git(library, *arguments):
    subprocess.run(["git", *arguments], cwd=library.directory, check=True, capture_output=True)


def find_last_line_sound_ms(track):
    samples = decode_audio(get_media_path(track.media_key), max_seconds=10)
    sound_ms = np.flatnonzero(abs(samples) > 0.1) * 1000 / SAMPLE_RATE
    return sound_ms[sound_ms > track.lines[-2].end_ms + 20]


def test_line_starts_before_its_first_sound(library):
    track = build_recording(library, "talk", "Hello.", "Goodbye.")

    lead_in_ms = find_last_line_sound_ms(track)[0] - track.lines[-1].start_ms

    assert lead_in_ms == pytest.approx(150, abs=10)


def test_line_ends_at_its_last_sound(library):
    track = build_recording(library, "talk", "Hello.", "Goodbye.")

    assert find_last_line_sound_ms(track)[-1] == pytest.approx(track.lines[-1].end_ms, abs=10)


def test_equal_scripts_are_built_once(library, spoken_texts):
    build_recording(library, "first", "Hello.")
    build_recording(library, "second", "Hello.")

    assert spoken_texts == ["Hello."]


def test_every_spoken_text_of_a_question_gets_audio(library):
    criterion = RubricCriterion(label="Sponsor", cues=["father"], follow_up="Who pays?")
    question = SpeakingQuestionFactory(
        prompt="Why?", sample_answer="Dr. Lee asked. I agreed.", rubric_criteria=[criterion]
    )
    path = library.write_item("interview", questions=[question])

    library.run_command("media", "build")

    tracks = [track for _, track in iterate_tracks(require_selected_items([path])[0].document)]
    scripts = [[line.text for line in track.lines] for track in tracks if track.media_key]
    assert scripts == [["Why?"], ["Dr. Lee asked.", "I agreed."], ["Who pays?"]]


def test_prune_deletes_only_the_files_of_replaced_scripts(library):
    run_git(library, "init")
    build_recording(library, "talk", "Old script.")
    audio_path = get_media_path(build_recording(library, "talk", "New script.").media_key)

    library.run_command("media", "prune")

    assert set(audio_path.parent.iterdir()) == {audio_path, audio_path.with_suffix(".json")}


def test_prune_keeps_a_replaced_file_that_git_tracks(library):
    run_git(library, "init")
    released_track = build_recording(library, "talk", "Old script.")
    run_git(library, "add", "media")
    build_recording(library, "talk", "New script.")

    library.run_command("media", "prune")

    assert get_media_path(released_track.media_key).is_file()


def test_prune_is_refused_outside_a_git_checkout(library):
    build_recording(library, "talk", "Hello.")

    assert "Git cannot list the tracked files" in library.run_command("media", "prune").stderr


def test_prune_deletes_nothing_while_a_file_is_unreadable(library):
    run_git(library, "init")
    track = build_recording(library, "talk", "Hello.")
    library.write_file("items/talk.yaml", "kind: [")

    library.run_command("media", "prune")

    assert get_media_path(track.media_key).is_file()


def test_verify_lists_a_line_that_the_audio_does_not_say(library):
    build_recording(library, "talk", "The library closes early.")

    assert "talk: The library closes early. |" in library.run_command("media", "verify").stdout


def test_missing_synthesiser_is_named(monkeypatch):
    monkeypatch.setenv("PATH", "")

    with pytest.raises(SynthesisError, match="program=flite is not installed"):
        synthesize_utterances([Utterance("Hello.", Voice.MALE_1)])
