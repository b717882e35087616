import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from speakbound.scoring.speech.accents import get_accepted_pronunciations
from speakbound.scoring.speech.alignment import get_class_indexes
from speakbound.scoring.speech.dictionary import get_pronunciations, look_up_pronunciations
from speakbound.scoring.speech.phonemes import IPA_BY_PHONEME, format_ipa
from speakbound.scoring.speech.tips import TIP_BY_PHONEME
from speakbound.scoring.speech.tokens import list_spoken_forms, tokenize_text


@pytest.mark.parametrize(
    ("word", "expected_ipa"), [("three", "θriː"), ("above", "əˈbʌv"), ("agree", "əˈɡriː")]
)
def test_ipa_marks_stress_at_the_syllable_onset(word, expected_ipa):
    assert format_ipa(look_up_pronunciations(word)[0]) == expected_ipa


def test_british_spelling_has_the_pronunciation_of_the_american_one():
    assert look_up_pronunciations("prioritise") == look_up_pronunciations("prioritize") != []


def test_unlisted_word_is_not_found():
    assert look_up_pronunciations("zhubin") == []


def test_unlisted_word_gets_a_guessed_pronunciation():
    assert get_pronunciations("zhubin")[0][-3:] == ("B", "IH1", "N")


@pytest.mark.parametrize(
    ("word", "british_ipa"),
    [("car", "kɑː"), ("teacher", "ˈtiːtʃə"), ("bath", "bɑːθ"), ("tune", "tjuːn"), ("hair", "heə")],
)
def test_british_pronunciation_is_accepted(word, british_ipa):
    assert british_ipa in map(format_ipa, get_accepted_pronunciations(word))


@pytest.mark.parametrize("word", ["cat", "red", "very"])
def test_word_without_a_british_variant_gets_none(word):
    assert get_accepted_pronunciations(word) == look_up_pronunciations(word)


def test_every_phoneme_has_a_tip():
    assert TIP_BY_PHONEME.keys() == IPA_BY_PHONEME.keys()


@settings(deadline=None)
@given(st.text() | st.text("0123456789$£%:.,'- sthAB"))
def test_every_token_of_any_text_has_phonemes(text):
    for token in tokenize_text(text):
        forms = list_spoken_forms(token)
        assert forms
        assert all(get_class_indexes(form.phonemes) for form in forms)
