"""Writes an export as RFC 4180 CSV that spreadsheets open correctly."""

from typing import Any

from sqlalchemy import ColumnElement, Numeric, Text, case, cast, func, literal
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncConnection

from greenpin.exports.schemas import Delimiter
from greenpin.exports.service import load_export_rows, select_export_rows
from greenpin.search.filters import DumpFilter

FIELD_SEPARATORS = {"comma": ",", "semicolon": ";"}
DECIMAL_SEPARATORS = {"comma": ".", "semicolon": ","}
NUMBER_COLUMN_NAMES = {"lat", "lng", "accuracy_m"}
USER_TEXT_COLUMN_NAMES = {"place_name", "note"}
# The other columns that can contain a field separator.
PUNCTUATED_COLUMN_NAMES = {"types", "url", "photo_url"}
# A spreadsheet evaluates a cell that starts with one of these. Stored text is trimmed, so it
# cannot start with a tab or a carriage return.
FORMULA_PREFIXES = ("=", "+", "-", "@")


async def build_csv(
    connection: AsyncConnection, *, dump_filter: DumpFilter, delimiter: Delimiter, public_url: str
) -> bytes:
    statement = select_export_rows(dump_filter=dump_filter, public_url=public_url)
    columns = statement.selected_columns
    cells = array([format_column(column, delimiter=delimiter) for column in columns])
    separator = FIELD_SEPARATORS[delimiter]
    # PostgreSQL joins the cells, because csv.writer takes longer than the query. NULL becomes "".
    line = func.array_to_string(cells, separator, "")
    rows = await load_export_rows(connection, statement=statement.with_only_columns(line))
    lines = [separator.join(columns.keys()), *(row[0] for row in rows), ""]
    # Without a byte order mark, Excel decodes the file with the system's legacy code page.
    return "\r\n".join(lines).encode("utf-8-sig")


def format_column(column: ColumnElement[Any], *, delimiter: Delimiter) -> ColumnElement[Any]:
    if column.key in NUMBER_COLUMN_NAMES:
        # The cast to numeric avoids exponents such as 1e-05.
        return func.replace(cast(cast(column, Numeric), Text), ".", DECIMAL_SEPARATORS[delimiter])
    if column.key in USER_TEXT_COLUMN_NAMES:
        is_formula = func.left(column, 1).in_(FORMULA_PREFIXES)
        return quote_cell(case((is_formula, literal("'").concat(column)), else_=column))
    if column.key in PUNCTUATED_COLUMN_NAMES:
        return quote_cell(column)
    return column


def quote_cell(cell: ColumnElement[str]) -> ColumnElement[str]:
    return literal('"').concat(func.replace(cell, '"', '""')).concat('"')
