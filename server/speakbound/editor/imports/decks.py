from collections.abc import Iterable
from itertools import zip_longest
from textwrap import shorten
from typing import IO

from openpyxl.cell.cell import ERROR_CODES

from speakbound.content.documents.lexicon import Translations
from speakbound.content.validation.item import MAX_WORD_COUNT
from speakbound.content.validation.lexicon import validate_lexicon_entry
from speakbound.editor.errors import InvalidFileError
from speakbound.editor.imports.tables import TableRow, read_table
from speakbound.editor.imports.text import DAMAGED_CHARACTER_PATTERN, clean_line, read_import_file
from speakbound.editor.lexicon import build_card_entry, get_sense
from speakbound.editor.schemas import ImportedCard, ImportedDeck
from speakbound.enums import Language

REQUIRED_COLUMNS = ["word", "definition"]
COLUMNS = [*REQUIRED_COLUMNS, "example", *Language]
COLUMN_HINT = f"The columns are {', '.join(COLUMNS)}."
QUOTED_CELL_LENGTH = 60


class InvalidRowError(ValueError):
    pass


def parse_deck(file: IO[bytes]) -> ImportedDeck:
    """Raises InvalidFileError, which names each invalid row and the cause."""
    table = read_table(read_import_file(file), _is_header)
    if not table:
        raise InvalidFileError(f"Row 1: There is no header row. {COLUMN_HINT}")
    columns = _parse_header(table[0])
    # Pasting two tables together repeats the header.
    rows = [row for row in table if _list_column_names(row.cells) != columns]
    if not rows:
        raise InvalidFileError(f"Row {table[0].number}: There are no cards under this header.")
    if len(rows) > MAX_WORD_COUNT:
        number = rows[MAX_WORD_COUNT].number
        raise InvalidFileError(f"Row {number}: A deck has at most {MAX_WORD_COUNT:,} cards.")

    cards = []
    problems = []
    row_numbers_by_sense: dict[tuple[str, str], int] = {}
    for row in rows:
        try:
            card = _parse_card(row, columns)
        except InvalidRowError as error:
            problems.append(f"Row {row.number}: {error}")
            continue
        first_number = row_numbers_by_sense.setdefault(get_sense(card), row.number)
        if first_number != row.number:
            problems.append(f"Row {row.number}: “{card.word}” repeats row {first_number}.")
        cards.append(card)
    if problems:
        raise InvalidFileError(*problems)
    return ImportedDeck(cards=cards)


def _list_column_names(cells: Iterable[object]) -> list[str]:
    return [clean_line(str(cell)).lower() for cell in cells]


def _is_header(cells: Iterable[object]) -> bool:
    return len(set(_list_column_names(cells)).intersection(COLUMNS)) >= len(REQUIRED_COLUMNS)


def _parse_header(header: TableRow) -> list[str]:
    columns = _list_column_names(header.cells)
    causes = [
        f"The “{name}” column is missing." for name in REQUIRED_COLUMNS if name not in columns
    ]
    causes += [f"The “{name}” column appears twice." for name in COLUMNS if columns.count(name) > 1]
    causes += [
        f"{_quote_cell(name)} is not a deck column. {COLUMN_HINT}"
        for name in columns
        if name and name not in COLUMNS
    ]
    if causes:
        raise InvalidFileError(*(f"Row {header.number}: {cause}" for cause in causes))
    return columns


def _parse_card(row: TableRow, columns: list[str]) -> ImportedCard:
    if len(row.cells) > len(columns):
        raise InvalidRowError(
            f"It has {len(row.cells)} cells and the header has {len(columns)}. "
            "Put quotation marks around text that contains the separator."
        )
    texts = {
        column: _parse_cell(column, cell)
        for column, cell in zip_longest(columns, row.cells, fillvalue="")
    }
    card = ImportedCard(
        word=texts["word"],
        definition=texts["definition"],
        examples=[texts["example"]] if texts.get("example") else [],
        translations=Translations(**{language: texts.get(language, "") for language in Language}),
    )
    if errors := validate_lexicon_entry(build_card_entry(card)):
        raise InvalidRowError(" ".join(error.message for error in errors))
    return card


def _parse_cell(column: str, cell: object) -> str:
    # A line break in an example separates the turns of a conversation.
    separator = "\n" if column == "example" else " "
    text = separator.join(filter(None, map(clean_line, str(cell).splitlines())))
    if text and not column:
        raise InvalidRowError(f"{_quote_cell(text)} is in a column with no header.")
    if not isinstance(cell, str) or text in ERROR_CODES:
        raise InvalidRowError(
            f"The {column} cell holds {text}, not text. Format it as text and retype it."
        )
    if DAMAGED_CHARACTER_PATTERN.search(text):
        raise InvalidRowError(f"{_quote_cell(text)} has a damaged character. Retype it.")
    return text


def _quote_cell(text: str) -> str:
    return f"“{shorten(text, QUOTED_CELL_LENGTH, placeholder='…')}”"
