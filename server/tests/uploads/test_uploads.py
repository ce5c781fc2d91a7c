from io import BytesIO

import pytest
from PIL import Image

from haulbook.uploads.images import MAX_PHOTO_BYTES
from tests.builders.api import get_error, get_json
from tests.builders.defects import build_defect_report, report_defect
from tests.builders.inspections import build_defect_answer, build_inspection, sign_inspections
from tests.builders.photos import (
    IMAGE,
    build_image,
    build_photo_reference,
    build_rotated_image,
    upload_photo,
)


@pytest.fixture
def photo(fleet, driver_client):
    reference = build_photo_reference()
    report_defect(driver_client, fleet.rigid, photos=[reference])
    return reference


def test_photo_is_pending_until_it_is_uploaded(fleet, driver_client, manager_client):
    answer = build_defect_answer("minor")
    [summary] = sign_inspections(driver_client, build_inspection(fleet, fleet.rigid, brakes=answer))
    path = f"/inspections/{summary['id']}"
    [before] = get_json(manager_client, path)["items"][0]["photos"]

    upload_photo(driver_client, answer["photos"][0])

    [after] = get_json(manager_client, path)["items"][0]["photos"]
    assert (before["isUploaded"], after["isUploaded"]) == (False, True)


def test_pending_photo_is_not_found(manager_client, photo):
    assert get_error(manager_client.get(f"/uploads/{photo['id']}")) == (404, "not_found")


def test_full_size_is_the_original_file(driver_client, manager_client, photo):
    upload_photo(driver_client, photo)

    response = manager_client.get(f"/uploads/{photo['id']}")

    assert (response.content, response.headers["Content-Type"]) == (IMAGE, "image/jpeg")


def test_thumbnail_is_320_pixels(driver_client, photo):
    upload_photo(driver_client, photo)

    response = driver_client.get(f"/uploads/{photo['id']}?size=thumbnail")

    assert Image.open(BytesIO(response.content)).size == (320, 240)


def test_repeated_upload_succeeds(driver_client, photo):
    upload_photo(driver_client, photo)

    assert upload_photo(driver_client, photo).json()["isUploaded"] is True


def test_undeclared_photo_is_not_found(driver_client):
    assert get_error(upload_photo(driver_client, build_photo_reference())) == (404, "not_found")


def test_other_content_than_declared_is_refused(driver_client, photo):
    response = upload_photo(driver_client, photo, build_image((10, 10)))

    assert get_error(response) == (422, "photo_hash_mismatch")


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", IMAGE[:600], build_image((8, 8), "GIF"), build_image((4_100, 4_100), "PNG")],
    ids=["text", "truncated", "gif", "too_many_pixels"],
)
def test_unacceptable_image_is_refused(driver_client, photo, content):
    assert get_error(upload_photo(driver_client, photo, content)) == (422, "photo_invalid")


def test_image_with_corrupt_metadata_is_refused(driver_client, photo):
    content = bytearray(build_rotated_image("JPEG"))
    # Inside the EXIF directory, where it makes Pillow raise IndexError.
    content[57] = 162

    assert get_error(upload_photo(driver_client, photo, bytes(content))) == (422, "photo_invalid")


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_oversized_photo_is_refused(driver_client, photo, excess_bytes):
    response = upload_photo(driver_client, photo, bytes(MAX_PHOTO_BYTES + excess_bytes))

    assert get_error(response) == (413, "payload_too_large")


def test_driver_cannot_claim_another_drivers_photo(fleet, other_driver_client, photo):
    report = build_defect_report(fleet.rigid, photos=[photo])

    assert get_error(other_driver_client.post("/defects", json=report)) == (409, "id_conflict")
