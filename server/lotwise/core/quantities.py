"""Exact decimal quantities, as requests accept them and responses show them."""

from decimal import Decimal
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainSerializer, WithJsonSchema

MAX_QUANTITY = Decimal("999999999.999")


def format_quantity(quantity: Decimal) -> str:
    """Return `quantity` without trailing zeros or an exponent: "9", "0.3", "100"."""
    return f"{quantity.normalize():f}" if quantity else "0"


def replace_decimal_comma(value: object) -> object:
    return value.replace(",", ".") if isinstance(value, str) else value


INPUT_SCHEMA = WithJsonSchema(
    {
        "anyOf": [
            {"type": "string", "pattern": r"^[0-9]{1,9}([.,][0-9]{1,3})?$"},
            {"type": "number", "minimum": 0, "maximum": float(MAX_QUANTITY)},
        ]
    },
    mode="validation",
)

# For responses.
Quantity = Annotated[Decimal, PlainSerializer(format_quantity, return_type=str, when_used="json")]

# For requests.
PositiveQuantity = Annotated[
    Decimal,
    Field(gt=0, le=MAX_QUANTITY, decimal_places=3),
    BeforeValidator(replace_decimal_comma),
    INPUT_SCHEMA,
]
NonNegativeQuantity = Annotated[
    Decimal,
    Field(ge=0, le=MAX_QUANTITY, decimal_places=3),
    BeforeValidator(replace_decimal_comma),
    INPUT_SCHEMA,
]
