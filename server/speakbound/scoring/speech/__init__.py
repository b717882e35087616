"""Speech recognition, forced alignment and speaking feedback."""
