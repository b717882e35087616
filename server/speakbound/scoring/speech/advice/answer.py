"""Advice on the language and the content of an answer in the learner's own words."""

from speakbound.scoring.language.results import ChangeKind, LanguageAssessment, RelevanceLevel
from speakbound.scoring.speech.advice.gains import (
    BAND_LIMIT_GAIN,
    GENERAL_ADVICE_DISCOUNT,
    REPEATED_CATEGORY_DISCOUNT,
    RankedAdvice,
)
from speakbound.scoring.speech.advice.quotes import quote_around
from speakbound.scoring.speech.answer_language import list_copied_words
from speakbound.scoring.speech.band import get_expected_word_count
from speakbound.scoring.speech.drills import list_sentences
from speakbound.scoring.speech.results import (
    MAX_SCORE,
    AdviceCategory,
    SpeakingAdvice,
    SpeakingFeedback,
    SpeakingTask,
)

# An answer of half the expected length gains as much as one that is off topic.
EMPTY_ANSWER_GAIN = 2 * BAND_LIMIT_GAIN
MIN_WIDE_VOCABULARY_SCORE = 90
SENTENCE_WORD_COUNTS = range(4, 31)


def advise_on_answer(
    feedback: SpeakingFeedback, task: SpeakingTask, language: LanguageAssessment
) -> RankedAdvice:
    yield from _advise_on_copied_prompt(feedback, task)
    yield from _advise_on_language(language)
    if not task.accepts_short_answer:
        yield from _advise_on_length(feedback, task)
        yield from _advise_on_development(feedback, language)


def _advise_on_copied_prompt(feedback: SpeakingFeedback, task: SpeakingTask) -> RankedAdvice:
    if copied_words := list_copied_words(feedback.words, task.prompt):
        title = "Answer in your own words"
        detail = (
            f"{len(copied_words)} of your words repeat the question and do not count. "
            "Start straight away with your own answer."
        )
        quote = quote_around(feedback.words, copied_words[len(copied_words) // 2])
        gain = EMPTY_ANSWER_GAIN * len(copied_words) / len(feedback.words)
        yield gain, SpeakingAdvice(AdviceCategory.CONTENT, title, detail, quote, None)


def _advise_on_language(language: LanguageAssessment) -> RankedAdvice:
    is_off_topic = language.relevance and language.relevance.level is RelevanceLevel.OFF_TOPIC
    gain: float = MAX_SCORE - min(language.grammar_accuracy, language.vocabulary_range)
    if is_off_topic or language.is_repetitive:
        gain = BAND_LIMIT_GAIN
    for advice in language.advice:
        yield gain, SpeakingAdvice(AdviceCategory.LANGUAGE, **vars(advice))
        gain *= REPEATED_CATEGORY_DISCOUNT


def _advise_on_length(feedback: SpeakingFeedback, task: SpeakingTask) -> RankedAdvice:
    word_count, expected_count = feedback.measures.word_count, get_expected_word_count(task)
    if word_count < expected_count:
        detail = (
            f"Aim for at least {expected_count} words; this answer has {word_count}. "
            "Carry on from here with a reason and an example of your own."
        )
        quote = quote_around(feedback.words, feedback.words[-1])
        gain = EMPTY_ANSWER_GAIN * (1 - word_count / expected_count)
        yield gain, SpeakingAdvice(AdviceCategory.CONTENT, "Say more", detail, quote, None)


def _advise_on_development(
    feedback: SpeakingFeedback, language: LanguageAssessment
) -> RankedAdvice:
    """Give an answer without specific faults a next step, in a sentence that was heard clearly."""
    sentences = [
        sentence
        for sentence in list_sentences(feedback.transcript, SENTENCE_WORD_COUNTS)
        if not any(word in sentence for word in feedback.flagged_words)
    ]
    has_word_suggestion = any(
        segment.change and segment.change.kind is ChangeKind.VOCABULARY
        for segment in language.revision.segments
    )
    is_vocabulary_narrow = language.vocabulary_range < MIN_WIDE_VOCABULARY_SCORE
    if sentences and is_vocabulary_narrow and not has_word_suggestion:
        plainest = min(sentences, key=lambda sentence: len(sentence) / len(sentence.split()))
        sentences.remove(plainest)
        detail = "Say this part again, and swap one everyday word for a more exact one."
        advice = SpeakingAdvice(
            AdviceCategory.LANGUAGE, "Use more precise words", detail, plainest, None
        )
        yield (MAX_SCORE - language.vocabulary_range) * GENERAL_ADVICE_DISCOUNT, advice
    if sentences:
        detail = "This is a short point. Extend it with “because”, “which” or “for example”."
        quote = min(sentences, key=len)
        yield 0, SpeakingAdvice(AdviceCategory.CONTENT, "Develop this idea", detail, quote, None)
