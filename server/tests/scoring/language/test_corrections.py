from itertools import chain

import pytest

from benchmarks.language.grammar import parse_case
from speakbound.scoring.language.results import ChangeKind
from speakbound.scoring.language.revision import revise_text

ERRORS_BY_KIND = {
    ChangeKind.AGREEMENT: [
        "My cousin {teach>teaches} in a small school.",
        "The cost of these tickets {are>is} too high.",
        "The people who live next door {is>are} noisy.",
        "There {is>are} several reasons for this.",
        "{Do>Does} she know the answer?",
        "Reading books {help>helps} me.",
        "Not everyone {enjoy>enjoys} long meetings.",
    ],
    ChangeKind.TENSE: [
        "Last month we {visit>visited} a factory.",
        "I {have met>met} her three days ago.",
        "She {lives>has lived} here since 2015.",
        "He opened the box and {take>took} the letter.",
        "If she {will call>calls} tonight, I will tell her.",
        "I {can>could} swim when I was five.",
    ],
    ChangeKind.VERB_FORM: [
        "They didn't {understood>understand} the joke.",
        "The report was {write>written} by two students.",
        "She has {lose>lost} her passport.",
        "He {is disagree>disagrees} with me.",
        "We {thinked>thought} about it.",
        "I {have no>do not have} many friends.",
        "It is hard to stay {focus>focused} at home.",
        "She is tired of {been>being} late.",
        "He went out to {bought>buy} some bread.",
    ],
    ChangeKind.VERB_PATTERN: [
        "They avoid {to drive>driving} at night.",
        "She refused {answering>to answer} him.",
        "He left without {tell>telling} his boss.",
        "I came here {for>to} study economics.",
        "{Learn>Learning} a language is a slow process.",
    ],
    ChangeKind.ARTICLE: [
        "My aunt is {architect>an architect}.",
        "It is {an>a} useful tool.",
        "Nothing is certain in {the life>life}.",
        "I grew up in {the Egypt>Egypt}.",
    ],
    ChangeKind.PREPOSITION: [
        "We rely {of>on} the bus.",
        "They {discussed about>discussed} the budget.",
        "The exam is {in>on} Friday.",
    ],
    ChangeKind.COUNTABILITY: ["They sell old {furnitures>furniture}."],
    ChangeKind.PLURAL: [
        "She speaks four {language>languages}.",
        "Every {rooms>room} has a desk.",
        "The {womans>women} were waiting.",
        "Young {driver>drivers} take more risks.",
    ],
    ChangeKind.COMPARATIVE: ["This road is {more safe>safer} than that one."],
    ChangeKind.PRONOUN: [
        "Come with {we>us} to the park.",
        "Most of the {students they>students} work.",
    ],
    ChangeKind.WORD_ORDER: ["I forget where {is she>she is}.", "Where {you work>do you work}?"],
    ChangeKind.WORD_FORM: ["I am {exciting>excited} about the course."],
    ChangeKind.WORD_CHOICE: [
        "She {has>is} nineteen years old.",
        "The trip was {so much>so} exciting.",
    ],
    ChangeKind.COLLOCATION: ["He has {done>made} two mistakes."],
    ChangeKind.SENTENCE_STRUCTURE: [
        "Although she was ill, {but she>she} came.",
        "{It>It is} up to you.",
        "I think {is>it is} too late.",
    ],
    ChangeKind.SPELLING: [
        "It was a {necesary>necessary} step.",
        "They lost {there>their} keys.",
        "Call me when {your>you're} in town.",
        "It changed one {persons>person's} life.",
        "It is my {favortite>favorite} song.",
        "We will come, of {curse>course}.",
        "She borrowed her {parents>parents'} car.",
    ],
    ChangeKind.CAPITALIZATION: ["We study {english>English}."],
    ChangeKind.PUNCTUATION: ["For {example>example,} we could walk.", "I {don´t>don't} know."],
}

CORRECT_SENTENCES = [
    "The doctor recommended that she rest for a week.",
    "If he were here, he would agree.",
    "The government have announced a new programme.",
    "Five years is a long time.",
    "Climate change, disease and war are the main threats.",
    "My parents' savings cover the rest.",
    "All we did was ask a question.",
    "The graph shows how prices changed in 2012.",
    "The film that I saw yesterday is still on.",
    "I am writing to thank you for your help last week.",
    "I miss the days when we lived by the sea.",
    "The boom was fuelled by cheap loans.",
    "She was taken to hospital.",
    "This key is used to open the gate.",
    "We need more clean water.",
    "She is one of the world's richest women.",
    "I go to school by bus.",
    "He is too busy to think about it.",
    "We organised a colourful display in the theatre.",
    "We organized a colorful display in the theater.",
    "The university asks for six point five.",
    "I put on something upbeat, usually Brazilian pop.",
    "Every subject sounds exciting in a brochure.",
    "I checked with the council, and they accept this degree.",
    "Ending tips does not mean paying everyone equally.",
    "Where did all that water come from?",
    "A video can show you what to do.",
    "Having students choose a topic would save time.",
    "The best cook I know is a dentist.",
    "If it's a palace that attracts crowds, tickets can pay for it.",
    "Few people realise how much water it takes.",
    "They hushed it up for years.",
    "I support random assignment.",
    "Hyun-woo cooked bibimbap for Mr. Okonkwo.",
]


@pytest.mark.parametrize("annotated_text", list(chain(*ERRORS_BY_KIND.values())))
def test_error_is_corrected(annotated_text):
    case = parse_case(annotated_text)

    assert revise_text(case.text).corrected_text in case.expected_texts


@pytest.mark.parametrize(
    ("kind", "annotated_text"),
    [(kind, text) for kind, texts in ERRORS_BY_KIND.items() for text in texts],
)
def test_error_is_classified(kind, annotated_text):
    revision = revise_text(parse_case(annotated_text).text)

    assert [segment.change.kind for segment in revision.segments if segment.change] == [kind]


@pytest.mark.parametrize("text", CORRECT_SENTENCES)
def test_correct_sentence_is_unchanged(text):
    assert revise_text(text).rephrase == text


def test_verb_agrees_with_a_corrected_noun():
    assert revise_text("The informations are old.").corrected_text == "The information is old."


def test_past_time_takes_precedence_over_agreement():
    assert revise_text("Yesterday he walk home.").corrected_text == "Yesterday he walked home."


def test_deleting_the_first_word_capitalizes_the_next():
    assert revise_text("The most of us agree.").corrected_text == "Most of us agree."


def test_typographic_apostrophe_is_preserved():
    assert revise_text("She don’t mind.").corrected_text == "She doesn’t mind."


def test_offensive_word_is_never_suggested():
    assert "fuck" not in revise_text("It was fuking cold.").corrected_text


def test_verb_of_a_negative_contraction_is_not_made_a_participle():
    assert "don't" in revise_text("I have don't know.").corrected_text


def test_subject_of_a_contraction_is_not_deleted():
    assert "phone's" not in revise_text("The phone it's a useful tool.").corrected_text
