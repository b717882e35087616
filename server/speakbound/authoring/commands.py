from pathlib import Path
from textwrap import shorten

import click
from flask.cli import AppGroup

from speakbound.authoring.audio_build import build_item_audio
from speakbound.authoring.pruning import GitUnavailableError, list_prunable_media
from speakbound.authoring.selection import (
    exit_on_problems,
    expand_paths,
    paths_argument,
    require_selected_items,
)
from speakbound.authoring.synthesis import SynthesisError
from speakbound.content.documents.traversal import iterate_tracks
from speakbound.content.errors import FileProblem, InvalidContentError
from speakbound.content.validation.paths import prefix_paths
from speakbound.content.validation.track import validate_script

LINE_PREVIEW_LENGTH = 40

media_commands = AppGroup("media", help="Build and check the media of the content library.")


@media_commands.command("build")
@paths_argument
def build_media(paths: tuple[Path, ...]) -> None:
    """Synthesise the missing audio of the items under PATHS, or of the whole library."""
    item_files = require_selected_items(paths)
    exit_on_problems(
        [
            FileProblem(item_file.path, error)
            for item_file in item_files
            for path, track in iterate_tracks(item_file.document)
            for error in prefix_paths(path, validate_script(track))
        ]
    )
    for item_file in item_files:
        try:
            manifests = build_item_audio(item_file.document)
        except SynthesisError as error:
            raise click.ClickException(f"{item_file.path}: {error}") from error
        if manifests:
            seconds = sum(manifest.duration_ms for manifest in manifests) / 1000
            click.echo(f"{item_file.slug}: track_count={len(manifests)} seconds={seconds:.0f}")


@media_commands.command("render")
@paths_argument
@click.option(
    "--storyboard-directory",
    type=click.Path(file_okay=False, path_type=Path),
    help="Write a still frame of each beat there instead of rendering the video.",
)
def render_media(paths: tuple[Path, ...], storyboard_directory: Path | None) -> None:
    """Render the scene files under PATHS as clips."""
    # Imported here because production does not install Pillow or resvg.
    from speakbound.authoring.clips.build import build_clip, write_storyboard

    if not paths:
        raise click.UsageError("PATHS must name at least one scene file or directory.")
    for path in expand_paths(paths):
        try:
            if storyboard_directory:
                soundtrack = write_storyboard(path, storyboard_directory)
            else:
                soundtrack = build_clip(path)
        except (InvalidContentError, SynthesisError) as error:
            raise click.ClickException(str(error)) from error
        click.echo(f"{path.stem}: seconds={soundtrack.duration_ms / 1000:.1f}")


@media_commands.command("verify")
@paths_argument
@click.option(
    "--min-error-rate", default=0.0, help="List only lines with a higher word error rate."
)
def verify_media(paths: tuple[Path, ...], min_error_rate: float) -> None:
    """Transcribe built audio and list the lines that differ from their script."""
    # Imported here so that the API process does not load the recogniser's runtime.
    from speakbound.authoring.audio_verification import verify_track

    tracks_by_key = {}
    for item_file in require_selected_items(paths):
        for path, track in iterate_tracks(item_file.document):
            if track.media_key is None:
                raise click.ClickException(f"{item_file.path}: {path} is not built")
            tracks_by_key[track.media_key] = (item_file.slug, track)

    word_count = error_count = 0
    for media_key, (slug, track) in tracks_by_key.items():
        for line in verify_track(media_key, track):
            word_count += line.word_count
            error_count += line.error_count
            if line.error_count > min_error_rate * line.word_count:
                changes = "; ".join(
                    f"{expected} -> {heard}" for expected, heard in line.differences
                )
                click.echo(f"{slug}: {shorten(line.text, LINE_PREVIEW_LENGTH)} | {changes}")
    click.echo(f"word_count={word_count} word_error_rate={error_count / (word_count or 1):.3f}")


@media_commands.command("prune")
@paths_argument
@click.option("--dry-run", is_flag=True, help="List the files without deleting them.")
def prune_media(paths: tuple[Path, ...], dry_run: bool) -> None:
    """Delete the media that Git does not track and no item in the library or in PATHS uses."""
    item_files = require_selected_items(()) + (require_selected_items(paths) if paths else [])
    try:
        prunable_paths = list_prunable_media(item_file.document for item_file in item_files)
    except GitUnavailableError as error:
        raise click.ClickException(str(error)) from error
    for path in prunable_paths:
        click.echo(path)
        if not dry_run:
            path.unlink()
