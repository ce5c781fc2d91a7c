import json
import logging
from urllib.parse import urlencode

from tests.access.matrix import Scene
from tests.builders.fleet import create_fleet
from tests.builders.integrations import create_key_client


class FuzzSession:
    """One new operator with the records that `target` needs, and a caller who may use it."""

    def __init__(self, target, caller, *, resources, create_client, http_client):
        self.target = target
        self.http_client = http_client
        self.fleet = create_fleet(resources)
        self.headers = {}
        if caller == "api_key":
            scene_caller = create_key_client(create_client(self.fleet.admin))
            self.headers["Authorization"] = scene_caller.headers["Authorization"]
        elif scene_caller := getattr(self.fleet, caller, None):
            self.headers["Authorization"] = f"Bearer {create_client(scene_caller).issue_token()}"
        self.valid_request = target.route.build_request(
            Scene(self.fleet, create_client, scene_caller)
        )

    def list_record_ids(self):
        fleet = self.fleet
        return [str(row.id) for row in (fleet.driver, fleet.manager, fleet.rigid, fleet.trailer)]

    def send_request(self, request):
        """Send `request`, which has the shape of `valid_request`, and return its HTTP status."""
        table = self.target.sync_table
        path = "/sync" if table else self.target.path.format(**request.get("path", {}))
        query = urlencode(request.get("params", {}), doseq=True, errors="surrogatepass")
        options = {"data": request.get("data"), "files": request.get("files")}
        headers = self.headers
        if "json" in request:
            body = self._wrap_payload(request["json"]) if table else request["json"]
            # Unlike the client's encoder, json.dumps writes NaN and lone surrogates.
            options = {"content": json.dumps(body, default=repr)}
            headers = {**headers, "Content-Type": "application/json"}
        response = self.http_client.request(
            self.target.method, f"{path}?{query}", headers=headers, **options
        )
        if table and response.is_success:
            return response.json()["results"][0]["status"]
        return response.status_code

    def _wrap_payload(self, payload):
        item_id = payload.get("id") if isinstance(payload, dict) else None
        item_id = item_id or self.valid_request["json"]["id"]
        return {"items": [{"id": item_id, "table": self.target.sync_table, "payload": payload}]}


def list_logged_errors(caplog):
    return [
        f"{record.getMessage()}: {record.exc_info and record.exc_info[1]!r}"
        for record in caplog.records
        if record.levelno >= logging.ERROR
    ]
