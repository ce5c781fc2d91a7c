from tests.access.matrix import ANYONE, SIGNED_IN, Route
from tests.builders.fleet import PASSWORD
from tests.builders.mail import request_reset_code


def build_login(scene):
    return {"json": {"email": scene.fleet.driver.email, "password": PASSWORD}}


def build_refresh(scene):
    return {"json": {"refreshToken": scene.driver_client.refresh_token}}


def build_password_change(scene):
    return {"json": {"currentPassword": PASSWORD, "newPassword": "a new long password"}}


def build_reset_request(scene):
    return {"json": {"email": scene.fleet.driver.email}}


def build_reset_confirmation(scene):
    email = scene.fleet.driver.email
    code = request_reset_code(scene.driver_client, email)
    return {"json": {"email": email, "code": code, "newPassword": "a new long password"}}


ROUTES = [
    Route("POST /auth/password-reset", ANYONE, build_reset_request),
    Route("POST /auth/password-reset/confirmation", ANYONE, build_reset_confirmation),
    Route("POST /auth/login", ANYONE, build_login),
    Route("POST /auth/refresh", ANYONE, build_refresh),
    Route("POST /auth/logout", ANYONE, build_refresh),
    Route("GET /me", SIGNED_IN, allows_one_time_password=True),
    Route("POST /me/password", SIGNED_IN, build_password_change, allows_one_time_password=True),
]
