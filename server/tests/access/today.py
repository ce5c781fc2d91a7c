from tests.access.matrix import MANAGERS, Route

ROUTES = [Route("GET /today", MANAGERS), Route("GET /today/deliveries", MANAGERS)]
