"""Delivery results out.

Each write is preceded by a read of Fleetbase's own records, so a retry repeats nothing, even when
the response to the first attempt was lost.
"""

from http import HTTPStatus
from uuid import UUID

from haulbook.core.errors import NotFoundError
from haulbook.core.models import JsonObject
from haulbook.core.outbound import OutboundError
from haulbook.core.signatures import Signature
from haulbook.fleetbase.client import FleetbaseClient
from haulbook.fleetbase.models import parse_reference
from haulbook.fleetbase.order_import import list_stop_links
from haulbook.fleetbase.proof_images import encode_photo, encode_signature
from haulbook.fleetbase.schemas import Order, Proof
from haulbook.integration_api.operations import (
    find_first_pod,
    get_delivery_result,
    read_delivery_photo,
)
from haulbook.integration_api.schemas import DeliveryProof, DeliveryResult

MAX_REMARKS_LENGTH = 255
MAX_ATTEMPT_NOTE_LENGTH = 2_000
COMPLETED_ACTIVITY = {
    "key": "completed",
    "code": "completed",
    "status": "Delivered",
    "details": "Delivery recorded in Haulbook",
    "complete": True,
}


def send_delivery_result(client: FleetbaseClient, stop_id: UUID) -> None:
    with client.open_context() as context:
        result = get_delivery_result(context, client.endpoint.integration_id, stop_id)
    if result.reference is None:
        return
    order_id, place_id = parse_reference(result.reference)
    order = client.send_record_request("GET", f"/orders/{order_id}", Order)
    if order is None:
        return
    if result.proof:
        _send_delivery(client, order, place_id, stop_id, result.proof)
    elif result.failed_at:
        _send_failure(client, order, place_id, result)


def _send_delivery(
    client: FleetbaseClient, order: Order, place_id: str, stop_id: UUID, proof: DeliveryProof
) -> None:
    # A place that has left the order is no valid subject, so its proof goes on the order itself.
    subject_path = f"/{place_id}" if any(place.id == place_id for place in order.places) else ""
    proof_ids = _send_proofs(client, f"/orders/{order.id}", subject_path, stop_id, proof)
    with client.open_context() as context:
        links = list_stop_links(context, client.endpoint.integration_id, order.id)
        links[place_id].is_delivered = True
        links[place_id].proof_id = next(iter(proof_ids.values()), None)
        delivered_proof_ids = {
            link.place_id: link.proof_id for link in links.values() if link.is_delivered
        }
    if not order.is_finished and all(place.id in delivered_proof_ids for place in order.places):
        _complete_order(client, order, delivered_proof_ids)
    if any(str(photo_id) not in proof_ids for photo_id in proof.photo_ids):
        detail = f"A photo for order {order.id} has not been uploaded by the driver's phone yet"
        raise OutboundError("photo_not_uploaded", detail)


def _send_proofs(
    client: FleetbaseClient, order_path: str, subject_path: str, stop_id: UUID, proof: DeliveryProof
) -> dict[str, str]:
    """Send the images that Fleetbase lacks, and return its proof ids by `Proof.haulbook_id`."""
    sent_proofs = client.send_request("GET", f"{order_path}/proofs{subject_path}", list[Proof])
    proof_ids = {each.haulbook_id: each.id for each in sent_proofs if each.haulbook_id}
    remarks = (
        f"Received by {proof.receiver_name}"
        if proof.receiver_name
        else f"Receiver unavailable: {proof.unavailable_reason}"
    )

    def capture_proof(kind: str, haulbook_id: UUID, image_fields: JsonObject) -> None:
        data = {"haulbook_id": haulbook_id, "captured_at": proof.captured_at}
        body = {**image_fields, "remarks": remarks[:MAX_REMARKS_LENGTH], "data": data}
        path = f"{order_path}/capture-{kind}{subject_path}"
        proof_ids[str(haulbook_id)] = client.send_request("POST", path, Proof, body=body).id

    if str(stop_id) not in proof_ids and (signature := _find_signature(client, stop_id)):
        capture_proof("signature", stop_id, {"signature": encode_signature(signature)})
    for photo_id in proof.photo_ids:
        if str(photo_id) not in proof_ids and (photo := _find_photo(client, stop_id, photo_id)):
            capture_proof("photo", photo_id, {"photos": [encode_photo(photo)]})
    return proof_ids


def _find_signature(client: FleetbaseClient, stop_id: UUID) -> Signature | None:
    with client.open_context() as context:
        pod = find_first_pod(context, stop_id)
        return Signature.model_validate(pod.signature) if pod and pod.signature else None


def _find_photo(client: FleetbaseClient, stop_id: UUID, photo_id: UUID) -> bytes | None:
    with client.open_context() as context:
        try:
            content, _ = read_delivery_photo(context, stop_id=stop_id, photo_id=photo_id)
        except NotFoundError:
            return None
        return content


def _complete_order(
    client: FleetbaseClient, order: Order, proof_ids_by_place: dict[str, str | None]
) -> None:
    """Complete the waypoints first, which Fleetbase requires.

    They wait for the whole order, because completing the last one completes the order even when an
    earlier one is open.
    """
    path = f"/orders/{order.id}"
    waypoints = [each for each in order.payload.waypoints if each.status_code != "COMPLETED"]
    if waypoints and not order.started:
        if not order.dispatched:
            raise _build_dispatch_error(order)
        client.send_request("POST", f"{path}/start", Order)
    for waypoint in waypoints:
        client.send_request("POST", f"{path}/set-destination/{waypoint.id}", Order)
        body = {"activity": COMPLETED_ACTIVITY, "proof": proof_ids_by_place[waypoint.id]}
        if client.send_request("POST", f"{path}/update-activity", Order, body=body).is_finished:
            return
    try:
        client.send_request("POST", f"{path}/complete", Order)
    except OutboundError as error:
        if error.status == HTTPStatus.CONFLICT:
            raise _build_dispatch_error(order) from error
        raise


def _build_dispatch_error(order: Order) -> OutboundError:
    detail = f"Order {order.consignment_no or order.id} is delivered but was never dispatched"
    return OutboundError("order_not_dispatched", detail)


def _send_failure(
    client: FleetbaseClient, order: Order, place_id: str, result: DeliveryResult
) -> None:
    marker = f" (Haulbook stop {result.id})"
    is_sent = any(marker in (attempt.note or "") for attempt in order.delivery_attempts)
    if is_sent or order.is_finished:
        return
    body = {
        # A driver's reason is free text, and Fleetbase's is an enumeration.
        "reason": "other",
        "note": (result.failure_reason or "")[: MAX_ATTEMPT_NOTE_LENGTH - len(marker)] + marker,
        "outcome": "reschedule",
        "occurred_at": result.failed_at,
        "waypoint": place_id,
    }
    client.send_request("POST", f"/orders/{order.id}/fail", JsonObject, body=body)
