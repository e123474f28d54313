"""The `flask` command groups."""

from flask import Flask

from crumbwise.commands import geo, users, venues


def register_commands(app: Flask) -> None:
    for module in (geo, users, venues):
        app.cli.add_command(module.commands)
