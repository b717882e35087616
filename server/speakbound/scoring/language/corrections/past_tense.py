"""Present and present perfect verbs in a clause about a finished time."""

from collections.abc import Iterator
from datetime import UTC, datetime

from speakbound.scoring.language.analysis.clauses import Clause
from speakbound.scoring.language.analysis.coordination import find_coordinated_verbs
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token, join_tokens, list_tokens
from speakbound.scoring.language.analysis.verb_forms import conjugate_past, get_verb_number
from speakbound.scoring.language.edits import Edit, replace_tokens
from speakbound.scoring.language.results import ChangeKind

# After these words a time expression modifies a noun or a comparison instead of the verb.
_NON_ADVERBIAL_CONTEXT = ("PREP", "DET", "POS", "CONJ", "is")


def find_past_tense_errors(sentence: Sentence) -> Iterator[Edit]:
    for token in sentence.tokens:
        if marker := _match_past_time(token):
            reason = f"“{join_tokens(marker)}” is a finished time, so use the past simple."
            for clause in _list_modified_clauses(marker, sentence.clauses):
                if edit := _convert_to_past(clause.verb, reason):
                    yield edit.add_evidence(*marker)


def find_tense_shifts(sentence: Sentence) -> Iterator[Edit]:
    reason = "Keep the past tense for actions in the same story."
    for clause in sentence.clauses:
        if clause.verb.has_label("VBD") and not clause.verb.has_label("VB", "~be", "did"):
            # In a later clause, "and" may continue the main verb instead of this one.
            if clause is not sentence.clauses[0] or clause.first.previous.has_label("NOUN", "VERB"):
                continue
            for verb in find_coordinated_verbs(clause.verb):
                is_action = verb.has_label("VB") and not verb.has_label(
                    "@stative", "@lasting_state"
                )
                is_perfect = verb.word == "have" and verb.skip_forward("ADV", "since").has_label(
                    "VBN"
                )
                if is_action and not is_perfect and (edit := _convert_to_past(verb, reason)):
                    yield edit.add_evidence(clause.verb)


def _match_past_time(token: Token) -> list[Token]:
    """Return the tokens of the past time expression whose keyword is `token`, if there is one."""
    first = last = token
    if token.word == "last" and token.next.has_label("@calendar_period", "@weekday", "@month"):
        last = token.next
    elif token.word == "ago":
        first = token.skip_backward("@time_unit", "NUM", "@duration_modifier", "time").next
    elif token.word == "in" and _is_past_year(token.next):
        last = token.next
    elif token.word == "when" and token.next.has_label("@subject_pronoun"):
        last = token.next.next
        if not last.has_label("VBD") or last.has_label("VB"):
            return []
    elif token.word != "yesterday":
        return []
    is_adverbial = not first.skip_backward("ADV").has_label(*_NON_ADVERBIAL_CONTEXT)
    is_adverbial |= first.previous.tag == "CONJ" and first.previous.previous.has_label("BOUNDARY")
    return list_tokens(first, last) if is_adverbial and not last.next.has_label("POS", "is") else []


def _is_past_year(token: Token) -> bool:
    return token.has_label("YEAR") and int(token.word) < datetime.now(UTC).year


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
            return [clause for clause in clauses if clause.verb is token and not is_commentary]
        if token.tag == "VERB" and not token.skip_backward("ADV", "been").has_label(
            "@auxiliary", "to"
        ):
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
        is_visit = participle.word == "been" and participle.next.word == "to"
        last, lemma = participle, "go" if is_visit else participle.get_lemma()
    replacement = conjugate_past(lemma, get_verb_number(verb))
    adverbs = [token.word for token in list_tokens(verb, last)[1:-1]]
    if adverbs == ["not"]:
        replacement = f"{replacement} not" if lemma == "be" else f"did not {lemma}"
    else:
        replacement = " ".join([*adverbs, replacement])
    return replace_tokens(verb, last, replacement, ChangeKind.TENSE, reason)
