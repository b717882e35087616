import json
from pathlib import Path

import click
from flask.cli import AppGroup

from speakbound.authoring.answer_sheet import check_answers, read_answer_sheet
from speakbound.authoring.counts import count_library
from speakbound.authoring.quality.library import validate_library
from speakbound.authoring.question_sheet import format_question_sheet
from speakbound.authoring.selection import exit_on_problems, paths_argument, require_selected_items
from speakbound.content.errors import InvalidContentError
from speakbound.content.importing import import_content
from speakbound.content.publishing import publish_due_items
from speakbound.editor.errors import InvalidFileError
from speakbound.editor.imports.decks import parse_deck
from speakbound.editor.imports.subtitles import parse_subtitles
from speakbound.serialization import dump_dataclass

SUBTITLE_SUFFIXES = {".srt", ".vtt", ".webvtt"}

content_commands = AppGroup("content", help="Check and import the content library.")


@content_commands.command("import")
def import_library() -> None:
    """Load the content directory into the database. Editors' changes are kept."""
    try:
        report = import_content()
    except InvalidContentError as error:
        raise click.ClickException(f"Nothing was imported.\n{error}") from error
    publish_due_items()
    click.echo(json.dumps(dump_dataclass(report)))


@content_commands.command("validate")
@paths_argument
def validate_content(paths: tuple[Path, ...]) -> None:
    """Check the files under PATHS, or the whole library with its media."""
    report = validate_library(paths)
    click.echo(
        json.dumps(
            {"itemCount": report.item_count, "optionBias": dump_dataclass(report.option_bias)}
        )
    )
    exit_on_problems(report.problems)


@content_commands.command("count")
@paths_argument
def count_content(paths: tuple[Path, ...]) -> None:
    """Print the size of the library, or of the items under PATHS."""
    documents = [item_file.document for item_file in require_selected_items(paths)]
    click.echo(json.dumps(dump_dataclass(count_library(documents))))


@content_commands.command("parse")
@click.argument("input_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def parse_import_file(input_path: Path) -> None:
    """Print the cards of a CSV, TSV or XLSX deck, or the lines of an SRT or WebVTT file."""
    is_subtitle_file = input_path.suffix.lower() in SUBTITLE_SUFFIXES
    try:
        with input_path.open("rb") as file:
            result = parse_subtitles(file) if is_subtitle_file else parse_deck(file)
    except InvalidFileError as error:
        raise click.ClickException(str(error)) from error
    click.echo(json.dumps(dump_dataclass(result), ensure_ascii=False))


@content_commands.command("print-questions")
@paths_argument
def print_questions(paths: tuple[Path, ...]) -> None:
    """Print the objective questions under PATHS without their keys."""
    for item_file in require_selected_items(paths):
        if lines := list(format_question_sheet(item_file.document)):
            click.echo("\n".join([f"# {item_file.slug}", *lines, ""]))


@content_commands.command("check-answers")
@click.argument("answers_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@paths_argument
def check_answer_sheet(answers_path: Path, paths: tuple[Path, ...]) -> None:
    """Score the answers in ANSWERS_PATH, to items of the library or under PATHS."""
    try:
        answers_by_slug = read_answer_sheet(answers_path)
    except ValueError as error:
        raise click.ClickException(str(error)) from error
    documents = {item_file.slug: item_file.document for item_file in require_selected_items(paths)}
    if unknown_slugs := sorted(answers_by_slug.keys() - documents.keys()):
        raise click.ClickException(f"No item file is named {', '.join(unknown_slugs)}")

    mark_count = disagreement_count = 0
    for slug, answers in answers_by_slug.items():
        check = check_answers(documents[slug], answers)
        mark_count += check.mark_count
        disagreement_count += len(check.disagreements)
        for disagreement in check.disagreements:
            click.echo(f"{slug} {disagreement}")
    click.echo(json.dumps({"markCount": mark_count, "disagreementCount": disagreement_count}))
    if disagreement_count:
        raise click.exceptions.Exit(1)
