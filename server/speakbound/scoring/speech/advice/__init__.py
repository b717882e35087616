"""The changes that would raise a speaking score most."""
