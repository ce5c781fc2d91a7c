"""Stores pings. The SQL is written out and built once, because every truck runs it each minute."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Connection, delete, text

from haulbook.core.context import Context
from haulbook.events.service import queue_change
from haulbook.sync.schemas import VehicleState
from haulbook.tracking.models import PINGS, PingSource
from haulbook.tracking.schemas import Ping

MAX_CLOCK_SKEW = timedelta(seconds=30)
MAX_POSITION_ERROR_M = 200


@dataclass(frozen=True)
class PingUpload:
    operator_id: UUID
    # None for telematics pings.
    driver_id: UUID | None
    pings: list[Ping]


@dataclass(frozen=True)
class PingOutcome:
    operator_id: UUID
    # Whether a latest position of the operator changed. If so, call `announce_positions`.
    has_moved: bool
    shift_vehicles: list[VehicleState]


PING_LIST_ADAPTER = TypeAdapter(list[Ping])
UPLOAD_LIST_ADAPTER = TypeAdapter(list[PingUpload])

# One statement, so that it is atomic without a transaction and takes one round trip.
# Both inserts are ordered, so that concurrent batches take their row locks in the same order.
STORE_PINGS = text("""
    WITH uses AS MATERIALIZED (
        SELECT driver_id, vehicle_id, position,
            status = 'active' AND ended_at IS NULL AS is_current,
            tstzrange(vehicle_uses.started_at, ended_at, '[]') AS period
        FROM shifts JOIN vehicle_uses ON shift_id = shifts.id
        WHERE driver_id = ANY(CAST(:driver_ids AS uuid[]))
            AND (status = 'active' OR closed_at >= :earliest_ts)
    ),
    batch AS (
        SELECT operator_id, driver_id, ping.*,
            CASE WHEN driver_id IS NULL THEN 'telematics' ELSE 'phone' END AS source,
            driver_id IS NOT NULL AND NOT EXISTS (
                SELECT FROM uses
                WHERE uses.driver_id = upload.driver_id AND uses.vehicle_id = ping.vehicle_id
                    AND period @> ts
            ) AS is_unverified
        FROM json_to_recordset(CAST(:uploads AS json))
                AS upload(operator_id uuid, driver_id uuid, pings json),
            json_to_recordset(upload.pings) AS ping(
                vehicle_id uuid, ts timestamptz, lat float8, lng float8,
                speed_kmh float8, heading_deg float8, accuracy_m float8
            )
        WHERE ts <= :latest_ts AND (lat, lng) <> (0, 0) AND (operator_id, vehicle_id) IN (
            SELECT operator_id, id FROM vehicles WHERE id = ANY(CAST(:vehicle_ids AS uuid[]))
        )
    ),
    history AS (
        INSERT INTO pings (
            operator_id, vehicle_id, captured_at, driver_id, source,
            lat, lng, speed_kmh, heading_deg, accuracy_m, is_unverified
        )
        SELECT operator_id, vehicle_id, ts, driver_id, source,
            lat, lng, speed_kmh, heading_deg, accuracy_m, is_unverified
        FROM batch
        ORDER BY vehicle_id, ts
        ON CONFLICT DO NOTHING
    ),
    moves AS (
        INSERT INTO vehicle_positions (
            operator_id, id, captured_at, driver_id, source, lat, lng, speed_kmh, heading_deg
        )
        SELECT DISTINCT ON (vehicle_id)
            operator_id, vehicle_id, ts, driver_id, source, lat, lng, speed_kmh, heading_deg
        FROM batch
        WHERE NOT is_unverified AND coalesce(accuracy_m, 0) <= :max_error_m
        ORDER BY vehicle_id, ts DESC
        ON CONFLICT (id) DO UPDATE SET
            captured_at = excluded.captured_at, driver_id = excluded.driver_id,
            source = excluded.source, lat = excluded.lat, lng = excluded.lng,
            speed_kmh = excluded.speed_kmh, heading_deg = excluded.heading_deg
        WHERE vehicle_positions.captured_at < excluded.captured_at
        RETURNING operator_id
    )
    SELECT ARRAY(SELECT DISTINCT operator_id FROM moves), array_to_json(ARRAY(
        SELECT json_build_array(driver_id, vehicle_id, (
            SELECT status FROM vehicles WHERE id = vehicle_id
        ))
        FROM uses
        WHERE is_current
        ORDER BY position
    ))
""")


def insert_pings(
    connection: Connection, uploads: list[PingUpload], *, now: datetime
) -> list[PingOutcome]:
    """Store each ping once, and return the outcome of each upload.

    A ping that is future-dated, at 0,0 or for another operator's vehicle is skipped.
    """
    pings = [ping for upload in uploads for ping in upload.pings]
    moved_operator_ids, current_uses = connection.execute(
        STORE_PINGS,
        {
            "uploads": UPLOAD_LIST_ADAPTER.dump_json(uploads).decode(),
            "driver_ids": [upload.driver_id for upload in uploads if upload.driver_id],
            "vehicle_ids": list({ping.vehicle_id for ping in pings}),
            "earliest_ts": min((ping.ts for ping in pings), default=now),
            "latest_ts": now + MAX_CLOCK_SKEW,
            "max_error_m": MAX_POSITION_ERROR_M,
        },
    ).one()
    vehicles_by_driver = defaultdict(list)
    for driver_id, vehicle_id, status in current_uses:
        vehicles_by_driver[driver_id].append(VehicleState(id=vehicle_id, status=status))
    return [
        PingOutcome(
            operator_id=upload.operator_id,
            has_moved=upload.operator_id in moved_operator_ids,
            shift_vehicles=vehicles_by_driver[str(upload.driver_id)],
        )
        for upload in uploads
    ]


def store_pings(context: Context, pings: Sequence[Ping], *, source: PingSource) -> bool:
    """Store `pings` in the context's transaction, and return whether a latest position changed.

    Phone pings are those of `context.user`. When a position changed, call `announce_positions`
    after the commit.
    """
    if not pings:
        return False
    driver_id = context.user.id if source is PingSource.PHONE else None
    upload = PingUpload(context.operator.id, driver_id, list(pings))
    [outcome] = insert_pings(context.session.connection(), [upload], now=context.now)
    return outcome.has_moved


def verify_early_pings(context: Context) -> None:
    """Apply the pings of `context.user` that arrived before their shift start or vehicle swap."""
    rows = context.session.execute(
        delete(PINGS)
        .where(PINGS.c.driver_id == context.user.id, PINGS.c.is_unverified)
        .returning(PINGS, PINGS.c.captured_at.label("ts"))
    )
    pings = PING_LIST_ADAPTER.validate_python(rows.all(), from_attributes=True)
    if store_pings(context, pings, source=PingSource.PHONE):
        queue_change(context, "positions")
