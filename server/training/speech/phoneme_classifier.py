"""Fits the classifier that maps an encoder state to a phoneme.

The corpus has no phoneme times. PocketSphinx aligns a sample of well-pronounced sentences, a first
classifier is fitted to those, and its own alignments label the frames of the whole corpus.
"""

from collections.abc import Iterator, Sequence
from functools import partial

import numpy as np
from pocketsphinx import Decoder

from speakbound.scoring.speech.acoustics import classify_frames, label_frames
from speakbound.scoring.speech.alignment import AlignmentCandidate, align_tokens
from speakbound.scoring.speech.moonshine import FRAME_MS
from speakbound.scoring.speech.networks import DenseNetwork, NetworkName
from speakbound.scoring.speech.phonemes import (
    CLASS_INDEX_BY_PHONEME,
    IPA_BY_PHONEME,
    SILENCE,
    strip_stress,
)
from speakbound.scoring.speech.tokens import tokenize_text
from training.speech.corpus import Clip, Variant, read_samples
from training.speech.estimators import (
    CrossValidatedNetworks,
    Examples,
    fit_classifier,
    stack_examples,
)
from training.speech.sphinx import decode_utterance

SEED_CLIPS_PER_PHONEME = 10
MIN_SEED_TOTAL_SCORE = 8
MIN_TOTAL_SCORE = 7
MIN_WORD_ACCURACY = 9
POCKETSPHINX_FRAME_MS = 10

fit_phoneme_classifier = partial(fit_classifier, unit_count=160, epoch_count=5, alpha=0.08)


def train_phoneme_classifier(clips: Sequence[Clip], networks: CrossValidatedNetworks) -> None:
    # The default beams lose the path on a fifth of learner recordings.
    decoder = Decoder(
        lm=None, dict=None, bestpath=False, beam=1e-200, pbeam=1e-200, wbeam=1e-160, topn=2
    )
    seed_examples = [_label_with_pocketsphinx(clip, decoder) for clip in _choose_seed_clips(clips)]
    seed_classifier = fit_phoneme_classifier(*stack_examples(seed_examples))
    examples = _label_with_classifier(clips, seed_classifier)
    networks.fit_network(NetworkName.PHONEME_CLASSIFIER, examples, fit_phoneme_classifier)


def _choose_seed_clips(clips: Sequence[Clip]) -> list[Clip]:
    """Take evenly spaced clips for each phoneme, so that the rare ones are covered."""
    seed_clips = []
    for phoneme in IPA_BY_PHONEME:
        candidates = [
            clip
            for clip in clips
            if clip.variant is Variant.ORIGINAL
            and clip.utterance.total_score >= MIN_SEED_TOTAL_SCORE
            and any(phoneme in map(strip_stress, word.phonemes) for word in clip.utterance.words)
        ]
        seed_clips += candidates[:: 1 + len(candidates) // SEED_CLIPS_PER_PHONEME]
    return list(dict.fromkeys(seed_clips))


def _label_with_pocketsphinx(clip: Clip, decoder: Decoder) -> Examples:
    entries = ["_".join(map(strip_stress, word.phonemes)) for word in clip.utterance.words]
    for entry in entries:
        if not decoder.lookup_word(entry):
            decoder.add_word(entry, entry.replace("_", " "), update=False)
    samples = read_samples(clip.utterance)
    decoder.reinit_feat()
    decoder.set_align_text(" ".join(entries))
    decode_utterance(decoder, samples)
    decoder.set_alignment()
    decode_utterance(decoder, samples)

    segment = clip.segments[0]
    centres_ms = segment.start_ms + FRAME_MS * (np.arange(len(segment.states)) + 0.5)
    silence_index = CLASS_INDEX_BY_PHONEME[SILENCE]
    labels = np.full(len(centres_ms), silence_index)
    for phoneme in decoder.get_alignment().phones():
        class_index = CLASS_INDEX_BY_PHONEME.get(phoneme.name, silence_index)
        labels[centres_ms >= phoneme.start * POCKETSPHINX_FRAME_MS] = class_index
    return Examples(clip, segment.states, labels)


def _label_with_classifier(clips: Sequence[Clip], classifier: DenseNetwork) -> Iterator[Examples]:
    """Leave out mispronounced words, so that the classifier learns only correct sounds."""
    for clip in clips:
        if clip.utterance.total_score < MIN_TOTAL_SCORE:
            continue
        frames = classify_frames(clip.segments, classifier)
        candidates = [AlignmentCandidate(token) for token in tokenize_text(clip.utterance.text)]
        tokens = align_tokens(candidates, frames.log_probabilities).tokens
        is_correct = np.ones(len(frames.states), dtype=bool)
        for token, word in zip(tokens, clip.utterance.words, strict=True):
            if token:
                is_correct[token.frames] = word.accuracy >= MIN_WORD_ACCURACY
        labels = label_frames([token for token in tokens if token], len(frames.states))
        yield Examples(clip, frames.states[is_correct], labels[is_correct])
