"""Keyset pagination in both directions, which makes the last page as fast as the first."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pitchfinch.curators.schemas import ListQuery

PAGE_SIZE = 25

AnySelect = Select[*tuple[Any, ...]]
SortColumns = Sequence[InstrumentedAttribute[Any]]


@dataclass(frozen=True)
class Page:
    """`before` and `after` address the adjacent pages, and are None where there is none."""

    rows: Sequence[Row[*tuple[Any, ...]]]
    before: UUID | None
    after: UUID | None


async def fetch_page(
    session: AsyncSession,
    *,
    statement: AnySelect,
    sort_columns: SortColumns,
    query: ListQuery,
    is_descending: bool = False,
) -> Page:
    """The last of `sort_columns` must be the id of the first entity that `statement` selects."""
    anchor = await find_sort_key(session, statement, sort_columns, query.before or query.after)
    is_backward = anchor is not None and query.before is not None
    ordered = order_from_anchor(statement, sort_columns, anchor, is_descending != is_backward)
    rows = (await session.execute(ordered.limit(PAGE_SIZE + 1))).all()
    has_more = len(rows) > PAGE_SIZE
    rows = rows[:PAGE_SIZE][::-1] if is_backward else rows[:PAGE_SIZE]
    has_previous, has_next = (has_more, True) if is_backward else (anchor is not None, has_more)
    return Page(
        rows,
        before=rows[0][0].id if rows and has_previous else None,
        after=rows[-1][0].id if rows and has_next else None,
    )


async def find_sort_key(
    session: AsyncSession, statement: AnySelect, sort_columns: SortColumns, row_id: UUID | None
) -> tuple[Any, ...] | None:
    """Return None, which selects the first page, also when the row has left the list."""
    if row_id is None:
        return None
    key_statement = statement.with_only_columns(*sort_columns, maintain_column_froms=True)
    row = (await session.execute(key_statement.where(sort_columns[-1] == row_id))).first()
    return None if row is None else tuple(row)


def order_from_anchor(
    statement: AnySelect,
    sort_columns: SortColumns,
    anchor: tuple[Any, ...] | None,
    is_descending: bool,
) -> AnySelect:
    order = [column.desc() if is_descending else column for column in sort_columns]
    if anchor is None:
        return statement.order_by(*order)
    sort_key = tuple_(*sort_columns)
    bound = sort_key < anchor if is_descending else sort_key > anchor
    return statement.where(bound).order_by(*order)
