"""Decides which of the receiver's products each line of a transfer goes into."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError
from lotwise.core.quantities import format_quantity
from lotwise.models.transfer import TransferLine
from lotwise.products.matching import (
    ProductIdentity,
    ProductMatch,
    find_matches,
    get_only_exact_match,
    has_same_sku,
    has_same_unit,
    load_identities,
)
from lotwise.products.schemas import BarcodeRequest, ProductCreateRequest
from lotwise.products.service import create_product
from lotwise.stock.batches import lock_products
from lotwise.transfers.documents import get_sent_products
from lotwise.transfers.schemas import ReceivedLineRequest


@dataclass(frozen=True)
class ResolvedLine:
    line: TransferLine
    product_id: UUID
    # In the unit of the receiver's product.
    quantity: Decimal


def resolve_lines(
    context: CenterContext, lines: list[TransferLine], choices: Mapping[UUID, ReceivedLineRequest]
) -> list[ResolvedLine]:
    """`choices` is keyed by line id. Creates the products that it asks for."""
    sent_products = get_sent_products(lines)
    matches = find_matches(context.session, sent_products.values())
    product_ids = {
        line.id: get_existing_product_id(line, choices.get(line.id), matches[line.product_id])
        for line in lines
    }
    # Locked before a product is created, because generating a SKU locks the sequence.
    locked_products = lock_products(context, set(filter(None, product_ids.values())))
    products = load_identities(context.session, locked_products)

    source_ids_to_copy = dict.fromkeys(
        line.product_id for line in lines if not product_ids[line.id]
    )
    copies = {
        source_id: copy_product(context, sent_products[source_id], matches[source_id])
        for source_id in source_ids_to_copy
    }

    resolved_lines = []
    for line in lines:
        product_id = product_ids[line.id]
        is_same_unit = product_id is None or has_same_unit(
            sent_products[line.product_id], products[product_id]
        )
        quantity = get_received_quantity(line, choices.get(line.id), is_same_unit=is_same_unit)
        resolved_lines.append(ResolvedLine(line, product_id or copies[line.product_id], quantity))
    return resolved_lines


def get_existing_product_id(
    line: TransferLine, choice: ReceivedLineRequest | None, matches: list[ProductMatch]
) -> UUID | None:
    """Return None if `choice` asks for a new product."""
    if choice:
        return choice.product_id
    if product := get_only_exact_match(matches):
        return product.id
    raise InvalidInputError(
        "transfer_line_unmatched",
        f"Choose a product for {line.product_name}",
        line_id=line.id,
        product_name=line.product_name,
    )


def get_received_quantity(
    line: TransferLine, choice: ReceivedLineRequest | None, *, is_same_unit: bool
) -> Decimal:
    entered_quantity = choice.quantity if choice else None
    if is_same_unit:
        if entered_quantity not in (None, line.quantity):
            raise InvalidInputError(
                "invalid_input",
                f"quantity of line {line.id} must be the {format_quantity(line.quantity)} sent,"
                f" because the unit is the same, got {entered_quantity}",
                field="quantity",
                line_id=line.id,
            )
        return line.quantity
    if entered_quantity is None:
        raise InvalidInputError(
            "transfer_quantity_required",
            f"Enter the quantity of {line.product_name} in your own unit",
            line_id=line.id,
            product_name=line.product_name,
        )
    return entered_quantity


def copy_product(
    context: CenterContext, source: ProductIdentity, matches: list[ProductMatch]
) -> UUID:
    """Create `source` in the context's center, without the SKU and barcodes that `matches` hold."""
    is_sku_in_use = any(has_same_sku(source, match.product) for match in matches)
    codes_in_use = {code for match in matches for code in match.product.barcodes}
    request = ProductCreateRequest(
        name=source.name,
        sku="" if is_sku_in_use else source.sku,
        unit=source.unit,
        barcodes=[
            BarcodeRequest(code=code, unit_count=unit_count)
            for code, unit_count in source.barcodes.items()
            if code not in codes_in_use
        ],
    )
    return create_product(context, request).id
