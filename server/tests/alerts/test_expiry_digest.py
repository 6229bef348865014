from datetime import datetime

import pytest

from lotwise.alerts.expiry import check_center_expiry, list_open_alerts
from lotwise.models.organization import Center
from tests.support.api import create_product, record_entry, record_exit
from tests.support.pushes import list_queued_pushes


@pytest.fixture
def product(manager):
    product = create_product(manager)
    record_entry(manager, product, 5, lot="A", expiry_date="2027-02-01")
    return product


@pytest.fixture
def run_check(database, tenant):
    """Run the job at a UTC time, and return every push so far. The center is at UTC+1."""

    def run_check_at(utc_time):
        with database.create_owner_session() as session, session.begin():
            center = session.get_one(Center, tenant.center_id)
            check_center_expiry(session, center, now=datetime.fromisoformat(f"{utc_time}Z"))
        return list_queued_pushes(database, tenant.center_id)

    return run_check_at


def test_one_digest_covers_all_expiring_products(manager, product, run_check):
    record_entry(manager, create_product(manager), 1, expiry_date="2027-01-20")

    assert run_check("2027-01-11T07:00") == [
        {"kind": "expiry_digest", "product_count": 2, "day_count": 30}
    ]


def test_no_digest_before_eight_in_the_center(product, run_check):
    assert run_check("2027-01-11T06:45") == []


def test_missed_morning_is_caught_up_later_that_day(product, run_check):
    assert len(run_check("2027-01-11T15:00")) == 1


def test_check_runs_once_a_day(manager, product, run_check):
    run_check("2027-01-11T07:00")
    record_entry(manager, create_product(manager), 1, expiry_date="2027-01-20")

    assert len(run_check("2027-01-11T07:15")) == 1


def test_no_digest_when_nothing_is_new(product, run_check):
    run_check("2027-01-11T07:00")

    assert len(run_check("2027-01-12T07:00")) == 1


def test_further_lot_entering_the_window_is_new(manager, product, run_check):
    record_entry(manager, product, 5, lot="B", expiry_date="2027-02-11")
    run_check("2027-01-11T07:00")

    assert len(run_check("2027-01-12T07:00")) == 2


def test_used_lot_resolves_the_stored_alert(database, tenant, manager, product, run_check):
    run_check("2027-01-11T07:00")
    record_exit(manager, product, 5)

    run_check("2027-01-12T07:00")

    with database.create_owner_session() as session:
        assert list_open_alerts(session, tenant.center_id) == []


def test_stored_alert_is_not_listed_twice(manager, product, run_check):
    run_check("2027-01-11T07:00")

    assert len(manager.list_items("/alerts")) == 1
