import json
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from speakbound.content import publishing
from speakbound.content.documents.item import Passage
from speakbound.content.enums import ItemKind, ItemStatus
from speakbound.content.errors import InvalidContentError
from speakbound.content.importing import get_item_id, import_content
from speakbound.content.models import ContentItem, LexiconEntry
from speakbound.database import db
from speakbound.enums import Section
from tests.factories.content import (
    ItemDocumentFactory,
    LexiconEntryDocumentFactory,
    QuestionFactory,
    build_section,
)


def import_item(slug):
    import_content()
    return db.session.get(ContentItem, get_item_id(slug))


def test_base_content_keeps_its_authoring_date(library):
    library.write_item("canals")

    assert import_item("canals").published_at == datetime(2026, 1, 7, tzinfo=UTC)


def test_second_import_changes_nothing(library):
    library.write_item("canals")
    import_content()

    report = json.loads(library.run_command("content", "import").stdout)

    assert (report["importedCount"], report["unchangedCount"]) == (0, 1)


def test_changed_file_is_imported_again(library):
    library.write_item("canals", title="Old")
    import_content()

    library.write_item("canals", title="New")

    assert import_item("canals").title == "New"


def test_changed_source_reaches_the_test_that_copies_it(library):
    library.write_item("text", kind=ItemKind.PASSAGE, passage=Passage(paragraphs=["Old."]))
    library.write_item(
        "test", sections=[build_section(Section.READING, [QuestionFactory()], source="text")]
    )
    import_content()

    library.write_item("text", kind=ItemKind.PASSAGE, passage=Passage(paragraphs=["New."]))

    assert import_item("test").revision.document.sections[0].parts[0].passage.paragraphs == ["New."]


def test_release_day_zero_is_published_at_once(library):
    library.write_item("daily", release_day=0)

    assert import_item("daily").status is ItemStatus.PUBLISHED


def test_release_day_counts_from_the_first_import(library):
    first_imported_at = datetime(2027, 3, 1, 9, tzinfo=UTC)
    library.write_item("canals")
    with time_machine.travel(first_imported_at, tick=False):
        import_content()
    library.write_item("daily", release_day=3)

    with time_machine.travel(first_imported_at + timedelta(days=1)):
        item = import_item("daily")

    assert item.status is ItemStatus.DRAFT
    assert item.scheduled_at == first_imported_at + timedelta(days=3)


def test_import_keeps_an_editors_text(library):
    library.write_item("canals")
    item = import_item("canals")
    publishing.save_draft(item.id, ItemDocumentFactory(title="Edited"), item.version)
    publishing.publish_item(item.id, item.version)

    library.write_item("canals", title="From the file")

    assert import_item("canals").title == "Edited"


def test_import_keeps_an_item_that_an_editor_retired(library):
    library.write_item("canals")
    item = import_item("canals")
    publishing.retire_item(item.id, item.version)

    library.write_item("canals", title="From the file")

    assert import_item("canals").status is ItemStatus.RETIRED


def test_import_keeps_an_editors_definition(library):
    library.write_item("canals")
    publishing.save_lexicon_entries(
        [LexiconEntryDocumentFactory(word="canal", definition="Edited")]
    )
    library.write_lexicon(LexiconEntryDocumentFactory(word="canal"))

    import_content()

    assert db.session.get(LexiconEntry, "canal-noun").definition == "Edited"


def test_item_whose_file_was_deleted_is_retired(library):
    library.write_item("locks")
    path = library.write_item("canals")
    import_content()

    path.unlink()

    assert import_item("canals").status is ItemStatus.RETIRED


def test_empty_directory_is_refused(library):
    with pytest.raises(InvalidContentError, match="no item files"):
        import_content()


def test_two_files_with_one_name_are_refused(library):
    library.write_item("canals", subdirectory="items/ielts")
    library.write_item("canals", subdirectory="items/toefl")

    with pytest.raises(InvalidContentError, match="same file name"):
        import_content()


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("kind: test\ntitle: a: b", "at line 2"),
        ("- a list", "broken.yaml: Expected a mapping"),
        (
            "kind: test\nsections: [{section: maths}]",
            "broken.yaml: sections.0.section: Must be one of",
        ),
        ("kind: deck\ntitle: Words", "broken.yaml: words: Add at least one card."),
    ],
)
def test_error_names_its_location(library, text, expected_message):
    library.write_file("items/broken.yaml", text)

    result = library.run_command("content", "import")

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_one_invalid_file_imports_nothing(library):
    library.write_item("canals")
    library.write_item("untitled", title="")

    library.run_command("content", "import")

    assert db.session.get(ContentItem, get_item_id("canals")) is None
