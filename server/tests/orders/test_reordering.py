from tests.support.api import create_product, read_error, read_json, record_entry, run_concurrently
from tests.support.orders import (
    create_order,
    create_sent_order,
    create_supplier,
    get_line_quantities,
)


def create_stocked_product(client, name, *, stock, supplier=None, **fields):
    """Create a product with a minimum of 10 and a maximum of 40."""
    supplier_id = supplier and supplier["id"]
    product = create_product(
        client, name=name, min_level=10, max_level=40, supplier_id=supplier_id, **fields
    )
    record_entry(client, product, stock)
    return product


def draft_by_supplier(client):
    return read_json(client.post("/orders/draft-by-supplier"))


def list_drafts(client):
    drafts = client.list_items("/orders", status="draft")
    return [(draft["supplier_name"], get_line_quantities(draft["lines"])) for draft in drafts]


def add_product(client, product, quantity, **fields):
    body = {"product_id": product["id"], "quantity": quantity, **fields}
    return client.post("/orders/add-product", body)


def test_suggestions_are_maximum_less_stock_for_products_below_minimum(manager):
    create_stocked_product(manager, "Gauze", stock=5, pack_size=10)
    create_stocked_product(manager, "Masks", stock="9.5")
    create_stocked_product(manager, "Gloves", stock=10)

    suggestions = manager.list_items("/orders/suggestions")

    assert get_line_quantities(suggestions) == {"Gauze": "35", "Masks": "30.5"}


def test_suggestion_reports_what_is_on_order_without_subtracting_it(manager, supplier):
    product = create_stocked_product(manager, "Gauze", stock=5)
    create_sent_order(manager, supplier, (product, 20))

    (suggestion,) = manager.list_items("/orders/suggestions")

    assert (suggestion["quantity"], suggestion["on_order_quantity"]) == ("35", "20")


def test_suggestions_continue_from_the_cursor(manager):
    for name in ["Ácido", "Gauze"]:
        create_stocked_product(manager, name, stock=1)

    cursor = read_json(manager.get("/orders/suggestions", limit=1))["next_cursor"]

    suggestions = manager.list_items("/orders/suggestions", cursor=cursor)
    assert get_line_quantities(suggestions) == {"Gauze": "39"}


def test_drafting_makes_one_draft_per_preferred_supplier(manager):
    norte, sur = create_supplier(manager, name="Norte"), create_supplier(manager, name="Sur")
    create_stocked_product(manager, "Gauze", stock=1, supplier=norte)
    create_stocked_product(manager, "Gloves", stock=2, supplier=sur)
    create_stocked_product(manager, "Masks", stock=3, supplier=norte)

    draft_by_supplier(manager)

    assert list_drafts(manager) == [
        ("Sur", {"Gloves": "38"}),
        ("Norte", {"Gauze": "39", "Masks": "37"}),
    ]


def test_drafting_rounds_up_to_whole_packs(manager, supplier):
    create_stocked_product(manager, "Gauze", stock=5, supplier=supplier, pack_size=10)

    draft_by_supplier(manager)

    assert list_drafts(manager) == [(supplier["name"], {"Gauze": "40"})]


def test_drafting_subtracts_what_is_on_order(manager, supplier):
    product = create_stocked_product(manager, "Gauze", stock=5, supplier=supplier)
    create_sent_order(manager, supplier, (product, 20))

    draft_by_supplier(manager)

    assert list_drafts(manager) == [(supplier["name"], {"Gauze": "15"})]


def test_drafting_tops_up_the_existing_draft(manager, supplier):
    product = create_stocked_product(manager, "Gauze", stock=5, supplier=supplier)
    create_order(manager, supplier, (product, 20))

    draft_by_supplier(manager)

    assert list_drafts(manager) == [(supplier["name"], {"Gauze": "35"})]


def test_simultaneous_drafting_orders_each_product_once(manager, supplier):
    create_stocked_product(manager, "Gauze", stock=5, supplier=supplier)

    run_concurrently(*[lambda: draft_by_supplier(manager)] * 4)

    assert list_drafts(manager) == [(supplier["name"], {"Gauze": "35"})]


def test_drafting_counts_products_without_a_preferred_supplier(manager):
    create_stocked_product(manager, "Gauze", stock=5)

    assert draft_by_supplier(manager) == {"order_ids": [], "unassigned_product_count": 1}


def test_added_product_joins_the_draft_of_its_preferred_supplier(manager, supplier, draft):
    masks = create_product(manager, name="Masks", supplier_id=supplier["id"])

    add_product(manager, masks, 3)

    assert list_drafts(manager) == [(supplier["name"], {"Gauze": "10", "Masks": "3"})]


def test_adding_a_drafted_product_raises_its_quantity(manager, supplier, product, draft):
    add_product(manager, product, 3, supplier_id=supplier["id"])

    assert list_drafts(manager) == [(supplier["name"], {"Gauze": "13"})]


def test_adding_a_product_never_extends_a_sent_order(manager, supplier, product, sent_order):
    add_product(manager, product, 3, supplier_id=supplier["id"])

    assert list_drafts(manager) == [(supplier["name"], {"Gauze": "3"})]


def test_adding_a_product_without_a_preferred_supplier_asks_for_one(manager, product):
    assert read_error(add_product(manager, product, 3)) == (422, "supplier_required")


def test_adding_past_the_quantity_limit_is_refused(manager, supplier, product, draft):
    assert add_product(manager, product, 999999999, supplier_id=supplier["id"]).status_code == 422


def test_product_that_needs_nothing_is_suggested_as_one_pack(manager):
    product = create_stocked_product(manager, "Gauze", stock=45, pack_size=12)

    assert read_json(manager.get(f"/orders/suggestions/{product['id']}"))["quantity"] == "12"
