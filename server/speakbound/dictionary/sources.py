"""Reads WordNet's database files, the CMU Pronouncing Dictionary and the function words."""

import json
import re
from collections import defaultdict
from pathlib import Path
from typing import NamedTuple

import yaml

from speakbound.content.enums import PartOfSpeech
from speakbound.scoring.speech.dictionary import Pronunciation

FUNCTION_WORDS_PATH = Path(__file__).with_name("function_words.yaml")
SENSE_INDEX_NAME = "index.sense"
DATA_FILE_NAMES = {
    PartOfSpeech.NOUN: "data.noun",
    PartOfSpeech.VERB: "data.verb",
    PartOfSpeech.ADJECTIVE: "data.adj",
    PartOfSpeech.ADVERB: "data.adv",
}
PARTS_OF_SPEECH_BY_SYNSET_TYPE = {
    "1": PartOfSpeech.NOUN,
    "2": PartOfSpeech.VERB,
    "3": PartOfSpeech.ADJECTIVE,
    "4": PartOfSpeech.ADVERB,
    "5": PartOfSpeech.ADJECTIVE,
}
EXAMPLES_START_PATTERN = re.compile(r'[;:] *(?=")')
QUOTATION_PATTERN = re.compile(r'"([^"]+)"')


class SenseReference(NamedTuple):
    sense_number: int
    part_of_speech: PartOfSpeech
    byte_offset: int
    usage_count: int


class Synset(NamedTuple):
    words: list[str]
    definition: str
    examples: list[str]


class WordNet:
    """The files are described in WordNet's manual pages senseidx(5WN) and wndb(5WN)."""

    def __init__(self, directory: Path) -> None:
        self._data = {
            part_of_speech: (directory / name).read_bytes()
            for part_of_speech, name in DATA_FILE_NAMES.items()
        }
        self.references_by_word: dict[str, list[SenseReference]] = defaultdict(list)
        for line in (directory / SENSE_INDEX_NAME).read_text("utf-8").splitlines():
            sense_key, byte_offset, sense_number, usage_count = line.split()
            lemma, lexical_sense = sense_key.split("%")
            part_of_speech = PARTS_OF_SPEECH_BY_SYNSET_TYPE[lexical_sense[0]]
            self.references_by_word[lemma.replace("_", " ")].append(
                SenseReference(
                    int(sense_number), part_of_speech, int(byte_offset), int(usage_count)
                )
            )

    def read_synset(self, reference: SenseReference) -> Synset:
        data = self._data[reference.part_of_speech]
        line = data[reference.byte_offset : data.index(b"\n", reference.byte_offset)].decode()
        header, gloss = line.split(" | ", 1)
        _offset, _file_number, _type, hexadecimal_word_count, *fields = header.split()
        lemmas = fields[: 2 * int(hexadecimal_word_count, 16) : 2]
        definition, *examples = EXAMPLES_START_PATTERN.split(gloss, maxsplit=1)
        return Synset(
            # An adjective can end in a syntactic marker such as "(p)".
            words=[lemma.partition("(")[0].replace("_", " ") for lemma in lemmas],
            definition=definition.strip("; ").replace("`", "'"),
            examples=QUOTATION_PATTERN.findall("".join(examples).replace("`", "'")),
        )


def list_wordnet_paths(directory: Path) -> list[Path]:
    return [directory / name for name in (SENSE_INDEX_NAME, *DATA_FILE_NAMES.values())]


def read_pronunciations(module_path: Path) -> dict[str, list[Pronunciation]]:
    """Read a JavaScript module that exports one JSON object, such as {"a(2)": "EY1 # note"}."""
    _declaration, object_text = module_path.read_text("utf-8").split("=", 1)
    pronunciations: dict[str, list[Pronunciation]] = defaultdict(list)
    for key, phonemes in json.loads(object_text).items():
        pronunciations[key.partition("(")[0]].append(tuple(phonemes.partition("#")[0].split()))
    return pronunciations


def read_function_words() -> dict[str, Synset]:
    rows = yaml.safe_load(FUNCTION_WORDS_PATH.read_text("utf-8"))
    return {
        word.lower(): Synset([word], definition, [example])
        for word, (definition, example) in rows.items()
    }
