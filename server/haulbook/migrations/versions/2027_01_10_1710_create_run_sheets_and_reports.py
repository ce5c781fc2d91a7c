"""Create run-sheets, deliveries and reports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from haulbook.migrations.immutability import make_table_immutable

revision = "5127e84a1852"
down_revision = "8178702bc71f"

PROTECT_REPORT_ACCOUNT = """
CREATE TRIGGER refuse_row_change
BEFORE DELETE OR UPDATE OF id, type, vehicle_id, driver_id, occurred_at, description, photo_ids,
    lat, lng, location, notice_no, amount, received_at, retain_until
ON reports FOR EACH ROW EXECUTE FUNCTION refuse_record_change()
"""


def upgrade() -> None:
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(site_name || ', ' || address)", persisted=True),
            nullable=False,
        ),
        sa.Column("site_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("instructions", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_sites_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
        sa.UniqueConstraint(
            "operator_id", "search_text", name=op.f("uq_sites_operator_id_search_text")
        ),
    )
    op.create_index("ix_sites_name", "sites", ["operator_id", "site_name", "id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "incident",
                "infringement",
                "damage",
                name="reporttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("notice_no", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "reviewed", "closed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_by_name", sa.Text(), nullable=True),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_name", sa.Text(), nullable=True),
        sa.Column("close_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_reports_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "vehicle_id"],
            ["vehicles.operator_id", "vehicles.id"],
            name=op.f("fk_reports_operator_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_reports_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_driver", "reports", ["driver_id", "occurred_at", "id"], unique=False
    )
    op.create_index(
        "ix_reports_newest", "reports", ["operator_id", "occurred_at", "id"], unique=False
    )
    op.create_index(
        "ix_reports_status", "reports", ["operator_id", "status", "occurred_at", "id"], unique=False
    )
    op.create_index(
        "ix_reports_vehicle", "reports", ["vehicle_id", "occurred_at", "id"], unique=False
    )
    op.create_table(
        "run_sheets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("planned_km", sa.Double(), nullable=True),
        sa.Column(
            "planned_km_source",
            sa.Enum("route", "manager", name="distancesource", native_enum=False, length=32),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(planned_km IS NULL) = (planned_km_source IS NULL)",
            name=op.f("ck_run_sheets_distance_has_source"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "id"],
            ["shifts.operator_id", "shifts.id"],
            name=op.f("fk_run_sheets_operator_id_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_run_sheets_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_run_sheets")),
        sa.UniqueConstraint("operator_id", "id", name=op.f("uq_run_sheets_operator_id_id")),
    )
    op.create_table(
        "stops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("run_sheet_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=True),
        sa.Column("window_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consignment_no", sa.Text(), nullable=True),
        sa.Column("items", sa.Text(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("external_source", sa.Text(), nullable=True),
        sa.Column("external_reference", sa.Text(), nullable=True),
        sa.Column("past_details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("assigned_driver_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "arrived",
                "delivered",
                "failed",
                name="stopstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("site_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("instructions", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id", "run_sheet_id"],
            ["run_sheets.operator_id", "run_sheets.id"],
            name=op.f("fk_stops_operator_id_run_sheet_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_stops_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stops")),
        sa.UniqueConstraint("operator_id", "id", name=op.f("uq_stops_operator_id_id")),
        sa.UniqueConstraint(
            "run_sheet_id",
            "seq",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_stops_run_sheet_id_seq"),
        ),
    )
    op.create_index(
        "uq_stops_external_reference",
        "stops",
        ["operator_id", "external_source", "external_reference"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "load_sheets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("consignment_no", sa.Text(), nullable=True),
        sa.Column("items", sa.Text(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_load_sheets_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "stop_id"],
            ["stops.operator_id", "stops.id"],
            name=op.f("fk_load_sheets_operator_id_stop_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_load_sheets_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_load_sheets")),
    )
    op.create_index("ix_load_sheets_stop", "load_sheets", ["stop_id"], unique=False)
    op.create_table(
        "pods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("driver_name", sa.Text(), nullable=False),
        sa.Column("rego", sa.Text(), nullable=True),
        sa.Column(
            "stop_details",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "load", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "signature", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("receiver_name", sa.Text(), nullable=True),
        sa.Column("unavailable_reason", sa.Text(), nullable=True),
        sa.Column("photos", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_pods_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "stop_id"],
            ["stops.operator_id", "stops.id"],
            name=op.f("fk_pods_operator_id_stop_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_pods_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pods")),
    )
    op.create_index("ix_pods_newest", "pods", ["operator_id", "captured_at", "id"], unique=False)
    op.create_index("ix_pods_stop", "pods", ["stop_id"], unique=False)
    op.create_index(
        "ix_shifts_start",
        "shifts",
        ["operator_id", sa.literal_column("coalesce(planned_start, started_at)")],
        unique=False,
    )
    make_table_immutable("pods")
    op.execute(PROTECT_REPORT_ACCOUNT)
