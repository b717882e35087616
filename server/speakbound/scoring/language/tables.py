"""Loading of the lexical tables in the data directory."""

from functools import cache
from pathlib import Path

import yaml

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_table(name: str) -> dict[str, str]:
    """Return the string-to-string mapping in data/`name`.yaml."""
    # The base loader keeps words such as "no" and "on" as strings instead of booleans.
    text = (DATA_DIRECTORY / f"{name}.yaml").read_text(encoding="utf-8")
    return dict(yaml.load(text, Loader=yaml.BaseLoader))


@cache
def load_inverted_table(name: str) -> dict[str, list[str]]:
    """Return, for each word in the space-separated values of a table, the keys that list it."""
    keys_by_word: dict[str, list[str]] = {}
    for key, words in load_table(name).items():
        for word in dict.fromkeys(words.split()):
            keys_by_word.setdefault(word, []).append(key)
    return keys_by_word
