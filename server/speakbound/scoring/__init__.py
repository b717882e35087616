"""Pure scoring code, with no Flask or SQLAlchemy import."""
