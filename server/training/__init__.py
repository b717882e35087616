"""Commands that fit the committed coefficients."""
