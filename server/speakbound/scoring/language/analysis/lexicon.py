"""What a word can be out of context: its tags, lemmas, forms and word classes."""

from dataclasses import dataclass
from functools import lru_cache

from lemminflect import getAllLemmas

from speakbound.scoring.language.analysis.inflection import get_inflections
from speakbound.scoring.language.analysis.ngram_model import score_words
from speakbound.scoring.language.tables import load_inverted_table, load_table

_FORMS_BY_TAG = {
    "NOUN": ("NN", "NNS"),
    "VERB": ("VB", "VBP", "VBZ", "VBD", "VBN", "VBG"),
    "ADJ": ("JJ", "JJR", "JJS"),
    "ADV": ("RB",),
}
_CLASS_TABLE_BY_TAG = {"NOUN": "word_classes/nouns", "VERB": "word_classes/verbs"}
_UNINFLECTED_CLASS_TABLES = ("word_classes/function_words", "word_classes/modifiers")
_DERIVATIONS = ("adjective", "noun", "verb", "adverb_base")

# The share of a word's occurrences in these contexts estimates the prior of each tag.
_CONTEXTS_BY_TAG = {
    "NOUN": ("the _ of", "the _ </s>", "a _ </s>", "the _ is", "the _ and", "the _ in", "of _ and"),
    "VERB": ("i _", "they _", "he _", "will _", "can _", "to _ the", "who _", "it _ the"),
    "ADJ": ("very _", "is _ </s>", "too _", "be _", "it's _", "a _ thing", "is a _"),
    "ADV": ("it _ </s>", "work _", "go _", "do _ </s>"),
}
_DOMINANT_PRIOR = 0.75
_FREQUENT_PRIOR = 0.12
_TAG_AND_FORM_BY_SUFFIXES = {
    ("ly",): ("ADV", "RB"),
    ("ing",): ("VERB", "VBG"),
    ("ed", "al", "ous", "ive", "able", "ible", "ful", "less", "ic", "ish"): ("ADJ", "JJ"),
    ("ss", "us", "is"): ("NOUN", "NN"),
    ("s",): ("NOUN", "NNS"),
}


@dataclass(frozen=True, slots=True)
class WordEntry:
    lemma_by_tag: dict[str, str]
    prior_by_tag: dict[str, float]
    labels: tuple[str, ...]


@lru_cache(maxsize=8192)
def get_entry(word: str) -> WordEntry:
    """Return the entry of the lowercase `word`. An unknown word is classified by its suffix."""
    # "Like" is the only function word whose open-class reading is common.
    if not word[0].isalpha() or (is_function_word(word) and word != "like"):
        return WordEntry({}, {"NOUN": 1.0}, (word, *_get_class_labels(word, {})))
    lemma_by_tag = get_lemmas(word)
    labels = {word}
    for tag, lemma in lemma_by_tag.items():
        labels |= {f"~{lemma}", *_get_forms(word, tag, lemma)}
    if not lemma_by_tag:
        tag, form = _guess_tag_and_form(word)
        lemma_by_tag = {tag: word}
        labels |= {form, "UNKNOWN"}
    prior_by_tag = _estimate_priors(word, list(lemma_by_tag))
    labels |= {f"MOSTLY_{tag}" for tag, prior in prior_by_tag.items() if prior >= _DOMINANT_PRIOR}
    if prior_by_tag.get("VERB", 0.0) >= _FREQUENT_PRIOR:
        labels.add("OFTEN_VERB")
    labels |= _get_class_labels(word, lemma_by_tag)
    return WordEntry(lemma_by_tag, prior_by_tag, tuple(labels))


def is_function_word(word: str) -> bool:
    return word in load_inverted_table("closed_class_tags")


def get_lemmas(word: str) -> dict[str, str]:
    """Return the lemma of `word` for each open-class tag that it can have."""
    if override := load_table("lemma_overrides").get(word):
        return dict(pair.split("=") for pair in override.split())
    lemma_by_tag = {
        tag: lemmas[0] for tag, lemmas in getAllLemmas(word).items() if tag in _FORMS_BY_TAG
    }
    # lemminflect lists some plurals, such as "lectures", only as verbs.
    verb = lemma_by_tag.get("VERB", word)
    if word in (f"{verb}s", f"{verb}es") and "NOUN" in getAllLemmas(verb):
        lemma_by_tag.setdefault("NOUN", verb)
    return lemma_by_tag


def _get_forms(word: str, tag: str, lemma: str) -> set[str]:
    if tag == "NOUN":
        # lemminflect also lists most singular nouns as their own plural.
        return {"NN" if word == lemma else "NNS"}
    inflections = get_inflections(lemma)
    forms = {form for form in _FORMS_BY_TAG[tag] if word in inflections.get(form, ())}
    return forms | {_FORMS_BY_TAG[tag][0]} if word == lemma else forms


def _guess_tag_and_form(word: str) -> tuple[str, str]:
    for suffixes, tag_and_form in _TAG_AND_FORM_BY_SUFFIXES.items():
        if word.endswith(suffixes):
            return ("ADJ", "JJ") if "-" in word and tag_and_form[0] != "NOUN" else tag_and_form
    return ("ADJ", "JJ") if "-" in word else ("NOUN", "NN")


def _estimate_priors(word: str, tags: list[str]) -> dict[str, float]:
    if len(tags) == 1:
        return {tags[0]: 1.0}
    weights = {
        tag: sum(
            10 ** score_words(context.replace("_", word).split())
            for context in _CONTEXTS_BY_TAG[tag]
        )
        for tag in tags
    }
    total_weight = sum(weights.values())
    return {tag: weight / total_weight for tag, weight in weights.items()}


def _get_class_labels(word: str, lemma_by_tag: dict[str, str]) -> set[str]:
    lookups = [(table, word) for table in _UNINFLECTED_CLASS_TABLES]
    lookups += [
        (table, lemma_by_tag[tag])
        for tag, table in _CLASS_TABLE_BY_TAG.items()
        if tag in lemma_by_tag
    ]
    names = [name for table, key in lookups for name in load_inverted_table(table).get(key, ())]
    names += [f"has_{name}" for name in _DERIVATIONS if word in load_table(f"conversions/{name}")]
    return {f"@{name}" for name in names}
