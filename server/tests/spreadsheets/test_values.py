from datetime import date
from decimal import Decimal

import pytest

from lotwise.spreadsheets.parsing.dates import parse_expiry_date
from lotwise.spreadsheets.parsing.errors import SpreadsheetError
from lotwise.spreadsheets.parsing.numbers import parse_quantity
from lotwise.spreadsheets.parsing.texts import normalize_unit
from tests.spreadsheets.files import build_csv, build_xlsx, parse_file

AMBIGUOUS_DATE_FILE = "Name,Quantity,Expiry\nGauze,1,03/04/2029"
AMBIGUOUS_NUMBER_FILE = "Name;Quantity\nGauze;1.250"


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("1,5", "1.5"),
        ("1.5", "1.5"),
        ("0,250", "0.25"),
        ("1.234,5", "1234.5"),
        ("1,234,567", "1234567"),
        ("1'234.5", "1234.5"),
        ("2.5e+00", "2.5"),
        (1.234, "1.234"),
        (0.1 + 0.2, "0.3"),
    ],
)
@pytest.mark.parametrize("separator", ["point", "comma"])
def test_unambiguous_number_ignores_the_decimal_separator(cell, expected, separator):
    assert parse_quantity(cell, separator) == Decimal(expected)


@pytest.mark.parametrize(
    "cell",
    [
        *["2029-04-30", "2029/4/30", "20290430", "2029-04-30T00:00:00", "30.04.2029", "30-Apr-29"],
        *["April 30th, 2029", "30 de abril de 2029", "30 avr. 2029", 47238.0],
        *["04/29", "4/2029", "2029-04", "abr-29", "April 2029"],
    ],
)
def test_expiry_spelling_is_read(cell):
    assert parse_expiry_date(cell, "day_first") == date(2029, 4, 30)


@pytest.mark.parametrize(
    ("spelling", "expected"), [("Each", "unit"), ("BOÎTE", "box"), ("mL", "ml"), ("Jar", "Jar")]
)
def test_common_units_become_codes_and_others_stay(spelling, expected):
    assert normalize_unit(spelling) == expected


@pytest.mark.parametrize(
    ("heading", "cell", "expected_code"),
    [
        ("Barcode", "8.41E+12", "damaged_code"),
        ("Barcode", 8410000000000, "damaged_code"),
        ("Barcode", 1.08412345678905e17, "damaged_code"),
        ("Barcode", "(01)123", "invalid_barcode"),
        ("SKU", date(2027, 3, 12), "damaged_code"),
        ("SKU", "x" * 101, "text_too_long"),
        ("Supplier", "#REF!", "formula_error"),
        ("Quantity", "1,2,3", "invalid_number"),
        ("Quantity", "NaN", "invalid_number"),
        ("Quantity", -3, "negative_number"),
        ("Quantity", 1e12, "number_too_large"),
        ("Quantity", 0.0004, "too_many_decimals"),
        ("Pack size", 0, "zero_not_allowed"),
        ("Expiry", "31/02/2029", "invalid_date"),
        ("Expiry", 2029, "invalid_date"),
    ],
)
def test_invalid_cell_is_reported_with_row_column_and_cause(heading, cell, expected_code):
    rows, errors = parse_file(build_xlsx(Stock=[["Title"], ["Name", heading], ["Gauze", cell]]))

    assert rows == []
    assert [(error.row, error.column, error.code) for error in errors] == [
        (3, heading, expected_code)
    ]


def test_lot_without_a_quantity_is_an_error():
    _, [error] = parse_file("Name,Quantity,Lot\nGauze,,L1")

    assert (error.column, error.detail) == ("Quantity", "A lot or expiry needs a quantity")


def test_unquoted_delimiter_is_an_error():
    _, [error] = parse_file("Name,Quantity\nGauze,7,5")

    assert error.code == "too_many_cells"


def test_placeholder_is_an_empty_cell_except_as_a_name():
    [row], _ = parse_file("Name,SKU,Expiry\nN/A,N/A,-")

    assert (row.name, row.sku, row.expiry_date) == ("N/A", None, None)


def test_zero_minimum_and_maximum_mean_levels_not_set():
    [row], _ = parse_file("Name,Min,Max\nGauze,0,0")

    assert (row.min_level, row.max_level) == (None, None)


def test_ambiguous_date_order_is_refused_with_both_readings():
    with pytest.raises(SpreadsheetError, match="can mean 2029-04-03 or 2029-03-04"):
        parse_file(AMBIGUOUS_DATE_FILE)


def test_chosen_date_order_is_applied():
    [row], _ = parse_file(AMBIGUOUS_DATE_FILE, date_order="month_first")

    assert row.expiry_date == date(2029, 3, 4)


def test_date_against_the_order_of_its_column_is_an_error():
    dates = ["30/04/2029", "31/05/2029", "06/30/2029"]

    _, [error] = parse_file(build_csv([["Name", "Qty", "Expiry"], *(["A", 1, d] for d in dates)]))

    assert (error.row, error.code) == (4, "inconsistent_date_order")


def test_ambiguous_decimal_separator_is_refused_with_both_readings():
    with pytest.raises(SpreadsheetError, match=r"can mean 1\.25 or 1250"):
        parse_file(AMBIGUOUS_NUMBER_FILE)


def test_chosen_decimal_separator_is_applied():
    [row], _ = parse_file(AMBIGUOUS_NUMBER_FILE, decimal_separator="comma")

    assert row.quantity == 1250
