"""Pairs of a subject and its finite verb."""

from dataclasses import dataclass

from speakbound.scoring.language.analysis.noun_phrases import NounPhrase, Number, get_number
from speakbound.scoring.language.analysis.tokens import Token

_MAX_POSTMODIFIER_COUNT = 4

PhraseIndex = dict[Token, NounPhrase]


@dataclass(frozen=True, slots=True)
class Clause:
    first: Token
    subject: Token
    number: Number
    verb: Token


def find_clauses(tokens: list[Token], phrases: list[NounPhrase]) -> list[Clause]:
    """Return the clauses whose subject can be identified, ordered by verb offset."""
    phrase_by_first = {phrase.first: phrase for phrase in phrases}
    clause_by_verb: dict[Token, Clause] = {}
    has_verb = False
    for token in tokens:
        if _can_start_clause(token, has_verb):
            token.labels.add("START")
            if clause := _parse_clause(token, phrase_by_first):
                clause_by_verb.setdefault(clause.verb, clause)
        if token.has_label("SUB", "WH"):
            has_verb = False
        has_verb = has_verb or token in clause_by_verb
    for phrase in phrases:
        if clause := _parse_relative_clause(phrase):
            clause_by_verb.setdefault(clause.verb, clause)
    return sorted(clause_by_verb.values(), key=lambda clause: clause.verb.start)


def _can_start_clause(token: Token, has_verb: bool) -> bool:
    previous = token.previous
    if token.has_label("@subject_pronoun"):
        return not _is_inverted_auxiliary(token.skip_backward("not"))
    if previous.has_label("and", "or"):
        is_new_subject = token.has_label("PRON", "@possessive") or previous.previous.has_label(
            "ADJ", "ADV", "VERB"
        )
        return has_verb and is_new_subject
    if previous.word == "that":
        return previous.tag == "SUB"
    if previous.has_label("@sentence_adverb"):
        return previous.has_label("START")
    if previous.has_label("@takes_bare_clause"):
        return previous.has_label("VERB") and not previous.has_label("VBG", "VBN")
    if previous.has_label("before", "after", "since", "until", "as", "what", "how"):
        return token.has_label("it", "you")
    return previous.has_label("BOUNDARY", ",", ";", "SUB", "but", "so", "when", "where", "why")


def _is_inverted_auxiliary(token: Token) -> bool:
    return token.has_label("@auxiliary", "MODAL") and not token.skip_backward("ADV").has_label(
        "@subject_pronoun", "it", "you", "to"
    )


def _parse_clause(first: Token, phrase_by_first: PhraseIndex) -> Clause | None:
    if first.tag == "VERB" and first.has_label("VBG"):
        return _parse_gerund_clause(first, phrase_by_first)
    subject = phrase_by_first.get(first)
    if subject is None or subject.head.has_label("@article"):
        return None
    phrases = _extend_phrase(subject, phrase_by_first)
    verb = _get_finite_verb(phrases[-1].head) or _skip_relative_clause(phrases[-1].head)
    if verb is None:
        return None
    return Clause(first, subject.head, _get_subject_number(phrases), verb)


def _extend_phrase(phrase: NounPhrase, phrase_by_first: PhraseIndex) -> list[NounPhrase]:
    """Return `phrase` and the phrases that prepositions or conjunctions attach to it."""
    phrases = [phrase]
    while len(phrases) <= _MAX_POSTMODIFIER_COUNT:
        link = phrases[-1].head.next
        attached = phrase_by_first.get(link.next)
        if attached is None or not link.has_label("PREP", "and", "or"):
            break
        if link.tag == "PREP" and (
            attached.head.has_label("@subject_pronoun") or link.has_label("@clause_preposition")
        ):
            break
        phrases.append(attached)
    return phrases


def _get_finite_verb(subject_end: Token) -> Token | None:
    verb = subject_end.skip_forward("ADV", "all", "both")
    is_finite = verb.tag == "VERB" and not verb.has_label("VBG")
    return verb if is_finite or verb.tag == "MODAL" else None


