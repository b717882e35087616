"""The production processes on loopback, for the fault tests and the load benchmark."""
