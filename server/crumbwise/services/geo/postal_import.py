"""Stores postal codes, from an operator's GeoNames dump or from the bundled file."""

from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import select
from tqdm import tqdm

from crumbwise.extensions import db
from crumbwise.models.place import Place
from crumbwise.models.postal_code import PostalCode
from crumbwise.services.geo.bulk_load import merge_staged_rows, stage_rows
from crumbwise.services.geo.errors import InvalidFileError
from crumbwise.services.geo.postal_dump import (
    PostalRow,
    TownKey,
    create_postal_key,
    create_town_key,
    merge_postal_rows,
    parse_postal_dump,
)


@dataclass(frozen=True)
class PostalImportSummary:
    code_count: int
    country_codes: list[str]
    skipped_row_count: int


def import_postal_codes(path: Path) -> PostalImportSummary:
    """Add or replace the codes of a dump. Raise InvalidFileError before changing anything."""
    parsed_rows = _read_dump(path)
    rows = [row for row in parsed_rows if row]
    if not rows:
        raise InvalidFileError("The file has no postal code with coordinates.")
    country_codes = sorted({row.country_code for row in rows})
    postal_codes = merge_postal_rows(rows, _get_populations(country_codes))
    store_postal_codes(tqdm(postal_codes, "Storing", unit=" codes"), is_bundled=False)
    db.session.commit()
    return PostalImportSummary(len(postal_codes), country_codes, len(parsed_rows) - len(rows))


def store_postal_codes(rows: Iterable[PostalRow], *, is_bundled: bool) -> None:
    """Write one row per code. A bundled code never replaces a stored one."""
    staging_table = stage_rows(
        PostalCode,
        [*PostalRow._fields, "search_key", "is_bundled"],
        ((*row, create_postal_key(row.code), is_bundled) for row in rows),
    )
    merge_staged_rows(PostalCode, staging_table, overwrite=not is_bundled)


def _read_dump(path: Path) -> list[PostalRow | None]:
    if path.suffix.lower() == ".zip":
        raise InvalidFileError("The file is a ZIP archive: unzip it, and import the .txt file.")
    try:
        with path.open(encoding="utf-8-sig") as file:
            return list(parse_postal_dump(file))
    except UnicodeDecodeError as error:
        raise InvalidFileError(
            f"The file is not UTF-8 text ({error.reason}): "
            "it is truncated, or is not a GeoNames postal code dump."
        ) from error


def _get_populations(country_codes: list[str]) -> dict[TownKey, int]:
    towns = db.session.execute(
        select(Place.name, Place.lat, Place.lng, Place.population)
        .where(Place.country_code.in_(country_codes))
        .order_by(Place.population)
    )
    return {create_town_key(town.name, town.lat, town.lng): town.population for town in towns}
