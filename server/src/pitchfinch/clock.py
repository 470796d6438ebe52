from datetime import UTC, date, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    """Return the date in UTC, the time zone of quotas and weeks."""
    return get_current_time().date()
