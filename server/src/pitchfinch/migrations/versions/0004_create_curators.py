"""Create curators"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index("ix_brand_contacts_email", "brand_contacts", ["email"])
    op.create_table(
        "curators",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "curator_logins",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("curator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["curator_id"], ["curators.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "login_attempts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, index=True),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "pending_uploads",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("curator_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["curator_id"], ["curators.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("pending_uploads")
    op.drop_table("login_attempts")
    op.drop_table("curator_logins")
    op.drop_table("curators")
    op.drop_index("ix_brand_contacts_email", table_name="brand_contacts")
