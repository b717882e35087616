"""Reads the rows of a CSV, TSV or XLSX file, from its header on."""

import csv
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from speakbound.editor.errors import InvalidFileError
from speakbound.editor.imports.text import clean_line, decode_text

DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 50
MAX_SHEET_COUNT = 10
MAX_EXPANDED_BYTES = 10_000_000
# Title rows can precede the header.
HEADER_SEARCH_ROW_COUNT = 20
# The sniffer's regular expressions take quadratic time.
MAX_SNIFFED_LENGTH = 500

HeaderPredicate = Callable[[Iterable[object]], bool]


@dataclass(frozen=True)
class TableRow:
    # As a spreadsheet numbers it, from 1.
    number: int
    cells: list[object]


def read_table(data: bytes, is_header: HeaderPredicate) -> list[TableRow]:
    """Return the header and the non-empty rows below it, or [] if no row satisfies `is_header`."""
    if not data.startswith(ZIP_SIGNATURE):
        text = decode_text(data, "XLSX or CSV")
        return _select_rows(_iterate_csv_rows(text, _sniff_delimiter(text, is_header)), is_header)

    tables_by_title = _read_sheets(data, is_header)
    if len(tables_by_title) > 1:
        titles = ", ".join(f"“{title}”" for title in tables_by_title)
        raise InvalidFileError(f"Several sheets have cards: {titles}. Keep only one.")
    return next(iter(tables_by_title.values()), [])


def _select_rows(rows: Iterable[Iterable[object]], is_header: HeaderPredicate) -> list[TableRow]:
    filled_rows = []
    for number, row in enumerate(rows, start=1):
        if number > MAX_ROW_COUNT:
            raise InvalidFileError(f"The table has more than {MAX_ROW_COUNT:,} rows.")
        cells = ["" if cell is None else cell for cell in row]
        if any(cell != "" and clean_line(str(cell)) for cell in cells):
            filled_rows.append(TableRow(number, cells))
    for index, filled_row in enumerate(filled_rows[:HEADER_SEARCH_ROW_COUNT]):
        if is_header(filled_row.cells):
            return filled_rows[index:]
    return []


def _sniff_delimiter(text: str, is_header: HeaderPredicate) -> str:
    """Sniff the header alone, since titles and sentences contain commas of their own."""
    for line in islice(filter(str.strip, text.split("\n")), HEADER_SEARCH_ROW_COUNT):
        sample = line[:MAX_SNIFFED_LENGTH].replace('"', "")
        try:
            delimiter = csv.Sniffer().sniff(sample, DELIMITERS).delimiter
        except csv.Error:
            continue
        if is_header(sample.split(delimiter)):
            return delimiter
    return ","


def _iterate_csv_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    number = 1
    try:
        for row in csv.reader(
            StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True
        ):
            yield row
            number += 1
    except csv.Error as error:
        raise InvalidFileError(
            f"Row {number}: A cell that starts with a quotation mark must end with one."
        ) from error


def _read_sheets(data: bytes, is_header: HeaderPredicate) -> dict[str, list[TableRow]]:
    try:
        tables = {title: _select_rows(rows, is_header) for title, rows in _iterate_sheets(data)}
    except InvalidFileError:
        raise
    # openpyxl passes on whatever its ZIP, XML and descriptor layers raise for a corrupt file.
    except Exception as error:
        raise InvalidFileError("This workbook can’t be read. Save it as XLSX or CSV.") from error
    return {title: rows for title, rows in tables.items() if rows}


def _iterate_sheets(data: bytes) -> Iterator[tuple[str, Iterator[list[object]]]]:
    # zipfile stops reading a member at its declared size, so the declared sizes are a true bound.
    with ZipFile(BytesIO(data)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise InvalidFileError(
                f"This workbook unpacks to more than {MAX_EXPANDED_BYTES // 10**6} MB. "
                "Copy the cards into a new one."
            )
    workbook = load_workbook(BytesIO(data), read_only=True, data_only=True, keep_links=False)
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if len(sheets) > MAX_SHEET_COUNT:
        raise InvalidFileError(f"This workbook has more than {MAX_SHEET_COUNT} sheets.")
    for sheet in sheets:
        # Explicit bounds, because some programs store wrong dimensions.
        rows = sheet.iter_rows(
            max_row=MAX_ROW_COUNT + 1, max_col=MAX_COLUMN_COUNT, values_only=True
        )
        yield (
            sheet.title,
            ([unescape(cell) if isinstance(cell, str) else cell for cell in row] for row in rows),
        )
