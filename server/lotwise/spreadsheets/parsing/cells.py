"""Cell values, reduced to the three types that matter to an import."""

import re
import unicodedata
from datetime import date, datetime
from functools import lru_cache

from python_calamine import CellError

# An empty cell is the empty string.
Cell = str | float | date

MAX_QUOTED_LENGTH = 40
SPACING_PATTERN = re.compile(r"[\x00-\x1f\x7f-\xa0\u2000-\u200a\u2028\u2029\u202f]+")
INVISIBLE_PATTERN = re.compile(r"[\u200b\u200e\u200f\u2060\ufeff]")
# Programs that write CSV for Excel protect leading zeros as ="00123".
QUOTED_FORMULA_PATTERN = re.compile(r'="([^"]*)"')
PLACEHOLDERS = {"-", "--", "–", "—", "n/a", "N/A", "n/d", "N/D", "NULL", "null"}


def convert_cell(value: object) -> Cell:
    """Convert a value of the CSV or workbook reader."""
    if isinstance(value, str):
        return clean_text(value)
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        return float(value)
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, date):
        return value
    return value.value if isinstance(value, CellError) else str(value)


def format_cell(cell: Cell) -> str:
    """Return the cell as text. Numbers have the 15 significant digits of a spreadsheet."""
    return f"{cell:.15g}" if isinstance(cell, float) else str(cell)


def quote_cell(cell: Cell) -> str:
    """Return the cell as text that is short enough for a sample or a message."""
    text = format_cell(cell)
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"


@lru_cache(maxsize=1024)
def fold_label(text: str) -> str:
    """Return only the letters and digits of `text`, in lowercase and without accents."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))


def clean_text(text: str) -> str:
    if not text.isprintable():
        text = SPACING_PATTERN.sub(" ", INVISIBLE_PATTERN.sub("", text))
    if text.startswith("=") and (formula := QUOTED_FORMULA_PATTERN.fullmatch(text)):
        text = formula[1]
    return unicodedata.normalize("NFC", text).strip()
