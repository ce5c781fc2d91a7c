from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.errors import NotFoundError
from haulbook.core.scoping import get_visible
from haulbook.core.signatures import Signature
from haulbook.deliveries import schemas
from haulbook.deliveries.models import Pod
from haulbook.runsheets.models import Stop
from haulbook.runsheets.schemas import PodSummary, StopState
from haulbook.uploads.service import list_photos


def get_pod(context: Context, pod_id: UUID) -> schemas.Pod:
    pod = get_visible(context, Pod, pod_id)
    photos = list_photos(context, pod.photo_ids)
    return schemas.Pod.model_validate(
        {
            **dict(PodSummary.model_validate(pod)),
            "stop_id": pod.stop_id,
            "shift_id": get_visible(context, Stop, pod.stop_id).run_sheet_id,
            "driver_id": pod.driver_id,
            "rego": pod.rego,
            "stop": pod.stop_details,
            "load": pod.load,
            "signature": pod.signature,
            "signature_uri": pod.signature_uri,
            "photos": photos,
            "photo_uris": [photo.uri for photo in photos],
            "lat": pod.lat,
            "lng": pod.lng,
            "flags": pod.flags,
            "received_at": pod.received_at,
            "content_hash": pod.content_hash,
        }
    )


def get_pod_signature(context: Context, pod_id: UUID) -> Signature:
    signature = get_visible(context, Pod, pod_id).signature
    if signature is None:
        raise NotFoundError("The signature of POD", pod_id)
    return Signature(**signature)


def get_stop_state(context: Context, stop_id: UUID) -> StopState:
    """For a stop that the actor has just written to: this does not check its driver."""
    return StopState.model_validate(get_visible(context, Stop, stop_id))
