"""Assembles the feedback on a reading, a recognized answer or a corrected answer."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from speakbound.scoring.language.assessment import assess_language
from speakbound.scoring.language.results import CharacterSpan, LanguageAssessment
from speakbound.scoring.speech.acoustics import TokenEvidence
from speakbound.scoring.speech.advice import choose_advice
from speakbound.scoring.speech.band import (
    convert_level_to_band,
    estimate_answer_level,
    estimate_reading_level,
)
from speakbound.scoring.speech.correction import verify_correction
from speakbound.scoring.speech.drills import create_drills
from speakbound.scoring.speech.errors import UnscorableRecordingError
from speakbound.scoring.speech.fluency import WordTiming, measure_fluency, score_fluency
from speakbound.scoring.speech.networks import Networks
from speakbound.scoring.speech.phonemes import count_syllables
from speakbound.scoring.speech.pronunciation import score_known_text, score_recognized_text
from speakbound.scoring.speech.reading import TokenOutcome, list_expected_tokens, resolve_reading
from speakbound.scoring.speech.results import (
    FluencyMeasures,
    SpeakingFeedback,
    SpeakingTask,
    SpokenWord,
    TranscriptSource,
    UnscorableReason,
    WordStatus,
)
from speakbound.scoring.speech.spoken_words import (
    describe_reading,
    describe_recognized_words,
    list_flagged_words,
)
from speakbound.scoring.speech.text_matching import is_same_text, match_text
from speakbound.scoring.speech.transcription import Transcription
from speakbound.scoring.speech.word_scores import ScoredWord, list_attempted_words, score_words

ADDED_WORD_WEIGHT = 0.5
# The audio cannot refute every small edit, so their joint effect on the level is bounded.
MAX_CORRECTION_GAIN = 0.5


@dataclass(frozen=True)
class FeedbackBuilder:
    task: SpeakingTask
    transcription: Transcription
    duration_ms: int
    networks: Networks

    def score_reading(self, reference_text: str) -> SpeakingFeedback:
        match = match_text(reference_text, self.transcription)
        reading = (
            resolve_reading(match, self.networks) if is_same_text(match, self.networks) else []
        )
        attempted_words = list_attempted_words(reading)
        if all(word.evidence.token.is_filler for word in attempted_words):
            raise UnscorableRecordingError(UnscorableReason.DIFFERENT_TEXT)

        scored_words = score_words(attempted_words, self.transcription, self.networks)
        words = describe_reading(reading, scored_words, self.transcription.frames)
        measures = self._measure_fluency([item.evidence for item in reading if item.evidence])
        pronunciation = score_known_text(scored_words, self.transcription, self.networks)
        accuracy = _score_text_accuracy(scored_words, words)
        level = estimate_reading_level(pronunciation, accuracy)
        flagged_words = list_flagged_words(words)
        feedback = SpeakingFeedback(
            transcript_source=TranscriptSource.REFERENCE,
            transcript=_join_spoken_words(words),
            duration_ms=self.duration_ms,
            pronunciation=pronunciation,
            accuracy=accuracy,
            fluency=score_fluency(measures),
            vocabulary=None,
            relevance=None,
            band=convert_level_to_band(level, self.task, measures.word_count),
            words=words,
            flagged_words=[word.word for word in flagged_words],
            measures=measures,
            advice=[],
            revision=None,
            drills=create_drills(flagged_words, reference_text),
        )
        return replace(feedback, advice=choose_advice(feedback, self.task))

    def score_recognized_answer(self) -> SpeakingFeedback:
        words = describe_recognized_words(self.transcription)
        language = self._assess_language(words)
        return self._build_answer_feedback(
            TranscriptSource.RECOGNIZED, words, language, self._estimate_level(language)
        )

    def score_corrected_answer(self, transcript: str) -> SpeakingFeedback:
        match = match_text(transcript, self.transcription)
        verify_correction(match, self.networks)
        reading = [item for item in list_expected_tokens(match) if item.evidence]
        scored_words = score_words(list_attempted_words(reading), self.transcription, self.networks)
        words = describe_reading(reading, scored_words, self.transcription.frames)
        language = self._assess_language(words)
        recognized_language = self._assess_language(describe_recognized_words(self.transcription))
        max_level = self._estimate_level(recognized_language) + MAX_CORRECTION_GAIN
        level = min(self._estimate_level(language), max_level)
        return self._build_answer_feedback(TranscriptSource.CONFIRMED, words, language, level)

    def _build_answer_feedback(
        self,
        source: TranscriptSource,
        words: list[SpokenWord],
        language: LanguageAssessment,
        level: float,
    ) -> SpeakingFeedback:
        """Pronunciation and fluency come from the recognized words, so no edit can change them."""
        measures = self._measure_fluency(self.transcription.evidence)
        flagged_words = list_flagged_words(words)
        is_confirmed = source is TranscriptSource.CONFIRMED
        drill_text = language.revision.corrected_text if is_confirmed else self.task.sample_answer
        feedback = SpeakingFeedback(
            transcript_source=source,
            transcript=_join_spoken_words(words),
            duration_ms=self.duration_ms,
            pronunciation=score_recognized_text(self.transcription, self.networks),
            accuracy=language.grammar_accuracy,
            fluency=score_fluency(measures),
            # The vocabulary measure is scaled down for an answer of few words.
            vocabulary=None if self.task.accepts_short_answer else language.vocabulary_range,
            relevance=language.relevance,
            band=convert_level_to_band(level, self.task, measures.word_count),
            words=words,
            flagged_words=[word.word for word in flagged_words],
            measures=measures,
            advice=[],
            revision=language.revision,
            drills=create_drills(flagged_words, drill_text or ""),
        )
        return replace(feedback, advice=choose_advice(feedback, self.task, language))

    def _estimate_level(self, language: LanguageAssessment) -> float:
        pronunciation = score_recognized_text(self.transcription, self.networks)
        fluency = score_fluency(self._measure_fluency(self.transcription.evidence))
        return estimate_answer_level(pronunciation, fluency, language, self.task)

    def _assess_language(self, words: Sequence[SpokenWord]) -> LanguageAssessment:
        """A low-confidence word may be misheard, so it is protected from corrections."""
        protected_spans = []
        offset = 0
        for word in words:
            if word.status is WordStatus.LOW_CONFIDENCE:
                protected_spans.append(CharacterSpan(offset, offset + len(word.text)))
            offset += len(word.text) + 1
        return assess_language(
            _join_spoken_words(words),
            prompt=self.task.prompt,
            sample_answer=self.task.sample_answer,
            protected_spans=protected_spans,
        )

    def _measure_fluency(self, evidence: Sequence[TokenEvidence]) -> FluencyMeasures:
        timings = [
            WordTiming(
                *self.transcription.frames.get_time_range_ms(item.frames),
                word_count=len(item.form.reading.split()),
                syllable_count=count_syllables(item.form.phonemes),
            )
            for item in evidence
            if not item.token.is_filler
        ]
        filler_count = sum(token.is_filler for token in self.transcription.tokens)
        return measure_fluency(timings, filler_count + self.transcription.hesitation_count)


def _join_spoken_words(words: Sequence[SpokenWord]) -> str:
    return " ".join(word.text for word in words if word.status is not WordStatus.MISSED)


def _score_text_accuracy(scored_words: Sequence[ScoredWord], words: Sequence[SpokenWord]) -> int:
    """Return the share of the reference that was spoken. A doubtful word earns partial credit."""
    credit = sum(
        1 if word.outcome is TokenOutcome.RECOGNIZED else 1 - word.error_probability
        for word in scored_words
    )
    statuses = [word.status for word in words]
    expected_count = len(scored_words) + statuses.count(WordStatus.MISSED)
    added_weight = ADDED_WORD_WEIGHT * statuses.count(WordStatus.ADDED)
    return round(100 * credit / (expected_count + added_weight))
