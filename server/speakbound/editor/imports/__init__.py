"""Parses deck tables and subtitle files without the database. A file with any problem is refused."""
