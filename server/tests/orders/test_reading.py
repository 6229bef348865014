from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.support.api import create_product, read_json, record_entry
from tests.support.orders import create_order, create_order_note, create_supplier, get_order


def list_numbers(client, **params):
    return [order["number"] for order in client.list_items("/orders", **params)]


def read_pdf_text(client, order):
    content = client.get(f"/orders/{order['id']}/pdf").content
    return " ".join(PdfReader(BytesIO(content)).pages[0].extract_text().split())


def test_list_pages_from_the_newest_order(manager, supplier):
    for _ in range(3):
        create_order(manager, supplier)

    cursor = read_json(manager.get("/orders", limit=2))["next_cursor"]

    assert list_numbers(manager, limit=2) == ["PO-0003", "PO-0002"]
    assert list_numbers(manager, cursor=cursor) == ["PO-0001"]


def test_list_filters_by_status(manager, draft, sent_order):
    assert list_numbers(manager, status="draft") == [draft["number"]]


def test_open_filter_leaves_out_drafts(manager, draft, sent_order):
    assert list_numbers(manager, status="open") == [sent_order["number"]]


def test_list_filters_by_supplier(manager, draft):
    create_order(manager, create_supplier(manager, name="Sur"))

    assert list_numbers(manager, supplier_id=draft["supplier_id"]) == [draft["number"]]


def test_list_filters_by_product(manager, supplier, product, draft):
    create_order(manager, supplier, (create_product(manager, name="Masks"), 1))

    assert list_numbers(manager, product_id=product["id"]) == [draft["number"]]


def test_staff_read_orders(staff, draft):
    assert get_order(staff, draft) == draft


@pytest.mark.parametrize("suffix", ["", "/pdf"])
def test_another_center_cannot_read_an_order(other_center_manager, draft, suffix):
    assert other_center_manager.get(f"/orders/{draft['id']}{suffix}").status_code == 404


def test_line_shows_the_stock_and_what_is_on_order(manager, product, draft, sent_order):
    record_entry(manager, product, 3)

    (line,) = get_order(manager, draft)["lines"]

    assert (line["total_quantity"], line["on_order_quantity"]) == ("3", "10")


def test_order_lists_its_delivery_notes(manager, sent_order):
    create_order_note(manager, sent_order, 6, note_number="A-7")

    (note,) = get_order(manager, sent_order)["delivery_notes"]

    assert (note["note_number"], note["status"]) == ("A-7", "pending")


def test_pdf_is_in_the_reader_language(tenant, sent_order):
    reader = tenant.create_user("staff", language="es")

    assert "Pedido PO-0001" in read_pdf_text(reader, sent_order)


def test_pdf_names_the_sender_as_the_contact(manager, staff, sent_order):
    assert "Test manager" in read_pdf_text(staff, sent_order)


def test_pdf_shows_the_sku_of_the_preferred_supplier(manager, supplier):
    product = create_product(manager, supplier_id=supplier["id"], supplier_sku="ND-1")

    assert "ND-1" in read_pdf_text(manager, create_order(manager, supplier, (product, 1)))


def test_pdf_for_another_supplier_omits_the_supplier_sku(manager, supplier):
    product = create_product(manager, supplier_id=supplier["id"], supplier_sku="ND-1")
    order = create_order(manager, create_supplier(manager, name="Sur"), (product, 1))

    assert "ND-1" not in read_pdf_text(manager, order)
