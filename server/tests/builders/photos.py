import hashlib
from io import BytesIO
from uuid import uuid4

from PIL import ExifTags, Image


def build_image(size=(640, 480), image_format="JPEG"):
    output = BytesIO()
    Image.new("L", size, 128).save(output, image_format)
    return output.getvalue()


def build_rotated_image(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Haulbook"
    exif[ExifTags.Base.XResolution] = 72.0
    output = BytesIO()
    Image.new("RGB", (16, 8)).save(output, image_format, exif=exif)
    return output.getvalue()


IMAGE = build_image()


def build_photo_reference(content=IMAGE, *, source="camera"):
    return {"id": str(uuid4()), "sha256": hashlib.sha256(content).hexdigest(), "source": source}


def upload_photo(client, reference, content=IMAGE):
    return client.post("/uploads", data={"id": reference["id"]}, files={"file": content})
