import shutil
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, exists, select, text

from dev.server.settings import get_data_directory, get_database_name
from haulbook.core.connections import check_database, create_database_engine
from haulbook.core.resources import Resources
from haulbook.operators.models import Operator


def create_database(resources: Resources) -> None:
    name = get_database_name(resources.settings.database_url)
    with _connect_to_cluster(resources) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            connection.execute(
                text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
            )


def delete_database(resources: Resources) -> None:
    database_url = resources.settings.database_url
    resources.engine.dispose()
    with _connect_to_cluster(resources) as connection:
        name = get_database_name(database_url)
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))
    shutil.rmtree(get_data_directory(database_url), ignore_errors=True)


def has_operators(resources: Resources) -> bool:
    with resources.engine.connect() as connection:
        return bool(connection.scalar(select(exists(Operator))))


@contextmanager
def _connect_to_cluster(resources: Resources) -> Iterator[Connection]:
    url = resources.engine.url.set(database="postgres")
    engine = create_database_engine(url.render_as_string(hide_password=False))
    check_database(engine)
    with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        yield connection
    engine.dispose()
