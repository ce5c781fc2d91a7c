"""A file's row, which collects its errors and its status as an import examines it."""

import re
from collections.abc import Callable, Hashable, Mapping
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from haulbook.imports.cells import CellError, parse_text
from haulbook.imports.schemas import RowError, RowReport, RowStatus

SchemaT = TypeVar("SchemaT", bound=BaseModel)

MAX_QUOTED_LENGTH = 60
# Every control character but tab and line feed.
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")
BLANK_PLACEHOLDERS = frozenset({"-", "\N{EN DASH}", "\N{EM DASH}", "n/a", "na", "null", "none"})


@dataclass(frozen=True)
class Column:
    # The field of the request schema that the column fills.
    name: str
    heading: str
    synonyms: tuple[str, ...] = ()
    parse: Callable[[str], object] = parse_text
    is_required: bool = False
    # Follows the quoted cell when one of the schema's own validators refuses it.
    refusal: str = "is not valid."


@dataclass(frozen=True)
class Cell:
    column: Column
    # As the file spells it.
    heading: str
    text: str


@dataclass
class Row:
    number: int
    # Both by column name. `values` holds the cells that are filled and parse.
    cells: dict[str, Cell]
    values: dict[str, Any] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)
    title: str = ""
    summary: str = ""
    is_existing: bool = False
    note: str | None = None
    unlocated_shift_id: UUID | None = None

    def parse_cells(self) -> None:
        for name, cell in self.cells.items():
            if not cell.text or cell.text.casefold() in BLANK_PLACEHOLDERS:
                if cell.column.is_required:
                    self.errors.append(RowError(column=cell.heading, message="Fill this in."))
                continue
            if CONTROL_CHARACTER.search(cell.text):
                self.reject_cell(name, "has a hidden character in it. Type it again.")
                continue
            try:
                self.values[name] = cell.column.parse(cell.text)
            except CellError as error:
                self.reject_cell(name, str(error))

    def validate(self, schema: type[SchemaT], **overrides: object) -> SchemaT | None:
        """Apply the API's input rules. Return None if the row has any error."""
        try:
            details = schema.model_validate(self.values | overrides)
        except ValidationError as error:
            for entry in error.errors():
                self._add_validation_error(entry)
            return None
        return None if self.errors else details

    def reject(self, message: str) -> None:
        self.errors.append(RowError(column=None, message=message))

    def reject_cell(self, name: str, predicate: str) -> None:
        cell = self.cells[name]
        message = f"“{shorten_text(cell.text)}” {predicate}"
        self.errors.append(RowError(column=cell.heading, message=message))

    def mark_existing(self, record: object, details: BaseModel) -> None:
        """Note the filled cells that differ from `record`, which an import never changes."""
        self.is_existing = True
        headings = [
            self.cells[name].heading
            for name, value in details
            if name in self.values and getattr(record, name) != value
        ]
        if headings:
            self.note = f"Different in Haulbook, and not changed: {', '.join(headings)}."

    def build_report(self) -> RowReport:
        status = RowStatus.EXISTING if self.is_existing else RowStatus.NEW
        return RowReport(
            number=self.number,
            status=RowStatus.INVALID if self.errors else status,
            title=shorten_text(self.title),
            summary=self.summary,
            note=self.note,
            unlocated_shift_id=self.unlocated_shift_id,
            errors=self.errors,
        )

    def _add_validation_error(self, entry: ErrorDetails) -> None:
        if entry["type"] == "missing" and self.errors:
            return
        name = to_snake(str(entry["loc"][0])) if entry["loc"] else None
        if name in self.cells:
            self.reject_cell(name, _describe_error(entry, self.cells[name].column))
        elif not self.errors:
            self.reject("The details in this row do not fit together.")


def find_earlier_row(row: Row, key: Hashable, numbers_by_key: dict[Hashable, int]) -> int | None:
    """Record `row` under `key`, and return the number of an earlier row with that key."""
    number = numbers_by_key.setdefault(key, row.number)
    return None if number == row.number else number


def shorten_text(text: str) -> str:
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"


def _describe_error(entry: ErrorDetails, column: Column) -> str:
    limits: Mapping[str, Any] = entry.get("ctx", {})
    if "ge" in limits:
        return f"is too small. The least is {limits['ge']:,.10g}."
    if "le" in limits:
        return f"is too large. The most is {limits['le']:,.10g}."
    if "max_length" in limits:
        return f"is too long. The most is {limits['max_length']:,} characters."
    return column.refusal
