"""Exact decimal quantities, as requests accept them and responses show them."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainSerializer, WithJsonSchema

MAX_QUANTITY = Decimal("999999999.999")
NUMBER_PATTERN = re.compile(r"-?[0-9]*[.,]?[0-9]*")


def format_quantity(quantity: Decimal) -> str:
    """Return `quantity` without trailing zeros or an exponent: "9", "0.3", "100"."""
    return f"{quantity.normalize():f}" if quantity else "0"


def normalize_number_text(value: object) -> object:
    """Accept a decimal comma, and refuse `Decimal`'s other spellings, such as "1_0" and "1e2"."""
    if not isinstance(value, str):
        return value
    if not NUMBER_PATTERN.fullmatch(value):
        raise ValueError("must be a decimal number such as 1.5")
    return value.replace(",", ".")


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
    BeforeValidator(normalize_number_text),
    INPUT_SCHEMA,
]
NonNegativeQuantity = Annotated[
    Decimal,
    Field(ge=0, le=MAX_QUANTITY, decimal_places=3),
    BeforeValidator(normalize_number_text),
    INPUT_SCHEMA,
]
