"""Present and present perfect verbs in a clause about a finished time."""

from collections.abc import Iterator

from speakbound.scoring.language.analysis.clauses import Clause
from speakbound.scoring.language.analysis.coordination import find_coordinated_verbs
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.time_expressions import match_past_time
from speakbound.scoring.language.analysis.tokens import Token, join_tokens, list_tokens
from speakbound.scoring.language.analysis.verb_forms import conjugate_past, get_verb_number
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
    # In a later clause, "and" may continue the main verb instead of that clause's verb.
    for clause in sentence.clauses[:1]:
        if not clause.verb.has_label("VBD") or clause.verb.has_label("VB", "did"):
            continue
        verbs = [] if clause.verb.has_label("~be") else find_coordinated_verbs(clause.verb)
        if sentence.labels.isdisjoint({"@nonpast_time", "@frequency_adverb"}):
            verbs += [
                later.verb
                for later in sentence.clauses[1:2]
                if later.first.has_label("@subject_pronoun")
                and later.first.previous.has_label("and", "so", "then")
            ]
        for verb in filter(_is_uninflected_action, verbs):
            if edit := _convert_to_past(verb, "Keep the past tense for actions in the same story."):
                yield edit.add_evidence(clause.verb)


def _is_uninflected_action(verb: Token) -> bool:
    if verb.has_label("have", "do"):
        return not verb.has_label("FINITE") and verb.next.has_label("DET", "NOUN")
    is_state = verb.has_label("@stative", "@lasting_state") or (
        verb.has_label("@reporting") and not verb.has_label("@basic_action")
    )
    return verb.has_label("VB") and not is_state


def _list_modified_clauses(marker: list[Token], clauses: list[Clause]) -> list[Clause]:
    preceding = list(marker[0].iterate_preceding())
    if not any(token.has_label("VERB", "MODAL", "NOUN", "NAME", "PRON") for token in preceding):
        return _list_narrative_clauses(marker[-1], clauses)
    for token in preceding:
        if (
            token.has_label("SUB", "WH", "PUNCT", "than", "since", "~plan", "~hope", "~expect")
            and token.word != "that"
        ):
            break
        if token.has_label("FINITE"):
            is_commentary = token.has_label("@reporting") and not token.has_label("@basic_action")
            # "The graph shows" and "the story takes place" stay in the present.
            return [
                clause
                for clause in clauses
                if clause.verb is token
                and not is_commentary
                and not clause.subject.has_label("@narrative")
            ]
        is_in_verb_group = token.skip_backward("ADV", "been").has_label("@auxiliary", "to")
        if token.tag == "VERB" and not is_in_verb_group:
            break
    return []


def _list_narrative_clauses(marker_end: Token, clauses: list[Clause]) -> list[Clause]:
    """Return the present tense clauses that follow a sentence-initial time expression."""
    clause_by_verb = {clause.verb: clause for clause in clauses}
    narrative: list[Clause] = []
    for token in marker_end.iterate_following():
        if token.has_label("now", "today", "still", "WH", "that", "if", ";", ":", '"', "“"):
            break
        if token.tag == "VERB" and token.has_label("VBD") and not token.has_label("VBN"):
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
    if verb.has_label("VBD", "MODAL", "be") or not verb.has_label("VB", "VBP", "VBZ"):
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
