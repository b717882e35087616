"""Chooses the changes that would raise a score most. Each one quotes the answer."""

from collections.abc import Iterator, Sequence
from itertools import takewhile
from math import inf

from speakbound.scoring.language.results import ChangeKind, LanguageAssessment, RelevanceLevel
from speakbound.scoring.speech.band import get_expected_word_count
from speakbound.scoring.speech.drills import SENTENCE_BOUNDARY_PATTERN
from speakbound.scoring.speech.results import (
    AdviceCategory,
    SpeakingAdvice,
    SpeakingFeedback,
    SpeakingTask,
    SpokenWord,
    WordStatus,
)
from speakbound.scoring.speech.word_scores import MIN_PRACTICE_WORD_LENGTH

MAX_ADVICE_COUNT = 3
QUOTE_CONTEXT_WORDS = 4
MIN_FILLER_COUNT = 3
SLOW_WORDS_PER_MINUTE = 110
FAST_WORDS_PER_MINUTE = 210
MIN_PACE_WORD_COUNT = 15
MAX_IMPROVABLE_WORD_SCORE = 75
# A gain is the number of points, out of 100, that a change could recover.
BAND_LIMIT_GAIN = 100
FLAGGED_WORD_GAIN = 15
REPEATED_CATEGORY_DISCOUNT = 0.6
GENERAL_ADVICE_DISCOUNT = 0.2
MIN_WIDE_VOCABULARY_SCORE = 90
SENTENCE_WORD_COUNTS = range(4, 31)

RankedAdvice = Iterator[tuple[float, SpeakingAdvice]]


def choose_advice(
    feedback: SpeakingFeedback, task: SpeakingTask, language: LanguageAssessment | None = None
) -> list[SpeakingAdvice]:
    candidates = [
        *_advise_on_missed_words(feedback),
        *_advise_on_added_words(feedback),
        *_advise_on_pronunciation(feedback),
        *_advise_on_pauses(feedback),
        *_advise_on_fillers(feedback),
        *_advise_on_pace(feedback),
    ]
    if language:
        candidates += _advise_on_language(language)
    if language and not task.accepts_short_answer:
        candidates += [
            *_advise_on_length(feedback, task),
            *_advise_on_development(feedback, language),
        ]
    candidates.sort(key=lambda candidate: candidate[0], reverse=True)
    return [advice for _, advice in candidates[:MAX_ADVICE_COUNT]]


def _quote_around(words: Sequence[SpokenWord], word: SpokenWord) -> str:
    index = words.index(word)
    excerpt = words[max(index - QUOTE_CONTEXT_WORDS, 0) : index + QUOTE_CONTEXT_WORDS + 1]
    return " ".join(item.text for item in excerpt if item.status is not WordStatus.MISSED)


def _find_word(words: Sequence[SpokenWord], status: WordStatus) -> SpokenWord | None:
    return next((word for word in words if word.status is status), None)


def _find_word_ending_near(words: Sequence[SpokenWord], time_ms: float) -> SpokenWord:
    return min(words, key=lambda word: abs((word.end_ms or inf) - time_ms))


def _advise_on_language(language: LanguageAssessment) -> RankedAdvice:
    is_off_topic = language.relevance and language.relevance.level is RelevanceLevel.OFF_TOPIC
    gain: float = 100 - min(language.grammar_accuracy, language.vocabulary_range)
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
        quote = _quote_around(feedback.words, feedback.words[-1])
        gain = 2 * BAND_LIMIT_GAIN * (1 - word_count / expected_count)
        yield gain, SpeakingAdvice(AdviceCategory.CONTENT, "Say more", detail, quote, None)


