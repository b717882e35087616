"""Tokenization, part-of-speech tagging and shallow parsing that tolerate learner errors."""
