"""Words that are in no word list, corrected to the candidate that best fits the context."""

from collections.abc import Iterator

from speakbound.scoring.language.analysis.fluency import compute_fluency_gain
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.analysis.vocabulary import is_known_word
from speakbound.scoring.language.corrections.spelling_candidates import list_spelling_candidates
from speakbound.scoring.language.edits import Edit, replace_token
from speakbound.scoring.language.results import ChangeKind
from speakbound.scoring.language.tables import load_table

_WORD_LENGTHS = range(3, 21)
_ENGLISH_SUFFIXES = ("ly", "tion", "ogy", "ment", "ents", "times", "more", "ever", "thing", "ness")
_MIN_SUFFIXED_LENGTH = 7


def find_spelling_errors(sentence: Sentence) -> Iterator[Edit]:
    for token in sentence.tokens:
        if spelling := _choose_spelling(token):
            yield replace_token(
                token, spelling, ChangeKind.SPELLING, f"The spelling is “{spelling}”."
            )


def _choose_spelling(token: Token) -> str | None:
    if token.next.has_label("CLITIC") or token.text[1:] != token.word[1:]:
        return None
    if listed_spelling := load_table("misspellings").get(token.word):
        return listed_spelling
    word = token.word
    is_plain_word = word.isascii() and word.isalpha() and len(word) in _WORD_LENGTHS
    if not is_plain_word or is_known_word(word):
        return None
    if _may_be_name(token) or token.previous.has_label("called", "named", '"', "“", "‘"):
        return None
    scores = {
        candidate: compute_fluency_gain(token, token, candidate) - cost
        for candidate, cost in list_spelling_candidates(word).items()
    }
    return max(scores, key=scores.__getitem__, default=None)


def _may_be_name(token: Token) -> bool:
    is_initial = token.previous.has_label("BOUNDARY")
    word = token.word
    has_english_suffix = len(word) >= _MIN_SUFFIXED_LENGTH and word.endswith(_ENGLISH_SUFFIXES)
    return token.has_label("CAPITALIZED") and not (is_initial and has_english_suffix)
