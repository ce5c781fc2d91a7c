from tests.access.matrix import MANAGERS, Route


def build_read(scene):
    return {"path": {"id": scene.fleet.rigid.id}}


ROUTES = [
    Route("GET /vehicles", MANAGERS),
    Route("GET /vehicles/{id}", MANAGERS, build_read, names_record=True),
]
