"""Any input gives rows, row errors or a `SpreadsheetError`, and never another exception."""

from typing import get_args

from hypothesis import given, settings
from hypothesis import strategies as st

from lotwise.spreadsheets.parsing.errors import FILE_MESSAGES, SpreadsheetError
from lotwise.spreadsheets.parsing.headings import ImportField
from tests.spreadsheets.files import build_csv, build_xls, build_xlsx, parse_file

FIELDS = get_args(ImportField)
TABLE = [["Name", "Quantity"], ["Gauze", 4]]
WORKBOOKS = [build_xlsx(Stock=TABLE), build_xls(TABLE)]
CELLS = st.text(max_size=20) | st.text("0123456789/.,-+eE ()", max_size=20) | st.floats()

settings_without_deadline = settings(deadline=None, max_examples=200, derandomize=True)


def check_outcome(content, **options):
    try:
        rows, errors = parse_file(content, **options)
    except SpreadsheetError as error:
        refusal_code = error.code
    else:
        assert rows or errors
        assert all(error.detail for error in errors)
        return
    assert refusal_code in FILE_MESSAGES


@settings_without_deadline
@given(st.sampled_from([b"", b"Name,SKU\n", b"\xff\xfe", b"PK\x03\x04"]), st.binary())
def test_arbitrary_bytes_are_parsed_or_refused(prefix, content):
    check_outcome(prefix + content)


@settings_without_deadline
@given(st.lists(st.lists(CELLS, min_size=len(FIELDS), max_size=len(FIELDS)), max_size=3))
def test_arbitrary_cells_are_parsed_or_refused(rows):
    check_outcome(build_csv([FIELDS, *rows]), columns=",".join(FIELDS))


@settings_without_deadline
@given(st.sampled_from(WORKBOOKS), st.integers(min_value=0), st.binary(min_size=1, max_size=4))
def test_corrupted_workbook_is_parsed_or_refused(workbook, offset, noise):
    start = offset % len(workbook)
    check_outcome(workbook[:start] + noise + workbook[start + len(noise) :])
