import random

from speakbound.scoring.language.assessment import assess_language
from speakbound.scoring.language.results import RelevanceLevel

COMMUTE_ANSWER = (
    "I take the subway for six stops and then walk for about ten minutes. The train is packed at "
    "eight, but it is much faster than sitting in traffic, and the ticket is cheap."
)
RARE_WORD_LIST = (
    "Journey magnificent ubiquitous nevertheless travel consequently breathtaking scenery "
    "infrastructure phenomenon mountain sophisticated destination itinerary cultural heritage "
    "sustainable development remarkable architecture"
)


def get_relevance_level(prompt, text=COMMUTE_ANSWER, sample_answer=None):
    return assess_language(text, prompt=prompt, sample_answer=sample_answer).relevance.level


def test_answer_without_errors_has_full_grammar_accuracy():
    assert assess_language(COMMUTE_ANSWER).grammar_accuracy == 100


def test_each_error_lowers_grammar_accuracy():
    one_error = COMMUTE_ANSWER.replace("I take", "I takes")
    two_errors = one_error.replace("much faster", "more faster")

    assert (
        assess_language(two_errors).grammar_accuracy
        < assess_language(one_error).grammar_accuracy
        < 100
    )


def test_shuffled_words_have_low_grammar_accuracy():
    words = COMMUTE_ANSWER.split()
    random.Random(0).shuffle(words)

    assert assess_language(" ".join(words)).grammar_accuracy < 40


def test_list_of_rare_words_has_low_grammar_accuracy():
    assert assess_language(RARE_WORD_LIST).grammar_accuracy < 40


def test_list_of_rare_words_has_a_low_vocabulary_range():
    assert assess_language(RARE_WORD_LIST).vocabulary_range < 40


def test_plain_vocabulary_scores_below_varied_vocabulary():
    plain = "I like my job. It is a good job and the people are good, so I like the people."
    varied = "My job is demanding but rewarding, and supportive colleagues help me tackle it."

    assert assess_language(plain).vocabulary_range < assess_language(varied).vocabulary_range


def test_looped_answer_is_repetitive():
    assert assess_language("My town is a nice place to live. " * 5).is_repetitive


def test_ordinary_answer_is_not_repetitive():
    assert not assess_language(COMMUTE_ANSWER).is_repetitive


def test_empty_answer_has_zero_grammar_accuracy():
    assert assess_language("").grammar_accuracy == 0


def test_empty_answer_has_zero_vocabulary_range():
    assert assess_language("").vocabulary_range == 0


def test_relevance_is_absent_without_a_prompt():
    assert assess_language(COMMUTE_ANSWER).relevance is None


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
