from tests.builders.api import get_json, post_json

EXTINGUISHER = {"label": "Extinguisher", "guidance": "Charged", "commonFaults": ["Missing"]}


def get_checklist(admin_client, vehicle_type="rigid"):
    checklists = get_json(admin_client, "/checklists")["items"]
    return next(each for each in checklists if each["vehicleType"] == vehicle_type)


def build_draft(checklist, items):
    return {
        "vehicleType": checklist["vehicleType"],
        "baseVersion": checklist["version"],
        "items": items,
    }


def publish_items(admin_client, checklist, items):
    return post_json(admin_client, "/checklists", build_draft(checklist, items))


def add_item(admin_client, item=EXTINGUISHER):
    """Append `item` to the rigid checklist and return the new version."""
    checklist = get_checklist(admin_client)
    return publish_items(admin_client, checklist, [*checklist["items"], item])
