from speakbound.content.enums import ItemFormat
from speakbound.enums import Tier
from speakbound.media.links import create_media_url
from tests.access.table import ANY_PLAN, FULL_PLAN, PUBLIC, SIGNED_IN, add_row, refuse_all_roles
from tests.factories.content import ContentItemFactory, create_track


@add_row("GET /content", SIGNED_IN)
def get_catalogue(client, owner):
    return client.get("/content")


@add_row("GET /items/<uuid:item_id>", SIGNED_IN)
def get_free_sample(client, owner):
    return client.get(f"/items/{ContentItemFactory(tier=Tier.FULL, is_free_sample=True).id}")


@add_row("GET /items/<uuid:item_id>", SIGNED_IN)
def get_level_check(client, owner):
    return client.get(f"/items/{ContentItemFactory(format=ItemFormat.LEVEL_CHECK).id}")


@add_row("GET /items/<uuid:item_id>", ANY_PLAN)
def get_basic_tier_item(client, owner):
    return client.get(f"/items/{ContentItemFactory(tier=Tier.BASIC).id}")


@add_row("GET /items/<uuid:item_id>", FULL_PLAN)
def get_full_tier_item(client, owner):
    return client.get(f"/items/{ContentItemFactory(tier=Tier.FULL).id}")


@add_row("GET /media/<path:key>", PUBLIC)
def get_signed_media(client, owner):
    return client.get(create_media_url(create_track("Hello.").media_key), buffered=True)


@add_row("GET /media/<path:key>", refuse_all_roles(403))
def get_unsigned_media(client, owner):
    return client.get(f"/media/{create_track('Hello.').media_key}?token=unsigned")
