from flask.cli import AppGroup

media_commands = AppGroup("media")
