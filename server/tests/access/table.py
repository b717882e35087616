"""The access table. Each module in `routes` adds the rows of one feature with `add_row`."""

from collections.abc import Callable
from typing import NamedTuple

from speakbound.enums import Plan


class Role(NamedTuple):
    plan: Plan | None = None
    is_editor: bool = False
    is_signed_in: bool = True
    # Whether the data that the request names is the caller's own.
    is_owner: bool = True


ROLES = {
    "anonymous": Role(is_signed_in=False, is_owner=False),
    "no_plan": Role(),
    "basic_1y": Role(Plan.BASIC_1Y),
    "full_6m": Role(Plan.FULL_6M),
    "full_1y": Role(Plan.FULL_1Y),
    "editor": Role(is_editor=True),
    "other_learner": Role(Plan.FULL_1Y, is_owner=False),
    "other_editor": Role(is_editor=True, is_owner=False),
}

# A policy gives the status of each refused role. Every other role gets a 2xx status.
PUBLIC = {}
SIGNED_IN = {"anonymous": 401}
OWNER_ONLY = SIGNED_IN | {"other_learner": 404, "other_editor": 404}
ANY_PLAN = SIGNED_IN | {"no_plan": 403}
FULL_PLAN = ANY_PLAN | {"basic_1y": 403}
EDITOR_ONLY = {name: 403 for name, role in ROLES.items() if not role.is_editor} | SIGNED_IN


def refuse_all_roles(status):
    return dict.fromkeys(ROLES, status)


class Row(NamedTuple):
    route: str
    policy: dict
    send_request: Callable


ROWS = []


def add_row(route, policy):
    """Decorate `send_request(client, owner)`, which creates data of `owner` and requests it."""

    def register_function(send_request):
        ROWS.append(Row(route, policy, send_request))
        return send_request

    return register_function
