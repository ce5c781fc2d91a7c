from dataclasses import replace

from sqlalchemy import select

from haulbook.auth.models import SignIn
from haulbook.core.connections import create_database_engine
from haulbook.worker import SCHEDULED_JOBS, create_worker


def test_beat_schedules_every_job(resources):
    worker = create_worker(resources)

    scheduled_tasks = {entry["task"] for entry in worker.conf.beat_schedule.values()}

    assert scheduled_tasks == {job.function.__name__ for job in SCHEDULED_JOBS}


def test_only_expired_sign_ins_are_deleted(resources, clock, fleet, create_client):
    create_client(fleet.driver)
    clock.advance(days=61)
    current_client = create_client(fleet.driver)

    create_worker(resources).tasks["delete_expired_sign_ins"].apply(throw=True)

    with resources.engine.connect() as connection:
        assert connection.scalars(select(SignIn.id)).all() == [current_client.sign_in_id]


def test_failed_job_is_logged_by_name_without_its_error_text(resources, tmp_path, caplog):
    engine = create_database_engine(f"postgresql:///haulbook?host={tmp_path}")

    create_worker(replace(resources, engine=engine)).tasks["delete_expired_sign_ins"].apply()

    assert caplog.messages == ["Job delete_expired_sign_ins failed"]
