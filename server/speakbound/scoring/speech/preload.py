from threadpoolctl import threadpool_limits

from speakbound.scoring.speech.dictionary import load_pronouncing_dictionary
from speakbound.scoring.speech.moonshine import load_moonshine_model
from speakbound.scoring.speech.networks import load_networks


def preload_speech_models() -> None:
    """Load what the first evaluation would otherwise wait for. The process may fork afterwards."""
    # The matrices are small, so BLAS threads would only take CPU time from other workers.
    threadpool_limits(limits=1)
    load_moonshine_model()
    load_networks()
    load_pronouncing_dictionary()
