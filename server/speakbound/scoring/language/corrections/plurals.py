"""Nouns whose number contradicts their determiner."""

from collections.abc import Iterator

from speakbound.scoring.language.analysis.countability import is_countable_singular
from speakbound.scoring.language.analysis.inflection import inflect_lemma
from speakbound.scoring.language.analysis.noun_phrases import NounPhrase, Number
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.edits import Edit, replace_token
from speakbound.scoring.language.results import ChangeKind


def find_plural_errors(sentence: Sentence) -> Iterator[Edit]:
    for phrase in sentence.noun_phrases:
        head = phrase.head
        if not head.has_label("HEAD") or any(token.tag == "POS" for token in phrase.tokens):
            continue
        trigger = _get_plural_determiner(phrase) or _get_plural_partitive(phrase)
        if trigger and is_countable_singular(head):
            reason = f"Use a plural noun after “{trigger}”."
            plural = inflect_lemma(head.word, "NNS")
            edit = replace_token(head, plural, ChangeKind.PLURAL, reason)
            yield edit.add_evidence(phrase.first, phrase.first.previous)


def find_singular_generic_subjects(sentence: Sentence) -> Iterator[Edit]:
    """In "older student learn faster", the verb shows that the noun lacks its ending."""
    phrase_by_head = {phrase.head: phrase for phrase in sentence.noun_phrases}
    for clause in sentence.clauses:
        head, phrase = clause.subject, phrase_by_head.get(clause.subject)
        if phrase is None or clause.number != Number.SINGULAR or clause.first is not phrase.first:
            continue
        is_bare = all(token.has_label("ADJ", "NOUN") for token in phrase.tokens)
        is_count_noun = is_countable_singular(head) and not head.has_label("@mass", "@abstract")
        is_plural_verb = clause.verb.has_label("are", "were", "have", "do") or (
            head.has_label("@person") and clause.verb.has_label("VB", "MODAL")
        )
        if is_bare and is_count_noun and is_plural_verb and not head.has_label("@relative", "man"):
            plural = inflect_lemma(head.word, "NNS")
            reason = f"To speak in general, use the plural: “{plural}”."
            yield replace_token(head, plural, ChangeKind.PLURAL, reason).add_evidence(clause.verb)


def _get_plural_determiner(phrase: NounPhrase) -> str | None:
    modifiers = phrase.tokens[:-1]
    if any(token.has_label("a", "an", "one", "1", "each", "this", "per") for token in modifiers):
        return "a few" if [token.word for token in modifiers[:2]] == ["a", "few"] else None
    for token in modifiers:
        if token.word == "both" and any(later.word == "and" for later in token.iterate_following()):
            continue
        if token.has_label("@plural_determiner") or _is_plural_count(token, phrase):
            return token.word
    return None


def _is_plural_count(token: Token, phrase: NounPhrase) -> bool:
    if token.tag != "NUM" or token.has_label("YEAR", "zero", "0") or token.next.word == "last":
        return False
    is_decimal = token.next.word == "point" and token.next.next.tag == "NUM"
    if is_decimal:
        return False
    if token.has_label("million", "billion") and not phrase.head.has_label("@person", "@unit"):
        return False
    # A number after a noun is an identifier: "type 2 error", "June 5 meeting".
    if token.previous.has_label("NOUN", "NAME", "PUNCT") and token.previous.word != ",":
        return False
    if token.word.isdecimal():
        return (
            token is phrase.first
            and token.next is phrase.head
            and not phrase.head.has_label("OFTEN_VERB")
        )
    return not token.has_label("DIGITS") and (
        token.next is phrase.head or not token.next.has_label("@unit", "NOUN")
    )


def _get_plural_partitive(phrase: NounPhrase) -> str | None:
    preposition = phrase.first.previous
    quantifier = preposition.previous
    if preposition.word != "of" or phrase.head.has_label(
        "@mass", "kind", "family", "crew", "audience", "group"
    ):
        return None
    if phrase.first.has_label("the", "@possessive"):
        is_selection = quantifier.has_label("one", "many", "several", "few", "both", "each", "two")
        is_selection &= not quantifier.previous.has_label("NOUN", "NAME", "the")
        return f"{quantifier.word} of" if is_selection else None
    is_quantity = quantifier.has_label("lot", "lots", "couple", "number", "@large_number", "plenty")
    is_countable = phrase.head.has_label("@countable", "@person", "@time_unit")
    return (
        f"{quantifier.word} of" if is_quantity and is_countable and not phrase.determiners else None
    )
