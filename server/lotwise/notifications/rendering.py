"""Turns a push into the message for one device, in its user's language."""

from decimal import Decimal
from uuid import UUID

from babel.numbers import format_decimal

from lotwise.notifications.expo import ExpoMessage
from lotwise.notifications.messages import Push

# Keeps a message below Expo's limit of 4,096 bytes, with 4 bytes per character.
MAX_VALUE_LENGTH = 120
# The app opens the screen of `kind` with whichever of these ids the push has.
TARGET_FIELDS = {"kind", "product_id", "delivery_note_id", "recall_id", "transfer_id"}

# A title and a body by language and kind. The suffix "_one" marks the text for one product.
TEMPLATES = {
    "en": {
        "below_min": (
            "Below minimum",
            "{product_name}: {total_quantity} in stock, minimum {min_level}",
        ),
        "below_min_summary": ("Below minimum", "{product_count} products fell below their minimum"),
        "expiry_digest_one": (
            "Expiring soon",
            "1 product has stock that has expired or expires within {day_count} days",
        ),
        "expiry_digest": (
            "Expiring soon",
            "{product_count} products have stock that has expired or expires within "
            "{day_count} days",
        ),
        "note_ready": (
            "Delivery checked",
            "Note {note_number} from {supplier_name} is ready to confirm",
        ),
        "lot_recalled": ("Lot recalled", "Do not use lot {lot} of {product_name}"),
        "transfer_incoming": (
            "Transfer on its way",
            "{source_center_name} sent you stock. Confirm it when it arrives.",
        ),
    },
    "es": {
        "below_min": (
            "Bajo mínimo",
            "{product_name}: {total_quantity} en stock, mínimo {min_level}",
        ),
        "below_min_summary": (
            "Bajo mínimo",
            "{product_count} productos se han quedado bajo mínimo",
        ),
        "expiry_digest_one": (
            "Caduca pronto",
            "1 producto tiene un lote caducado o que caduca en {day_count} días o menos",
        ),
        "expiry_digest": (
            "Caduca pronto",
            "{product_count} productos tienen lotes caducados o que caducan en "
            "{day_count} días o menos",
        ),
        "note_ready": (
            "Entrega revisada",
            "El albarán {note_number} de {supplier_name} está listo para confirmar",
        ),
        "lot_recalled": ("Lote retirado", "No uses el lote {lot} de {product_name}"),
        "transfer_incoming": (
            "Traspaso en camino",
            "{source_center_name} te ha enviado material. Confírmalo cuando llegue.",
        ),
    },
}


def render_message(
    push: Push, *, token: str, language: str, center_id: UUID, center_name: str
) -> ExpoMessage:
    values = push.model_dump()
    template_key = f"{push.kind}_one" if values.get("product_count") == 1 else push.kind
    title, body = TEMPLATES[language][template_key]
    return ExpoMessage(
        to=token,
        title=f"{title} · {format_value(center_name, language)}",
        body=body.format_map({key: format_value(value, language) for key, value in values.items()}),
        data={"center_id": str(center_id), **push.model_dump(mode="json", include=TARGET_FIELDS)},
    )


def format_value(value: object, language: str) -> str:
    if isinstance(value, Decimal | int):
        return format_decimal(value, locale=language, group_separator=False)
    text = str(value)
    return text if len(text) <= MAX_VALUE_LENGTH else f"{text[:MAX_VALUE_LENGTH]}…"
