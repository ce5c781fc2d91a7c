from tests.access.matrix import SIGNED_IN, Route
from tests.builders.defects import build_defect_report


def build_report(scene):
    return {"json": build_defect_report(scene.fleet.rigid)}


ROUTES = [Route("POST /defects", SIGNED_IN, build_report, names_record=True)]
