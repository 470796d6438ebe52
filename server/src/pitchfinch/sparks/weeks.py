from datetime import UTC, date, datetime, time, timedelta

RUN_TIME = time(6, tzinfo=UTC)


def get_week_start(day: date) -> date:
    """Return the Monday on or before `day`."""
    return day - timedelta(days=day.weekday())


def get_scheduled_run_time(day: date) -> datetime:
    """Return the time at which the sparks of the week that contains `day` are due."""
    return datetime.combine(get_week_start(day), RUN_TIME)
