from collections.abc import Hashable, Sequence
from functools import partial

from sqlalchemy import select

from haulbook.core.context import Context
from haulbook.core.wording import format_date
from haulbook.imports import cells
from haulbook.imports.rows import Column, Row, find_earlier_row
from haulbook.imports.service import Importer
from haulbook.imports.table import FileError
from haulbook.users.models import Role, User
from haulbook.users.schemas import UserCreate
from haulbook.users.service import create_user, invite_user

# Each new user is sent an e-mail.
MAX_NEW_USER_COUNT = 500
ROLES_BY_NAME = {**{role.value: role for role in Role}, "administrator": Role.ADMIN}

COLUMNS = (
    Column("name", "Name", ("Full name", "Driver name", "Employee name"), is_required=True),
    Column(
        "email",
        "E-mail",
        ("E-mail address",),
        is_required=True,
        refusal="is not an e-mail address. Write it like mia@example.com.",
    ),
    Column(
        "role",
        "Role",
        ("User type",),
        partial(cells.parse_choice, choices=ROLES_BY_NAME, advice="Use Driver, Manager or Admin."),
    ),
    Column("phone", "Phone", ("Phone number", "Mobile", "Mobile number"), cells.parse_phone),
    Column(
        "licence_no",
        "Licence number",
        ("Licence", "License", "License no", "License number", "Driver licence"),
        cells.parse_identifier,
    ),
    Column("licence_expiry", "Licence expiry", ("License expiry",), cells.parse_date),
    Column(
        "base_time_zone",
        "Time zone",
        refusal="is not a time zone. Write it like Australia/Perth, or leave it blank.",
    ),
)


def check_rows(context: Context, rows: Sequence[Row]) -> list[UserCreate]:
    valid_rows = []
    for row in rows:
        row.title = row.cells["name"].text
        if details := row.validate(UserCreate, role=row.values.get("role", Role.DRIVER)):
            valid_rows.append((row, details))

    # An address is unique across operators, so this query spans them.
    statement = select(User).where(User.email.in_([details.email for _, details in valid_rows]))
    users_by_email = {user.email: user for user in context.session.scalars(statement)}
    numbers_by_email: dict[Hashable, int] = {}
    entries = []
    for row, details in valid_rows:
        row.summary = _summarize_user(details)
        user = users_by_email.get(details.email)
        if earlier_number := find_earlier_row(row, details.email, numbers_by_email):
            row.reject_cell("email", f"is also in row {earlier_number}. Each user needs their own.")
        elif user is None:
            entries.append(details)
        elif user.operator_id != context.operator.id or user.deleted_at:
            row.reject_cell("email", "is already in use. Use another address.")
        else:
            row.mark_existing(user, details)
            if not user.active:
                row.note = "This user is deactivated. Reactivate them in Users."
    if len(entries) > MAX_NEW_USER_COUNT:
        raise FileError(
            f"This file has {len(entries):,} new users. "
            f"Invite up to {MAX_NEW_USER_COUNT} at a time."
        )
    return entries


def save_entries(context: Context, entries: Sequence[UserCreate]) -> None:
    for details in entries:
        invite_user(context, create_user(context, details))


def _summarize_user(details: UserCreate) -> str:
    parts = [details.role.capitalize(), details.email]
    if details.licence_expiry:
        parts.append(f"Licence to {format_date(details.licence_expiry)}")
    return " · ".join(parts)


USER_IMPORTER = Importer(COLUMNS, check_rows, save_entries)
