"""Style suggestions. They change the rephrase and never count as errors."""
