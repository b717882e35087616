from sqlalchemy import func, select

from speakbound.database import db


def acquire_transaction_lock(name: str) -> None:
    """Wait for the PostgreSQL advisory lock `name`, which is held until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))
