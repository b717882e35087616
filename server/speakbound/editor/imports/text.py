import re
import unicodedata
from typing import IO

from charset_normalizer import from_bytes

from speakbound.editor.errors import InvalidFileError

MAX_IMPORT_BYTES = 1_000_000
# What Excel and Notepad write. Among all code pages, a short file is often detected wrongly.
ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]
# The zero-width joiner and non-joiner are absent because Hindi and Arabic spelling uses them.
INVISIBLE_PATTERN = re.compile("[\x1a\xad\u200b\ufeff]")
# Control characters, and the replacement character of an earlier wrong conversion.
DAMAGED_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0e-\x19\x1b\ufffd]")


def read_import_file(file: IO[bytes]) -> bytes:
    data = file.read(MAX_IMPORT_BYTES + 1)
    if len(data) > MAX_IMPORT_BYTES:
        raise InvalidFileError(f"The file is larger than {MAX_IMPORT_BYTES // 10**6} MB.")
    return data


def decode_text(data: bytes, format_names: str) -> str:
    """Return the text of `data` with LF line ends."""
    match = from_bytes(data, cp_isolation=ENCODINGS).best()
    advice = f"Save the file as {format_names}, in UTF-8."
    if match is None:
        raise InvalidFileError(f"This file can’t be read. {advice}")
    text = re.sub(r"\r{1,2}\n|\r", "\n", str(match))
    if damage := DAMAGED_CHARACTER_PATTERN.search(text):
        line_number = text.count("\n", 0, damage.start()) + 1
        raise InvalidFileError(f"Line {line_number}: A character is damaged. {advice}")
    return text


def clean_line(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text)).split())
