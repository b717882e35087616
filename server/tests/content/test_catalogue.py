from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from speakbound.content import service
from speakbound.content.enums import ItemStatus
from speakbound.content.publishing import retire_item
from speakbound.content.schemas import CataloguePage
from speakbound.enums import Plan, Tier
from speakbound.serialization import dump_dataclass, load_dataclass
from tests.factories.content import ContentItemFactory
from tests.queries import record_queries


@pytest.fixture
def client(create_client):
    return create_client(plan=Plan.BASIC_1Y)


def read_catalogue(client, since=None):
    """Return the item ids of every page after `since`, and the last cursor."""
    item_ids = []
    while True:
        page = client.get("/content", query_string={"since": since}).json
        item_ids += [item["id"] for item in page["items"]]
        since = page["nextSince"]
        if not page["hasMore"]:
            return item_ids, since


def test_page_matches_its_schema(client):
    ContentItemFactory()

    page = client.get("/content").json

    assert dump_dataclass(load_dataclass(CataloguePage, page)) == page


def test_draft_is_not_listed(client):
    ContentItemFactory(status=ItemStatus.DRAFT)

    page = client.get("/content").json

    assert (page["items"], page["removedItemIds"]) == ([], [])


def test_item_above_the_plan_is_locked(client):
    ContentItemFactory(tier=Tier.BASIC)
    ContentItemFactory(tier=Tier.FULL)

    assert [item["isLocked"] for item in client.get("/content").json["items"]] == [False, True]


def test_paging_loses_no_item_published_at_the_same_instant(client, monkeypatch):
    monkeypatch.setattr(service, "CATALOGUE_PAGE_SIZE", 2)
    with time_machine.travel(datetime.now(UTC), tick=False):
        items = ContentItemFactory.create_batch(5)

    assert read_catalogue(client)[0] == [str(item.id) for item in items]


def test_item_published_by_a_process_with_a_slow_clock_follows_the_cursor(client):
    ContentItemFactory()
    _, since = read_catalogue(client)

    with time_machine.travel(datetime.now(UTC) - timedelta(hours=1)):
        item = ContentItemFactory()

    assert read_catalogue(client, since)[0] == [str(item.id)]


def test_reader_misses_no_item_of_concurrent_publishers(app, client):
    def publish_item():
        with app.app_context():
            return str(ContentItemFactory().id)

    read_ids, since = [], None
    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(publish_item) for _ in range(12)]
        for future in futures:
            future.result()
            item_ids, since = read_catalogue(client, since)
            read_ids += item_ids

    assert sorted(read_ids) == sorted(future.result() for future in futures)


def test_retired_item_is_reported_as_removed(client):
    item = ContentItemFactory()
    _, since = read_catalogue(client)

    retire_item(item.id, item.version)

    page = client.get("/content", query_string={"since": since}).json
    assert (page["items"], page["removedItemIds"]) == ([], [str(item.id)])


def test_page_takes_three_queries(client):
    ContentItemFactory.create_batch(3)

    with record_queries() as statements:
        client.get("/content")

    assert len(statements) == 3
