from flask.cli import AppGroup

editor_commands = AppGroup("editor")
