"""Missing articles, and the choice between "a" and "an"."""

import math
import re
from collections.abc import Iterator

from speakbound.scoring.language.analysis.countability import is_countable_singular
from speakbound.scoring.language.analysis.fluency import compute_fluency_gain
from speakbound.scoring.language.analysis.noun_phrases import NounPhrase
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.edits import Edit, get_medial_text, replace_token
from speakbound.scoring.language.results import ChangeKind

_VOWEL_SOUND = re.compile(
    r"(?!uni(?![mn]|dent)|unanim|u[bcfkrstv][aeiou]|ukr|eu|ewe|one(?!r)|once)[aeiou]"
    r"|hour|honest|hono|heir"
)
_VARIABLE_INITIAL_SOUND = re.compile(r"herb|histor|homage|[a-z]-|[^aeiouy]+$|x")
# An added word lowers a sentence's probability, so a loss of this size still supports an article.
_MIN_FLUENCY_GAIN = -0.3
_MIN_IDIOM_FLUENCY_GAIN = 1.0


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


def find_missing_articles(sentence: Sentence) -> Iterator[Edit]:
    for phrase in sentence.noun_phrases:
        if not _is_bare_singular(phrase) or not _requires_determiner(phrase):
            continue
        first = phrase.first
        candidates = [f"{article} {get_medial_text(first)}" for article in _list_articles(phrase)]
        gains = {text: compute_fluency_gain(first, first, text) for text in candidates}
        replacement = max(gains, key=gains.__getitem__)
        if gains[replacement] >= _get_min_fluency_gain(phrase):
            reason = f"“{phrase.head.word}” is countable, so the singular needs an article."
            edit = replace_token(first, replacement, ChangeKind.ARTICLE, reason)
            yield edit.add_evidence(first.previous, phrase.head)


def _is_bare_singular(phrase: NounPhrase) -> bool:
    head = phrase.head
    is_countable = head.has_label("@countable") or (
        head.has_label("@countable_when_modified") and head.previous.tag == "ADJ"
    )
    is_countable |= (
        _is_introduced(phrase)
        and is_countable_singular(head)
        and not head.has_label("@mass", "@abstract", "@meal")
    )
    if not (is_countable and head.has_label("NN") and head.has_label("HEAD")):
        return False
    return not any(
        token.has_label("DET", "NUM", "POS", "NAME", "VBG", "@replaces_article")
        and not token.has_label("@participial_adjective", "@language")
        for token in phrase.tokens[:-1]
    )


def _requires_determiner(phrase: NounPhrase) -> bool:
    previous, head = phrase.first.previous, phrase.head
    # Paired nouns need no article: "door to door", "husband and wife".
    if head.next.has_label("and", "or", "to", "by", "after", ",") and head.next.next.has_label(
        "NN"
    ):
        return head.next.next.tag != "NOUN" and previous.tag == "VERB"
    if head.next.has_label("VBG") and not _is_introduced(phrase):
        return False
    if len(phrase.tokens) == 1 and (
        head.has_label("VBG")
        or (head.has_label("VB") and previous.word == "to" and not head.has_label("@destination"))
    ):
        return False
    if previous.tag == "PREP":
        return not previous.has_label("by", "per", "of", "via", "between", "than") and (
            previous.previous.word != head.word
        )
    if previous.has_label("BOUNDARY"):
        return head.has_label("SUBJECT") and head.next.has_label(
            "@auxiliary", "VBD", "MODAL", "shows"
        )
    verb = phrase.first.skip_backward("not", "also", "still", "really", "just", "me", "him", "us")
    return verb.tag == "VERB" and not verb.has_label(
        "~elect", "~appoint", "~name", "~call", "~turn"
    )


def _get_min_fluency_gain(phrase: NounPhrase) -> float:
    is_described = phrase.head.previous.tag == "ADJ" and not phrase.first.has_label(
        "first", "second"
    )
    is_listed = phrase.head.has_label("@countable") or (
        phrase.head.has_label("@countable_when_modified") and is_described
    )
    if not is_listed or (phrase.head.has_label("@bare_in_idiom") and not is_described):
        return _MIN_IDIOM_FLUENCY_GAIN
    return -math.inf if _is_introduced(phrase) else _MIN_FLUENCY_GAIN


def _is_introduced(phrase: NounPhrase) -> bool:
    """Return whether the phrase follows a verb that normally introduces something new."""
    return phrase.first.skip_backward("ADV", "me", "him", "us").has_label("@introduces_object")


def _list_articles(phrase: NounPhrase) -> list[str]:
    indefinite_article = choose_indefinite_article(phrase.first.word)
    is_unique = any(
        token.has_label("JJS", "@needs_definite_article", "first") for token in phrase.tokens
    )
    if is_unique or phrase.first.previous.has_label("BOUNDARY"):
        return ["the"]
    if (
        _is_introduced(phrase)
        or phrase.first.previous.has_label("as", "for", "like", "with")
        or phrase.first.previous.previous.has_label("~live", "~work", "~stay")
    ):
        return [indefinite_article]
    return [indefinite_article, "the"]
