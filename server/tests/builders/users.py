from tests.builders.api import get_json, post_json
from tests.builders.fleet import PASSWORD

INVITED_EMAIL = "sam@example.com"


def build_user_details(**overrides):
    return {"role": "driver", "name": "Sam Ricci", "email": INVITED_EMAIL, **overrides}


def invite_user(admin_client, **overrides):
    return post_json(admin_client, "/users", build_user_details(**overrides))


def get_user(admin_client, user_id):
    return get_json(admin_client, f"/users/{user_id}")


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})
