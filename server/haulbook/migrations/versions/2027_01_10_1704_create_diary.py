"""Create the work diary"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from haulbook.migrations.immutability import make_table_immutable

revision = "8ba808967970"
down_revision = "50517f22b2dd"


def upgrade() -> None:
    op.create_table(
        "diary_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "activity",
            sa.Enum("work", "drive", "rest", name="activity", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_odo", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("rego", sa.Text(), nullable=True),
        sa.Column("corrects_id", sa.Uuid(), nullable=True),
        sa.Column("root_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_stationary", sa.Boolean(), nullable=False),
        sa.Column("is_other_employer", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "corrects_id IS NULL OR reason IS NOT NULL",
            name=op.f("ck_diary_entries_correction_has_reason"),
        ),
        sa.CheckConstraint(
            "started_at < ended_at", name=op.f("ck_diary_entries_period_is_ordered")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "corrects_id"],
            ["diary_entries.operator_id", "diary_entries.id"],
            name=op.f("fk_diary_entries_operator_id_corrects_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_diary_entries_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "vehicle_id"],
            ["vehicles.operator_id", "vehicles.id"],
            name=op.f("fk_diary_entries_operator_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_diary_entries_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diary_entries")),
        sa.UniqueConstraint("corrects_id", name=op.f("uq_diary_entries_corrects_id")),
        sa.UniqueConstraint("operator_id", "id", name=op.f("uq_diary_entries_operator_id_id")),
    )
    op.create_index(
        "ix_diary_entries_driver",
        "diary_entries",
        ["driver_id", "started_at", "recorded_at", "id"],
        unique=False,
    )
    op.create_index("ix_diary_entries_root", "diary_entries", ["root_id"], unique=False)
    op.create_table(
        "diary_annotations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("start_odo", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_diary_annotations_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "entry_id"],
            ["diary_entries.operator_id", "diary_entries.id"],
            name=op.f("fk_diary_annotations_operator_id_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_diary_annotations_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diary_annotations")),
    )
    op.create_index("ix_diary_annotations_entry", "diary_annotations", ["entry_id"], unique=False)
    op.create_table(
        "diary_confirmations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "signature", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_diary_confirmations_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_diary_confirmations_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diary_confirmations")),
    )
    op.create_index(
        "ix_diary_confirmations_driver", "diary_confirmations", ["driver_id", "day"], unique=False
    )
    make_table_immutable("diary_entries")
    make_table_immutable("diary_annotations")
    make_table_immutable("diary_confirmations")
