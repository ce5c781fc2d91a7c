from dataclasses import dataclass
from uuid import UUID

from haulbook.core.context import Context
from haulbook.evidence.archive import Archive
from haulbook.evidence.records import Record
from haulbook.uploads.models import Photo
from haulbook.uploads.schemas import PhotoSize
from haulbook.uploads.service import get_photos_by_id, get_storage_key

PHOTOS_CSV_NAME = "csv/photos.csv"


@dataclass(frozen=True)
class ExportedPhoto:
    # Null when the file is not in the export.
    path: str | None
    status: str


class PhotoExporter:
    """Copies each photo into the archive once, however many records show it."""

    def __init__(self, context: Context, archive: Archive) -> None:
        self._context = context
        self._archive = archive
        self._exported: dict[UUID, ExportedPhoto] = {}

    @property
    def pending_count(self) -> int:
        return sum(photo.path is None for photo in self._exported.values())

    def export_photos(self, record: Record) -> list[tuple[str, ExportedPhoto]]:
        """Return the photos of `record`, each with its caption."""
        if not record.photos:
            return []
        photos = get_photos_by_id(self._context, [photo_id for _, photo_id in record.photos])
        for caption, photo_id in record.photos:
            if photo_id not in self._exported:
                self._exported[photo_id] = self._copy_photo(photos[photo_id])
            self._archive.append_csv_row(
                PHOTOS_CSV_NAME,
                {
                    "Record": record.title,
                    "Caption": caption,
                    "Status": self._exported[photo_id].status,
                    "File": self._exported[photo_id].path,
                    "SHA-256 when signed": photos[photo_id].sha256,
                    "Record ID": record.id,
                },
            )
        return [(caption, self._exported[photo_id]) for caption, photo_id in record.photos]

    def _copy_photo(self, photo: Photo) -> ExportedPhoto:
        if photo.media_type is None:
            return ExportedPhoto(None, "Pending: not yet received from the phone")
        try:
            content = self._context.resources.storage.read_file(
                get_storage_key(photo, PhotoSize.FULL)
            )
        except FileNotFoundError:
            return ExportedPhoto(None, "Missing from storage")
        path = f"photos/{photo.id}.{photo.media_type.removeprefix('image/')}"
        self._archive.add_photo(path, content)
        return ExportedPhoto(path, "Included")
