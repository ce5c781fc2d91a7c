from haulbook.audit.service import record_audit_entry
from tests.builders.api import get_json
from tests.builders.checklists import EXTINGUISHER, add_item, publish_items
from tests.builders.defects import repair_defect, report_defect
from tests.builders.operators import build_settings


def record_change(fleet, actor, subject):
    with fleet.open_context(actor) as context:
        record_audit_entry(context, "record.updated", subject)


def list_entries(admin_client, **params):
    return get_json(admin_client, "/audit/entries", **params)["items"]


def list_labels(admin_client, **params):
    return [entry["subjectLabel"] for entry in list_entries(admin_client, **params)]


def test_pages_run_from_newest_to_oldest(fleet, admin_client, clock):
    for vehicle in (fleet.rigid, fleet.prime_mover, fleet.trailer):
        clock.advance(minutes=1)
        record_change(fleet, fleet.admin, vehicle)

    cursor = get_json(admin_client, "/audit/entries", limit=2)["nextCursor"]

    assert list_labels(admin_client, limit=2) == ["YT41KP", "XQ72LM"]
    assert list_labels(admin_client, cursor=cursor) == ["XB18RD"]


def test_entries_filter_by_subject_table(fleet, admin_client):
    record_change(fleet, fleet.admin, fleet.rigid)
    record_change(fleet, fleet.admin, fleet.driver)

    assert list_labels(admin_client, subjectTable="users") == ["Mia Nguyen"]


def test_entries_filter_by_actor(fleet, admin_client):
    record_change(fleet, fleet.admin, fleet.rigid)
    record_change(fleet, fleet.manager, fleet.trailer)

    assert list_labels(admin_client, actorId=str(fleet.manager.id)) == ["YT41KP"]


def test_another_operators_entries_are_not_listed(other_fleet, admin_client):
    record_change(other_fleet, other_fleet.admin, other_fleet.rigid)

    assert list_entries(admin_client) == []


def test_label_survives_a_change_of_rego(fleet, admin_client):
    record_change(fleet, fleet.admin, fleet.rigid)

    fleet.update_row(fleet.rigid, rego="NEW123")

    assert list_labels(admin_client) == ["XB18RD"]


def test_defect_is_labelled_by_item_and_rego(fleet, admin_client, driver_client):
    repair_defect(fleet, report_defect(driver_client, fleet.rigid))

    assert list_labels(admin_client, subjectTable="defects") == ["Brakes on XB18RD"]


def test_actors_are_the_people_with_entries(fleet, admin_client):
    record_change(fleet, fleet.manager, fleet.rigid)

    actors = get_json(admin_client, "/audit/actors")["items"]

    assert actors == [{"id": str(fleet.manager.id), "name": "Dan Murphy"}]


def test_checklist_entry_names_what_changed(admin_client, clock):
    checklist = add_item(admin_client)
    brakes, *others, _ = checklist["items"]
    clock.advance(minutes=1)

    items = [*others, {**brakes, "guidance": "No leaks"}, {**EXTINGUISHER, "label": "Horn"}]
    publish_items(admin_client, checklist, items)

    assert list_entries(admin_client)[0]["details"] == {
        "fromVersion": 2,
        "toVersion": 3,
        "added": ["Horn"],
        "removed": ["Extinguisher"],
        "reworded": ["Brakes"],
        "reordered": True,
    }


def test_settings_entry_has_old_and_new_values_but_no_phone_number(admin_client):
    admin_client.put("/operator", json=build_settings(timezone="Australia/Sydney"))

    assert list_entries(admin_client)[0]["details"] == {
        "fromName": "Southern Freight",
        "toName": "Western Freight",
        "fields": ["officePhone"],
    }


def test_unchanged_settings_add_no_entry(admin_client):
    admin_client.put("/operator", json=get_json(admin_client, "/operator"))

    assert list_entries(admin_client) == []


def test_entry_notifies_managers(fleet):
    with fleet.open_context(fleet.admin) as context:
        record_audit_entry(context, "record.updated", fleet.rigid)

    assert {(event.resource, event.audience) for event in context.events} == {("audit", "managers")}
