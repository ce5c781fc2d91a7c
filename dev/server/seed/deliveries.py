"""Works a shift's stops as a phone would: arrival, then a POD or a failure."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.server.seed.delivery_photos import build_photo_reference, draw_pallet_photo
from dev.server.seed.demo import Demo, DemoDriver, DemoShift
from dev.server.seed.signatures import draw_signature
from haulbook.core.context import Context, open_user_context
from haulbook.deliveries import service
from haulbook.deliveries.schemas import LoadSheetCreate, PodCreate, StopArrival, StopFailure
from haulbook.runsheets.schemas import StopCreate
from haulbook.uploads.service import store_photo

RECEIVER_NAMES = ["Alan Reid", "Bec Turner", "Dev Patel", "Jo Marsh", "Kim Lee", "Nick Costa"]
# These name a driver and a seq. Both drivers always have a shift yesterday and today.
UNAVAILABLE_STOP = ("Sam Ricci", 1)
FAILED_STOP = ("Aisha Rahman", 1)
PHOTOGRAPHED_STOPS = {("Tom Walker", 1), ("Tom Walker", 2), ("Mia Nguyen", 1)}


def work_stops(
    demo: Demo, driver: DemoDriver, shift: DemoShift, stops: Sequence[StopCreate]
) -> None:
    random = Random(f"{driver.profile.name} {shift.day_offset}")
    with open_user_context(demo.resources, driver.id, now=demo.now) as context:
        for seq, stop in enumerate(stops, start=1):
            window_start = stop.window_start or shift.planned_start
            arrived_at = window_start + timedelta(minutes=random.randint(5, 30))
            if arrived_at > demo.now:
                return
            arrival = StopArrival(id=uuid4(), stop_id=stop.id, arrived_at=arrived_at)
            service.record_arrival(context, arrival)
            completed_at = arrived_at + timedelta(minutes=random.randint(9, 22))
            if completed_at > demo.now:
                return
            _complete_stop(replace(context, now=completed_at), stop, (driver.profile.name, seq))


def _complete_stop(context: Context, stop: StopCreate, key: tuple[str, int]) -> None:
    if key == FAILED_STOP:
        reason = "Refused by the receiver: the order was cancelled"
        failure = StopFailure(id=uuid4(), stop_id=stop.id, failed_at=context.now, reason=reason)
        service.record_failure(context, failure)
        return

    is_unavailable = key == UNAVAILABLE_STOP
    photo = draw_pallet_photo(is_door_open=not is_unavailable)
    has_photo = is_unavailable or key in PHOTOGRAPHED_STOPS
    if key in PHOTOGRAPHED_STOPS:
        _capture_load_sheet(context, stop, photo)
    name = Random(stop.site_name).choice(RECEIVER_NAMES)
    proof = PodCreate(
        id=uuid4(),
        stop_id=stop.id,
        captured_at=context.now,
        receiver_name=None if is_unavailable else name,
        signature=None if is_unavailable else draw_signature(name, signed_at=context.now),
        unavailable_reason="Nobody on site. Left at the roller door." if is_unavailable else None,
        photos=[build_photo_reference(photo)] if has_photo else [],
        lat=stop.lat,
        lng=stop.lng,
    )
    service.record_pod(context, proof)
    for reference in proof.photos:
        store_photo(context, reference.id, photo)


def _capture_load_sheet(context: Context, stop: StopCreate, photo: bytes) -> None:
    reference = build_photo_reference(photo)
    capture = LoadSheetCreate(
        id=uuid4(),
        stop_id=stop.id,
        captured_at=context.now,
        consignment_no=stop.consignment_no,
        items=stop.items,
        weight_kg=stop.weight_kg,
        photos=[reference],
    )
    service.record_load_sheet(context, capture)
    store_photo(context, reference.id, photo)
