import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from threading import Lock

from celery import Celery

from haulbook.auth.tasks import delete_expired_sign_ins
from haulbook.compliance.tasks import scan_compliance
from haulbook.core.resources import Resources
from haulbook.defects.tasks import reopen_overdue_deferrals
from haulbook.erasure.tasks import erase_deleted_users
from haulbook.evidence.tasks import build_pending_exports
from haulbook.fatigue_status.tasks import scan_fatigue
from haulbook.fleetbase.tasks import poll_fleetbase
from haulbook.integrations.tasks import deliver_outbound_events
from haulbook.mail.tasks import send_pending_mail
from haulbook.readiness.tasks import cache_period_counts
from haulbook.retention.tasks import delete_expired_records
from haulbook.tracking.tasks import delete_old_pings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ScheduledJob:
    """An idempotent function that beat runs every `interval`."""

    function: Callable[[Resources], None]
    interval: timedelta


SCHEDULED_JOBS = [
    ScheduledJob(scan_fatigue, interval=timedelta(seconds=20)),
    ScheduledJob(reopen_overdue_deferrals, interval=timedelta(minutes=15)),
    ScheduledJob(scan_compliance, interval=timedelta(minutes=15)),
    ScheduledJob(send_pending_mail, interval=timedelta(seconds=10)),
    ScheduledJob(delete_old_pings, interval=timedelta(hours=1)),
    ScheduledJob(build_pending_exports, interval=timedelta(seconds=5)),
    ScheduledJob(deliver_outbound_events, interval=timedelta(seconds=10)),
    ScheduledJob(erase_deleted_users, interval=timedelta(minutes=1)),
    ScheduledJob(poll_fleetbase, interval=timedelta(minutes=1)),
    ScheduledJob(delete_expired_records, interval=timedelta(hours=6)),
    ScheduledJob(delete_expired_sign_ins, interval=timedelta(hours=1)),
    ScheduledJob(cache_period_counts, interval=timedelta(minutes=5)),
]


def create_worker(resources: Resources) -> Celery:
    settings = resources.settings
    worker = Celery("haulbook", broker=settings.redis_url, set_as_current=False)
    worker.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:"},
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    for job in SCHEDULED_JOBS:
        _register_job(worker, resources, job)
    return worker


def run_worker(resources: Resources, *, schedule_path: Path | None) -> None:
    """Run until interrupted. With `schedule_path`, also run beat and keep its state there."""
    # The jobs wait on I/O, and threads can share the connection pools that a fork would corrupt.
    arguments = ["--quiet", "worker", "--pool=threads", "--loglevel=WARNING"]
    # One thread per job and one to discard repeats, so that a slow job delays no other.
    arguments.append(f"--concurrency={len(SCHEDULED_JOBS) + 1}")
    if schedule_path:
        arguments += ["--beat", f"--schedule={schedule_path}"]
    create_worker(resources).worker_main(arguments)


def _register_job(worker: Celery, resources: Resources, job: ScheduledJob) -> None:
    name = job.function.__name__
    lock = Lock()

    @worker.task(name=name, shared=False)
    def run_job() -> None:
        if not lock.acquire(blocking=False):
            return
        try:
            job.function(resources)
        except Exception:
            # Celery's own failure message includes the error's text, which may quote a row.
            logger.exception("Job %s failed", name)
        finally:
            lock.release()

    # Runs that queue up during an outage expire, since the next one does the same work.
    seconds = job.interval.total_seconds()
    worker.add_periodic_task(seconds, run_job.s(), name=name, expires=seconds)
