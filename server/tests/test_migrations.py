from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from speakbound.database import db


def test_migrations_build_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []
