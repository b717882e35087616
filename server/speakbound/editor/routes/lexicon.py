from http import HTTPStatus

from speakbound.content.schemas import LexiconEntryView
from speakbound.editor import lexicon
from speakbound.editor.routes.base import blueprint
from speakbound.editor.schemas import (
    ImportedDeck,
    LexiconChange,
    LexiconLookup,
    LexiconPage,
    LexiconQuery,
)
from speakbound.serialization import get_schema


@blueprint.get("/editor/lexicon")
@blueprint.arguments(get_schema(LexiconQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(LexiconPage))
def search_lexicon(query: LexiconQuery) -> LexiconPage:
    """List the entries whose word contains `search`, or has it as an inflection."""
    return lexicon.search_lexicon(query)


@blueprint.post("/editor/lexicon/lookup")
@blueprint.arguments(get_schema(LexiconLookup))
@blueprint.response(HTTPStatus.OK, get_schema(LexiconPage))
def look_up_entries(lookup: LexiconLookup) -> LexiconPage:
    """Return the entries of `keys`. A deck has too many for a query string."""
    return LexiconPage(entries=lexicon.look_up_entries(lookup.keys))


@blueprint.put("/editor/lexicon")
@blueprint.arguments(get_schema(LexiconChange))
@blueprint.response(HTTPStatus.OK, get_schema(LexiconEntryView))
def save_entry(change: LexiconChange) -> LexiconEntryView:
    """Add or change an entry. Every published item that shows it is updated."""
    return lexicon.save_entry(change)


@blueprint.post("/editor/lexicon/cards")
@blueprint.arguments(get_schema(ImportedDeck))
@blueprint.response(HTTPStatus.OK, get_schema(LexiconPage))
def add_cards(deck: ImportedDeck) -> LexiconPage:
    """Add imported cards to the lexicon, all or none, and return their entries."""
    return LexiconPage(entries=lexicon.add_cards(deck.cards))
