from concurrent.futures import ThreadPoolExecutor

from haulbook.alerts.models import AlertKind, AlertSeverity, AlertSubjectType
from haulbook.alerts.service import AlertCondition, raise_alert
from haulbook.mail.tasks import send_pending_mail
from tests.builders.defects import report_defect
from tests.builders.mail import deliver_mail

CONDITION = AlertCondition("example", AlertKind.REGO, AlertSubjectType.VEHICLE)


def raise_vehicle_alert(fleet, severity=AlertSeverity.CRITICAL, **details):
    with fleet.open_context(fleet.admin) as context:
        raise_alert(
            context, CONDITION, fleet.rigid.id, severity=severity, title="T", message="M", **details
        )


def test_major_defect_is_emailed_to_its_own_managers(resources, fleet, other_fleet, driver_client):
    report_defect(driver_client, fleet.rigid)

    messages = deliver_mail(resources)

    assert {(message.recipient, message.subject) for message in messages} == {
        (fleet.admin.email, "Critical: XB18RD out of service"),
        (fleet.manager.email, "Critical: XB18RD out of service"),
    }


def test_deactivated_manager_is_not_emailed(resources, fleet):
    fleet.update_row(fleet.manager, active=False)

    raise_vehicle_alert(fleet)

    assert [message.recipient for message in deliver_mail(resources)] == [fleet.admin.email]


def test_warning_is_not_emailed(resources, fleet):
    raise_vehicle_alert(fleet, AlertSeverity.WARN)

    assert deliver_mail(resources) == []


def test_repeated_alert_is_not_emailed_again(resources, fleet, clock):
    raise_vehicle_alert(fleet)
    deliver_mail(resources)
    clock.advance(minutes=15)

    raise_vehicle_alert(fleet)

    assert deliver_mail(resources) == []


def test_escalation_is_emailed_again(resources, fleet, clock):
    raise_vehicle_alert(fleet, fingerprint="expiring")
    deliver_mail(resources)
    clock.advance(minutes=15)

    raise_vehicle_alert(fleet, fingerprint="expired")

    assert len(deliver_mail(resources)) == 2


def test_first_run_skips_alerts_older_than_a_day(resources, fleet, clock):
    raise_vehicle_alert(fleet)

    clock.advance(hours=24)

    assert deliver_mail(resources) == []


def test_parallel_workers_email_each_manager_once(resources, fleet):
    raise_vehicle_alert(fleet)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_pending_mail, [resources] * 3))

    assert len(resources.mail_sender.messages) == 2
