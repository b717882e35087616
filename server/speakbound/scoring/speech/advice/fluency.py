"""Advice on pauses, fillers and pace."""

from speakbound.scoring.speech.advice.gains import REPEATED_CATEGORY_DISCOUNT, RankedAdvice
from speakbound.scoring.speech.advice.quotes import find_word, find_word_ending_near, quote_around
from speakbound.scoring.speech.results import (
    MAX_SCORE,
    AdviceCategory,
    SpeakingAdvice,
    SpeakingFeedback,
    WordStatus,
)

MIN_FILLER_COUNT = 3
# The language scorer's advice on fillers has the same title, so only one of the two is shown.
FILLER_TITLE = "Cut the fillers"
SLOW_WORDS_PER_MINUTE = 110
FAST_WORDS_PER_MINUTE = 210
MIN_PACE_WORD_COUNT = 15


def advise_on_fluency(feedback: SpeakingFeedback) -> RankedAdvice:
    yield from _advise_on_pauses(feedback)
    yield from _advise_on_fillers(feedback)
    yield from _advise_on_pace(feedback)


def _advise_on_pauses(feedback: SpeakingFeedback) -> RankedAdvice:
    if long_pauses := [pause for pause in feedback.measures.pauses if pause.is_long]:
        pause = max(long_pauses, key=lambda pause: pause.end_ms - pause.start_ms)
        word = find_word_ending_near(feedback.words, pause.start_ms)
        detail = (
            f"You stopped for {(pause.end_ms - pause.start_ms) / 1000:.1f} seconds after "
            f"“{word.word}”. Prepare the next phrase while you finish the one before it."
        )
        quote = quote_around(feedback.words, word)
        advice = SpeakingAdvice(AdviceCategory.FLUENCY, "Shorten your pauses", detail, quote, None)
        yield MAX_SCORE - feedback.fluency, advice


def _advise_on_fillers(feedback: SpeakingFeedback) -> RankedAdvice:
    filler = find_word(feedback.words, WordStatus.FILLER)
    if filler and feedback.measures.filler_count >= MIN_FILLER_COUNT:
        detail = (
            f"You used {feedback.measures.filler_count} fillers such as “{filler.word.lower()}”. "
            "A short silent pause sounds more confident."
        )
        quote = quote_around(feedback.words, filler)
        advice = SpeakingAdvice(AdviceCategory.FLUENCY, FILLER_TITLE, detail, quote, None)
        yield MAX_SCORE - feedback.fluency, advice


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
    word = find_word_ending_near(feedback.words, (interval.start_ms + interval.end_ms) / 2)
    detail = (
        f"You spoke at {rate} words a minute, and 120–170 is easiest to follow. "
        f"Say this part again, {action}."
    )
    quote = quote_around(feedback.words, word)
    gain = (MAX_SCORE - feedback.fluency) * REPEATED_CATEGORY_DISCOUNT
    yield gain, SpeakingAdvice(AdviceCategory.FLUENCY, title, detail, quote, None)
