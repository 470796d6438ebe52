"""Loads the fictional brands, events and sparks in `sample_data/`, dated from today."""

import csv
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.curator import create_dev_curator
from pitchfinch.brands.models import Brand, BrandContact, BrandEvent
from pitchfinch.brands.normalization import get_website_key, normalize_search_text
from pitchfinch.clock import get_current_date, get_current_time
from pitchfinch.jobs.models import JobKind, JobRun, JobStatus
from pitchfinch.sparks.models import Spark
from pitchfinch.sparks.weeks import get_week_start

SAMPLE_DATA_DIRECTORY = Path(__file__).parent / "sample_data"
CONTACT_ROLES = ("Creator partnerships", "Social media lead", "Brand manager")

CsvRow = dict[str, str]


def read_rows(file_name: str) -> list[CsvRow]:
    with (SAMPLE_DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def build_brand(row: CsvRow) -> Brand:
    now = get_current_time()
    added_at = now - timedelta(days=int(row["added_days_ago"]))
    website = f"https://{row['domain']}.example"
    return Brand(
        id=uuid4(),
        name=row["name"],
        search_name=normalize_search_text(row["name"]),
        category=row["category"],
        description=row["description"],
        website=website,
        website_key=get_website_key(website),
        open_since=added_at.date(),
        added_at=added_at,
        pro_only_until=now + timedelta(int(row["pro_only_days"])) if row["pro_only_days"] else None,
    )


def build_contacts(row: CsvRow, brand: Brand) -> list[BrandContact]:
    return [
        BrandContact(
            brand_id=brand.id,
            name=name,
            role=role,
            email=f"{normalize_search_text(name).split()[0]}@{brand.website_key}",
        )
        for name, role in zip(row["contacts"].split(";"), CONTACT_ROLES, strict=False)
        if name
    ]


def build_event(row: CsvRow, brand: Brand) -> BrandEvent:
    return BrandEvent(
        id=uuid4(),
        brand_id=brand.id,
        type=row["type"],
        headline=row["headline"],
        event_date=get_current_date() + timedelta(days=int(row["days_from_today"])),
        source_url=f"{brand.website}/news",
    )


def build_spark(row: CsvRow, event: BrandEvent) -> Spark:
    day = get_current_date() - timedelta(weeks=int(row["spark_weeks_ago"]))
    return Spark(
        week_start=get_week_start(day),
        brand_id=event.brand_id,
        event_id=event.id,
        why_now=row["why_now"],
    )


def build_successful_run(sparks: list[Spark]) -> JobRun:
    """Without this run, the scheduler would top up the sample week at start-up."""
    week_start = get_week_start(get_current_date())
    spark_count = sum(spark.week_start == week_start for spark in sparks)
    return JobRun(
        kind=JobKind.SPARKS,
        status=JobStatus.SUCCEEDED,
        done_count=spark_count,
        total_count=spark_count,
        result={"week_start": week_start.isoformat(), "created_count": spark_count},
        started_at=get_current_time(),
        finished_at=get_current_time(),
    )


async def seed_database(session: AsyncSession) -> None:
    """Do nothing if the database already has a brand."""
    if await session.scalar(select(Brand.id).limit(1)):
        return
    brand_rows = read_rows("brands.csv")
    brands = {row["name"]: build_brand(row) for row in brand_rows}
    contacts = [item for row in brand_rows for item in build_contacts(row, brands[row["name"]])]
    events = [(row, build_event(row, brands[row["brand"]])) for row in read_rows("events.csv")]
    sparks = [build_spark(row, event) for row, event in events if row["why_now"]]
    # The models have no relationships, so each parent table is flushed before its children.
    for models in (brands.values(), contacts, [event for _, event in events], sparks):
        session.add_all(models)
        await session.flush()
    session.add(build_successful_run(sparks))
    await create_dev_curator(session)
