from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import create_engine

from dev.deployment.processes import HOST, find_free_port
from speakbound.database import db
from tests.factories.evaluations import EvaluationFactory


@pytest.fixture
def replace_config(app, config, monkeypatch):
    return lambda **fields: monkeypatch.setitem(app.extensions, "config", replace(config, **fields))


def test_ready_server_reports_no_problem(anonymous_client):
    expected_body = {"isRedisReachable": True, "scoringDelaySeconds": 0}

    assert anonymous_client.get("/health/ready").json == expected_body


def test_scoring_delay_is_the_age_of_the_oldest_job(anonymous_client, time_machine):
    now = datetime.now(UTC)
    time_machine.move_to(now, tick=False)
    EvaluationFactory(requested_at=now - timedelta(seconds=90), job_deadline=now)
    EvaluationFactory(requested_at=now - timedelta(days=1), job_deadline=None)

    assert anonymous_client.get("/health/ready").json["scoringDelaySeconds"] == 90


def test_server_stays_ready_without_redis(anonymous_client, replace_config):
    replace_config(redis_url=f"redis://{HOST}:{find_free_port()}")

    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json["isRedisReachable"]) == (200, False)


def test_server_is_not_ready_without_its_media_directory(
    anonymous_client, replace_config, tmp_path
):
    (tmp_path / "file").touch()
    replace_config(media_directory=tmp_path / "file")

    assert anonymous_client.get("/health/ready").status_code == 503


def test_server_is_not_ready_without_its_database(anonymous_client, monkeypatch):
    unreachable_engine = create_engine(db.engine.url.set(host=HOST, port=find_free_port()))

    with monkeypatch.context() as patch:
        patch.setitem(db.engines, None, unreachable_engine)
        response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
