"""A tone replaces the synthesisers, which running the tests does not require."""

import numpy as np
import pytest

from speakbound.authoring import audio_build
from speakbound.authoring.selection import require_selected_items
from speakbound.authoring.synthesis import SynthesisError, synthesize_line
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


def test_line_times_enclose_each_line_and_start_before_its_first_sound(library):
    track = build_recording(library, "talk", "Hello.", "Goodbye.")

    samples = decode_audio(get_media_path(track.media_key), max_seconds=10)
    sound_ms = np.flatnonzero(abs(samples) > 0.1) * 1000 / SAMPLE_RATE
    second_line_ms = sound_ms[sound_ms > track.lines[0].end_ms + 20]
    assert second_line_ms[0] - track.lines[1].start_ms == pytest.approx(150, abs=10)
    assert second_line_ms[-1] == pytest.approx(track.lines[1].end_ms, abs=10)


def test_equal_scripts_are_built_once(library, spoken_texts):
    build_recording(library, "first", "Hello.")
    build_recording(library, "second", "Hello.")

    assert spoken_texts == ["Hello."]


def test_prompt_sample_answer_and_follow_up_get_audio(library):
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
    build_recording(library, "talk", "Old script.")
    audio_path = get_media_path(build_recording(library, "talk", "New script.").media_key)

    library.run_command("media", "prune")

    assert set(audio_path.parent.iterdir()) == {audio_path, audio_path.with_suffix(".json")}


def test_prune_deletes_nothing_while_a_file_is_unreadable(library):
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
        synthesize_line("Hello.", Voice.MALE_1)
