"""Reads a CSV file into rows, whatever its delimiter and wherever its header is."""

import csv
import io
import re
from collections.abc import Iterator, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from haulbook.imports.cells import normalize_name
from haulbook.imports.rows import Cell, Column, Row, shorten_text

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 10_000
# Excel can save this many blank rows, and no more.
MAX_SPREADSHEET_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 20
DELIMITERS = ",;\t|"
# The first bytes of .xlsx, .ods and .numbers files, and of .xls files.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
# Excel obeys this first line and does not show it as a row.
DELIMITER_DIRECTIVE = re.compile(r"\Asep=.\r?\n")
TOTAL_LABELS = frozenset({"total", "totals", "subtotal", "grandtotal"})
SAVE_ADVICE = "Save it as “CSV UTF-8” in Excel, then choose it again."


class FileError(Exception):
    """The message is shown to the user."""


@dataclass(frozen=True)
class Header:
    number: int
    delimiter: str
    headings: list[str]
    columns_by_index: dict[int, Column]


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_headings: list[str]


def read_table(content: bytes, columns: Sequence[Column]) -> Table:
    text = DELIMITER_DIRECTIVE.sub("", _decode_text(content))
    header = _find_header(text, columns)
    _check_header(header, columns)

    records = []
    for number, texts in islice(_read_records(text, header.delimiter), header.number, None):
        if any(texts) and texts != header.headings:
            records.append((number, texts))
        if len(records) > MAX_ROW_COUNT or number > MAX_SPREADSHEET_ROW_COUNT:
            raise FileError(f"This file has over {MAX_ROW_COUNT:,} rows. Split it into parts.")
    if not records:
        raise FileError("This file has headings but no rows. Add your rows under the headings.")

    return Table(
        rows=[_build_row(number, texts, header) for number, texts in records],
        ignored_headings=[
            shorten_text(heading)
            for index, heading in enumerate(header.headings)
            if heading and index not in header.columns_by_index
        ],
    )


def _decode_text(content: bytes) -> str:
    if content.startswith(WORKBOOK_SIGNATURES):
        raise FileError(f"This is a workbook (such as .xlsx), not a CSV file. {SAVE_ADVICE}")
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise FileError(f"This file is not saved as UTF-8 text. {SAVE_ADVICE}") from None


def _read_records(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield each record with its spreadsheet row number. A record may span several lines."""
    # Without strict, an unclosed quote would silently absorb every later row.
    reader = csv.reader(
        io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    try:
        for number, texts in enumerate(reader, start=1):
            yield number, [cell_text.strip() for cell_text in texts]
    except csv.Error:
        raise FileError(
            f"Row {number + 1} has a quotation mark out of place, or a cell that is far too long."
        ) from None


def _find_header(text: str, columns: Sequence[Column]) -> Header:
    """Return the row and delimiter that give the most known headings."""
    columns_by_heading = {
        normalize_name(heading): column
        for column in columns
        for heading in (column.name, column.heading, *column.synonyms)
    }
    candidates = []
    for delimiter in DELIMITERS:
        # Quotes are misplaced under every delimiter but the file's own.
        with suppress(FileError):
            for number, texts in islice(_read_records(text, delimiter), HEADER_SEARCH_ROW_COUNT):
                matches = _match_columns(texts[:MAX_COLUMN_COUNT], columns_by_heading)
                candidates.append(Header(number, delimiter, texts, matches))
    header = max(candidates, key=lambda header: len(header.columns_by_index), default=None)
    if header is None or not header.columns_by_index:
        headings = ", ".join(column.heading for column in columns if column.is_required)
        raise FileError(f"This file has no row of headings. It needs at least: {headings}.")
    return header


def _match_columns(
    texts: Sequence[str], columns_by_heading: Mapping[str, Column]
) -> dict[int, Column]:
    return {
        index: column
        for index, text in enumerate(texts)
        if (column := columns_by_heading.get(normalize_name(text)))
    }


def _check_header(header: Header, columns: Sequence[Column]) -> None:
    if len(header.headings) > MAX_COLUMN_COUNT:
        raise FileError(f"This file has over {MAX_COLUMN_COUNT} columns. Remove the spare ones.")
    headings_by_column: dict[Column, str] = {}
    for index, column in header.columns_by_index.items():
        if column in headings_by_column:
            raise FileError(
                f"The columns “{headings_by_column[column]}” and “{header.headings[index]}” "
                f"both mean {column.heading}. Remove or rename one."
            )
        headings_by_column[column] = header.headings[index]
    missing_headings = [
        column.heading
        for column in columns
        if column.is_required and column not in headings_by_column
    ]
    if missing_headings:
        raise FileError(
            f"Row {header.number} has no heading for: {', '.join(missing_headings)}. "
            "Add or rename columns to match the template."
        )


def _build_row(number: int, texts: Sequence[str], header: Header) -> Row:
    cells = {
        column.name: Cell(
            column, header.headings[index], texts[index] if index < len(texts) else ""
        )
        for index, column in header.columns_by_index.items()
    }
    row = Row(number, cells)
    if any(texts[len(header.headings) :]):
        row.reject(
            "This row has more cells than there are headings. "
            f"Put quotation marks around any value that contains “{header.delimiter}”."
        )
    elif normalize_name(next(filter(None, texts))) in TOTAL_LABELS:
        row.reject("This is a row of totals. Remove it.")
    else:
        row.parse_cells()
    return row
