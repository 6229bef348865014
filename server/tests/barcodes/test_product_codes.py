import pytest

from lotwise.barcodes import InvalidBarcodeError, list_lookup_codes, normalize_barcode


def test_medical_code_is_stored_without_lot_and_expiry():
    assert normalize_barcode("01084377190426561729043010LD4471") == "08437719042656"


def test_in_house_code_with_invalid_gtin_check_digit_is_stored_unchanged():
    assert normalize_barcode("8437719042659") == "8437719042659"


def test_secondary_barcode_cannot_be_stored():
    with pytest.raises(InvalidBarcodeError, match="product code"):
        normalize_barcode("]C11728022910S7730")


def test_code_that_is_both_upc_e_and_ean_8_is_looked_up_as_both():
    assert list_lookup_codes("01234565") == ["00012345000065", "00000001234565"]


def test_malformed_code_has_no_lookup_codes():
    assert list_lookup_codes("+E742GZ10451A") == []
