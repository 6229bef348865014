"""Two centers with one manager, and the steps that tests across centers arrange with."""

from dataclasses import dataclass

from tests.support.api import ApiClient, create_product, read_json

BARCODE = "08437719296288"


@dataclass(frozen=True)
class CenterPair:
    """One manager's clients in two centers, and the same product in each."""

    riverside: ApiClient
    northgate: ApiClient
    riverside_product: dict
    northgate_product: dict


def create_center_pair(tenant, **northgate_fields):
    """`northgate_fields` make Northgate's product differ from an exact match."""
    northgate_id = tenant.create_center("Northgate Medical")
    riverside = tenant.create_user("manager", center_ids=[tenant.center_id, northgate_id])
    northgate = riverside.in_center(northgate_id)
    fields = {"sku": "GAU-10", "barcode": BARCODE}
    return CenterPair(
        riverside,
        northgate,
        create_product(riverside, **fields),
        create_product(northgate, **fields | northgate_fields),
    )


def post_transfer(sender, destination_center_id, product, quantity, **line_fields):
    line = {"product_id": product["id"], "quantity": quantity, **line_fields}
    body = {"destination_center_id": str(destination_center_id), "lines": [line]}
    return sender.post("/transfers", body)


def send_to_northgate(pair, quantity, **line_fields):
    return read_json(
        post_transfer(
            pair.riverside,
            pair.northgate.center_id,
            pair.riverside_product,
            quantity,
            **line_fields,
        )
    )


def post_transfer_confirmation(receiver, transfer, **choice):
    """`choice` applies to the first line."""
    body = {"lines": [{"line_id": transfer["lines"][0]["id"], **choice}]} if choice else None
    return receiver.post(f"/transfers/{transfer['id']}/confirm", body)


def post_cancellation(sender, transfer):
    return sender.post(f"/transfers/{transfer['id']}/cancel")


def post_recall(manager, product, lot, **fields):
    return manager.post("/recalls", {"product_id": product["id"], "lot": lot, **fields})


def recall_lot(manager, product, lot, **fields):
    return read_json(post_recall(manager, product, lot, **fields))


def post_lifting(manager, recall):
    return manager.post(f"/recalls/{recall['id']}/lift")
