"""Loads speechocean762, derives altered clips from it and caches their recognition."""

import json
import pickle
from dataclasses import dataclass, replace
from enum import StrEnum, auto
from itertools import cycle
from pathlib import Path
from statistics import fmean

import numpy as np

from speakbound.scoring.speech.audio import SAMPLE_RATE, FloatArray, decode_audio
from speakbound.scoring.speech.limits import MAX_RECORDING_SECONDS
from speakbound.scoring.speech.recognition import RecognizedSegment, recognize_segments
from speakbound.scoring.speech.segmentation import find_sound_segments
from training.speech.audio_effects import (
    add_loud_noise,
    change_tempo,
    create_non_speech,
    simulate_room,
)

FOLD_COUNT = 5
MAX_MISPRONOUNCED_ACCURACY = 6
BABBLE_VOICE_COUNT = 8
BABBLE_ATTENUATION = 10
TEMPO_FACTOR_RANGE = (1.15, 1.6)
EXCERPT_SECONDS_RANGE = (0.35, 0.8)
EXCERPT_PADDING_SAMPLES = SAMPLE_RATE // 4
JOINED_SENTENCE_COUNTS = [2, 4, 6, 3, 5]


class Variant(StrEnum):
    ORIGINAL = auto()
    FASTER = auto()
    ROOM = auto()
    # Several sentences of one speaker, which give segments as long as those of an exam answer.
    JOINED = auto()
    # A word or two, for the speech detector alone: its text and rating are unknown.
    EXCERPT = auto()
    # For the speech detector alone: the noise would lower the rating by an unknown amount.
    NOISY = auto()
    REVERSED = auto()
    BABBLE = auto()
    NON_SPEECH = auto()


# One utterance in this many is used for each variant.
STRIDE_BY_VARIANT = {
    Variant.ORIGINAL: 1,
    Variant.FASTER: 3,
    Variant.ROOM: 7,
    Variant.JOINED: 20,
    Variant.EXCERPT: 11,
    Variant.NOISY: 8,
    Variant.REVERSED: 9,
    Variant.BABBLE: 61,
    Variant.NON_SPEECH: 13,
}
SENTENCE_VARIANTS = {Variant.ORIGINAL, Variant.FASTER, Variant.ROOM}
RATED_VARIANTS = {*SENTENCE_VARIANTS, Variant.JOINED}
SPEECH_VARIANTS = {*RATED_VARIANTS, Variant.EXCERPT, Variant.NOISY}


@dataclass(frozen=True)
class RatedWord:
    """`accuracy` is in 0-10 and `phoneme_accuracies` in 0-2."""

    accuracy: float
    phonemes: list[str]
    phoneme_accuracies: list[float]

    @property
    def is_mispronounced(self) -> bool:
        return self.accuracy <= MAX_MISPRONOUNCED_ACCURACY


@dataclass(frozen=True)
class Utterance:
    """All utterances of one speaker have the same `fold`. `total_score` is in 0-10."""

    id: str
    audio_paths: list[Path]
    fold: int
    is_adult: bool
    text: str
    total_score: float
    words: list[RatedWord]


@dataclass(frozen=True, eq=False)
class Clip:
    utterance: Utterance
    variant: Variant
    segments: list[RecognizedSegment]


def load_utterances(corpus_directory: Path) -> list[Utterance]:
    lines = (corpus_directory / "train.jsonl").read_text(encoding="utf-8").splitlines()
    rows = [json.loads(line) for line in lines]
    speakers = sorted({row["speaker"] for row in rows})
    return [
        Utterance(
            id=row["id"],
            audio_paths=[corpus_directory / row["audio"]],
            fold=speakers.index(row["speaker"]) % FOLD_COUNT,
            is_adult=row["isAdult"],
            text=" ".join(word["text"] for word in row["words"]).capitalize(),
            total_score=row["scores"]["total"],
            words=[
                RatedWord(word["accuracy"], word["phones"], word["phones-accuracy"])
                for word in row["words"]
            ],
        )
        for row in rows
    ]


def load_clips(utterances: list[Utterance], variant: Variant, cache_directory: Path) -> list[Clip]:
    clips = []
    for utterance in _select_utterances(utterances, variant):
        cache_path = cache_directory / f"{utterance.id}-{variant}.pickle"
        if not cache_path.exists():
            samples = _create_samples(utterance, variant, utterances)
            cache_path.write_bytes(pickle.dumps(list(recognize_segments(samples))))
        if segments := pickle.loads(cache_path.read_bytes()):
            clips.append(Clip(utterance, variant, segments))
    return clips


def read_samples(utterance: Utterance) -> FloatArray:
    recordings = [decode_audio(path, MAX_RECORDING_SECONDS) for path in utterance.audio_paths]
    if len(recordings) == 1:
        return recordings[0]
    return np.concatenate(
        [samples[segment] for samples in recordings for segment in find_sound_segments(samples)]
    )


def _select_utterances(utterances: list[Utterance], variant: Variant) -> list[Utterance]:
    stride = STRIDE_BY_VARIANT[variant]
    if variant is not Variant.JOINED:
        return utterances[::stride]
    # The stride is the number of consecutive sentences that the corpus lists for each speaker.
    groups = [
        utterances[start : start + count]
        for start, count in zip(range(0, len(utterances), stride), cycle(JOINED_SENTENCE_COUNTS))
    ]
    return [
        replace(
            group[0],
            audio_paths=[path for utterance in group for path in utterance.audio_paths],
            text=". ".join(utterance.text for utterance in group),
            total_score=fmean(utterance.total_score for utterance in group),
            words=[word for utterance in group for word in utterance.words],
        )
        for group in groups
    ]


def _create_samples(
    utterance: Utterance, variant: Variant, utterances: list[Utterance]
) -> FloatArray:
    random = np.random.default_rng(int(utterance.id))
    samples = read_samples(utterance)
    match variant:
        case Variant.ORIGINAL | Variant.JOINED:
            return samples
        case Variant.FASTER:
            return change_tempo(samples, random.uniform(*TEMPO_FACTOR_RANGE))
        case Variant.ROOM:
            return simulate_room(samples, random)
        case Variant.EXCERPT:
            half_length = int(random.uniform(*EXCERPT_SECONDS_RANGE) * SAMPLE_RATE / 2)
            peak_index = max(int(np.abs(samples).argmax()), half_length)
            excerpt = samples[peak_index - half_length : peak_index + half_length]
            return np.pad(excerpt, EXCERPT_PADDING_SAMPLES)
        case Variant.NOISY:
            return add_loud_noise(samples, random)
        case Variant.REVERSED:
            return samples[::-1]
        case Variant.BABBLE:
            indexes = random.integers(len(utterances), size=BABBLE_VOICE_COUNT)
            voices = [np.resize(read_samples(utterances[index]), len(samples)) for index in indexes]
            mixture = np.mean([voice / voice.std() for voice in voices], axis=0)
            return np.asarray(mixture / BABBLE_ATTENUATION)
        case Variant.NON_SPEECH:
            return create_non_speech(random)
