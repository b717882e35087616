"""Replaces the dictionary table in one transaction."""

import hashlib
from collections.abc import Iterable
from pathlib import Path
from typing import cast

import psycopg
from sqlalchemy import delete, text

from speakbound.database import db
from speakbound.dictionary.entries import EntryBuilder, EntryRow
from speakbound.dictionary.models import DictionaryEntry, DictionaryImport
from speakbound.dictionary.offensive_words import OFFENSIVE_WORDS_PATH
from speakbound.dictionary.sources import FUNCTION_WORDS_PATH, list_wordnet_paths

# Increment when the same files yield different rows, so that the next import runs.
FORMAT_VERSION = 2
TABLE_NAME = DictionaryEntry.__tablename__
# The PostgreSQL type of each field of EntryRow.
COLUMN_TYPES = [
    "text",
    "int4",
    "text",
    "varchar",
    "text",
    "float8",
    "int4",
    "text[]",
    "bool",
    "text[]",
    "text",
]


def import_dictionary(
    wordnet_directory: Path, cmudict_path: Path, max_word_count: int | None = None
) -> int:
    """Return the number of imported entries, which is 0 if these files are already imported."""
    digest = hashlib.sha256(f"{FORMAT_VERSION} {max_word_count}".encode())
    package_paths = [*list_wordnet_paths(wordnet_directory), cmudict_path]
    for path in (*package_paths, FUNCTION_WORDS_PATH, OFFENSIVE_WORDS_PATH):
        digest.update(path.read_bytes())
    if db.session.get(DictionaryImport, digest.hexdigest()):
        return 0

    builder = EntryBuilder(wordnet_directory, cmudict_path)
    entry_count = _replace_rows(
        row for word in builder.list_words(max_word_count) for row in builder.build_rows(word)
    )
    db.session.execute(delete(DictionaryImport))
    db.session.add(DictionaryImport(source_hash=digest.hexdigest()))
    db.session.commit()
    return entry_count


def _replace_rows(rows: Iterable[EntryRow]) -> int:
    connection = db.session.connection()
    indexes = db.metadata.tables[TABLE_NAME].indexes
    connection.execute(text(f"TRUNCATE {TABLE_NAME}"))
    # Building an index once is several times faster than updating it for each row.
    for index in indexes:
        index.drop(connection)

    # FREEZE marks the pages as visible, which allows index-only scans before any vacuum.
    statement = (
        f"COPY {TABLE_NAME} ({', '.join(EntryRow._fields)}) FROM STDIN (FORMAT BINARY, FREEZE)"
    )
    with cast(psycopg.Connection, connection.connection.driver_connection).cursor() as cursor:
        with cursor.copy(statement) as copy:
            copy.set_types(COLUMN_TYPES)
            for row in rows:
                copy.write_row(row)
        row_count = cursor.rowcount

    for index in indexes:
        index.create(connection)
    connection.execute(text(f"ANALYZE {TABLE_NAME}"))
    return row_count
