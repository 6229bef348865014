from datetime import date
from decimal import Decimal

import pytest

from lotwise.barcodes import InvalidBarcodeError, merge_scans, parse_barcode


def merge_codes(primary_code, secondary_code):
    return merge_scans(parse_barcode(primary_code), parse_barcode(secondary_code))


def test_split_gs1_label_is_merged():
    scan = merge_codes("]C10128437719042650", "]C11728022910S7730")

    assert (scan.product_code, scan.lot) == ("28437719042650", "S7730")
    assert scan.expiry_date == date(2028, 2, 29)


def test_split_hibc_label_is_merged():
    scan = merge_codes("+E742GZ104511", "+$$3290615W2041C")

    assert (scan.product_code, scan.lot) == ("E742GZ10451", "W204")


def test_secondary_barcode_without_a_date_keeps_the_expiry():
    scan = merge_codes("(01)08437719042656(17)280731", "(10)T-5520")

    assert scan.expiry_date == date(2028, 7, 31)


def test_data_matrix_completes_the_ean_of_the_same_product():
    assert merge_codes("8437719042656", "01084377190426561729043010LD4471").lot == "LD4471"


def test_barcode_of_another_product_is_rejected():
    with pytest.raises(InvalidBarcodeError, match="product code"):
        merge_codes("54713826", "01084377190426561729043010LD4471")


def test_hibc_secondary_barcode_of_another_product_is_rejected():
    with pytest.raises(InvalidBarcodeError, match="link character"):
        merge_codes("+E742GZ104522", "+$$3290615W2041C")


def test_secondary_barcode_of_another_lot_is_rejected():
    with pytest.raises(InvalidBarcodeError, match="lot must be"):
        merge_codes("(01)08437719042656(10)A1", "(17)280731(10)B2")


@pytest.mark.parametrize(
    ("code", "expected_quantity"),
    [
        pytest.param("(01)08437719042656", 10, id="unit_count without a quantity"),
        pytest.param("(01)08437719042656(30)120", 120, id="AI 30 replaces unit_count"),
        pytest.param("+E742GZ10451/$$8123290131L779L", 12, id="HIBC replaces unit_count"),
        pytest.param("(02)08437719042656(37)48", 480, id="AI 37 multiplies unit_count"),
    ],
)
def test_entry_quantity(code, expected_quantity):
    assert parse_barcode(code).get_entry_quantity(unit_count=Decimal(10)) == expected_quantity
