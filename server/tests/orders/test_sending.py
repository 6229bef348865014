from tests.support.api import read_error, read_json, run_concurrently
from tests.support.orders import create_order, post_order_action


def send_order(client, order, **body):
    return read_json(post_order_action(client, order, "send", body))


def test_sending_opens_the_order(sent_order):
    assert (sent_order["status"], sent_order["is_open"]) == ("sent", True)
    assert sent_order["sent_at"] is not None


def test_sending_needs_a_line(manager, supplier):
    response = post_order_action(manager, create_order(manager, supplier), "send")

    assert read_error(response) == (422, "order_empty")


def test_cancelled_order_cannot_be_sent(manager, draft):
    post_order_action(manager, draft, "cancel")

    assert read_error(post_order_action(manager, draft, "send")) == (409, "order_status_conflict")


def test_draft_that_changed_since_its_review_is_not_sent(manager, supplier, draft):
    manager.patch(f"/orders/{draft['id']}", {"supplier_id": supplier["id"]})

    response = post_order_action(
        manager, draft, "send", {"expected_updated_at": draft["updated_at"]}
    )

    assert read_error(response) == (409, "order_changed")


def test_sending_queues_an_email_to_the_supplier(manager, draft, email_settings):
    order = send_order(manager, draft)

    assert (order["email_status"], order["email_recipient"]) == ("queued", "orders@norte.example")


def test_repeated_send_queues_one_email(manager, draft, email_settings, publisher):
    run_concurrently(*[lambda: send_order(manager, draft)] * 3)

    assert len(publisher.tasks) == 1


def test_order_is_only_marked_as_sent_on_request(manager, draft, email_settings):
    order = send_order(manager, draft, send_email=False)

    assert (order["status"], order["email_status"]) == ("sent", None)


def test_order_is_only_marked_as_sent_without_an_address(manager, supplier, draft, email_settings):
    manager.patch(f"/suppliers/{supplier['id']}", {"email": ""})

    order = send_order(manager, draft)

    assert (order["status"], order["email_status"]) == ("sent", None)


def test_order_is_only_marked_as_sent_without_smtp(sent_order):
    assert (sent_order["is_email_configured"], sent_order["email_status"]) == (False, None)


def test_resend_uses_the_current_address(manager, supplier, sent_order, email_settings):
    manager.patch(f"/suppliers/{supplier['id']}", {"email": "sales@norte.example"})

    order = read_json(post_order_action(manager, sent_order, "resend"))

    assert order["email_recipient"] == "sales@norte.example"


def test_resend_adds_nothing_while_an_email_is_queued(manager, draft, email_settings, publisher):
    send_order(manager, draft)

    read_json(post_order_action(manager, draft, "resend"))

    assert len(publisher.tasks) == 1


def test_resend_needs_smtp(manager, sent_order):
    response = post_order_action(manager, sent_order, "resend")

    assert read_error(response) == (409, "email_not_configured")


def test_resend_needs_an_address(manager, supplier, sent_order, email_settings):
    manager.patch(f"/suppliers/{supplier['id']}", {"email": ""})

    response = post_order_action(manager, sent_order, "resend")

    assert read_error(response) == (409, "supplier_email_missing")


def test_draft_cannot_be_resent(manager, draft, email_settings):
    assert read_error(post_order_action(manager, draft, "resend")) == (409, "order_status_conflict")


def test_sending_announces_the_ordered_products(manager, product, draft, publisher):
    send_order(manager, draft)

    (event,) = [event for event in publisher.events if event.resource == "products"]
    assert [str(product_id) for product_id in event.ids] == [product["id"]]
