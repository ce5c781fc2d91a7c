from functools import cache

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine

from haulbook.core.errors import ConfigurationError
from haulbook.migrations.runner import build_alembic_config


def is_schema_current(connection: Connection) -> bool:
    return MigrationContext.configure(connection).get_current_revision() == _get_head_revision()


def check_schema(engine: Engine) -> None:
    with engine.connect() as connection:
        if not is_schema_current(connection):
            raise ConfigurationError(
                "The database is not at this release's migration. "
                "Run `haulbook migrate`, or correct DATABASE_URL."
            )


@cache
def _get_head_revision() -> str | None:
    return ScriptDirectory.from_config(build_alembic_config()).get_current_head()
