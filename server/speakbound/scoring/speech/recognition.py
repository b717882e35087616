"""Speech recognition of a recording, one segment at a time."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from moonshine_voice import ModelArch, Transcriber

from speakbound.scoring.speech.audio import SAMPLES_PER_MS, FloatArray
from speakbound.scoring.speech.moonshine import load_moonshine_model
from speakbound.scoring.speech.segmentation import find_sound_segments


@dataclass(frozen=True)
class RecognizedSegment:
    """`states` has one encoder state per frame. `text` is arbitrary if the sound is not speech."""

    start_ms: int
    states: FloatArray
    text: str


def recognize_segments(
    samples: FloatArray, model_directory: Path | None = None
) -> Iterator[RecognizedSegment]:
    """Transcribe with the Moonshine model in `model_directory`, or with the packaged tiny model.

    The states always come from the tiny model, because the scoring networks are fitted to it.
    """
    model = load_moonshine_model()
    for sample_range in find_sound_segments(samples):
        states = model.encode_audio(samples[sample_range])
        if model_directory:
            transcriber = load_transcriber(model_directory)
            transcript = transcriber.transcribe_without_streaming(samples[sample_range].tolist())
            text = " ".join(line.text for line in transcript.lines)
        else:
            text = model.decode_text(states)
        yield RecognizedSegment(sample_range.start // SAMPLES_PER_MS, states, text)


@cache
def load_transcriber(model_directory: Path) -> Transcriber:
    # A threshold of 0 disables the runtime's own segmentation.
    options = {"vad_threshold": 0, "return_audio_data": "false"}
    return Transcriber(model_directory, _get_architecture(model_directory), options=options)


def _get_architecture(model_directory: Path) -> ModelArch:
    """The makers' downloader names a directory after the model, as in small-streaming-en."""
    for architecture in ModelArch:
        if f"{architecture.name.lower().replace('_', '-')}-en" in model_directory.parts:
            return architecture
    raise ValueError(
        f"model_directory={model_directory} has no component that names a Moonshine model, "
        "such as base-en or medium-streaming-en"
    )
