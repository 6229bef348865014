"""The fields that a column can hold, and their English, Spanish and French headings."""

import re
from collections.abc import Sequence
from typing import Literal

from lotwise.spreadsheets.parsing.cells import Cell, fold_label

ImportField = Literal[
    "name",
    "sku",
    "barcode",
    "unit_count",
    "barcode_2",
    "unit_count_2",
    "barcode_3",
    "unit_count_3",
    "unit",
    "min_level",
    "max_level",
    "supplier",
    "supplier_sku",
    "pack_size",
    "quantity",
    "lot",
    "expiry_date",
]

UNIT_COUNT_FIELDS: dict[ImportField, ImportField] = {
    "barcode": "unit_count",
    "barcode_2": "unit_count_2",
    "barcode_3": "unit_count_3",
}
HEADER_SEARCH_ROW_COUNT = 30
MAX_HEADING_LENGTH = 80
ANNOTATION_PATTERN = re.compile(r"\(.*\)|\[.*\]")
# Headings are compared without these words: "Fecha de caducidad" equals "Fecha caducidad".
CONNECTOR_PATTERN = re.compile(r"\b(?:of|the|de|del|du|la|des)\b|\b[dl]['’]", re.IGNORECASE)

# If several columns match a field, the one whose heading comes first here is proposed.
HEADINGS: dict[ImportField, str] = {
    "name": """product name, item name, nombre producto, nombre artículo, nom produit, nom article,
        name, nombre, nom, désignation, libellé, libellé article, denominación, product description,
        item description, descripción producto, descripción artículo, description, descripción,
        product, producto, produit, item, article, artículo, products, productos, produits,
        material, medicamento, medication, insumo, brand name""",
    "sku": """sku, product code, item code, código producto, código artículo, code produit,
        code article, internal reference, referencia interna, référence interne, código interno,
        stock code, item number, item no, item #, part number, part no, reference, referencia,
        ref, code, código, cod""",
    "barcode": """barcode, barcode 1, código barras, cod barras, code barres, code barre,
        code à barres, gtin, gtin 13, gtin 14, ean, ean 13, código ean, code ean, upc, udi, udi di,
        primary di""",
    "unit_count": """units per barcode, unit count, unidades por código, unités par code""",
    "barcode_2": """barcode 2, código barras 2, code barres 2, ean 2, gtin 2, second barcode,
        box barcode, código barras caja, ean caja, code barres boîte""",
    "unit_count_2": """units per barcode 2, unit count 2, unidades por código 2, unités par code 2,
        units per box, unidades por caja, unités par boîte""",
    "barcode_3": """barcode 3, código barras 3, code barres 3, ean 3, gtin 3, third barcode""",
    "unit_count_3": """units per barcode 3, unit count 3, unidades por código 3,
        unités par code 3""",
    "unit": """unit, unidad, unité, unit measure, uom, unidad medida, unité mesure, um""",
    "min_level": """minimum, min, min level, minimum level, min stock, minimum stock, min qty,
        min quantity, minimum quantity, mínimo, stock mínimo, stock min, cantidad mínima,
        existencia mínima, stock minimum, stock mini, mini, quantité minimum, quantité minimale,
        qté min, reorder point, reorder level, punto pedido, seuil, seuil alerte, stock alerte""",
    "max_level": """maximum, max, max level, maximum level, max stock, maximum stock, max qty,
        max quantity, maximum quantity, máximo, stock máximo, stock max, cantidad máxima,
        existencia máxima, stock maximum, stock maxi, maxi, quantité maximum, quantité maximale,
        qté max, par level""",
    "supplier": """supplier, supplier name, preferred supplier, proveedor, nombre proveedor,
        proveedor habitual, fournisseur, nom fournisseur, vendor, vendor name, distributor,
        distribuidor""",
    "supplier_sku": """supplier sku, supplier reference, supplier ref, supplier code, sku proveedor,
        referencia proveedor, ref proveedor, código proveedor, référence fournisseur,
        réf fournisseur, code fournisseur, vendor sku, vendor code, catalog number,
        catalogue number, cat no""",
    "pack_size": """pack size, package size, units per pack, units per box, unidades por envase,
        unidades por paquete, unidades por caja, uds caja, tamaño paquete, colisage,
        unités par boîte""",
    "quantity": """quantity, qty, cantidad, cant, quantité, qté, opening stock, stock inicial,
        stock initial, current stock, stock actual, stock actuel, physical qoh, quantity on hand,
        qty on hand, qoh, on hand, in stock, quantity in stock, stock quantity, stock qty,
        cantidad en stock, quantité en stock, en stock, stock, existencias, existencia, unidades""",
    "lot": """lot, lote, lot number, lot no, número lote, nº lote, n° lote, num lote, numéro lot,
        n° lot, batch, batch number, batch no, lot batch, batch lot""",
    "expiry_date": """expiry, expiry date, expiration, expiration date, exp, exp date, expires,
        use by, best before, caducidad, fecha caducidad, f caducidad, cad, vencimiento,
        fecha vencimiento, fecha expiración, péremption, date péremption, date expiration, dlu,
        dluo, dlc""",
}


def fold_heading(heading: str) -> str:
    return fold_label(CONNECTOR_PATTERN.sub("", ANNOTATION_PATTERN.sub("", heading)))


FOLDED_HEADINGS = {
    field: [fold_heading(heading) for heading in headings.split(",")]
    for field, headings in HEADINGS.items()
}
KNOWN_HEADINGS = {heading for headings in FOLDED_HEADINGS.values() for heading in headings}


def fold_headings(cells: Sequence[Cell]) -> list[str]:
    """Return each cell in the form of `FOLDED_HEADINGS`."""
    return [
        fold_heading(cell[:MAX_HEADING_LENGTH].replace("_", " ")) if isinstance(cell, str) else ""
        for cell in cells
    ]


def score_header(cells: Sequence[Cell]) -> tuple[int, int]:
    """Rank a row as a header: by its number of known headings, then of filled cells."""
    return len(KNOWN_HEADINGS.intersection(fold_headings(cells))), len(cells) - cells.count("")
