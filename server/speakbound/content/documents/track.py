from dataclasses import dataclass, field

from speakbound.content.enums import Voice


@dataclass(frozen=True, kw_only=True)
class TrackLine:
    speaker: str = ""
    text: str
    # What the synthesiser reads in place of `text`: spelled names, codes, abbreviations.
    spoken_text: str | None = None
    pause_after_seconds: float | None = None
    start_ms: int | None = None
    end_ms: int | None = None


@dataclass(frozen=True, kw_only=True)
class Track:
    """Audio or video with its script. A build or an upload supplies the file and line times."""

    voices: dict[str, Voice] = field(default_factory=dict)
    lines: list[TrackLine] = field(default_factory=list)
    media_key: str | None = None
    duration_ms: int | None = None
    # Levels from 0 to 100, evenly spaced over the duration.
    waveform: list[int] = field(default_factory=list)
