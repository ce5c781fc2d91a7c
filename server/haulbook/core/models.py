import enum
from datetime import datetime, timedelta
from importlib import import_module
from pathlib import Path
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Text,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# Three years, including a leap day.
RECORD_RETENTION = timedelta(days=1096)

JsonObject = dict[str, Any]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
        # Stored as text, so that a new member needs no migration.
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class TenantModel(Model):
    """A row that belongs to one operator. Query it through `haulbook.core.scoping`."""

    __abstract__ = True

    # Name of the column that holds the only driver who may read the row.
    # None makes the row readable by all of the operator's drivers.
    owner_column: ClassVar[str | None] = None

    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"), sort_order=-1)


def build_tenant_key() -> UniqueConstraint:
    """Return the key that a table needs before `build_tenant_foreign_key` can refer to it."""
    return UniqueConstraint("operator_id", "id")


def build_tenant_foreign_key(
    column: str, table: str, *, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Return a foreign key from `column` to `table` that cannot cross operators."""
    return ForeignKeyConstraint(
        ["operator_id", column], [f"{table}.operator_id", f"{table}.id"], ondelete=ondelete
    )


def load_metadata() -> MetaData:
    """Import every domain's `models` module and return the complete schema."""
    for path in sorted(Path(__file__).parents[1].glob("*/models.py")):
        import_module(f"haulbook.{path.parent.name}.models")
    return Model.metadata
