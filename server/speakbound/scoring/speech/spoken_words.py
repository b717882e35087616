"""Builds the words that the feedback screen shows."""

from collections.abc import Sequence
from dataclasses import replace

from speakbound.scoring.speech.acoustics import AcousticFrames, TokenEvidence
from speakbound.scoring.speech.phonemes import convert_to_ipa_symbols, format_ipa, strip_stress
from speakbound.scoring.speech.reading import ReadToken, TokenOutcome
from speakbound.scoring.speech.results import (
    MAX_SCORE,
    PhonemeScore,
    SpokenWord,
    WeakestPhoneme,
    WordStatus,
)
from speakbound.scoring.speech.tips import TIP_BY_PHONEME
from speakbound.scoring.speech.tokens import TextToken
from speakbound.scoring.speech.transcription import Transcription
from speakbound.scoring.speech.word_scores import MIN_PRACTICE_WORD_LENGTH, ScoredWord

MIN_CLEAR_CONFIDENCE = 0.4


def describe_recognized_words(transcription: Transcription) -> list[SpokenWord]:
    words = []
    for evidence, confidence in zip(transcription.evidence, transcription.confidences, strict=True):
        is_clear = confidence >= MIN_CLEAR_CONFIDENCE
        status = WordStatus.CLEAR if is_clear else WordStatus.LOW_CONFIDENCE
        word = _create_timed_word(evidence, status, transcription.frames)
        words.append(replace(word, score=round(MAX_SCORE * confidence)))
    return words


def describe_reading(
    reading: Sequence[ReadToken], scored_words: Sequence[ScoredWord], frames: AcousticFrames
) -> list[SpokenWord]:
    """`scored_words` has an entry for each token of `reading` that is neither missed nor added."""
    remaining_scored_words = iter(scored_words)
    words = []
    for item in reading:
        if item.evidence is None:
            words.append(create_untimed_word(item.token, WordStatus.MISSED))
        elif item.outcome is TokenOutcome.ADDED:
            words.append(_create_timed_word(item.evidence, WordStatus.ADDED, frames))
        else:
            words.append(_describe_scored_word(next(remaining_scored_words), frames))
    return words


def join_spoken_words(words: Sequence[SpokenWord]) -> str:
    return " ".join(word.text for word in words if word.status is not WordStatus.MISSED)


def list_flagged_words(words: Sequence[SpokenWord]) -> list[SpokenWord]:
    """Return each unclear or mispronounced word once, the lowest score first."""
    word_by_spelling: dict[str, SpokenWord] = {}
    for word in sorted(words, key=lambda word: word.score or 0):
        if _is_flagged(word):
            word_by_spelling.setdefault(word.word.lower(), word)
    return list(word_by_spelling.values())


def _is_flagged(word: SpokenWord) -> bool:
    if word.status is WordStatus.LOW_CONFIDENCE:
        # A word without `ipa` is not in the dictionary, so the recognizer probably invented it.
        return word.ipa is not None and len(word.word) >= MIN_PRACTICE_WORD_LENGTH
    return word.status is WordStatus.MISPRONOUNCED


def create_untimed_word(token: TextToken, status: WordStatus) -> SpokenWord:
    return SpokenWord(
        text=token.text,
        word=token.word,
        status=status,
        start_ms=None,
        end_ms=None,
        score=None,
        ipa=None,
        phonemes=[],
        weakest_phoneme=None,
    )


def _create_timed_word(
    evidence: TokenEvidence, status: WordStatus, frames: AcousticFrames
) -> SpokenWord:
    token = evidence.token
    word = create_untimed_word(token, WordStatus.FILLER if token.is_filler else status)
    start_ms, end_ms = frames.get_time_range_ms(evidence.frames)
    ipa = format_ipa(evidence.form.phonemes) if evidence.form.is_in_dictionary else None
    return replace(word, start_ms=start_ms, end_ms=end_ms, ipa=ipa)


def _describe_scored_word(scored: ScoredWord, frames: AcousticFrames) -> SpokenWord:
    status = WordStatus.MISPRONOUNCED if scored.is_mispronounced else WordStatus.CLEAR
    word = _create_timed_word(scored.evidence, status, frames)
    if not scored.evidence.form.is_in_dictionary:
        return word
    symbols = convert_to_ipa_symbols(scored.evidence.form.phonemes)
    return replace(
        word,
        score=round(MAX_SCORE * (1 - scored.error_probability)),
        phonemes=[
            PhonemeScore(symbol, round(MAX_SCORE * score))
            for symbol, score in zip(symbols, scored.phoneme_scores.tolist(), strict=True)
        ],
        weakest_phoneme=_find_weakest_phoneme(scored, symbols) if scored.is_mispronounced else None,
    )


def _find_weakest_phoneme(scored: ScoredWord, symbols: Sequence[str]) -> WeakestPhoneme:
    index = int(scored.phoneme_scores.argmin())
    ipa = symbols[index].lstrip("ˈˌ")
    name = {len(symbols) - 1: "last", 0: "first"}.get(index, f"/{ipa}/")
    tip = TIP_BY_PHONEME[strip_stress(scored.evidence.form.phonemes[index])]
    return WeakestPhoneme(index, ipa, f"The {name} sound was unclear", tip)
