from tests.access.matrix import MANAGERS, Route


def build_driver_read(scene):
    return {"path": {"id": scene.fleet.driver.id}}


ROUTES = [
    Route("GET /fatigue/drivers", MANAGERS),
    Route("GET /fatigue/drivers/{id}", MANAGERS, build_driver_read, names_record=True),
    Route("GET /fatigue/breaches", MANAGERS),
]
