"""The inflections and pronunciation of a lexicon entry."""

import re
from collections.abc import Callable, Iterable
from functools import lru_cache

from lemminflect import getAllInflections, getAllInflectionsOOV

from speakbound.content.documents.lexicon import LexiconEntryDocument
from speakbound.content.enums import PartOfSpeech
from speakbound.content.schemas import LexiconEntryView
from speakbound.scoring.speech.dictionary import Pronunciation, look_up_pronunciations
from speakbound.scoring.speech.phonemes import format_ipa, is_vowel

FORM_CACHE_SIZE = 8192
TAGS_BY_PART_OF_SPEECH = {
    PartOfSpeech.NOUN: "NOUN",
    PartOfSpeech.VERB: "VERB",
    PartOfSpeech.ADJECTIVE: "ADJ",
    PartOfSpeech.ADVERB: "ADV",
    # Most phrases start with a verb; the others have no verb forms to find.
    PartOfSpeech.PHRASE: "VERB",
}


def complete_entry(entry: LexiconEntryDocument) -> LexiconEntryView:
    """Add the derived fields to an authored entry."""
    return LexiconEntryView(
        key=entry.key,
        word=entry.word,
        part_of_speech=entry.part_of_speech,
        ipa=entry.ipa.strip("/") if entry.ipa else transcribe_ipa(entry.word, entry.part_of_speech),
        definition=entry.definition,
        examples=entry.examples,
        translations=entry.translations,
        forms=list(list_word_forms(entry.word, entry.part_of_speech)),
    )


@lru_cache(FORM_CACHE_SIZE)
def list_word_forms(word: str, part_of_speech: PartOfSpeech | None) -> tuple[str, ...]:
    """Return `word` and its inflections in lower case. A compound noun inflects its last word."""
    tokens = _normalize_text(word).split()
    if not tokens:
        return ()
    head_index = len(tokens) - 1 if part_of_speech is PartOfSpeech.NOUN else 0
    head = tokens[head_index]
    tag = TAGS_BY_PART_OF_SPEECH[part_of_speech] if part_of_speech else None
    inflections = getAllInflections(head, upos=tag)
    if not inflections and part_of_speech in (PartOfSpeech.NOUN, PartOfSpeech.VERB):
        inflections = getAllInflectionsOOV(head, upos=tag)
    head_forms = dict.fromkeys(
        [head, *sorted(form for forms in inflections.values() for form in forms)]
    )
    return tuple(
        " ".join([*tokens[:head_index], form, *tokens[head_index + 1 :]]) for form in head_forms
    )


def contains_form(text: str, forms: Iterable[str]) -> bool:
    """Return whether one of `forms` occurs in `text` as whole words."""
    normalized_text = _normalize_text(text)
    return any(
        form in normalized_text and re.search(rf"(?<!\w){re.escape(form)}(?!\w)", normalized_text)
        for form in forms
    )


def transcribe_ipa(
    word: str,
    part_of_speech: PartOfSpeech | None = None,
    find_pronunciations: Callable[[str], list[Pronunciation] | None] = look_up_pronunciations,
) -> str | None:
    """Return the IPA of a word or phrase, or None if the dictionary lacks one of its words."""
    transcriptions = []
    for token in re.findall(r"[\w']+", _normalize_text(word)):
        pronunciations = find_pronunciations(token)
        if not pronunciations:
            return None
        transcriptions.append(
            format_ipa(_choose_pronunciation(token, pronunciations, part_of_speech))
        )
    return " ".join(transcriptions) or None


def _choose_pronunciation(
    word: str, pronunciations: list[Pronunciation], part_of_speech: PartOfSpeech | None
) -> Pronunciation:
    """Tell a verb from its homograph by stress (record) or by the vowel of -ate (estimate)."""
    is_verb = part_of_speech is PartOfSpeech.VERB
    matches = []
    if part_of_speech and word.endswith("ate"):
        matches = [
            phonemes for phonemes in pronunciations if phonemes[-2].startswith("EY") == is_verb
        ]
    elif part_of_speech in (PartOfSpeech.NOUN, PartOfSpeech.VERB):
        stress_pattern = "[02]1" if is_verb else "1[02]"
        matches = [
            phonemes
            for phonemes in pronunciations
            if re.fullmatch(stress_pattern, _get_stress_digits(phonemes))
        ]
    return (matches or pronunciations)[0]


def _get_stress_digits(phonemes: Pronunciation) -> str:
    return "".join(phoneme[-1] for phoneme in phonemes if is_vowel(phoneme))


def _normalize_text(text: str) -> str:
    return text.lower().replace("’", "'")
