"""Index short searches and searches within a category"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def recreate_trigram_index(columns: list[str]) -> None:
    op.drop_index("ix_brands_search_name_trigrams", table_name="brands")
    op.create_index(
        "ix_brands_search_name_trigrams",
        "brands",
        columns,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    recreate_trigram_index(["search_name", "category"])
    op.create_index(
        "ix_brands_search_name_characters",
        "brands",
        [sa.text("string_to_array(search_name, NULL::text)")],
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_index("ix_brands_search_name_characters", table_name="brands")
    recreate_trigram_index(["search_name"])
