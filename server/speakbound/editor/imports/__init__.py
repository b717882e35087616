"""Parses deck tables and subtitle files without the database."""
