"""Finds one center's product in another center. Each center has a catalog of its own."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, select, union
from sqlmodel import Session, col, func

from lotwise.core.text import normalize_identifier
from lotwise.models.product import ANY_PRODUCT_ID, IS_ACTIVE_PRODUCT, Product, ProductBarcode
from lotwise.products.columns import BARCODES

MatchKind = Literal["exact", "proposed"]

SELECT_IDENTITIES = select(
    col(Product.id), col(Product.name), col(Product.sku), col(Product.unit), BARCODES
).order_by(col(Product.id))
SELECT_IDENTITIES_BY_ID = SELECT_IDENTITIES.where(col(Product.id) == ANY_PRODUCT_ID)
CANDIDATE_IDS = union(
    select(col(ProductBarcode.product_id)).where(
        col(ProductBarcode.code) == any_(bindparam("codes", type_=ARRAY(Text)))
    ),
    select(col(Product.id)).where(
        IS_ACTIVE_PRODUCT, col(Product.sku_key) == any_(bindparam("sku_keys", type_=ARRAY(Text)))
    ),
)
SELECT_CANDIDATES = SELECT_IDENTITIES.where(
    col(Product.id) == any_(func.array(CANDIDATE_IDS.scalar_subquery()))
)


@dataclass(frozen=True)
class ProductIdentity:
    id: UUID
    name: str
    sku: str
    unit: str
    # The `unit_count` of each code.
    barcodes: Mapping[str, Decimal]


@dataclass(frozen=True)
class ProductMatch:
    product: ProductIdentity
    kind: MatchKind


def has_same_unit(first: ProductIdentity, second: ProductIdentity) -> bool:
    return normalize_identifier(first.unit) == normalize_identifier(second.unit)


def has_same_sku(first: ProductIdentity, second: ProductIdentity) -> bool:
    return normalize_identifier(first.sku) == normalize_identifier(second.sku)


def compare_products(source: ProductIdentity, candidate: ProductIdentity) -> MatchKind | None:
    """An exact match shares a barcode, its `unit_count` and the unit. A user confirms any other."""
    shared_codes = source.barcodes.keys() & candidate.barcodes.keys()
    has_same_package = any(
        source.barcodes[code] == candidate.barcodes[code] for code in shared_codes
    )
    if has_same_package and has_same_unit(source, candidate):
        return "exact"
    return "proposed" if shared_codes or has_same_sku(source, candidate) else None


def get_only_exact_match(matches: Sequence[ProductMatch]) -> ProductIdentity | None:
    """Return None also for several exact matches, among which a user must choose."""
    products = [match.product for match in matches if match.kind == "exact"]
    return products[0] if len(products) == 1 else None


def load_identities(session: Session, product_ids: Collection[UUID]) -> dict[UUID, ProductIdentity]:
    rows = session.connection().execute(SELECT_IDENTITIES_BY_ID, {"product_ids": list(product_ids)})
    return {row.id: build_identity(*row) for row in rows}


def find_matches(
    session: Session, sources: Collection[ProductIdentity]
) -> dict[UUID, list[ProductMatch]]:
    """Return the matches in the session's center by source id, exact ones first."""
    parameters = {
        "codes": [code for source in sources for code in source.barcodes],
        "sku_keys": [normalize_identifier(source.sku) for source in sources],
    }
    rows = session.connection().execute(SELECT_CANDIDATES, parameters)
    candidates = [build_identity(*row) for row in rows]
    by_code = {code: candidate for candidate in candidates for code in candidate.barcodes}
    by_sku_key = {normalize_identifier(candidate.sku): candidate for candidate in candidates}

    matches = {}
    for source in sources:
        related = [
            *map(by_code.get, source.barcodes),
            by_sku_key.get(normalize_identifier(source.sku)),
        ]
        matches[source.id] = filter_matches(
            source, {product.id: product for product in related if product}.values()
        )
    return matches


def filter_matches(
    source: ProductIdentity, candidates: Collection[ProductIdentity]
) -> list[ProductMatch]:
    matches = [
        ProductMatch(candidate, kind)
        for candidate in candidates
        if (kind := compare_products(source, candidate))
    ]
    return sorted(matches, key=lambda match: match.kind != "exact")


def build_identity(
    product_id: UUID, name: str, sku: str, unit: str, barcodes: list[dict[str, str]] | None
) -> ProductIdentity:
    unit_counts = {barcode["code"]: Decimal(barcode["unit_count"]) for barcode in barcodes or []}
    return ProductIdentity(product_id, name, sku, unit, unit_counts)
