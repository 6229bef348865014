from collections.abc import Set

from sqlalchemy import ARRAY, Text, any_, literal
from sqlmodel import col, select

from lotwise.auth.context import CenterContext
from lotwise.core.text import normalize_identifier
from lotwise.models.organization import allocate_numbers
from lotwise.models.product import Product
from lotwise.products.columns import IS_ACTIVE_PRODUCT


def generate_skus(
    context: CenterContext, *, count: int, reserved_keys: Set[str] = frozenset()
) -> list[str]:
    """Return `count` SKUs from the organization's sequence.

    Skips those that a user typed in this center, and `reserved_keys`: the `sku_key` values that
    the caller is about to insert.
    """
    skus: list[str] = []
    while len(skus) < count:
        numbers = allocate_numbers(
            context.session,
            organization_id=context.user.organization_id,
            name="sku",
            count=count - len(skus),
        )
        candidates = {normalize_identifier(sku): sku for sku in map(format_sku, numbers)}
        used_keys = get_used_keys(context, list(candidates)) | reserved_keys
        skus += [sku for key, sku in candidates.items() if key not in used_keys]
    return skus


def format_sku(number: int) -> str:
    return f"P-{number:05}"


def get_used_keys(context: CenterContext, sku_keys: list[str]) -> set[str]:
    statement = select(Product.sku_key).where(
        IS_ACTIVE_PRODUCT, col(Product.sku_key) == any_(literal(sku_keys, ARRAY(Text)))
    )
    return set(context.session.exec(statement))
