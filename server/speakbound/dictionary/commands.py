from flask.cli import AppGroup

dictionary_commands = AppGroup("dictionary")
