"""AAC encoding of built audio and of clips' soundtracks."""

from pathlib import Path
from tempfile import TemporaryDirectory

import av
import numpy as np
from av.container import OutputContainer

from speakbound.scoring.speech.audio import SAMPLE_RATE, FloatArray

BIT_RATE = 32_000
FAST_START_OPTIONS = {"movflags": "+faststart", "fflags": "+bitexact"}


def encode_aac(samples: FloatArray) -> bytes:
    """Return an M4A file whose index comes first, so that playback starts before it has loaded."""
    # Moving the index rereads the output, which therefore has to be a file.
    with TemporaryDirectory() as directory:
        path = Path(directory, "audio.m4a")
        with av.open(str(path), "w", options=FAST_START_OPTIONS) as container:
            add_aac_stream(container, samples)
        return path.read_bytes()


def add_aac_stream(container: OutputContainer, samples: FloatArray) -> None:
    stream = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
    stream.codec_context.bit_rate = BIT_RATE
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="fltp", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    container.mux(stream.encode(frame))
    container.mux(stream.encode(None))
