import random

from speakbound.scoring.language.assessment import assess_language

COMMUTE_ANSWER = (
    "I take the subway for six stops and then walk for about ten minutes. The train is packed at "
    "eight, but it is much faster than sitting in traffic, and the ticket is cheap."
)
RARE_WORD_LIST = (
    "Journey magnificent ubiquitous nevertheless travel consequently breathtaking scenery "
    "infrastructure phenomenon mountain sophisticated destination itinerary cultural heritage "
    "sustainable development remarkable architecture"
)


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


def test_off_topic_answer_is_first_advised_to_answer_the_question():
    assessment = assess_language(COMMUTE_ANSWER, prompt="What kind of music do you enjoy?")

    assert assessment.advice[0].title == "Answer the question that was asked"
