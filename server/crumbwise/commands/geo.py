from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click

from crumbwise.commands.group import CommandGroup
from crumbwise.services.bundled_data import load_bundled_data
from crumbwise.services.geo.errors import InvalidFileError
from crumbwise.services.geo.osm_import import import_osm_file
from crumbwise.services.geo.postal_import import import_postal_codes
from crumbwise.services.geo.venue_sync import SyncOutcome

commands = CommandGroup("geo", help="Load places, postal codes and map points.")

INPUT_FILE = click.Path(exists=True, dir_okay=False, resolve_path=True, path_type=Path)


@commands.command("load-bundled")
def load_bundled_files() -> None:
    """Load the bundled towns, postal codes and map points. Safe to repeat."""
    loaded_names = load_bundled_data()
    click.echo(f"Loaded {', '.join(loaded_names)}." if loaded_names else "Already up to date.")


@commands.command("import-osm")
@click.argument("file", type=INPUT_FILE)
def import_osm_extract(file: Path) -> None:
    """Import the places to eat in FILE (.osm.pbf or .osm). Safe to repeat.

    Each becomes a map point, and one that is tagged gluten-free becomes a venue too.
    """
    with _report_invalid_file(file):
        summary = import_osm_file(file)
    click.echo(f"Places to eat: {summary.point_count + summary.skip_counts.total():,}")
    click.echo(f"  {summary.point_count:,} stored as map points")
    for reason, count in sorted(summary.skip_counts.items()):
        click.echo(f"  {count:,} skipped: {reason}")
    click.echo("Venues:")
    for outcome in SyncOutcome:
        click.echo(f"  {summary.venue_counts[outcome]:,} {outcome}")


@commands.command("import-postal-codes")
@click.argument("file", type=INPUT_FILE)
def import_postal_dump(file: Path) -> None:
    """Import FILE, a GeoNames postal code dump such as DE.txt. Safe to repeat."""
    with _report_invalid_file(file):
        summary = import_postal_codes(file)
    click.echo(f"Imported {summary.code_count:,} postal codes: {', '.join(summary.country_codes)}")
    if summary.skipped_row_count:
        click.echo(f"Rows skipped for lack of coordinates: {summary.skipped_row_count:,}")


@contextmanager
def _report_invalid_file(path: Path) -> Iterator[None]:
    try:
        yield
    except InvalidFileError as error:
        raise click.ClickException(f"Nothing was imported from {path.name}. {error}") from error
