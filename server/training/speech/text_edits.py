"""Reference texts that differ in one known position from what a speaker read."""

from dataclasses import dataclass

from lemminflect import getAllInflections, getAllLemmas
from numpy.random import Generator

from speakbound.scoring.speech.dictionary import look_up_pronunciations

FUNCTION_WORDS = ["a", "an", "the", "the", "to", "is", "are", "have", "of", "in", "on", "for"]
UNRELATED_WORD_COUNTS = [1, 1, 2, 4]
CONFUSED_SPELLINGS = [
    *[("t", "th"), ("s", "th"), ("f", "th"), ("w", "v"), ("b", "v"), ("l", "r"), ("r", "l")],
    *[("p", "f"), ("s", "sh"), ("n", "l"), ("i", "ea"), ("ee", "i"), ("e", "a"), ("a", "u")],
]


@dataclass(frozen=True)
class TextEdit:
    """`offset` is the character position in `text` at which the edit starts."""

    text: str
    offset: int


def edit_text(text: str, other_text: str, random: Generator) -> TextEdit:
    """Insert, delete or replace words. Unrelated words are taken from `other_text`."""
    words = text.split()
    index = int(random.integers(len(words)))
    word = words[index].lower()
    other_words = other_text.lower().split()[-random.choice(UNRELATED_WORD_COUNTS) :]
    # Each option is the number of words to remove, and the words to insert.
    options: list[tuple[int, list[str]]] = [
        (0, other_words),
        (0, [str(random.choice(FUNCTION_WORDS))]),
        (1, other_words[-1:]),
        (min(len(other_words), len(words) - 1), []),
    ]
    for alternatives in (_list_inflections(word), _list_similar_words(word)):
        if alternatives:
            options.append((1, [str(random.choice(alternatives))]))
    removed_count, inserted_words = options[random.integers(len(options))]
    edited_words = [*words[:index], *inserted_words, *words[index + removed_count :]]
    return TextEdit(" ".join(edited_words), sum(len(word) + 1 for word in words[:index]))


def _list_inflections(word: str) -> list[str]:
    lemmas = {lemma for lemmas in getAllLemmas(word).values() for lemma in lemmas}
    forms = {
        form for lemma in lemmas for forms in getAllInflections(lemma).values() for form in forms
    }
    return sorted(forms - {word})


def _list_similar_words(word: str) -> list[str]:
    respellings = {word.replace(old, new, 1) for old, new in CONFUSED_SPELLINGS}
    return sorted(filter(look_up_pronunciations, respellings - {word}))
