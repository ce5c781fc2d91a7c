from alembic import context

from haulbook.core.connections import create_database_engine
from haulbook.core.models import load_metadata
from haulbook.settings import DatabaseSettings

# `upgrade_database` passes an engine; the `alembic` command does not.
engine = context.config.attributes.get("engine") or create_database_engine(
    DatabaseSettings().database_url
)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
