import re

import pytest

from speakbound.scoring.language.patterns.rule_table import load_rule_table
from speakbound.scoring.language.patterns.syntax import RuleSyntaxError, parse_rule
from speakbound.scoring.language.results import ChangeKind
from speakbound.scoring.language.tables import DATA_DIRECTORY, load_table


def list_table_names(directory_name):
    return sorted(path.stem for path in (DATA_DIRECTORY / directory_name).glob("*.yaml"))


@pytest.fixture(scope="module")
def rules():
    kinds = map(ChangeKind, list_table_names("rules"))
    return [rule for kind in kinds for rule in load_rule_table(kind).rules]


def test_rules_use_only_defined_word_classes(rules):
    defined_classes = {f"has_{name}" for name in list_table_names("conversions")}
    for table_name in list_table_names("word_classes"):
        defined_classes |= load_table(f"word_classes/{table_name}").keys()

    used_classes = {name for rule in rules for name in re.findall(r"@(\w+)", rule.source)}

    assert used_classes - defined_classes == set()


def test_templates_refer_only_to_target_elements(rules):
    invalid_rules = [
        rule.source
        for rule in rules
        for number in re.findall(r"\$(\d)", " ".join(rule.templates))
        if int(number) > len(rule.elements[rule.target])
    ]

    assert invalid_rules == []


def test_every_target_consumes_a_token(rules):
    invalid_rules = [
        rule.source
        for rule in rules
        if not any(element.min_count for element in rule.elements[rule.target])
    ]

    assert invalid_rules == []


def test_quantifiers_end_their_element(rules):
    assert [rule.source for rule in rules if re.search(r"\w[?*]+[&|]|[|!]\? ", rule.source)] == []


def test_every_change_kind_has_an_advice_title():
    assert load_table("advice_titles").keys() == set(ChangeKind)


def test_rule_without_a_target_is_refused():
    with pytest.raises(RuleSyntaxError, match="depend of"):
        parse_rule("depend of -> on", reason="")
