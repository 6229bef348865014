import json
from contextlib import suppress
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lotwise.barcodes import MAX_CODE_LENGTH, InvalidBarcodeError, normalize_barcode, parse_barcode
from lotwise.barcodes.hibc import CHARACTER_SET, calculate_check_character

CASES = [
    json.loads(line) for line in Path(__file__).with_name("cases.jsonl").read_text().splitlines()
]
VALID_CASES = [case for case in CASES if not case.get("error")]
INVALID_CASES = [case for case in CASES if case.get("error")]
FIELDS = ["format", "product_code", "lot", "expiry_date", "serial_number", "quantity"]


def get_case_id(case):
    return f"{case['format']}: {case['note']}"


@st.composite
def mutated_codes(draw):
    code = draw(st.sampled_from(CASES))["input"]
    start = draw(st.integers(0, len(code)))
    end = draw(st.integers(start, len(code)))
    return code[:start] + draw(st.text("0123456789AS$+/()[]%\x00\x1d ٣", max_size=8)) + code[end:]


@st.composite
def hibc_codes_with_valid_check_character(draw):
    prefix = draw(st.sampled_from(["+", "+$$", "+$$+", "+A1231/", "+A12345/$$", "+A12345/$1/14D"]))
    data = prefix + draw(st.text("0123456789", max_size=9)) + draw(st.text(CHARACTER_SET))
    return data + calculate_check_character(data)


arbitrary_codes = st.text() | mutated_codes() | hibc_codes_with_valid_check_character()


@pytest.mark.parametrize("case", VALID_CASES, ids=get_case_id)
def test_valid_code_gives_expected_fields(case):
    scan = parse_barcode(case["input"])

    values = {field: getattr(scan, field) for field in FIELDS}
    assert json.loads(json.dumps(values, default=str)) == {field: case[field] for field in FIELDS}


@pytest.mark.parametrize("case", INVALID_CASES, ids=get_case_id)
def test_invalid_code_is_rejected(case):
    with pytest.raises(InvalidBarcodeError):
        parse_barcode(case["input"])


@pytest.mark.parametrize("code", ["", " \r\n", "]C1", "A\x00B", "A" * (MAX_CODE_LENGTH + 1)])
def test_empty_unprintable_or_oversized_code_is_rejected(code):
    with pytest.raises(InvalidBarcodeError):
        parse_barcode(code)


def test_digital_link_scheme_is_case_insensitive():
    scan = parse_barcode("HTTPS://ID.GS1.ORG/01/08437719042656/10/DL904")

    assert (scan.product_code, scan.lot) == ("08437719042656", "DL904")


def test_lot_that_ends_in_an_expiry_is_ambiguous():
    assert parse_barcode("010843771904265610AB1217280331").is_lot_ambiguous


def test_lot_is_not_ambiguous_when_the_code_has_an_expiry():
    assert not parse_barcode("01084377190426561729043010AB1217280331").is_lot_ambiguous


@settings(max_examples=1000, derandomize=True, deadline=None)
@given(arbitrary_codes)
def test_arbitrary_input_gives_printable_fields_or_an_invalid_barcode_error(code):
    with suppress(InvalidBarcodeError):
        scan = parse_barcode(code)

        texts = [scan.product_code, scan.lot, scan.serial_number]
        assert all(text is None or (text and text.isprintable()) for text in texts)


@pytest.mark.parametrize(
    "case", [case for case in VALID_CASES if case["product_code"]], ids=get_case_id
)
def test_normalization_is_idempotent(case):
    stored_code = normalize_barcode(case["input"])

    assert normalize_barcode(stored_code) == stored_code
