"""Matching of rubric cues against an interview answer."""
