"""Speech recognition, forced alignment and speaking feedback."""

import os

# ONNX Runtime uploads usage events to its vendor unless this is set before it is imported.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
