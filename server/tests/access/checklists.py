from tests.access.matrix import ADMINS, Route
from tests.builders.checklists import EXTINGUISHER, build_draft, get_checklist


def build_publish(scene):
    checklist = get_checklist(scene.create_client(scene.fleet.admin))
    return {"json": build_draft(checklist, [*checklist["items"], EXTINGUISHER])}


ROUTES = [
    Route("GET /checklists", ADMINS),
    Route("POST /checklists", ADMINS, build_publish),
]
