from flask.cli import AppGroup

commands = AppGroup("geo", help="Load places, postal codes and map points.")
