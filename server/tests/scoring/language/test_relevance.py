from speakbound.scoring.language.relevance import assess_relevance
from speakbound.scoring.language.results import RelevanceLevel

COMMUTE_ANSWER = (
    "I take the subway for six stops and then walk for about ten minutes. The train is packed at "
    "eight, but it is much faster than sitting in traffic, and the ticket is cheap."
)


def get_relevance_level(prompt, text=COMMUTE_ANSWER, sample_answer=None):
    return assess_relevance(text, prompt, sample_answer).level


def test_answer_that_shares_only_a_semantic_field_is_on_topic():
    assert get_relevance_level("Do you use public transport?") == RelevanceLevel.ON_TOPIC


def test_fluent_answer_on_another_topic_is_off_topic():
    assert get_relevance_level("What kind of music do you enjoy?") == RelevanceLevel.OFF_TOPIC


def test_open_prompt_accepts_any_topic():
    prompt = "Describe something that annoys your family."

    assert get_relevance_level(prompt) == RelevanceLevel.ON_TOPIC


def test_very_short_answer_is_not_off_topic():
    assert (
        get_relevance_level("Do you enjoy music?", "Yes, I really do.") == RelevanceLevel.ON_TOPIC
    )


def test_short_answer_without_another_subject_is_not_off_topic():
    answer = "With a couple of them, yes. We only meet twice a year, and I have drifted apart from "
    answer += "the rest, which I suppose is normal."

    level = get_relevance_level("Are you in touch with your childhood friends?", answer)

    assert level == RelevanceLevel.ON_TOPIC


def test_shared_school_setting_does_not_make_an_essay_relevant():
    essay = (
        "Our school cafeteria serves greasy pizza, salty fries and sugary drinks. Students who eat "
        "these meals feel sleepy all afternoon. Fresh salads, grilled chicken and fruit would cost "
        "a little more, but local farms could supply them, and the cooks have asked for a menu "
        "that changes with the seasons."
    )

    level = get_relevance_level("Should school students choose a career at a young age?", essay)

    assert level != RelevanceLevel.ON_TOPIC


def test_answer_far_from_the_words_of_its_prompt_is_off_topic_without_a_sample():
    assert get_relevance_level("What makes you feel stressed?") == RelevanceLevel.OFF_TOPIC


def test_sample_answer_adds_topic_context():
    prompt = "What makes you feel stressed?"
    sample_answer = "The morning train is always packed, and the bus just sits in traffic."

    assert get_relevance_level(prompt, sample_answer=sample_answer) == RelevanceLevel.ON_TOPIC
