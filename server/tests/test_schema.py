import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from haulbook.core.models import load_metadata
from haulbook.migrations.runner import build_alembic_config
from tests.builders.defects import repair_defect, report_defect
from tests.builders.shifts import sign_pre_trips


def test_migrations_have_one_head():
    assert len(ScriptDirectory.from_config(build_alembic_config()).get_heads()) == 1


def test_migrations_match_models(resources):
    with resources.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []


def test_foreign_keys_between_tenant_tables_include_the_operator():
    unscoped_keys = [
        key.name
        for table in load_metadata().tables.values()
        for key in table.foreign_key_constraints
        if "operator_id" in key.referred_table.columns and "operator_id" not in key.column_keys
    ]

    assert unscoped_keys == []


def test_row_cannot_refer_to_another_operators_row(fleet, other_fleet, driver_client):
    report_defect(driver_client, fleet.rigid)
    statement = text("UPDATE defects SET vehicle_id = :id").bindparams(id=other_fleet.rigid.id)

    with pytest.raises(IntegrityError, match="foreign key"), fleet.resources.engine.begin() as sql:
        sql.execute(statement)


@pytest.mark.parametrize("table", ["inspections", "defect_events", "audit_entries"])
@pytest.mark.parametrize(
    "statement", ["UPDATE {} SET retain_until = now()", "DELETE FROM {}", "TRUNCATE {} CASCADE"]
)
def test_signed_records_cannot_be_altered_by_sql(table, statement, fleet, create_client, clock):
    # The trigger compares retain_until with PostgreSQL's clock.
    clock.now = clock.now.replace(year=2099)
    client = create_client(fleet.driver)
    sign_pre_trips(client, fleet, fleet.rigid)
    repair_defect(fleet, report_defect(client, fleet.rigid))

    with pytest.raises(IntegrityError, match="immutable"), fleet.resources.engine.begin() as sql:
        sql.execute(text(statement.format(table)))


def test_inspection_can_be_deleted_after_its_retention_period(fleet, create_client, clock):
    clock.now = clock.now.replace(year=2020)
    sign_pre_trips(create_client(fleet.driver), fleet, fleet.rigid)

    with fleet.resources.engine.begin() as connection:
        row_count = connection.execute(text("DELETE FROM inspections")).rowcount

    assert row_count == 1
