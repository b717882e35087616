"""Grammar correction, rephrasing, essay scoring and interview coverage for English text."""
