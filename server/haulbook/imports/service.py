from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from haulbook.core.context import Context
from haulbook.core.csv_export import build_csv
from haulbook.imports.rows import Column, Row
from haulbook.imports.schemas import ImportReport
from haulbook.imports.table import FileError, read_table
from haulbook.operators.locks import lock_operator

EntryT = TypeVar("EntryT")


@dataclass(frozen=True)
class Importer(Generic[EntryT]):
    columns: Sequence[Column]
    # Writes nothing. Sets each row's errors and status, and returns the entries to create.
    check_rows: Callable[[Context, Sequence[Row]], list[EntryT]]
    save_entries: Callable[[Context, Sequence[EntryT]], None]


def build_template(importer: Importer[EntryT]) -> bytes:
    """The template has no example row, which could be imported by mistake."""
    return build_csv([column.heading for column in importer.columns], [])


def preview_file(context: Context, importer: Importer[EntryT], content: bytes) -> ImportReport:
    report, _ = _check_file(context, importer, content)
    return report


def import_file(context: Context, importer: Importer[EntryT], content: bytes) -> ImportReport:
    """Create every new row, or none if the file has any error."""
    # Serialises imports, so that a retry sees the rows of a request that is still running.
    lock_operator(context)
    report, entries = _check_file(context, importer, content)
    if report.file_error is None and not any(row.errors for row in report.rows):
        importer.save_entries(context, entries)
        report.is_imported = True
    return report


def _check_file(
    context: Context, importer: Importer[EntryT], content: bytes
) -> tuple[ImportReport, list[EntryT]]:
    try:
        table = read_table(content, importer.columns)
        entries = importer.check_rows(context, table.rows)
    except FileError as error:
        report = ImportReport(is_imported=False, file_error=str(error), ignored_columns=[], rows=[])
        return report, []
    report = ImportReport(
        is_imported=False,
        file_error=None,
        ignored_columns=table.ignored_headings,
        rows=[row.build_report() for row in table.rows],
    )
    return report, entries
