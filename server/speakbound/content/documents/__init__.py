"""The authored form of content: what a YAML file holds and what the editor saves."""
