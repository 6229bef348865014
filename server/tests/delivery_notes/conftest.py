import pytest

from tests.support.api import create_product
from tests.support.orders import create_sent_order


@pytest.fixture
def gauze(manager):
    return create_product(manager, name="Gauze")


@pytest.fixture
def gloves(manager):
    return create_product(manager, name="Gloves")


@pytest.fixture
def send_order(manager, supplier):
    """Send an order for 10 of each given product."""
    return lambda *products: create_sent_order(
        manager, supplier, *[(product, 10) for product in products]
    )


@pytest.fixture
def order(send_order, gauze):
    """A sent order for 10 of gauze."""
    return send_order(gauze)
