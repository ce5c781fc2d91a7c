from datetime import date

import pytest


@pytest.fixture
def vehicle(fleet):
    fleet.update_row(fleet.rigid, next_service_km=100_500, next_service_date=date(2026, 3, 20))
    return fleet.rigid
