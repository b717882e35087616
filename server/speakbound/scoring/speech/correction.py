"""Checks a learner's corrected transcript against the recording."""

from dataclasses import dataclass

from lemminflect import getAllLemmas

from speakbound.scoring.speech.comparison import Discrepancy
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.networks import Networks
from speakbound.scoring.speech.reading import ReadToken, is_mispronunciation, list_expected_tokens
from speakbound.scoring.speech.text_matching import (
    TextMatch,
    find_deviations,
    is_same_text,
    match_text,
)
from speakbound.scoring.speech.tokens import TextToken
from speakbound.scoring.speech.transcription import Transcription
from speakbound.scoring.speech.word_scores import MIN_PRACTICE_WORD_LENGTH

MIN_UNSUPPORTED_PROBABILITY = 0.6
# The detector misjudges some honest edits, so one among many does not refuse them all.
MAX_UNSUPPORTED_SHARE = 0.2
# The time limit often cuts an answer off in mid-phrase, and such a fragment may be deleted.
MAX_FRAGMENT_WORD_COUNT = 2


@dataclass(frozen=True)
class VerifiedCorrection:
    """`uncorrected_count` final words of the recognized transcript follow `reading` unchanged."""

    reading: list[ReadToken]
    uncorrected_count: int


def verify_correction(
    transcript: str, transcription: Transcription, networks: Networks
) -> VerifiedCorrection:
    """Raise UnsupportedTranscriptError unless the audio supports the edited words.

    A `transcript` that stops early corrects the part of the recording that it covers.
    """
    match = match_text(transcript, transcription)
    omitted_count = _count_omitted_final_words(match, networks)
    if omitted_count:
        ending = " ".join(token.text for token in transcription.tokens[-omitted_count:])
        match = match_text(f"{transcript} {ending}", transcription)
    _verify_edits(match, networks)
    reading = [
        item
        for item in list_expected_tokens(match)
        if item.evidence and item.token.offset < len(transcript)
    ]
    if not reading:
        raise UnsupportedTranscriptError("transcript has no word that the recording contains")
    is_fragment = omitted_count <= MAX_FRAGMENT_WORD_COUNT
    return VerifiedCorrection(reading, 0 if is_fragment else omitted_count)


def _count_omitted_final_words(match: TextMatch, networks: Networks) -> int:
    """Words that the recognizer invented are no deviation, so deleting them omits nothing."""
    for edit in find_deviations(match, networks, MIN_UNSUPPORTED_PROBABILITY):
        if edit.recognized.stop == len(match.transcription.evidence):
            return max(len(edit.recognized) - len(edit.expected), 0)
    return 0


def _verify_edits(match: TextMatch, networks: Networks) -> None:
    if not match.discrepancies:
        return
    if not is_same_text(match, networks):
        raise UnsupportedTranscriptError("transcript is a different text from the recording")
    deviations = [
        edit
        for edit in find_deviations(match, networks, MIN_UNSUPPORTED_PROBABILITY)
        if not _restores_intended_word(*match.get_differing_tokens(edit))
    ]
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
    inserted, removed = match.get_differing_tokens(edit)
    return max(len(inserted), sum(not token.is_filler for token in removed))


def _restores_intended_word(inserted: list[TextToken], removed: list[TextToken]) -> bool:
    """True for "rice" in place of "lice", but not for a grammar fix such as "walk" to "walked"."""
    return (
        is_mispronunciation(inserted, removed)
        and all(len(token.word) >= MIN_PRACTICE_WORD_LENGTH for token in inserted)
        and _get_lemmas(inserted).isdisjoint(_get_lemmas(removed))
    )


def _get_lemmas(tokens: list[TextToken]) -> set[str]:
    return {
        lemma
        for token in tokens
        for lemmas in getAllLemmas(token.readings[0]).values()
        for lemma in lemmas
    }
