import gzip
from collections.abc import Iterable
from pathlib import Path

import orjson


def write_json_lines(path: Path, rows: Iterable[tuple[object, ...]]) -> None:
    """Write one JSON array a line, gzipped. The same rows give the same bytes."""
    lines = b"".join(orjson.dumps(list(row)) + b"\n" for row in rows)
    path.write_bytes(gzip.compress(lines, mtime=0))
