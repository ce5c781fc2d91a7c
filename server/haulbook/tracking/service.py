"""Stores pings. The SQL is written out and built once, because every truck runs it each minute."""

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

PING_LIST_ADAPTER = TypeAdapter(list[Ping])
VEHICLE_LIST_ADAPTER = TypeAdapter(list[VehicleState])

# One statement, so that it is atomic without a transaction and takes one round trip.
# Both inserts are ordered, so that concurrent batches take their row locks in the same order.
STORE_PINGS = text("""
    WITH uses AS MATERIALIZED (
        SELECT vehicle_id, position, status = 'active' AND ended_at IS NULL AS is_current,
            tstzrange(vehicle_uses.started_at, ended_at, '[]') AS period
        FROM shifts JOIN vehicle_uses ON shift_id = shifts.id
        WHERE driver_id = :driver_id AND (status = 'active' OR closed_at >= :earliest_ts)
    ),
    batch AS (
        SELECT ping.*, :source = 'phone' AND NOT EXISTS (
            SELECT FROM uses WHERE uses.vehicle_id = ping.vehicle_id AND period @> ts
        ) AS is_unverified
        FROM json_to_recordset(CAST(:pings AS json)) AS ping(
            vehicle_id uuid, ts timestamptz, lat float8, lng float8,
            speed_kmh float8, heading_deg float8, accuracy_m float8
        )
        WHERE ts <= :latest_ts AND (lat, lng) <> (0, 0) AND vehicle_id IN (
            SELECT id FROM vehicles WHERE id = ANY(:vehicle_ids) AND operator_id = :operator_id
        )
    ),
    history AS (
        INSERT INTO pings (
            operator_id, vehicle_id, captured_at, driver_id, source,
            lat, lng, speed_kmh, heading_deg, accuracy_m, is_unverified
        )
        SELECT :operator_id, vehicle_id, ts, :driver_id, :source,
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
            :operator_id, vehicle_id, ts, :driver_id, :source, lat, lng, speed_kmh, heading_deg
        FROM batch
        WHERE NOT is_unverified AND coalesce(accuracy_m, 0) <= :max_error_m
        ORDER BY vehicle_id, ts DESC
        ON CONFLICT (id) DO UPDATE SET
            captured_at = excluded.captured_at, driver_id = excluded.driver_id,
            source = excluded.source, lat = excluded.lat, lng = excluded.lng,
            speed_kmh = excluded.speed_kmh, heading_deg = excluded.heading_deg
        WHERE vehicle_positions.captured_at < excluded.captured_at
        RETURNING id
    )
    SELECT EXISTS (SELECT FROM moves), CAST(array_to_json(ARRAY(
        SELECT json_build_object('id', id, 'status', status)
        FROM uses JOIN vehicles ON vehicles.id = vehicle_id
        WHERE is_current
        ORDER BY position
    )) AS text)
""")


@dataclass(frozen=True)
class PingOutcome:
    # When true, call `announce_positions` after the commit.
    has_moved: bool
    shift_vehicles: list[VehicleState]


def insert_pings(
    connection: Connection,
    pings: Sequence[Ping],
    *,
    operator_id: UUID,
    driver_id: UUID | None,
    now: datetime,
) -> PingOutcome:
    """Store `pings` once each. They are telematics pings when `driver_id` is None.

    A ping that is future-dated, at 0,0 or for another operator's vehicle is skipped.
    """
    has_moved, vehicles_json = connection.execute(
        STORE_PINGS,
        {
            "operator_id": operator_id,
            "driver_id": driver_id,
            "source": (PingSource.PHONE if driver_id else PingSource.TELEMATICS).value,
            "pings": PING_LIST_ADAPTER.dump_json(list(pings)).decode(),
            "vehicle_ids": list({ping.vehicle_id for ping in pings}),
            "earliest_ts": min((ping.ts for ping in pings), default=now),
            "latest_ts": now + MAX_CLOCK_SKEW,
            "max_error_m": MAX_POSITION_ERROR_M,
        },
    ).one()
    return PingOutcome(has_moved, VEHICLE_LIST_ADAPTER.validate_json(vehicles_json))


def store_pings(context: Context, pings: Sequence[Ping], *, source: PingSource) -> bool:
    """Store `pings` in the context's transaction, and return `PingOutcome.has_moved`.

    Phone pings are those of `context.user`.
    """
    if not pings:
        return False
    return insert_pings(
        context.session.connection(),
        pings,
        operator_id=context.operator.id,
        driver_id=context.user.id if source is PingSource.PHONE else None,
        now=context.now,
    ).has_moved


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
