from uuid import uuid4

from tests.support.api import read_json


def build_line(product, quantity, **fields):
    """Return a line that is checked as OK, unless `fields` say otherwise."""
    return {"product_id": product["id"], "received_quantity": quantity, "check": "ok", **fields}


def post_note(client, supplier, *lines, **fields):
    body = {"supplier_id": supplier["id"], "note_number": uuid4().hex, **fields}
    return client.post("/delivery-notes", {"lines": list(lines), **body} if lines else body)


def create_note(client, supplier, *lines, **fields):
    return read_json(post_note(client, supplier, *lines, **fields))


def build_note_path(note, *segments):
    return "/".join(["/delivery-notes", note["id"], *segments])


def get_note(client, note):
    return read_json(client.get(build_note_path(note)))


def post_confirmation(client, note, *, headers=None, **body):
    return client.post(build_note_path(note, "confirm"), body or None, headers=headers)


def confirm_note(client, note, **body):
    return read_json(post_confirmation(client, note, **body))


def patch_line(client, note, line_index, **fields):
    return client.patch(build_note_path(note, "lines", note["lines"][line_index]["id"]), fields)
