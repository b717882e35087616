"""Inference with the Moonshine tiny model.

The model runs on ONNX Runtime because pronunciation scoring needs its encoder states and token
probabilities, which `moonshine_voice.Transcriber` does not return.
"""

from collections.abc import Sequence
from functools import cache
from itertools import accumulate, pairwise
from pathlib import Path

import numpy as np
import onnxruntime
from moonshine_voice import get_model_path

from speakbound.scoring.speech.audio import SAMPLES_PER_MS, FloatArray
from speakbound.scoring.speech.beam_search import BeamSearch
from speakbound.scoring.speech.vocabulary import (
    END_TOKEN_ID,
    START_TOKEN_ID,
    TEXT_TOKEN_COUNT,
    TokenVocabulary,
)

STATE_SIZE = 288
FRAME_SAMPLES = 384
FRAME_MS = FRAME_SAMPLES // SAMPLES_PER_MS
TARGET_RMS = 0.07
MIN_RMS = 1e-6
MAX_TOKENS_PER_SECOND = 8
MIN_TOKEN_LIMIT = 4
ATTENTION_HEAD_COUNT = 8
# The axes are batch, head, token and feature.
EMPTY_CACHE = np.zeros(
    (1, ATTENTION_HEAD_COUNT, 0, STATE_SIZE // ATTENTION_HEAD_COUNT), dtype=np.float32
)
MIN_PROBABILITY = 1e-7


class MoonshineModel:
    def __init__(self, model_directory: Path) -> None:
        self._encoder = _create_session(model_directory / "encoder_model.ort")
        self._decoder = _create_session(model_directory / "decoder_model_merged.ort")
        self._vocabulary = TokenVocabulary(model_directory / "tokenizer.bin")
        self._non_word_ids = [END_TOKEN_ID, *self._vocabulary.get_punctuation_ids()]
        self._cache_names = [
            output.name.replace("present", "past_key_values")
            for output in self._decoder.get_outputs()[1:]
        ]

    def encode_audio(self, samples: FloatArray) -> FloatArray:
        """Return one state vector for each FRAME_SAMPLES of `samples`."""
        normalized = (samples - samples.mean()) * (TARGET_RMS / max(float(samples.std()), MIN_RMS))
        inputs = {
            "input_values": normalized[np.newaxis],
            "attention_mask": np.ones((1, len(samples)), dtype=np.int64),
        }
        return np.asarray(self._encoder.run(None, inputs)[0][0])

    def decode_text(self, states: FloatArray) -> str:
        """Return a transcript. It is never empty, so the caller must reject non-speech."""
        attention_cache: dict[str, FloatArray] = {}
        logits = self._run_decoder([[START_TOKEN_ID]], states, attention_cache)
        # The model often ends at once on accented speech that it can transcribe.
        logits[..., self._non_word_ids] = -np.inf
        search = BeamSearch()
        for _ in range(MIN_TOKEN_LIMIT + len(states) * FRAME_MS * MAX_TOKENS_PER_SECOND // 1000):
            search.extend_hypotheses(logits[:, -1])
            if not search.active:
                break
            parent_indexes = [hypothesis.parent_index for hypothesis in search.active]
            for name in filter(_is_self_attention, attention_cache):
                attention_cache[name] = attention_cache[name][parent_indexes]
            last_token_ids = [hypothesis.token_ids[-1:] for hypothesis in search.active]
            logits = self._run_decoder(last_token_ids, states, attention_cache)
        return self._vocabulary.decode_tokens(search.get_best_token_ids())

    def score_words(self, states: FloatArray, words: Sequence[str]) -> list[float]:
        """Return the log probability of each word, given the audio and the preceding words.

        Capitalization and punctuation are marginalized out, since neither is audible.
        """
        ids_by_word = [self._vocabulary.encode_word(word) for word in words]
        token_ids = [token_id for word_ids in ids_by_word for token_id in word_ids]
        logits = self._run_decoder([[START_TOKEN_ID, *token_ids[:-1]]], states, {})[0]
        logits[:, self._non_word_ids] = -np.inf
        weights = np.exp(logits - logits.max(axis=1, keepdims=True))
        probabilities = [
            row[self._vocabulary.get_case_variants(token_id)].sum() / row.sum()
            for row, token_id in zip(weights, token_ids, strict=True)
        ]
        log_probabilities = np.log(np.maximum(probabilities, MIN_PROBABILITY))
        offsets = accumulate(map(len, ids_by_word), initial=0)
        return [float(log_probabilities[start:stop].sum()) for start, stop in pairwise(offsets)]

    def _run_decoder(
        self, token_ids: list[list[int]], states: FloatArray, attention_cache: dict[str, FloatArray]
    ) -> FloatArray:
        """Return the logits that follow each token of a batch, and update `attention_cache`."""
        is_cached = bool(attention_cache)
        inputs = {
            "input_ids": np.array(token_ids, dtype=np.int64),
            "encoder_hidden_states": states[np.newaxis],
            # No frame is padding, so one value is broadcast over all of them.
            "encoder_attention_mask": np.ones((1, 1), dtype=np.int64),
            "use_cache_branch": np.array([is_cached]),
            **(attention_cache or dict.fromkeys(self._cache_names, EMPTY_CACHE)),
        }
        logits, *cache_values = self._decoder.run(None, inputs)
        for name, value in zip(self._cache_names, cache_values, strict=True):
            # Only the first step outputs the cross-attention entries.
            if not is_cached or _is_self_attention(name):
                attention_cache[name] = value
        return np.asarray(logits[..., :TEXT_TOKEN_COUNT])


@cache
def load_moonshine_model() -> MoonshineModel:
    return MoonshineModel(get_model_path("tiny-en"))


def _create_session(model_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Throughput scales with worker processes; extra threads only spin.
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])


def _is_self_attention(cache_name: str) -> bool:
    return ".decoder." in cache_name
