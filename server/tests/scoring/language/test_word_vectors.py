from speakbound.scoring.language.analysis.stems import get_stem
from speakbound.scoring.language.analysis.word_vectors import embed_stems


def embed_word(word):
    return embed_stems({get_stem(word): 1.0})


def test_related_words_are_closer_than_unrelated_words():
    violin = embed_word("violin")

    assert violin @ embed_word("orchestra") > violin @ embed_word("passport")


def test_unknown_word_has_a_zero_vector():
    assert not embed_word("qwzx").any()
