"""Data stored at the first release's migration opens at the latest one."""

import pytest
from alembic import command
from sqlalchemy import make_url, text

from haulbook.core.connections import create_database_engine
from haulbook.migrations.runner import build_alembic_config, upgrade_database
from tests.fixtures.resources import recreate_database

FIRST_RELEASE_REVISION = "6d41c09be2f7"

INSERT_SERVICE_RECORDS = text("""
    WITH operator AS (
        INSERT INTO operators (id, name, timezone, created_at)
        VALUES (gen_random_uuid(), 'Southern Freight', 'Australia/Sydney', now())
        RETURNING id
    ),
    vehicle AS (
        INSERT INTO vehicles (id, operator_id, rego, type, make, model, status, odometer_km)
        SELECT gen_random_uuid(), id, 'XB18RD', 'rigid', 'Isuzu', 'FVR', 'available', 99000
        FROM operator
        RETURNING id, operator_id
    )
    INSERT INTO service_records (
        id, operator_id, vehicle_id, date, recorded_at, recorded_by_name, cost,
        work, serviced_at, due_km, next_service_km
    )
    SELECT gen_random_uuid(), operator_id, id, current_date, now(), 'Grace Kelleher', 450, record.*
    FROM vehicle, (VALUES
        ('current', now(), NULL, 120000),
        ('back-dated and due', now() - interval '2 days', 100000, 120000),
        ('back-dated history', now() - interval '300 days', NULL, 80000),
        ('no next service', now(), NULL, NULL)
    ) AS record
""")


@pytest.fixture
def first_release_engine(settings):
    url = make_url(settings.database_url)
    database_url = url.set(database=f"{url.database}_upgrade").render_as_string(hide_password=False)
    recreate_database(database_url)
    engine = create_database_engine(database_url)
    config = build_alembic_config()
    config.attributes["engine"] = engine
    command.upgrade(config, FIRST_RELEASE_REVISION)
    yield engine
    engine.dispose()


def test_upgrade_marks_the_service_records_that_set_a_schedule(first_release_engine):
    with first_release_engine.begin() as connection:
        connection.execute(INSERT_SERVICE_RECORDS)

    upgrade_database(first_release_engine)

    with first_release_engine.connect() as connection:
        rows = connection.execute(text("SELECT work, has_set_schedule FROM service_records")).all()
    assert dict(rows) == {
        "current": True,
        "back-dated and due": True,
        "back-dated history": False,
        "no next service": False,
    }
