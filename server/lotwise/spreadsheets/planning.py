"""Matching of rows to products. The result is data: nothing here reads or writes the database."""

from collections import defaultdict
from dataclasses import dataclass, field, replace
from datetime import date
from decimal import Decimal
from functools import lru_cache
from typing import Any
from uuid import UUID

from lotwise.core.text import normalize_identifier, normalize_search_text
from lotwise.models.base import generate_id
from lotwise.products.schemas import MAX_BARCODE_COUNT
from lotwise.spreadsheets.parsing.errors import InvalidValueError
from lotwise.spreadsheets.parsing.headings import UNIT_COUNT_FIELDS, ImportField
from lotwise.spreadsheets.parsing.rows import ProductRow
from lotwise.spreadsheets.parsing.texts import normalize_unit

PRODUCT_FIELDS: tuple[ImportField, ...] = (
    "name",
    "sku",
    "unit",
    "min_level",
    "max_level",
    "supplier",
    "supplier_sku",
    "pack_size",
)

# The rows of one product repeat its name.
normalize_name = lru_cache(maxsize=256)(normalize_search_text)


@dataclass(frozen=True, slots=True, kw_only=True)
class ProductValues:
    name: str = ""
    sku: str = ""
    unit: str = "unit"
    min_level: Decimal = Decimal(0)
    max_level: Decimal | None = None
    supplier: str | None = None
    # None while `supplier` is only a name from the file.
    supplier_id: UUID | None = None
    supplier_sku: str = ""
    pack_size: Decimal | None = None
    # The unit count of each barcode, in the product's order.
    barcodes: dict[str, Decimal] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class OpeningLot:
    lot: str
    expiry_date: date | None
    quantity: Decimal


@dataclass(eq=False, slots=True, kw_only=True)
class PlannedProduct:
    id: UUID = field(default_factory=generate_id)
    values: ProductValues = field(default_factory=ProductValues)
    # None for a product that the import creates.
    stored_values: ProductValues | None = None
    has_movements: bool = False
    recalled_lot_keys: frozenset[str] = frozenset()
    opening_lots: list[OpeningLot] = field(default_factory=list)
    # For each field and barcode, the first row that gave it a value.
    field_row_numbers: dict[ImportField, int] = field(default_factory=dict)
    barcode_row_numbers: dict[str, int] = field(default_factory=dict)

    @property
    def is_created(self) -> bool:
        return self.stored_values is None

    @property
    def is_updated(self) -> bool:
        return not self.is_created and self.values != self.stored_values

    @property
    def is_written(self) -> bool:
        return self.is_created or self.is_updated or bool(self.opening_lots)


class ImportPlan:
    """The products of a center as they will be once the added rows are imported."""

    def __init__(self, stored_products: list[PlannedProduct]) -> None:
        self.ignored_lot_count = 0
        self._by_id: dict[UUID, PlannedProduct] = {}
        self._by_sku: dict[str, PlannedProduct] = {}
        self._by_barcode: dict[str, PlannedProduct] = {}
        self._by_name: defaultdict[str, set[PlannedProduct]] = defaultdict(set)
        for product in stored_products:
            self._index_product(product)

    @property
    def products(self) -> list[PlannedProduct]:
        """The products that a row matched or created, in file order."""
        return list(self._by_id.values())

    def add_row(self, row: ProductRow) -> None:
        """Apply `row`, or raise `InvalidValueError` and leave the plan unchanged."""
        product = self._find_product(row) or PlannedProduct()
        values = replace(
            product.values,
            **collect_changes(product, row),
            barcodes=self._merge_barcodes(product, row),
        )
        check_values(product, values)
        if row.quantity and normalize_identifier(row.lot or "") in product.recalled_lot_keys:
            raise InvalidValueError("lot_recalled", "lot")

        product.values = values
        for name in PRODUCT_FIELDS:
            if getattr(row, name) is not None:
                product.field_row_numbers.setdefault(name, row.source.number)
        for barcode in row.barcodes:
            if barcode.unit_count:
                product.barcode_row_numbers.setdefault(barcode.code, row.source.number)
        self._by_id[product.id] = product
        self._index_product(product)
        if row.quantity and product.has_movements:
            self.ignored_lot_count += 1
        elif row.quantity:
            product.opening_lots.append(OpeningLot(row.lot or "", row.expiry_date, row.quantity))

    def _index_product(self, product: PlannedProduct) -> None:
        if product.values.sku:
            self._by_sku[normalize_identifier(product.values.sku)] = product
        for code in product.values.barcodes:
            self._by_barcode[code] = product
        self._by_name[normalize_name(product.values.name)].add(product)

    def _find_product(self, row: ProductRow) -> PlannedProduct | None:
        if row.sku and (product := self._by_sku.get(normalize_identifier(row.sku))):
            return product
        for barcode in row.barcodes:
            product = self._by_barcode.get(barcode.code)
            # A product that already has another SKU in this file is a different product.
            if product and not (row.sku and "sku" in product.field_row_numbers):
                return product
        if row.sku or row.barcodes or not row.name:
            return None
        products = self._by_name[normalize_name(row.name)]
        if len(products) > 1:
            raise InvalidValueError("ambiguous_name", "name")
        return next(iter(products), None)

    def _merge_barcodes(self, product: PlannedProduct, row: ProductRow) -> dict[str, Decimal]:
        barcodes = dict(product.values.barcodes)
        for barcode in row.barcodes:
            owner = self._by_barcode.get(barcode.code, product)
            if owner is not product:
                raise InvalidValueError("barcode_in_use", barcode.field, product=owner.values.name)
            unit_count = barcode.unit_count or barcodes.get(barcode.code, Decimal(1))
            row_number = product.barcode_row_numbers.get(barcode.code)
            if row_number and unit_count != barcodes[barcode.code]:
                count_field = UNIT_COUNT_FIELDS[barcode.field]
                raise InvalidValueError("conflicting_value", count_field, row=row_number)
            barcodes[barcode.code] = unit_count
        return barcodes


def collect_changes(product: PlannedProduct, row: ProductRow) -> dict[str, Any]:
    changes: dict[str, Any] = {}
    for name in PRODUCT_FIELDS:
        value, current_value = getattr(row, name), getattr(product.values, name)
        if value is None or value == current_value or is_respelling(name, value, current_value):
            continue
        if row_number := product.field_row_numbers.get(name):
            raise InvalidValueError("conflicting_value", name, row=row_number)
        changes[name] = value
    if "supplier" in changes:
        changes["supplier_id"] = None
    return changes


def is_respelling(name: ImportField, value: object, current_value: object) -> bool:
    if not (isinstance(value, str) and isinstance(current_value, str)):
        return False
    if name == "unit":
        current_value = normalize_unit(current_value)
    return normalize_name(value) == normalize_name(current_value)


def check_values(product: PlannedProduct, values: ProductValues) -> None:
    if not any(map(str.isalnum, values.name)):
        raise InvalidValueError("name_missing", "name")
    if values.max_level is None and values.min_level:
        raise InvalidValueError("max_level_missing", "min_level")
    if values.max_level is not None and values.max_level <= values.min_level:
        raise InvalidValueError(
            "max_level_too_low", "max_level", min_level=values.min_level, max_level=values.max_level
        )
    if product.has_movements and values.unit != product.values.unit:
        raise InvalidValueError("unit_locked", "unit", unit=product.values.unit)
    if len(values.barcodes) > MAX_BARCODE_COUNT:
        raise InvalidValueError("too_many_barcodes", "barcode", limit=MAX_BARCODE_COUNT)
