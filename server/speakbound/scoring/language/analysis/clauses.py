"""Pairs of a subject and its finite verb."""

from dataclasses import dataclass

from speakbound.scoring.language.analysis.clause_starts import can_start_clause
from speakbound.scoring.language.analysis.homographs import may_be_noun
from speakbound.scoring.language.analysis.noun_phrases import NounPhrase, Number, get_number
from speakbound.scoring.language.analysis.subject_number import get_subject_number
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
        if can_start_clause(token, has_verb):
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


def _parse_clause(first: Token, phrase_by_first: PhraseIndex) -> Clause | None:
    if first.tag == "VERB" and first.has_label("VBG"):
        return _parse_gerund_clause(first, phrase_by_first)
    subject = phrase_by_first.get(first)
    if subject is None or subject.head.has_label("@article"):
        return None
    phrases = _extend_phrase(subject, phrase_by_first)
    verb = _get_finite_verb(phrases[-1].head) or _skip_relative_clause(phrases[-1].head)
    if verb is None or may_be_noun(verb, first) or any(map(_hides_clause, phrases)):
        return None
    return Clause(first, subject.head, get_subject_number(phrases), verb)


def _hides_clause(phrase: NounPhrase) -> bool:
    """Return whether `phrase` joins a noun to the subject of its clause: "the way people talk"."""
    return any(
        token.has_label("way", "time", "reason", "thing", "money") for token in phrase.tokens[:-1]
    )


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
    if verb.previous.word == "there":
        return None
    is_finite = verb.tag == "VERB" and not verb.has_label("VBG")
    return verb if is_finite or verb.tag == "MODAL" else None


def _skip_relative_clause(antecedent: Token) -> Token | None:
    """Return the main verb after a simple relative clause: "the people who live here is"."""
    inner_verb = _get_relative_clause_verb(antecedent)
    if inner_verb is None or inner_verb.has_label("@reporting", "@causative", "~watch"):
        return None
    verb = inner_verb.skip_forward("DET", "ADJ", "NOUN", "NAME", "NUM", "PREP", "ADV", "me", "us")
    context = verb.skip_backward("ADV")
    is_participle = verb.has_label("VBN", "VBG") and not verb.has_label("VB")
    if verb.tag != "VERB" or is_participle or context.has_label("MODAL", "~do", "to"):
        return None
    is_certain = verb.has_label("@auxiliary") or (
        verb.has_label("MOSTLY_VERB") and context.tag != "VERB"
    )
    return verb if is_certain else None


def _get_relative_clause_verb(antecedent: Token) -> Token | None:
    is_time = antecedent.has_label("@time_unit", "@calendar_period", "@day_part")
    if is_time or not antecedent.has_label("NOUN", "@indefinite_pronoun", "those"):
        return None
    subject = antecedent.next
    if subject.has_label("who", "that", "which") and subject.next.tag == "PRON":
        subject = subject.next
    is_relative = subject.has_label("who", "that", "which", "@subject_pronoun", "you")
    return _get_finite_verb(subject) if is_relative else None


def _parse_gerund_clause(gerund: Token, phrase_by_first: PhraseIndex) -> Clause | None:
    if gerund.previous.word == "," and not gerund.previous.previous.has_label("ADV", "opinion"):
        return None
    end = gerund.next if gerund.next.has_label("PREP", "too", "so") else gerund
    phrases = []
    if complement := phrase_by_first.get(end.next):
        phrases = _extend_phrase(complement, phrase_by_first)
    verb = _get_finite_verb(phrases[-1].head if phrases else gerund)
    if verb is None or may_be_noun(verb, gerund) or any(map(_hides_clause, phrases)):
        return None
    # "Having students choose" has an infinitive, not a finite verb.
    is_causative = gerund.has_label("having", "@causative") and gerund.next.has_label("@person")
    if is_causative and verb.has_label("VB") and not verb.has_label("@causative"):
        return None
    if any(phrase.head.has_label("PRON", "NUM") for phrase in phrases):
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
