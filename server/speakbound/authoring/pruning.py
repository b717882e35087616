"""Finds the built media that can be deleted."""

import subprocess
from collections.abc import Iterable
from pathlib import Path

from speakbound.content.built_audio import get_manifest_path
from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.traversal import list_media_keys
from speakbound.media.storage import (
    get_content_media_directory,
    get_media_path,
    is_publishable_media,
)


class GitUnavailableError(Exception):
    """Git is missing, or the media directory is not in a checkout."""


def list_prunable_media(documents: Iterable[ItemDocument]) -> list[Path]:
    """Keep every tracked file: it may have been released, and old revisions still play it."""
    directory = get_content_media_directory()
    paths = {path for path in directory.rglob("*") if path.is_file()}
    return sorted(paths - _list_referenced_paths(documents) - _list_tracked_paths(directory))


def _list_referenced_paths(documents: Iterable[ItemDocument]) -> set[Path]:
    keys = {
        key
        for document in documents
        for key in list_media_keys(document)
        if is_publishable_media(key)
    }
    return set(map(get_media_path, keys)) | set(map(get_manifest_path, keys))


def _list_tracked_paths(directory: Path) -> set[Path]:
    try:
        output = subprocess.check_output(["git", "ls-files", "-z"], cwd=directory, text=True)
    except (OSError, subprocess.CalledProcessError) as error:
        raise GitUnavailableError(
            f"Git cannot list the tracked files of directory={directory}: {error}"
        ) from error
    return {directory / name for name in output.split("\0") if name}
