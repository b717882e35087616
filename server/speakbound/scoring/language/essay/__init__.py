"""Essay scoring."""
