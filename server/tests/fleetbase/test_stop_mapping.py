import pytest

from haulbook.fleetbase.schemas import Order
from haulbook.fleetbase.stop_mapping import build_stop_input
from tests.builders.fleetbase import (
    FleetbaseMock,
    build_entity,
    build_payload,
    build_place,
    build_waypoint,
)
from tests.builders.time import NOW, format_time


def build_stops(*, order_fields=None, **payload):
    order_json = FleetbaseMock().add_order(payload=build_payload(**payload), **order_fields or {})
    order = Order.model_validate(order_json)
    return [build_stop_input(order, place) for place in order.places]


def test_waypoints_come_before_the_dropoff():
    stops = build_stops(waypoints=[build_waypoint("place_a")])

    assert [stop.site_name for stop in stops] == ["place_a", "Hume Produce Markets"]


def test_coordinates_are_longitude_first():
    [stop] = build_stops()

    assert (stop.lat, stop.lng) == (-34.77, 149.71)


def test_place_at_zero_coordinates_has_no_position():
    [stop] = build_stops(dropoff=build_place(location={"type": "Point", "coordinates": [0, 0]}))

    assert stop.lat is None


@pytest.mark.parametrize(
    ("unit", "expected_kg"), [("kg", 10), ("g", 0.01), ("lb", 4.536), ("oz", 0.283), (None, None)]
)
def test_weight_is_converted_to_kg(unit, expected_kg):
    [stop] = build_stops(entities=[build_entity(weight_unit=unit)])

    assert stop.weight_kg == expected_kg


def test_entities_go_to_their_destination():
    entities = [build_entity(name="Drum", destination="place_a"), build_entity(), build_entity()]

    stops = build_stops(waypoints=[build_waypoint("place_a")], entities=entities)

    assert [stop.items for stop in stops] == ["Drum", "2 x Pallet"]


def test_order_window_applies_only_to_the_last_stop():
    window = {"time_window_start": format_time()}

    stops = build_stops(waypoints=[build_waypoint("place_a")], order_fields=window)

    assert [stop.window_start for stop in stops] == [None, NOW]


@pytest.mark.parametrize(
    ("window_end", "expected"), [(format_time(), NOW), ("1970-01-01T09:00:00.000000Z", None)]
)
def test_waypoint_window_is_used_when_it_has_a_date(window_end, expected):
    stops = build_stops(waypoints=[build_waypoint("place_a", time_window_end=window_end)])

    assert stops[0].window_end == expected
