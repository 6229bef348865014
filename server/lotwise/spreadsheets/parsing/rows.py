"""Validation of each row by itself."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache, partial
from typing import Any

from lotwise.spreadsheets.parsing.cells import PLACEHOLDERS, Cell, quote_cell
from lotwise.spreadsheets.parsing.dates import DateOrder, parse_expiry_date
from lotwise.spreadsheets.parsing.errors import InvalidValueError, RowError
from lotwise.spreadsheets.parsing.headings import UNIT_COUNT_FIELDS, ImportField
from lotwise.spreadsheets.parsing.notation import infer_date_order, infer_decimal_separator
from lotwise.spreadsheets.parsing.numbers import (
    DecimalSeparator,
    parse_positive_quantity,
    parse_quantity,
)
from lotwise.spreadsheets.parsing.reading import SheetRow
from lotwise.spreadsheets.parsing.table import ColumnMapping, Table
from lotwise.spreadsheets.parsing.texts import (
    normalize_unit,
    parse_code,
    parse_product_barcode,
    parse_text,
)

MAX_NAME_LENGTH = 200
MAX_CODE_LENGTH = 100
MAX_UNIT_LENGTH = 30

QUANTITY_FIELDS: tuple[ImportField, ...] = ("min_level", "max_level", "quantity")
POSITIVE_QUANTITY_FIELDS: tuple[ImportField, ...] = ("pack_size", *UNIT_COUNT_FIELDS.values())


@dataclass(frozen=True, slots=True)
class RowBarcode:
    field: ImportField
    code: str
    unit_count: Decimal | None


@dataclass(frozen=True, slots=True, kw_only=True)
class ProductRow:
    """The values of a row. None stands for an empty cell or an unmapped column."""

    source: SheetRow
    barcodes: list[RowBarcode]
    name: str | None = None
    sku: str | None = None
    unit: str | None = None
    min_level: Decimal | None = None
    max_level: Decimal | None = None
    supplier: str | None = None
    supplier_sku: str | None = None
    pack_size: Decimal | None = None
    quantity: Decimal | None = None
    lot: str | None = None
    expiry_date: date | None = None


class RowParser:
    """Parses the rows of one table, and collects the errors found in them."""

    def __init__(
        self,
        table: Table,
        mapping: ColumnMapping,
        *,
        date_order: DateOrder | None = None,
        decimal_separator: DecimalSeparator | None = None,
    ) -> None:
        self.table = table
        self.mapping = mapping
        self.errors: list[RowError] = []
        date_indexes = self._get_indexes("expiry_date")
        number_indexes = self._get_indexes(*QUANTITY_FIELDS, *POSITIVE_QUANTITY_FIELDS)
        self._cell_parsers = build_cell_parsers(
            date_order or infer_date_order(table, date_indexes),
            decimal_separator or infer_decimal_separator(table, number_indexes),
        )

    def iterate_valid_rows(self) -> Iterator[ProductRow]:
        for source in self.table.rows:
            try:
                if row := self._parse_row(source):
                    yield row
            except InvalidValueError as error:
                self.add_error(source, error.field, error)

    def add_error(
        self, source: SheetRow, field: ImportField | None, error: InvalidValueError
    ) -> None:
        index = self.mapping.get(field) if field else None
        value = "" if index is None else quote_cell(source.get_cell(index))
        self.errors.append(
            RowError(
                row=source.number,
                column=None if index is None else self.table.get_column_label(index),
                code=error.code,
                params={"value": value, **error.params},
            )
        )

    def _get_indexes(self, *fields: ImportField) -> list[int]:
        return [self.mapping[field] for field in fields if field in self.mapping]

    def _parse_row(self, source: SheetRow) -> ProductRow | None:
        if any(cell != "" for cell in source.cells[len(self.table.headings) :]):
            raise InvalidValueError("too_many_cells")
        previous_error_count = len(self.errors)
        values: dict[str, Any] = {}
        for field, index in self.mapping.items():
            cell = source.get_cell(index)
            if cell == "" or (cell in PLACEHOLDERS and field != "name"):
                continue
            try:
                values[field] = self._cell_parsers[field](cell)
            except InvalidValueError as error:
                self.add_error(source, field, error)
        return build_row(source, values) if len(self.errors) == previous_error_count else None


def build_row(source: SheetRow, values: dict[str, Any]) -> ProductRow:
    if "quantity" not in values and ("lot" in values or "expiry_date" in values):
        raise InvalidValueError("quantity_missing", field="quantity")
    # Inventory programs write 0 for a level that is not set.
    if values.get("max_level") == 0 and not values.get("min_level"):
        del values["max_level"]
        values.pop("min_level", None)
    barcodes = []
    for field, count_field in UNIT_COUNT_FIELDS.items():
        code, unit_count = values.pop(field, None), values.pop(count_field, None)
        if code:
            barcodes.append(RowBarcode(field, code, unit_count))
    return ProductRow(source=source, barcodes=barcodes, **values)


def build_cell_parsers(
    date_order: DateOrder, decimal_separator: DecimalSeparator
) -> dict[ImportField, Callable[[Cell], object]]:
    """Return a parser for each field. They are cached because rows repeat most of their values."""
    name_parser = partial(parse_text, max_length=MAX_NAME_LENGTH)
    code_parser = partial(parse_code, max_length=MAX_CODE_LENGTH)
    barcode_parser = cache(partial(parse_product_barcode, max_length=MAX_CODE_LENGTH))
    quantity_parser = cache(partial(parse_quantity, decimal_separator=decimal_separator))
    positive_parser = cache(partial(parse_positive_quantity, decimal_separator=decimal_separator))
    return {
        "name": name_parser,
        "sku": code_parser,
        "unit": cache(lambda cell: normalize_unit(parse_text(cell, MAX_UNIT_LENGTH))),
        "supplier": name_parser,
        "supplier_sku": code_parser,
        "lot": code_parser,
        "expiry_date": cache(partial(parse_expiry_date, date_order=date_order)),
        **dict.fromkeys(UNIT_COUNT_FIELDS, barcode_parser),
        **dict.fromkeys(QUANTITY_FIELDS, quantity_parser),
        **dict.fromkeys(POSITIVE_QUANTITY_FIELDS, positive_parser),
    }
