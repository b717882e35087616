"""Fits the networks that predict the experts' phoneme and word ratings."""

from collections.abc import Iterator, Mapping, Sequence
from functools import partial

from rapidfuzz.distance import Levenshtein

from speakbound.scoring.speech.networks import NetworkName
from speakbound.scoring.speech.phonemes import strip_stress
from speakbound.scoring.speech.reading import resolve_reading
from speakbound.scoring.speech.text_matching import TextMatch
from speakbound.scoring.speech.word_scores import (
    AttemptedWord,
    ScoredWord,
    extract_phoneme_features,
    extract_word_features,
    list_attempted_words,
    score_phonemes,
    score_words,
)
from training.speech.corpus import SENTENCE_VARIANTS, Clip, RatedWord
from training.speech.estimators import (
    CrossValidatedNetworks,
    Examples,
    fit_logistic,
    fit_regressor,
)

MAX_PHONEME_ACCURACY = 2

fit_phoneme_regressor = partial(fit_regressor, unit_count=48, epoch_count=20, alpha=0.05)


def list_words_by_clip(
    matches: Mapping[Clip, TextMatch], networks: CrossValidatedNetworks
) -> dict[Clip, list[AttemptedWord]]:
    return {
        clip: words
        for clip, match in matches.items()
        if (words := list_attempted_words(resolve_reading(match, networks.get_held_out(clip))))
    }


def train_word_scores(
    matches: Mapping[Clip, TextMatch],
    networks: CrossValidatedNetworks,
) -> dict[Clip, list[ScoredWord]]:
    """Fit the phoneme and word networks, and return held-out scores."""
    words_by_clip = list_words_by_clip(matches, networks)
    sentences = [item for item in words_by_clip.items() if item[0].variant in SENTENCE_VARIANTS]
    phoneme_examples = [
        examples
        for clip, words in sentences
        for examples in _create_phoneme_examples(clip, words, matches[clip])
    ]
    networks.fit_network(NetworkName.PHONEME_SCORE, phoneme_examples, fit_phoneme_regressor)
    word_examples = []
    for clip, words in sentences:
        scores = score_phonemes(words, matches[clip].transcription, networks.get_held_out(clip))
        targets = [get_rated_word(clip, word).is_mispronounced for word in words]
        word_examples.append(Examples(clip, extract_word_features(words, scores), targets))
    networks.fit_network(NetworkName.WORD_ERROR, word_examples, fit_logistic)
    return {
        clip: score_words(words, matches[clip].transcription, networks.get_held_out(clip))
        for clip, words in words_by_clip.items()
    }


def get_rated_word(clip: Clip, word: AttemptedWord) -> RatedWord:
    return clip.utterance.words[clip.utterance.text.count(" ", 0, word.evidence.token.offset)]


def get_phoneme_ratings(clip: Clip, word: AttemptedWord) -> dict[int, float]:
    """Return ratings in 0-1 by aligned phoneme index. The corpus has its own pronunciations."""
    rated_word = get_rated_word(clip, word)
    blocks = Levenshtein.opcodes(
        [strip_stress(phoneme) for phoneme in word.evidence.form.phonemes],
        [strip_stress(phoneme) for phoneme in rated_word.phonemes],
    )
    return {
        index: accuracy / MAX_PHONEME_ACCURACY
        for block in blocks
        for index, accuracy in zip(
            range(block.src_start, block.src_end),
            rated_word.phoneme_accuracies[block.dest_start : block.dest_end],
            strict=False,
        )
    }


def _create_phoneme_examples(
    clip: Clip, words: Sequence[AttemptedWord], match: TextMatch
) -> Iterator[Examples]:
    features_by_word = extract_phoneme_features(words, match.transcription)
    for word, features in zip(words, features_by_word, strict=True):
        ratings = get_phoneme_ratings(clip, word)
        yield Examples(clip, features[list(ratings)], list(ratings.values()))
