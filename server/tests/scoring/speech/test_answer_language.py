from speakbound.scoring.speech.answer_language import assess_answer_language, list_copied_words
from speakbound.scoring.speech.results import SpeakingTask, WordStatus
from speakbound.scoring.speech.spoken_words import create_untimed_word
from speakbound.scoring.speech.tokens import tokenize_text

PROMPT = "Describe a journey that you enjoyed. You should say where you went and what you saw."
ANSWER = "Last year we took the night train to the coast and stayed with my aunt."


def build_words(text, status=WordStatus.CLEAR):
    return [create_untimed_word(token, status) for token in tokenize_text(text)]


def test_words_read_from_the_prompt_are_not_counted():
    words = build_words(f"{PROMPT} {ANSWER}")

    language = assess_answer_language(words, SpeakingTask(prompt=PROMPT))

    assert language.word_count == len(ANSWER.split())


def test_prompt_with_a_misheard_word_is_still_copied():
    words = build_words(PROMPT.replace("should", "shall"))

    assert len(list_copied_words(words, PROMPT)) == len(words) - 1


def test_opening_that_echoes_the_prompt_is_not_copied():
    words = build_words(f"I will describe a journey that I enjoyed. {ANSWER}")

    assert list_copied_words(words, PROMPT) == []


def test_answer_of_low_confidence_words_gets_a_low_accuracy():
    words = build_words(ANSWER, WordStatus.LOW_CONFIDENCE)

    assert assess_answer_language(words, SpeakingTask()).grammar_accuracy < 50


def test_one_low_confidence_word_does_not_limit_a_short_answer():
    words = build_words("My father will") + build_words("pay.", WordStatus.LOW_CONFIDENCE)

    assert assess_answer_language(words, SpeakingTask()).grammar_accuracy == 100
