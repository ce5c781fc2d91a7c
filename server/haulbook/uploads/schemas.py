from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from haulbook.core.schemas import RequestSchema, Schema
from haulbook.uploads.models import PhotoSource

MAX_PHOTOS_PER_RECORD = 10


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoReference(RequestSchema):
    id: UUID
    sha256: Annotated[str, StringConstraints(pattern="^[0-9a-fA-F]{64}$", to_lower=True)]
    source: PhotoSource


PhotoReferences = Annotated[list[PhotoReference], Field(max_length=MAX_PHOTOS_PER_RECORD)]


class Photo(Schema):
    id: UUID
    uri: str
    sha256: str
    source: PhotoSource
    is_uploaded: bool
