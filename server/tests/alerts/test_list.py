from datetime import UTC, datetime

from tests.support.api import create_product, read_error, read_json, record_entry


def create_low_product(manager, name, *, quantity):
    product = create_product(manager, name=name, min_level=10, max_level=30)
    if quantity:
        record_entry(manager, product, quantity)
    return product


def create_lot(manager, name, *, expiry_date):
    product = create_product(manager, name=name)
    record_entry(manager, product, 2, lot="L1", expiry_date=expiry_date, confirm_expired=True)
    return product


def create_alerts_of_every_urgency(manager):
    create_lot(manager, "Late lot", expiry_date="2027-02-01")
    create_lot(manager, "Early lot", expiry_date="2027-01-15")
    create_low_product(manager, "Slightly low", quantity=9)
    create_low_product(manager, "Very low", quantity=1)
    create_low_product(manager, "Empty", quantity=0)
    create_lot(manager, "Expired lot", expiry_date="2027-01-10")


def test_alerts_are_sorted_by_urgency(manager):
    create_alerts_of_every_urgency(manager)

    alerts = manager.list_items("/alerts")

    assert [(alert["urgency"], alert["product_name"]) for alert in alerts] == [
        ("expired", "Expired lot"),
        ("out_of_stock", "Empty"),
        ("below_min", "Very low"),
        ("below_min", "Slightly low"),
        ("expiring", "Early lot"),
        ("expiring", "Late lot"),
    ]


def test_pages_together_equal_the_list(manager):
    create_alerts_of_every_urgency(manager)

    pages = [read_json(manager.get("/alerts", limit=1))]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(read_json(manager.get("/alerts", limit=1, cursor=cursor)))

    assert [alert for page in pages for alert in page["items"]] == manager.list_items("/alerts")


def test_kind_filters_the_list(manager):
    create_alerts_of_every_urgency(manager)

    alerts = manager.list_items("/alerts", kind="expiring")

    assert [alert["product_name"] for alert in alerts] == ["Expired lot", "Early lot", "Late lot"]


def test_receipts_of_one_lot_are_one_alert(manager):
    product = create_lot(manager, "Gel", expiry_date="2027-01-20")
    record_entry(manager, product, 4, lot="L1", expiry_date="2027-01-20")

    [alert] = manager.list_items("/alerts")

    assert (alert["lot"], alert["expiry_date"], alert["quantity"]) == ("L1", "2027-01-20", "6")


def test_window_includes_its_last_day(manager):
    create_lot(manager, "Day 30", expiry_date="2027-02-10")
    create_lot(manager, "Day 31", expiry_date="2027-02-11")

    assert [alert["product_name"] for alert in manager.list_items("/alerts")] == ["Day 30"]


def test_each_user_has_a_window_of_their_own(manager, staff):
    create_lot(manager, "Gel", expiry_date="2027-03-01")

    read_json(manager.patch("/profile", {"expiry_warning_days": 60}))

    assert (len(manager.list_items("/alerts")), len(staff.list_items("/alerts"))) == (1, 0)


def test_lot_expires_at_midnight_in_the_center(manager, clock):
    create_lot(manager, "Gel", expiry_date="2027-03-31")

    clock.now = datetime(2027, 3, 31, 21, 30, tzinfo=UTC)
    [before_midnight] = manager.list_items("/alerts")
    clock.advance(hours=1)
    [after_midnight] = manager.list_items("/alerts")

    assert (before_midnight["urgency"], after_midnight["urgency"]) == ("expiring", "expired")


def test_another_center_sees_no_alert(manager, other_center_manager):
    create_alerts_of_every_urgency(manager)

    assert other_center_manager.list_items("/alerts") == []


def test_malformed_cursor_is_refused(staff):
    assert read_error(staff.get("/alerts", cursor="abc")) == (422, "invalid_input")
