"""Singular countable nouns without a determiner."""

import math
from collections.abc import Iterator

from speakbound.scoring.language.analysis.countability import is_countable_singular
from speakbound.scoring.language.analysis.fluency import choose_most_fluent
from speakbound.scoring.language.analysis.noun_phrases import NounPhrase
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.corrections.articles import choose_indefinite_article
from speakbound.scoring.language.edits import Edit, get_medial_text, replace_token
from speakbound.scoring.language.results import ChangeKind

# An added word lowers a sentence's probability, so a small loss still supports an article.
_MIN_FLUENCY_GAIN = -0.3
_MIN_UNCERTAIN_FLUENCY_GAIN = 1.0
_DETERMINER_SUBSTITUTES = ("DET", "NUM", "POS", "NAME", "VBG", "@replaces_article")


def find_missing_articles(sentence: Sentence) -> Iterator[Edit]:
    for phrase in sentence.noun_phrases:
        if not _is_bare_singular(phrase) or not _requires_determiner(phrase):
            continue
        first = phrase.first
        candidates = [f"{article} {get_medial_text(first)}" for article in _list_articles(phrase)]
        replacement, gain = choose_most_fluent(first, first, candidates)
        if gain >= _get_min_fluency_gain(phrase):
            reason = f"“{phrase.head.word}” is countable, so the singular needs an article."
            edit = replace_token(first, replacement, ChangeKind.ARTICLE, reason)
            yield edit.add_evidence(first.previous, phrase.head)


def _is_bare_singular(phrase: NounPhrase) -> bool:
    head = phrase.head
    if not (head.has_label("HEAD") and head.has_label("NN")):
        return False
    for modifier in phrase.tokens[:-1]:
        is_adjective = modifier.has_label("@participial_adjective", "@language")
        if modifier.has_label(*_DETERMINER_SUBSTITUTES) and not is_adjective:
            return False
    may_be_countable = is_countable_singular(head) and not head.has_label(
        "@mass", "@abstract", "@meal"
    )
    return _is_listed_as_countable(phrase) or (may_be_countable and _is_introduced(phrase))


def _is_listed_as_countable(phrase: NounPhrase) -> bool:
    if phrase.head.has_label("@countable_when_modified"):
        return _has_descriptive_adjective(phrase)
    return phrase.head.has_label("@countable")


def _has_descriptive_adjective(phrase: NounPhrase) -> bool:
    return phrase.head.previous.tag == "ADJ" and not phrase.first.has_label("first", "second")


def _requires_determiner(phrase: NounPhrase) -> bool:
    previous, head, following = phrase.first.previous, phrase.head, phrase.head.next
    # Paired nouns need no article: "door to door", "husband and wife".
    if following.has_label("and", "or", "to", "by", "after", ",") and following.next.tag == "NOUN":
        return False
    if _may_be_verb(phrase) or (following.has_label("VBG") and not _is_introduced(phrase)):
        return False
    if previous.tag == "PREP":
        takes_bare_noun = previous.has_label("by", "per", "of", "via", "between", "than")
        is_title = previous.word == "as" and previous.previous.has_label(
            "BOUNDARY", "~serve", "~act", "~resign"
        )
        return not takes_bare_noun and not is_title and previous.previous.word != head.word
    if previous.has_label("BOUNDARY"):
        return head.has_label("SUBJECT") and following.has_label("@auxiliary", "VBD", "MODAL")
    verb = _get_governing_verb(phrase)
    is_modifier = verb.skip_backward("ADV", "ADJ").has_label("@article", "@possessive", "POS")
    return verb.tag == "VERB" and not is_modifier and not verb.has_label("@assigns_role")


def _may_be_verb(phrase: NounPhrase) -> bool:
    head = phrase.head
    is_infinitive = head.previous.word == "to" and head.has_label("VB")
    return head is phrase.first and (head.has_label("VBG") or is_infinitive)


def _get_min_fluency_gain(phrase: NounPhrase) -> float:
    head = phrase.head
    may_be_idiom = head.has_label("@bare_in_idiom") and not _has_descriptive_adjective(phrase)
    if may_be_idiom or not _is_listed_as_countable(phrase):
        return _MIN_UNCERTAIN_FLUENCY_GAIN
    return -math.inf if _is_introduced(phrase) else _MIN_FLUENCY_GAIN


def _get_governing_verb(phrase: NounPhrase) -> Token:
    return phrase.first.skip_backward("not", "also", "still", "really", "just", "me", "him", "us")


def _is_introduced(phrase: NounPhrase) -> bool:
    """Return whether `phrase` follows a verb that normally introduces something new."""
    return _get_governing_verb(phrase).has_label("@introduces_object")


def _list_articles(phrase: NounPhrase) -> list[str]:
    previous = phrase.first.previous
    is_unique = any(token.has_label("JJS", "@needs_definite_article") for token in phrase.tokens)
    if is_unique or previous.has_label("BOUNDARY"):
        return ["the"]
    indefinite_article = choose_indefinite_article(phrase.first.word)
    is_description = previous.has_label("as", "for", "like", "with")
    is_new_location = previous.previous.has_label("~live", "~work", "~stay")
    if _is_introduced(phrase) or is_description or is_new_location:
        return [indefinite_article]
    return [indefinite_article, "the"]
