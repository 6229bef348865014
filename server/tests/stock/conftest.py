import pytest

from tests.support.api import create_product


@pytest.fixture
def product(manager):
    return create_product(manager)
