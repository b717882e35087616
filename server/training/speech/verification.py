"""Fits the networks that decide whether a recording is speech, and which words it contains."""

from collections.abc import Iterator, Mapping, Sequence
from functools import partial

import numpy as np

from speakbound.scoring.speech.acoustics import classify_frames
from speakbound.scoring.speech.comparison import find_discrepancies
from speakbound.scoring.speech.networks import NetworkName
from speakbound.scoring.speech.text_matching import (
    TextMatch,
    extract_deviation_features,
    extract_verification_features,
    match_text,
)
from speakbound.scoring.speech.tokens import TextToken, tokenize_text
from speakbound.scoring.speech.transcription import (
    AlignedSegment,
    Transcription,
    align_segments,
    extract_confidence_features,
    extract_speech_features,
    join_speech_segments,
)
from training.speech.corpus import SENTENCE_VARIANTS, SPEECH_VARIANTS, Clip, Variant
from training.speech.estimators import (
    RANDOM_SEED,
    CrossValidatedNetworks,
    Examples,
    fit_classifier,
    fit_logistic,
    fit_state_logistic,
)
from training.speech.text_edits import edit_text

PARTIAL_READING_STRIDE = 8
WRONG_TEXT_STRIDE = 2
MIN_EDITED_TOTAL_SCORE = 7

fit_small_classifier = partial(fit_classifier, unit_count=24, epoch_count=80, alpha=0.2)


def train_transcription(
    clips: Sequence[Clip], networks: CrossValidatedNetworks
) -> dict[Clip, Transcription]:
    """Fit the speech detector and the word confidence, and return held-out transcriptions."""
    frames = {
        clip: classify_frames(
            clip.segments, networks.get_held_out(clip)[NetworkName.PHONEME_CLASSIFIER]
        )
        for clip in clips
    }
    segments = {clip: align_segments(clip.segments, frames[clip]) for clip in clips}
    speech_examples = [
        Examples(
            clip, extract_speech_features(segment, frames[clip]), clip.variant in SPEECH_VARIANTS
        )
        for clip in clips
        for segment in segments[clip]
        # A sentence's extra segment can be a breath or a click, so its label is unknown.
        if len(clip.segments) == 1 or clip.variant not in {*SENTENCE_VARIANTS, Variant.NOISY}
    ]
    networks.fit_network(NetworkName.SPEECH_DETECTOR, speech_examples, fit_state_logistic)
    confidence_examples = [
        _label_recognized_words(clip, segments[clip])
        for clip in clips
        if clip.variant in SENTENCE_VARIANTS
    ]
    networks.fit_network(NetworkName.RECOGNITION_CONFIDENCE, confidence_examples, fit_logistic)
    return {
        clip: join_speech_segments(segments[clip], frames[clip], networks.get_held_out(clip))
        for clip in clips
    }


def match_wrong_texts(matches: Mapping[Clip, TextMatch]) -> dict[Clip, TextMatch]:
    return {
        clip: match_text(other_text, matches[clip].transcription)
        for clip, other_text in _pair_with_other_texts(list(matches)[::WRONG_TEXT_STRIDE])
    }


def train_text_verifier(
    matches: Mapping[Clip, TextMatch],
    wrong_matches: Mapping[Clip, TextMatch],
    networks: CrossValidatedNetworks,
) -> None:
    # A learner who stops halfway has still read the right text.
    partial_matches = {
        clip: match_text(f"{clip.utterance.text} {other_text}", matches[clip].transcription)
        for clip, other_text in _pair_with_other_texts(list(matches)[::PARTIAL_READING_STRIDE])
    }
    examples = [
        Examples(clip, extract_verification_features(match), group is not wrong_matches)
        for group in (matches, partial_matches, wrong_matches)
        for clip, match in group.items()
    ]
    networks.fit_network(NetworkName.TEXT_VERIFIER, examples, fit_small_classifier)


def train_deviation_detector(
    matches: Mapping[Clip, TextMatch], networks: CrossValidatedNetworks
) -> list[Examples]:
    """Separate the recognizer's mistakes on true texts from edits that were never spoken."""
    examples = [
        Examples(clip, extract_deviation_features(match, discrepancy), False)
        for clip, match in matches.items()
        for discrepancy in match.discrepancies
    ]
    examples += _create_deviation_examples(matches)
    networks.fit_network(NetworkName.DEVIATION_DETECTOR, examples, fit_small_classifier)
    return examples


def mark_correct_tokens(clip: Clip, recognized: Sequence[TextToken]) -> list[bool]:
    """Return whether each recognized token is the word that the speaker read."""
    discrepancies = find_discrepancies(tokenize_text(clip.utterance.text), recognized)
    wrong_indexes = {index for discrepancy in discrepancies for index in discrepancy.recognized}
    return [index not in wrong_indexes for index in range(len(recognized))]


def _label_recognized_words(clip: Clip, segments: Sequence[AlignedSegment]) -> Examples:
    recognized = [item.token for segment in segments for item in segment.evidence]
    features = [row for segment in segments for row in extract_confidence_features(segment)]
    return Examples(clip, features, mark_correct_tokens(clip, recognized))


def _pair_with_other_texts(clips: Sequence[Clip]) -> Iterator[tuple[Clip, str]]:
    permutation = np.random.default_rng(RANDOM_SEED).permutation(len(clips))
    for clip, other_index in zip(clips, permutation, strict=True):
        if (other_text := clips[other_index].utterance.text) != clip.utterance.text:
            yield clip, other_text


def _create_deviation_examples(matches: Mapping[Clip, TextMatch]) -> Iterator[Examples]:
    random = np.random.default_rng(RANDOM_SEED)
    clips = [clip for clip in matches if clip.utterance.total_score >= MIN_EDITED_TOTAL_SCORE]
    for clip, other_text in _pair_with_other_texts(clips):
        edit = edit_text(clip.utterance.text, other_text, random)
        match = match_text(edit.text, matches[clip].transcription)
        edited_index = sum(token.offset < edit.offset for token in match.tokens)
        for discrepancy in match.discrepancies:
            if discrepancy.expected.start <= edited_index <= discrepancy.expected.stop:
                yield Examples(clip, extract_deviation_features(match, discrepancy), True)
