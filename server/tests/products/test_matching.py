from decimal import Decimal
from uuid import uuid4

from lotwise.products.matching import (
    ProductIdentity,
    ProductMatch,
    compare_products,
    get_only_exact_match,
)


def build_product(*, sku="GAU-10", unit="pack", **unit_counts):
    barcodes = {code: Decimal(unit_count) for code, unit_count in unit_counts.items()}
    return ProductIdentity(uuid4(), "Gauze", sku, unit, barcodes)


def test_same_barcode_unit_count_and_unit_match_exactly():
    source = build_product(single=1, box=10)

    assert compare_products(source, build_product(sku="OTHER", box=10)) == "exact"


def test_same_barcode_with_another_unit_is_proposed():
    assert compare_products(build_product(box=1), build_product(unit="box", box=1)) == "proposed"


def test_same_barcode_with_another_unit_count_is_proposed():
    assert compare_products(build_product(box=10), build_product(sku="OTHER", box=1)) == "proposed"


def test_same_sku_alone_is_proposed():
    assert compare_products(build_product(), build_product(sku="gau-10")) == "proposed"


def test_same_name_alone_is_no_match():
    assert compare_products(build_product(), build_product(sku="OTHER")) is None


def test_two_exact_matches_leave_the_choice_to_the_user():
    matches = [ProductMatch(build_product(), "exact"), ProductMatch(build_product(), "exact")]

    assert get_only_exact_match(matches) is None
