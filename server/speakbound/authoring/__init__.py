"""Tools for the people who write the content library. None of them needs a database."""
