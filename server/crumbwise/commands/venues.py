import uuid
from typing import BinaryIO
from urllib.parse import urlsplit

import click

from crumbwise.commands.group import CommandGroup
from crumbwise.errors import NotFoundError
from crumbwise.services.duplicate_venues import find_similar_neighbors
from crumbwise.services.venue_export import export_venues
from crumbwise.services.venue_lookup import get_venue
from crumbwise.services.venue_reopening import reopen_venue

commands = CommandGroup("venues", help="Export or reopen venues.")


@commands.command("export")
@click.argument("file", type=click.File("wb"), default="-")
def write_venue_export(file: BinaryIO) -> None:
    """Write the venues as GeoJSON to FILE, or to standard output."""
    venue_count = export_venues(file)
    click.echo(f"Venues exported: {venue_count:,}", err=True)


@commands.command("reopen")
@click.argument("reference", metavar="VENUE")
def reopen_closed_venue(reference: str) -> None:
    """Undo the closure of VENUE, which is its id or its share link."""
    try:
        venue_id = uuid.UUID(urlsplit(reference.strip()).path.rstrip("/").rpartition("/")[2])
        venue = get_venue(venue_id)
    except (ValueError, NotFoundError) as error:
        raise click.ClickException(f"No venue has the id or share link {reference}.") from error
    if venue.id != venue_id:
        raise click.ClickException(f"The venue was merged into {venue.name} ({venue.id}).")
    if venue.closed_at is None:
        raise click.ClickException(f"{venue.name} is not closed.")

    reopen_venue(venue)
    click.echo(f"Reopened {venue.name}.")
    for neighbor in find_similar_neighbors(venue):
        click.echo(f"{neighbor.name} ({neighbor.id}) may be a duplicate: merge them in the app.")
