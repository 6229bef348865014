"""The kinds of push notification, and the values that each one carries."""

from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field


class BelowMinPush(BaseModel):
    kind: Literal["below_min"] = "below_min"
    product_id: UUID
    product_name: str
    total_quantity: Decimal
    min_level: Decimal


class BelowMinSummaryPush(BaseModel):
    kind: Literal["below_min_summary"] = "below_min_summary"
    product_count: int


class ExpiryDigestPush(BaseModel):
    kind: Literal["expiry_digest"] = "expiry_digest"
    product_count: int
    day_count: int


class NoteReadyPush(BaseModel):
    kind: Literal["note_ready"] = "note_ready"
    delivery_note_id: UUID
    note_number: str
    supplier_name: str


class LotRecalledPush(BaseModel):
    kind: Literal["lot_recalled"] = "lot_recalled"
    recall_id: UUID
    product_name: str
    lot: str


class TransferIncomingPush(BaseModel):
    kind: Literal["transfer_incoming"] = "transfer_incoming"
    transfer_id: UUID
    source_center_name: str


Push = Annotated[
    BelowMinPush
    | BelowMinSummaryPush
    | ExpiryDigestPush
    | NoteReadyPush
    | LotRecalledPush
    | TransferIncomingPush,
    Field(discriminator="kind"),
]
