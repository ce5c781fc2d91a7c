from tests.access.matrix import ADMINS, Route

ROUTES = [
    Route("GET /audit/entries", ADMINS),
    Route("GET /audit/actors", ADMINS),
]
