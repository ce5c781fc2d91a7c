from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "haulbook:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    config = build_alembic_config()
    config.attributes["engine"] = engine
    command.upgrade(config, "head")
