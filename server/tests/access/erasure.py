from haulbook.users.models import Role
from tests.access.matrix import SIGNED_IN, Route
from tests.builders.fleet import PASSWORD


def build_deletion(scene):
    # The last admin cannot be deleted.
    scene.fleet.update_row(scene.fleet.other_driver, role=Role.ADMIN)
    return {"json": {"currentPassword": PASSWORD}}


ROUTES = [Route("POST /me/deletion", SIGNED_IN, build_deletion)]
