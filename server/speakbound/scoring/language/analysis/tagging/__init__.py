"""Left-to-right part-of-speech tagging.

The tagger ignores agreement on purpose: a tagger trained on edited text reads "my brother work" as
a compound noun, which hides the error.
"""
