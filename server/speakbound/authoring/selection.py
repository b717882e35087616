"""The PATH arguments that the authoring commands share."""

from collections.abc import Sequence
from pathlib import Path

import click

from speakbound.content.errors import FileProblem
from speakbound.content.files import ItemFile, LoadedItems, list_item_paths, load_item_files

paths_argument = click.argument(
    "paths", nargs=-1, type=click.Path(exists=True, resolve_path=True, path_type=Path)
)


def expand_paths(paths: Sequence[Path]) -> list[Path]:
    """Replace each directory with the YAML files under it."""
    groups = (sorted(path.rglob("*.yaml")) if path.is_dir() else [path] for path in paths)
    return list(dict.fromkeys(path for group in groups for path in group))


def is_lexicon_path(path: Path) -> bool:
    return path.parent.name == "lexicon" or path.stem.startswith("lexicon")


def load_selected_items(paths: Sequence[Path]) -> LoadedItems:
    """Load the items under `paths`, or the whole library. A draft's source may be its sibling."""
    library_paths = list_item_paths()
    if not paths:
        return load_item_files(library_paths, library_paths)
    item_paths = [path for path in expand_paths(paths) if not is_lexicon_path(path)]
    directories = {path.parent for path in item_paths}
    sibling_paths = [path for directory in directories for path in directory.glob("*.yaml")]
    return load_item_files(item_paths, library_paths + sibling_paths)


def require_selected_items(paths: Sequence[Path]) -> list[ItemFile]:
    loaded = load_selected_items(paths)
    exit_on_problems(loaded.problems)
    return loaded.files


def exit_on_problems(problems: Sequence[FileProblem]) -> None:
    for problem in problems:
        click.echo(problem, err=True)
    if problems:
        raise click.ClickException(f"problem_count={len(problems)}")
