import hashlib
from collections.abc import Iterable, Sequence
from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError, NotFoundError
from haulbook.core.filters import match_ids
from haulbook.core.scoping import get_visible, select_visible
from haulbook.events.service import queue_change
from haulbook.uploads.images import THUMBNAIL_MEDIA_TYPE, decode_photo
from haulbook.uploads.models import Photo
from haulbook.uploads.schemas import PhotoReference, PhotoSize


def declare_photos(context: Context, references: Sequence[PhotoReference]) -> list[UUID]:
    """Record that the acting user will upload these photos, and return their ids."""
    for reference in references:
        photo = context.session.get(Photo, reference.id)
        if photo is None:
            context.session.add(
                Photo(
                    **reference.model_dump(),
                    operator_id=context.operator.id,
                    owner_id=context.user.id,
                    declared_at=context.now,
                )
            )
        elif (photo.owner_id, photo.sha256) != (context.user.id, reference.sha256):
            raise ConflictError("id_conflict", f"photo id {reference.id} names another photo")
    return [reference.id for reference in references]


def get_photos_by_id(context: Context, photo_ids: Iterable[UUID]) -> dict[UUID, Photo]:
    statement = select_visible(context, Photo).where(match_ids(Photo.id, photo_ids))
    return {photo.id: photo for photo in context.session.scalars(statement)}


def list_photos(context: Context, photo_ids: Sequence[UUID]) -> list[Photo]:
    """Return the photos in the order of `photo_ids`."""
    photos = get_photos_by_id(context, photo_ids)
    return [photos[photo_id] for photo_id in photo_ids]


def store_photo(context: Context, photo_id: UUID, content: bytes) -> Photo:
    photo = context.session.scalar(
        select_visible(context, Photo)
        .where(Photo.id == photo_id, Photo.owner_id == context.user.id)
        .with_for_update()
    )
    if photo is None:
        raise NotFoundError("Photo", photo_id)
    decoded = decode_photo(content)
    sha256 = hashlib.sha256(content).hexdigest()
    if sha256 != photo.sha256:
        raise InvalidInputError(
            "photo_hash_mismatch", f"SHA-256 of file must be {photo.sha256}, got {sha256}"
        )
    if not photo.is_uploaded:
        storage = context.resources.storage
        storage.write_file(get_storage_key(photo, PhotoSize.FULL), content)
        storage.write_file(get_storage_key(photo, PhotoSize.THUMBNAIL), decoded.thumbnail)
        photo.media_type = decoded.media_type
        photo.uploaded_at = context.now
        queue_change(context, "inspections", "defects", "today", "runsheets", "reports")
    return photo


def read_photo(context: Context, photo_id: UUID, size: PhotoSize) -> tuple[bytes, str]:
    """Return the file's content and media type."""
    photo = get_visible(context, Photo, photo_id)
    if photo.media_type is None:
        raise NotFoundError("The file of photo", photo_id)
    content = context.resources.storage.read_file(get_storage_key(photo, size))
    return content, photo.media_type if size is PhotoSize.FULL else THUMBNAIL_MEDIA_TYPE


def get_storage_key(photo: Photo, size: PhotoSize) -> str:
    return f"{photo.operator_id}/photos/{photo.id}-{size}"
