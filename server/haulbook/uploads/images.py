from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from haulbook.core.errors import InvalidInputError, PayloadTooLargeError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 16_000_000
THUMBNAIL_SIZE_PX = 320
THUMBNAIL_MEDIA_TYPE = "image/jpeg"
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

# Decoding the largest photo takes up to 200 MB, which the allocator then keeps for that thread.
_decoder = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-decoder")


@dataclass(frozen=True)
class DecodedPhoto:
    media_type: str
    thumbnail: bytes


def decode_photo(content: bytes) -> DecodedPhoto:
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"file must be <= {MAX_PHOTO_BYTES} bytes, got {len(content)}")
    return _decoder.submit(_decode_image, content).result()


def _decode_image(content: bytes) -> DecodedPhoto:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # Checked from the header, before any pixel is decoded.
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise InvalidInputError(
                    "photo_invalid",
                    f"file must have <= {MAX_PHOTO_PIXELS} pixels, "
                    f"got {image.width} x {image.height}",
                )
            # Pillow names a JPEG that embeds a second picture MPO.
            image_format = "JPEG" if image.format == "MPO" else image.format
            return DecodedPhoto(Image.MIME[str(image_format)], _render_thumbnail(image))
    except Image.DecompressionBombError as error:
        detail = f"file must have <= {MAX_PHOTO_PIXELS} pixels"
        raise InvalidInputError("photo_invalid", detail) from error
    except (InvalidInputError, MemoryError):
        raise
    # Corrupt metadata makes Pillow raise IndexError, TypeError, struct.error and others.
    except Exception as error:
        raise InvalidInputError(
            "photo_invalid", f"file must be a complete image in one of {ACCEPTED_FORMATS}"
        ) from error


def _render_thumbnail(image: Image.Image) -> bytes:
    image.thumbnail((THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX))
    output = BytesIO()
    ImageOps.exif_transpose(image).convert("RGB").save(output, "JPEG", quality=80)
    return output.getvalue()
