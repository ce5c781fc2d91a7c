import csv
import io
from zipfile import ZipFile

from haulbook.evidence.tasks import build_pending_exports
from tests.builders.api import get_json, post_json


def build_export_request(from_day="2026-03-01", to_day="2026-03-10"):
    return {"from": from_day, "to": to_day}


def request_export(manager_client, *days):
    return post_json(manager_client, "/evidence-exports", build_export_request(*days))


def list_exports(manager_client):
    return get_json(manager_client, "/evidence-exports")["items"]


def download_export(manager_client, export):
    return manager_client.get(f"/evidence-exports/{export['id']}/file")


def build_export(manager_client, *days):
    export = request_export(manager_client, *days)
    build_pending_exports(manager_client.resources)
    return export


def build_archive(manager_client, *days):
    response = download_export(manager_client, build_export(manager_client, *days))
    assert response.status_code == 200, response.text
    return ZipFile(io.BytesIO(response.content))


def read_csv(archive, name):
    return list(csv.DictReader(io.StringIO(archive.read(f"csv/{name}.csv").decode("utf-8-sig"))))
