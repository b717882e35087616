"""The rules that content must meet. Their messages are shown to editors, beside the field."""
