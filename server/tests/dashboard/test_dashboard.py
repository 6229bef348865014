from tests.support.api import create_product, read_json, record_entry
from tests.support.delivery_notes import create_note
from tests.support.orders import create_order, create_sent_order


def get_dashboard(client):
    return read_json(client.get("/dashboard"))


def create_low_product(manager, **fields):
    return create_product(manager, min_level=10, max_level=30, **fields)


def test_center_sees_nothing_of_another_center(manager, supplier, other_center_manager):
    product = create_low_product(manager)
    record_entry(manager, product, 1, expiry_date="2027-01-20")
    create_sent_order(manager, supplier, (product, 20))
    create_note(manager, supplier)

    assert get_dashboard(other_center_manager) == {
        "below_min_count": 0,
        "below_min_on_order_count": 0,
        "expiring_batch_count": 0,
        "expiry_warning_days": 30,
        "open_order_count": 0,
        "oldest_open_order_sent_at": None,
        "pending_note_count": 0,
        "has_products": False,
        "urgent_alerts": [],
    }


def test_below_min_count_equals_the_filtered_stock_list(manager):
    for quantity in (1, 9, 10):
        record_entry(manager, create_low_product(manager), quantity)

    products = manager.list_items("/products", filter="below_min")

    assert get_dashboard(manager)["below_min_count"] == len(products) == 2


def test_only_a_sent_order_counts_as_on_order(manager, supplier):
    create_sent_order(manager, supplier, (create_low_product(manager), 20))
    create_order(manager, supplier, (create_low_product(manager), 20))

    assert get_dashboard(manager)["below_min_on_order_count"] == 1


def test_expiring_count_equals_its_list(manager):
    product = create_product(manager)
    for lot, expiry_date in [("A", "01-20"), ("A", "01-20"), ("B", "01-01"), ("C", "06-01")]:
        record_entry(
            manager, product, 1, lot=lot, expiry_date=f"2027-{expiry_date}", confirm_expired=True
        )

    alerts = manager.list_items("/alerts", kind="expiring")

    assert get_dashboard(manager)["expiring_batch_count"] == len(alerts) == 2


def test_expiring_count_uses_and_reports_the_window_of_the_user(manager):
    record_entry(manager, create_product(manager), 1, expiry_date="2027-03-01")
    read_json(manager.patch("/profile", {"expiry_warning_days": 60}))

    dashboard = get_dashboard(manager)

    assert (dashboard["expiring_batch_count"], dashboard["expiry_warning_days"]) == (1, 60)


def test_open_orders_exclude_drafts_and_report_the_oldest(manager, supplier, clock):
    product = create_product(manager)
    oldest_order = create_sent_order(manager, supplier, (product, 20))
    clock.advance(days=1)
    create_sent_order(manager, supplier, (product, 20))
    create_order(manager, supplier, (product, 20))

    dashboard = get_dashboard(manager)

    assert dashboard["open_order_count"] == 2
    assert dashboard["oldest_open_order_sent_at"] == oldest_order["sent_at"]


def test_pending_note_count_excludes_a_rejected_note(manager, supplier):
    create_note(manager, supplier)
    rejected_note = create_note(manager, supplier)
    read_json(manager.post(f"/delivery-notes/{rejected_note['id']}/reject"))

    assert get_dashboard(manager)["pending_note_count"] == 1


def test_many_alerts_of_one_urgency_do_not_hide_the_others(manager):
    for _ in range(5):
        create_low_product(manager)
    record_entry(manager, create_product(manager), 1, expiry_date="2027-01-20")

    urgencies = [alert["urgency"] for alert in get_dashboard(manager)["urgent_alerts"]]

    assert urgencies == ["out_of_stock", "out_of_stock", "out_of_stock", "expiring"]
