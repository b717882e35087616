from unittest.mock import patch

import pytest
from sqlalchemy import func, select

from speakbound.accounts.deletion import enqueue_unfinished_purges, purge_account
from speakbound.accounts.models import User
from speakbound.database import db
from speakbound.enums import Plan
from speakbound.media.storage import get_recordings_prefix
from tests.access.routes.attempts import upload_recording
from tests.accounts.auth_requests import create_bearer_header, log_in, refresh_tokens
from tests.factories.accounts import PASSWORD
from tests.factories.attempts import submit_attempt
from tests.factories.content import ContentItemFactory


@pytest.fixture
def learner(create_client, enqueued_jobs):
    """A client whose account has a plan, a scored attempt, a recording and its evaluation."""
    client = create_client(plan=Plan.FULL_1Y)
    submit_attempt(client.user, ContentItemFactory(), choices=[1])
    upload_recording(client, client.user)
    enqueued_jobs.clear()
    return client


def list_user_tables():
    """Return `users` and every table whose rows cannot exist without a user."""
    tables = [User.__table__]
    for table in db.metadata.sorted_tables:
        if any(
            key.column.table in tables and not key.parent.nullable for key in table.foreign_keys
        ):
            tables.append(table)
    return tables


def list_nonempty_user_tables():
    return {
        table.name
        for table in list_user_tables()
        if db.session.scalar(select(func.count()).select_from(table))
    }


def list_recordings(config, client):
    return list(config.media_directory.glob(f"{get_recordings_prefix(client.user_id)}*"))


def test_deletion_is_accepted(learner):
    assert learner.delete("/account").status_code == 202


def test_deletion_revokes_the_tokens_before_the_purge(learner, anonymous_client):
    learner.delete("/account")

    assert learner.get("/profile").status_code == 401
    assert refresh_tokens(anonymous_client, learner.tokens.refresh_token).status_code == 401


def test_deletion_ends_sign_in_before_the_purge(learner, anonymous_client):
    email = learner.user.email

    learner.delete("/account")

    assert log_in(anonymous_client, email).status_code == 401


def test_token_reports_the_deletion_before_the_purge(learner, anonymous_client):
    learner.delete("/account")

    response = refresh_tokens(anonymous_client, learner.tokens.refresh_token)

    assert response.json["code"] == "account_deleted"


def test_token_reports_the_deletion_after_the_purge(learner, anonymous_client, run_jobs):
    learner.delete("/account")
    run_jobs()

    response = refresh_tokens(anonymous_client, learner.tokens.refresh_token)

    assert response.json["code"] == "account_deleted"


def test_token_reports_no_deletion_after_logout(learner, anonymous_client):
    learner.post("/auth/logout")

    response = refresh_tokens(anonymous_client, learner.tokens.refresh_token)

    assert response.json["code"] == "invalid_token"


def test_purge_leaves_no_row(learner, run_jobs):
    assert list_nonempty_user_tables() >= {"attempts", "evaluations", "responses", "subscriptions"}

    learner.delete("/account")
    run_jobs()

    assert list_nonempty_user_tables() == set()


def test_purge_leaves_no_file(learner, run_jobs, config):
    assert len(list_recordings(config, learner)) == 1

    learner.delete("/account")
    run_jobs()

    assert list_recordings(config, learner) == []


def test_no_foreign_key_can_block_a_purge(app):
    blocking_columns = [
        str(key.parent)
        for table in db.metadata.sorted_tables
        for key in table.foreign_keys
        if key.column.table in list_user_tables() and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_columns == []


def test_purge_keeps_the_data_of_other_learners(learner, create_client, run_jobs, config):
    create_client().delete("/account")
    run_jobs()

    assert len(learner.get("/attempts").json["attempts"]) == 2
    assert len(list_recordings(config, learner)) == 1


def test_purge_ignores_an_account_that_is_not_deleted(learner):
    purge_account(learner.user_id)

    assert learner.get("/profile").status_code == 200


def test_sweep_finishes_a_failed_purge(learner, run_jobs, config):
    learner.delete("/account")
    with patch("shutil.rmtree", side_effect=PermissionError), pytest.raises(PermissionError):
        run_jobs()

    enqueue_unfinished_purges()
    run_jobs()

    assert (list_nonempty_user_tables(), list_recordings(config, learner)) == (set(), [])


def test_email_can_sign_up_again_with_no_attempts(learner, anonymous_client):
    credentials = {"email": learner.user.email, "password": PASSWORD}
    learner.delete("/account")

    access_token = anonymous_client.post("/auth/signup", json=credentials).json["accessToken"]
    response = anonymous_client.get("/attempts", headers=create_bearer_header(access_token))

    assert response.json["attempts"] == []
