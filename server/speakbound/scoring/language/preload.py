"""Loading of the engine's models before the first request."""

from speakbound.scoring.language.assessment import assess_language
from speakbound.scoring.language.results import TextMode


def preload_language_models() -> None:
    """Load the lexicons, the rule tables and the models, which are cached per process."""
    assess_language("She studys at home.", TextMode.WRITTEN, prompt="Where does she study?")
