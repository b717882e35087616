from io import BytesIO
from uuid import uuid4

from speakbound.editor.alignment import start_alignment
from speakbound.editor.schemas import AlignmentRequest
from speakbound.serialization import dump_dataclass
from tests.access.table import EDITOR_ONLY, add_row
from tests.factories.content import (
    ContentItemFactory,
    ItemDocumentFactory,
    LexiconEntryDocumentFactory,
    create_track,
)
from tests.speech_fixtures import create_noise, encode_audio


def build_draft():
    return {"id": uuid4(), "document": dump_dataclass(ItemDocumentFactory())}


def change_item(client, action, **fields):
    item = ContentItemFactory()
    return client.post(f"/items/{item.id}/{action}", json={"version": item.version, **fields})


@add_row("GET /editor/items", EDITOR_ONLY)
def list_editor_items(client, owner):
    return client.get("/editor/items?status=draft")


@add_row("GET /editor/calendar", EDITOR_ONLY)
def get_release_calendar(client, owner):
    return client.get("/editor/calendar?startsAt=2030-01-01T00:00:00Z")


@add_row("GET /editor/items/<uuid:item_id>", EDITOR_ONLY)
def get_editor_item(client, owner):
    return client.get(f"/editor/items/{ContentItemFactory().id}")


@add_row("POST /items", EDITOR_ONLY)
def create_item(client, owner):
    return client.post("/items", json=build_draft())


@add_row("PUT /items/<uuid:item_id>", EDITOR_ONLY)
def save_item(client, owner):
    item = ContentItemFactory()
    return client.put(
        f"/items/{item.id}", json={"version": item.version, "document": {"kind": "test"}}
    )


@add_row("POST /items/<uuid:item_id>/publish", EDITOR_ONLY)
def publish_item(client, owner):
    return change_item(client, "publish")


@add_row("POST /items/<uuid:item_id>/schedule", EDITOR_ONLY)
def schedule_item(client, owner):
    return change_item(client, "schedule", scheduledAt=None)


@add_row("POST /items/<uuid:item_id>/retire", EDITOR_ONLY)
def retire_item(client, owner):
    return change_item(client, "retire")


@add_row("POST /editor/validation", EDITOR_ONLY)
def validate_draft(client, owner):
    return client.post("/editor/validation", json=build_draft())


@add_row("POST /editor/preview", EDITOR_ONLY)
def preview_draft(client, owner):
    return client.post("/editor/preview", json=build_draft())


@add_row("GET /editor/lexicon", EDITOR_ONLY)
def search_lexicon(client, owner):
    return client.get("/editor/lexicon")


@add_row("POST /editor/lexicon/lookup", EDITOR_ONLY)
def look_up_lexicon_entries(client, owner):
    return client.post("/editor/lexicon/lookup", json={"keys": []})


@add_row("PUT /editor/lexicon", EDITOR_ONLY)
def save_lexicon_entry(client, owner):
    entry = dump_dataclass(LexiconEntryDocumentFactory())
    return client.put("/editor/lexicon", json={"entry": entry, "previous": None})


@add_row("POST /editor/lexicon/cards", EDITOR_ONLY)
def add_imported_cards(client, owner):
    return client.post("/editor/lexicon/cards", json={"cards": []})


@add_row("POST /editor/media", EDITOR_ONLY)
def upload_media(client, owner):
    audio_file = encode_audio(create_noise(1))
    return client.post("/editor/media?kind=audio", data={"file": (audio_file, "talk.wav")})


@add_row("GET /editor/media-link", EDITOR_ONLY)
def get_draft_media_link(client, owner):
    return client.get("/editor/media-link", query_string={"key": create_track("Hello.").media_key})


@add_row("POST /editor/imports/deck", EDITOR_ONLY)
def parse_deck_file(client, owner):
    deck_file = BytesIO(b"word,definition\nscarce,Hard to find.")
    return client.post("/editor/imports/deck", data={"file": (deck_file, "deck.csv")})


@add_row("POST /editor/imports/subtitles", EDITOR_ONLY)
def parse_subtitle_file(client, owner):
    subtitle_file = BytesIO(b"1\n00:00:01,000 --> 00:00:02,000\nHello.")
    return client.post("/editor/imports/subtitles", data={"file": (subtitle_file, "clip.srt")})


@add_row("POST /editor/alignments", EDITOR_ONLY)
def start_alignment_job(client, owner):
    return client.post(
        "/editor/alignments", json={"mediaKey": create_track().media_key, "lines": []}
    )


@add_row("GET /editor/alignments/<uuid:job_id>", EDITOR_ONLY)
def get_alignment_job(client, owner):
    job = start_alignment(AlignmentRequest(media_key=create_track().media_key, lines=[]))
    return client.get(f"/editor/alignments/{job.id}")
