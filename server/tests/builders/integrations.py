import json

import httpx2
from fastapi.testclient import TestClient

from tests.builders.api import get_json, post_json

PUBLIC_ADDRESS = "93.184.216.34"
WEBHOOK_URL = "https://hooks.example.com/haulbook"
WEBHOOK_SECRET = "a-secret-of-sixteen-or-more"
ALL_SCOPES = ["operations", "maintenance", "telematics", "cameras"]


class FakeRemote:
    """The resolver and transport of the outbound client. It opens no socket."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.addresses = [PUBLIC_ADDRESS]
        self.requests = []
        self.answer = lambda request: httpx2.Response(200)

    def resolve_host(self, host):
        return self.addresses

    def handle_request(self, request):
        self.requests.append(request)
        return self.answer(request)

    def list_events(self):
        return [json.loads(request.content) for request in self.requests]


def build_integration(**overrides):
    details = {"kind": "api", "name": "Depot system", "scopes": ALL_SCOPES, "isEnabled": True}
    return {**details, **overrides}


def build_webhook(**overrides):
    return build_integration(**{"url": WEBHOOK_URL, "secret": WEBHOOK_SECRET, **overrides})


def create_key_client(admin_client, **overrides):
    """Create an integration, and return a client that sends its API key."""
    integration = post_json(admin_client, "/integrations", build_integration(**overrides))
    api_key = post_json(admin_client, f"/integrations/{integration['id']}/key", None)["apiKey"]
    client = TestClient(admin_client.app, headers={"Authorization": f"Bearer {api_key}"})
    client.integration_id = integration["id"]
    return client


def get_only_integration(admin_client):
    [integration] = get_json(admin_client, "/integrations")["items"]
    return integration


def build_external_stop(shift_id, **overrides):
    site = {"siteName": "Hume Produce Markets", "address": "14 Finlay Rd, Goulburn"}
    return {"reference": "ORDER-1", "shiftId": str(shift_id), **site, **overrides}


def build_external_repair(defect_id):
    return {"reference": "WO-1", "defectId": str(defect_id), "repairer": "Ray", "work": "New hose"}
