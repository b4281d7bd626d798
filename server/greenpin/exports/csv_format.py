"""Writes an export as RFC 4180 CSV that spreadsheets open correctly."""

import csv
from io import StringIO
from typing import Any

from sqlalchemy import ColumnElement, Numeric, Text, case, cast, func, literal
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.exports.schemas import Delimiter
from greenpin.exports.service import load_export_rows, select_export_rows
from greenpin.search.filters import DumpFilter

FIELD_SEPARATORS = {"comma": ",", "semicolon": ";"}
DECIMAL_SEPARATORS = {"comma": ".", "semicolon": ","}
NUMBER_COLUMN_NAMES = {"lat", "lng", "accuracy_m"}
USER_TEXT_COLUMN_NAMES = {"place_name", "note"}
# A spreadsheet evaluates a cell that starts with one of these. Stored text is trimmed, so it
# cannot start with a tab or a carriage return.
FORMULA_PREFIXES = ("=", "+", "-", "@")


async def build_csv(
    session: AsyncSession, *, dump_filter: DumpFilter, delimiter: Delimiter, public_url: str
) -> bytes:
    statement = select_export_rows(dump_filter=dump_filter, public_url=public_url)
    columns = statement.selected_columns
    cells = [format_column(column, delimiter=delimiter) for column in columns]
    rows = await load_export_rows(session, statement=statement.with_only_columns(*cells))

    buffer = StringIO()
    writer = csv.writer(buffer, delimiter=FIELD_SEPARATORS[delimiter])
    writer.writerow(columns.keys())
    writer.writerows(rows)
    # Without a byte order mark, Excel decodes the file with the system's legacy code page.
    return buffer.getvalue().encode("utf-8-sig")


def format_column(column: ColumnElement[Any], *, delimiter: Delimiter) -> ColumnElement[Any]:
    if column.key in NUMBER_COLUMN_NAMES:
        # The cast to numeric avoids exponents such as 1e-05.
        return func.replace(cast(cast(column, Numeric), Text), ".", DECIMAL_SEPARATORS[delimiter])
    if column.key in USER_TEXT_COLUMN_NAMES:
        is_formula = func.left(column, 1).in_(FORMULA_PREFIXES)
        return case((is_formula, literal("'").concat(column)), else_=column)
    return column
