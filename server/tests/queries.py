from contextlib import contextmanager

from sqlalchemy import event

from speakbound.database import db


@contextmanager
def record_queries():
    """Yield a list that receives each SQL statement executed in the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
