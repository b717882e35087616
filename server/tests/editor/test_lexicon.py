import pytest

from speakbound.content.enums import ItemKind, PartOfSpeech
from speakbound.editor import lexicon
from tests.factories.content import ContentItemFactory, LexiconEntryFactory

CARD = {"word": "scarce", "definition": "Hard to find.", "examples": [], "translations": {}}


def list_entries(client, **query):
    return client.get("/editor/lexicon", query_string=query).json["entries"]


def save_entry(client, previous=None, **fields):
    entry = {"key": "", **(previous or CARD), **fields}
    entry.pop("forms", None)
    return client.put("/editor/lexicon", json={"entry": entry, "previous": previous})


def add_cards(client, *cards):
    return client.post("/editor/lexicon/cards", json={"cards": cards})


@pytest.mark.parametrize("search", ["POST", "postponed"])
def test_search_finds_a_word_by_its_start_or_inflection(editor, search):
    LexiconEntryFactory(word="postpone", part_of_speech=PartOfSpeech.VERB)
    LexiconEntryFactory(word="river")

    assert [entry["word"] for entry in list_entries(editor, search=search)] == ["postpone"]


def test_cursor_continues_the_search(editor, monkeypatch):
    monkeypatch.setattr(lexicon, "LEXICON_PAGE_SIZE", 1)
    LexiconEntryFactory(word="river")
    LexiconEntryFactory(word="bank")

    cursor = editor.get("/editor/lexicon").json["nextCursor"]

    assert [entry["word"] for entry in list_entries(editor, cursor=cursor)] == ["river"]


def test_invalid_entry_names_each_field(editor):
    response = save_entry(editor, definition=" ", translations={"ko": "scarce"})

    paths = [error["path"] for error in response.json["fieldErrors"]]
    assert paths == ["definition", "translations.ko"]


def test_changed_entry_reaches_a_published_deck(editor):
    entry = save_entry(editor).json
    deck = ContentItemFactory(kind=ItemKind.DECK, words=[entry["key"]])

    save_entry(editor, entry, definition="Rare.")

    assert editor.get(f"/items/{deck.id}").json["lexicon"][0]["definition"] == "Rare."


def test_respelled_word_gets_a_new_pronunciation(editor):
    entry = save_entry(editor, word="bat").json

    assert save_entry(editor, entry, word="cat").json["ipa"].lstrip("ˈ") == "kæt"


def test_save_over_a_changed_entry_is_a_conflict(editor):
    entry = save_entry(editor).json
    save_entry(editor, entry, definition="First.")

    assert save_entry(editor, entry, definition="Second.").status_code == 409


def test_repeated_import_adds_no_duplicate(editor):
    add_cards(editor, CARD)
    add_cards(editor, CARD | {"word": "Scarce"})

    assert len(list_entries(editor)) == 1


def test_import_keeps_the_translations_that_its_row_leaves_empty(editor):
    add_cards(editor, CARD | {"translations": {"es": "escaso"}})

    [entry] = add_cards(editor, CARD | {"translations": {"ko": "부족한"}}).json["entries"]

    assert (entry["translations"]["es"], entry["translations"]["ko"]) == ("escaso", "부족한")


def test_another_definition_is_another_sense(editor):
    add_cards(editor, CARD, CARD | {"definition": "Almost absent."})

    assert len(list_entries(editor)) == 2


def test_one_invalid_card_prevents_the_whole_import(editor):
    response = add_cards(editor, CARD, CARD | {"word": ""})

    assert (response.status_code, list_entries(editor)) == (422, [])
