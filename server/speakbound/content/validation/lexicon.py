import re
from collections.abc import Iterator

from speakbound.content.documents.lexicon import LexiconEntryDocument
from speakbound.enums import Language
from speakbound.errors import FieldError

KEY_PATTERN = re.compile(r"\S{1,120}")
SCRIPT_PATTERNS_BY_LANGUAGE = {
    Language.ZH: re.compile("[\u3400-\u9fff]"),
    Language.HI: re.compile("[\u0900-\u097f]"),
    Language.ES: re.compile("[A-Za-z]"),
    Language.AR: re.compile("[\u0620-\u06ff]"),
    Language.KO: re.compile("[\uac00-\ud7a3]"),
}
LANGUAGE_NAMES = {
    Language.ZH: "Chinese",
    Language.HI: "Hindi",
    Language.ES: "Spanish",
    Language.AR: "Arabic",
    Language.KO: "Korean",
}
MAX_WORD_LENGTH = 80
MAX_TEXT_LENGTH = 1000


def validate_lexicon_entry(entry: LexiconEntryDocument) -> list[FieldError]:
    errors = []
    if not KEY_PATTERN.fullmatch(entry.key):
        errors.append(FieldError("key", "Use 1 to 120 characters and no spaces."))
    if not entry.word.strip():
        errors.append(FieldError("word", "Enter the word."))
    if not entry.definition.strip():
        errors.append(FieldError("definition", "Enter a definition."))
    for language in Language:
        translation = getattr(entry.translations, language)
        if translation and not _uses_script(translation, language):
            message = f"“{translation}” is not written in {LANGUAGE_NAMES[language]}."
            errors.append(FieldError(f"translations.{language}", message))
    return [*errors, *_validate_lengths(entry)]


def _validate_lengths(entry: LexiconEntryDocument) -> Iterator[FieldError]:
    if len(entry.word) > MAX_WORD_LENGTH:
        yield FieldError("word", f"A word has at most {MAX_WORD_LENGTH} characters.")
    texts_by_path = {
        "definition": entry.definition,
        "ipa": entry.ipa or "",
        **{f"examples.{index}": text for index, text in enumerate(entry.examples)},
        **{f"translations.{code}": text for code, text in vars(entry.translations).items()},
    }
    for path, text in texts_by_path.items():
        if len(text) > MAX_TEXT_LENGTH:
            yield FieldError(path, f"A text has at most {MAX_TEXT_LENGTH} characters.")


def _uses_script(translation: str, language: Language) -> bool:
    languages = {
        candidate
        for candidate, pattern in SCRIPT_PATTERNS_BY_LANGUAGE.items()
        if pattern.search(translation)
    }
    # Latin letters occur in every language, in abbreviations such as DNA.
    return language in languages and languages <= {language, Language.ES}
