"""Present and present perfect verbs in a clause about a finished time."""

from collections.abc import Iterator

from speakbound.scoring.language.analysis.clauses import Clause
from speakbound.scoring.language.analysis.coordination import find_coordinated_verbs
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.time_expressions import match_past_time
from speakbound.scoring.language.analysis.tokens import Token, join_tokens, list_tokens
from speakbound.scoring.language.analysis.verb_forms import (
    conjugate_past,
    get_verb_number,
    is_present_form,
)
from speakbound.scoring.language.edits import Edit, replace_tokens
from speakbound.scoring.language.results import ChangeKind


def find_past_tense_errors(sentence: Sentence) -> Iterator[Edit]:
    for token in sentence.tokens:
        if marker := match_past_time(token):
            reason = f"“{join_tokens(marker)}” is a finished time, so use a past tense."
            for clause in _list_modified_clauses(marker, sentence.clauses):
                if edit := _convert_to_past(clause.verb, reason):
                    yield edit.add_evidence(*marker)


def find_tense_shifts(sentence: Sentence) -> Iterator[Edit]:
    # Only the first clause is checked, because after it "and" may continue either of two verbs.
    if not sentence.clauses:
        return
    past_verb = sentence.clauses[0].verb
    if not past_verb.has_label("VBD") or past_verb.has_label("VB", "did"):
        return
    verbs = [] if past_verb.has_label("~be") else find_coordinated_verbs(past_verb)
    if sentence.labels.isdisjoint({"@nonpast_time", "@frequency_adverb"}):
        verbs += [clause.verb for clause in sentence.clauses[1:2] if _continues_story(clause)]
    for verb in filter(_is_uninflected_action, verbs):
        if edit := _convert_to_past(verb, "Keep the past tense for actions in the same story."):
            yield edit.add_evidence(past_verb)


def _continues_story(clause: Clause) -> bool:
    is_joined = clause.first.previous.has_label("and", "so", "then")
    return is_joined and clause.first.has_label("@subject_pronoun")


def _is_commentary(verb: Token) -> bool:
    """Return whether `verb` describes the past from the present, like "shows" or "remember"."""
    return verb.has_label("@reporting") and not verb.has_label("@basic_action")


def _is_uninflected_action(verb: Token) -> bool:
    if verb.has_label("have", "do"):
        return not verb.has_label("FINITE") and verb.next.has_label("DET", "NOUN")
    is_state = verb.has_label("@stative", "@lasting_state") or _is_commentary(verb)
    return verb.has_label("VB") and not is_state


def _list_modified_clauses(marker: list[Token], clauses: list[Clause]) -> list[Clause]:
    preceding = list(marker[0].iterate_preceding())
    if not any(token.has_label("VERB", "MODAL", "NOUN", "NAME", "PRON") for token in preceding):
        return _list_narrative_clauses(marker[-1], clauses)
    clause_by_verb = {clause.verb: clause for clause in clauses}
    for token in preceding:
        if _may_govern_time_expression(token):
            break
        if clause := clause_by_verb.get(token):
            is_timeless = _is_commentary(token) or clause.subject.has_label("@narrative")
            return [] if is_timeless else [clause]
    return []


def _may_govern_time_expression(token: Token) -> bool:
    """Return whether a later time may belong to `token`: "thanks for your help last week"."""
    if token.has_label("SUB", "WH", "PUNCT", "than", "since", "@refers_across_time"):
        return token.word != "that"
    if token.has_label("for", "about", "from", "regarding"):
        return token.next.has_label("the", "@possessive")
    is_in_verb_group = token.skip_backward("ADV", "been").has_label("@auxiliary", "to")
    return token.tag == "VERB" and not token.has_label("FINITE") and not is_in_verb_group


def _list_narrative_clauses(marker_end: Token, clauses: list[Clause]) -> list[Clause]:
    """Return the present tense clauses that follow a sentence-initial time expression."""
    clause_by_verb = {clause.verb: clause for clause in clauses}
    narrative: list[Clause] = []
    for token in marker_end.iterate_following():
        if token.has_label("now", "today", "still", "WH", "that", "if", ";", ":", '"', "“"):
            break
        is_participle = token.skip_backward("ADV").has_label("@auxiliary", "been")
        if token.tag == "VERB" and token.has_label("VBD") and not is_participle:
            break
        if clause := clause_by_verb.get(token):
            if token.has_label("VBD", "MODAL") and token.word != "can":
                break
            narrative.append(clause)
    return narrative


def _convert_to_past(verb: Token, reason: str) -> Edit | None:
    if verb.word == "can":
        last = verb.next if verb.next.word == "not" else verb
        replacement = "could" if last is verb else "couldn't"
        return replace_tokens(verb, last, replacement, ChangeKind.TENSE, reason)
    if not is_present_form(verb):
        return None
    last, lemma = verb, verb.get_lemma("VERB")
    participle = verb.skip_forward("ADV")
    if lemma == "have" and participle.has_label("VBN") and participle.tag == "VERB":
        if verb.next.has_label("already", "just", "never"):
            return replace_tokens(verb, verb, "had", ChangeKind.TENSE, reason)
        is_visit = participle.word == "been" and participle.next.word == "to"
        last, lemma = participle, "go" if is_visit else participle.get_lemma()
    replacement = conjugate_past(lemma, get_verb_number(verb))
    adverbs = [token.word for token in list_tokens(verb, last)[1:-1]]
    if adverbs == ["not"]:
        replacement = f"{replacement} not" if lemma == "be" else f"did not {lemma}"
    else:
        replacement = " ".join([*adverbs, replacement])
    return replace_tokens(verb, last, replacement, ChangeKind.TENSE, reason)
