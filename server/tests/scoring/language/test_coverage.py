import pytest

from speakbound.scoring.language.coverage import check_coverage
from speakbound.scoring.language.results import CoverageCriterion, CriterionCoverage


def is_covered(cue, transcript):
    [coverage] = check_coverage(transcript, [CoverageCriterion("criterion", [cue])])
    return coverage.is_covered


@pytest.mark.parametrize(
    ("cue", "transcript"),
    [
        ("lead team", "I led a small team."),
        ("parents pay", "My dad will be funding my studies."),
        ("parents pay", "Everything is paid by my mother."),
        ("return home", "I am going back to my country."),
        ("go back", "I will return next year."),
        ("organize", "I organised the event."),
        ("part time", "I had a part-time job."),
    ],
    ids=["lemma", "synonym", "order", "phrase", "phrase-cue", "british", "hyphen"],
)
def test_paraphrase_covers_a_cue(cue, transcript):
    assert is_covered(cue, transcript)


@pytest.mark.parametrize(
    ("cue", "transcript", "expected"),
    [
        ("<amount>", "He has saved forty thousand dollars.", True),
        ("<amount>", "The fee is £18,500.", True),
        ("<amount>", "We have 30 lakh rupees.", True),
        ("<amount>", "Her income is two million rupees.", True),
        ("<amount>", "It costs roughly forty grand.", True),
        ("<amount>", "I graduated in 2021 with two friends.", False),
        ("<number>", "Sales rose by 15%.", True),
        ("<number>", "That is the one I like.", False),
        ("<date>", "The course starts in September.", True),
        ("<date>", "I finished in twenty twenty-four.", True),
        ("<date>", "I may apply again.", False),
        ("<duration>", "It is a two-year programme.", True),
        ("<duration>", "I worked there for eighteen months.", True),
        ("<duration>", "I am twenty years old.", False),
        ("professor <name>", "I hope to work with Professor Adams.", True),
        ("professor <name>", "I hope to work with a professor.", False),
    ],
)
def test_entity_token_matches_only_its_entity(cue, transcript, expected):
    assert is_covered(cue, transcript) == expected


@pytest.mark.parametrize(
    ("cue", "transcript", "expected"),
    [
        ("return home", "I don't plan to return home.", False),
        ("return home", "I don't think I will return home.", False),
        ("return home", "I won't stay, but I will return home.", True),
        ("scholarship", "I have not only a scholarship but also a loan.", True),
        ("scholarship", "No, I have a scholarship.", True),
        ("no relatives", "I don't have any family there.", True),
        ("no relatives", "None of my relatives live there.", True),
        ("no relatives", "I have relatives in Ohio.", False),
        ("no relatives", "I don't drive and my relatives live there.", False),
    ],
)
def test_polarity_of_the_answer_must_match_the_cue(cue, transcript, expected):
    assert is_covered(cue, transcript) == expected


def test_distant_words_do_not_cover_a_cue():
    assert not is_covered("parents pay", "My parents think that in the long run I should pay.")


def test_function_word_keeps_its_position():
    assert not is_covered("on time", "I spent time on it.")


@pytest.mark.parametrize(
    ("cue", "transcript", "expected"),
    [
        ("I am a", "I'm a nurse.", True),
        ("I am a", "I had rice for lunch.", False),
        ("what does", "What does a normal day look like?", True),
        ("what does", "That is what I wanted.", False),
    ],
)
def test_cue_of_function_words_needs_all_of_them(cue, transcript, expected):
    assert is_covered(cue, transcript) is expected


def test_willing_does_not_match_the_modal_verb():
    assert not is_covered("willing", "I will stay here.")


def test_possessive_must_match():
    assert not is_covered("your company", "I am leaving my company.")


def test_cue_does_not_match_across_sentences():
    assert not is_covered("parents pay", "I love my parents. I pay for myself.")


def test_each_criterion_reports_its_covering_sentence():
    criteria = [
        CoverageCriterion("sponsor", ["scholarship", "uncle pays"]),
        CoverageCriterion("amount", ["<amount>"]),
    ]

    assert check_coverage("I study law. My uncle pays for it.", criteria) == [
        CriterionCoverage("sponsor", True, "My uncle pays for it."),
        CriterionCoverage("amount", False, None),
    ]


def test_negation_ends_with_a_sentence_whose_last_word_is_a_contraction():
    assert is_covered("mother", "No, I don't. My mother pays.")
