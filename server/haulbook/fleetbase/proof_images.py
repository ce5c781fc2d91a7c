"""Proof images, in the base64 form that Fleetbase accepts."""

import base64
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

from haulbook.core.signatures import Signature

SIGNATURE_SIZE_PX = 800
STROKE_WIDTH_PX = 4
# Fleetbase lists proofs with their content, and that list must fit in MAX_RESPONSE_BYTES.
MAX_PHOTO_SIZE_PX = 1280


def encode_signature(signature: Signature) -> str:
    """Fleetbase stores every signature as a PNG file, whatever it receives."""
    scale = SIGNATURE_SIZE_PX / max(signature.width, signature.height)
    size = (round(signature.width * scale) + 1, round(signature.height * scale) + 1)
    image = Image.new("L", size, "white")
    drawing = ImageDraw.Draw(image)
    for stroke in signature.strokes:
        points = [(x * scale, y * scale) for x, y in stroke]
        drawing.circle(points[0], STROKE_WIDTH_PX / 2, fill="black")
        drawing.line(points, fill="black", width=STROKE_WIDTH_PX, joint="curve")
    return _encode_image(image, "PNG")


def encode_photo(content: bytes) -> str:
    with Image.open(BytesIO(content)) as image:
        image.thumbnail((MAX_PHOTO_SIZE_PX, MAX_PHOTO_SIZE_PX))
        return _encode_image(ImageOps.exif_transpose(image).convert("RGB"), "JPEG")


def _encode_image(image: Image.Image, image_format: str) -> str:
    output = BytesIO()
    image.save(output, image_format)
    return base64.b64encode(output.getvalue()).decode()
