"""Renders the scenes in content/scenes as video. Needs the development packages."""
