from decimal import Decimal

import pytest

from tests.builders.api import get_error, get_json, post_json
from tests.builders.pay import build_rate


def test_update_changes_the_listed_rate(admin_client, default_rate_id):
    admin_client.put(f"/pay-rates/{default_rate_id}", json=build_rate(hourly="41.255"))

    [rate] = get_json(admin_client, "/pay-rates")["items"]

    assert Decimal(rate["hourly"]) == Decimal("41.255")


def test_second_default_for_one_date_is_refused(admin_client, default_rate_id):
    response = admin_client.post("/pay-rates", json=build_rate(hourly=45))

    assert get_error(response) == (409, "pay_rate_date_taken")


@pytest.mark.parametrize(
    "terms", [{"hourly": -1}, {"hourly": 0, "perKm": 0}, {"overtimeMultiplier": 0.5}]
)
def test_rate_that_underpays_is_refused(terms, admin_client):
    response = admin_client.post("/pay-rates", json=build_rate(**terms))

    assert get_error(response) == (422, "validation_failed")


def test_new_rate_is_audited(fleet, admin_client):
    post_json(admin_client, "/pay-rates", build_rate(driverId=str(fleet.driver.id)))

    entries = get_json(admin_client, "/audit/entries")["items"]

    assert ("pay_rate.added", "Mia Nguyen") in [
        (entry["action"], entry["subjectLabel"]) for entry in entries
    ]
