"""Assembles the feedback on a reading, a recognized answer or a corrected answer."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from speakbound.scoring.language.results import LanguageAssessment
from speakbound.scoring.speech.acoustics import TokenEvidence
from speakbound.scoring.speech.advice.selection import choose_advice
from speakbound.scoring.speech.answer_language import assess_answer_language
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
from speakbound.scoring.speech.reading import TokenOutcome, resolve_reading
from speakbound.scoring.speech.recording_faults import RecordingFault
from speakbound.scoring.speech.results import (
    MAX_SCORE,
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
    join_spoken_words,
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
    recording_fault: RecordingFault | None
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
            transcript=join_spoken_words(words),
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
        return replace(feedback, advice=choose_advice(feedback, self.task, self.recording_fault))

    def score_recognized_answer(self) -> SpeakingFeedback:
        words = describe_recognized_words(self.transcription)
        language = assess_answer_language(words, self.task)
        return self._build_answer_feedback(
            TranscriptSource.RECOGNIZED, words, language, self._estimate_level(language)
        )

    def score_corrected_answer(self, transcript: str) -> SpeakingFeedback:
        correction = verify_correction(transcript, self.transcription, self.networks)
        attempted_words = list_attempted_words(correction.reading)
        scored_words = score_words(attempted_words, self.transcription, self.networks)
        recognized_words = describe_recognized_words(self.transcription)
        words = [
            *describe_reading(correction.reading, scored_words, self.transcription.frames),
            *recognized_words[len(recognized_words) - correction.uncorrected_count :],
        ]
        language = assess_answer_language(words, self.task)
        recognized_level = self._estimate_level(assess_answer_language(recognized_words, self.task))
        level = min(self._estimate_level(language), recognized_level + MAX_CORRECTION_GAIN)
        return self._build_answer_feedback(TranscriptSource.CONFIRMED, words, language, level)

    @cached_property
    def _answer_pronunciation(self) -> int:
        """Measured on the recognized words, like `_answer_measures`, so no edit changes it."""
        return score_recognized_text(self.transcription, self.networks)

    @cached_property
    def _answer_measures(self) -> FluencyMeasures:
        return self._measure_fluency(self.transcription.evidence)

    def _build_answer_feedback(
        self,
        source: TranscriptSource,
        words: list[SpokenWord],
        language: LanguageAssessment,
        level: float,
    ) -> SpeakingFeedback:
        measures = self._answer_measures
        flagged_words = list_flagged_words(words)
        feedback = SpeakingFeedback(
            transcript_source=source,
            transcript=join_spoken_words(words),
            duration_ms=self.duration_ms,
            pronunciation=self._answer_pronunciation,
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
            drills=create_drills(flagged_words, language.revision.corrected_text),
        )
        advice = choose_advice(feedback, self.task, self.recording_fault, language)
        return replace(feedback, advice=advice)

    def _estimate_level(self, language: LanguageAssessment) -> float:
        fluency = score_fluency(self._answer_measures)
        return estimate_answer_level(self._answer_pronunciation, fluency, language, self.task)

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


def _score_text_accuracy(scored_words: Sequence[ScoredWord], words: Sequence[SpokenWord]) -> int:
    """Return the share of the reference that was spoken. A doubtful word earns partial credit."""
    credit = sum(
        1 if word.outcome is TokenOutcome.RECOGNIZED else 1 - word.error_probability
        for word in scored_words
    )
    statuses = [word.status for word in words]
    expected_count = len(scored_words) + statuses.count(WordStatus.MISSED)
    added_weight = ADDED_WORD_WEIGHT * statuses.count(WordStatus.ADDED)
    return round(MAX_SCORE * credit / (expected_count + added_weight))
