"""An import locks only the products that it changes, so that scanning goes on during it."""

from collections.abc import Sequence

from sqlmodel import col, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.core.statements import match_any_id
from lotwise.models.product import Product
from lotwise.spreadsheets.catalog import load_stored_products
from lotwise.spreadsheets.planning import PlannedProduct


def build_import_conflict_error() -> ConflictError:
    detail = "Someone changed the products during the import. Nothing was imported; try again"
    return ConflictError("import_conflict", detail)


def lock_planned_products(context: CenterContext, products: Sequence[PlannedProduct]) -> None:
    """Lock the stored ones of `products`, which must still be as they were when planned."""
    planned_states = {item.id: get_stored_state(item) for item in products if not item.is_created}
    if not planned_states:
        return
    context.session.exec(
        select(Product.id)
        .where(match_any_id(Product.id, planned_states))
        .order_by(col(Product.id))
        .with_for_update(key_share=True)
    )
    current_states = {
        item.id: get_stored_state(item)
        for item in load_stored_products(context.session)
        if item.id in planned_states
    }
    if current_states != planned_states:
        raise build_import_conflict_error()


def get_stored_state(product: PlannedProduct) -> tuple[object, ...]:
    return product.stored_values, product.has_movements, product.recalled_lot_keys
