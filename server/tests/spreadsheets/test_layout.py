from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import openpyxl
import pytest
import xlwt

from lotwise.spreadsheets.layout import describe_layout
from lotwise.spreadsheets.parsing.errors import SpreadsheetError
from lotwise.spreadsheets.schemas import TableOptions
from tests.spreadsheets.files import build_xls, build_xlsx, parse_file, save_workbook

TWO_PRODUCT_SHEETS = build_xlsx(
    Dental=[["Name", "SKU"], ["Bur", "B1"]], Office=[["Name", "SKU"], ["Paper", "P1"]]
)

REPEATED_LONG_TEXT = [["x" * 30_000]] * 3_000


def get_proposed_fields(text):
    return [column.field for column in describe_layout(text.encode(), TableOptions()).columns]


def build_workbook_with_distant_cell():
    workbook = openpyxl.Workbook()
    workbook.active["A1"], workbook.active["BZ1000000"] = "Name", "stray"
    return save_workbook(workbook)


def build_xls_that_panics_calamine():
    content = build_xls([["Name", "Quantity"], ["Gauze", 4]])
    return content[:1468] + b"\xff\xff\xff\x7f" + content[1472:]


def build_xls_with_distant_cell():
    workbook = xlwt.Workbook()
    workbook.add_sheet("Stock").write(65_535, 255, "x")
    return save_workbook(workbook)


def build_highly_compressed_archive():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/workbook.xml", b" " * 81 * 1024**2)
    return output.getvalue()


def test_layout_gives_three_samples_of_each_column():
    layout = describe_layout(b"Name,Notes\nA,\nB,cold\nC,\nD,", TableOptions())

    assert [(column.label, column.samples) for column in layout.columns] == [
        ("Name", ["A", "B", "C"]),
        ("Notes", ["cold"]),
    ]


def test_name_heading_is_preferred_to_description():
    assert get_proposed_fields("Description,Name\nLong text,Gauze") == [None, "name"]


def test_column_with_values_is_preferred_to_an_empty_one():
    assert get_proposed_fields("Name,Quantity,On hand\nGauze,,4") == ["name", None, "quantity"]


def test_column_of_flags_is_not_proposed():
    assert get_proposed_fields("Name,expirationDate\nGauze,true") == ["name", None]


def test_units_per_box_belongs_to_the_box_barcode():
    fields = get_proposed_fields("Name,Box barcode,Units per box\nGauze,B1,10")

    assert fields == ["name", "barcode_2", "unit_count_2"]


def test_units_per_box_is_the_pack_size_without_a_box_barcode():
    assert get_proposed_fields("Name,Units per box\nGauze,10") == ["name", "pack_size"]


def test_chosen_columns_replace_the_proposal():
    [row], _ = parse_file("Name,Shelf,Text\nG1,top,Gauze", columns="sku,,name")

    assert (row.sku, row.name) == ("G1", "Gauze")


def test_file_without_headings_keeps_its_first_row():
    rows, _ = parse_file("Gauze,4\nMasks,2", has_headings=False, columns="name,quantity")

    assert [row.name for row in rows] == ["Gauze", "Masks"]


def test_several_product_sheets_need_a_choice():
    with pytest.raises(SpreadsheetError, match='"Dental", "Office"'):
        parse_file(TWO_PRODUCT_SHEETS)


def test_chosen_sheet_is_read():
    [row], _ = parse_file(TWO_PRODUCT_SHEETS, sheet="Office")

    assert row.name == "Paper"


@pytest.mark.parametrize(
    ("build_content", "expected_message"),
    [
        (lambda: b"", "no product rows"),
        (lambda: b"Name,SKU\n", "no product rows"),
        (lambda: b"Shelf,SKU\ntop,G1", "No column holds the product name"),
        (lambda: b'Name,SKU\n"Gauze,G1\nMasks,M1', "Row 2 has a quotation mark"),
        (lambda: TWO_PRODUCT_SHEETS[:200], "not a readable"),
        (lambda: b"x" * (10 * 1024**2 + 1), "larger than 10 MB"),
        (lambda: b"Name\n" + b"Gauze\n" * 50_001, "more than 50000 rows"),
        (lambda: b"Name" + b",x" * 500, "more than 500 columns"),
        (build_xls_that_panics_calamine, "not a readable"),
        (build_workbook_with_distant_cell, "more than 2500000 cells"),
        (build_xls_with_distant_cell, "more than 2500000 cells"),
        (lambda: build_xlsx(Stock=REPEATED_LONG_TEXT), "larger than 80 MB when unpacked"),
        (lambda: build_xls(REPEATED_LONG_TEXT), "larger than 80 MB when unpacked"),
        (build_highly_compressed_archive, "larger than 80 MB when unpacked"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(build_content, expected_message):
    with pytest.raises(SpreadsheetError, match=expected_message):
        parse_file(build_content())


def test_file_at_the_row_limit_is_accepted():
    assert describe_layout(b"Name\n" + b"Gauze\n" * 50_000, TableOptions()).row_count == 50_000
