"""The token pattern language of the rule tables. docs/language.md describes its syntax."""
