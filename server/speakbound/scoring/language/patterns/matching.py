"""Matching of a rule's elements against the tokens of a sentence."""

from collections.abc import Iterator, Sequence

from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.patterns.syntax import Element

Groups = list[list[Token]]


def find_matches(elements: Sequence[Element], sentence: Sentence) -> Iterator[Groups]:
    """Yield, for each match, the tokens that each element consumed."""
    first = elements[0]
    start_tokens = [sentence.tokens[0].previous, *sentence.tokens]
    if first.min_count and not first.is_noun_phrase:
        for labels in first.required:
            start_tokens = [token for token in start_tokens if not labels.isdisjoint(token.labels)]
    for token in start_tokens:
        if (groups := _match_elements(elements, token, sentence)) is not None:
            yield groups


def _match_elements(elements: Sequence[Element], token: Token, sentence: Sentence) -> Groups | None:
    if not elements:
        return []
    for group in _list_candidate_groups(elements[0], token, sentence):
        next_token = group[-1].next if group else token
        if (groups := _match_elements(elements[1:], next_token, sentence)) is not None:
            return [group, *groups]
    return None


def _list_candidate_groups(element: Element, token: Token, sentence: Sentence) -> Groups:
    """Return the token runs from `token` that `element` can consume, longest first."""
    if element.is_noun_phrase:
        groups = [
            phrase.tokens
            for phrase in sentence.noun_phrases
            if phrase.first is token and element.accepts_token(phrase.head)
        ]
        return groups if element.min_count else [*groups, []]
    run: list[Token] = []
    while len(run) < element.max_count and element.accepts_token(token):
        run.append(token)
        token = token.next
    if len(run) < element.min_count:
        return []
    return [run[:length] for length in range(len(run), element.min_count - 1, -1)]
