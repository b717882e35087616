"""Size limits of the speech scorer."""

MAX_RECORDING_SECONDS = 200
MAX_SPOKEN_TEXT_LENGTH = 4000
# Frames times search states, at one byte each. Only a text dense with numbers reaches it.
MAX_ALIGNMENT_CELL_COUNT = 200_000_000
