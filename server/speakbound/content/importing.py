"""Imports the content library. It changes everything or nothing, and reads only changed files."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from hashlib import sha256
from pathlib import Path
from uuid import UUID, uuid5

from sqlalchemy import select

from speakbound.config import get_config
from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.traversal import list_lexicon_keys
from speakbound.content.enums import ItemStatus
from speakbound.content.errors import FileProblem, InvalidContentError
from speakbound.content.files import (
    ItemFile,
    find_duplicate_slugs,
    list_item_paths,
    list_lexicon_paths,
    load_item_files,
    load_lexicon_files,
)
from speakbound.content.lexicon import load_lexicon, store_lexicon_entries
from speakbound.content.models import ContentItem, ImportState
from speakbound.content.revisions import (
    Publication,
    lock_content,
    publish_revisions,
    refresh_items_using,
    store_draft,
    withdraw_item,
)
from speakbound.content.validation.item import Lexicon, validate_item
from speakbound.database import db
from speakbound.errors import FieldError

# An imported item has the same id in every database.
ITEM_ID_NAMESPACE = UUID("5d1f0c7e-6a0b-4c52-9a53-0b8f3f6f7c21")
MAX_RELEASE_DAY = 3650


@dataclass(frozen=True)
class ImportReport:
    imported_count: int
    unchanged_count: int
    # Items that an editor has changed, and whose files are therefore ignored.
    edited_count: int
    # Items whose file no longer exists.
    retired_count: int


def get_item_id(slug: str) -> UUID:
    return uuid5(ITEM_ID_NAMESPACE, slug)


def validate_item_file(
    item_file: ItemFile, lexicon: Lexicon, *, should_check_media: bool = True
) -> list[FileProblem]:
    document = item_file.document
    errors = validate_item(document, lexicon, should_check_media=should_check_media)
    if (document.authored_on is None) == (document.release_day is None):
        errors.append(FieldError("authoredOn", "Give either authoredOn or releaseDay."))
    if not 0 <= (document.release_day or 0) <= MAX_RELEASE_DAY:
        errors.append(FieldError("releaseDay", f"Use 0 to {MAX_RELEASE_DAY}."))
    return [FileProblem(item_file.path, error) for error in errors]


def import_content() -> ImportReport:
    """Bring the database in line with the content directory. Raises InvalidContentError."""
    paths_by_slug = _index_item_paths()
    lock_content()
    state = db.session.scalar(select(ImportState)) or ImportState(
        first_imported_at=datetime.now(UTC), lexicon_hash=""
    )
    db.session.add(state)
    _import_lexicon(state)

    items = db.session.scalars(select(ContentItem).where(ContentItem.slug.is_not(None))).all()
    edited_slugs = {item.slug for item in items if item.is_edited}
    unchanged_slugs = {
        item.slug for item in items if not item.is_edited and _is_unchanged(item, paths_by_slug)
    }
    changed_paths = [
        path
        for slug, path in paths_by_slug.items()
        if slug not in edited_slugs and slug not in unchanged_slugs
    ]
    _import_items(changed_paths, paths_by_slug, items, state.first_imported_at)

    removed_items = [
        item
        for item in items
        if item.file_hash and not item.is_edited and item.slug not in paths_by_slug
    ]
    for item in removed_items:
        item.file_hash = None
        withdraw_item(item)
    db.session.commit()
    return ImportReport(
        len(changed_paths), len(unchanged_slugs), len(edited_slugs), len(removed_items)
    )


def _index_item_paths() -> dict[str, Path]:
    paths = list_item_paths()
    # Otherwise a wrong directory would retire the whole library.
    if not paths:
        error = FieldError("", "The directory has no item files.")
        raise InvalidContentError([FileProblem(get_config().content_directory, error)])
    if problems := find_duplicate_slugs(paths):
        raise InvalidContentError(problems)
    return {path.stem: path for path in paths}


def _import_lexicon(state: ImportState) -> None:
    paths = list_lexicon_paths()
    lexicon_hash = _hash_files(paths)
    if lexicon_hash == state.lexicon_hash:
        return
    lexicon = load_lexicon_files(paths)
    if lexicon.problems:
        raise InvalidContentError(lexicon.problems)
    refresh_items_using(store_lexicon_entries(lexicon.entries.values(), is_edit=False))
    state.lexicon_hash = lexicon_hash


def _load_valid_files(paths: list[Path], library_paths: Iterable[Path]) -> list[ItemFile]:
    loaded = load_item_files(paths, library_paths)
    lexicon = load_lexicon(
        {key for item_file in loaded.files for key in list_lexicon_keys(item_file.document)}
    )
    problems = loaded.problems + [
        problem for item_file in loaded.files for problem in validate_item_file(item_file, lexicon)
    ]
    if problems:
        raise InvalidContentError(problems)
    return loaded.files


def _import_items(
    paths: list[Path],
    paths_by_slug: Mapping[str, Path],
    stored_items: Iterable[ContentItem],
    first_imported_at: datetime,
) -> None:
    items_by_slug = {item.slug: item for item in stored_items}
    publications = []
    for item_file in _load_valid_files(paths, paths_by_slug.values()):
        slug, document = item_file.slug, item_file.document
        item = items_by_slug.get(slug) or ContentItem(id=get_item_id(slug), slug=slug)
        item.source_slugs = item_file.source_slugs
        item.file_hash = _hash_files(paths_by_slug[name] for name in [slug, *item.source_slugs])
        release_at = _get_release_instant(document, first_imported_at)
        if item.published_at or release_at <= datetime.now(UTC):
            publications.append(Publication(item, document, release_at))
        else:
            item.status = ItemStatus.DRAFT
            item.scheduled_at = release_at
            store_draft(item, document)
    publish_revisions(publications)


def _get_release_instant(document: ItemDocument, first_imported_at: datetime) -> datetime:
    if document.authored_on:
        return min(datetime.combine(document.authored_on, time(), UTC), datetime.now(UTC))
    return first_imported_at + timedelta(days=document.release_day or 0)


def _is_unchanged(item: ContentItem, paths_by_slug: Mapping[str, Path]) -> bool:
    slugs = [item.slug or "", *item.source_slugs]
    if not all(slug in paths_by_slug for slug in slugs):
        return False
    return item.file_hash == _hash_files(paths_by_slug[slug] for slug in slugs)


def _hash_files(paths: Iterable[Path]) -> str:
    return sha256(b"\0".join(path.read_bytes() for path in paths)).hexdigest()
