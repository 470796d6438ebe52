"""Add follow-ups, archived entries and custom brands"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

ENTRY_TIME_COLUMNS = ("last_follow_up_at", "archive_updated_at", "follow_up_updated_at")


def upgrade() -> None:
    op.add_column(
        "brands", sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"))
    )
    op.add_column("brands", sa.Column("recent_news", sa.Text()))
    op.create_index(op.f("ix_brands_owner_id"), "brands", ["owner_id"])

    op.add_column(
        "pitches",
        sa.Column(
            "follow_up_to_pitch_id", sa.Uuid(), sa.ForeignKey("pitches.id", ondelete="SET NULL")
        ),
    )
    op.add_column("pitches", sa.Column("event_id", sa.Uuid()))
    op.create_index(op.f("ix_pitches_follow_up_to_pitch_id"), "pitches", ["follow_up_to_pitch_id"])

    op.add_column("pipeline_entries", sa.Column("archive_reason", sa.String(20)))
    op.add_column(
        "pipeline_entries",
        sa.Column("follow_up_count", sa.Integer(), server_default="0", nullable=False),
    )
    for name in ENTRY_TIME_COLUMNS:
        op.add_column("pipeline_entries", sa.Column(name, sa.DateTime(timezone=True)))


def downgrade() -> None:
    for name in ("archive_reason", "follow_up_count", *ENTRY_TIME_COLUMNS):
        op.drop_column("pipeline_entries", name)
    op.drop_column("pitches", "event_id")
    op.drop_column("pitches", "follow_up_to_pitch_id")
    # Without `owner_id`, custom brands would appear in every user's directory.
    op.execute("DELETE FROM brands WHERE owner_id IS NOT NULL")
    op.drop_column("brands", "recent_news")
    op.drop_column("brands", "owner_id")
