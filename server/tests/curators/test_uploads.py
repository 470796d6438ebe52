from datetime import timedelta

import time_machine
from sqlalchemy import select

from pitchfinch.clock import get_current_time
from pitchfinch.curators.models import PendingUpload
from pitchfinch.curators.uploads import create_upload
from tests.curators.factories import create_curator


async def test_new_upload_deletes_those_older_than_a_day(session):
    curator = await create_curator(session)
    start_time = get_current_time()

    for hour in (0, 2, 25):
        with time_machine.travel(start_time + timedelta(hours=hour)):
            await create_upload(
                session, curator=curator, kind="brands", filename=f"{hour}.csv", content=b""
            )

    assert set(await session.scalars(select(PendingUpload.filename))) == {"2.csv", "25.csv"}
