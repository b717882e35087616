"""Subject-verb agreement."""

from collections.abc import Iterator

from speakbound.scoring.language.analysis.clauses import Clause
from speakbound.scoring.language.analysis.coordination import find_coordinated_verbs
from speakbound.scoring.language.analysis.noun_phrases import Number
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.analysis.verb_forms import (
    conjugate_past,
    conjugate_present,
    is_present_form,
)
from speakbound.scoring.language.edits import Edit, get_medial_text, replace_token
from speakbound.scoring.language.results import ChangeKind

_UNREAL_CONDITION_TRIGGERS = {"if", "~wish", "though", "suppose", "imagine", "rather", "unless"}
_MANDATIVE_TRIGGERS = {"@mandative", "@mandative_modifier", "lest"}


def find_agreement_errors(sentence: Sentence) -> Iterator[Edit]:
    for clause in sentence.clauses:
        if clause.number == Number.UNKNOWN or _may_be_subjunctive(clause):
            continue
        if _follows_question_auxiliary(clause):
            continue
        verbs = [clause.verb]
        is_embedded = clause.first.previous.has_label("NOUN", "VERB", "that", "WH")
        if not is_embedded and not clause.verb.has_label("VBD", "MODAL", "@auxiliary"):
            verbs += find_coordinated_verbs(clause.verb)
        for verb in verbs:
            expected_form = _get_agreeing_form(verb, clause.number)
            if expected_form != verb.word:
                subject = get_medial_text(clause.subject)
                reason = f"The verb agrees with its subject, “{subject}”: use “{expected_form}”."
                edit = replace_token(verb, expected_form, ChangeKind.AGREEMENT, reason)
                yield edit.add_evidence(clause.first)


def _get_agreeing_form(verb: Token, number: Number) -> str:
    if verb.has_label("was", "were"):
        return conjugate_past("be", number)
    if not is_present_form(verb):
        return verb.word
    if verb.has_label("VBZ") and number == Number.SINGULAR:
        return verb.word
    if verb.has_label("need", "dare") and verb.next.has_label("not", "only"):
        return verb.word
    return conjugate_present(verb.get_lemma("VERB"), number)


def _follows_question_auxiliary(clause: Clause) -> bool:
    """In "where did all that water go", the tagger can read "that" as a subordinator."""
    auxiliary = clause.first.skip_backward("that", "all", "not")
    return auxiliary.has_label("~do", "MODAL") and auxiliary.previous.has_label("BOUNDARY", "WH")


def _may_be_subjunctive(clause: Clause) -> bool:
    if clause.verb.word == "were":
        triggers = _UNREAL_CONDITION_TRIGGERS
    elif clause.verb.has_label("VB") and clause.first.previous.has_label("that", "VERB", "lest"):
        triggers = _MANDATIVE_TRIGGERS
    else:
        return False
    return any(token.has_label(*triggers) for token in clause.first.iterate_preceding())
