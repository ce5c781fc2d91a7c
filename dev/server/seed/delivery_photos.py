"""Drawn stand-ins for the photos on load sheets, PODs and reports."""

import hashlib
from functools import cache
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw, ImageFilter

from dev.server.seed.photos import SIZE
from haulbook.uploads.models import PhotoSource
from haulbook.uploads.schemas import PhotoReference

CARTON_WIDTH, CARTON_HEIGHT = 130, 105
PALLET_TOP = 730


def build_photo_reference(content: bytes) -> PhotoReference:
    sha256 = hashlib.sha256(content).hexdigest()
    return PhotoReference(id=uuid4(), sha256=sha256, source=PhotoSource.CAMERA)


@cache
def draw_pallet_photo(*, is_door_open: bool) -> bytes:
    """Draw two pallets of cartons at a loading dock."""
    image = Image.new("RGB", SIZE, "#c9c4b8")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 660, 1200, 900), fill="#83868b")
    draw.line((0, 850, 1200, 835), fill="#e3bf2c", width=16)
    draw.rectangle((110, 50, 1090, 660), fill="#262b33", outline="#4d5663", width=14)
    for top in range(64, 170 if is_door_open else 640, 37):
        draw.rectangle((124, top, 1076, top + 32), fill="#8494a8")
    _draw_pallet(draw, left=170, layer_count=4)
    _draw_pallet(draw, left=650, layer_count=3)
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(1.2)).save(output, "JPEG", quality=80)
    return output.getvalue()


def _draw_pallet(draw: ImageDraw.ImageDraw, *, left: int, layer_count: int) -> None:
    right = left + 3 * CARTON_WIDTH
    draw.ellipse((left - 40, PALLET_TOP + 35, right + 50, PALLET_TOP + 85), fill="#62656a")
    draw.rectangle((left - 8, PALLET_TOP, right + 8, PALLET_TOP + 56), fill="#2f5fa8")
    for x in (left + 30, left + 215):
        draw.rectangle((x, PALLET_TOP + 15, x + 145, PALLET_TOP + 42), fill="#1b2230")
    for layer in range(1, layer_count + 1):
        y = PALLET_TOP - layer * CARTON_HEIGHT
        for x in range(left, right, CARTON_WIDTH):
            colour = "#c79c62" if (x // CARTON_WIDTH + layer) % 2 else "#bb8f56"
            box = (x, y, x + CARTON_WIDTH, y + CARTON_HEIGHT)
            draw.rectangle(box, fill=colour, outline="#7d5c33", width=3)
            draw.rectangle((x + 55, y + 3, x + 75, y + 36), fill="#dcc08f")
            draw.rectangle((x + 14, y + 58, x + 62, y + 90), fill="#f3f1ea")
