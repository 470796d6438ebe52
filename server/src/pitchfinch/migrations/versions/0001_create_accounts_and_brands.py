"""Create accounts and brands"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("google_sub", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_pro", sa.Boolean(), nullable=False),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.Column(
            "theme",
            sa.Enum("system", "light", "dark", name="theme", native_enum=False, length=20),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("google_sub", name=op.f("uq_users_google_sub")),
    )
    op.create_table(
        "brands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "beauty",
                "fashion",
                "fitness",
                "food",
                "tech",
                "lifestyle",
                name="category",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("website_key", sa.Text(), nullable=True),
        sa.Column("open_since", sa.Date(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pro_only_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
        sa.UniqueConstraint("website_key", name=op.f("uq_brands_website_key")),
    )
    op.create_index(op.f("ix_brands_added_at"), "brands", ["added_at"], unique=False)
    op.create_index(
        op.f("ix_brands_category_search_name_id"),
        "brands",
        ["category", "search_name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_brands_search_name_id"), "brands", ["search_name", "id"], unique=False)
    op.create_index(
        "ix_brands_search_name_trigrams",
        "brands",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "creator_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "niches",
            postgresql.ARRAY(
                sa.Enum(
                    "beauty",
                    "fashion",
                    "fitness",
                    "food",
                    "tech",
                    "lifestyle",
                    name="category",
                    native_enum=False,
                    length=20,
                )
            ),
            nullable=False,
        ),
        sa.Column("niche_text", sa.Text(), nullable=False),
        sa.Column("platforms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("engagement_rate", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("portfolio_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_creator_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_creator_profiles")),
    )
    op.create_table(
        "brand_contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_brand_contacts_brand_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brand_contacts")),
        sa.UniqueConstraint("brand_id", "email", name=op.f("uq_brand_contacts_brand_id_email")),
    )
    op.create_table(
        "brand_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("launch", "campaign", "news", name="eventtype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("event_date", sa.Date(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_brand_events_brand_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brand_events")),
    )
    op.create_index(
        op.f("ix_brand_events_brand_id_event_date"),
        "brand_events",
        ["brand_id", "event_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_brand_events_event_date"), "brand_events", ["event_date"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_brand_events_event_date"), table_name="brand_events")
    op.drop_index(op.f("ix_brand_events_brand_id_event_date"), table_name="brand_events")
    op.drop_table("brand_events")
    op.drop_table("brand_contacts")
    op.drop_table("creator_profiles")
    op.drop_index(
        "ix_brands_search_name_trigrams",
        table_name="brands",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_brands_search_name_id"), table_name="brands")
    op.drop_index(op.f("ix_brands_category_search_name_id"), table_name="brands")
    op.drop_index(op.f("ix_brands_added_at"), table_name="brands")
    op.drop_table("brands")
    op.drop_table("users")
