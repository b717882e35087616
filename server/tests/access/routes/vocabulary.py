from datetime import UTC, datetime

from tests.access.table import SIGNED_IN, add_row


@add_row("GET /cardprogress", SIGNED_IN)
def get_card_states(client, owner):
    return client.get("/cardprogress")


@add_row("PUT /cardprogress", SIGNED_IN)
def put_card_states(client, owner):
    return client.put("/cardprogress", json={"sentAt": datetime.now(UTC).isoformat()})
