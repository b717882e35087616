"""Advice on words that were hard to make out. Only a known word is called mispronounced."""

from speakbound.scoring.speech.advice.gains import FLAGGED_WORD_GAIN, RankedAdvice
from speakbound.scoring.speech.advice.quotes import quote_around
from speakbound.scoring.speech.answer_language import get_language_score_limit
from speakbound.scoring.speech.recording_faults import RecordingFault
from speakbound.scoring.speech.results import (
    MAX_SCORE,
    AdviceCategory,
    SpeakingAdvice,
    SpeakingFeedback,
    WordStatus,
)
from speakbound.scoring.speech.spoken_words import list_flagged_words
from speakbound.scoring.speech.word_scores import MIN_PRACTICE_WORD_LENGTH

MAX_IMPROVABLE_WORD_SCORE = 75
# Ranks a fault of the recording above the words that it may have caused to be flagged.
RECORDING_FAULT_GAIN = 2 * FLAGGED_WORD_GAIN
TITLE_AND_DETAIL_BY_FAULT = {
    RecordingFault.NOISY: (
        "Record somewhere quieter",
        "Background noise covers parts of your voice, so these scores may be too low. "
        "Find a quieter place or hold the phone closer.",
    ),
    RecordingFault.CLIPPED: (
        "Hold the phone further away",
        "Your voice was too loud for the microphone, so these scores may be too low.",
    ),
}


def advise_on_pronunciation(
    feedback: SpeakingFeedback, recording_fault: RecordingFault | None
) -> RankedAdvice:
    if recording_fault and feedback.flagged_words:
        title, detail = TITLE_AND_DETAIL_BY_FAULT[recording_fault]
        advice = SpeakingAdvice(AdviceCategory.PRONUNCIATION, title, detail, None, None)
        yield _count_lost_points(feedback) + RECORDING_FAULT_GAIN, advice
    yield from _advise_on_weakest_known_word(feedback)
    yield from _advise_on_low_confidence_words(feedback)


def _count_lost_points(feedback: SpeakingFeedback) -> int:
    return MAX_SCORE - min(feedback.pronunciation, get_language_score_limit(feedback.words))


def _advise_on_weakest_known_word(feedback: SpeakingFeedback) -> RankedAdvice:
    improvable_words = [
        word
        for word in feedback.words
        if word.weakest_phoneme or (word.phonemes and len(word.word) >= MIN_PRACTICE_WORD_LENGTH)
        if word.score is not None and word.score <= MAX_IMPROVABLE_WORD_SCORE
    ]
    if not improvable_words:
        return
    word = min(improvable_words, key=lambda word: word.score or 0)
    gain = MAX_SCORE - feedback.pronunciation
    if weakest := word.weakest_phoneme:
        detail = f"{weakest.summary}. {weakest.tip}"
        gain += FLAGGED_WORD_GAIN
    else:
        detail = "This word was the hardest to make out. Listen to it, then finish every sound."
    title, quote = f"Say “{word.word}” more clearly", quote_around(feedback.words, word)
    yield gain, SpeakingAdvice(AdviceCategory.PRONUNCIATION, title, detail, quote, None)


def _advise_on_low_confidence_words(feedback: SpeakingFeedback) -> RankedAdvice:
    flagged_words = list_flagged_words(feedback.words)
    if words := [word for word in flagged_words if word.status is WordStatus.LOW_CONFIDENCE]:
        title = "Check the words we weren’t sure of"
        detail = (
            f"We heard “{words[0].word}”, but you may have said something else. Fix or confirm "
            "the transcript to get tips and drills for the sounds that were unclear."
        )
        quote = quote_around(feedback.words, words[0])
        advice = SpeakingAdvice(AdviceCategory.PRONUNCIATION, title, detail, quote, None)
        yield _count_lost_points(feedback) + FLAGGED_WORD_GAIN, advice
