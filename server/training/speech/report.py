"""Cross-validated figures: every clip is scored by networks fitted without its speaker."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from statistics import correlation, fmean

from speakbound.scoring.speech.correction import MIN_UNSUPPORTED_PROBABILITY, verify_correction
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.networks import NetworkName
from speakbound.scoring.speech.pronunciation import score_known_text, score_recognized_text
from speakbound.scoring.speech.reading import MIN_DEVIATION_PROBABILITY
from speakbound.scoring.speech.spoken_words import MIN_CLEAR_CONFIDENCE
from speakbound.scoring.speech.text_matching import TextMatch, is_same_text
from speakbound.scoring.speech.transcription import Transcription
from speakbound.scoring.speech.word_scores import ScoredWord
from training.speech.corpus import Clip, Variant
from training.speech.estimators import CrossValidatedNetworks, Examples
from training.speech.pronunciation import measure_variant_shifts
from training.speech.ratings import get_phoneme_ratings, get_rated_word
from training.speech.verification import mark_correct_tokens

MAX_FAULTY_PHONEME_RATING = 0.7

Figures = dict[str, float]


@dataclass(frozen=True)
class ValidationReport:
    networks: CrossValidatedNetworks
    transcriptions: Mapping[Clip, Transcription]
    words_by_clip: Mapping[Clip, list[ScoredWord]]

    def measure_pronunciation(self) -> Figures:
        known, recognized = {}, {}
        for clip, words in self.words_by_clip.items():
            held_out = self.networks.get_held_out(clip)
            known[clip] = score_known_text(words, self.transcriptions[clip], held_out)
            recognized[clip] = score_recognized_text(self.transcriptions[clip], held_out)
        return _measure_scores("known text", known) | _measure_scores("recognized text", recognized)

    def measure_flagged_words(self) -> Figures:
        clips = self._list_adult_clips(Variant.ORIGINAL)
        flagged = [
            (clip, word)
            for clip in clips
            for word in self.words_by_clip.get(clip, [])
            if word.is_mispronounced
        ]
        hits = [
            (clip, word) for clip, word in flagged if get_rated_word(clip, word).is_mispronounced
        ]
        error_count = sum(word.is_mispronounced for clip in clips for word in clip.utterance.words)
        weakest_ratings = [
            get_phoneme_ratings(clip, word).get(int(word.phoneme_scores.argmin()), 1)
            for clip, word in hits
        ]
        return {
            "flagged words, adults: precision": len(hits) / len(flagged),
            "flagged words, adults: recall": len(hits) / error_count,
            "weakest phoneme is faulty": fmean(
                rating <= MAX_FAULTY_PHONEME_RATING for rating in weakest_ratings
            ),
        }

    def measure_confidence(self) -> Figures:
        outcomes: dict[str, list[bool]] = {"clear": [], "low-confidence": []}
        for clip in self._list_adult_clips(Variant.ORIGINAL):
            transcription = self.transcriptions[clip]
            marks = mark_correct_tokens(clip, transcription.tokens)
            for confidence, is_correct in zip(transcription.confidences, marks, strict=True):
                group = "clear" if confidence >= MIN_CLEAR_CONFIDENCE else "low-confidence"
                outcomes[group].append(is_correct)
        return {
            f"{group} words, adults: share spoken": fmean(marks)
            for group, marks in outcomes.items()
        }

    def measure_corrections(self, matches: Mapping[Clip, TextMatch]) -> Figures:
        """Submit the true text as the correction of each misrecognized clip."""
        figures = {}
        for variant in (Variant.ORIGINAL, Variant.JOINED):
            clips = [
                clip
                for clip in self._list_adult_clips(variant)
                if clip in matches and matches[clip].discrepancies
            ]
            label = f"true transcript accepted, adults, {variant} (n={len(clips)})"
            figures[label] = fmean(map(self._accepts_true_transcript, clips))
        return figures

    def measure_acceptance(
        self, matches: Mapping[Clip, TextMatch], wrong_matches: Mapping[Clip, TextMatch]
    ) -> Figures:
        figures = {}
        for variant in Variant:
            clips = self._list_clips(variant)
            label = f"{variant} (n={len(clips)}) accepted"
            figures[f"{label} as speech"] = fmean(
                bool(self.transcriptions[clip].evidence) for clip in clips
            )
            if variant is not Variant.EXCERPT:
                figures[f"{label} as a reading"] = self._measure_same_text_share(clips, matches)
        figures[f"wrong text (n={len(wrong_matches)}) accepted"] = self._measure_same_text_share(
            list(wrong_matches), wrong_matches
        )
        return figures

    def measure_deviations(self, examples: Sequence[Examples]) -> Figures:
        probabilities: dict[str, list[float]] = {"unspoken edits": [], "recognizer errors": []}
        for example in examples:
            detector = self.networks.get_held_out(example.clip)[NetworkName.DEVIATION_DETECTOR]
            group = "unspoken edits" if example.targets is True else "recognizer errors"
            probabilities[group].append(float(detector.predict_probability(example.features)))
        thresholds = {"marked": MIN_DEVIATION_PROBABILITY, "refused": MIN_UNSUPPORTED_PROBABILITY}
        return {
            f"{group} {action}": fmean(value >= threshold for value in values)
            for group, values in probabilities.items()
            for action, threshold in thresholds.items()
        }

    def _list_clips(self, variant: Variant) -> list[Clip]:
        return [clip for clip in self.transcriptions if clip.variant is variant]

    def _list_adult_clips(self, variant: Variant) -> list[Clip]:
        return [clip for clip in self._list_clips(variant) if clip.utterance.is_adult]

    def _accepts_true_transcript(self, clip: Clip) -> bool:
        held_out = self.networks.get_held_out(clip)
        try:
            verify_correction(clip.utterance.text, self.transcriptions[clip], held_out)
        except UnsupportedTranscriptError:
            return False
        return True

    def _measure_same_text_share(
        self, clips: Sequence[Clip], matches: Mapping[Clip, TextMatch]
    ) -> float:
        return fmean(
            clip in matches and is_same_text(matches[clip], self.networks.get_held_out(clip))
            for clip in clips
        )


def _measure_scores(label: str, scores: Mapping[Clip, int]) -> Figures:
    def correlate_with_experts(clips: Sequence[Clip]) -> float:
        ratings = [clip.utterance.total_score for clip in clips]
        return correlation([scores[clip] for clip in clips], ratings)

    originals = [clip for clip in scores if clip.variant is Variant.ORIGINAL]
    adults = [clip for clip in originals if clip.utterance.is_adult]
    joined = [clip for clip in scores if clip.variant is Variant.JOINED and clip.utterance.is_adult]
    return {
        f"{label}: r, all ages": correlate_with_experts(originals),
        f"{label}: r, adults": correlate_with_experts(adults),
        f"{label}: r, adults, joined sentences": correlate_with_experts(joined),
    } | {
        f"{label}: points gained, {group}": float(shift)
        for group, shift in measure_variant_shifts(scores).items()
    }
