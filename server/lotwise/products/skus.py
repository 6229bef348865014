from collections.abc import Set

from sqlalchemy import ARRAY, Text, literal
from sqlmodel import func, select

from lotwise.auth.context import CenterContext
from lotwise.core.text import normalize_identifier
from lotwise.models.organization import allocate_numbers


def generate_skus(
    context: CenterContext, *, count: int, reserved_keys: Set[str] = frozenset()
) -> list[str]:
    """Return `count` SKUs from the organization's sequence.

    Skips those that a user typed in any of its centers, and `reserved_keys`: the `sku_key` values
    that the caller is about to insert.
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
        used_keys = find_used_keys(context, list(candidates)) | reserved_keys
        skus += [sku for key, sku in candidates.items() if key not in used_keys]
    return skus


def format_sku(number: int) -> str:
    return f"P-{number:05}"


def find_used_keys(context: CenterContext, sku_keys: list[str]) -> set[str]:
    statement = select(func.find_used_sku_keys(literal(sku_keys, ARRAY(Text))))
    return set(context.session.exec(statement))
