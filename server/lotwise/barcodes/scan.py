from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from typing import Literal

BarcodeFormat = Literal["gtin", "gs1", "digital_link", "hibc", "ppn", "plain"]

GROUP_SEPARATOR = "\x1d"


class InvalidBarcodeError(ValueError):
    """The text has the markers of a barcode format and violates that format's rules."""


@dataclass(frozen=True, kw_only=True)
class Scan:
    format: BarcodeFormat
    # None on the secondary barcode of a split label.
    product_code: str | None = None
    lot: str | None = None
    expiry_date: date | None = None
    serial_number: str | None = None
    quantity: Decimal | None = None
    # True for GS1 AI 37, whose quantity counts packages instead of units.
    is_package_count: bool = False
    # True when the lot appears to include the expiry because the reader dropped a separator.
    is_lot_ambiguous: bool = False
    # The HIBC character that the two barcodes of a split label have in common.
    link_character: str | None = None

    def get_entry_quantity(self, unit_count: Decimal) -> Decimal:
        """Return the number of units received, given the `unit_count` of the scanned barcode."""
        if not self.quantity:
            return unit_count
        return self.quantity * unit_count if self.is_package_count else self.quantity


def merge_scans(primary: Scan, secondary: Scan) -> Scan:
    """Combine two barcodes of one package. Values in `primary` take precedence."""
    if secondary.product_code not in (None, primary.product_code):
        raise InvalidBarcodeError(
            f"product code must be {primary.product_code!r}, got {secondary.product_code!r}"
        )
    link_characters = {primary.link_character, secondary.link_character} - {None}
    if len(link_characters) > 1:
        raise InvalidBarcodeError(
            f"link character must be {primary.link_character!r}, got {secondary.link_character!r}"
        )
    if primary.lot and secondary.lot and primary.lot != secondary.lot:
        raise InvalidBarcodeError(f"lot must be {primary.lot!r}, got {secondary.lot!r}")

    lot_source = primary if primary.lot else secondary
    quantity_source = primary if primary.quantity else secondary
    return replace(
        primary,
        lot=lot_source.lot,
        is_lot_ambiguous=lot_source.is_lot_ambiguous,
        expiry_date=primary.expiry_date or secondary.expiry_date,
        serial_number=primary.serial_number or secondary.serial_number,
        quantity=quantity_source.quantity,
        is_package_count=quantity_source.is_package_count,
    )
