"""Marks objective answers and converts marks to the scale of each exam."""
