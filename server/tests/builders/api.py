"""Requests that arrange or inspect state, and fail the test unless they succeed."""


def get_json(client, path, **params):
    response = client.get(path, params=params)
    assert response.status_code == 200, response.text
    return response.json()


def post_json(client, path, body):
    response = client.post(path, json=body)
    assert response.status_code == 200, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json().get("code")


def get_vehicle(manager_client, vehicle):
    return get_json(manager_client, f"/vehicles/{vehicle.id}")


def list_alerts(manager_client, **params):
    return get_json(manager_client, "/alerts", **params)["items"]


def list_alert_conditions(manager_client):
    return sorted(alert["condition"] for alert in list_alerts(manager_client))


def get_overview(driver_client):
    return get_json(driver_client, "/driver/overview")
