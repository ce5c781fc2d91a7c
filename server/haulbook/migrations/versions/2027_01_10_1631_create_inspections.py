"""Create vehicles, checklists, inspections and defects"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from haulbook.migrations.immutability import make_table_immutable

revision = "1fb704195627"
down_revision = "07ac2ce25f32"


def upgrade() -> None:
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("rego", sa.Text(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("out_of_service_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("odometer_km", sa.Integer(), nullable=False),
        sa.Column("odometer_corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rego_state", sa.Text(), nullable=True),
        sa.Column("rego_expiry", sa.Date(), nullable=True),
        sa.Column("height_m", sa.Double(), nullable=True),
        sa.Column("width_m", sa.Double(), nullable=True),
        sa.Column("length_m", sa.Double(), nullable=True),
        sa.Column("gross_mass_kg", sa.Integer(), nullable=True),
        sa.Column("next_service_km", sa.Integer(), nullable=True),
        sa.Column("next_service_date", sa.Date(), nullable=True),
        sa.Column("telematics_id", sa.Text(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("odometer_km >= 0", name=op.f("ck_vehicles_odometer_is_not_negative")),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_vehicles_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint("operator_id", "id", name=op.f("uq_vehicles_operator_id_id")),
    )
    op.create_index(
        "uq_vehicles_rego",
        "vehicles",
        ["operator_id", "rego"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_table(
        "checklists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_type", sa.String(32), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_checklists_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklists")),
        sa.UniqueConstraint("operator_id", "id", name=op.f("uq_checklists_operator_id_id")),
        sa.UniqueConstraint(
            "operator_id",
            "vehicle_type",
            "version",
            name=op.f("uq_checklists_operator_id_vehicle_type_version"),
        ),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("declared_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("media_type", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["operator_id", "owner_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_photos_operator_id_owner_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_photos_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index("ix_photos_owner", "photos", ["owner_id"], unique=False)
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("walk_around_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("checklist_id", sa.Uuid(), nullable=False),
        sa.Column("checklist_version", sa.Integer(), nullable=False),
        sa.Column("rego", sa.Text(), nullable=False),
        sa.Column("driver_name", sa.Text(), nullable=False),
        sa.Column("driver_licence_no", sa.Text(), nullable=True),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("repair_reviews", postgresql.JSONB(), nullable=False),
        sa.Column("signature", postgresql.JSONB(none_as_null=True), nullable=False),
        sa.Column("fit_to_drive", sa.Boolean(), nullable=True),
        sa.Column("odometer_km", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_offset_ms", sa.Double(), nullable=False),
        sa.Column("result", sa.String(32), nullable=False),
        sa.Column("defect_count", sa.Integer(), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "checklist_id"],
            ["checklists.operator_id", "checklists.id"],
            name=op.f("fk_inspections_operator_id_checklist_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_inspections_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "vehicle_id"],
            ["vehicles.operator_id", "vehicles.id"],
            name=op.f("fk_inspections_operator_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_inspections_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
        sa.UniqueConstraint("operator_id", "id", name=op.f("uq_inspections_operator_id_id")),
        sa.UniqueConstraint(
            "operator_id",
            "walk_around_id",
            "position",
            name=op.f("uq_inspections_operator_id_walk_around_id_position"),
        ),
    )
    op.create_index(
        "ix_inspections_driver", "inspections", ["driver_id", "signed_at", "id"], unique=False
    )
    op.create_index(
        "ix_inspections_flagged",
        "inspections",
        ["operator_id", "signed_at", "id"],
        unique=False,
        postgresql_where=sa.text("flags <> '{}'"),
    )
    op.create_index(
        "ix_inspections_newest", "inspections", ["operator_id", "signed_at", "id"], unique=False
    )
    op.create_index(
        "ix_inspections_result",
        "inspections",
        ["operator_id", "result", "signed_at", "id"],
        unique=False,
    )
    op.create_index("ix_inspections_shift", "inspections", ["shift_id"], unique=False)
    op.create_index(
        "ix_inspections_vehicle", "inspections", ["vehicle_id", "signed_at", "id"], unique=False
    )
    op.create_table(
        "defects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column("item_label", sa.Text(), nullable=False),
        sa.Column("severity", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("out_of_service_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deferred_until", sa.Date(), nullable=True),
        sa.Column("repaired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("repair_work", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(out_of_service_since IS NOT NULL) = (severity = 'major' AND status = 'open')",
            name=op.f("ck_defects_open_major_is_out_of_service"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "vehicle_id"],
            ["vehicles.operator_id", "vehicles.id"],
            name=op.f("fk_defects_operator_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_defects_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defects")),
        sa.UniqueConstraint("operator_id", "id", name=op.f("uq_defects_operator_id_id")),
    )
    op.create_index(
        "ix_defects_item", "defects", ["vehicle_id", "item_code", "repaired_at"], unique=False
    )
    op.create_index(
        "ix_defects_out_of_service", "defects", ["vehicle_id", "out_of_service_since"], unique=False
    )
    op.create_index(
        "ix_defects_status", "defects", ["operator_id", "status", "reported_at", "id"], unique=False
    )
    op.create_index(
        "uq_defects_unconfirmed_item",
        "defects",
        ["vehicle_id", "item_code"],
        unique=True,
        postgresql_where=sa.text("status <> 'confirmed' AND item_code <> 'other'"),
    )
    op.create_table(
        "defect_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("defect_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("actor_name", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_stale", sa.Boolean(), nullable=False),
        sa.Column("severity", sa.String(32), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("signature", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("repairer", sa.Text(), nullable=True),
        sa.Column("cost", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("deferred_until", sa.Date(), nullable=True),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "actor_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_defect_events_operator_id_actor_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "defect_id"],
            ["defects.operator_id", "defects.id"],
            name=op.f("fk_defect_events_operator_id_defect_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "inspection_id"],
            ["inspections.operator_id", "inspections.id"],
            name=op.f("fk_defect_events_operator_id_inspection_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_defect_events_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defect_events")),
    )
    op.create_index(
        "ix_defect_events_defect", "defect_events", ["defect_id", "occurred_at"], unique=False
    )
    op.create_index("ix_defect_events_inspection", "defect_events", ["inspection_id"], unique=False)
    make_table_immutable("inspections")
    make_table_immutable("defect_events")
