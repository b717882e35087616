import json

import pytest


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=list(map(str, arguments)))


def get_list_status(client):
    return client.get("/editor/items?status=draft").status_code


def test_grant_opens_the_editor_to_a_signed_in_account(run_command, create_client):
    client = create_client()

    run_command("editor", "grant", client.user.email.upper())

    assert get_list_status(client) == 200


def test_revoke_closes_the_editor_to_a_signed_in_account(run_command, editor):
    run_command("editor", "revoke", editor.user.email)

    assert get_list_status(editor) == 403


def test_grant_fails_for_an_unknown_email(run_command):
    result = run_command("editor", "grant", "nobody@example.com")

    assert (result.exit_code, result.stderr) == (
        1,
        "Error: No account has email=nobody@example.com\n",
    )


def test_profile_update_cannot_grant_the_flag(create_client):
    client = create_client()

    client.put("/profile", json={"goal": "ielts", "translationLang": "es", "isEditor": True})

    assert get_list_status(client) == 403


def test_parse_prints_the_cards_of_a_table(run_command, tmp_path):
    input_path = tmp_path / "deck.csv"
    input_path.write_text("word,definition\nscarce,Rare.")

    result = run_command("content", "parse", input_path)

    assert [card["word"] for card in json.loads(result.stdout)["cards"]] == ["scarce"]


def test_parse_prints_the_lines_of_a_subtitle_file(run_command, tmp_path):
    input_path = tmp_path / "clip.SRT"
    input_path.write_text("1\n00:00:01,000 --> 00:00:02,000\nHello.")

    result = run_command("content", "parse", input_path)

    assert [line["startMs"] for line in json.loads(result.stdout)["lines"]] == [1000]


def test_parse_failure_names_the_invalid_row(run_command, tmp_path):
    input_path = tmp_path / "deck.csv"
    input_path.write_text("word,definition\nscarce,")

    result = run_command("content", "parse", input_path)

    assert (result.exit_code, result.stderr) == (1, "Error: Row 2: Enter a definition.\n")
