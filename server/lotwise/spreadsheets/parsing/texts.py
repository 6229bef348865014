"""Names, codes and units."""

import re
from datetime import date

from lotwise.barcodes import InvalidBarcodeError, normalize_barcode
from lotwise.barcodes.gs1 import is_valid_gtin
from lotwise.spreadsheets.parsing.cells import Cell, fold_label, format_cell
from lotwise.spreadsheets.parsing.errors import InvalidValueError

FORMULA_ERROR_PATTERN = re.compile(r"#(N/[AD]|¡?[A-Z/0]+!|¿?[A-Z]+\?|#+)")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?[eE]\+\d+")
# A number that was saved in scientific notation keeps at most six significant digits.
ROUNDED_CODE_PATTERN = re.compile(r"\d{6,8}0{6}")
WHOLE_NUMBER_WITH_FRACTION_PATTERN = re.compile(r"(\d{8,})[.,]0+")
UPC_A_LENGTH = 12

UNIT_SPELLINGS = {
    "unit": "units, each, ea, piece, pieces, pc, pcs, u, un, ud, uds, und, unid, unidad, unidades, "
    "pieza, piezas, pza, unité, unités",
    "box": "boxes, bx, caja, cajas, boîte, boîtes, bte",
    "pack": "packs, pk, pkg, package, packages, packet, packets, paquete, paquetes, paq, paquet, "
    "paquets",
    "bag": "bags, bolsa, bolsas, sac, sacs, poche, poches",
    "bottle": "bottles, btl, botella, botellas, frasco, frascos, bouteille, bouteilles, flacon, "
    "flacons",
    "vial": "vials, viales, fiole, fioles",
    "ampoule": "ampoules, ampule, ampules, amp, ampolla, ampollas",
    "syringe": "syringes, jeringa, jeringas, jeringuilla, jeringuillas, seringue, seringues",
    "cartridge": "cartridges, carpule, carpules, cartucho, cartuchos, cartouche, cartouches",
    "tube": "tubes, tubo, tubos",
    "roll": "rolls, rollo, rollos, rouleau, rouleaux",
    "pair": "pairs, par, pares, paire, paires",
    "kit": "kits",
    "tablet": "tablets, tab, tabs, comprimido, comprimidos, tableta, tabletas, comprimé, comprimés",
    "ml": "milliliter, milliliters, millilitre, millilitres, mililitro, mililitros",
    "l": "liter, liters, litre, litres, litro, litros, lt",
    "g": "gram, grams, gramo, gramos, gramme, grammes, gr",
    "kg": "kilogram, kilograms, kilo, kilos, kilogramo, kilogramos, kilogramme, kilogrammes",
    "m": "meter, meters, metre, metres, metro, metros",
}
UNIT_CODES = {
    fold_label(spelling): code
    for code, spellings in UNIT_SPELLINGS.items()
    for spelling in (code, *spellings.split(","))
}


def parse_text(cell: Cell, max_length: int) -> str:
    text = format_cell(cell)
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise InvalidValueError("formula_error")
    if len(text) > max_length:
        raise InvalidValueError("text_too_long", limit=max_length)
    return text


def parse_code(cell: Cell, max_length: int) -> str:
    """Parse a SKU, lot or barcode, unless a spreadsheet program rounded it or made it a date."""
    text = parse_text(cell, max_length)
    if isinstance(cell, date) or SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise InvalidValueError("damaged_code")
    return text


def parse_product_barcode(cell: Cell, max_length: int) -> str:
    """Return the normalized product code."""
    text = parse_code(cell, max_length)
    if whole_number := WHOLE_NUMBER_WITH_FRACTION_PATTERN.fullmatch(text):
        text = whole_number[1]
    if isinstance(cell, float):
        if ROUNDED_CODE_PATTERN.fullmatch(text):
            raise InvalidValueError("damaged_code")
        # A number cell drops the leading zero of a UPC-A code.
        if len(text) == UPC_A_LENGTH - 1 and is_valid_gtin(f"0{text}"):
            text = f"0{text}"
    try:
        return normalize_barcode(text)
    except InvalidBarcodeError as error:
        raise InvalidValueError("invalid_barcode") from error


def normalize_unit(unit: str) -> str:
    """Return the code of a common unit, and any other text unchanged."""
    return UNIT_CODES.get(fold_label(unit.removesuffix("(s)")), unit)
