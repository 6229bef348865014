"""The SQL that computes a `ProductResponse`, with `CenterContext.date_parameters`."""

from sqlalchemy import (
    Date,
    Integer,
    Text,
    bindparam,
    cast,
    false,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col

from lotwise.core.rows import has_row
from lotwise.models.order import ON_ORDER_QUANTITY
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product, ProductBarcode
from lotwise.models.stock import IS_BATCH_OF_PRODUCT, IS_IN_STOCK, Batch
from lotwise.models.supplier import Supplier
from lotwise.products.schemas import ProductResponse

ZERO = literal_column("0", Integer)
ONE = literal_column("1", Integer)

IS_BARCODE_OF_PRODUCT = (col(ProductBarcode.center_id) == Product.center_id) & (
    col(ProductBarcode.product_id) == Product.id
)
IS_EXPIRED = col(Batch.expiry_date) < bindparam("today", type_=Date)

STOCK = (
    select(
        func.coalesce(func.sum(Batch.quantity), ZERO).label("total_quantity"),
        func.coalesce(func.sum(Batch.quantity).filter(IS_EXPIRED), ZERO).label("expired_quantity"),
        func.min(Batch.expiry_date).label("next_expiry_date"),
    )
    .where(IS_BATCH_OF_PRODUCT, IS_IN_STOCK)
    .correlate(Product)
    .lateral("stock")
)

FILTER_CONDITIONS = {
    "below_min": STOCK.c.total_quantity < Product.min_level,
    "above_max": STOCK.c.total_quantity > Product.max_level,
    "expiring": STOCK.c.next_expiry_date <= bindparam("expiry_warning_date", type_=Date),
}

# `unit_count` is cast to text because the driver would decode a JSON number as a float.
BARCODE_OBJECT = func.json_build_object(
    "code", ProductBarcode.code, "unit_count", cast(ProductBarcode.unit_count, Text)
)
BARCODES = (
    select(func.json_agg(aggregate_order_by(BARCODE_OBJECT, col(ProductBarcode.position))))
    .where(IS_BARCODE_OF_PRODUCT)
    .correlate(Product)
    .scalar_subquery()
)

SUPPLIER_NAME = (
    select(col(Supplier.name))
    .where(col(Supplier.id) == Product.supplier_id)
    .correlate(Product)
    .scalar_subquery()
)

# Every movement has a batch. With EXISTS, the planner may hash all batches of the center.
HAS_MOVEMENTS = has_row(IS_BATCH_OF_PRODUCT)

STORED_COLUMNS = [
    column
    for column in Product.metadata.tables["products"].c
    if column.name in ProductResponse.model_fields
]

SELECT_PRODUCTS = (
    select(
        *STORED_COLUMNS,
        *STOCK.c,
        *[
            func.coalesce(condition, false()).label(f"is_{name}")
            for name, condition in FILTER_CONDITIONS.items()
        ],
        ON_ORDER_QUANTITY.label("on_order_quantity"),
        func.coalesce(BARCODES, func.json_build_array()).label("barcodes"),
        SUPPLIER_NAME.label("supplier_name"),
        HAS_MOVEMENTS.label("has_movements"),
    )
    .join_from(Product, STOCK, true())
    .where(IS_ACTIVE_PRODUCT)
)
