"""The choice between "a" and "an"."""

import re
from collections.abc import Iterator

from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.edits import Edit, replace_token
from speakbound.scoring.language.results import ChangeKind

_VOWEL_SOUND = re.compile(
    r"(?!uni(?![mn]|dent)|unanim|u[bcfkrstv][aeiou]|ukr|eu|ewe|one(?!r)|once)[aeiou]"
    r"|hour|honest|hono|heir"
)
_VARIABLE_INITIAL_SOUND = re.compile(r"herb|histor|homage|[a-z]-|[^aeiouy]+$|x")


def choose_indefinite_article(next_word: str) -> str:
    return "an" if _VOWEL_SOUND.match(next_word.lower()) else "a"


def find_indefinite_article_errors(sentence: Sentence) -> Iterator[Edit]:
    for token in sentence.tokens:
        following = token.next
        is_letter_name = token.text == "A" and not token.previous.has_label("BOUNDARY")
        if not token.has_label("a", "an") or is_letter_name or following.start == token.end:
            continue
        is_spelled_word = following.text[1:].islower() and following.text.isascii()
        if not is_spelled_word or not following.has_label("NOUN", "ADJ", "ADV", "NAME", "VERB"):
            continue
        article = choose_indefinite_article(following.word)
        if article != token.word and not _VARIABLE_INITIAL_SOUND.match(following.word):
            sound = "vowel" if article == "an" else "consonant"
            reason = f"“{following.text}” starts with a {sound} sound, so use “{article}”."
            yield replace_token(token, article, ChangeKind.ARTICLE, reason).add_evidence(following)
