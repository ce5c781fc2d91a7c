from pathlib import Path
from unittest.mock import patch

import pytest

from haulbook.auth.service import revoke_user_sign_ins
from haulbook.core.models import RECORD_RETENTION
from haulbook.pay.models import PAY_RETENTION
from haulbook.retention.tasks import delete_expired_records
from tests.builders.api import get_json
from tests.builders.defects import repair_defect, report_defect
from tests.builders.diary import build_entry, change_activity, correct_diary
from tests.builders.evidence import build_export
from tests.builders.inspections import build_defect_answer, build_inspection, sign_inspections
from tests.builders.pay import add_rate, build_flag, record_work
from tests.builders.photos import build_photo_reference, upload_photo
from tests.builders.reports import submit_report
from tests.builders.retention import backdate_rows, count_rows, delete_and_erase
from tests.builders.runsheets import build_load_sheet, deliver_stop
from tests.builders.shifts import close_shift, start_shift
from tests.builders.sync import build_item, sync_items
from tests.builders.time import format_time

EXPIRED_DAYS = RECORD_RETENTION.days + 2
WORK_TABLES = [
    "alerts",
    "allocations",
    "audit_entries",
    "defect_events",
    "defects",
    "diary_entries",
    "evidence_exports",
    "inspections",
    "load_sheets",
    "photos",
    "pods",
    "receipts",
    "rejected_items",
    "reports",
    "run_sheets",
    "shifts",
    "stops",
    "vehicle_uses",
]


@pytest.fixture
def run_retention(resources, caplog):
    def run_retention(*, after_days, **options):
        backdate_rows(resources, days=after_days)
        caplog.clear()
        delete_expired_records(resources, **options)
        assert caplog.text == ""

    return run_retention


@pytest.fixture
def work_day(fleet, driver_client, manager_client, stop, clock):
    """Rows in each of WORK_TABLES."""
    shift = start_shift(driver_client, fleet, fleet.rigid, shiftId=stop["runSheetId"])
    change_activity(driver_client, "rest", format_time(hours=-1))
    repair_defect(fleet, report_defect(driver_client, fleet.trailer))
    clock.advance(hours=12)
    sync_items(driver_client, build_item("load_sheets", build_load_sheet(stop)))
    sync_items(driver_client, build_item("pods", build_load_sheet(stop)))
    deliver_stop(driver_client, stop, photos=[build_photo_reference()])
    submit_report_with_photo(driver_client, fleet)
    close_shift(driver_client, shift["id"])
    build_export(manager_client)


def submit_report_with_photo(driver_client, fleet):
    photo = build_photo_reference()
    submit_report(driver_client, fleet.rigid, photos=[photo])
    assert upload_photo(driver_client, photo).is_success
    return photo


def flag_pay_period(manager_client, fleet):
    record_work(fleet, 0, 6, 14)
    response = manager_client.post("/payroll/flags", json=build_flag(fleet))
    assert response.is_success, response.text


def list_files(fleet):
    directory = Path(fleet.resources.settings.storage_url, str(fleet.operator.id))
    return [path for path in directory.rglob("*") if path.is_file()]


def test_records_are_kept_until_three_years(work_day, resources, run_retention):
    row_counts = count_rows(resources, *WORK_TABLES)
    assert all(row_counts)

    run_retention(after_days=RECORD_RETENTION.days - 1)

    assert count_rows(resources, *WORK_TABLES) == row_counts


def test_records_are_deleted_after_three_years(work_day, resources, run_retention):
    run_retention(after_days=EXPIRED_DAYS)

    assert count_rows(resources, *WORK_TABLES) == [0] * len(WORK_TABLES)


def test_files_are_deleted_with_their_records(work_day, fleet, run_retention):
    assert list_files(fleet)

    run_retention(after_days=EXPIRED_DAYS)

    assert list_files(fleet) == []


def test_backlog_larger_than_a_batch_is_deleted(fleet, driver_client, resources, run_retention):
    for _ in range(5):
        submit_report(driver_client, fleet.rigid)

    run_retention(after_days=EXPIRED_DAYS, batch_size=2)

    assert count_rows(resources, "reports") == [0]


def test_file_is_deleted_by_the_next_run_after_a_failure(fleet, driver_client, resources):
    submit_report_with_photo(driver_client, fleet)
    backdate_rows(resources, days=EXPIRED_DAYS)
    with patch.object(resources.storage, "delete_file", side_effect=OSError):
        delete_expired_records(resources)
    assert list_files(fleet)

    delete_expired_records(resources)

    assert list_files(fleet) == []