def _advise_on_development(
    feedback: SpeakingFeedback, language: LanguageAssessment
) -> RankedAdvice:
    """Give an answer without specific faults a next step."""
    sentences = [
        sentence
        for sentence in SENTENCE_BOUNDARY_PATTERN.split(feedback.transcript)
        if len(sentence.split()) in SENTENCE_WORD_COUNTS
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
        yield (100 - language.vocabulary_range) * GENERAL_ADVICE_DISCOUNT, advice
    if sentences:
        detail = "This is your shortest point. Extend it with “because”, “which” or “for example”."
        quote = min(sentences, key=len)
        yield 0, SpeakingAdvice(AdviceCategory.CONTENT, "Develop this idea", detail, quote, None)


def _advise_on_missed_words(feedback: SpeakingFeedback) -> RankedAdvice:
    if first_missed := _find_word(feedback.words, WordStatus.MISSED):
        following = feedback.words[feedback.words.index(first_missed) :][: 2 * QUOTE_CONTEXT_WORDS]
        missed = takewhile(lambda word: word.status is WordStatus.MISSED, following)
        detail = (
            f"We did not hear “{' '.join(word.word for word in missed)}”. "
            "Take the sentence in short groups of words and finish each group."
        )
        quote = _quote_around(feedback.words, first_missed) or None
        advice = SpeakingAdvice(AdviceCategory.CONTENT, "Say every word", detail, quote, None)
        yield 100 - feedback.accuracy + FLAGGED_WORD_GAIN, advice


def _advise_on_added_words(feedback: SpeakingFeedback) -> RankedAdvice:
    if added := _find_word(feedback.words, WordStatus.ADDED):
        detail = f"We heard “{added.word}” where the text does not have it."
        quote = _quote_around(feedback.words, added)
        advice = SpeakingAdvice(AdviceCategory.CONTENT, "Keep to the text", detail, quote, None)
        yield 100 - feedback.accuracy, advice


def _advise_on_pronunciation(feedback: SpeakingFeedback) -> RankedAdvice:
    improvable_words = [
        word
        for word in feedback.words
        if word.weakest_phoneme or (word.ipa and len(word.word) >= MIN_PRACTICE_WORD_LENGTH)
        if word.score is not None and word.score <= MAX_IMPROVABLE_WORD_SCORE
    ]
    if not improvable_words:
        return
    word = min(improvable_words, key=lambda word: word.score or 0)
    if weakest := word.weakest_phoneme:
        detail = f"{weakest.summary}. {weakest.tip}"
    else:
        detail = "This word was the hardest to make out. Listen to it, then finish every sound."
    title, quote = f"Say “{word.word}” more clearly", _quote_around(feedback.words, word)
    gain = 100 - feedback.pronunciation + FLAGGED_WORD_GAIN * (word.status is not WordStatus.CLEAR)
    yield gain, SpeakingAdvice(AdviceCategory.PRONUNCIATION, title, detail, quote, None)


def _advise_on_pauses(feedback: SpeakingFeedback) -> RankedAdvice:
    if long_pauses := [pause for pause in feedback.measures.pauses if pause.is_long]:
        pause = max(long_pauses, key=lambda pause: pause.end_ms - pause.start_ms)
        word = _find_word_ending_near(feedback.words, pause.start_ms)
        detail = (
            f"You stopped for {(pause.end_ms - pause.start_ms) / 1000:.1f} seconds after "
            f"“{word.word}”. Prepare the next phrase while you finish the one before it."
        )
        quote = _quote_around(feedback.words, word)
        advice = SpeakingAdvice(AdviceCategory.FLUENCY, "Shorten your pauses", detail, quote, None)
        yield 100 - feedback.fluency, advice


def _advise_on_fillers(feedback: SpeakingFeedback) -> RankedAdvice:
    filler = _find_word(feedback.words, WordStatus.FILLER)
    if filler and feedback.measures.filler_count >= MIN_FILLER_COUNT:
        detail = (
            f"You used {feedback.measures.filler_count} fillers such as “{filler.word.lower()}”. "
            "A short silent pause sounds more confident."
        )
        quote = _quote_around(feedback.words, filler)
        advice = SpeakingAdvice(AdviceCategory.FLUENCY, "Use fewer fillers", detail, quote, None)
        yield 100 - feedback.fluency, advice


def _advise_on_pace(feedback: SpeakingFeedback) -> RankedAdvice:
    rate = feedback.measures.words_per_minute
    is_comfortable = SLOW_WORDS_PER_MINUTE <= rate <= FAST_WORDS_PER_MINUTE
    if is_comfortable or feedback.measures.word_count < MIN_PACE_WORD_COUNT:
        return
    intervals = sorted(feedback.measures.pace, key=lambda interval: interval.words_per_minute)
    if rate < SLOW_WORDS_PER_MINUTE:
        interval, title, action = intervals[0], "Link your words", "in one breath"
    else:
        interval, title, action = intervals[-1], "Slow down a little", "stressing the key words"
    word = _find_word_ending_near(feedback.words, (interval.start_ms + interval.end_ms) / 2)
    detail = (
        f"You spoke at {rate} words a minute, and 120–170 is easiest to follow. "
        f"Say this part again, {action}."
    )
    quote = _quote_around(feedback.words, word)
    gain = (100 - feedback.fluency) * REPEATED_CATEGORY_DISCOUNT
    yield gain, SpeakingAdvice(AdviceCategory.FLUENCY, title, detail, quote, None)
