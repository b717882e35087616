from flask.cli import AppGroup

content_commands = AppGroup("content")
