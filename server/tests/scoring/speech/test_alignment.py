import numpy as np
import pytest

from speakbound.scoring.speech.alignment import AlignmentCandidate, align_tokens, get_class_indexes
from speakbound.scoring.speech.errors import UnscorableRecordingError
from speakbound.scoring.speech.phonemes import PHONEME_CLASSES
from speakbound.scoring.speech.tokens import tokenize_text


def align_text(text, frame_phonemes, **options):
    is_spoken = np.eye(len(PHONEME_CLASSES))[get_class_indexes(frame_phonemes.split())]
    candidates = [AlignmentCandidate(token, **options) for token in tokenize_text(text)]
    return align_tokens(candidates, np.where(is_spoken, 0.0, -10.0))


def test_boundaries_follow_the_frames():
    we, go = align_text("we go", "SIL W IY IY SIL SIL G OW OW").tokens

    assert (we.boundaries, go.boundaries) == ([1, 2, 4], [6, 7, 9])


def test_spoken_reading_of_a_number_is_chosen():
    (token,) = align_text("100", "AH HH AH N D R AH D").tokens

    assert token.form.reading == "a hundred"


def test_unspoken_tokens_are_skipped():
    tokens = align_text("we must always go", "W IY G OW", skip_cost=5).tokens

    assert [token is not None for token in tokens] == [True, False, False, True]


def test_text_longer_than_the_audio_is_aligned_in_part():
    tokens = align_text("we understand everything", "W IY").tokens

    assert [token is not None for token in tokens] == [True, False, False]


def test_long_vowel_between_words_is_a_hesitation():
    alignment = align_text("we go", "W IY " + "AH " * 15 + "G OW")

    assert alignment.hesitation_count == 1


def test_search_too_large_for_memory_is_refused():
    with pytest.raises(UnscorableRecordingError, match="too_long"):
        align_text("121,121,121 " * 300, "SIL " * 8000)
