from importlib import import_module
from pathlib import Path

import pytest

from speakbound.enums import Plan
from tests.access.table import ROLES, ROWS

ALLOWED = "allowed"

for module_path in sorted(Path(__file__).parent.glob("routes/*.py")):
    import_module(f"tests.access.routes.{module_path.stem}")


def find_route(app, request):
    rule, _ = app.url_map.bind("localhost").match(request.path, request.method, return_rule=True)
    return f"{request.method} {rule.rule}"


def test_every_route_has_a_row(app):
    routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {row.route for row in ROWS}


@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.send_request.__name__)
def test_route_applies_its_policy_to_each_role(app, anonymous_client, create_client, row):
    outcomes = {}
    for role_name, role in ROLES.items():
        client = create_client(role.plan, role.is_editor) if role.is_signed_in else anonymous_client
        owner = client.user if role.is_owner else create_client(Plan.FULL_1Y).user
        response = row.send_request(client, owner)
        outcomes[role_name] = ALLOWED if 200 <= response.status_code < 300 else response.status_code

    assert find_route(app, response.request) == row.route
    assert outcomes == dict.fromkeys(ROLES, ALLOWED) | row.policy
