from tests.access.matrix import MANAGERS, Route


def build_read(scene):
    return {"path": {"id": scene.fleet.driver.id}}


ROUTES = [
    Route("GET /drivers", MANAGERS),
    Route("GET /drivers/{id}", MANAGERS, build_read, names_record=True),
    Route("GET /drivers/{id}/shifts", MANAGERS, build_read, names_record=True),
]
