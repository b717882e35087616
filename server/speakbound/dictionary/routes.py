from http import HTTPStatus

from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.dictionary.lookup import look_up_word
from speakbound.dictionary.schemas import DictionaryLookup, DictionaryQuery, WordSuggestions
from speakbound.dictionary.suggestions import complete_word
from speakbound.serialization import get_schema

blueprint = Blueprint("dictionary", __name__)


@blueprint.get("/dictionary/entries")
@jwt_required()
@blueprint.arguments(get_schema(DictionaryQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(DictionaryLookup))
def get_entries(arguments: DictionaryQuery) -> DictionaryLookup:
    """Look up a word or an inflected form. An unknown word gets spelling suggestions."""
    return look_up_word(arguments.query)


@blueprint.get("/dictionary/suggestions")
@jwt_required()
@blueprint.arguments(get_schema(DictionaryQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(WordSuggestions))
def get_suggestions(arguments: DictionaryQuery) -> WordSuggestions:
    """Complete a query of at least two characters."""
    return complete_word(arguments.query)
