"""Formatting of the reason that a learner sees for a rule's match."""

from itertools import chain

from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.patterns.matching import Groups
from speakbound.scoring.language.patterns.syntax import Element, Rule
from speakbound.scoring.language.patterns.templates import format_group, join_phrases


def format_reason(rule: Rule, groups: Groups, replacement: str) -> str:
    return rule.reason.format(
        original=format_group(list(chain(*groups[rule.target]))),
        replacement=replacement,
        phrase=_format_corrected_phrase(rule, groups, replacement),
    )


def _format_corrected_phrase(rule: Rule, groups: Groups, replacement: str) -> str:
    """Return the corrected match, without the outer context that the rule does not name."""
    named_indices = [index for index, element in enumerate(rule.elements) if _names_words(element)]
    before = _list_words(groups[min([rule.target.start, *named_indices]) : rule.target.start])
    after = _list_words(groups[rule.target.stop : max(named_indices, default=0) + 1])
    target = list(chain(*groups[rule.target]))
    if not replacement:
        before = before or _list_words([[target[0].previous]])
    if not replacement or not (before or after or " " in replacement):
        after = after or _list_words([[target[-1].next]])
    while after and after[-1].tag in ("DET", "ADJ") and after[-1].next.tag in ("ADJ", "NOUN"):
        after.append(after[-1].next)
    return join_phrases(format_group(before), replacement, format_group(after))


def _list_words(groups: Groups) -> list[Token]:
    return [token for token in chain(*groups) if token.has_label("WORD")]


def _names_words(element: Element) -> bool:
    return any(not any(map(str.isupper, labels)) for labels in element.required)
