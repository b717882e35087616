"""Verifiers of Apple and Google identity tokens, behind one interface."""
