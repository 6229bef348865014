"""The texts of the order PDF and email, by language."""

from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class DocumentTexts:
    title: str
    # Printed beside the title, for the statuses in which a supplier must not deliver.
    status_labels: dict[str, str]
    supplier: str
    deliver_to: str
    contact: str
    tax_id: str
    product: str
    supplier_sku: str
    our_sku: str
    packs: str
    quantity: str
    delivery_request: str
    date_format: str
    page: str
    email_subject: str
    email_opening: str
    email_closing: str


TEXTS = {
    "en": DocumentTexts(
        title="Purchase order",
        status_labels={"draft": "Draft", "cancelled": "Cancelled"},
        supplier="Supplier",
        deliver_to="Deliver to",
        contact="Contact",
        tax_id="Tax ID",
        product="Product",
        supplier_sku="Your ref.",
        our_sku="Our ref.",
        packs="Packs",
        quantity="Quantity",
        delivery_request=(
            "Please quote {number} on the delivery note, "
            "with the lot and expiry date of each product."
        ),
        date_format="d MMMM y",
        page="Page {page_number} of {page_count}",
        email_subject="Purchase order {number} from {center_name}",
        email_opening="Hello,\n\nHere is our order {number}, also attached as a PDF:",
        email_closing="Thank you,",
    ),
    "es": DocumentTexts(
        title="Pedido",
        status_labels={"draft": "Borrador", "cancelled": "Cancelado"},
        supplier="Proveedor",
        deliver_to="Entregar en",
        contact="Contacto",
        tax_id="NIF",
        product="Producto",
        supplier_sku="Su ref.",
        our_sku="Nuestra ref.",
        packs="Envases",
        quantity="Cantidad",
        delivery_request=(
            "Les rogamos que indiquen en el albarán el número de pedido {number} "
            "y el lote y la caducidad de cada producto."
        ),
        date_format="d 'de' MMMM 'de' y",
        page="Página {page_number} de {page_count}",
        email_subject="Pedido {number} de {center_name}",
        email_opening="Hola:\n\nLes enviamos nuestro pedido {number}, adjunto también en PDF:",
        email_closing="Gracias y un saludo,",
    ),
}

# The singular and plural of the app's units. Any other unit prints as stored.
UNIT_NAMES = {
    "en": {
        "unit": ("unit", "units"),
        "box": ("box", "boxes"),
        "pack": ("pack", "packs"),
        "bag": ("bag", "bags"),
        "bottle": ("bottle", "bottles"),
        "vial": ("vial", "vials"),
        "ampoule": ("ampoule", "ampoules"),
        "syringe": ("syringe", "syringes"),
        "cartridge": ("cartridge", "cartridges"),
        "tube": ("tube", "tubes"),
        "roll": ("roll", "rolls"),
        "pair": ("pair", "pairs"),
        "kit": ("kit", "kits"),
        "tablet": ("tablet", "tablets"),
        "l": ("L", "L"),
    },
    "es": {
        "unit": ("unidad", "unidades"),
        "box": ("caja", "cajas"),
        "pack": ("paquete", "paquetes"),
        "bag": ("bolsa", "bolsas"),
        "bottle": ("frasco", "frascos"),
        "vial": ("vial", "viales"),
        "ampoule": ("ampolla", "ampollas"),
        "syringe": ("jeringa", "jeringas"),
        "cartridge": ("cartucho", "cartuchos"),
        "tube": ("tubo", "tubos"),
        "roll": ("rollo", "rollos"),
        "pair": ("par", "pares"),
        "kit": ("kit", "kits"),
        "tablet": ("comprimido", "comprimidos"),
        "l": ("L", "L"),
    },
}
