"""Pins the query counts of the routes whose own tests do not, with the access table's requests."""

import pytest
from flask import request_started

from speakbound.enums import Plan
from tests.access.routes import accounts, content, evaluations, progress, subscriptions
from tests.queries import record_queries

EXPECTED_COUNTS = {
    accounts.check_liveness: 0,
    accounts.check_readiness: 1,
    accounts.sign_up: 3,
    accounts.log_in: 3,
    accounts.sign_in_with_platform: 7,
    accounts.log_out: 2,
    accounts.request_password_reset: 1,
    accounts.change_password: 4,
    accounts.delete_account: 3,
    accounts.get_profile: 1,
    accounts.update_profile: 2,
    content.get_signed_media: 0,
    evaluations.get_evaluation: 2,
    evaluations.retry_evaluation: 2,
    evaluations.correct_transcript: 3,
    progress.open_mistake_review: 7,
    subscriptions.get_subscription_status: 2,
    subscriptions.verify_receipt: 6,
}


@pytest.mark.parametrize("send_request", EXPECTED_COUNTS)
def test_query_count(app, create_client, send_request):
    client = create_client(Plan.FULL_1Y)

    with (
        record_queries() as statements,
        # Leaves out the statements that create the request's data.
        request_started.connected_to(lambda _app: statements.clear(), app),
    ):
        send_request(client, client.user)

    assert len(statements) == EXPECTED_COUNTS[send_request]
