from datetime import timedelta

from pitchfinch.clock import get_current_date, get_current_time


def get_time_from_now(**offset):
    """`offset` takes the keyword arguments of `timedelta`."""
    return get_current_time() + timedelta(**offset)


def get_date_from_today(days):
    return get_current_date() + timedelta(days=days)
