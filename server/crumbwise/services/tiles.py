"""Reads vector tiles from an MBTiles file."""

import sqlite3
from functools import cache
from pathlib import Path

MAX_ZOOM = 22


def read_tile(tiles_path: Path, zoom: int, x: int, y: int) -> bytes | None:
    """Return the tile as it is stored, or None if the file has none at that address."""
    if zoom > MAX_ZOOM or max(x, y) >= 2**zoom:
        return None
    # MBTiles numbers rows from the south, and map clients from the north.
    tile_row = 2**zoom - 1 - y
    cursor = _open_tiles(tiles_path).execute(
        "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
        (zoom, x, tile_row),
    )
    row = cursor.fetchone()
    return row[0] if row else None


@cache
def _open_tiles(tiles_path: Path) -> sqlite3.Connection:
    """Return the process's connection, which its threads share. It needs no write permission."""
    if not tiles_path.is_file():
        raise FileNotFoundError(f"TILES_PATH is {tiles_path}, which is not a file.")
    uri = f"{tiles_path.resolve().as_uri()}?mode=ro&immutable=1"
    # A cached statement must not be used by two threads at once.
    return sqlite3.connect(uri, uri=True, check_same_thread=False, cached_statements=0)
