from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from speakbound.content.documents.lexicon import Translations
from speakbound.editor.errors import InvalidFileError
from speakbound.editor.imports.decks import parse_deck
from speakbound.editor.imports.tables import MAX_EXPANDED_BYTES
from speakbound.editor.imports.text import MAX_IMPORT_BYTES
from speakbound.editor.schemas import ImportedCard

HEADER = ["word", "definition", "example", "zh", "hi", "es", "ar", "ko"]
ROW = [
    "scarce",
    "Rare, hard to find.",
    "Rooms are scarce.",
    "稀缺",
    "दुर्लभ",
    "escasísimo",
    "شحيح",
    "부족한",
]
CARD = ImportedCard(
    word="scarce",
    definition="Rare, hard to find.",
    examples=["Rooms are scarce."],
    translations=Translations(zh="稀缺", hi="दुर्लभ", es="escasísimo", ar="شحيح", ko="부족한"),
)


def format_table(rows=(HEADER, ROW), delimiter=","):
    return "".join(
        delimiter.join(f'"{cell}"' if delimiter in cell else cell for cell in row) + "\n"
        for row in rows
    )


def encode_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_archive(byte_count):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * byte_count)
    return output.getvalue()


def parse_cards(content):
    return parse_deck(BytesIO(content.encode() if isinstance(content, str) else content)).cards


EQUIVALENT_FILES = {
    "csv": format_table(),
    "tsv": format_table(delimiter="\t"),
    "semicolons": format_table(delimiter=";"),
    "byte-order mark": format_table().encode("utf-8-sig"),
    "utf-16": format_table(delimiter="\t").encode("utf-16"),
    "crlf": format_table().replace("\n", "\r\n"),
    "header case": format_table([[f"{name.upper()} " for name in HEADER], ROW]),
    "title row": format_table([["Week 1, word list"], [], HEADER, ROW], ";"),
    "empty rows": format_table([HEADER, [""] * 8, ROW, []]),
    "repeated header": format_table([HEADER, ROW, HEADER]),
    "column order": format_table([HEADER[::-1], ROW[::-1]]),
    "xlsx": encode_workbook([HEADER, ROW]),
    "xlsx with a title": encode_workbook([["Week", 1], [], [None, *HEADER], [None, *ROW]]),
    "xlsx with a cover sheet": encode_workbook([["Notes"]], [HEADER, ROW]),
}
INVALID_FILES_BY_MESSAGE = {
    "Row 1: There is no header row": format_table([ROW]),
    "Row 1: There are no cards": format_table([HEADER]),
    "Row 1: The “definition” column is missing": "word,example\nscarce,Rooms are scarce.",
    "Row 1: The “es” column appears twice": "word,definition,es,es\nscarce,Rare.,escaso,raro",
    "Row 1: “exmaple” is not a deck column": "word,definition,exmaple\nscarce,Rare.,Hello.",
    "Row 4: Enter a definition": "word,definition\nscarce,Rare.\n\nriver,",
    "Row 2: It has 3 cells": "word,definition\nscarce,Rare, hard to find.",
    "Row 2: “note” is in a column with no header": "word,definition,\nscarce,Rare.,note",
    "Row 2: A cell that starts with a quotation": 'word,definition\nscarce,"Rare.\nriver,Water.',
    "Row 2: “escaso” is not written in Korean": "word,definition,ko\nscarce,Rare.,escaso",
    "Row 3: “Scarce” repeats row 2": "word,definition\nscarce,Rare.\nScarce,Rare.",
    "Row 2: The es cell holds #N/A": "word,definition,es\nscarce,Rare.,#N/A",
    "Row 2: The word cell holds 2027-05-01": encode_workbook(
        [HEADER, [date(2027, 5, 1), "A holiday."]]
    ),
    "Line 2: A character is damaged": "word,definition\nscarce,\x1b[32mRare.",
    "Row 1002: A deck has at most 1,000 cards": "word,definition\n" + "scarce,Rare.\n" * 1001,
    "The table has more than 10,000 rows": format_table() + "\n" * 10_000,
    "The file is larger than 1 MB": " " * (MAX_IMPORT_BYTES + 1),
    "Several sheets have cards": encode_workbook([HEADER, ROW], [HEADER, ROW]),
    "This workbook unpacks to more than 10 MB": encode_archive(MAX_EXPANDED_BYTES + 1),
    "This workbook can’t be read": encode_archive(1),
    "This file can’t be read": bytes(range(256)),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_each_form_of_a_table_gives_the_same_card(name):
    assert parse_cards(EQUIVALENT_FILES[name]) == [CARD]


@pytest.mark.parametrize("message", INVALID_FILES_BY_MESSAGE)
def test_invalid_file_is_refused_with_a_specific_message(message):
    with pytest.raises(InvalidFileError, match=message):
        parse_cards(INVALID_FILES_BY_MESSAGE[message])


def test_every_invalid_row_is_reported():
    with pytest.raises(InvalidFileError) as raised:
        parse_cards("word,definition\n,Rare.\nriver,Water.\nbank,")

    assert str(raised.value) == "Row 2: Enter the word.\nRow 4: Enter a definition."


def test_windows_1252_keeps_spanish_letters():
    [card] = parse_cards("word;definition;es\nchild;A young person.;niño".encode("cp1252"))

    assert card.translations.es == "niño"


def test_line_break_in_an_example_is_kept():
    [card] = parse_cards('word,definition,example\r\nscarce,Rare.,"Any rooms?\r\nThey are scarce."')

    assert card.examples == ["Any rooms?\nThey are scarce."]
