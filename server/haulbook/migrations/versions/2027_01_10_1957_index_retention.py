"""Index the alert filters and the retention criteria"""

import sqlalchemy as sa
from alembic import op

revision = "c801bd0fce52"
down_revision = "6d41c09be2f7"


def upgrade() -> None:
    for column in ("kind", "severity"):
        op.create_index(
            f"ix_alerts_{column}",
            "alerts",
            ["operator_id", "status", column, "is_critical", "raised_at", "id"],
        )
    op.create_index("ix_alerts_raised", "alerts", ["operator_id", "raised_at"])
    op.create_index("ix_alerts_subject", "alerts", ["subject_id"])
    op.create_index("ix_alerts_inspection", "alerts", ["inspection_id"])
    op.create_index("ix_vehicle_uses_pre_trip", "vehicle_uses", ["pre_trip_id"])
    op.create_index("ix_photos_declared", "photos", ["operator_id", "declared_at"])
    op.create_index("ix_receipts_applied", "receipts", ["operator_id", "applied_at"])
    for table in (
        "audit_entries",
        "camera_events",
        "diary_confirmations",
        "diary_entries",
        "inspections",
        "pay_approvals",
    ):
        op.create_index(f"ix_{table}_retention", table, ["operator_id", "retain_until"])
    for table in ("defect_events", "load_sheets", "reports"):
        op.create_index(f"ix_{table}_photos", table, ["photo_ids"], postgresql_using="gin")
    op.create_index(
        "ix_pods_photos",
        "pods",
        ["photos"],
        postgresql_using="gin",
        postgresql_ops={"photos": "jsonb_path_ops"},
    )
    op.create_index(
        "ix_inspections_photos",
        "inspections",
        ["items"],
        postgresql_using="gin",
        postgresql_ops={"items": "jsonb_path_ops"},
        postgresql_where=sa.text("defect_count > 0"),
    )
