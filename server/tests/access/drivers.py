from tests.access.matrix import MANAGERS, Route

ROUTES = [Route("GET /drivers", MANAGERS)]
