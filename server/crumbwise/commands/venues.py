from typing import BinaryIO

import click
from flask.cli import AppGroup

from crumbwise.services.venue_export import export_venues

commands = AppGroup("venues", help="Export venues.")


@commands.command("export")
@click.argument("file", type=click.File("wb"), default="-")
def write_venue_export(file: BinaryIO) -> None:
    """Write the venues as GeoJSON to FILE, or to standard output."""
    venue_count = export_venues(file)
    click.echo(f"Venues exported: {venue_count:,}", err=True)
