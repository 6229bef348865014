from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import uuid4

from lotwise.stock.fefo import AvailableBatch, allocate_fefo


def build_batch(lot, expiry_date, *, quantity=5, received_day=1):
    received_at = datetime(2027, 1, received_day, tzinfo=UTC)
    return AvailableBatch(uuid4(), uuid4(), lot, expiry_date, Decimal(quantity), received_at)


def allocate_lots(batches, quantity):
    return [
        (taken.batch.lot, taken.quantity) for taken in allocate_fefo(batches, Decimal(quantity))
    ]


def test_earliest_expiry_is_taken_first():
    batches = [build_batch("A", date(2027, 5, 1)), build_batch("B", date(2027, 3, 1))]

    assert allocate_lots(batches, 7) == [("B", 5), ("A", 2)]


def test_batch_without_expiry_is_taken_last():
    batches = [build_batch("A", None), build_batch("B", date(2099, 1, 1), received_day=2)]

    assert allocate_lots(batches, 6) == [("B", 5), ("A", 1)]


def test_equal_expiry_takes_the_oldest_receipt_first():
    expiry_date = date(2027, 5, 1)
    batches = [build_batch("A", expiry_date, received_day=2), build_batch("B", expiry_date)]

    assert allocate_lots(batches, 1) == [("B", 1)]


def test_empty_batch_is_not_allocated():
    batches = [build_batch("A", date(2027, 3, 1), quantity=0), build_batch("B", None)]

    assert allocate_lots(batches, 1) == [("B", 1)]
