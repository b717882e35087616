"""Each test process gets its own database, built by the migrations, and its own Redis keys."""

import os
from dataclasses import replace
from uuid import uuid4

import flask_migrate
import pytest
import responses
from sqlalchemy import create_engine, make_url, text

from dev.fakes import create_fake_services
from speakbound.app import create_app
from speakbound.config import Config
from speakbound.database import db
from speakbound.enums import Goal
from tests.client import ApiClient
from tests.factories.accounts import UserFactory
from tests.factories.subscriptions import SubscriptionFactory
from tests.mailer import RecordingMailer


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/speakbound"))
    database_name = f"speakbound_test_{uuid4().hex}"
    engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def config(database_url, tmp_path_factory):
    return Config(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
        redis_key_prefix=f"speakbound-test-{uuid4().hex}:",
        secret_key=uuid4().hex * 2,
        media_directory=tmp_path_factory.mktemp("media"),
    )


@pytest.fixture(scope="session")
def migrated_app(config):
    app = create_app(config, create_fake_services(RecordingMailer()))
    app.testing = True
    app.test_client_class = ApiClient
    app.extensions["celery"].loader.import_default_modules()
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def enqueued_jobs(migrated_app, monkeypatch):
    """The (task name, arguments) pairs sent to the broker, which no worker receives."""
    jobs = []

    def record_job(task_name, args, **_options):
        jobs.append((task_name, args))

    monkeypatch.setattr(migrated_app.extensions["celery"], "send_task", record_job)
    return jobs


@pytest.fixture
def app(migrated_app, enqueued_jobs):
    """The app with an active context. Every table is emptied afterwards."""
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def run_jobs(app, enqueued_jobs):
    """Return a function that runs the enqueued jobs, and any that they enqueue."""

    def run_enqueued_jobs():
        while enqueued_jobs:
            task_name, arguments = enqueued_jobs.pop(0)
            app.extensions["celery"].tasks[task_name](*arguments)
        db.session.expire_all()

    return run_enqueued_jobs


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Return a function that creates an account and a client signed in as its `user`."""

    def create_signed_in_client(plan=None, is_editor=False, goal=Goal.IELTS):
        user = UserFactory(profile__is_editor=is_editor, profile__goal=goal)
        if plan is not None:
            SubscriptionFactory(user_id=user.id, plan=plan)
        client = app.test_client()
        client.sign_in(user)
        return client

    return create_signed_in_client


@pytest.fixture
def replace_services(app, monkeypatch):
    """Return a function that replaces fields of the app's `Services` until the test ends."""

    def replace_fields(**services):
        replaced = replace(app.extensions["services"], **services)
        monkeypatch.setitem(app.extensions, "services", replaced)

    return replace_fields


@pytest.fixture
def mailer(replace_services):
    recording_mailer = RecordingMailer()
    replace_services(mailer=recording_mailer)
    return recording_mailer


@pytest.fixture
def http_mock():
    """Intercepts every call made with `requests`. An unregistered URL raises ConnectionError."""
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock
