"""`python -m dev.cleanup` deletes the database and Redis keys of one end-to-end test run."""

import os

from redis import Redis
from sqlalchemy import NullPool, create_engine, make_url, text

RUN_NAME_PREFIX = "speakbound_e2e_"


def delete_run_data(database_url: str, redis_url: str) -> None:
    """The run's database name is also the prefix of its Redis keys."""
    url = make_url(database_url)
    run_name = url.database or ""
    if not run_name.startswith(RUN_NAME_PREFIX):
        raise ValueError(f"database={run_name} does not start with {RUN_NAME_PREFIX}")

    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        quoted_name = engine.dialect.identifier_preparer.quote(run_name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))

    redis = Redis.from_url(redis_url)
    # The rate limiter puts its own prefix before the run's.
    for key in redis.scan_iter(f"*{run_name}:*"):
        redis.delete(key)


if __name__ == "__main__":
    delete_run_data(os.environ["DATABASE_URL"], os.environ["REDIS_URL"])
