"""Checks a learner's corrected transcript against the recording."""

from speakbound.scoring.speech.comparison import Discrepancy
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.networks import Networks
from speakbound.scoring.speech.text_matching import TextMatch, find_deviations, is_same_text

MIN_UNSUPPORTED_PROBABILITY = 0.6
# The detector misjudges some honest edits, so one among many does not refuse them all.
MAX_UNSUPPORTED_SHARE = 0.2


def verify_correction(match: TextMatch, networks: Networks) -> None:
    """Raise UnsupportedTranscriptError unless the audio supports the edited words."""
    if not match.discrepancies:
        return
    if not is_same_text(match, networks):
        raise UnsupportedTranscriptError("transcript is a different text from the recording")
    deviations = find_deviations(match, networks, MIN_UNSUPPORTED_PROBABILITY)
    edited_count = sum(_count_edited_words(match, edit) for edit in match.discrepancies)
    unsupported_count = max(
        sum(_count_edited_words(match, edit) for edit in deviations),
        sum(evidence is None for evidence in match.evidence),
    )
    if unsupported_count > MAX_UNSUPPORTED_SHARE * edited_count:
        raise UnsupportedTranscriptError(
            f"unsupported_count={unsupported_count} of edited_count={edited_count} words"
        )


def _count_edited_words(match: TextMatch, edit: Discrepancy) -> int:
    """Removing a filler is free, because fluency is still measured on the recognized words."""
    removed = [match.transcription.evidence[index].token for index in edit.recognized]
    return max(len(edit.expected), sum(not token.is_filler for token in removed))
