from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from haulbook.api.dependencies import UserContext
from haulbook.uploads import schemas, service

router = APIRouter(tags=["uploads"])

# A photo never changes, but a cache must not serve it to another user of the same phone.
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=86400, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.post("/uploads")
def upload_photo(
    context: UserContext, id: Annotated[UUID, Form()], file: UploadFile
) -> schemas.Photo:
    return schemas.Photo.model_validate(service.store_photo(context, id, file.file.read()))


@router.get(
    "/uploads/{id:uuid}", response_class=Response, responses={200: {"content": {"image/*": {}}}}
)
def get_photo(
    context: UserContext, id: UUID, size: schemas.PhotoSize = schemas.PhotoSize.FULL
) -> Response:
    content, media_type = service.read_photo(context, id, size)
    return Response(content, media_type=media_type, headers=PHOTO_HEADERS)
