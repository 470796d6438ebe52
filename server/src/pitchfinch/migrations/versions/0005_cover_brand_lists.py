"""Cover brand lists with their indexes"""

from alembic import op

revision = "0005"
down_revision = "0004"

KEY_COLUMNS_BY_INDEX = {
    "ix_brands_search_name_id": ["search_name", "id"],
    "ix_brands_category_search_name_id": ["category", "search_name", "id"],
}
LIST_COLUMNS = (
    "category",
    "name",
    "open_since",
    "added_at",
    "pro_only_until",
    "owner_id",
    "is_active",
)


def recreate_indexes(covered_columns: tuple[str, ...]) -> None:
    for name, key_columns in KEY_COLUMNS_BY_INDEX.items():
        included_columns = [column for column in covered_columns if column not in key_columns]
        op.drop_index(name, table_name="brands")
        op.create_index(name, "brands", key_columns, postgresql_include=included_columns)


def upgrade() -> None:
    recreate_indexes(LIST_COLUMNS)
    # With the default of 100 samples, the estimate for a search is often off by a factor of 100.
    op.execute("ALTER TABLE brands ALTER COLUMN search_name SET STATISTICS 1000")


def downgrade() -> None:
    op.execute("ALTER TABLE brands ALTER COLUMN search_name SET STATISTICS -1")
    recreate_indexes(())
