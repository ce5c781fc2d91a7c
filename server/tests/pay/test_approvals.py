from datetime import timedelta

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import IntegrityError

from haulbook.pay.models import PayApproval
from tests.builders.api import get_error, get_json
from tests.builders.pay import (
    add_rate,
    approve_period,
    build_approval,
    build_flag,
    build_period,
    get_line,
    record_work,
)
from tests.builders.statements import record_statements
from tests.builders.time import NOW

pytestmark = pytest.mark.usefixtures("default_rate_id")


@pytest.fixture
def monday_entry_id(fleet):
    """Eight hours, which pay $320."""
    return record_work(fleet, 0, 6, 14)


def send_approval(manager_client, *lines):
    return get_error(manager_client.post("/payroll/approvals", json=build_approval(*lines)))


def list_approved_amounts(line):
    return [approval["amount"] for approval in line["approvals"]]


def test_flagged_line_can_be_approved(fleet, manager_client, monday_entry_id):
    manager_client.post("/payroll/flags", json=build_flag(fleet))

    approve_period(manager_client, fleet)

    line = get_line(manager_client, fleet)
    assert (line["status"], line["flagNote"]) == ("approved", None)


def test_open_work_entry_blocks_approval(fleet, manager_client):
    record_work(fleet, 8, 6, None)

    line = get_line(manager_client, fleet, build_period(7, 13))

    assert send_approval(manager_client, line) == (409, "pay_entry_open")


def test_missing_rate_blocks_approval(
    fleet, manager_client, admin_client, default_rate_id, monday_entry_id
):
    admin_client.delete(f"/pay-rates/{default_rate_id}")

    line = get_line(manager_client, fleet)

    assert line["earnings"] is None
    assert send_approval(manager_client, line) == (409, "pay_rate_missing")


def test_one_changed_line_refuses_the_whole_approval(fleet, manager_client, monday_entry_id):
    record_work(fleet, 0, 6, 14, driver=fleet.other_driver)
    seen_lines = get_json(manager_client, "/payroll", **build_period())["lines"]
    record_work(fleet, 1, 6, 14, driver=fleet.other_driver)

    assert send_approval(manager_client, *seen_lines) == (409, "pay_line_changed")
    assert get_line(manager_client, fleet)["approvals"] == []


def test_line_cannot_be_approved_twice(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)

    line = get_line(manager_client, fleet, build_period(0, 0))

    assert send_approval(manager_client, line) == (409, "pay_nothing_pending")


def test_overlapping_period_approves_only_its_other_days(fleet, manager_client, monday_entry_id):
    record_work(fleet, 1, 6, 10)
    approve_period(manager_client, fleet, build_period(0, 0))

    approve_period(manager_client, fleet)

    assert list_approved_amounts(get_line(manager_client, fleet)) == ["320.00", "160.00"]


def test_correction_marks_a_frozen_line_for_review(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)

    record_work(fleet, 0, 6, 16, corrects_id=monday_entry_id)

    line = get_line(manager_client, fleet)
    assert line["status"] == "review"
    assert (line["earnings"]["amount"], line["difference"]) == ("320.00", "120.00")


def test_line_older_than_its_retained_diary_stays_approved(
    fleet, manager_client, create_client, monday_entry_id, clock
):
    approve_period(manager_client, fleet)
    record_work(fleet, 0, 6, 16, corrects_id=monday_entry_id)

    clock.advance(days=4 * 365)

    assert get_line(create_client(fleet.manager), fleet)["status"] == "approved"


def test_reapproval_keeps_the_earlier_approval(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)
    record_work(fleet, 0, 6, 16, corrects_id=monday_entry_id)

    approve_period(manager_client, fleet)

    line = get_line(manager_client, fleet)
    assert (line["status"], line["earnings"]["amount"]) == ("approved", "440.00")
    assert list_approved_amounts(line) == ["320.00", "120.00"]


def test_day_added_after_approval_marks_the_line(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)

    record_work(fleet, 2, 6, 10)

    assert get_line(manager_client, fleet)["difference"] == "160.00"


def test_day_removed_after_approval_marks_the_line(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)

    record_work(fleet, 0, 6, 14, corrects_id=monday_entry_id, is_removed=True)

    assert get_line(manager_client, fleet)["difference"] == "-320.00"


def test_backdated_rate_marks_the_line(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)

    add_rate(fleet, effectiveFrom="2026-01-01", hourly=41)

    assert get_line(manager_client, fleet)["difference"] == "8.00"


def test_note_flags_a_line_with_no_variance(fleet, manager_client, add_shift, monday_entry_id):
    add_shift(0, 6, 14, 0)

    manager_client.post("/payroll/flags", json=build_flag(fleet, "Ask about tolls"))

    line = get_line(manager_client, fleet)
    assert (line["status"], line["flagNote"]) == ("flagged", "Ask about tolls")


def test_approved_line_cannot_be_flagged(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)

    response = manager_client.post("/payroll/flags", json=build_flag(fleet))

    assert get_error(response) == (409, "pay_nothing_pending")


def test_approval_cannot_be_altered_by_sql(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)

    with pytest.raises(IntegrityError, match="immutable"), fleet.resources.engine.begin() as sql:
        sql.execute(text("UPDATE pay_approvals SET amount = 0"))


def test_approval_is_retained_for_seven_years(fleet, manager_client, monday_entry_id):
    approve_period(manager_client, fleet)

    with fleet.open_context(fleet.manager) as context:
        retain_until = context.session.scalar(
            select(PayApproval.retain_until).filter_by(driver_id=fleet.driver.id)
        )

    assert timedelta() <= retain_until - NOW.replace(year=NOW.year + 7) <= timedelta(days=1)


def test_lines_are_inserted_together(fleet, manager_client, monday_entry_id):
    record_work(fleet, 0, 6, 14, driver=fleet.other_driver)
    lines = get_json(manager_client, "/payroll", **build_period())["lines"]

    with record_statements(fleet.resources.engine) as statements:
        manager_client.post("/payroll/approvals", json=build_approval(*lines))

    assert sum(each.startswith("INSERT INTO pay_approvals") for each in statements) == 1
