"""Application of the rules in data/rules, one file for each kind of change."""

from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from itertools import chain

from speakbound.scoring.language.analysis.fluency import choose_most_fluent
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.word_frequency import get_zipf_frequency
from speakbound.scoring.language.edits import Edit, replace_tokens
from speakbound.scoring.language.patterns.matching import Groups, find_matches
from speakbound.scoring.language.patterns.reasons import format_reason
from speakbound.scoring.language.patterns.syntax import Rule, parse_rule
from speakbound.scoring.language.patterns.templates import expand_template, format_group
from speakbound.scoring.language.results import ChangeKind
from speakbound.scoring.language.tables import load_table

# Assumed Zipf frequencies of the labels that are not words.
_WORD_CLASS_FREQUENCY = 6.0
_TAG_FREQUENCY = 9.0


class RuleTable:
    """Rules indexed by their rarest required labels, so a sentence is tested against few."""

    def __init__(self, kind: ChangeKind) -> None:
        self._kind = kind
        self.rules = [
            parse_rule(source, reason)
            for reason, sources in load_table(f"rules/{kind}").items()
            for source in sources.splitlines()
        ]
        self._required_labels = [_list_required_labels(rule) for rule in self.rules]
        self._rule_indices_by_label: dict[str, list[int]] = defaultdict(list)
        for index, label_sets in enumerate(self._required_labels):
            for label in min(label_sets, key=lambda labels: max(map(_estimate_frequency, labels))):
                self._rule_indices_by_label[label].append(index)

    def find_edits(self, sentence: Sentence) -> Iterator[Edit]:
        labels = sentence.labels & self._rule_indices_by_label.keys()
        indices = {index for label in labels for index in self._rule_indices_by_label[label]}
        for index in sorted(indices):
            if any(map(sentence.labels.isdisjoint, self._required_labels[index])):
                continue
            for groups in find_matches(self.rules[index].elements, sentence):
                if edit := self._build_edit(self.rules[index], groups):
                    yield edit

    def _build_edit(self, rule: Rule, groups: Groups) -> Edit | None:
        target = list(chain(*groups[rule.target]))
        first, last = target[0], target[-1]
        candidates = [expand_template(template, groups[rule.target]) for template in rule.templates]
        replacement, gain = choose_most_fluent(first, last, candidates)
        if replacement == format_group(target) or gain < rule.min_fluency_gain:
            return None
        reason = format_reason(rule, groups, replacement)
        edit = replace_tokens(first, last, replacement, self._kind, reason)
        return edit.add_evidence(*chain(*groups))


@cache
def load_rule_table(kind: ChangeKind) -> RuleTable:
    return RuleTable(kind)


def _list_required_labels(rule: Rule) -> list[frozenset[str]]:
    return [labels for element in rule.elements if element.min_count for labels in element.required]


def _estimate_frequency(label: str) -> float:
    if label.isupper():
        return _TAG_FREQUENCY
    return _WORD_CLASS_FREQUENCY if label[0] == "@" else get_zipf_frequency(label.lstrip("~"))
