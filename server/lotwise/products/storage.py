"""Locks and writes the rows of one product."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select

from lotwise.core.clock import get_utc_now
from lotwise.core.errors import ConflictError, NotFoundError
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product, ProductBarcode
from lotwise.products.barcode_lists import BarcodeList
from lotwise.products.columns import IS_BARCODE_OF_PRODUCT
from lotwise.products.search import build_search_columns


def lock_product(session: Session, product_id: UUID, *, block_references: bool = False) -> Product:
    """With `block_references`, also wait for transactions that insert a row with its id."""
    statement = (
        select(Product)
        .where(Product.id == product_id, IS_ACTIVE_PRODUCT)
        .with_for_update(key_share=not block_references)
        .execution_options(populate_existing=True)
    )
    product = session.exec(statement).first()
    if product is None:
        raise NotFoundError("product", product_id)
    return product


def get_barcode_list(session: Session, product_id: UUID) -> BarcodeList:
    statement = (
        select(ProductBarcode.code, col(ProductBarcode.unit_count))
        .where(ProductBarcode.product_id == product_id)
        .order_by(col(ProductBarcode.position))
    )
    return dict(session.exec(statement).all())


def delete_barcodes(session: Session, product_id: UUID) -> None:
    session.exec(delete(ProductBarcode).where(col(ProductBarcode.product_id) == product_id))


def save_product(
    session: Session, product: Product, *, changes: dict[str, Any], barcodes: BarcodeList
) -> None:
    """Store `changes` and `barcodes`. The unique indexes detect a SKU or barcode in use."""
    values = product.model_dump() | changes
    search_columns = build_search_columns(
        name=values["name"], sku=values["sku"], supplier_sku=values["supplier_sku"], codes=barcodes
    )
    try:
        with session.begin_nested():
            product.sqlmodel_update(changes | search_columns | {"updated_at": get_utc_now()})
            session.add(product)
            session.flush()
            replace_barcodes(session, product, barcodes)
    except IntegrityError:
        require_unused_sku(session, values["id"], search_columns["sku_key"])
        require_unused_barcodes(session, values["id"], list(barcodes))
        raise


def replace_barcodes(session: Session, product: Product, barcodes: BarcodeList) -> None:
    delete_barcodes(session, product.id)
    session.add_all(
        ProductBarcode(
            center_id=product.center_id,
            product_id=product.id,
            code=code,
            unit_count=unit_count,
            position=position,
        )
        for position, (code, unit_count) in enumerate(barcodes.items())
    )


def require_unused_sku(session: Session, product_id: UUID, sku_key: str) -> None:
    statement = select(Product).where(
        IS_ACTIVE_PRODUCT, Product.sku_key == sku_key, Product.id != product_id
    )
    if existing_product := session.exec(statement).first():
        raise ConflictError(
            "sku_in_use",
            f"SKU {existing_product.sku} already belongs to {existing_product.name}",
            field="sku",
            sku=existing_product.sku,
            product_id=existing_product.id,
            product_name=existing_product.name,
        )


def require_unused_barcodes(session: Session, product_id: UUID, codes: list[str]) -> None:
    statement = (
        select(Product, ProductBarcode.code)
        .join(ProductBarcode, IS_BARCODE_OF_PRODUCT)
        .where(col(ProductBarcode.code).in_(codes), Product.id != product_id)
    )
    if row := session.exec(statement).first():
        existing_product, code = row
        raise ConflictError(
            "barcode_in_use",
            f"Barcode {code} already belongs to {existing_product.name}",
            field="barcode",
            barcode=code,
            product_id=existing_product.id,
            product_name=existing_product.name,
        )
