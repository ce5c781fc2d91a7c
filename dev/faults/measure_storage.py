"""Replays a storage journal into SQLite as AsyncStorage does on Android, and prints its sizes."""

import json
import sqlite3
import sys
from pathlib import Path


def measure_storage(journal_path: Path) -> dict[str, int]:
    database = sqlite3.connect(":memory:")
    database.execute("PRAGMA page_size = 4096")
    database.execute(
        "CREATE TABLE catalystLocalStorage (key TEXT PRIMARY KEY, value TEXT NOT NULL)"
    )
    max_row_bytes = 0
    with journal_path.open(encoding="utf-8") as journal:
        for key, value in (row for line in journal for row in json.loads(line)):
            if value is None:
                database.execute("DELETE FROM catalystLocalStorage WHERE key = ?", [key])
                continue
            database.execute(
                "INSERT OR REPLACE INTO catalystLocalStorage VALUES (?, ?)", [key, value]
            )
            max_row_bytes = max(max_row_bytes, len((key + value).encode()))
    # SQLite keeps freed pages, so the final page count is also the highest.
    [page_count] = database.execute("PRAGMA page_count").fetchone()
    return {"databaseBytes": page_count * 4096, "maxRowBytes": max_row_bytes}


if __name__ == "__main__":
    print(json.dumps(measure_storage(Path(sys.argv[1]))))
