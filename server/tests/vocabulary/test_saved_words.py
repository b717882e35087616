import pytest

from tests.factories.content import LexiconEntryFactory
from tests.factories.dictionary import create_dictionary
from tests.factories.vocabulary import build_review, build_saved_word, upload_changes


def save_word(client, change):
    upload_changes(client, words=[change])
    [word] = client.get("/cardprogress").json["words"]
    return word


def test_word_outside_the_lexicon_is_defined_by_the_dictionary(client, tmp_path):
    create_dictionary(tmp_path)

    entry = save_word(client, build_saved_word("went"))["entry"]

    assert (entry["word"], entry["definition"]) == ("go", "Change place.")


def test_lexicon_key_selects_the_sense(client):
    LexiconEntryFactory(word="current", key="current-noun-electricity")
    LexiconEntryFactory(word="current", key="current-noun-water", definition="Moving water.")

    word = save_word(client, build_saved_word("current", lexiconKey="current-noun-water"))

    assert word["entry"]["definition"] == "Moving water."


@pytest.mark.parametrize(
    ("definition", "expected_definition"),
    [("Stop working.", "Stop working."), ("No sense of this word.", "From the lexicon.")],
)
def test_definition_selects_a_dictionary_sense(client, tmp_path, definition, expected_definition):
    create_dictionary(tmp_path)
    LexiconEntryFactory(word="go", definition="From the lexicon.")

    word = save_word(client, build_saved_word("go", definition=definition))

    assert word["entry"]["definition"] == expected_definition


def test_unknown_word_is_kept_with_its_sentence(client):
    word = save_word(client, build_saved_word("hygge", sentence="We call it hygge."))

    assert (word["entry"], word["sentence"]) == (None, "We call it hygge.")


def test_removal_reaches_other_phones(client):
    addition = build_saved_word()
    save_word(client, addition)

    assert save_word(client, build_saved_word(replaced_change=addition, isRemoved=True))[
        "isRemoved"
    ]


def test_review_can_refer_to_a_word_of_the_same_upload(client):
    word = build_saved_word()

    [card] = upload_changes(client, build_review(word["cardId"]), words=[word]).json["cards"]

    assert (card["box"], card["deckId"]) == (2, None)


@pytest.mark.parametrize(
    "words",
    [[build_saved_word("")], [build_saved_word(sentence="x" * 501)], [build_saved_word()] * 101],
)
def test_upload_beyond_a_limit_is_refused(client, words):
    assert upload_changes(client, words=words).status_code == 422
