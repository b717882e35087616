from dataclasses import replace
from datetime import date

import yaml

from speakbound.serialization import dump_dataclass
from tests.factories.content import ItemDocumentFactory


class ContentLibrary:
    """An empty content directory that replaces the committed one for a test."""

    def __init__(self, app, directory, monkeypatch):
        self.app = app
        self.directory = directory
        config = replace(app.extensions["config"], content_directory=directory)
        monkeypatch.setitem(app.extensions, "config", config)

    def write_file(self, relative_path, text):
        path = self.directory / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(text)
        return path

    def write_item(self, slug, subdirectory="items", **fields):
        if "release_day" not in fields:
            fields.setdefault("authored_on", date(2026, 1, 7))
        text = yaml.safe_dump(dump_dataclass(ItemDocumentFactory(**fields)))
        return self.write_file(f"{subdirectory}/{slug}.yaml", text)

    def write_lexicon(self, *entries, name="words"):
        text = yaml.safe_dump([dump_dataclass(entry) for entry in entries])
        return self.write_file(f"lexicon/{name}.yaml", text)

    def run_command(self, *arguments):
        runner = self.app.test_cli_runner()
        return runner.invoke(args=list(map(str, arguments)), catch_exceptions=False)
