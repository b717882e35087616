from http import HTTPStatus
from typing import BinaryIO, cast
from uuid import UUID

from werkzeug.datastructures import FileStorage

from speakbound.accounts.authentication import get_current_user
from speakbound.editor import alignment, uploads
from speakbound.editor.imports.decks import parse_deck
from speakbound.editor.imports.subtitles import parse_subtitles
from speakbound.editor.routes.base import blueprint
from speakbound.editor.schemas import (
    AlignmentRequest,
    AlignmentView,
    FileUploadSchema,
    ImportedDeck,
    ImportedScript,
    MediaLinkQuery,
    MediaUploadQuery,
    UploadedMedia,
)
from speakbound.media.schemas import MediaLink
from speakbound.media.uploads import limit_body_size
from speakbound.serialization import get_schema


@blueprint.post("/editor/media")
@limit_body_size(uploads.MAX_MEDIA_BYTES)
@blueprint.arguments(get_schema(MediaUploadQuery), location="query")
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.response(HTTPStatus.CREATED, get_schema(UploadedMedia))
def upload_media(query: MediaUploadQuery, files: dict[str, FileStorage]) -> UploadedMedia:
    """Store a recording, video or picture that an item can then name by its key."""
    return uploads.store_upload(query.kind, cast(BinaryIO, files["file"].stream))


@blueprint.get("/editor/media-link")
@blueprint.arguments(get_schema(MediaLinkQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(MediaLink))
def get_media_link(query: MediaLinkQuery) -> MediaLink:
    """Sign a link to a file of a draft."""
    return uploads.create_draft_media_link(get_current_user(), query.key)


@blueprint.post("/editor/imports/deck")
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.response(HTTPStatus.OK, get_schema(ImportedDeck))
def parse_deck_file(files: dict[str, FileStorage]) -> ImportedDeck:
    """Return the cards of a CSV, TSV or XLSX file, without storing them."""
    return parse_deck(files["file"].stream)


@blueprint.post("/editor/imports/subtitles")
@blueprint.arguments(FileUploadSchema, location="files")
@blueprint.response(HTTPStatus.OK, get_schema(ImportedScript))
def parse_subtitle_file(files: dict[str, FileStorage]) -> ImportedScript:
    """Return the lines of an SRT or WebVTT file, without storing them."""
    return parse_subtitles(files["file"].stream)


@blueprint.post("/editor/alignments")
@blueprint.arguments(get_schema(AlignmentRequest))
@blueprint.response(HTTPStatus.ACCEPTED, get_schema(AlignmentView))
def start_alignment(request: AlignmentRequest) -> AlignmentView:
    """Start computing the times of `lines` in a recording."""
    return alignment.start_alignment(request)


@blueprint.get("/editor/alignments/<uuid:job_id>")
@blueprint.response(HTTPStatus.OK, get_schema(AlignmentView))
def get_alignment(job_id: UUID) -> AlignmentView:
    """Return the status of an alignment and, once it is done, its timed lines."""
    return alignment.get_alignment(job_id)
