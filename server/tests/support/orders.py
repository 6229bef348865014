from tests.support.api import read_json
from tests.support.delivery_notes import build_line, confirm_note, create_note


def create_supplier(client, **fields):
    body = {"name": "Norte Dental Supply", "email": "orders@norte.example", **fields}
    return read_json(client.post("/suppliers", body))


def build_lines(*lines):
    """Build request lines from (product, quantity) pairs."""
    return [{"product_id": product["id"], "quantity": quantity} for product, quantity in lines]


def create_order(client, supplier, *lines):
    body = {"supplier_id": supplier["id"], "lines": build_lines(*lines)}
    return read_json(client.post("/orders", body))


def create_sent_order(client, supplier, *lines):
    order = create_order(client, supplier, *lines)
    return read_json(post_order_action(client, order, "send"))


def post_order_action(client, order, action, body=None):
    return client.post(f"/orders/{order['id']}/{action}", body)


def get_order(client, order):
    return read_json(client.get(f"/orders/{order['id']}"))


def get_line_quantities(lines):
    return {line["product_name"]: line["quantity"] for line in lines}


def create_order_note(client, order, quantity, *, note_number="A-1"):
    """Create a pending, checked note that receives `quantity` of the order's first product."""
    line = build_line({"id": order["lines"][0]["product_id"]}, quantity)
    supplier = {"id": order["supplier_id"]}
    return create_note(client, supplier, line, order_id=order["id"], note_number=note_number)


def receive_order(client, order, quantity):
    confirm_note(client, create_order_note(client, order, quantity, note_number=order["number"]))
