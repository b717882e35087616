"""Standards of the committed library, beyond what publishing an item requires."""
