from tests.access.matrix import ANYONE, Route

ROUTES = [Route("GET /health", ANYONE), Route("GET /health/ready", ANYONE)]
