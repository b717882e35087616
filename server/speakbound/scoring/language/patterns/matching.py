"""Matching of a rule's elements against the tokens of a sentence."""

from collections.abc import Iterator, Sequence

from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.patterns.syntax import Element

Groups = list[list[Token]]


def find_matches(elements: Sequence[Element], sentence: Sentence) -> Iterator[Groups]:
    """Yield, for each match, the tokens that each element consumed."""
    for token in _list_start_tokens(elements, sentence):
        if (groups := _match_elements(elements, token, sentence)) is not None:
            yield groups


def _list_start_tokens(elements: Sequence[Element], sentence: Sentence) -> list[Token]:
    """Filter by the leading single-token elements, which is much faster than backtracking."""
    tokens = [sentence.tokens[0].previous, *sentence.tokens]
    indices: Sequence[int] = range(len(tokens))
    tokens += [tokens[-1].next] * len(elements)
    for offset, element in enumerate(elements):
        if element.is_noun_phrase or element.min_count != element.max_count:
            break
        for labels in element.required:
            indices = [
                index for index in indices if not labels.isdisjoint(tokens[index + offset].labels)
            ]
    return [tokens[index] for index in indices]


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
