from flask.cli import AppGroup

speaking_commands = AppGroup("speaking")
writing_commands = AppGroup("writing")
