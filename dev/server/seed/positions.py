"""Positions for the demo fleet: on the road during a shift, and otherwise in the depot's yard."""

import logging
import time
from datetime import datetime, timedelta
from random import Random
from threading import Thread

from sqlalchemy import select

from dev.server.seed.demo import DEPOT_LAT, DEPOT_LNG, Demo
from dev.server.seed.roads import HIGHWAYS, METRO_ROADS, get_road_position
from haulbook.core.context import Context, open_operator_context, open_transaction
from haulbook.core.resources import Resources
from haulbook.tracking.announcements import announce_positions
from haulbook.tracking.models import PingSource
from haulbook.tracking.queries import list_live_vehicles
from haulbook.tracking.schemas import LiveVehicle, Ping
from haulbook.tracking.service import store_pings
from haulbook.users.models import User

logger = logging.getLogger(__name__)

DEMO_MANAGER_EMAIL = "manager@example.com"
STALE_DRIVER_NAME = "Harpreet Singh"
STALE_PING_AGE = timedelta(minutes=26)
REFRESH_INTERVAL_SECONDS = 30
YARD_ROW_LENGTH = 6
YARD_BAY_DEGREES = 0.0004


def seed_positions(demo: Demo) -> None:
    with open_operator_context(demo.resources, demo.operator_id, now=demo.now) as context:
        _ping_fleet(context)


def start_position_feed(resources: Resources) -> None:
    """Stand in for the demo drivers' phones for as long as this process runs."""
    Thread(target=_run_position_feed, args=[resources], daemon=True).start()


def refresh_positions(resources: Resources) -> None:
    with open_transaction(resources) as transaction:
        manager = transaction.session.scalar(select(User).where(User.email == DEMO_MANAGER_EMAIL))
        if manager is None:
            return
        operator_id = manager.operator_id
        _ping_fleet(transaction.bind_operator(manager.operator))
    announce_positions(resources, operator_id)


def _run_position_feed(resources: Resources) -> None:
    while True:
        try:
            refresh_positions(resources)
        except Exception:
            logger.exception("Refreshing the demo positions failed")
        time.sleep(REFRESH_INTERVAL_SECONDS)


def _ping_fleet(context: Context) -> None:
    parked_pings = []
    for item in list_live_vehicles(context):
        if item.driver is None:
            parked_pings.append(_build_yard_ping(item, len(parked_pings), context.now))
            continue
        driver_context = context.bind_user(context.session.get_one(User, item.driver.id))
        store_pings(driver_context, [_build_road_ping(item, context.now)], source=PingSource.PHONE)
    store_pings(context, parked_pings, source=PingSource.TELEMATICS)


def _build_yard_ping(item: LiveVehicle, bay_index: int, now: datetime) -> Ping:
    row_index, column_index = divmod(bay_index, YARD_ROW_LENGTH)
    return Ping(
        vehicle_id=item.vehicle.id,
        ts=now,
        lat=DEPOT_LAT - row_index * YARD_BAY_DEGREES,
        lng=DEPOT_LNG + column_index * YARD_BAY_DEGREES,
        speed_kmh=0,
    )


def _build_road_ping(item: LiveVehicle, now: datetime) -> Ping:
    random = Random(item.vehicle.rego)
    road = random.choice(HIGHWAYS if item.trailer_regos else METRO_ROADS)
    speed_kmh = random.randint(88, 100) if item.trailer_regos else random.randint(55, 85)
    is_stale = item.driver is not None and item.driver.name == STALE_DRIVER_NAME
    ts = now - (STALE_PING_AGE if is_stale else timedelta(seconds=random.randint(1, 25)))
    lat, lng, heading_deg = get_road_position(road, speed_kmh * ts.timestamp() / 3600)
    if item.fatigue is None or item.fatigue.activity != "drive":
        speed_kmh = 0
        if item.position:
            lat, lng = item.position.lat, item.position.lng
    return Ping(
        vehicle_id=item.vehicle.id,
        ts=ts,
        lat=lat,
        lng=lng,
        speed_kmh=speed_kmh,
        heading_deg=heading_deg if speed_kmh else None,
    )
