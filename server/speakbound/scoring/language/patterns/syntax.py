"""Parsing of a rule such as `~depend [of|from] -> on`."""

import math
import re
from dataclasses import dataclass

from speakbound.scoring.language.analysis.tokens import Token

NOUN_PHRASE = "NP"
_RULE = re.compile(
    r"(?P<before>[^\[]*)\[(?P<target>[^\]]+)\](?P<after>.*?) (?P<arrow>->|==?>)(?P<templates>.*)"
)
_MIN_FLUENCY_GAIN_BY_ARROW = {"->": -math.inf, "=>": 0.5, "==>": 2.0}
_COUNT_RANGE_BY_QUANTIFIER = {"**": (0, 14), "*": (0, 4), "?": (0, 1)}


class RuleSyntaxError(ValueError):
    pass


@dataclass(frozen=True, slots=True)
class Element:
    """Matches a token that has a label from each set in `required` and none of `excluded`."""

    required: tuple[frozenset[str], ...]
    excluded: frozenset[str]
    min_count: int = 1
    max_count: int = 1
    is_noun_phrase: bool = False

    def accepts_token(self, token: Token) -> bool:
        labels = token.labels
        return not any(map(labels.isdisjoint, self.required)) and labels.isdisjoint(self.excluded)


@dataclass(frozen=True, slots=True)
class Rule:
    """`target` is the slice of `elements` that one of `templates` replaces."""

    source: str
    elements: tuple[Element, ...]
    target: slice
    templates: tuple[str, ...]
    min_fluency_gain: float
    reason: str


def parse_rule(source: str, reason: str) -> Rule:
    match = _RULE.fullmatch(source)
    if match is None:
        raise RuleSyntaxError(f"source={source!r} is not 'context [target] context -> template'")
    before, target, after = (match[name].split() for name in ("before", "target", "after"))
    return Rule(
        source=source,
        elements=tuple(map(_parse_element, [*before, *target, *after])),
        target=slice(len(before), len(before) + len(target)),
        templates=tuple(template.strip() for template in match["templates"].split(" / ")),
        min_fluency_gain=_MIN_FLUENCY_GAIN_BY_ARROW[match["arrow"]],
        reason=reason,
    )


def _parse_element(source: str) -> Element:
    min_count = max_count = 1
    for quantifier, count_range in _COUNT_RANGE_BY_QUANTIFIER.items():
        if source.endswith(quantifier) and source != quantifier:
            source, (min_count, max_count) = source.removesuffix(quantifier), count_range
            break
    is_noun_phrase = source.split("&")[0] == NOUN_PHRASE
    terms = source.split("&")[1:] if is_noun_phrase else source.split("&")
    required = tuple(frozenset(term.split("|")) for term in terms if not term.startswith("!"))
    excluded = frozenset(
        label for term in terms if term.startswith("!") for label in term[1:].split("|")
    )
    return Element(required, excluded, min_count, max_count, is_noun_phrase)