def _skip_relative_clause(antecedent: Token) -> Token | None:
    """Return the main verb after a simple relative clause: "people who live here is"."""
    if antecedent.next.word != "who" or (inner_verb := _get_finite_verb(antecedent.next)) is None:
        return None
    if inner_verb.has_label("@takes_bare_clause", "@reporting", "@auxiliary", "MODAL"):
        return None
    verb = inner_verb.skip_forward("DET", "ADJ", "NOUN", "NAME", "PREP", "ADV")
    return verb if verb.has_label("@auxiliary") and verb.previous.word != "to" else None


def _get_subject_number(phrases: list[NounPhrase]) -> Number:
    subject = phrases[0]
    links = [phrase.first.previous.word for phrase in phrases[1:]]
    if links[:1] == ["and"]:
        are_people = all(phrase.head.has_label("@person", "PRON") for phrase in phrases[:2])
        is_distinct = len(phrases[1].tokens) > 1 or phrases[1].head.has_label("PRON", "@relative")
        return Number.PLURAL if are_people and is_distinct else Number.UNKNOWN
    if "and" in links or "or" in links or _is_list_item(subject):
        return Number.UNKNOWN
    if links[:1] == ["of"] and subject.head.has_label("@partitive", "@quantifier"):
        return _get_partitive_number(subject, phrases[1])
    is_measure = subject.head.has_label("@unit") and subject.head.has_label("NNS")
    return Number.UNKNOWN if is_measure else get_number(subject)


def _is_list_item(subject: NounPhrase) -> bool:
    separator = subject.first.previous
    if subject.head.has_label("@subject_pronoun"):
        has_earlier_verb = any(token.tag == "VERB" for token in separator.iterate_preceding())
        is_conjunct = separator.previous.has_label("NOUN", "NAME", "PRON") and (
            not has_earlier_verb or subject.head.word == "i"
        )
        return separator.has_label("and", "or", "nor") and is_conjunct
    return separator.word == "," and separator.previous.tag == subject.first.tag == "NAME"


def _get_partitive_number(quantifier: NounPhrase, whole: NounPhrase) -> Number:
    if quantifier.head.word == "number":
        is_definite = [token.word for token in quantifier.tokens] == ["the", "number"]
        return Number.SINGULAR if is_definite else Number.UNKNOWN
    is_transparent = quantifier.head.has_label(
        "lot", "lots", "most", "some", "all", "many", "both", "several", "few"
    )
    is_plural = get_number(whole) == Number.PLURAL or whole.head.has_label("them", "us")
    return Number.PLURAL if is_transparent and is_plural else Number.UNKNOWN


def _parse_gerund_clause(gerund: Token, phrase_by_first: PhraseIndex) -> Clause | None:
    if gerund.previous.word == "," and not gerund.previous.previous.has_label("ADV", "opinion"):
        return None
    end = gerund.next if gerund.next.tag == "PREP" else gerund
    phrases = []
    if complement := phrase_by_first.get(end.next):
        phrases = _extend_phrase(complement, phrase_by_first)
    verb = _get_finite_verb(phrases[-1].head if phrases else gerund)
    if verb is None or any(phrase.head.has_label("PRON", "NUM") for phrase in phrases):
        return None
    # "Developing countries are" has a participle, while "Learning languages is" has a gerund.
    is_ambiguous = gerund.next.has_label("NOUN", "ADJ") and not gerund.has_label("@activity")
    is_ambiguous |= any(phrase.first.previous.tag == "CONJ" for phrase in phrases)
    return Clause(gerund, gerund, Number.UNKNOWN if is_ambiguous else Number.SINGULAR, verb)


def _parse_relative_clause(antecedent: NounPhrase) -> Clause | None:
    pronoun, head = antecedent.head.next, antecedent.head
    if not pronoun.has_label("who", "which", "that") or (verb := _get_finite_verb(pronoun)) is None:
        return None
    # After a preposition or a conjunction, the antecedent may be an earlier noun.
    is_attached = antecedent.first.previous.has_label("PREP", "CONJ", ",", "VBG", "VBN", "NOUN")
    is_plural_person = pronoun.word == "who" and head.has_label("@person") and head.has_label("NNS")
    is_certain = not is_attached or (is_plural_person and antecedent.first.previous.word != "of")
    is_certain &= head.has_label("NOUN", "@indefinite_pronoun", "those")
    return Clause(pronoun, head, get_number(antecedent) if is_certain else Number.UNKNOWN, verb)
