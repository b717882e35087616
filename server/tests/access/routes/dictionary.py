from tests.access.table import SIGNED_IN, add_row


@add_row("GET /dictionary/entries", SIGNED_IN)
def get_entries(client, owner):
    return client.get("/dictionary/entries?query=go")


@add_row("GET /dictionary/suggestions", SIGNED_IN)
def get_suggestions(client, owner):
    return client.get("/dictionary/suggestions?query=go")
