"""Importing a module adds its routes to `blueprint`."""

from speakbound.editor.routes import files, items, lexicon
from speakbound.editor.routes.base import blueprint

__all__ = ["blueprint", "files", "items", "lexicon"]
