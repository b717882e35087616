from speakbound.scoring.speech.results import UnscorableReason


class UnscorableRecordingError(ValueError):
    def __init__(self, reason: UnscorableReason) -> None:
        super().__init__(f"recording cannot be scored: reason={reason}")
        self.reason = reason


class UnsupportedTranscriptError(ValueError):
    """The recording does not contain the words of a corrected transcript."""
