from datetime import timedelta

from sqlalchemy import Date, DateTime, func, select, update

from haulbook.core.models import load_metadata
from haulbook.erasure.tasks import erase_deleted_users
from tests.builders.fleet import PASSWORD


def request_deletion(client, password=PASSWORD):
    return client.post("/me/deletion", json={"currentPassword": password})


def delete_and_erase(client):
    response = request_deletion(client)
    assert response.status_code == 204, response.text
    erase_deleted_users(client.resources)


def count_rows(resources, *table_names):
    """Return the row count of each named table."""
    tables = load_metadata().tables
    with resources.engine.connect() as connection:
        return [
            connection.scalar(select(func.count()).select_from(tables[name]))
            for name in table_names
        ]


def backdate_rows(resources, *, days):
    """Move every stored date back. Advancing the clock would not move PostgreSQL's own."""
    with resources.engine.begin() as connection:
        for table in load_metadata().sorted_tables:
            values = {
                column: column - timedelta(days=days)
                for column in table.columns
                if isinstance(column.type, Date | DateTime)
            }
            # Allocations follow their shift, and the test clients must stay signed in.
            if not values or table.name in ("allocations", "sign_ins"):
                continue
            connection.exec_driver_sql(f"ALTER TABLE {table.name} DISABLE TRIGGER USER")
            connection.execute(update(table).values(values))
            connection.exec_driver_sql(f"ALTER TABLE {table.name} ENABLE TRIGGER USER")
