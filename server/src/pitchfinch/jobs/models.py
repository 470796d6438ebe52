from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pitchfinch.database import Base, CreationTime, UuidPrimaryKey

JobResult = dict[str, Any]


class JobKind(StrEnum):
    SPARKS = "sparks"
    IMPORT = "import"


class JobStatus(StrEnum):
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class JobRun(Base):
    __tablename__ = "job_runs"
    __table_args__ = (
        Index(None, "kind", "started_at"),
        Index(
            "uq_job_runs_running_kind",
            "kind",
            unique=True,
            postgresql_where=text("status = 'running'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[JobKind]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.RUNNING)
    done_count: Mapped[int] = mapped_column(default=0)
    total_count: Mapped[int] = mapped_column(default=0)
    # Messages for the curator. A run with any error ends as failed.
    errors: Mapped[list[str]] = mapped_column(JSONB, default=list)
    result: Mapped[JobResult | None] = mapped_column(JSONB(none_as_null=True))
    started_at: Mapped[CreationTime]
    heartbeat_at: Mapped[CreationTime]
    finished_at: Mapped[datetime | None]
