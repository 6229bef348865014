"""Every usual way of saving one table gives the same rows."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest

from tests.spreadsheets.files import build_csv, build_xls, build_xlsx, parse_file

HEADER = ["Name", "SKU", "Barcode", "Unit", "Quantity", "Lot", "Expiry"]
GLOVES = ["Guantes pequeños", "00123", "08412345678905", "box", 1250, "0042", date(2029, 4, 30)]
GAUZE = ["Gauze, 3M™ œ", "GZ-1", "036000291452", "pack", 7.5, "L2", date(2028, 1, 5)]
TABLE = [HEADER, GLOVES, GAUZE]
NOTES = [["Counted on Monday"], ["Ask at reception"]]


def replace_column(heading, *values):
    index = HEADER.index(heading)
    rows = zip([GLOVES, GAUZE], values, strict=True)
    return [HEADER, *([*row[:index], value, *row[index + 1 :]] for row, value in rows)]


def replace_header(headings):
    return [headings.split(","), GLOVES, GAUZE]


def parse_values(content):
    rows, errors = parse_file(content)
    assert errors == []
    return [replace(row, source=None) for row in rows]


TABLE_FORMS = {
    "title rows": [["Clinic stock"], ["Supplier", "All"], [], *TABLE],
    "empty rows": [HEADER, [], GLOVES, ["", " "], GAUZE, []],
    "empty first column": [["", *row] for row in TABLE],
    "totals row": [*TABLE, ["Total", "", "", "", 1257.5]],
    "repeated header": [HEADER, GLOVES, HEADER, GAUZE],
    "reversed columns": [row[::-1] for row in TABLE],
    "uppercase headings": replace_header("NAME ,SKU,BAR-CODE,UNIT,QTY.,LOT #,EXPIRY (date)"),
    "Spanish": replace_header("Artículo,Ref.,Codigo de barras,Unidad,Cantidad,Nº lote,Caducidad"),
    "French": replace_header("Désignation,Réf,Code-barres,Unité,Qté,N° de lot,Date de péremption"),
    "decimal comma": replace_column("Quantity", "1250", "7,5"),
    "thousands comma": replace_column("Quantity", "1,250", "7.5"),
    "thousands point": replace_column("Quantity", "1.250", "7,5"),
    "thousands space": replace_column("Quantity", "1\u202f250", "7,5"),
    "day first": replace_column("Expiry", "30/04/2029", "05/01/2028"),
    "month first": replace_column("Expiry", "4/30/29", "1/5/28"),
    "month only": replace_column("Expiry", "04/29", "5 Jan 2028"),
    "unit spellings": replace_column("Unit", "Cajas", "paquet"),
    "padded and decomposed text": replace_column("Name", " Guantes\xa0pequen\u0303os ", GAUZE[0]),
}
FILE_FORMS = {
    "semicolons": build_csv(TABLE, delimiter=";"),
    "tabs": build_csv(TABLE, delimiter="\t"),
    "separator line": b"sep=;\n" + build_csv(TABLE, delimiter=";"),
    "BOM": build_csv(TABLE, encoding="utf-8-sig"),
    "Windows-1252": build_csv(TABLE, encoding="cp1252", line_end="\r\n"),
    "UTF-16": build_csv(TABLE, encoding="utf-16", delimiter="\t"),
    "carriage returns": build_csv(TABLE, line_end="\r"),
    "codes as formulas": build_csv(replace_column("SKU", '="00123"', '="GZ-1"')),
    "XLS": build_xls(TABLE),
    "several sheets": build_xlsx(Notes=NOTES, Stock=TABLE, Suppliers=[["Name"], ["Norte"]]),
    "number cells": build_xlsx(Stock=replace_column("Barcode", 8412345678905, 36000291452)),
}


def test_clean_file_gives_its_values():
    gloves, gauze = parse_values(build_csv(TABLE))

    assert (gloves.name, gloves.sku, gloves.lot) == ("Guantes pequeños", "00123", "0042")
    assert (gloves.quantity, gloves.expiry_date) == (1250, date(2029, 4, 30))
    assert (gauze.quantity, gauze.barcodes[0].code) == (Decimal("7.5"), "00036000291452")


@pytest.mark.parametrize("form", TABLE_FORMS)
def test_csv_table_form_gives_the_clean_result(form):
    assert parse_values(build_csv(TABLE_FORMS[form])) == parse_values(build_csv(TABLE))


@pytest.mark.parametrize("form", TABLE_FORMS)
def test_xlsx_table_form_gives_the_clean_result(form):
    assert parse_values(build_xlsx(Stock=TABLE_FORMS[form])) == parse_values(build_csv(TABLE))


@pytest.mark.parametrize("form", FILE_FORMS)
def test_file_form_gives_the_clean_result(form):
    assert parse_values(FILE_FORMS[form]) == parse_values(build_csv(TABLE))


def test_list_of_names_is_not_split_at_commas():
    assert parse_values("Name\nGauze, sterile\n")[0].name == "Gauze, sterile"
