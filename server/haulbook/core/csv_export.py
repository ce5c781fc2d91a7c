"""CSV files that open correctly in Excel, and in which no text runs as a formula."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal

CSV_MEDIA_TYPE = "text/csv"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")

Cell = str | int | float | Decimal | date | None


def build_csv(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> bytes:
    """Pass numbers as numbers: the text "-5" is escaped, and the number -5 is not."""
    output = io.StringIO()
    csv.writer(output).writerows(map(_escape_formula, row) for row in [header, *rows])
    # Without a byte-order mark, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(cell: Cell) -> Cell:
    if isinstance(cell, str) and cell.lstrip(" ").startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell
