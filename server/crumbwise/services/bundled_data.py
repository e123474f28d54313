"""Loads the places, postal codes and map points that ship in the data directory."""

import gzip
import hashlib
from collections.abc import Iterable
from pathlib import Path
from typing import Any

import orjson
from sqlalchemy import delete
from tqdm import tqdm

from crumbwise.config import DATA_DIRECTORY
from crumbwise.extensions import db
from crumbwise.models.bundled_file import BundledFile
from crumbwise.models.postal_code import PostalCode
from crumbwise.services.geo.gazetteer import PlaceRow, replace_places
from crumbwise.services.geo.osm_import import add_missing_map_points
from crumbwise.services.geo.postal_dump import PostalRow
from crumbwise.services.geo.postal_import import store_postal_codes

PLACES_FILE_NAME = "places.jsonl.gz"
POSTAL_CODES_FILE_NAME = "postal_codes.jsonl.gz"
MAP_POINTS_FILE_NAME = "helsinki_map_points.osm.pbf"


def load_bundled_data(data_directory: Path = DATA_DIRECTORY) -> list[str]:
    """Load each file that the database lacks in this version, and return the names of those.

    Postal codes and map points that an operator imported stay as they are.
    """
    loaders = {
        PLACES_FILE_NAME: _load_places,
        POSTAL_CODES_FILE_NAME: _load_postal_codes,
        MAP_POINTS_FILE_NAME: add_missing_map_points,
    }
    loaded_names = []
    for file_name, load_file in loaders.items():
        path = data_directory / file_name
        sha256 = hashlib.sha256(path.read_bytes()).hexdigest()
        stored_file = db.session.get(BundledFile, file_name)
        if stored_file is None or stored_file.sha256 != sha256:
            load_file(path)
            db.session.merge(BundledFile(name=file_name, sha256=sha256))
            loaded_names.append(file_name)
        db.session.commit()
    return loaded_names


def _load_places(path: Path) -> None:
    replace_places(map(PlaceRow._make, _read_rows(path, "Places")))


def _load_postal_codes(path: Path) -> None:
    db.session.execute(delete(PostalCode).where(PostalCode.is_bundled))
    store_postal_codes(map(PostalRow._make, _read_rows(path, "Postal codes")), is_bundled=True)


def _read_rows(path: Path, description: str) -> Iterable[list[Any]]:
    lines = gzip.decompress(path.read_bytes()).splitlines()
    return map(orjson.loads, tqdm(lines, description, unit=" rows"))
