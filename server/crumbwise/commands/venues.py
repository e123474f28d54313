from flask.cli import AppGroup

commands = AppGroup("venues", help="Export venues.")
