"""Lists and searches the brands that a user may see.

Building a statement takes longer than executing it, so these are built once, with parameters.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    CompoundSelect,
    FromClause,
    Select,
    Text,
    Uuid,
    bindparam,
    func,
    null,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.brands.models import Brand
from pitchfinch.brands.normalization import build_search_pattern, normalize_search_text
from pitchfinch.brands.schemas import BrandCursor, BrandFilter, BrandPage
from pitchfinch.brands.service import (
    IS_NEW,
    SUMMARY_COLUMNS,
    VISIBLE_BRANDS,
    get_visibility_parameters,
)
from pitchfinch.cursors import PAGE_SIZE
from pitchfinch.database import convert_to_dicts

SCAN_WINDOW_SIZE = 2000
TRIGRAM_LENGTH = 3
# Sorts before every brand.
FIRST_PAGE_CURSOR = BrandCursor(search_name="", id=UUID(int=0))

SORT_KEY = (Brand.search_name, Brand.id)
CATEGORY = bindparam("category", type_=Brand.category.type)
CURSOR_KEY = (bindparam("after_search_name", type_=Text), bindparam("after_id", type_=Uuid))
INCLUDES_OLD = bindparam("includes_old", type_=Boolean)
IS_MATCH = Brand.search_name.like(bindparam("search_pattern")) & (IS_NEW | INCLUDES_OLD)
# Null unless the search text is too short for the trigram index. It never changes the result.
SEARCH_CHARACTERS = bindparam("search_characters", type_=ARRAY(Text))
HAS_SEARCH_CHARACTERS = func.string_to_array(Brand.search_name, null(), type_=ARRAY(Text)).contains(
    SEARCH_CHARACTERS
) | SEARCH_CHARACTERS.is_(None)
BRANDS_AFTER_CURSOR = VISIBLE_BRANDS.with_only_columns(*SUMMARY_COLUMNS, Brand.search_name).where(
    # PostgreSQL infers the parameter's type from its first use, so the comparison comes first.
    (Brand.category == CATEGORY) | CATEGORY.is_(None),
    tuple_(*SORT_KEY) > tuple_(*CURSOR_KEY),
)


def select_first_page(rows: FromClause) -> Select[*tuple[Any, ...]]:
    columns = [rows.c[column.name] for column in BRANDS_AFTER_CURSOR.selected_columns]
    return select(*columns).order_by(rows.c.search_name, rows.c.id).limit(PAGE_SIZE + 1)


def build_search_statement() -> CompoundSelect[*tuple[Any, ...]]:
    """Take the page from the next `SCAN_WINDOW_SIZE` names, or else sort all matches.

    Left to itself, PostgreSQL assumes that matches are spread evenly over the alphabet, and scans
    nearly every name for a term such as "wild". It executes only one branch of this union.
    """
    window = (
        BRANDS_AFTER_CURSOR.add_columns(IS_MATCH.label("is_match"))
        .order_by(*SORT_KEY)
        .limit(SCAN_WINDOW_SIZE)
        .subquery()
    )
    window_page = select_first_page(window).where(window.c.is_match).cte("window_page")
    is_page_full = select(func.count() > PAGE_SIZE).select_from(window_page).scalar_subquery()
    matches = (
        BRANDS_AFTER_CURSOR.where(IS_MATCH, HAS_SEARCH_CHARACTERS)
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    return (
        select(window_page)
        .where(is_page_full)
        .union_all(select_first_page(matches).where(~is_page_full))
        .order_by("search_name", "id")
    )


LIST_STATEMENT = BRANDS_AFTER_CURSOR.order_by(*SORT_KEY).limit(PAGE_SIZE + 1)
SEARCH_STATEMENT = build_search_statement()


async def list_brands(session: AsyncSession, *, user: User, filters: BrandFilter) -> BrandPage:
    cursor = BrandCursor.decode(filters.cursor) if filters.cursor else FIRST_PAGE_CURSOR
    characters = list(normalize_search_text(filters.q or ""))
    parameters = get_visibility_parameters(user) | {
        "category": filters.category,
        "search_pattern": build_search_pattern(filters.q or ""),
        "search_characters": characters if 0 < len(characters) < TRIGRAM_LENGTH else None,
        "includes_old": not filters.new,
        "after_search_name": cursor.search_name,
        "after_id": cursor.id,
    }
    statement = SEARCH_STATEMENT if filters.q or filters.new else LIST_STATEMENT
    rows = convert_to_dicts(await session.execute(statement, parameters))
    return BrandPage(items=rows[:PAGE_SIZE], next_cursor=BrandCursor.encode_next_page(rows))
