import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from speakbound.scoring.language.limits import MAX_TEXT_LENGTH, TextTooLongError
from speakbound.scoring.language.results import CharacterSpan, TextMode
from speakbound.scoring.language.revision import revise_text

STYLE_CASES = {
    "fillers": ("Um, it is, you know, a long story. Uh.", "It is a long story."),
    "restart": ("I want to I want to study law.", "I want to study law."),
    "repair": ("Then I buy, I bought a ticket.", "Then I bought a ticket."),
    "fragment": ("She goes to the uni- university.", "She goes to the university."),
    "splice": ("My city is quiet, it has many parks.", "My city is quiet. It has many parks."),
    "choppy": (
        "I like tea. I drink it daily. It is cheap.",
        "I like tea, and I drink it daily. It is cheap.",
    ),
    "vague": ("It was a very good idea.", "It was an excellent idea."),
    "run-on": (
        "I moved to the capital with my two older brothers and I found a job there and I liked "
        "the people in my office very much so I stayed.",
        "I moved to the capital with my two older brothers. I found a job there and I liked the"
        " people in my office very much. So I stayed.",
    ),
    "repeated": (
        "Sleep is important, diet is an important factor, and exercise is important too.",
        "Sleep is important, diet is an essential factor, and exercise is important too.",
    ),
}


def protect_word(text, word):
    start = text.index(word)
    return [CharacterSpan(start, start + len(word))]


@pytest.mark.parametrize(("text", "expected"), STYLE_CASES.values(), ids=STYLE_CASES)
def test_rephrase_improves_style(text, expected):
    assert revise_text(text, TextMode.TRANSCRIPT).rephrase == expected


@pytest.mark.parametrize("text", [text for text, _ in STYLE_CASES.values()], ids=STYLE_CASES)
def test_style_change_is_not_a_correction(text):
    revision = revise_text(text, TextMode.TRANSCRIPT)

    assert (revision.corrected_text, revision.error_count) == (text, 0)


def test_synonym_does_not_replace_a_corrected_word():
    text = "Sleep is important. It is a important factor. Diet is important too."

    assert "an important factor" in revise_text(text).rephrase


def test_repeated_word_with_a_turkish_capital_is_unchanged():
    text = "İmportant work, İmportant people, İmportant ideas."

    assert revise_text(text).rephrase == text


def test_words_repeated_across_clauses_are_not_a_restart():
    text = "If you like it, it is yours."

    assert revise_text(text, TextMode.TRANSCRIPT).rephrase == text


def test_filler_does_not_hide_an_error():
    assert revise_text("He, um, like music.", TextMode.TRANSCRIPT).rephrase == "He likes music."


def test_transcript_gets_no_spelling_or_capitalization_change():
    text = "however i lost there adress in london"

    assert revise_text(text, TextMode.TRANSCRIPT).corrected_text == text


@pytest.mark.parametrize("word", ["She", "speak"], ids=["evidence", "target"])
def test_protected_word_produces_no_correction(word):
    text = "She speak Hindi."

    assert revise_text(text, TextMode.TRANSCRIPT, protect_word(text, word)).error_count == 0


def test_protected_word_does_not_block_an_unrelated_correction():
    text = "She speak Hindi with her neighbours."

    revision = revise_text(text, TextMode.TRANSCRIPT, protect_word(text, "neighbours"))

    assert revision.corrected_text == "She speaks Hindi with her neighbours."


def test_change_inside_a_contraction_covers_the_whole_word():
    [segment] = [segment for segment in revise_text("He don't mind.").segments if segment.change]

    assert (segment.original, segment.change.replacement) == ("don't", "doesn't")


def test_reason_quotes_the_corrected_phrase():
    [segment] = [
        segment for segment in revise_text("It depends of you.").segments if segment.change
    ]

    assert "“depends on”" in segment.change.reason


def test_text_over_the_limit_is_refused():
    with pytest.raises(TextTooLongError, match=f"max_length={MAX_TEXT_LENGTH}"):
        revise_text("a" * (MAX_TEXT_LENGTH + 1))


FRAGMENTS = [
    "he",
    "I",
    "go",
    "the",
    "a",
    "um",
    "n't",
    "'s",
    "advices",
    "yesterday",
    ",",
    ".",
    "\n",
    "你",
]
TEXTS = st.text() | st.lists(st.sampled_from([*FRAGMENTS, *[" "] * 8])).map("".join)


@settings(deadline=None, derandomize=True)
@given(TEXTS)
def test_segments_reproduce_the_input(text):
    assert "".join(segment.original for segment in revise_text(text).segments) == text


@settings(deadline=None, derandomize=True)
@given(TEXTS)
def test_segments_reproduce_the_rephrase(text):
    revision = revise_text(text)

    replacements = [
        segment.change.replacement if segment.change else segment.original
        for segment in revision.segments
    ]
    assert "".join(replacements) == revision.rephrase
