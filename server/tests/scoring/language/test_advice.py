from speakbound.scoring.language.assessment import assess_language
from speakbound.scoring.language.excerpts import MAX_EXCERPT_LENGTH, quote_sentence

LONG_SENTENCE = (
    "When I was a student at the technical university in the north of the country a few years ago, "
    "my cousin and I shared a small flat, but now she live near the old harbour with her husband "
    "and their two daughters, who both go to the primary school at the end of their street."
)


def test_advice_quotes_the_sentence_of_the_error():
    [advice] = assess_language("I live in Lima. My sister work in a bank.").advice

    assert advice.quote == "My sister work in a bank."


def test_advice_suggests_the_corrected_sentence():
    [advice] = assess_language("I live in Lima. My sister work in a bank.").advice

    assert advice.suggestion == "My sister works in a bank."


def test_advice_starts_with_the_most_frequent_kind_of_error():
    text = "It depends of the day, because he get up late and she leave early."

    assert assess_language(text).advice[0].title == "Match each verb to its subject"


def test_long_sentence_is_quoted_in_whole_clauses():
    [advice] = assess_language(LONG_SENTENCE).advice

    assert advice.quote == (
        "…my cousin and I shared a small flat, but now she live near the old harbour with her "
        "husband and their two daughters…"
    )


def test_suggestion_is_cut_like_its_quote():
    [advice] = assess_language(LONG_SENTENCE).advice

    assert advice.suggestion == advice.quote.replace("she live", "she lives")


def test_sentence_without_clauses_is_cut_after_a_word():
    assert quote_sentence("wonderful " * MAX_EXCERPT_LENGTH, 0).endswith(" wonderful…")
