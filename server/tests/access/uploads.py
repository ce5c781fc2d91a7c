from tests.access.matrix import SIGNED_IN, Route
from tests.builders.defects import report_defect
from tests.builders.photos import IMAGE, build_photo_reference, upload_photo


def build_upload(scene):
    # Only the user who declared a photo can upload it.
    is_office_user = scene.caller in (scene.fleet.manager, scene.fleet.admin)
    owner = scene.caller if is_office_user else scene.fleet.driver
    photo = build_photo_reference()
    report_defect(scene.create_client(owner), scene.fleet.rigid, photos=[photo])
    return {"data": {"id": photo["id"]}, "files": {"file": IMAGE}}


def build_read(scene):
    photo = build_photo_reference()
    report_defect(scene.driver_client, scene.fleet.rigid, photos=[photo])
    upload_photo(scene.driver_client, photo)
    return {"path": {"id": photo["id"]}}


ROUTES = [
    Route("POST /uploads", SIGNED_IN, build_upload, names_record=True, is_driver_owned=True),
    Route("GET /uploads/{id}", SIGNED_IN, build_read, names_record=True, is_driver_owned=True),
]
