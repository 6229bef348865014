"""Causes for refusing a whole file, and for refusing one row."""

from dataclasses import dataclass
from decimal import Decimal

from lotwise.core.errors import InvalidInputError
from lotwise.core.quantities import format_quantity
from lotwise.spreadsheets.parsing.headings import ImportField

FILE_MESSAGES = {
    "spreadsheet_too_large": "The file is larger than {limit} MB",
    "spreadsheet_unpacked_too_large": "The workbook is larger than {limit} MB when unpacked",
    "spreadsheet_too_many_rows": "The file has more than {limit} rows",
    "spreadsheet_too_many_columns": "The file has more than {limit} columns",
    "spreadsheet_too_many_cells": "The file spans more than {limit} cells",
    "spreadsheet_empty": "The file has no product rows",
    "spreadsheet_unreadable": "The file is not a readable CSV, XLSX or XLS file",
    "spreadsheet_password_protected": "The workbook is protected by a password",
    "spreadsheet_unclosed_quote": "Row {row} has a quotation mark that does not close its cell",
    "spreadsheet_sheet_not_found": 'The file has no sheet "{sheet}" with values',
    "spreadsheet_name_column_missing": "No column holds the product name. Headings: {headings}",
    "spreadsheet_column_not_found": "columns must have indexes below {limit}, got {index}",
    "ambiguous_sheet": "Several sheets hold products: {sheets}. Choose the sheet",
    "ambiguous_date_order": 'Row {row}, column {column}: "{value}" can mean {day_first} or '
    "{month_first}. Choose the date order: day_first or month_first",
    "ambiguous_decimal_separator": 'Row {row}, column {column}: "{value}" can mean {point} or '
    "{comma}. Choose the decimal separator: point or comma",
}

ROW_MESSAGES = {
    "too_many_cells": "The row has more cells than there are headings",
    "formula_error": "The cell holds the formula error {value}",
    "text_too_long": "The text is longer than {limit} characters",
    "damaged_code": 'The spreadsheet changed this code to "{value}". Format the column as text '
    "and enter the code again",
    "invalid_barcode": '"{value}" is not a valid barcode',
    "invalid_number": '"{value}" is not a number',
    "negative_number": "{value} is negative",
    "zero_not_allowed": "The number must be greater than 0",
    "number_too_large": "{value} is too large",
    "too_many_decimals": "{value} has more than {limit} decimal places",
    "invalid_date": '"{value}" is not a valid expiry date',
    "inconsistent_date_order": '"{value}" has day and month in another order than the other dates',
    "name_missing": "The product has no name",
    "quantity_missing": "A lot or expiry needs a quantity",
    "max_level_missing": "A minimum needs a maximum",
    "max_level_too_low": "The maximum ({max_level}) must be above the minimum ({min_level})",
    "conflicting_value": '"{value}" differs from row {row}, which is the same product',
    "barcode_in_use": 'Barcode {value} belongs to "{product}"',
    "too_many_barcodes": "A product can have at most {limit} barcodes",
    "ambiguous_name": 'Several products are named "{value}". Add the SKU or barcode',
    "unit_locked": 'The product has movements, so its unit stays "{unit}"',
    "lot_recalled": "Lot {value} is recalled",
}


def format_params(params: dict[str, object]) -> dict[str, str]:
    return {
        name: format_quantity(value) if isinstance(value, Decimal) else str(value)
        for name, value in params.items()
    }


class SpreadsheetError(InvalidInputError):
    """The file cannot be imported as it is. `code` is a key of `FILE_MESSAGES`."""

    def __init__(self, code: str, /, **params: object) -> None:
        texts = format_params(params)
        super().__init__(code, FILE_MESSAGES[code].format(**texts), **texts)


class InvalidValueError(Exception):
    """A row cannot be imported. `code` is a key of `ROW_MESSAGES`."""

    def __init__(self, code: str, /, field: ImportField | None = None, **params: object) -> None:
        super().__init__(code)
        self.code = code
        self.field = field
        self.params = format_params(params)


@dataclass(frozen=True, slots=True)
class RowError:
    row: int
    # The heading; None if the cause is the row as a whole or a column that the file lacks.
    column: str | None
    code: str
    params: dict[str, str]

    @property
    def detail(self) -> str:
        return ROW_MESSAGES[self.code].format(**self.params)


def describe_row_error(row: int, column: str | None, detail: str) -> str:
    return f"Row {row}, column {column}: {detail}" if column else f"Row {row}: {detail}"
