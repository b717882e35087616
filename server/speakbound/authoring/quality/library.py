"""Runs every check of `flask content validate`."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from speakbound.authoring.quality.completeness import check_completeness
from speakbound.authoring.quality.duplicates import find_duplicates
from speakbound.authoring.quality.exam_formats import check_exam_format
from speakbound.authoring.quality.option_bias import (
    OptionBias,
    check_option_bias,
    measure_option_bias,
)
from speakbound.authoring.selection import expand_paths, is_lexicon_path, load_selected_items
from speakbound.config import get_config
from speakbound.content.documents.measures import get_sample_group
from speakbound.content.errors import FileProblem
from speakbound.content.files import (
    ItemFile,
    find_duplicate_slugs,
    list_item_paths,
    list_lexicon_paths,
    load_lexicon_files,
)
from speakbound.content.importing import validate_item_file
from speakbound.errors import FieldError


@dataclass(frozen=True)
class ValidationReport:
    item_count: int
    option_bias: OptionBias
    problems: list[FileProblem]


def validate_library(paths: Sequence[Path]) -> ValidationReport:
    """Check the files under `paths`. With none, check the whole library and its media."""
    is_whole_library = not paths
    lexicon_paths = [path.resolve() for path in list_lexicon_paths()]
    lexicon_paths += filter(is_lexicon_path, expand_paths(paths))
    lexicon = load_lexicon_files(dict.fromkeys(lexicon_paths))
    items = load_selected_items(paths)

    problems = lexicon.problems + items.problems
    valid_documents = []
    for item_file in items.files:
        document = item_file.document
        publish_problems = validate_item_file(
            item_file, lexicon.entries, should_check_media=is_whole_library
        )
        if not publish_problems:
            valid_documents.append(document)
        errors = [*check_completeness(document, lexicon.entries), *check_exam_format(document)]
        problems += publish_problems + [FileProblem(item_file.path, error) for error in errors]
    problems += find_duplicates(items.files)

    option_bias = measure_option_bias(valid_documents)
    if is_whole_library:
        problems += find_duplicate_slugs(list_item_paths())
        problems += _check_free_samples(items.files)
        problems += [
            FileProblem(get_config().content_directory, FieldError("", message))
            for message in check_option_bias(option_bias)
        ]
    return ValidationReport(len(items.files), option_bias, problems)


def _check_free_samples(item_files: list[ItemFile]) -> Iterator[FileProblem]:
    slugs_by_group: dict[str, str] = {}
    for item_file in item_files:
        if not item_file.document.is_free_sample:
            continue
        group = get_sample_group(item_file.document)
        if group in slugs_by_group:
            message = f"{slugs_by_group[group]} is already the free sample of {group}."
            yield FileProblem(item_file.path, FieldError("isFreeSample", message))
        slugs_by_group.setdefault(group, item_file.slug)
