"""Development entry point: `server/.venv/bin/python -m dev.server <command>`."""

import os
from dataclasses import replace
from datetime import UTC, datetime

import click
import uvicorn

from dev.server.clock import AdjustableClock
from dev.server.controls import create_controls_router
from dev.server.database import create_database, delete_database, has_operators
from dev.server.mailbox import Mailbox
from dev.server.sample_routes import SampleRouteProvider
from dev.server.seed import DEMO_LOGINS, seed_demo
from dev.server.seed.positions import start_position_feed
from dev.server.settings import get_data_directory, load_settings
from dev.server.users import DEMO_PASSWORD
from haulbook.cli import MAX_SOCKET_MESSAGE_BYTES, CommandGroup
from haulbook.cli import cli as haulbook_cli
from haulbook.core.clock import Clock, get_system_time
from haulbook.core.connections import check_database, check_redis
from haulbook.core.context import open_transaction
from haulbook.core.resources import Resources, create_resources
from haulbook.mail.alerts import claim_critical_alerts
from haulbook.mail.sender import SmtpSender, check_smtp_settings
from haulbook.main import create_app
from haulbook.migrations.runner import upgrade_database
from haulbook.worker import run_worker

INSTANT_TYPE = click.DateTime(["%Y-%m-%dT%H:%M:%S%z", "%Y-%m-%dT%H:%M:%S.%f%z"])


@click.group(cls=CommandGroup)
def cli() -> None:
    """Run the Haulbook server with development settings."""


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Delete the database and its files first.")
@click.option("--seed/--no-seed", default=True, help="Add the demo fleet to an empty database.")
@click.option(
    "--now",
    type=INSTANT_TYPE,
    help="Date the demo fleet relative to this instant instead of the present.",
)
def prepare_database(reset: bool, seed: bool, now: datetime | None) -> None:
    """Create, migrate and seed the database."""
    resources = _create_resources(get_system_time)
    check_redis(resources.redis)
    if reset:
        delete_database(resources)
    create_database(resources)
    upgrade_database(resources.engine)
    if not seed:
        return
    if not has_operators(resources):
        click.echo("Seeding the demo fleet...")
        now = (now or resources.clock()).astimezone(UTC)
        try:
            seed_demo(resources, now=now)
            # The demo fleet's alerts are history, so nobody is e-mailed about them.
            with open_transaction(resources, now=now) as transaction:
                claim_critical_alerts(transaction)
        except BaseException:
            # The next run would take a partial fleet for a complete one.
            delete_database(resources)
            raise
    click.echo(f"Demo logins (password {DEMO_PASSWORD}):")
    for email, description in DEMO_LOGINS.items():
        click.echo(f"  {email:<24}{description}")


@cli.command("api")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--test-controls", is_flag=True, help="Add the unauthenticated /test/ routes.")
def serve_api(host: str, port: int, test_controls: bool) -> None:
    """Run the API."""
    clock = AdjustableClock()
    resources = _connect_resources(clock)
    if test_controls:
        mailbox = Mailbox()
        app = create_app(replace(resources, mail_sender=mailbox))
        app.include_router(create_controls_router(clock, mailbox))
    else:
        app = create_app(resources)
        start_position_feed(resources)
    uvicorn.run(
        app, host=host, port=port, log_level="warning", ws_max_size=MAX_SOCKET_MESSAGE_BYTES
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the Celery worker with beat."""
    resources = _connect_resources(get_system_time)
    data_directory = get_data_directory(resources.settings.database_url)
    data_directory.mkdir(parents=True, exist_ok=True)
    run_worker(resources, schedule_path=data_directory / "beat-schedule")


@cli.command("haulbook", context_settings={"allow_interspersed_args": False})
@click.option("--now", type=INSTANT_TYPE, required=True, help="The instant that it runs at.")
@click.argument("arguments", nargs=-1)
def run_haulbook(now: datetime, arguments: tuple[str, ...]) -> None:
    """Run a command of the shipped `haulbook` on the development database."""
    settings = load_settings()
    os.environ |= {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_URL": settings.storage_url,
    }
    haulbook_cli(arguments, prog_name="haulbook", obj=lambda: now.astimezone(UTC))


def _create_resources(clock: Clock) -> Resources:
    settings = load_settings()
    if settings.smtp_host:
        check_smtp_settings(settings)
    mail_sender = SmtpSender(settings) if settings.smtp_host else Mailbox()
    route_provider = None if settings.valhalla_url else SampleRouteProvider()
    resources = create_resources(
        settings, clock=clock, mail_sender=mail_sender, route_provider=route_provider
    )
    click.get_current_context().call_on_close(resources.close)
    return resources


def _connect_resources(clock: Clock) -> Resources:
    resources = _create_resources(clock)
    check_database(resources.engine)
    check_redis(resources.redis)
    return resources


if __name__ == "__main__":
    cli()
