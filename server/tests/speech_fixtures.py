"""The synthetic recordings in fixtures/speech, and sounds derived from them."""

import io
from pathlib import Path

import av
import numpy as np

from speakbound.scoring.speech.audio import SAMPLE_RATE, decode_audio

SPEECH_DIRECTORY = Path(__file__).parent / "fixtures" / "speech"
LIBRARY_TEXT = "The library opens at eight o'clock, and I don't want to be late."
# The recording "lice" mispronounces one word of this.
RICE_TEXT = "In my family we eat rice with vegetables almost every day."
COOKING_TEXT = "I usually cook dinner at home. It is more cheaper than a restaurant."
JOURNEY_PROMPT = "Describe a journey that you enjoyed."


def load_speech(name):
    return decode_audio(SPEECH_DIRECTORY / f"{name}.m4a", max_seconds=60)


def create_silence(seconds):
    return np.zeros(int(seconds * SAMPLE_RATE), dtype=np.float32)


def create_noise(seconds):
    return np.random.default_rng(0).normal(0, 0.1, int(seconds * SAMPLE_RATE)).astype(np.float32)


def encode_audio(samples, container_format="wav", codec="pcm_s16le"):
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        container.mux([*stream.encode(frame), *stream.encode(None)])
    output.seek(0)
    return output
