"""Size limits of the speech scorer. Alignment memory grows with their product."""

MAX_RECORDING_SECONDS = 200
MAX_SPOKEN_TEXT_LENGTH = 4000