def test_photo_of_a_retained_record_is_kept(fleet, driver_client, resources, run_retention):
    photo = submit_report_with_photo(driver_client, fleet)
    backdate_rows(resources, days=30)
    submit_report(driver_client, fleet.rigid, photos=[photo])

    run_retention(after_days=EXPIRED_DAYS - 30)

    assert count_rows(resources, "reports") == [1]
    assert driver_client.get(f"/uploads/{photo['id']}").is_success


def test_unresolved_defect_keeps_its_inspection(
    fleet, driver_client, manager_client, resources, run_retention
):
    answers = {"brakes": build_defect_answer("major"), "mirrors": build_defect_answer("minor")}
    [summary] = sign_inspections(driver_client, build_inspection(fleet, fleet.rigid, **answers))
    repair_defect(fleet, get_json(manager_client, "/defects")["items"][0]["id"])

    run_retention(after_days=EXPIRED_DAYS)

    assert count_rows(resources, "defects", "photos") == [1, 2]
    assert manager_client.get(f"/inspections/{summary['id']}").is_success


def test_defect_is_kept_while_its_repair_is_retained(
    fleet, driver_client, resources, run_retention
):
    defect_id = report_defect(driver_client, fleet.rigid)
    backdate_rows(resources, days=30)
    repair_defect(fleet, defect_id)

    run_retention(after_days=EXPIRED_DAYS - 30)

    assert count_rows(resources, "defects", "defect_events") == [1, 2]


def test_shift_is_kept_while_its_pod_is_retained(
    stop, driver_client, resources, clock, run_retention
):
    backdate_rows(resources, days=30)
    clock.advance(hours=4)
    deliver_stop(driver_client, stop)

    run_retention(after_days=EXPIRED_DAYS - 30)

    assert count_rows(resources, "shifts", "pods") == [1, 1]


@pytest.mark.parametrize(
    ("correction_age_days", "expected_count"), [(RECORD_RETENTION.days - 1, 2), (EXPIRED_DAYS, 0)]
)
def test_original_entry_expires_with_its_correction(
    correction_age_days, expected_count, driver_client, resources, run_retention
):
    original = change_activity(driver_client, "rest", format_time(hours=-2))
    backdate_rows(resources, days=5)
    correction = build_entry("rest", format_time(days=-5, hours=-3), correctsId=original["id"])
    assert correct_diary(driver_client, correction) == (200, None)

    run_retention(after_days=correction_age_days)

    assert count_rows(resources, "diary_entries") == [expected_count]


@pytest.mark.parametrize(
    ("age_days", "expected_count"), [(PAY_RETENTION.days - 1, 1), (PAY_RETENTION.days, 0)]
)
def test_pay_record_expires_after_seven_years(
    age_days, expected_count, fleet, manager_client, resources, run_retention
):
    flag_pay_period(manager_client, fleet)

    run_retention(after_days=age_days)

    assert count_rows(resources, "pay_flags") == [expected_count]


def test_only_a_superseded_pay_rate_expires(fleet, admin_client, run_retention):
    add_rate(fleet, effectiveFrom="2025-01-01")
    current_rate_id = add_rate(fleet, effectiveFrom="2026-01-01")

    run_retention(after_days=PAY_RETENTION.days)

    rates = get_json(admin_client, "/pay-rates")["items"]
    assert [rate["id"] for rate in rates] == [current_rate_id]


def test_deleted_user_is_removed_with_their_last_record(
    work_day, fleet, driver_client, admin_client, run_retention
):
    delete_and_erase(driver_client)
    with fleet.open_context(fleet.driver) as context:
        revoke_user_sign_ins(context, context.user)

    run_retention(after_days=EXPIRED_DAYS)

    names = [user["name"] for user in get_json(admin_client, "/users")["items"]]
    assert sorted(names) == sorted([fleet.admin.name, fleet.manager.name, fleet.other_driver.name])


def test_deleted_user_is_kept_while_a_pay_record_names_them(
    fleet, driver_client, manager_client, admin_client, run_retention
):
    flag_pay_period(manager_client, fleet)
    delete_and_erase(driver_client)
    with fleet.open_context(fleet.driver) as context:
        revoke_user_sign_ins(context, context.user)

    run_retention(after_days=EXPIRED_DAYS)

    assert admin_client.get(f"/users/{fleet.driver.id}").is_success
