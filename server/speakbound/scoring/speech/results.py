"""Inputs and results of the speech scorer. The API schemas are derived from these classes."""

from dataclasses import dataclass
from enum import StrEnum

from speakbound.scoring.language.results import TextRevision, TopicRelevance

MAX_SCORE = 100


class SpeakingExam(StrEnum):
    IELTS = "ielts"
    TOEFL = "toefl"


@dataclass(frozen=True)
class SpeakingTask:
    """What a recording answers.

    `reference_text` is the text to read or repeat, and None for free speech. No band is estimated
    when `exam` is None. `response_seconds` is the time limit, which sets the expected length.
    With `accepts_short_answer`, no score or advice depends on the length.
    """

    exam: SpeakingExam | None = None
    prompt: str | None = None
    reference_text: str | None = None
    sample_answer: str | None = None
    response_seconds: int | None = None
    accepts_short_answer: bool = False


class TranscriptSource(StrEnum):
    """Origin of the scored words. Phoneme scores exist unless it is RECOGNIZED."""

    RECOGNIZED = "recognized"
    CONFIRMED = "confirmed"
    REFERENCE = "reference"


class UnscorableReason(StrEnum):
    UNREADABLE_AUDIO = "unreadable_audio"
    TOO_LONG = "too_long"
    SILENCE = "silence"
    NO_SPEECH = "no_speech"
    DIFFERENT_TEXT = "different_text"


class WordStatus(StrEnum):
    """LOW_CONFIDENCE occurs only in unconfirmed words; MISSED and ADDED only with a reference."""

    CLEAR = "clear"
    LOW_CONFIDENCE = "low_confidence"
    MISPRONOUNCED = "mispronounced"
    MISSED = "missed"
    ADDED = "added"
    FILLER = "filler"


@dataclass(frozen=True)
class PhonemeScore:
    """`ipa` includes a preceding stress mark, so a word's values concatenate to its IPA."""

    ipa: str
    score: int


@dataclass(frozen=True)
class WeakestPhoneme:
    """`index` refers to the word's `phonemes`. `summary` and `tip` are shown to the learner."""

    index: int
    ipa: str
    summary: str
    tip: str


@dataclass(frozen=True)
class SpokenWord:
    """`text` keeps its punctuation and `word` has none. A MISSED word has no times or score."""

    text: str
    word: str
    status: WordStatus
    start_ms: int | None
    end_ms: int | None
    score: int | None
    ipa: str | None
    phonemes: list[PhonemeScore]
    weakest_phoneme: WeakestPhoneme | None


@dataclass(frozen=True)
class SpeechPause:
    start_ms: int
    end_ms: int
    is_long: bool


@dataclass(frozen=True)
class PaceInterval:
    start_ms: int
    end_ms: int
    words_per_minute: int


@dataclass(frozen=True)
class FluencyMeasures:
    """`mean_run_words` is the mean number of words between two pauses."""

    word_count: int
    words_per_minute: int
    syllables_per_minute: int
    mean_run_words: float
    filler_count: int
    pauses: list[SpeechPause]
    pace: list[PaceInterval]


@dataclass(frozen=True)
class BandEstimate:
    """`value`, `low` and `high` are in 0-`maximum`: 9 for IELTS and 4 for TOEFL.

    `toefl_band` is the same estimate on TOEFL's 1-6 scale.
    """

    exam: SpeakingExam
    value: float
    low: float
    high: float
    maximum: float
    toefl_band: float | None


class AdviceCategory(StrEnum):
    PRONUNCIATION = "pronunciation"
    FLUENCY = "fluency"
    LANGUAGE = "language"
    CONTENT = "content"


@dataclass(frozen=True)
class SpeakingAdvice:
    """A change that would raise the score. `quote` is an excerpt of the answer."""

    category: AdviceCategory
    title: str
    detail: str
    quote: str | None
    suggestion: str | None


@dataclass(frozen=True)
class PronunciationDrill:
    """`sentence` contains `word` and is the reference text of the drill's recording."""

    word: str
    ipa: str | None
    sentence: str


@dataclass(frozen=True)
class SpeakingFeedback:
    """Scores are in 0-100.

    `accuracy` is the match to the reference text, or grammatical accuracy in free speech.
    `vocabulary`, `relevance` and `revision` exist only for free speech. `advice` is ordered by
    expected gain.
    """

    transcript_source: TranscriptSource
    transcript: str
    duration_ms: int
    pronunciation: int
    accuracy: int
    fluency: int
    vocabulary: int | None
    relevance: TopicRelevance | None
    band: BandEstimate | None
    words: list[SpokenWord]
    flagged_words: list[str]
    measures: FluencyMeasures
    advice: list[SpeakingAdvice]
    revision: TextRevision | None
    drills: list[PronunciationDrill]
