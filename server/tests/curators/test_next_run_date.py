from datetime import date, datetime

import pytest
import time_machine

from pitchfinch.curators.sparks import get_next_run_date


@pytest.mark.parametrize(
    ("current_time", "expected_date"),
    [
        ("2027-01-10T23:00Z", date(2027, 1, 11)),
        ("2027-01-11T05:59Z", date(2027, 1, 11)),
        ("2027-01-11T06:00Z", date(2027, 1, 18)),
    ],
)
def test_next_run_is_the_first_monday_morning_ahead(current_time, expected_date):
    with time_machine.travel(datetime.fromisoformat(current_time), tick=False):
        assert get_next_run_date() == expected_date
