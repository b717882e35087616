import pytest

from tests.content_library import ContentLibrary


@pytest.fixture
def library(app, tmp_path, monkeypatch):
    return ContentLibrary(app, tmp_path, monkeypatch)
