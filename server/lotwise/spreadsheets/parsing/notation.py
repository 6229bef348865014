"""Inference of a file's decimal separator and date order from its unambiguous values."""

from collections import Counter
from collections.abc import Callable, Mapping, Sequence
from typing import TypeVar

from lotwise.spreadsheets.parsing.cells import Cell
from lotwise.spreadsheets.parsing.dates import DateOrder, list_date_readings
from lotwise.spreadsheets.parsing.errors import SpreadsheetError
from lotwise.spreadsheets.parsing.numbers import DecimalSeparator, list_number_readings
from lotwise.spreadsheets.parsing.table import Table

Notation = TypeVar("Notation", DateOrder, DecimalSeparator)


def infer_date_order(table: Table, column_indexes: Sequence[int]) -> DateOrder:
    order = infer_notation(table, column_indexes, list_date_readings, "ambiguous_date_order")
    return order or "day_first"


def infer_decimal_separator(table: Table, column_indexes: Sequence[int]) -> DecimalSeparator:
    separator = infer_notation(
        table, column_indexes, list_number_readings, "ambiguous_decimal_separator"
    )
    return separator or "point"


def infer_notation(
    table: Table,
    column_indexes: Sequence[int],
    list_readings: Callable[[Cell], Mapping[Notation, object]],
    error_code: str,
) -> Notation | None:
    """Return the notation that most values prove, or None if no value depends on it.

    Raise `error_code`, with an example and its readings, if a value has two different readings
    and the other values prove neither notation or both.
    """
    proof_counts: Counter[Notation] = Counter()
    ambiguity: SpreadsheetError | None = None
    for index in column_indexes:
        for cell in dict.fromkeys(table.iterate_values(index)):
            readings = list_readings(cell)
            if len(readings) == 1:
                proof_counts.update(readings.keys())
            elif ambiguity is None and len(set(readings.values())) > 1:
                ambiguity = SpreadsheetError(
                    error_code,
                    row=next(row.number for row in table.rows if row.get_cell(index) == cell),
                    column=table.get_column_label(index),
                    value=cell,
                    **{str(notation): reading for notation, reading in readings.items()},
                )
    if ambiguity and len(proof_counts) != 1:
        raise ambiguity
    return proof_counts.most_common(1)[0][0] if proof_counts else None
