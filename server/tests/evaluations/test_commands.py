import json
import shutil

import pytest

from tests.speech_fixtures import COOKING_TEXT, LIBRARY_TEXT, SPEECH_DIRECTORY


@pytest.fixture
def run_command(migrated_app, tmp_path):
    """Return a function that gives a command's exit code and output lines for manifest lines."""
    shutil.copy(SPEECH_DIRECTORY / "cooking.m4a", tmp_path)

    def invoke_with_manifest(command, *entries):
        manifest_path = tmp_path / "manifest.jsonl"
        manifest_path.write_text("\n".join(map(json.dumps, entries)))
        result = migrated_app.test_cli_runner().invoke(args=[*command.split(), str(manifest_path)])
        return result.exit_code, [json.loads(line) for line in result.stdout.splitlines()]

    return invoke_with_manifest


def test_speaking_evaluate_reads_audio_relative_to_the_manifest(run_command):
    _, (output,) = run_command("speaking evaluate", {"audioPath": "cooking.m4a"})

    assert (output["status"], output["transcript"]) == ("done", COOKING_TEXT)


def test_exam_selects_the_scale_in_any_letter_case(run_command):
    _, (output,) = run_command("speaking evaluate", {"audioPath": "cooking.m4a", "exam": "TOEFL"})

    assert 0 < output["bandOrScore"] <= output["band"]["maximum"] == 4


@pytest.mark.parametrize(
    ("entry", "expected_reason"),
    [
        ({"audioPath": "cooking.m4a", "referenceText": LIBRARY_TEXT}, "different_text"),
        ({"audioPath": "missing.m4a"}, "unreadable_audio"),
    ],
)
def test_unscorable_recording_has_a_reason_instead_of_a_score(run_command, entry, expected_reason):
    _, (output,) = run_command("speaking evaluate", entry)

    assert (output["reason"], output["pronunciation"]) == (expected_reason, None)


def test_writing_correct_prints_the_corrected_text(run_command):
    _, (output,) = run_command("writing correct", {"text": "My brother have a car."})

    assert output["correctedText"] == "My brother has a car."


def test_writing_evaluate_reports_a_text_that_is_too_short(run_command):
    _, (output,) = run_command("writing evaluate", {"text": "I agree."})

    assert (output["status"], output["bandOrScore"]) == ("too_short", None)


def test_invalid_line_is_named(run_command):
    _, (output,) = run_command("writing correct", {})

    assert output["error"].startswith("line 1: text:")


def test_invalid_line_fails_the_command(run_command):
    exit_code, _ = run_command("writing correct", {}, {"text": "It works."})

    assert exit_code == 1


def test_invalid_line_does_not_stop_the_others(run_command):
    _, (_, output) = run_command("writing correct", {}, {"text": "It works."})

    assert output["correctedText"] == "It works."
