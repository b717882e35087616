"""Combines the sources into the rows of the dictionary table."""

import json
import re
from collections import defaultdict
from collections.abc import Iterator
from functools import cache, partial
from pathlib import Path
from typing import NamedTuple

from breame.spelling import get_american_spelling

from speakbound.content.enums import PartOfSpeech
from speakbound.content.word_forms import list_word_forms, transcribe_ipa
from speakbound.dictionary.offensive_words import (
    has_offensive_token,
    is_offensive_sense,
    is_offensive_word,
)
from speakbound.dictionary.sources import (
    SenseReference,
    Synset,
    WordNet,
    read_function_words,
    read_pronunciations,
)
from speakbound.dictionary.spelling import list_word_keys
from speakbound.scoring.language.analysis.word_frequency import load_zipf_frequencies
from speakbound.scoring.speech.dictionary import Pronunciation
from speakbound.serialization import JsonObject

MAX_SENSE_COUNT = 12
MAX_EXAMPLE_COUNT = 2
MAX_SYNONYM_COUNT = 4
# Above every count in WordNet, whose only "it" is information technology.
FUNCTION_WORD_USAGE_COUNT = 100_000
# Homographs that stress does not distinguish, and whose first CMUdict reading is another word's.
IPA_OVERRIDES: dict[tuple[str, PartOfSpeech | None], str] = {
    ("abuse", PartOfSpeech.VERB): "əˈbjuːz",
    ("close", PartOfSpeech.VERB): "kloʊz",
    ("excuse", PartOfSpeech.VERB): "ɪkˈskjuːz",
    ("house", PartOfSpeech.VERB): "haʊz",
    ("lead", PartOfSpeech.NOUN): "liːd",
    ("lead", PartOfSpeech.VERB): "liːd",
    ("live", PartOfSpeech.VERB): "lɪv",
    ("read", PartOfSpeech.NOUN): "riːd",
    ("read", PartOfSpeech.VERB): "riːd",
    ("tear", PartOfSpeech.NOUN): "tɪr",
    ("use", PartOfSpeech.VERB): "juːz",
    ("wind", PartOfSpeech.NOUN): "wɪnd",
    ("wound", PartOfSpeech.NOUN): "wuːnd",
    ("wound", PartOfSpeech.VERB): "wuːnd",
}


class EntryRow(NamedTuple):
    """The columns of DictionaryEntry."""

    word: str
    rank: int
    headword: str
    part_of_speech: str | None
    ipa: str | None
    frequency: float
    usage_count: int
    inflections: list[str]
    is_suggestible: bool
    spelling_keys: list[str]
    senses: str


class SenseGroup(NamedTuple):
    part_of_speech: PartOfSpeech | None
    usage_count: int
    synsets: list[Synset]


class EntryBuilder:
    def __init__(self, wordnet_directory: Path, cmudict_path: Path) -> None:
        self._wordnet = WordNet(wordnet_directory)
        self._pronunciations = read_pronunciations(cmudict_path)
        # The same tokens recur in tens of thousands of phrases.
        self._transcribe_token = cache(
            partial(transcribe_ipa, find_pronunciations=self._find_pronunciations)
        )
        self._function_words = read_function_words()
        self._frequencies = load_zipf_frequencies()

    def list_words(self, max_word_count: int | None) -> list[str]:
        """Return the commonest words in alphabetical order."""
        words = sorted({**self._wordnet.references_by_word, **self._function_words})
        words.sort(key=lambda word: self._frequencies.get(word, 0), reverse=True)
        return sorted(words[:max_word_count])

    def build_rows(self, word: str) -> Iterator[EntryRow]:
        frequency = self._frequencies.get(word, 0.0)
        groups = self._group_senses(word)
        senses = [synset for group in groups for synset in group.synsets]
        is_offensive = is_offensive_word(word, senses, groups[0].usage_count)
        for rank, (part_of_speech, usage_count, synsets) in enumerate(groups):
            is_suggestible = rank == 0 and not is_offensive
            headword = next((other for other in synsets[0].words if other.lower() == word), word)
            # Names and rare nouns are most of WordNet, and few of them have a plural.
            is_inflected = headword.islower() and (frequency or part_of_speech is PartOfSpeech.VERB)
            forms = (
                list_word_forms(word, part_of_speech)
                if part_of_speech and is_inflected
                else (word,)
            )
            yield EntryRow(
                word=word,
                rank=rank,
                headword=headword,
                part_of_speech=part_of_speech.value if part_of_speech else None,
                ipa=self._transcribe_word(word, part_of_speech),
                frequency=frequency,
                usage_count=usage_count,
                inflections=list(forms[1:]),
                is_suggestible=is_suggestible,
                spelling_keys=list(list_word_keys(word)) if frequency and is_suggestible else [],
                senses=json.dumps([_serialize_sense(synset, forms) for synset in synsets]),
            )

    def _find_pronunciations(self, token: str) -> list[Pronunciation] | None:
        return self._pronunciations.get(token) or self._pronunciations.get(
            get_american_spelling(token)
        )

    def _transcribe_word(self, word: str, part_of_speech: PartOfSpeech | None) -> str | None:
        transcriptions = []
        for token in word.split():
            ipa = IPA_OVERRIDES.get((token, part_of_speech)) or self._transcribe_token(
                token, part_of_speech
            )
            if ipa is None:
                return None
            transcriptions.append(ipa)
        return " ".join(transcriptions)

    def _group_senses(self, word: str) -> list[SenseGroup]:
        references_by_part: dict[PartOfSpeech, list[SenseReference]] = defaultdict(list)
        for reference in sorted(self._wordnet.references_by_word.get(word, [])):
            references_by_part[reference.part_of_speech].append(reference)
        groups = [
            SenseGroup(
                part_of_speech,
                sum(reference.usage_count for reference in references),
                list(map(self._wordnet.read_synset, references[:MAX_SENSE_COUNT])),
            )
            for part_of_speech, references in references_by_part.items()
        ]
        if word in self._function_words:
            groups.append(SenseGroup(None, FUNCTION_WORD_USAGE_COUNT, [self._function_words[word]]))
        return sorted(
            groups, key=lambda group: (group.usage_count, len(group.synsets)), reverse=True
        )


def _serialize_sense(synset: Synset, forms: tuple[str, ...]) -> JsonObject:
    # A synset's examples illustrate any of its words.
    examples = [text for text in synset.examples if any(form in text.lower() for form in forms)]
    synonyms = [
        word for word in synset.words if word.lower() not in forms and not has_offensive_token(word)
    ]
    return {
        "definition": _capitalize_text(synset.definition).removesuffix(".") + ".",
        "examples": [_capitalize_text(text) for text in examples[:MAX_EXAMPLE_COUNT]],
        "synonyms": [] if is_offensive_sense(synset) else synonyms[:MAX_SYNONYM_COUNT],
    }


def _capitalize_text(text: str) -> str:
    """Capitalize the first letter after any label, as in "(of time) Soon"."""
    return re.sub(r"^((?:\(.*?\) )?)(\w)", lambda match: match[1] + match[2].upper(), text)
