from typing import Any

from fastapi import APIRouter, Response, UploadFile

from haulbook.api.dependencies import AdminContext, ManagerContext
from haulbook.core.csv_export import CSV_MEDIA_TYPE
from haulbook.imports.schemas import ImportReport
from haulbook.imports.service import build_template, import_file, preview_file
from haulbook.imports.stops import STOP_IMPORTER
from haulbook.imports.users import USER_IMPORTER
from haulbook.imports.vehicles import VEHICLE_IMPORTER

router = APIRouter(tags=["imports"])

# The routes that receive a file.
IMPORT_PATHS = [
    f"/imports/{kind}{suffix}"
    for kind in ("vehicles", "users", "stops")
    for suffix in ("", "/preview")
]
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {CSV_MEDIA_TYPE: {}}}}


@router.get("/imports/vehicles/template", response_class=Response, responses=CSV_RESPONSES)
def get_vehicle_template(_: AdminContext) -> Response:
    return Response(build_template(VEHICLE_IMPORTER), media_type=CSV_MEDIA_TYPE)


@router.post("/imports/vehicles/preview")
def preview_vehicles(context: AdminContext, file: UploadFile) -> ImportReport:
    return preview_file(context, VEHICLE_IMPORTER, file.file.read())


@router.post("/imports/vehicles")
def import_vehicles(context: AdminContext, file: UploadFile) -> ImportReport:
    return import_file(context, VEHICLE_IMPORTER, file.file.read())


@router.get("/imports/users/template", response_class=Response, responses=CSV_RESPONSES)
def get_user_template(_: AdminContext) -> Response:
    return Response(build_template(USER_IMPORTER), media_type=CSV_MEDIA_TYPE)


@router.post("/imports/users/preview")
def preview_users(context: AdminContext, file: UploadFile) -> ImportReport:
    return preview_file(context, USER_IMPORTER, file.file.read())


@router.post("/imports/users")
def import_users(context: AdminContext, file: UploadFile) -> ImportReport:
    return import_file(context, USER_IMPORTER, file.file.read())


@router.get("/imports/stops/template", response_class=Response, responses=CSV_RESPONSES)
def get_stop_template(_: ManagerContext) -> Response:
    return Response(build_template(STOP_IMPORTER), media_type=CSV_MEDIA_TYPE)


@router.post("/imports/stops/preview")
def preview_stops(context: ManagerContext, file: UploadFile) -> ImportReport:
    return preview_file(context, STOP_IMPORTER, file.file.read())


@router.post("/imports/stops")
def import_stops(context: ManagerContext, file: UploadFile) -> ImportReport:
    return import_file(context, STOP_IMPORTER, file.file.read())
