import yaml

from dev.history.seeding import HISTORY_DIRECTORY
from speakbound.content.files import list_item_paths


def test_history_names_only_committed_items(app):
    steps = yaml.safe_load((HISTORY_DIRECTORY / "steps.yaml").read_bytes())

    assert {step["item"] for step in steps} <= {path.stem for path in list_item_paths()}
