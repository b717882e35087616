"""The scope of negation in a sentence."""

from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token

NEGATORS = ("not", "no", "never", "none", "nobody", "nothing", "neither", "nor", "without")
_SCOPE_BOUNDARIES = (
    "but",
    "so",
    "because",
    "although",
    "though",
    "instead",
    "while",
    "until",
    "WH",
)


def find_negated_tokens(sentence: Sentence) -> set[Token]:
    """Return the tokens from each negator to the end of its clause, and that clause's subject."""
    clause_starts = {clause.first for clause in sentence.clauses}
    subject_by_verb = {
        clause.verb: clause.subject for clause in sentence.clauses if clause.subject.tag != "PRON"
    }
    negated_tokens = set()
    is_negated = False
    for token in sentence.tokens:
        if _is_negator(token):
            is_negated = True
            verb = token.previous if token.previous in subject_by_verb else token.next
            negated_tokens.add(subject_by_verb.get(verb, token))
        elif _ends_scope(token, clause_starts):
            is_negated = False
        if is_negated:
            negated_tokens.add(token)
    return negated_tokens


def _is_negator(token: Token) -> bool:
    is_affirmative_idiom = token.next.has_label("only", "just", "doubt", "wait", "matter")
    is_interjection = token.word == "no" and token.next.has_label("BREAK", "PRON", "@possessive")
    return token.has_label(*NEGATORS) and not is_affirmative_idiom and not is_interjection


def _ends_scope(token: Token, clause_starts: set[Token]) -> bool:
    if token in clause_starts:
        # "I don't think I will return" negates the embedded clause.
        return not token.skip_backward("that").has_label("~think", "~believe", "~expect", "sure")
    if token.word == "and":
        return token.skip_forward("ADV").has_label("VERB", "MODAL")
    return token.has_label(*_SCOPE_BOUNDARIES, ",", ";", ":", "—", "after", "before")
