from uuid import uuid4

import pytest

from haulbook.alerts import service
from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.core.context import open_operator_context
from tests.builders.api import get_error, get_json, list_alerts

CONDITION = service.AlertCondition("rego_expiry", AlertKind.REGO, AlertSubjectType.VEHICLE)
SUBJECT_ID = uuid4()


def raise_alert(fleet, severity="warn", *, subject_id=SUBJECT_ID, title="Rego", **details):
    with open_operator_context(fleet.resources, fleet.operator.id) as context:
        severity = AlertSeverity(severity)
        alert = service.raise_alert(
            context, CONDITION, subject_id, severity=severity, title=title, message="", **details
        )
        return str(alert.id)


def end_condition(fleet):
    with open_operator_context(fleet.resources, fleet.operator.id) as context:
        service.resolve_alert(context, CONDITION, SUBJECT_ID)


def set_status(client, alert_id, status):
    return client.patch(f"/alerts/{alert_id}", json={"status": status})


def test_repeat_updates_the_one_alert(fleet, manager_client):
    raise_alert(fleet, title="30 days left")

    raise_alert(fleet, title="29 days left")

    assert [alert["title"] for alert in list_alerts(manager_client)] == ["29 days left"]


def test_manually_resolved_alert_is_not_raised_again(fleet, manager_client):
    set_status(manager_client, raise_alert(fleet), "resolved")

    raise_alert(fleet)

    assert list_alerts(manager_client) == []


@pytest.mark.parametrize("status", ["acknowledged", "resolved"])
@pytest.mark.parametrize("change", [{"severity": "critical"}, {"fingerprint": "7"}], ids=str)
def test_escalation_reopens_the_alert(fleet, manager_client, status, change):
    alert_id = raise_alert(fleet)
    set_status(manager_client, alert_id, status)

    raise_alert(fleet, **change)

    [alert] = list_alerts(manager_client)
    assert (alert["id"], alert["status"]) == (alert_id, "open")


def test_alert_resolves_when_its_condition_ends(fleet, manager_client):
    alert_id = raise_alert(fleet)

    end_condition(fleet)

    assert [alert["id"] for alert in list_alerts(manager_client, status="resolved")] == [alert_id]


def test_recurrence_raises_a_new_alert(fleet, manager_client):
    set_status(manager_client, raise_alert(fleet), "resolved")
    end_condition(fleet)

    alert_id = raise_alert(fleet)

    assert [alert["id"] for alert in list_alerts(manager_client)] == [alert_id]


def test_resolved_alert_cannot_be_acknowledged(fleet, manager_client):
    alert_id = raise_alert(fleet)
    set_status(manager_client, alert_id, "resolved")

    assert get_error(set_status(manager_client, alert_id, "acknowledged")) == (
        409,
        "alert_resolved",
    )


def test_pages_list_critical_first_then_newest(fleet, clock, manager_client):
    alert_ids = []
    for severity in ["critical", "warn", "info"]:
        alert_ids.append(raise_alert(fleet, severity, subject_id=uuid4()))
        clock.advance(minutes=1)

    first = get_json(manager_client, "/alerts", limit=1)
    second = get_json(manager_client, "/alerts", cursor=first["nextCursor"])

    critical, older, newer = alert_ids
    assert [alert["id"] for alert in first["items"] + second["items"]] == [critical, newer, older]


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [({"severity": ["warn", "info"]}, 1), ({"severity": "critical"}, 0), ({"kind": "defect"}, 0)],
    ids=str,
)
def test_filter_selects_matching_alerts(fleet, manager_client, filters, expected_count):
    raise_alert(fleet)

    assert len(list_alerts(manager_client, **filters)) == expected_count


def test_counts_cover_the_operators_unacknowledged_alerts(fleet, other_fleet, manager_client):
    raise_alert(fleet, "warn", subject_id=uuid4())
    raise_alert(fleet, "critical", subject_id=uuid4())
    raise_alert(other_fleet, "critical")
    set_status(manager_client, raise_alert(fleet, "critical"), "acknowledged")

    assert get_json(manager_client, "/alerts/counts") == {"open": 2, "critical": 1}
