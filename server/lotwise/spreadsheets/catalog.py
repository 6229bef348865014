"""The center's products and suppliers, in the form that imports and exports use."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Label
from sqlalchemy import select as select_columns
from sqlmodel import Session, col, select

from lotwise.core.text import normalize_search_text
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product, ProductBarcode
from lotwise.models.recall import IS_ACTIVE_RECALL, Recall
from lotwise.models.supplier import Supplier
from lotwise.products.columns import HAS_MOVEMENTS
from lotwise.spreadsheets.planning import PlannedProduct, ProductValues


def load_product_values(session: Session) -> dict[UUID, ProductValues]:
    """Return the active products by id, in name order."""
    barcodes: defaultdict[UUID, dict[str, Decimal]] = defaultdict(dict)
    for product_id, code, unit_count in session.exec(
        select(
            col(ProductBarcode.product_id), col(ProductBarcode.code), col(ProductBarcode.unit_count)
        ).order_by(col(ProductBarcode.position), col(ProductBarcode.id))
    ):
        barcodes[product_id][code] = unit_count

    supplier_name: Label[str] = col(Supplier.name).label("supplier")
    statement = (
        select_columns(
            col(Product.id),
            col(Product.name),
            col(Product.sku),
            col(Product.unit),
            col(Product.min_level),
            col(Product.max_level),
            supplier_name,
            col(Product.supplier_id),
            col(Product.supplier_sku),
            col(Product.pack_size),
        )
        .outerjoin(Supplier, col(Supplier.id) == Product.supplier_id)
        .where(IS_ACTIVE_PRODUCT)
        .order_by(col(Product.sort_name), col(Product.id))
    )
    products = {}
    for row in session.connection().execute(statement):
        values = row._asdict()
        product_id = values.pop("id")
        products[product_id] = ProductValues(**values, barcodes=barcodes[product_id])
    return products


def load_stored_products(session: Session) -> list[PlannedProduct]:
    ids_with_movements = set(session.exec(select(Product.id).where(HAS_MOVEMENTS)))
    recalled_lot_keys: defaultdict[UUID, frozenset[str]] = defaultdict(frozenset)
    for recall in session.exec(select(Recall).where(IS_ACTIVE_RECALL)):
        recalled_lot_keys[recall.product_id] |= {recall.lot_key}
    return [
        PlannedProduct(
            id=product_id,
            values=values,
            stored_values=values,
            has_movements=product_id in ids_with_movements,
            recalled_lot_keys=recalled_lot_keys[product_id],
        )
        for product_id, values in load_product_values(session).items()
    ]


def load_supplier_ids(session: Session) -> dict[str, UUID]:
    """Return the organization's suppliers by normalized name. The oldest wins a shared name."""
    suppliers = session.exec(select(Supplier.name, Supplier.id).order_by(col(Supplier.id).desc()))
    return {normalize_search_text(name): supplier_id for name, supplier_id in suppliers}
