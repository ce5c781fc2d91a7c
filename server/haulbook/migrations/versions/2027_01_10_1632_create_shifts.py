"""Create shifts, alerts and the sync records"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "1ca9acfa98ec"
down_revision = "1fb704195627"


def upgrade() -> None:
    # Lets an exclusion constraint compare UUIDs.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("requested_shift_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("planned_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("planned_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("post_trip_skip_reason", sa.Text(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("driver_id"), "="),
            (sa.text("tstzrange(planned_start, planned_end)"), "&&"),
            where=sa.text("status IN ('planned', 'active') AND planned_start IS NOT NULL"),
            using="gist",
            name="ex_shifts_driver_overlap",
        ),
        sa.CheckConstraint(
            "(planned_start IS NULL) = (planned_end IS NULL)",
            name=op.f("ck_shifts_plan_is_complete"),
        ),
        sa.CheckConstraint("planned_start < planned_end", name=op.f("ck_shifts_plan_is_ordered")),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_shifts_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_shifts_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
        sa.UniqueConstraint(
            "operator_id", "id", "status", "planned_start", "planned_end", name="uq_shifts_plan"
        ),
        sa.UniqueConstraint("operator_id", "id", name=op.f("uq_shifts_operator_id_id")),
    )
    op.create_index("ix_shifts_closed", "shifts", ["operator_id", "closed_at"], unique=False)
    op.create_index("ix_shifts_driver_closed", "shifts", ["driver_id", "closed_at"], unique=False)
    op.create_index(
        "ix_shifts_driver_status", "shifts", ["driver_id", "status", "planned_end"], unique=False
    )
    op.create_index("ix_shifts_requested", "shifts", ["requested_shift_id"], unique=False)
    op.create_index(
        "ix_shifts_status", "shifts", ["operator_id", "status", "planned_end"], unique=False
    )
    op.create_table(
        "allocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("shift_status", sa.String(32), nullable=False),
        sa.Column("planned_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_end", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("vehicle_id"), "="),
            (sa.text("tstzrange(planned_start, planned_end)"), "&&"),
            where=sa.text("shift_status IN ('planned', 'active')"),
            using="gist",
            name="ex_allocations_vehicle_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "shift_id", "shift_status", "planned_start", "planned_end"],
            [
                "shifts.operator_id",
                "shifts.id",
                "shifts.status",
                "shifts.planned_start",
                "shifts.planned_end",
            ],
            name="fk_allocations_shift_plan",
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "vehicle_id"],
            ["vehicles.operator_id", "vehicles.id"],
            name=op.f("fk_allocations_operator_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_allocations_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_allocations")),
    )
    op.create_index("ix_allocations_shift", "allocations", ["shift_id"], unique=False)
    op.create_index(
        "ix_allocations_vehicle", "allocations", ["vehicle_id", "planned_end"], unique=False
    )
    op.create_table(
        "vehicle_uses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("pre_trip_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_swapped_out", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_odometer_km", sa.Integer(), nullable=True),
        sa.Column("end_odometer_km", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id", "pre_trip_id"],
            ["inspections.operator_id", "inspections.id"],
            name=op.f("fk_vehicle_uses_operator_id_pre_trip_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "shift_id"],
            ["shifts.operator_id", "shifts.id"],
            name=op.f("fk_vehicle_uses_operator_id_shift_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "vehicle_id"],
            ["vehicles.operator_id", "vehicles.id"],
            name=op.f("fk_vehicle_uses_operator_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_vehicle_uses_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicle_uses")),
    )
    op.create_index("ix_vehicle_uses_shift", "vehicle_uses", ["shift_id"], unique=False)
    op.create_index(
        "ix_vehicle_uses_vehicle", "vehicle_uses", ["vehicle_id", "ended_at"], unique=False
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("condition", sa.Text(), nullable=False),
        sa.Column("subject_type", sa.String(32), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("severity", sa.String(32), nullable=False),
        sa.Column(
            "is_critical",
            sa.Boolean(),
            sa.Computed("severity = 'critical'", persisted=True),
            nullable=False,
        ),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("inspection_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("notified_driver_id", sa.Uuid(), nullable=True),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("condition_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_alerts_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "inspection_id"],
            ["inspections.operator_id", "inspections.id"],
            name=op.f("fk_alerts_operator_id_inspection_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "notified_driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_alerts_operator_id_notified_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_alerts_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(
        "ix_alerts_list",
        "alerts",
        ["operator_id", "status", "is_critical", "raised_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_alerts_notified_driver", "alerts", ["notified_driver_id", "status"], unique=False
    )
    op.create_index(
        "uq_alerts_current_condition",
        "alerts",
        ["operator_id", "subject_id", "condition"],
        unique=True,
        postgresql_where=sa.text("condition_ended_at IS NULL"),
    )
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("result_id", sa.Uuid(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "user_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_receipts_operator_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_receipts_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint("user_id", "item_id", name=op.f("uq_receipts_user_id_item_id")),
    )
    op.create_table(
        "rejected_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(), nullable=False),
        sa.Column("status", sa.Integer(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("rejected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_rejected_items_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_rejected_items_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rejected_items")),
        sa.UniqueConstraint(
            "driver_id", "item_id", name=op.f("uq_rejected_items_driver_id_item_id")
        ),
    )
