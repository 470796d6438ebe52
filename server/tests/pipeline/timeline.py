from datetime import UTC, datetime, timedelta

ORIGIN = datetime(2025, 1, 1, tzinfo=UTC)


def get_minute(minute):
    """Return a past edit time. A larger `minute` is later."""
    return ORIGIN + timedelta(minutes=minute)


def format_minute(minute):
    return f"{get_minute(minute):%Y-%m-%dT%H:%M:%SZ}"


def list_transitions(entry):
    return [(change["from"], change["to"]) for change in entry["stageChanges"]]
