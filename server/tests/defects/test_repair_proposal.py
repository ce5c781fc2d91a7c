from tests.builders.api import get_json, post_json
from tests.builders.defects import repair_defect, report_defect
from tests.builders.integrations import build_external_repair


def test_defect_includes_its_proposed_repair(fleet, driver_client, key_client, manager_client):
    defect_id = report_defect(driver_client, fleet.rigid)
    repair = build_external_repair(defect_id)
    post_json(key_client, "/v1/repairs", repair)

    proposal = get_json(manager_client, f"/defects/{defect_id}")["repairProposal"]

    assert (proposal["sourceName"], proposal["work"]) == ("Depot system", repair["work"])


def test_signed_repair_ends_the_proposal(fleet, driver_client, key_client, manager_client):
    defect_id = report_defect(driver_client, fleet.rigid)
    post_json(key_client, "/v1/repairs", build_external_repair(defect_id))

    repair_defect(fleet, defect_id)

    assert get_json(manager_client, f"/defects/{defect_id}")["repairProposal"] is None
