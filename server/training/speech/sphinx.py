"""Runs PocketSphinx, which labels the first training frames and is the benchmark's baseline."""

import numpy as np
from pocketsphinx import Decoder

from speakbound.scoring.speech.audio import PCM_FULL_SCALE, FloatArray


def decode_utterance(decoder: Decoder, samples: FloatArray) -> None:
    pcm_bytes = (samples * (PCM_FULL_SCALE - 1)).astype(np.int16).tobytes()
    decoder.start_utt()
    decoder.process_raw(pcm_bytes, full_utt=True)
    decoder.end_utt()
