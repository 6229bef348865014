"""The plain data of an order as its supplier sees it, shared by the PDF and the email."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel.numbers import format_decimal

from lotwise.orders.texts import TEXTS, UNIT_NAMES, DocumentTexts


@dataclass(frozen=True, kw_only=True)
class DocumentLine:
    product_name: str
    sku: str
    supplier_sku: str
    quantity: Decimal
    unit: str
    pack_size: Decimal | None


@dataclass(frozen=True, kw_only=True)
class OrderDocument:
    language: str
    number: str
    status: str
    order_date: date
    organization_name: str
    center_name: str
    center_address: str
    contact_name: str
    contact_email: str
    supplier_name: str
    supplier_tax_id: str
    supplier_email: str
    lines: list[DocumentLine]

    @property
    def texts(self) -> DocumentTexts:
        return TEXTS[self.language]

    @property
    def file_name(self) -> str:
        return f"{self.number}.pdf"


def format_quantity(quantity: Decimal, language: str) -> str:
    """Digits are not grouped, because a supplier abroad could read "1,500" as 1.5."""
    return format_decimal(quantity, locale=language, group_separator=False)


def format_line_quantity(line: DocumentLine, language: str) -> str:
    """Return the quantity with its unit, such as "40 syringes"."""
    singular, plural = UNIT_NAMES[language].get(line.unit, (line.unit, line.unit))
    unit_name = singular if line.quantity == 1 else plural
    return f"{format_quantity(line.quantity, language)} {unit_name}"


def format_line_packs(line: DocumentLine, language: str) -> str:
    """Return "4 × 10" for 40 in packs of 10, "3 × 10 + 5" for 35, and "" without a whole pack."""
    if line.pack_size is None or line.quantity < line.pack_size:
        return ""
    pack_count, remainder = divmod(line.quantity, line.pack_size)
    packs = " × ".join(format_quantity(n, language) for n in (pack_count, line.pack_size))
    return f"{packs} + {format_quantity(remainder, language)}" if remainder else packs


def join_present(*parts: str, separator: str = "\n") -> str:
    return separator.join(part for part in parts if part)
