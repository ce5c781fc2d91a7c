from enum import StrEnum
from uuid import UUID

from pydantic import Field

from haulbook.core.schemas import Schema


class RowStatus(StrEnum):
    NEW = "new"
    EXISTING = "existing"
    INVALID = "invalid"


class RowError(Schema):
    column: str | None = Field(description="The heading in the file. Null for the whole row.")
    message: str = Field(description="In the user's words.")


class RowReport(Schema):
    number: int = Field(description="As a spreadsheet numbers it, counting from 1.")
    status: RowStatus
    title: str
    summary: str
    note: str | None = Field(description="How an existing record differs from the row.")
    unlocated_shift_id: UUID | None = Field(
        default=None, description="The shift of a new stop that has no map position."
    )
    errors: list[RowError]


class ImportReport(Schema):
    is_imported: bool = Field(description="False for a preview, and for a file with any error.")
    file_error: str | None = Field(description="Why no row was read, in the user's words.")
    ignored_columns: list[str]
    rows: list[RowReport]
