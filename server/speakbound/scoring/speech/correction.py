"""Checks a learner's corrected transcript against the recording."""

from lemminflect import getAllLemmas

from speakbound.scoring.speech.comparison import Discrepancy
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.networks import Networks
from speakbound.scoring.speech.reading import is_mispronunciation
from speakbound.scoring.speech.text_matching import TextMatch, find_deviations, is_same_text
from speakbound.scoring.speech.tokens import TextToken
from speakbound.scoring.speech.word_scores import MIN_PRACTICE_WORD_LENGTH

MIN_UNSUPPORTED_PROBABILITY = 0.6
# The detector misjudges some honest edits, so one among many does not refuse them all.
MAX_UNSUPPORTED_SHARE = 0.2


def verify_correction(match: TextMatch, networks: Networks) -> None:
    """Raise UnsupportedTranscriptError unless the audio supports the edited words."""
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
