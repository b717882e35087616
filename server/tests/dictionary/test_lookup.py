import pytest

from tests.factories.content import LexiconEntryFactory
from tests.factories.dictionary import create_dictionary
from tests.queries import record_queries

NON_WORD_QUERIES = [" ", "g%", "g_", "词典", "x" * 100]


@pytest.fixture
def client(create_client, tmp_path):
    create_dictionary(tmp_path)
    return create_client()


def look_up_word(client, query):
    return client.get("/dictionary/entries", query_string={"query": query}).json


def list_suggestions(client, query):
    response = client.get("/dictionary/suggestions", query_string={"query": query})
    return [suggestion["word"] for suggestion in response.json["suggestions"]]


def test_inflected_form_finds_only_its_part_of_speech(client):
    assert look_up_word(client, "went")["entries"] == [
        {
            "word": "go",
            "partOfSpeech": "verb",
            "ipa": "ɡoʊ",
            "senses": [
                {
                    "definition": "Change place.",
                    "examples": ["They went home"],
                    "synonyms": ["travel"],
                },
                {"definition": "Stop working.", "examples": [], "synonyms": []},
            ],
        }
    ]


@pytest.mark.parametrize(
    ("query", "expected_word"),
    [("  Gave   UP ", "give up"), ("are", "be"), ("paris", "Paris"), ("although", "although")],
)
def test_main_entry_is_the_likeliest_word(client, query, expected_word):
    assert look_up_word(client, query)["mainEntry"]["word"] == expected_word


def test_each_part_of_speech_has_its_own_stress(client):
    entries = look_up_word(client, "record")["entries"]

    assert [entry["ipa"] for entry in entries] == ["ˈrekərd", "rəˈkɔːrd"]


def test_lexicon_supplies_the_translation(client):
    LexiconEntryFactory(word="goal")

    assert look_up_word(client, "goals")["mainEntry"]["translations"]["es"] == "palabra"


@pytest.mark.parametrize(
    ("query", "expected_word"),
    [("gaol", "goal"), ("recieved", "receive"), ("acomodate", "accommodate")],
)
def test_misspelling_suggests_the_word(client, query, expected_word):
    assert look_up_word(client, query)["spellingSuggestions"][0]["word"] == expected_word


@pytest.mark.parametrize("query", NON_WORD_QUERIES)
def test_query_that_is_no_word_has_no_entry(client, query):
    assert look_up_word(client, query)["mainEntry"] is None


@pytest.mark.parametrize("query", NON_WORD_QUERIES)
def test_query_that_is_no_word_has_no_suggestion(client, query):
    assert list_suggestions(client, query) == []


def test_overlong_query_is_refused(client):
    assert look_up_word(client, "x" * 101)["code"] == "invalid_input"


def test_suggestions_put_the_exact_word_before_the_commonest(client):
    assert list_suggestions(client, "Go") == ["go", "good", "goal", "goblet"]


def test_suggestions_include_the_base_of_an_inflected_form(client):
    assert list_suggestions(client, "went") == ["go"]


@pytest.mark.parametrize(("prefix", "offensive_word"), [("gri", "gringo"), ("as", "ass")])
def test_prefix_is_not_completed_to_an_offensive_word(client, prefix, offensive_word):
    assert offensive_word not in list_suggestions(client, prefix)


def test_misspelling_is_not_corrected_to_an_offensive_word(client):
    suggestions = look_up_word(client, "gring")["spellingSuggestions"]

    assert [suggestion["word"] for suggestion in suggestions] == ["grin"]


def test_common_word_with_a_rare_offensive_sense_is_suggested(client):
    assert list_suggestions(client, "que") == ["queen"]


@pytest.mark.parametrize("word", ["donkey", "queen"])
def test_synonyms_leave_out_offensive_words(client, word):
    last_sense = look_up_word(client, word)["entries"][0]["senses"][-1]

    assert last_sense["synonyms"] == []


def test_exact_lookup_explains_an_offensive_word(client):
    assert "offensive" in look_up_word(client, "gringo")["mainEntry"]["definition"]


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("suggestions?query=go", 2), ("entries?query=went", 3), ("entries?query=gaol", 4)],
)
def test_query_count(client, path, expected_count):
    with record_queries() as statements:
        client.get(f"/dictionary/{path}")

    assert len(statements) == expected_count
