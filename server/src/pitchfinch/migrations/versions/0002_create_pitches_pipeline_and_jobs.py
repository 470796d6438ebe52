"""Create quotas, sparks, pitches, the pipeline and job runs"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"

ENUM = sa.String(20)
TIMESTAMP = sa.DateTime(timezone=True)


def define_parent_column(name: str, table: str, *, primary_key: bool = False) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, primary_key=primary_key)


def upgrade() -> None:
    create_entitlement_tables()
    create_sparks_table()
    create_pitches_table()
    create_pipeline_tables()
    create_pipeline_sync_tables()
    create_job_runs_table()


def create_entitlement_tables() -> None:
    op.create_table(
        "usage_counters",
        define_parent_column("user_id", "users", primary_key=True),
        sa.Column("month", sa.Text(), primary_key=True),
        sa.Column("generations", sa.Integer(), nullable=False),
    )
    op.create_table(
        "generation_attempts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        define_parent_column("user_id", "users"),
        sa.Column("charged_month", sa.Text()),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("closed_at", TIMESTAMP),
        sa.Index(None, "user_id", "started_at"),
    )


def create_sparks_table() -> None:
    op.create_table(
        "sparks",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("week_start", sa.Date(), nullable=False),
        define_parent_column("brand_id", "brands"),
        define_parent_column("event_id", "brand_events"),
        sa.Column("why_now", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(None, "brand_id"),
        sa.Index(None, "event_id"),
        sa.Index(
            None, "week_start", "brand_id", unique=True, postgresql_where=sa.text("NOT is_hidden")
        ),
    )


def create_pitches_table() -> None:
    op.create_table(
        "pitches",
        sa.Column("id", sa.Uuid(), primary_key=True),
        define_parent_column("user_id", "users"),
        define_parent_column("brand_id", "brands"),
        sa.Column("angle", sa.Text(), nullable=False),
        sa.Column("tone", ENUM, nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.Index(None, "brand_id", "user_id"),
    )


def create_pipeline_tables() -> None:
    op.create_table(
        "pipeline_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        define_parent_column("user_id", "users"),
        define_parent_column("brand_id", "brands"),
        sa.Column("stage", ENUM, nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("deal_value", sa.Numeric(14, 2)),
        sa.Column("currency", sa.Text()),
        sa.Column("sent_pitch_id", sa.Uuid(), sa.ForeignKey("pitches.id", ondelete="SET NULL")),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("stage_updated_at", TIMESTAMP),
        sa.Column("note_updated_at", TIMESTAMP),
        sa.Column("deal_updated_at", TIMESTAMP),
        sa.Column("sent_pitch_updated_at", TIMESTAMP),
        sa.UniqueConstraint("user_id", "brand_id"),
        sa.Index(None, "brand_id"),
        sa.Index(None, "sent_pitch_id"),
    )
    op.create_table(
        "stage_changes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        define_parent_column("entry_id", "pipeline_entries"),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("from_stage", ENUM),
        sa.Column("to_stage", ENUM, nullable=False),
        sa.Column("at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("entry_id", "sequence_number"),
    )


def create_pipeline_sync_tables() -> None:
    op.create_table(
        "pipeline_deletions",
        define_parent_column("user_id", "users", primary_key=True),
        define_parent_column("brand_id", "brands", primary_key=True),
        sa.Column("deleted_at", TIMESTAMP, nullable=False),
        sa.Index(None, "brand_id"),
    )
    op.create_table(
        "pipeline_mutations",
        define_parent_column("user_id", "users", primary_key=True),
        sa.Column("mutation_id", sa.Text(), primary_key=True),
        sa.Column("error_code", sa.Text()),
    )


def create_job_runs_table() -> None:
    op.create_table(
        "job_runs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("done_count", sa.Integer(), nullable=False),
        sa.Column("total_count", sa.Integer(), nullable=False),
        sa.Column("errors", JSONB(), nullable=False),
        sa.Column("result", JSONB()),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("heartbeat_at", TIMESTAMP, nullable=False),
        sa.Column("finished_at", TIMESTAMP),
        sa.Index(None, "kind", "started_at"),
        sa.Index(
            "uq_job_runs_running_kind",
            "kind",
            unique=True,
            postgresql_where=sa.text("status = 'running'"),
        ),
    )


def downgrade() -> None:
    op.drop_table("job_runs")
    op.drop_table("pipeline_mutations")
    op.drop_table("pipeline_deletions")
    op.drop_table("stage_changes")
    op.drop_table("pipeline_entries")
    op.drop_table("pitches")
    op.drop_table("sparks")
    op.drop_table("generation_attempts")
    op.drop_table("usage_counters")
