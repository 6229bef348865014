from datetime import UTC, datetime

import pytest

from tests.support.api import (
    get_lot_quantities,
    get_total_quantity,
    post_exit,
    read_error,
    read_json,
    record_entry,
    record_exit,
    run_concurrently,
)


def preview_exit(client, product, quantity):
    body = {"product_id": product["id"], "quantity": quantity}
    return read_json(client.post("/movements/exit/preview", body))


@pytest.fixture
def two_lots(staff, product):
    record_entry(staff, product, 5, lot="A", expiry_date="2027-05-31")
    record_entry(staff, product, 5, lot="B", expiry_date="2027-03-31")


@pytest.mark.usefixtures("two_lots")
class TestWithTwoLots:
    def test_exit_allocates_earliest_expiry_first(self, staff, product):
        record_exit(staff, product, 7)

        assert get_lot_quantities(staff, product) == {"A": "3"}

    def test_exit_records_a_negative_movement_per_batch(self, staff, product):
        movements = record_exit(staff, product, 7)["movements"]

        assert [(row["lot"], row["quantity"]) for row in movements] == [("B", "-5"), ("A", "-2")]

    def test_preview_shows_what_remains_of_each_lot(self, staff, product):
        allocation = preview_exit(staff, product, 7)["allocation"]

        assert [(row["lot"], row["remaining_quantity"]) for row in allocation] == [
            ("B", "0"),
            ("A", "3"),
        ]

    def test_preview_writes_nothing(self, staff, product):
        preview_exit(staff, product, 7)

        assert get_total_quantity(staff, product) == "10"

    def test_previewed_allocation_is_accepted(self, staff, product):
        allocation = preview_exit(staff, product, 7)["allocation"]

        assert (
            record_exit(staff, product, 7, expected_allocation=allocation)["total_quantity"] == "3"
        )

    def test_changed_allocation_posts_nothing(self, staff, product):
        allocation = preview_exit(staff, product, 5)["allocation"]
        record_exit(staff, product, 1)

        post_exit(staff, product, 5, expected_allocation=allocation)

        assert get_total_quantity(staff, product) == "9"

    def test_changed_allocation_is_refused_with_the_new_one(self, staff, product):
        allocation = preview_exit(staff, product, 5)["allocation"]
        record_exit(staff, product, 1)

        response = post_exit(staff, product, 5, expected_allocation=allocation)

        assert read_error(response) == (409, "allocation_changed")
        assert [row["quantity"] for row in response.json()["params"]["allocation"]] == ["4", "1"]

    def test_exit_keeps_the_scanned_code_and_serial_number(self, staff, product):
        operation = record_exit(staff, product, 1, scanned_code="(21)S1", serial_number="S1")

        (movement,) = operation["movements"]
        assert (movement["scanned_code"], movement["serial_number"]) == ("(21)S1", "S1")

    def test_chosen_lot_overrides_fefo(self, staff, product):
        record_exit(staff, product, 2, lot="a")

        assert get_lot_quantities(staff, product) == {"B": "5", "A": "3"}

    @pytest.mark.parametrize(("hour", "expected_uses_expired"), [(21, False), (22, True)])
    def test_batch_expires_at_midnight_in_the_center(
        self, clock, staff, product, hour, expected_uses_expired
    ):
        clock.now = datetime(2027, 3, 31, hour, 30, tzinfo=UTC)

        assert preview_exit(staff, product, 1)["uses_expired"] is expected_uses_expired


@pytest.mark.usefixtures("two_lots")
class TestWithExpiredLot:
    @pytest.fixture(autouse=True)
    def expire_lot_b(self, clock, two_lots):
        clock.now = datetime(2027, 4, 15, tzinfo=UTC)

    def test_expired_stock_needs_confirmation(self, staff, product):
        assert read_error(post_exit(staff, product, 1)) == (409, "expired_stock_unconfirmed")

    def test_confirmed_exit_uses_expired_stock(self, staff, product):
        record_exit(staff, product, 1, confirm_expired=True)

        assert get_lot_quantities(staff, product) == {"B": "4", "A": "5"}

    def test_skip_expired_uses_in_date_stock(self, staff, product):
        record_exit(staff, product, 1, skip_expired=True)

        assert get_lot_quantities(staff, product) == {"B": "5", "A": "4"}

    def test_skip_expired_counts_only_in_date_stock_as_available(self, staff, product):
        assert (
            post_exit(staff, product, 6, skip_expired=True).json()["detail"] == "Only 5 available"
        )


def test_short_stock_blocks_the_exit_and_records_no_movement(staff, product):
    record_entry(staff, product, 4)

    response = post_exit(staff, product, 6)

    assert response.status_code == 422
    assert response.json() == {
        "code": "insufficient_stock",
        "detail": "Only 4 available",
        "params": {"available": "4"},
    }
    assert staff.list_items("/movements", type="exit") == []


def test_one_of_two_simultaneous_exits_finds_no_stock(staff, manager, product):
    record_entry(staff, product, 5)

    responses = run_concurrently(
        lambda: post_exit(staff, product, 5), lambda: post_exit(manager, product, 5)
    )

    failures = [response.json()["detail"] for response in responses if not response.is_success]
    assert failures == ["Only 0 available"]
