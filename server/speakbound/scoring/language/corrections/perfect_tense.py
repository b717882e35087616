"""Present tense verbs for a situation that began in the past: "I live here since 2020"."""

from collections.abc import Iterator

from speakbound.scoring.language.analysis.clauses import Clause
from speakbound.scoring.language.analysis.inflection import inflect_lemma
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.analysis.verb_forms import (
    conjugate_present,
    get_verb_number,
    is_present_form,
)
from speakbound.scoring.language.edits import Edit, replace_tokens
from speakbound.scoring.language.results import ChangeKind

_REASON = "Use the present perfect for something that started in the past and is still true."
_STARTING_POINTS = ("NUM", "last", "yesterday", "childhood", "@month", "@weekday", "@day_part")
_QUANTITIES = ("NUM", "@duration_modifier", "the")


def find_perfect_tense_errors(sentence: Sentence) -> Iterator[Edit]:
    for clause in sentence.clauses:
        marker = _find_duration(clause) if is_present_form(clause.verb) else None
        if marker and (edit := _convert_to_perfect(clause.verb)):
            yield edit.add_evidence(marker, marker.next)


def _find_duration(clause: Clause) -> Token | None:
    verb = clause.verb
    complement = verb.skip_forward("ADV")
    has_auxiliary = verb.has_label("~be", "~do") and complement.has_label("VERB", "married")
    main_verb = complement if has_auxiliary else verb
    if main_verb.has_label("~be") and not verb.has_label("SUBJECT_PERSON"):
        return None
    # "Doctors study for six years" is a general statement.
    is_generic = clause.subject.has_label("NNS") and not clause.first.has_label("@possessive")
    for token in main_verb.iterate_following():
        if token.word == "since" and _is_starting_point(token.next):
            return token
        if token.word == "for" and not is_generic and _is_elapsed_duration(token, main_verb):
            return token
        if token.has_label(
            "VERB", "MODAL", "SUB", "WH", "PUNCT", "CONJ", "JJS", "JJR", "most", "first"
        ):
            break
    return None


def _is_starting_point(token: Token) -> bool:
    is_past_clause = token.has_label("@subject_pronoun") and token.next.has_label(
        "was", "were", "came", "moved", "arrived", "graduated"
    )
    is_duration = token.previous.skip_forward(*_QUANTITIES).has_label("@time_unit", "time")
    return is_past_clause or is_duration or token.has_label(*_STARTING_POINTS)


def _is_elapsed_duration(preposition: Token, main_verb: Token) -> bool:
    unit = preposition.skip_forward(*_QUANTITIES, "last", "past", "more", "than")
    if not unit.has_label("@time_unit", "time") or unit is preposition.next:
        return False
    if unit.next.has_label("now", "already") or preposition.next.next.has_label("last", "past"):
        return unit.word != "time" or unit.previous.word == "long"
    is_long = (
        unit.has_label("years", "months")
        or main_verb.word == "waiting"
        or unit.previous.word == "long"
    )
    return (
        is_long
        and unit.next.has_label("BREAK", "CONJ")
        and main_verb.has_label("@continuing", "married")
    )


def _convert_to_perfect(verb: Token) -> Edit | None:
    auxiliary = conjugate_present("have", get_verb_number(verb))
    last = verb.next if verb.next.word == "not" else verb
    negation = "" if last is verb else " not"
    lemma = verb.get_lemma("VERB")
    if lemma == "do" and negation:
        last = last.next
        lemma = last.get_lemma("VERB")
    elif not verb.has_label("@habitual"):
        return None
    replacement = f"{auxiliary}{negation} {inflect_lemma(lemma, 'VBN')}"
    return replace_tokens(verb, last, replacement, ChangeKind.TENSE, _REASON)
