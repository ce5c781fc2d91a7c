from tests.builders.api import post_json


def build_item(table, payload, *, depends_on=None):
    return {
        "id": payload["id"],
        "table": table,
        "payload": payload,
        "dependsOnId": depends_on["id"] if depends_on else None,
    }


def sync_items(client, *items):
    """Return the (status, code) of each item."""
    results = post_json(client, "/sync", {"items": list(items)})["results"]
    return [(result["status"], result["code"]) for result in results]
