from tests.access.matrix import DRIVERS, Route

ROUTES = [Route("GET /driver/overview", DRIVERS)]
