import json
import logging
from pathlib import Path
from typing import TypeVar

import click
import uvicorn
from pydantic import ValidationError
from pydantic_settings import SettingsError

from haulbook.api.middleware import RequestLogMiddleware
from haulbook.core.clock import get_system_time
from haulbook.core.connections import check_database, check_redis, create_database_engine
from haulbook.core.context import open_transaction
from haulbook.core.errors import ConfigurationError, DomainError
from haulbook.core.interpreter import configure_interpreter
from haulbook.core.logs import configure_logging
from haulbook.core.resources import Resources, create_resources
from haulbook.core.schemas import build_validation_error
from haulbook.mail.sender import check_smtp_settings
from haulbook.main import create_api, create_app
from haulbook.migrations.revisions import check_schema
from haulbook.migrations.runner import upgrade_database
from haulbook.operators import service as operators
from haulbook.operators.schemas import OperatorCreate
from haulbook.settings import DatabaseSettings, Settings
from haulbook.users.models import Role
from haulbook.users.schemas import UserCreate
from haulbook.users.service import create_user, invite_user
from haulbook.worker import run_worker

logger = logging.getLogger(__name__)

MAX_SOCKET_MESSAGE_BYTES = 4_096

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


class CommandGroup(click.Group):
    """Reports an expected failure as one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except (ConfigurationError, DomainError) as error:
            raise click.ClickException(str(error)) from error


@click.group(cls=CommandGroup)
def cli() -> None:
    """Run and administer the Haulbook server. Settings come from the environment."""


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    engine = create_database_engine(_load_settings(DatabaseSettings).database_url)
    check_database(engine)
    upgrade_database(engine)
    engine.dispose()
    click.echo("The database is up to date.")


@cli.command("create-operator")
@click.option("--name", required=True, help="The operator's trading name.")
@click.option("--timezone", default="Australia/Sydney", show_default=True)
@click.option("--office-phone")
@click.option("--admin-name", required=True)
@click.option("--admin-email", required=True)
def create_operator(
    name: str, timezone: str, office_phone: str | None, admin_name: str, admin_email: str
) -> None:
    """Create an operator and its first admin, whose one-time password the worker e-mails."""
    try:
        operator_details = OperatorCreate(name=name, timezone=timezone, office_phone=office_phone)
        admin_details = UserCreate(role=Role.ADMIN, name=admin_name, email=admin_email)
    except ValidationError as error:
        raise click.UsageError(build_validation_error(error.errors()).detail) from error
    with open_transaction(_connect_resources()) as transaction:
        context = transaction.bind_operator(
            operators.create_operator(transaction, operator_details)
        )
        password = invite_user(context, create_user(context, admin_details))
    click.echo(f"Created {operator_details.name} with admin {admin_details.email}.")
    click.echo("The worker e-mails the admin this password, which is replaced at first sign-in.")
    click.echo(f"One-time password: {password}")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
def serve_api(host: str, port: int) -> None:
    """Run one API process. Put a TLS-terminating proxy in front of it."""
    resources = _connect_resources()
    configure_logging(resources.settings.log_level)
    logger.info("Starting the API on %s:%d", host, port)
    app = RequestLogMiddleware(create_app(resources))
    configure_interpreter()
    uvicorn.run(
        app,
        host=host,
        port=port,
        forwarded_allow_ips=[str(network) for network in resources.settings.trusted_proxies],
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Events are a few words long, and compression would keep buffers for every socket.
        ws_per_message_deflate=False,
        # Uvicorn's own access log includes query strings.
        access_log=False,
        log_config=None,
    )


@cli.command("worker")
@click.option("--beat/--no-beat", default=True, help="Run beat in exactly one worker.")
@click.option("--schedule-file", type=Path, default="celerybeat-schedule", show_default=True)
def start_worker(beat: bool, schedule_file: Path) -> None:
    """Run background and scheduled jobs."""
    resources = _connect_resources()
    check_smtp_settings(resources.settings)
    configure_logging(resources.settings.log_level)
    logger.info("Starting the worker")
    run_worker(resources, schedule_path=schedule_file if beat else None)


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no settings and no database."""
    click.echo(json.dumps(create_api().openapi(), indent=2))


def _load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors()]
        raise ConfigurationError(f"Invalid settings. {'; '.join(problems)}") from error
    except SettingsError as error:
        raise ConfigurationError(f"Invalid settings. A list must be JSON: {error}") from error


def _connect_resources() -> Resources:
    click_context = click.get_current_context()
    # A program that calls `cli` can pass its own clock as `obj`.
    clock = click_context.obj or get_system_time
    resources = create_resources(_load_settings(Settings), clock=clock)
    click_context.call_on_close(resources.close)
    check_database(resources.engine)
    check_schema(resources.engine)
    check_redis(resources.redis)
    return resources
