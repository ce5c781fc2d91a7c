from fastapi import APIRouter

from haulbook.api.dependencies import UserContext
from haulbook.erasure import schemas, service

router = APIRouter(tags=["erasure"])


@router.post("/me/deletion", status_code=204)
def request_deletion(context: UserContext, body: schemas.DeletionRequest) -> None:
    """Deactivates the caller permanently and queues the erasure of their personal data."""
    service.request_deletion(context, body.current_password)
